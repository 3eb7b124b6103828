const MISSING_VALUE = '—';
const NO_BREAK_SPACE = '\u00A0';

/** A formatted quantity: `text` for a sentence, `value` and `unit` for a figure. */
export interface Measure {
  value: string;
  unit: string;
  text: string;
}

export const MISSING_MEASURE: Measure = { value: MISSING_VALUE, unit: '', text: MISSING_VALUE };

export function buildMeasure(value: string, unit: string): Measure {
  return { value, unit, text: `${value}${NO_BREAK_SPACE}${unit}` };
}
