import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { useGoBack } from './useGoBack';

export function BackButton({ variant }: { variant?: 'bordered' | 'map' }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <IconButton label={t('actions.back')} icon="chevron-back" variant={variant} onPress={goBack} />
  );
}
