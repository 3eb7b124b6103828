import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeShareSheet } from '../nativeShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { text: '<gpx/>', mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };

async function shareGpxFile(fileName: string): Promise<File> {
  await nativeShareSheet.shareFile({ ...GPX_FILE, fileName });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('keeps the shared file readable under its name after the sheet closes', async () => {
  const file = await shareGpxFile('Crête.gpx');

  expect([file.name, await file.text()]).toEqual(['Crête.gpx', GPX_FILE.text]);
});

it('gives both systems the file type', async () => {
  await shareGpxFile('route.gpx');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), {
    mimeType: GPX_FILE.mimeType,
    UTI: GPX_FILE.uti,
  });
});

it('removes the previous file at the next share', async () => {
  const previousFile = await shareGpxFile('first.gpx');

  await shareGpxFile('second.gpx');

  expect(previousFile.exists).toBe(false);
});
