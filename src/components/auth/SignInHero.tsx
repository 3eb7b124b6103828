import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { Text } from '@/components/ui/Text';
import { fontFamilies, radii, spacing } from '@/lib/theme/tokens';

import { LanguageButton } from './LanguageButton';
import heroImage from '../../../assets/sign-in-hero.webp';
import logoImage from '../../../assets/splash-icon.png';

/** Deepens the picture's sky so that the white text on it has an AA contrast. */
const SKY_COLORS = ['#255A9E', '#3F73B0', '#3F73B000'] as const;
/** Keeps the skyline in view when a short screen crops the picture. */
const HERO_POSITION = { top: '20%', left: '50%' };
const LOGO_SIZE = 40;

export function SignInHero({ hasBackButton }: { hasBackButton: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.hero}>
      <Image
        aria-hidden
        source={heroImage}
        contentPosition={HERO_POSITION}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={SKY_COLORS}
        locations={[0, 0.72, 1]}
        style={[styles.sky, { paddingTop: insets.top + spacing.sm }]}
      >
        <View style={styles.brand}>
          {hasBackButton && <BackButton />}
          <Image aria-hidden source={logoImage} style={styles.logo} />
          <Text role="heading" variant="pageTitle" color="onAccent" style={styles.name}>
            {t('common:appName')}
          </Text>
          <LanguageButton />
        </View>
        <Text variant="heading" color="onAccent" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -radii.sheet, backgroundColor: SKY_COLORS[1] },
  sky: { gap: spacing.md, paddingHorizontal: spacing.sheetGutter, paddingBottom: 44 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  name: { flex: 1 },
  tagline: { fontFamily: fontFamilies.condensedSemiBold },
});
