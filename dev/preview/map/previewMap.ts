import type { MapAdapter } from '@/platform/map';

import { PreviewGeoJsonSource } from './PreviewGeoJsonSource';
import { PreviewMapView } from './PreviewMapView';
import { PreviewMarker } from './PreviewMarker';
import { setTileAuthorization } from './tileRequests';

export const previewMap: MapAdapter = {
  MapView: PreviewMapView,
  GeoJsonSource: PreviewGeoJsonSource,
  Marker: PreviewMarker,
  setTileAuthorization,
};
