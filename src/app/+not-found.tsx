import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useGoHome } from '@/components/ui/useGoBack';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const goHome = useGoHome();

  return (
    <Screen>
      <EmptyState icon="compass" title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
