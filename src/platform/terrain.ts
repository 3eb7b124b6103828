import type { MapCoordinate } from './map';

export interface TerrainCamera {
  /** Without `ele`, the camera aims at the ground. */
  target: MapCoordinate & { ele?: number };
  rangeM: number;
  headingDeg: number;
  tiltDeg: number;
}

export interface TerrainPose {
  marker: MapCoordinate;
  camera: TerrainCamera;
  /** 0 jumps. */
  transitionMs: number;
}

export interface TerrainScene {
  segments: MapCoordinate[][];
  lineColor: string;
  language: string;
}

export interface TerrainViewProps {
  /** Read once: remount the view to change it. */
  scene: TerrainScene;
  pose: TerrainPose;
  /** The height, in points, of the view's bottom edge that the panel covers. */
  bottomInset: number;
  onReady: () => void;
  onError: () => void;
}
