import { useEffect, useRef, useState } from 'react';

import type { MapRegion } from '@/components/map/MapCanvas';
import type { TopoMapHandle } from '@/components/map/useMapCamera';
import type { Coordinate } from '@/lib/routes/types';

/** About 1:25,000. */
export const FOLLOW_ZOOM = 14;

/** Keeps `position` centred until the user moves the map. A closer zoom of theirs is kept. */
export function useFollowCamera(position: Coordinate | null, { isInitiallyFollowing = true } = {}) {
  const mapRef = useRef<TopoMapHandle>(null);
  const zoomRef = useRef(FOLLOW_ZOOM);
  const [isFollowing, setIsFollowing] = useState(isInitiallyFollowing);
  const lat = position?.lat;
  const lon = position?.lon;

  useEffect(() => {
    if (isFollowing && lat !== undefined && lon !== undefined) {
      mapRef.current?.centerOn({ lat, lon }, { zoom: zoomRef.current });
    }
  }, [isFollowing, lat, lon]);

  return {
    isFollowing,
    followPosition: () => setIsFollowing(true),
    mapProps: {
      ref: mapRef,
      onUserMove: () => setIsFollowing(false),
      onRegionChange({ zoom, isUserGesture }: MapRegion) {
        if (isUserGesture) zoomRef.current = Math.max(zoom, FOLLOW_ZOOM);
      },
    },
  };
}
