import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/lib/theme/tokens';

const COLORS = [
  'rgba(255, 255, 255, 0.95)',
  'rgba(255, 255, 255, 0.75)',
  'rgba(255, 255, 255, 0)',
] as const;

/** Keeps the status bar legible over the map, which is light in both themes. */
export function StatusBarScrim() {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <StatusBar style="dark" />}
      {top > 0 && (
        <LinearGradient colors={COLORS} style={[styles.scrim, { height: top + spacing.lg }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
