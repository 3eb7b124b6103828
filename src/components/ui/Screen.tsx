import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { useBottomPadding } from './useBottomPadding';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the keyboard, the tab bar or the home bar. */
  footer?: ReactNode;
  /** False when the child is a list, which then brings its own scrolling and gutter. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardSafeView style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <FormScrollView contentContainerStyle={[styles.content, !footer && { paddingBottom }]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.md },
}));
