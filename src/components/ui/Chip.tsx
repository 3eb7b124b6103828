import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOUCH_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Reduces the padding, for a chip that its parent stretches to share a row. */
  isStretched?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  isStretched = false,
  role = 'button',
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';

  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected, isStretched && styles.stretched]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls under its parent's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { paddingVertical: TOUCH_PADDING },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretched: { paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -TOUCH_PADDING,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
