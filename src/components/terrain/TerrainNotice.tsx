import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/components/ui/useGoBack';

interface TerrainNoticeProps {
  reason: 'offline' | 'failed' | 'unsupported';
  onRetry?: () => void;
}

export function TerrainNotice({ reason, onRetry }: TerrainNoticeProps) {
  const { t } = useTranslation(['terrain', 'common']);
  const goBack = useGoBack();

  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <EmptyState
        icon={reason === 'offline' ? 'cloud-offline' : 'cube'}
        title={t(`notices.${reason}.title`)}
        message={t(`notices.${reason}.message`)}
      >
        {onRetry && <Button label={t('common:actions.retry')} onPress={onRetry} />}
        <Button label={t('backToRoute')} variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
