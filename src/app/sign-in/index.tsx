import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { EmailForm } from '@/components/auth/EmailForm';
import { PrivacyLink } from '@/components/auth/PrivacyLink';
import { SignInHero } from '@/components/auth/SignInHero';
import { SignOutNotice } from '@/components/auth/SignOutNotice';
import { SocialButtons } from '@/components/auth/SocialButtons';
import { PendingImportNotice } from '@/components/gpx/PendingImportNotice';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

export default function SignInScreen() {
  const styles = useStyles();
  const router = useRouter();
  const { from } = useLocalSearchParams<{ from?: 'link' }>();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardSafeView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <FormScrollView>
        <SignInHero hasBackButton={from === 'link'} />
        <View style={[styles.panel, { paddingBottom }]}>
          <SignOutNotice />
          <PendingImportNotice />
          <EmailForm
            onCodeSent={(email) =>
              router.navigate({ pathname: '/sign-in/code', params: { email } })
            }
          />
          <SocialButtons />
          <PrivacyLink />
        </View>
      </FormScrollView>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  panel: {
    gap: spacing.md,
    padding: spacing.sheetGutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
