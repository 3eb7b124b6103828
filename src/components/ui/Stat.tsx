import { Children, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Measure } from '@/lib/format/measure';
import { maxFontScales, spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

const FIGURE_VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' } as const;

interface StatProps {
  label: string;
  /** Shown instead of `label` with large text, so that the stats still share one row. */
  shortLabel?: string;
  value: Measure | string;
  size?: keyof typeof FIGURE_VARIANTS;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers announce it as one element: "Distance 11,8 km". */
export function Stat({ label, shortLabel = label, value, size = 'medium', style }: StatProps) {
  const isTextLarge = useWindowDimensions().fontScale >= maxFontScales.display;
  const measure = typeof value === 'string' ? { value, unit: '', text: value } : value;

  return (
    <View accessible role="group" aria-label={`${label} ${measure.text}`} style={style}>
      <View style={styles.figure}>
        <Text variant={FIGURE_VARIANTS[size]}>{measure.value}</Text>
        {measure.unit !== '' && (
          <Text variant="unit" color="textSecondary">
            {measure.unit}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textCaption">
        {isTextLarge ? shortLabel : label}
      </Text>
    </View>
  );
}

interface StatRowProps {
  /** Aligns the stats of stacked rows, and keeps them still while their values change. */
  hasEqualColumns?: boolean;
  children: ReactNode;
}

export function StatRow({ hasEqualColumns = false, children }: StatRowProps) {
  return (
    <View style={styles.row}>
      {hasEqualColumns
        ? Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  column: { flex: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});
