import { secondsInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { createNumberFormatter } from './createNumberFormatter';
import { formatClockDuration } from './createTimeFormatter';
import { buildMeasure, MISSING_MEASURE, type Measure } from './measure';
import { UNIT_SYSTEMS, type Units } from './units';

/** Decimal multiples, as in the storage settings of iOS and Android. */
const BYTES_PER_KB = 1e3;
const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;
/** Below this speed the user is stationary and a pace is meaningless. */
const MIN_PACE_SPEED_MPS = 0.15;

export function createMeasureFormatter(t: TFunction<'format'>, units: Units) {
  const { formatNumber, formatCompactNumber } = createNumberFormatter(t);
  const { distance, elevation, shortDistanceLimitM, speedSymbol } = UNIT_SYSTEMS[units];

  /** The length of a route: "11,8 km", and no decimal from 100. */
  function formatDistance(distanceM: number): Measure {
    const value = distanceM / distance.lengthM;
    return buildMeasure(formatNumber(value, value < 99.95 ? 1 : 0), distance.symbol);
  }

  /** A gap or an accuracy: "5 m", "350 m", "1,2 km", "25 km". */
  function formatShortDistance(distanceM: number): Measure {
    if (distanceM >= shortDistanceLimitM) {
      return buildMeasure(formatCompactNumber(distanceM / distance.lengthM), distance.symbol);
    }
    const value = distanceM / elevation.lengthM;
    const roundedValue = value < 100 ? value : Math.round(value / 10) * 10;
    return buildMeasure(formatNumber(roundedValue), elevation.symbol);
  }

  /** An altitude, climb or descent: "1 516 m", or "—" when unknown. */
  function formatElevation(elevationM: number | null | undefined): Measure {
    if (elevationM === null || elevationM === undefined) return MISSING_MEASURE;
    return buildMeasure(formatNumber(elevationM / elevation.lengthM), elevation.symbol);
  }

  /** "D+ 923 m". */
  function formatClimb(climbM: number | null): string {
    return t('climb', { elevation: formatElevation(climbM).text });
  }

  /** "29:25 /km". */
  function formatPace(speedMps: number | null): Measure {
    if (speedMps === null || !Number.isFinite(speedMps) || speedMps < MIN_PACE_SPEED_MPS) {
      return MISSING_MEASURE;
    }
    const paceS = Math.round(distance.lengthM / speedMps);
    return buildMeasure(formatClockDuration(paceS), `/${distance.symbol}`);
  }

  /** "18,4 km/h". */
  function formatSpeed(speedMps: number | null): Measure {
    if (speedMps === null || !Number.isFinite(speedMps)) return MISSING_MEASURE;
    return buildMeasure(
      formatNumber((speedMps * secondsInHour) / distance.lengthM, 1),
      speedSymbol,
    );
  }

  /** "320 Ko", "24 Mo", "14,2 Go". */
  function formatSize(sizeBytes: number): Measure {
    const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
    const megabytes = Math.round(sizeBytes / BYTES_PER_MB);
    if (kilobytes > 0 && kilobytes < 1000) {
      return buildMeasure(formatNumber(kilobytes), t('sizeUnits.kilobyte'));
    }
    if (megabytes < 1000) return buildMeasure(formatNumber(megabytes), t('sizeUnits.megabyte'));
    return buildMeasure(formatCompactNumber(sizeBytes / BYTES_PER_GB), t('sizeUnits.gigabyte'));
  }

  /** "24 km²", with one decimal under 10. */
  function formatArea(areaM2: number): Measure {
    const value = areaM2 / distance.lengthM ** 2;
    return buildMeasure(formatNumber(value, value < 9.95 ? 1 : 0), `${distance.symbol}²`);
  }

  /** `ratio` 0.63 gives "63 %". */
  function formatPercent(ratio: number): Measure {
    const value = formatNumber(ratio * 100);
    return { value, unit: '%', text: t('percent', { value }) };
  }

  return {
    formatDistance,
    formatShortDistance,
    formatElevation,
    formatClimb,
    formatPace,
    formatSpeed,
    formatSize,
    formatArea,
    formatPercent,
  };
}
