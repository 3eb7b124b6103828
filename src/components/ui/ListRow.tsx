import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'errorText' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'errorText' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textCaption">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="secondary" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textCaption" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
