import {
  buildGpx,
  buildGpxTrack,
  buildTimedGpxPoints,
  TWO_POINTS,
} from '@test/builders/gpxBuilders';

import { parseGpx } from '../parseGpx';

const ROUTE = '<rte><name>Route</name><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>';
const CLEAN_FILE = buildGpx(buildGpxTrack());

const parseText = (text: string) => parseGpx(Buffer.from(text));
const parseContent = (content: string) => parseText(buildGpx(content));
const parseSegments = (...segments: string[]) => parseContent(buildGpxTrack({ segments }));

describe('choosing the line', () => {
  it('prefers a track to a route that precedes it', async () => {
    const gpx = await parseContent(ROUTE + buildGpxTrack({ name: 'Track' }));

    expect(gpx.name).toBe('Track');
  });

  it('uses the route when every track is empty', async () => {
    const gpx = await parseContent(buildGpxTrack({ segments: [] }) + ROUTE);

    expect(gpx.points).toEqual([
      { lat: 1, lon: 2 },
      { lat: 3, lon: 4 },
    ]);
  });

  it('counts the tracks that it leaves out', async () => {
    const gpx = await parseContent(buildGpxTrack({ name: 'First' }) + buildGpxTrack().repeat(2));

    expect(gpx).toMatchObject({ name: 'First', omittedTrackCount: 2 });
  });

  it('falls back to the name of the file, not of its author', async () => {
    const metadata = '<metadata><name>Tour</name><author><name>Alex</name></author></metadata>';

    const gpx = await parseContent(metadata + buildGpxTrack({ name: '' }));

    expect(gpx.name).toBe('Tour');
  });

  it.each([
    ['hiking', 'hike'],
    ['trail_running', 'trail'],
    ['VTT', 'bike'],
    ['9', null],
  ])('reads the track type %s as sport %s', async (type, expectedSport) => {
    const gpx = await parseContent(buildGpxTrack({ fields: `<type>${type}</type>` }));

    expect(gpx.sport).toBe(expectedSport);
  });
});

describe('reading points', () => {
  it('marks the start of each later segment, ignoring empty ones', async () => {
    const { points } = await parseSegments('', TWO_POINTS, '', TWO_POINTS);

    expect(points.map((point) => point.isSegmentStart)).toEqual([
      undefined,
      undefined,
      true,
      undefined,
    ]);
  });

  it('skips and counts points without valid coordinates', async () => {
    const gpx = await parseSegments(
      `<trkpt lat="" lon="6"/><trkpt lat="91" lon="6"/>${TWO_POINTS}`,
    );

    expect(gpx.points).toHaveLength(2);
    expect(gpx.invalidPointCount).toBe(2);
  });

  it.each([
    [' 1382.5\n', 1382.5],
    ['0', 0],
    ['', undefined],
    ['-32768', undefined],
  ])('reads the elevation %j as %s', async (text, expectedElevationM) => {
    const { points } = await parseSegments(
      `<trkpt lat="45" lon="6"><ele>${text}</ele></trkpt>${TWO_POINTS}`,
    );

    expect(points[0]?.ele).toBe(expectedElevationM);
  });

  it.each([
    ['2026-07-14T08:00:00Z', '2026-07-14T08:00:00.000Z'],
    ['2026-07-14T08:00:00', '2026-07-14T08:00:00.000Z'],
    ['2026-07-14T10:00:00.1234567+02:00', '2026-07-14T08:00:00.123Z'],
    ['14/07/2026', undefined],
  ])('reads the time %s as %s', async (text, expectedTime) => {
    const { points } = await parseSegments(buildTimedGpxPoints(text, text));

    expect(points[0]?.t).toBe(expectedTime);
  });
});

describe('variations of a file', () => {
  const utf16Text = `\uFEFF${buildGpx(buildGpxTrack(), 'UTF-16')}`;

  it.each([
    ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${CLEAN_FILE}`)],
    ['CRLF line ends', Buffer.from(CLEAN_FILE.replaceAll('\n', '\r\n'))],
    ['a leading blank line', Buffer.from(`\n${CLEAN_FILE}`)],
    ['ISO-8859-1', Buffer.from(buildGpx(buildGpxTrack(), 'ISO-8859-1'), 'latin1')],
    ['UTF-16LE', Buffer.from(utf16Text, 'utf16le')],
    ['UTF-16BE', Buffer.from(utf16Text, 'utf16le').swap16()],
    ['prefixed elements', Buffer.from(CLEAN_FILE.replace(/<(\/?)(?=\w)/g, '<$1ns2:'))],
    ['a CDATA name', Buffer.from(buildGpx(buildGpxTrack({ name: '<![CDATA[Crêt du Loup]]>' })))],
  ])('gives the same result with %s', async (_variation, bytes) => {
    expect(await parseGpx(bytes)).toEqual(await parseText(CLEAN_FILE));
  });
});

describe('rejected files', () => {
  it.each([
    ['an empty file', '', 'invalid'],
    ['a truncated file', CLEAN_FILE.slice(0, -10), 'invalid'],
    ['another XML format', '<kml><Document/></kml>', 'invalid'],
    [
      'a custom entity',
      `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>${buildGpxTrack({ name: '&a;' })}</gpx>`,
      'invalid',
    ],
    ['decimal commas', buildGpx(buildGpxTrack().replaceAll('.', ',')), 'invalid'],
    ['waypoints alone', buildGpx('<wpt lat="45" lon="6"/>'), 'waypointsOnly'],
    [
      'a single point',
      buildGpx(buildGpxTrack({ segments: ['<trkpt lat="45" lon="6"/>'] })),
      'noTrack',
    ],
  ])('rejects %s', async (_trait, text, expectedCode) => {
    await expect(parseText(text)).rejects.toMatchObject({ code: expectedCode });
  });
});
