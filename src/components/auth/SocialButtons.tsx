import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useSocialSignIn } from '@/lib/auth/useSignIn';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useServices } from '@/lib/services/context';
import { spacing } from '@/lib/theme/tokens';

const BUTTON_VARIANTS = { apple: 'monochrome', google: 'secondary' } as const;

export function SocialButtons() {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { providers } = useServices().platform.socialSignIn;
  const signIn = useSocialSignIn();

  if (providers.length === 0) return null;
  return (
    <>
      <View style={styles.row}>
        {providers.map((provider) => {
          const providerName = t(`providers.${provider}`);
          const fullLabel = t('continueWith', { provider: providerName });
          return (
            <Button
              key={provider}
              label={providers.length > 1 ? providerName : fullLabel}
              aria-label={fullLabel}
              icon={`logo-${provider}`}
              variant={BUTTON_VARIANTS[provider]}
              isLoading={signIn.isPending && signIn.variables === provider}
              isDisabled={signIn.isPending && signIn.variables !== provider}
              onPress={() => signIn.mutate(provider)}
              style={styles.button}
            />
          );
        })}
      </View>
      {signIn.error && <FieldError message={getErrorMessage(signIn.error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
