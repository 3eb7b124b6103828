import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraState } from './cameraContext';

export const TOUCH_TARGET_HOST = 'map-touch-targets';

/**
 * Hosts the markers' touch targets in a sibling of the map view (`children`), so that a touch on
 * one never reaches the map's own gestures: it can neither pan the map nor press it.
 */
export function TouchTargetLayer({ children }: { children: ReactNode }) {
  // The targets are positioned only when the camera settles.
  const isMoving = useCameraState((state) => state.isMoving);

  return (
    <PortalProvider shouldAddRootHost={false}>
      {children}
      {/* If this view were flattened, a target's `zIndex` would lift it over the map's controls. */}
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, isMoving ? styles.disabled : styles.enabled]}
      >
        <PortalHost name={TOUCH_TARGET_HOST} />
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  enabled: { pointerEvents: 'box-none' },
  disabled: { pointerEvents: 'none' },
});
