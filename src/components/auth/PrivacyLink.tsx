import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/lib/theme/tokens';

export function PrivacyLink() {
  const { t } = useTranslation(['auth', 'privacy']);
  const router = useRouter();

  return (
    <Touchable
      role="link"
      aria-label={t('privacy:title')}
      onPress={() => router.navigate('/privacy')}
      style={styles.link}
    >
      <Text variant="caption" color="textCaption" align="center">
        {t('passwordless')}{' '}
        <Text variant="caption" color="textCaption" style={styles.underlined}>
          {t('privacy:title')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.md },
  underlined: { textDecorationLine: 'underline' },
});
