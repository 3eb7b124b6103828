import { buildCoordinate, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';

const CAMERA = { center: TRACK_ORIGIN, zoom: 13 };

it('restores the camera after a restart', async () => {
  const firstLaunch = await createTestContext();
  await firstLaunch.mapPosition.saveCamera(CAMERA);

  const { mapPosition } = await createTestContext(firstLaunch.platform);

  expect(mapPosition.store.getState().camera).toEqual(CAMERA);
});

it('does not write a move of a few metres', async () => {
  const { mapPosition, platform } = await createTestContext();
  await mapPosition.saveCamera(CAMERA);
  const setItem = jest.spyOn(platform.keyValueStorage, 'setItem');

  await mapPosition.saveCamera({ ...CAMERA, center: buildCoordinate({ eastM: 5 }) });

  expect(setItem).not.toHaveBeenCalled();
});

it('writes nothing once the account is deleted', async () => {
  const { mapPosition, platform, session } = await createTestContext();
  await session.signOut('accountDeleted');
  const setItem = jest.spyOn(platform.keyValueStorage, 'setItem');

  await mapPosition.saveCamera(CAMERA);

  expect(setItem).not.toHaveBeenCalled();
});
