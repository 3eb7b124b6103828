import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durationsMs, radii, spacing } from '@/lib/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ModalLayer } from './overlay/ModalLayer';
import { useDragToDismiss } from './overlay/useDragToDismiss';
import { SheetHandle } from './SheetHandle';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useBottomPadding } from './useBottomPadding';

interface ModalSheetProps extends SheetHeaderProps {
  /** Pinned above the keyboard or the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet sized to its content, open for as long as it is mounted. */
export function ModalSheet(props: ModalSheetProps) {
  return (
    <ModalLayer onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({ footer, children, ...headerProps }: ModalSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { dragGesture, dragStyle } = useDragToDismiss(headerProps.onClose);

  return (
    <KeyboardSafeView style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View
        entering={SlideInDown.duration(durationsMs.slow)}
        exiting={SlideOutDown.duration(durationsMs.normal)}
        style={styles.slide}
      >
        <Animated.View
          role="dialog"
          aria-label={headerProps.title}
          style={[styles.panel, { paddingBottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <SheetHandle />
              <SheetHeader {...headerProps} />
            </View>
          </GestureDetector>
          <FormScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slide: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.sheetGutter, paddingBottom: spacing.md },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.sheetGutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.sheetGutter, paddingTop: spacing.lg },
}));
