import { Image } from 'expo-image';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { decodePolyline } from '@/lib/geo/polyline';
import type { Rect } from '@/lib/map/mercator';
import { computeThumbnailLayout } from '@/lib/map/thumbnailLayout';
import { buildTileUrl, type Tile } from '@/lib/map/tiles';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useUserServices } from '@/lib/services/context';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { mapColors, radii } from '@/lib/theme/tokens';

const LINE_WIDTH_RATIO = 0.023;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface RouteThumbnailProps {
  previewPolyline: string;
  /** The side of the square, in points. */
  size: number;
}

/** Tile images under an SVG line: unlike a map view, cheap enough for every row of a list. */
export const RouteThumbnail = memo(function RouteThumbnail({
  previewPolyline,
  size,
}: RouteThumbnailProps) {
  const styles = useStyles();
  const { tiles, path } = useMemo(
    () => computeThumbnailLayout(decodePolyline(previewPolyline), size),
    [previewPolyline, size],
  );
  const lineWidth = size * LINE_WIDTH_RATIO;

  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      {tiles.map(({ tile, frame }) => (
        <TileImage key={`${tile.z}/${tile.x}/${tile.y}`} tile={tile} frame={frame} />
      ))}
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={path} stroke={mapColors.casing} strokeWidth={lineWidth + 1.6} {...LINE_PROPS} />
        <Path d={path} stroke={mapColors.route} strokeWidth={lineWidth} {...LINE_PROPS} />
      </Svg>
    </View>
  );
});

function TileImage({ tile, frame: { x, y, width, height } }: { tile: Tile; frame: Rect }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [hasFailedOffline, setHasFailedOffline] = useState(false);
  const { store } = useUserServices().basemap;
  const urlTemplate = useStore(store, (state) => state.tileSource?.urlTemplate);
  const authorization = useStore(store, (state) => state.authorization);
  const uri = urlTemplate && buildTileUrl(urlTemplate, tile);
  // A new `source` object can make expo-image request the tile again.
  const source = useMemo(
    () =>
      authorization && uri?.startsWith(authorization.urlPrefix)
        ? { uri, headers: { Authorization: authorization.headerValue } }
        : null,
    [authorization, uri],
  );

  if (!source) return null;
  // Mounting the image again when the network returns is what retries it.
  if (hasFailedOffline && !isOnline) return null;
  return (
    <Image
      source={source}
      cachePolicy="memory-disk"
      contentFit="fill"
      style={[styles.tile, { left: x, top: y, width, height }]}
      onLoad={() => setHasFailedOffline(false)}
      onError={() => setHasFailedOffline(!isOnline)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  tile: { position: 'absolute' },
}));
