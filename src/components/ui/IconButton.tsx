import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { fontFamilies, mapColors, radii, shadows, sizes } from '@/lib/theme/tokens';
import { useColor, type ThemeColor } from '@/lib/theme/useColor';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type IconButtonVariant = 'bordered' | 'map' | 'accent' | 'plain';

const CONTENT_COLORS: Record<IconButtonVariant, ThemeColor> = {
  bordered: 'text',
  map: mapColors.onControl,
  accent: 'onAccent',
  plain: 'textSecondary',
};

interface IconButtonProps {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Up to three characters shown in place of `icon`. */
  text?: string;
  variant?: IconButtonVariant;
  color?: ThemeColor;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  onPress,
  icon,
  text,
  variant = 'bordered',
  color = CONTENT_COLORS[variant],
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const spinnerColor = useColor(color);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        <View style={isDisabled && styles.disabledContent}>
          {icon ? (
            <Icon name={icon} color={color} />
          ) : (
            <Text color={color} allowFontScaling={false} style={styles.text}>
              {text}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  bordered: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  map: { backgroundColor: mapColors.control, boxShadow: shadows.floating },
  accent: { backgroundColor: colors.accent },
  disabledContent: { opacity: 0.35 },
  text: { fontFamily: fontFamilies.bold, fontSize: 15 },
}));
