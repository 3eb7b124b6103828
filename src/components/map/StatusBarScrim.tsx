import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/lib/theme/tokens';

const LIGHT_COLORS = ['#FFFFFFF2', '#FFFFFFBF', '#FFFFFF00'] as const;
const DARK_COLORS = ['#00000099', '#00000066', '#00000000'] as const;

/** Keeps the status bar legible over the map, whose colours do not follow the theme. */
export function StatusBarScrim({ isDark }: { isDark: boolean }) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {top > 0 && (
        <LinearGradient
          colors={isDark ? DARK_COLORS : LIGHT_COLORS}
          style={[styles.scrim, { height: top + spacing.lg }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
