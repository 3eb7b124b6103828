import { StyleSheet, View } from 'react-native';

import { maxFontScales } from '@/lib/theme/tokens';
import type { ThemeColor } from '@/lib/theme/useColor';

import { Text } from './Text';

interface DescribedLabelProps {
  label: string;
  description?: string;
  variant?: 'bodyStrong' | 'title';
  color?: ThemeColor;
  maxFontScale?: number;
}

/** A label above its description, taking the free width of a row. */
export function DescribedLabel({
  label,
  description,
  variant = 'bodyStrong',
  color,
  maxFontScale = maxFontScales.text,
}: DescribedLabelProps) {
  return (
    <View style={styles.container}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
});
