import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { DescribedLabel } from './DescribedLabel';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({ label, description, icon, isSelected, onPress }: RadioCardProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={color} />}
      <DescribedLabel label={label} description={description} variant="title" color={color} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'controlOutline'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
