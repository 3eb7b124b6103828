import { waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { SimulatedDevice } from '@test/simulation/SimulatedDevice';

async function createRouteWithUploadedPhoto() {
  const device = new SimulatedDevice();
  const localKey = await device.importFile();
  const { id } = await device.createRoute({ photoKeys: [localKey] });
  await device.sync();
  await device.restart();
  return { device, localKey, route: device.getRoute(id) };
}

const listFiles = (device: SimulatedDevice) => device.storage.files.list('media');

it('finds the local file of an uploaded photo by its server key', async () => {
  const { device, localKey, route } = await createRouteWithUploadedPhoto();
  const [serverKey = ''] = route.photoKeys;

  expect(serverKey).not.toBe(localKey);
  expect(await device.media.getLocalUri(serverKey)).toContain(localKey);
});

it('discards only the files that no route names', async () => {
  const { device, localKey } = await createRouteWithUploadedPhoto();
  const unattachedKey = await device.importFile();

  await device.media.discardFiles([localKey, unattachedKey]);

  expect(await listFiles(device)).toEqual([localKey]);
});

it('has no server key for a discarded file', async () => {
  const device = new SimulatedDevice();
  const localKey = await device.importFile();
  await device.media.discardFiles([localKey]);

  expect(await device.media.uploadFile(localKey)).toBeNull();
});

describe('start', () => {
  it('removes the photo of a deleted route, and keeps that of an unsaved activity', async () => {
    const { device, route } = await createRouteWithUploadedPhoto();
    const unsavedKey = await device.importFile();
    await device.routes.deleteRoute(route.id);
    await device.sync();

    device.media.start();

    await waitFor(async () => expect(await listFiles(device)).toEqual([unsavedKey]));
  });

  it('removes a file that no route named for 90 days', async () => {
    const { device, localKey } = await createRouteWithUploadedPhoto();
    await device.importFile();
    device.clockOffsetMs = 91 * millisecondsInDay;

    device.media.start();

    await waitFor(async () => expect(await listFiles(device)).toEqual([localKey]));
  });
});
