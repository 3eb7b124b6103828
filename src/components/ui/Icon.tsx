import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColor, type ThemeColor } from '@/lib/theme/useColor';

/** An Ionicons name, or `{ material }` for a glyph that only MaterialCommunityIcons has. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const iconColor = useColor(color);

  if (typeof name === 'string') {
    return <Ionicons aria-hidden name={name} size={size} color={iconColor} />;
  }
  return <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={iconColor} />;
}
