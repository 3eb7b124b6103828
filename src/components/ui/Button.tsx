import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `danger` is outlined; `destructive` is filled, for the final step of a deletion. */
type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'destructive' | 'monochrome' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'errorText',
  destructive: 'onAccent',
  monochrome: 'textInverse',
  plain: 'accentText',
};

interface ButtonProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textCaption' : LABEL_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        isDisabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <Text variant="title" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    primary: { backgroundColor: colors.accent },
    secondary: outlined,
    danger: outlined,
    destructive: { backgroundColor: colors.error },
    monochrome: { backgroundColor: isDark ? 'white' : 'black' },
    plain: { minHeight: sizes.touchTarget },
    large: { minHeight: sizes.controlLarge },
    disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
    label: { flexShrink: 1 },
  };
});
