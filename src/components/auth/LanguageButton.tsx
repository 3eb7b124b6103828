import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { reportError } from '@/lib/errors/reportError';
import { usePreferences } from '@/lib/preferences/usePreferences';
import { useServices } from '@/lib/services/context';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

/** Offers the other language, by its own name. */
export function LanguageButton() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const language = usePreferences().language === 'fr' ? 'en' : 'fr';

  function switchLanguage() {
    preferences.update({ language }).catch(reportError);
  }

  return (
    <Touchable accessibilityLanguage={language} onPress={switchLanguage} style={styles.button}>
      <Text variant="label" color="onAccent">
        {t(`languages.${language}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
});
