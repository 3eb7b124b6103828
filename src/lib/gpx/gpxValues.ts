import type { Coordinate, Sport } from '@/lib/routes/types';

/** Devices write values such as -32768 or 9999 for "no data". */
const ELEVATION_RANGE_M = { min: -500, max: 9000 };

const TIME_PATTERN =
  /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{1,3})?)\d*(Z|[+-]\d\d:?\d\d)?$/;

const SPORT_PATTERNS: [Sport, RegExp][] = [
  ['bike', /bik|cycl|ride|vtt|v[eé]lo|mtb|gravel/i],
  ['hike', /hik|walk|rando|marche/i],
  ['trail', /run|trail|course/i],
  ['other', /^other$/],
];

function parseDecimal(text: string | undefined): number {
  // Number('') is 0.
  return text === undefined || text.trim() === '' ? NaN : Number(text);
}

export function parseCoordinate(attributes: Record<string, string>): Coordinate | undefined {
  const lat = parseDecimal(attributes.lat);
  const lon = parseDecimal(attributes.lon);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

export function parseElevationM(text: string): number | undefined {
  const elevationM = parseDecimal(text);
  return elevationM >= ELEVATION_RANGE_M.min && elevationM <= ELEVATION_RANGE_M.max
    ? elevationM
    : undefined;
}

/** Returns the time in `toISOString` format. GPX times without a zone are UTC. */
export function parseTime(text: string): string | undefined {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, date, time, zone = 'Z'] = match;
  const timestampMs = Date.parse(`${date}T${time}${zone}`);
  return Number.isNaN(timestampMs) ? undefined : new Date(timestampMs).toISOString();
}

export function parseSport(trackType: string): Sport | null {
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(trackType))?.[0] ?? null;
}
