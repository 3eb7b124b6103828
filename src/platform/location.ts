/** One position from the device. A value that the device does not know is null. */
export interface LocationFix {
  lat: number;
  lon: number;
  timestampMs: number;
  accuracyM: number | null;
  /** Above mean sea level. */
  altitudeM: number | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
}

export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

/** The persistent notification that Android shows while background updates run. */
export interface TrackingNotice {
  title: string;
  body: string;
  color: string;
}

/** Receives background updates. Batches may overlap, repeat, and arrive late or unordered. */
export type FixBatchHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationSubscription {
  remove(): void;
}

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Background updates also run after a refusal, so the answer is not returned. */
  requestBackgroundAccess(): Promise<void>;
  getCurrentFix(): Promise<Pick<LocationFix, 'lat' | 'lon'>>;
  /** Foreground only. */
  watchFixes(onFix: (fix: LocationFix) => void): Promise<LocationSubscription>;
  /** Compass heading in degrees from north. Foreground only. */
  watchHeading(onHeading: (headingDeg: number) => void): Promise<LocationSubscription>;
  /** Sends fixes to the entry point's `FixBatchHandler`. Rejects unless the app is in the foreground. */
  startBackgroundUpdates(notice: TrackingNotice): Promise<void>;
  /** Does nothing when background updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
}
