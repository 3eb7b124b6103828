import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/components/ui/useGoBack';

/** `message` defaults to the one for a deleted route of the user's. */
export function RouteUnavailableScreen({ message }: { message?: string }) {
  const { t } = useTranslation(['routes', 'common']);
  const goBack = useGoBack();

  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <EmptyState
        icon="eye-off"
        title={t('unavailable.title')}
        message={message ?? t('unavailable.message')}
      >
        <Button label={t('common:actions.close')} variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
