import { type Directory, File, Paths } from 'expo-file-system';

import { nativeFiles } from '../nativeFiles';

function createFile(directory: Directory, path: string): File {
  const file = new File(directory, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write('content');
  return file;
}

afterEach(() => nativeFiles.remove('user'));

describe('nativeFiles', () => {
  it('reads null from a missing file', async () => {
    expect(await nativeFiles.readText('user/missing.json')).toBeNull();
  });

  it('creates the parent directories of a new file', async () => {
    await nativeFiles.writeText('user/tracks/a.json', 'é');

    expect(await nativeFiles.readText('user/tracks/a.json')).toBe('é');
  });

  it('appends to the end of a file', async () => {
    await nativeFiles.appendText('user/journal', 'a');
    await nativeFiles.appendText('user/journal', 'b');

    expect(await nativeFiles.readText('user/journal')).toBe('ab');
  });

  it('rejects an append on a full disk before writing', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);

    await expect(nativeFiles.appendText('user/journal', 'a')).rejects.toThrow('freeBytes');

    expect(await nativeFiles.readText('user/journal')).toBeNull();
  });

  it('lists files and not subdirectories', async () => {
    await nativeFiles.writeText('user/a.json', '');
    await nativeFiles.writeText('user/tracks/b.json', '');

    expect(await nativeFiles.list('user')).toEqual(['a.json']);
  });

  it('removes a directory with its content', async () => {
    await nativeFiles.writeText('user/tracks/a.json', '');

    await nativeFiles.remove('user');

    expect(await nativeFiles.readText('user/tracks/a.json')).toBeNull();
  });

  it('copies a file from its URI', async () => {
    await nativeFiles.writeText('user/source', 'photo');

    await nativeFiles.importFile(await nativeFiles.getUri('user/source'), 'user/media/copy');

    expect(await nativeFiles.readText('user/media/copy')).toBe('photo');
  });
});

describe('removeExternalCopy', () => {
  it('removes only the given file from the iOS inbox', async () => {
    const files = ['Inbox/Crêt du Loup.gpx', 'Inbox/other.gpx'].map((path) =>
      createFile(Paths.document, path),
    );

    await nativeFiles.removeExternalCopy(
      'file:///private/Documents/Inbox/Cr%C3%AAt%20du%20Loup.gpx',
    );

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  it('keeps a file outside the import directories', async () => {
    const file = createFile(Paths.document, 'user/original.gpx');

    await nativeFiles.removeExternalCopy(file.uri);

    expect(file.exists).toBe(true);
  });
});

describe('removeTemporaryFiles', () => {
  it.each([
    ['document', 'Inbox/a.gpx'],
    ['cache', 'DocumentPicker/a.gpx'],
    ['cache', 'exports/a.gpx'],
    ['cache', 'ImagePicker/a.jpg'],
    ['cache', 'ImageManipulator/a.jpg'],
  ] as const)('removes %s/%s', async (rootName, path) => {
    const file = createFile(Paths[rootName], path);

    await nativeFiles.removeTemporaryFiles();

    expect(file.exists).toBe(false);
  });
});
