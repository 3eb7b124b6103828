export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

interface LengthUnit {
  symbol: string;
  lengthM: number;
}

interface UnitSystem {
  distance: LengthUnit;
  /** Also the unit of distances shorter than `shortDistanceLimitM`. */
  elevation: LengthUnit;
  shortDistanceLimitM: number;
  speedSymbol: string;
}

export const UNIT_SYSTEMS: Record<Units, UnitSystem> = {
  metric: {
    distance: { symbol: 'km', lengthM: 1000 },
    elevation: { symbol: 'm', lengthM: 1 },
    shortDistanceLimitM: 995,
    speedSymbol: 'km/h',
  },
  imperial: {
    distance: { symbol: 'mi', lengthM: 1609.344 },
    elevation: { symbol: 'ft', lengthM: 0.3048 },
    shortDistanceLimitM: 305,
    speedSymbol: 'mph',
  },
};
