import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';
import { useColor, type ThemeColor } from '@/lib/theme/useColor';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ThemeColor;
}

export function ProgressBar({ label, progress, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useColor(color);
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {progress > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
}));
