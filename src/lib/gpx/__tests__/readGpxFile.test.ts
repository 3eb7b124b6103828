import { buildGpx, buildGpxTrack, buildTimedGpxPoints } from '@test/builders/gpxBuilders';
import { buildWindingTrack } from '@test/builders/trackBuilders';
import { InMemoryFiles } from '@test/fakes/InMemoryFiles';

import { readGpxFile } from '../readGpxFile';
import { writeGpx } from '../writeGpx';

function readText(text: string, files = new InMemoryFiles()) {
  const fileName = 'Lac Noir.gpx';
  return readGpxFile(files, { uri: files.addExternalFile(fileName, text), fileName });
}

const readTrack = (options: Parameters<typeof buildGpxTrack>[0]) =>
  readText(buildGpx(buildGpxTrack(options)));

describe('readGpxFile', () => {
  it('rejects a file over 5 MB without reading it', async () => {
    const files = new InMemoryFiles();
    const readBytes = jest.spyOn(files, 'readExternalBytes');

    const result = readText(' '.repeat(5 * 1024 * 1024 + 1), files);

    await expect(result).rejects.toMatchObject({ code: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('names an unnamed track after its file', async () => {
    const gpx = await readTrack({ name: '' });

    expect(gpx.name).toBe('Lac Noir');
  });

  it('cuts a long name between characters', async () => {
    const gpx = await readTrack({ name: `${'a'.repeat(79)}🏔 and more` });

    expect(gpx.name).toBe('a'.repeat(79));
  });

  it('leaves out a description made of HTML', async () => {
    const gpx = await readTrack({ fields: '<desc><![CDATA[<table></table>]]></desc>' });

    expect(gpx.description).toBe('');
  });

  it('excludes the time between segments from the duration', async () => {
    const segments = [
      buildTimedGpxPoints('2026-07-14T08:00:00Z', '2026-07-14T08:10:00Z'),
      buildTimedGpxPoints('2026-07-14T09:00:00Z', '2026-07-14T09:05:00Z'),
    ];

    const gpx = await readTrack({ segments });

    expect(gpx.durationS).toBe(900);
  });

  it('has no duration when every point has the same time', async () => {
    const segments = [buildTimedGpxPoints('1970-01-01T00:00:00Z', '1970-01-01T00:00:00Z')];

    const gpx = await readTrack({ segments });

    expect(gpx.durationS).toBeNull();
  });

  it('simplifies a track over 20,000 points without cutting its end', async () => {
    const points = buildWindingTrack({ pointCount: 21_000 });

    const gpx = await readText(writeGpx({ name: 'GR', description: '', sport: 'hike' }, points));

    expect(gpx.isSimplified).toBe(true);
    expect(gpx.points.length).toBeLessThanOrEqual(20_000);
    expect(gpx.points.at(-1)?.lat).toBeCloseTo(points.at(-1)?.lat ?? NaN, 6);
  });
});
