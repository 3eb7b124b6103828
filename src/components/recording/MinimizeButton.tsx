import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/components/ui/useGoBack';

/** Leaves the screen and keeps the outing, which `RecordingBar` leads back to. */
export function MinimizeButton() {
  const { t } = useTranslation('recording');
  const goBack = useGoBack();

  return (
    <IconButton variant="map" icon="chevron-down" label={t('live.minimize')} onPress={goBack} />
  );
}
