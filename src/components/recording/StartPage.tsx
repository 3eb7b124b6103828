import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface StartPageProps {
  hasBackButton: boolean;
  children: ReactNode;
}

/** The frame of the states in which an outing cannot start, which have no map. */
export function StartPage({ hasBackButton, children }: StartPageProps) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('tabs.start')} hasBackButton={hasBackButton} />}>
      {children}
    </Screen>
  );
}
