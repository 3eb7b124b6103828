import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

interface MapControlRowProps {
  justifyContent?: ViewStyle['justifyContent'];
  children: ReactNode;
}

/** Touches between the controls reach the map. */
export function MapControlRow({ justifyContent = 'space-between', children }: MapControlRowProps) {
  return <View style={[styles.row, { justifyContent }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
});
