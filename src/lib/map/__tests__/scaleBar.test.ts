import { UNIT_SYSTEMS } from '@/lib/format/units';

import { computeScaleBar } from '../scaleBar';

it.each([
  ['metric', 3, { value: 200, unitSymbol: 'm', widthPt: 67 }],
  ['metric', 14, { value: 1, unitSymbol: 'km', widthPt: 71 }],
  ['metric', 700, { value: 50, unitSymbol: 'km', widthPt: 71 }],
  ['imperial', 3, { value: 500, unitSymbol: 'ft', widthPt: 51 }],
  ['imperial', 40, { value: 2, unitSymbol: 'mi', widthPt: 80 }],
] as const)('picks a round %s length at %d m per point', (units, metersPerPoint, expected) => {
  expect(computeScaleBar(metersPerPoint, UNIT_SYSTEMS[units])).toEqual(expected);
});
