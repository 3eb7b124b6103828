import { StyleSheet, View } from 'react-native';

import { toneColors, type Tone } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const { foreground, background } = toneColors[tone];
  const backgroundColor = useColor(background);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="labelSmall" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
