import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, mapColors, radii, shadows, spacing } from '@/lib/theme/tokens';

const SIZE_PT = 28;
const BACKGROUND_COLORS = {
  default: mapColors.control,
  start: mapColors.start,
  selected: mapColors.track,
};

interface MarkerBadgeProps {
  text: string;
  tone?: keyof typeof BACKGROUND_COLORS;
}

export function MarkerBadge({ text, tone = 'default' }: MarkerBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: BACKGROUND_COLORS[tone] }]}>
      <Text style={styles.text} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE_PT,
    height: SIZE_PT,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: mapColors.casing,
    boxShadow: shadows.subtle,
  },
  text: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 17, color: mapColors.onControl },
});
