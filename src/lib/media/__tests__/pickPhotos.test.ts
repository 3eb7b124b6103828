import { mockPhotoPicker } from '@test/mocks/mockPhotoPicker';

import { CameraPermissionError, pickPhotos } from '../pickPhotos';

jest.mock('expo-image-picker');

const buildAsset = (width = 800, height = 600) => ({
  uri: 'file:///cache/photo.heic',
  width,
  height,
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer side of a %d x %d photo', async (width, height, expectedSize) => {
  const { resize } = mockPhotoPicker({ assets: [buildAsset(width, height)] });

  await pickPhotos({ source: 'library', maxCount: 1 });

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('re-encodes a small photo as JPEG without enlarging it', async () => {
  const { resize, saveAsync } = mockPhotoPicker({ assets: [buildAsset()] });

  await pickPhotos({ source: 'camera', maxCount: 1 });

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('returns at most maxCount photos', async () => {
  mockPhotoPicker({ assets: [buildAsset(), buildAsset(), buildAsset()] });

  expect(await pickPhotos({ source: 'library', maxCount: 2 })).toHaveLength(2);
});

it('returns no photo when the user cancels', async () => {
  mockPhotoPicker({ assets: [] });

  expect(await pickPhotos({ source: 'library', maxCount: 2 })).toEqual([]);
});

it('rejects when the camera permission is denied', async () => {
  mockPhotoPicker({ assets: [], isCameraAllowed: false });

  await expect(pickPhotos({ source: 'camera', maxCount: 1 })).rejects.toThrow(
    CameraPermissionError,
  );
});
