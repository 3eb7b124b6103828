import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme/tokens';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  hasBackButton?: boolean;
  /** Round buttons at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton = false, children }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      {title !== undefined && (
        <Text
          role="heading"
          variant={hasBackButton ? 'sheetTitle' : 'pageTitle'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
