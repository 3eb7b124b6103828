import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { ContourIllustration } from './ContourIllustration';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

const COMPACT_ILLUSTRATION_SCALE = 0.62;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** For a sheet, or a list under its filters. */
  isCompact?: boolean;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact = false, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.container}>
      <ContourIllustration
        icon={icon}
        scale={isCompact || isShortScreen ? COMPACT_ILLUSTRATION_SCALE : 1}
      />
      <View style={[styles.texts, !isCompact && !isShortScreen && styles.spaciousTexts]}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'sheetTitle'}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { alignItems: 'center', gap: spacing.sm },
  spaciousTexts: { marginTop: spacing.lg, marginBottom: spacing.xs },
  title: { maxWidth: 300 },
  message: { maxWidth: 320 },
  actions: { gap: spacing.md },
});
