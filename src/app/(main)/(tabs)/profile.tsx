import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSection } from '@/components/profile/DataSection';
import { PreferencesSection } from '@/components/profile/PreferencesSection';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/lib/account/useCurrentUser';
import { useServices, useUserServices } from '@/lib/services/context';

export default function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { config } = useServices();
  const { account } = useUserServices();
  const user = useCurrentUser();
  useFocusEffect(useCallback(() => void account.refreshUser(), [account]));

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {user && <ProfileCard user={user} />}
      <PreferencesSection />
      <DataSection />
      <Text variant="caption" color="textCaption" align="center">
        {t('version', { version: config.appVersion })}
      </Text>
    </Screen>
  );
}
