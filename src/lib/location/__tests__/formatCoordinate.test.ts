import { i18n } from '@/lib/i18n/i18n';

import { formatDecimalDegrees, formatSexagesimal } from '../formatCoordinate';

it('formats decimal degrees to five places', () => {
  expect(formatDecimalDegrees({ lat: 45.208984, lon: -1.5 })).toBe('45.20898, -1.50000');
});

it.each([
  { lat: 45.20898, lon: 6.09975, expected: `45° 12' 32" N, 6° 05' 59" E` },
  { lat: -21.1, lon: -0.5, expected: `21° 06' 00" S, 0° 30' 00" O` },
  { lat: 44.99999, lon: 5.99999, expected: `45° 00' 00" N, 6° 00' 00" E` },
])('formats $lat, $lon as $expected', ({ expected, ...coordinate }) => {
  expect(formatSexagesimal(coordinate, i18n.getFixedT('fr', 'recording'))).toBe(expected);
});
