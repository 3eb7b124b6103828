import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';
import { computeSnapHeights, type SnapPoint } from './snapHeights';
import { useBottomPadding } from './useBottomPadding';
import { useLayoutHeight } from './useLayoutHeight';

/** The row of round map controls, which stays visible above a fully expanded sheet. */
const TOP_CONTROLS_HEIGHT = sizes.touchTarget + 2 * spacing.md;
const DRAG_THRESHOLD = 8;

export interface SnapSheetProps {
  /** Up to three, lowest first. */
  snapPoints?: readonly SnapPoint[];
  initialIndex?: number;
  /** The top of the content, which the `header` snap point shows. */
  header?: ReactNode;
  /** Pinned above the home bar at every height. */
  footer?: ReactNode;
  /** False when the child is a bottom-sheet list, which brings its own scrolling and gutter. */
  isScrollable?: boolean;
  background?: 'surface' | 'background';
  /** Receives the visible height in points, initially and whenever the sheet settles. */
  onHeightChange?: (height: number) => void;
  /** Follows the top edge of the sheet, in points from the top of its container. */
  animatedPosition?: SharedValue<number>;
  ref?: Ref<BottomSheet>;
  children?: ReactNode;
}

/** The persistent sheet over a map. It fills its parent and lets touches through above itself. */
export function SnapSheet({
  snapPoints = ['content'],
  initialIndex = 0,
  header,
  footer,
  isScrollable = true,
  background = 'surface',
  onHeightChange,
  animatedPosition,
  ref,
  children,
}: SnapSheetProps) {
  const backgroundColor = useColor(background);
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [snapIndex, setSnapIndex] = useState(initialIndex);
  const [containerHeight, handleContainerLayout] = useLayoutHeight(useSafeAreaFrame().height);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [bodyHeight, handleBodyLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();

  const snapHeights = computeSnapHeights(snapPoints, {
    containerHeight,
    maxHeight: containerHeight - insets.top - TOP_CONTROLS_HEIGHT,
    fixedHeight: SHEET_HANDLE_HEIGHT + footerHeight,
    headerHeight,
    bodyHeight,
  });
  const visibleHeight = snapHeights[snapIndex] ?? snapHeights.at(-1) ?? 0;

  const reportHeight = useEffectEvent((height: number) => onHeightChange?.(height));
  useEffect(() => {
    reportHeight(visibleHeight);
  }, [visibleHeight]);

  const snapCount = snapPoints.length;
  const renderHandle = useCallback(() => <AdjustableHandle snapCount={snapCount} />, [snapCount]);
  const headerView = (
    <View onLayout={handleHeaderLayout} style={Boolean(header) && styles.block}>
      {header}
    </View>
  );

  return (
    <View onLayout={handleContainerLayout} style={styles.container}>
      <BottomSheet
        ref={ref}
        index={initialIndex}
        snapPoints={snapHeights}
        onChange={setSnapIndex}
        animatedPosition={animatedPosition}
        enableDynamicSizing={false}
        animateOnMount={false}
        // Leaves horizontal drags to the elevation profile and the chip rows.
        activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
        failOffsetX={[-12, 12]}
        handleComponent={renderHandle}
        backgroundComponent={SheetBackground}
        backgroundStyle={[styles.background, { backgroundColor }]}
        // By default the library merges the whole content into one element, labelled in English.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View style={[styles.content, { marginBottom: footerHeight }]}>
          {isScrollable ? (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
            >
              {headerView}
              <View
                onLayout={handleBodyLayout}
                style={
                  Boolean(children) && [styles.block, Boolean(header) && styles.bodyAfterHeader]
                }
              >
                {children}
              </View>
            </BottomSheetScrollView>
          ) : (
            <>
              {headerView}
              {children}
            </>
          )}
        </View>
      </BottomSheet>
      <View
        onLayout={handleFooterLayout}
        style={[
          styles.footer,
          { backgroundColor },
          footer
            ? { paddingTop: spacing.xs, paddingBottom: bottomPadding }
            : { height: bottomPadding - spacing.md },
        ]}
      >
        {footer}
      </View>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

/** A tap moves to the next snap point, for those who cannot drag. */
function AdjustableHandle({ snapCount }: { snapCount: number }) {
  const { t } = useTranslation();
  const { animatedIndex, collapse, expand, snapToIndex } = useBottomSheet();
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => snapToIndex((Math.round(animatedIndex.get()) + 1) % snapCount));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('sheetHandle')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? expand() : collapse()
        }
      >
        <SheetHandle />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  content: { flex: 1, overflow: 'hidden' },
  block: { gap: spacing.md, paddingHorizontal: spacing.sheetGutter, paddingBottom: spacing.sm },
  bodyAfterHeader: { paddingTop: spacing.xs },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.sheetGutter,
  },
});
