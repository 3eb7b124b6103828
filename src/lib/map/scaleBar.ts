import type { Formatter } from '@/lib/format/createFormatter';

const MAX_WIDTH_PT = 88;
const ROUND_FACTORS = [5, 2, 1];

interface ScaleBar {
  /** A round number of `unitSymbol`. */
  value: number;
  unitSymbol: string;
  widthPt: number;
}

/** The longest round distance that fits in `MAX_WIDTH_PT`. */
export function computeScaleBar(
  metersPerPoint: number,
  { distance, elevation }: Formatter['unitSystem'],
): ScaleBar {
  const maxLengthM = MAX_WIDTH_PT * metersPerPoint;
  const unit = maxLengthM >= distance.lengthM ? distance : elevation;
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude <= maxValue) ?? 1);
  const widthPt = Math.round((value * unit.lengthM) / metersPerPoint);
  return { value, unitSymbol: unit.symbol, widthPt };
}
