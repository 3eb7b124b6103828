import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { toneColors, type Tone } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button, ending in `actionLabel` or else a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  onPress,
  actionLabel,
  style,
}: BannerProps) {
  const { foreground, background } = toneColors[tone];
  const backgroundColor = useColor(background);
  const bannerStyle = [styles.banner, { backgroundColor }, style];
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
      {actionLabel === undefined ? (
        <Icon name="chevron-forward" size={16} color={foreground} />
      ) : (
        <Text variant="label" color={foreground} style={styles.action}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  texts: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
