import { StyleSheet, View } from 'react-native';

import { radii } from '@/lib/theme/tokens';

/** For a background of `mapColors.control`, which is dark in both themes. */
const DOT_COLORS = { ready: '#4CD987', recording: '#FF5A47', waiting: '#F5BE3F' } as const;

export type DotStatus = keyof typeof DOT_COLORS;

export function StatusDot({ status }: { status: DotStatus }) {
  return <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
