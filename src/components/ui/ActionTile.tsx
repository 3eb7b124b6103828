import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ActionTile({ label, icon, onPress, isDisabled = false }: ActionTileProps) {
  const styles = useStyles();

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} />
      <Text variant="labelSmall" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: 0.45 },
}));
