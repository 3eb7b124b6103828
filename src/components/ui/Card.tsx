import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'children'> {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();

  if (!onPress) return <View {...viewProps} style={[styles.card, style]} />;
  return <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
