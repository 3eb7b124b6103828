import { getMetersPerPoint } from '@/lib/map/camera';

import { useCameraState } from './cameraContext';

/** The map's scale, updated at the end of each movement. For children of `TopoMap`. */
export function useMetersPerPoint(): number {
  return useCameraState(({ settledCamera }) => getMetersPerPoint(settledCamera));
}
