import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function OutingInProgress({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation('recording');

  return (
    <EmptyState
      icon="footsteps"
      title={t('live.inProgressTitle')}
      message={t('live.inProgressBody')}
    >
      <Button label={t('live.open')} onPress={onOpen} />
    </EmptyState>
  );
}
