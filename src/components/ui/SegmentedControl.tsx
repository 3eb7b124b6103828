import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, shadows, sizes, spacing } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.subtle },
}));
