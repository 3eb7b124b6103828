import type { TFunction } from 'i18next';

import type { Coordinate } from '@/lib/routes/types';

const SECONDS_PER_DEGREE = 3600;
const SECONDS_PER_MINUTE = 60;
/** About 1 m. */
const DECIMAL_PLACES = 5;

/** "45.20898, 6.09975", with decimal points in every language so that any map search accepts it. */
export function formatDecimalDegrees({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(DECIMAL_PLACES)}, ${lon.toFixed(DECIMAL_PLACES)}`;
}

/** `45° 12' 32" N, 6° 05' 59" E`. */
export function formatSexagesimal({ lat, lon }: Coordinate, t: TFunction<'recording'>): string {
  const latLetter = t(lat < 0 ? 'sos.hemispheres.south' : 'sos.hemispheres.north');
  const lonLetter = t(lon < 0 ? 'sos.hemispheres.west' : 'sos.hemispheres.east');
  return `${formatAngle(lat)} ${latLetter}, ${formatAngle(lon)} ${lonLetter}`;
}

function formatAngle(angleDeg: number): string {
  const totalSeconds = Math.round(Math.abs(angleDeg) * SECONDS_PER_DEGREE);
  const degrees = Math.floor(totalSeconds / SECONDS_PER_DEGREE);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_DEGREE) / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${degrees}° ${String(minutes).padStart(2, '0')}' ${String(seconds).padStart(2, '0')}"`;
}
