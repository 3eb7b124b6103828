import { computeCumulativeDistancesM } from '@/lib/geo/distance';
import { getPointAtDistance } from '@/lib/geo/interpolation';
import type { TrackPoint } from '@/lib/routes/types';

/** About one sample for every 2 points of chart width, whatever the track's size. */
const SAMPLE_INTERVAL_COUNT = 150;
/** Keeps a flat route flat instead of stretching its noise over the chart's height. */
const MIN_ELEVATION_SPAN_M = 60;
const ELEVATION_MARGIN_RATIO = 0.08;

export type ProfileSample = TrackPoint & { distanceM: number };

export interface ElevationProfileData {
  /** Evenly spaced along the track. */
  samples: ProfileSample[];
  distanceM: number;
  minElevationM: number;
  maxElevationM: number;
  /** The range of the vertical axis. */
  domainM: [min: number, max: number];
}

/** Null when the track has no length or fewer than 2 sampled elevations. */
export function buildElevationProfile(points: readonly TrackPoint[]): ElevationProfileData | null {
  const cumulativeDistancesM = computeCumulativeDistancesM(points);
  const totalDistanceM = cumulativeDistancesM.at(-1) ?? 0;
  if (totalDistanceM === 0) return null;

  const samples = Array.from({ length: SAMPLE_INTERVAL_COUNT + 1 }, (_, index) => {
    const distanceM = (totalDistanceM * index) / SAMPLE_INTERVAL_COUNT;
    return { ...getPointAtDistance(points, cumulativeDistancesM, distanceM), distanceM };
  });
  const elevationsM = samples.flatMap((sample) => sample.ele ?? []);
  if (elevationsM.length < 2) return null;

  const minElevationM = elevationsM.reduce((min, elevationM) => Math.min(min, elevationM));
  const maxElevationM = elevationsM.reduce((max, elevationM) => Math.max(max, elevationM));
  const spanM = maxElevationM - minElevationM;
  const marginM = Math.max(spanM * ELEVATION_MARGIN_RATIO, (MIN_ELEVATION_SPAN_M - spanM) / 2);
  return {
    samples,
    distanceM: totalDistanceM,
    minElevationM,
    maxElevationM,
    domainM: [minElevationM - marginM, maxElevationM + marginM],
  };
}

/** The sample nearest to `fraction` of the distance, clamped to the track's ends. */
export function getSampleIndex(fraction: number): number {
  return Math.round(Math.max(0, Math.min(fraction, 1)) * SAMPLE_INTERVAL_COUNT);
}

/** From 0 at the bottom of the vertical axis to 1 at its top. */
export function getElevationFraction(profile: ElevationProfileData, elevationM: number): number {
  const [minM, maxM] = profile.domainM;
  return (elevationM - minM) / (maxM - minM);
}
