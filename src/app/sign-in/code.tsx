import { Redirect, useLocalSearchParams } from 'expo-router';
import { Trans, useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';

export default function SignInCodeScreen() {
  const { t } = useTranslation('auth');
  const { email } = useLocalSearchParams<{ email?: string }>();

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <Text role="heading" variant="pageTitle">
        {t('code.title')}
      </Text>
      <Text color="textSecondary">
        <Trans
          t={t}
          i18nKey="code.sentTo"
          components={{ email: <Text variant="bodyStrong">{email}</Text> }}
        />
      </Text>
      <CodeForm email={email} />
    </Screen>
  );
}
