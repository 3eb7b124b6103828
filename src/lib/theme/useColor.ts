import { lightColors, type ColorName } from './colors';
import { useTheme } from './useTheme';

/** A theme color by name, or a color that is the same in both themes, such as `mapColors.route`. */
export type ThemeColor = ColorName | `#${string}`;

function isColorName(color: ThemeColor): color is ColorName {
  return color in lightColors;
}

export function useColor(color: ThemeColor): string {
  const { colors } = useTheme();
  return isColorName(color) ? colors[color] : color;
}
