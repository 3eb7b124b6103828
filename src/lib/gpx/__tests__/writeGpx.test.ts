import fc from 'fast-check';

import type { RouteDetails } from '@/lib/routes/routeRecord';
import { SPORTS } from '@/lib/routes/types';

import { parseGpx } from '../parseGpx';
import { buildGpxFile, writeGpx } from '../writeGpx';

const DETAILS: RouteDetails = { name: 'Crêt & lac <été>', description: '', sport: 'hike' };
const POINTS = [
  { lat: 45, lon: 0.0000001 },
  { lat: 45.1, lon: 0.1 },
];

const buildDecimalArbitrary = (min: number, max: number, scale: number) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);

const POINT_FIELDS = {
  lat: buildDecimalArbitrary(-90, 90, 1e7),
  lon: buildDecimalArbitrary(-179, 179, 1e7),
  ele: buildDecimalArbitrary(-400, 8800, 100),
  t: fc
    .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString()),
};
const pointsArbitrary = fc
  .tuple(
    fc.record(POINT_FIELDS, { requiredKeys: ['lat', 'lon'] }),
    fc.array(
      fc.record(
        { ...POINT_FIELDS, isSegmentStart: fc.constant(true) },
        { requiredKeys: ['lat', 'lon'] },
      ),
      { minLength: 1 },
    ),
  )
  .map(([firstPoint, otherPoints]) => [firstPoint, ...otherPoints]);
const textArbitrary = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
  .map((text) => text.trim());
const detailsArbitrary = fc.record({
  name: textArbitrary.filter((name) => name !== ''),
  description: textArbitrary,
  sport: fc.constantFrom(...SPORTS),
});

describe('writeGpx', () => {
  it('round-trips any route through parseGpx', async () => {
    const property = fc.asyncProperty(
      detailsArbitrary,
      pointsArbitrary,
      async (details, points) => {
        const gpx = await parseGpx(Buffer.from(writeGpx(details, points)));

        expect(gpx).toEqual({ ...details, points, omittedTrackCount: 0, invalidPointCount: 0 });
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('keeps markup characters in the name as text', async () => {
    const gpx = await parseGpx(Buffer.from(writeGpx(DETAILS, POINTS)));

    expect(gpx.name).toBe('Crêt & lac <été>');
  });

  it('drops control characters, which XML forbids', () => {
    expect(writeGpx({ ...DETAILS, name: 'a\u0008b' }, POINTS)).toContain('<name>ab</name>');
  });

  it('writes a longitude near Greenwich without an exponent', () => {
    expect(writeGpx(DETAILS, POINTS)).toContain('lon="0.0000001"');
  });
});

describe('buildGpxFile', () => {
  it.each([
    ['Crêt & lac <été>', 'Crêt-lac-été.gpx'],
    ['../../secret', 'secret.gpx'],
    ['???', 'Lacet.gpx'],
  ])('names the file of %s %s', (name, expectedFileName) => {
    expect(buildGpxFile({ ...DETAILS, name }, POINTS).fileName).toBe(expectedFileName);
  });
});
