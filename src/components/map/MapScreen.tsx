import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight } from '@/components/ui/useLayoutHeight';
import { sizes, spacing } from '@/lib/theme/tokens';

import { MapNotice } from './MapNotice';
import { MapScale } from './MapScale';
import { SheetContext } from './sheetContext';
import { StatusBarScrim } from './StatusBarScrim';
import { TopoMap, type TopoMapProps } from './TopoMap';

const CORNER_CONTROL_WIDTH = spacing.gutter + sizes.touchTarget;
/** Fits 2 lines, so that an attribution that wraps at some zooms does not move the controls. */
const SCALE_ROW_HEIGHT = 36;

interface MapScreenProps extends Omit<TopoMapProps, 'frameInsets' | 'overlay'> {
  /** Stacked below the status bar. */
  topControls?: ReactNode;
  /** Stacked above the sheet, and moving with it. */
  bottomControls?: ReactNode;
  /** True when every control is a round button in a corner: a route may be fitted between them. */
  hasCornerControlsOnly?: boolean;
  /** True when the children darken the map, which then takes a light status bar. */
  isMapDimmed?: boolean;
  /** Follows the base map's attribution, for other data that the screen uses. */
  dataCredit?: string;
  /** A `MapSheet`. */
  sheet: ReactNode;
}

/** A full-bleed map under its controls and a sheet. */
export function MapScreen({
  topControls,
  bottomControls,
  hasCornerControlsOnly = false,
  isMapDimmed = false,
  dataCredit,
  sheet,
  ...mapProps
}: MapScreenProps) {
  const statusBarHeight = useSafeAreaInsets().top;
  const [screenHeight, handleScreenLayout] = useLayoutHeight(useWindowDimensions().height);
  const [topHeight, handleTopLayout] = useLayoutHeight();
  const [bottomHeight, handleBottomLayout] = useLayoutHeight();
  const [scaleHeight, handleScaleLayout] = useLayoutHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [framedSheetHeight, setFramedSheetHeight] = useState(0);
  const animatedPosition = useSharedValue(screenHeight);

  // A sheet that covers the whole map leaves the camera as it was.
  const hasRoomAboveSheet = topHeight + bottomHeight + sheetHeight <= screenHeight;
  if (hasRoomAboveSheet && framedSheetHeight !== sheetHeight) setFramedSheetHeight(sheetHeight);

  const sheetBinding = useMemo(
    () => ({ animatedPosition, onHeightChange: setSheetHeight }),
    [animatedPosition],
  );
  const frameInsets = useMemo(
    () => ({
      insets: { top: topHeight, bottom: framedSheetHeight + bottomHeight, horizontal: 0 },
      columnInsets: hasCornerControlsOnly
        ? {
            top: statusBarHeight,
            bottom: framedSheetHeight + scaleHeight,
            horizontal: CORNER_CONTROL_WIDTH,
          }
        : undefined,
    }),
    [
      topHeight,
      bottomHeight,
      scaleHeight,
      framedSheetHeight,
      statusBarHeight,
      hasCornerControlsOnly,
    ],
  );
  const aboveSheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: animatedPosition.get() }],
  }));

  const overlay = (
    <>
      <StatusBarScrim isDark={isMapDimmed} />
      <Animated.View style={[styles.aboveSheet, aboveSheetStyle]}>
        <View
          onLayout={handleBottomLayout}
          aria-hidden={!hasRoomAboveSheet}
          style={hasRoomAboveSheet ? styles.passThrough : styles.hidden}
        >
          <View style={styles.controls}>{bottomControls}</View>
          <View
            onLayout={handleScaleLayout}
            style={[styles.scale, hasCornerControlsOnly && styles.scaleBesideControls]}
          >
            <MapScale dataCredit={dataCredit} />
          </View>
        </View>
      </Animated.View>
      <View style={styles.top}>
        <View onLayout={handleTopLayout} style={styles.passThrough}>
          <View style={[styles.controls, { paddingTop: statusBarHeight + spacing.md }]}>
            {topControls}
          </View>
        </View>
        <View
          style={
            hasCornerControlsOnly
              ? [styles.noticeBetweenControls, { top: statusBarHeight }]
              : styles.controls
          }
        >
          <MapNotice />
        </View>
      </View>
    </>
  );

  return (
    <View style={styles.screen} onLayout={handleScreenLayout}>
      <TopoMap {...mapProps} frameInsets={frameInsets} overlay={overlay} />
      <SheetContext value={sheetBinding}>{sheet}</SheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  aboveSheet: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  scale: {
    minHeight: SCALE_ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  noticeBetweenControls: {
    position: 'absolute',
    left: CORNER_CONTROL_WIDTH + spacing.sm,
    right: CORNER_CONTROL_WIDTH + spacing.sm,
    pointerEvents: 'box-none',
  },
  scaleBesideControls: {
    minHeight: 0,
    paddingBottom: spacing.sm,
    paddingRight: CORNER_CONTROL_WIDTH,
  },
});
