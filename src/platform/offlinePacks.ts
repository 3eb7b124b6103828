export interface OfflinePackDefinition {
  /** Chosen by the caller; names the pack in every other call. */
  id: string;
  styleUrl: string;
  bounds: [west: number, south: number, east: number, north: number];
  /** Tile levels (the `{z}` of a tile URL) of a raster source with a `tileSize` of 256. */
  minTileZoom: number;
  maxTileZoom: number;
}

export interface OfflinePackStatus {
  isComplete: boolean;
  /** From 0 to 1. */
  progress: number;
  tileBytes: number;
}

/** A pack never fails: while its requests do, its status stops advancing. */
export interface OfflinePacks {
  /** Starts downloading, or resumes with the stored tiles if the pack already exists. */
  startDownload(definition: OfflinePackDefinition): Promise<void>;
  /** Does nothing for an unknown id. */
  pauseDownload(id: string): Promise<void>;
  /** Rejects for an unknown id. */
  getStatus(id: string): Promise<OfflinePackStatus>;
  /** Does nothing for an unknown id. */
  deletePack(id: string): Promise<void>;
  listPackIds(): Promise<string[]>;
}
