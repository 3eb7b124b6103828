import { RangeSlider } from '@react-native-assets/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSliderAppearance } from '@/components/ui/useSliderAppearance';
import { FULL_RANGE, moveRangeBound, type StopRange } from '@/lib/community/searchFilters';
import { useTheme } from '@/lib/theme/useTheme';

const BOUNDS = ['min', 'max'] as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeFilterSliderProps {
  range: StopRange;
  /** The range in words, for screen readers. */
  description: string;
  onChange: (range: StopRange) => void;
}

/** Each bound has its own accessible element, because the library's thumbs announce an index. */
export function RangeFilterSlider({ range, description, onChange }: RangeFilterSliderProps) {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const appearance = useSliderAppearance();

  return (
    <View>
      <View style={styles.bounds}>
        {BOUNDS.map((bound) => (
          <View
            key={bound}
            accessible
            accessibilityRole="adjustable"
            aria-label={t(`filters.bounds.${bound}`)}
            aria-valuetext={description}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onChange(
                moveRangeBound(range, bound, nativeEvent.actionName === 'increment' ? 1 : -1),
              )
            }
            style={styles.bound}
          />
        ))}
      </View>
      <RangeSlider
        {...appearance}
        aria-hidden
        range={range}
        minimumValue={FULL_RANGE[0]}
        maximumValue={FULL_RANGE[1]}
        step={1}
        onValueChange={onChange}
        inboundColor={colors.accent}
        outboundColor={colors.border}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, flexDirection: 'row' },
  bound: { flex: 1 },
});
