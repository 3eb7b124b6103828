import { Paths } from 'expo-file-system';

import { nativeFiles } from '../nativeFiles';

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
