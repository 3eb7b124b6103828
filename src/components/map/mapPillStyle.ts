import type { ViewStyle } from 'react-native';

import { mapColors, radii, shadows, sizes, spacing } from '@/lib/theme/tokens';

/** A map control that holds text, to match the round `IconButton` of variant "map". */
export const mapPillStyle: ViewStyle = {
  flexShrink: 1,
  minHeight: sizes.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: 14,
  borderRadius: radii.pill,
  backgroundColor: mapColors.control,
  boxShadow: shadows.floating,
};
