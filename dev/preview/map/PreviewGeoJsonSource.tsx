import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect } from 'react';

import { reportError } from '@/lib/errors/reportError';
import type { GeoJsonSourceProps } from '@/platform/map';

import { useMapLibreMap } from './mapContext';

export function PreviewGeoJsonSource({ id, data, layers }: GeoJsonSourceProps) {
  const map = useMapLibreMap();

  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) source.setData(data).catch(reportError);
    else map.addSource(id, { type: 'geojson', data });
  }, [map, id, data]);

  useEffect(() => {
    for (const { beforeId, ...layer } of layers) map.addLayer({ ...layer, source: id }, beforeId);
    return () => layers.forEach((layer) => map.removeLayer(layer.id));
  }, [map, id, layers]);

  // Declared last, since a source can be removed only after its layers.
  useEffect(() => () => void map.removeSource(id), [map, id]);

  return null;
}
