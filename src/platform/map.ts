import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { GeoJSON } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

export interface MapCoordinate {
  lat: number;
  lon: number;
}

/** North is always up and the pitch is 0. At zoom 0 the world is 512 pt wide. */
export interface MapCamera {
  center: MapCoordinate;
  zoom: number;
}

export interface MapCameraEvent {
  camera: MapCamera;
  /** False on the last event of a movement. */
  isMoving: boolean;
  isUserGesture: boolean;
}

export interface MapViewHandle {
  /** Valid only after `onLoad`. A `durationMs` of 0 jumps. */
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export type MapStyle = StyleSpecification;

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** Read once: remount the view to change it. */
  mapStyle: MapStyle;
  /** Images that layers name in `icon-image`. */
  images: Record<string, ImageRequireSource>;
  initialCamera: MapCamera;
  minZoom: number;
  maxZoom: number;
  /** False locks panning and zooming. */
  isInteractive: boolean;
  isDoubleTapZoomEnabled: boolean;
  onLoad: () => void;
  onPress: (coordinate: MapCoordinate) => void;
  onCameraChange: (event: MapCameraEvent) => void;
  children?: ReactNode;
}

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

/** A style-spec layer, drawn just below the style's layer `beforeId`. */
export type MapLayer = WithoutSource<
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | SymbolLayerSpecification
> & { beforeId: string };

export interface GeoJsonSourceProps {
  /** Unique on the map, and constant while mounted. */
  id: string;
  /** Serialised whenever its identity, or that of `layers`, changes. */
  data: GeoJSON;
  layers: readonly MapLayer[];
}

/** A view centred on a coordinate. It handles no touch: see `MapMarker` for that. */
export interface MarkerProps {
  coordinate: MapCoordinate;
  zIndex: number;
  children: ReactElement;
}

export interface TileAuthorization {
  /** Only URLs that start with this prefix get the header. */
  urlPrefix: string;
  headerValue: string;
}

export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
  GeoJsonSource: ComponentType<GeoJsonSourceProps>;
  Marker: ComponentType<MarkerProps>;
  /** Sets the `Authorization` header of map and offline pack requests; null removes it. */
  setTileAuthorization(authorization: TileAuthorization | null): void;
}
