import { Platform } from 'react-native';

import { buildFix } from '@test/builders/fixBuilders';
import { buildNativeLocation } from '@test/mocks/mockOutingModules';

import { convertLocation } from '../convertLocation';

it.each([
  ['android', { accuracy: 0, altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 }],
  ['ios', { accuracy: -1, altitude: 12, altitudeAccuracy: -1, speed: -1, heading: -1 }],
] as const)('returns null for what %s reports as unknown', (system, coords) => {
  jest.replaceProperty(Platform, 'OS', system);

  expect(convertLocation(buildNativeLocation(buildFix(), coords))).toMatchObject({
    accuracyM: null,
    altitudeM: null,
    speedMps: null,
    courseDeg: null,
  });
});

it.each([
  { region: 'the Alps', lat: 45, lon: 6, expectedM: 948 },
  { region: 'Martinique', lat: 14.7, lon: -61, expectedM: 1040 },
])(
  'converts 1,000 m above the ellipsoid to $expectedM m in $region on Android',
  ({ lat, lon, expectedM }) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const fix = convertLocation(buildNativeLocation(buildFix({ lat, lon, altitudeM: 1000 })));

    expect(fix.altitudeM).toBeCloseTo(expectedM, 0);
  },
);

it('keeps the altitude on iOS, which measures from sea level', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(convertLocation(buildNativeLocation(buildFix({ altitudeM: 1000 }))).altitudeM).toBe(1000);
});
