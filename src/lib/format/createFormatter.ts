import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

import { createMeasureFormatter } from './createMeasureFormatter';
import { createNumberFormatter } from './createNumberFormatter';
import { createTimeFormatter } from './createTimeFormatter';
import { UNIT_SYSTEMS, type Units } from './units';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const DIRECTION_SECTOR_DEG = 360 / DIRECTIONS.length;

export function createFormatter(language: Language, units: Units) {
  const t = i18n.getFixedT(language, 'format');

  /** A compass direction with its preposition: "à l’ouest", "au nord-est". */
  function formatDirection(bearingDeg: number): string {
    const sectorIndex = Math.round(bearingDeg / DIRECTION_SECTOR_DEG) % DIRECTIONS.length;
    return t(`directions.${DIRECTIONS.at(sectorIndex) ?? 'north'}`);
  }

  return {
    unitSystem: UNIT_SYSTEMS[units],
    ...createNumberFormatter(t),
    ...createMeasureFormatter(t, units),
    ...createTimeFormatter(t, language),
    formatDirection,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
