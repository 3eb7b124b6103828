import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { mapColors, radii, shadows, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

const BACKGROUND_COLORS = {
  error: 'error',
  success: mapColors.start,
  neutral: mapColors.control,
} as const;

interface MapAlertProps {
  tone: keyof typeof BACKGROUND_COLORS;
  icon: IconName;
  iconRotationDeg?: number;
  title: string;
  body: string;
  action?: ReactNode;
}

/** A banner over the map, large enough to read at arm's length. */
export function MapAlert({ tone, icon, iconRotationDeg = 0, title, body, action }: MapAlertProps) {
  const backgroundColor = useColor(BACKGROUND_COLORS[tone]);
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={[styles.iconDisc, { transform: [{ rotate: `${iconRotationDeg}deg` }] }]}>
        <Icon name={icon} size={20} color={BACKGROUND_COLORS[tone]} />
      </View>
      <View accessible role="alert" style={styles.texts}>
        <Text variant="heading" color={mapColors.onControl}>
          {title}
        </Text>
        <Text color={mapColors.onControl}>{body}</Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  iconDisc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: mapColors.onControl,
  },
  texts: { flex: 1, marginLeft: spacing.md },
});
