import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { GpxError } from '@/lib/gpx/GpxError';

import { usePickGpxFile } from './usePickGpxFile';

export function ImportError({ error }: { error: unknown }) {
  const { t } = useTranslation('gpx');
  const pickGpxFile = usePickGpxFile('replace');
  const code = error instanceof GpxError ? error.code : 'unreadable';

  return (
    <Screen header={<ScreenHeader hasBackButton title={t('title')} />}>
      <EmptyState
        icon={{ material: 'file-alert' }}
        title={t(`errors.${code}.title`)}
        message={t(`errors.${code}.message`)}
      >
        <Button label={t('chooseAnother')} onPress={pickGpxFile} />
      </EmptyState>
    </Screen>
  );
}
