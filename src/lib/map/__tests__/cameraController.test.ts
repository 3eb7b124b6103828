import type { Bbox } from '@/lib/routes/types';
import { TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { getFittedCamera, type MapFrame } from '../camera';
import { createCameraController } from '../cameraController';

const BBOX: Bbox = [45.2, 6.08, 45.23, 6.12];
const CAMERA = { center: TRACK_ORIGIN, zoom: 11 };

function buildFrame(bottom: number): MapFrame {
  return { width: 390, height: 844, insets: { top: 100, bottom, horizontal: 0 } };
}

function createAttachedController() {
  const controller = createCameraController({ type: 'bbox', bbox: BBOX }, buildFrame(0));
  const moveCamera = jest.fn();
  controller.attachView(moveCamera);
  moveCamera.mockClear();
  return { controller, moveCamera };
}

it('jumps to the frame that was measured before the view loaded', () => {
  const controller = createCameraController({ type: 'bbox', bbox: BBOX }, buildFrame(0));
  const moveCamera = jest.fn();

  controller.setFrame(buildFrame(400));
  controller.attachView(moveCamera);

  expect(moveCamera.mock.calls).toEqual([
    [getFittedCamera(BBOX, buildFrame(400)), { isAnimated: false }],
  ]);
});

it('fits the target again when the sheet changes height', () => {
  const { controller, moveCamera } = createAttachedController();

  controller.setFrame(buildFrame(300));

  expect(moveCamera).toHaveBeenCalledWith(getFittedCamera(BBOX, buildFrame(300)), {
    isAnimated: true,
  });
});

it('leaves the camera alone once the user has moved it', () => {
  const { controller, moveCamera } = createAttachedController();

  controller.handleCameraEvent({ camera: CAMERA, isMoving: true, isUserGesture: true });
  controller.setFrame(buildFrame(300));

  expect(moveCamera).not.toHaveBeenCalled();
});

it('reports the final zoom during an animation', () => {
  const { controller } = createAttachedController();

  controller.setTarget({ type: 'center', center: TRACK_ORIGIN, zoom: 15 });
  controller.handleCameraEvent({ camera: CAMERA, isMoving: true, isUserGesture: false });

  expect(controller.getZoom()).toBe(15);
});

it('keeps the settled camera until a movement ends', () => {
  const { controller } = createAttachedController();
  const { settledCamera } = controller.store.getState();

  controller.handleCameraEvent({ camera: CAMERA, isMoving: true, isUserGesture: true });

  expect(controller.store.getState()).toMatchObject({ camera: CAMERA, settledCamera });
});
