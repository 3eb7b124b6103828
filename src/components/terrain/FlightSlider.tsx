import { Slider } from '@react-native-assets/slider';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useSliderAppearance } from '@/components/ui/useSliderAppearance';
import { useTheme } from '@/lib/theme/useTheme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.05;

interface FlightSliderProps {
  /** From 0 to 1. */
  progress: number;
  isDisabled: boolean;
  onChange: (progress: number) => void;
}

/** The wrapper is the accessible element, because the library's thumb cannot be given a label. */
export function FlightSlider({ progress, isDisabled, onChange }: FlightSliderProps) {
  const { t } = useTranslation('terrain');
  const { colors } = useTheme();
  const appearance = useSliderAppearance();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    if (!isDisabled) onChange(Math.max(0, Math.min(progress + step, 1)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('slider')}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <Slider
        {...appearance}
        aria-hidden
        value={progress}
        maximumValue={1}
        enabled={!isDisabled}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
