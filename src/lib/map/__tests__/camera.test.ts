import fc from 'fast-check';

import { computeBbox } from '@/lib/geo/bbox';
import { computeDistanceM } from '@/lib/geo/distance';
import { buildCoordinate, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import {
  getCenteredCamera,
  getFittedCamera,
  getMetersPerPoint,
  getUnobscuredCenter,
  getVisibleBbox,
  offsetCoordinate,
  projectToView,
  type MapFrame,
} from '../camera';

const FRAME: MapFrame = {
  width: 390,
  height: 844,
  insets: { top: 100, bottom: 500, horizontal: 0 },
};
const CAMERA = { center: TRACK_ORIGIN, zoom: 14 };

function buildBbox(eastM: number, northM: number) {
  return computeBbox([TRACK_ORIGIN, buildCoordinate({ eastM, northM })]);
}

describe('getFittedCamera', () => {
  const columnFrame = { ...FRAME, columnInsets: { top: 47, bottom: 460, horizontal: 60 } };

  it('keeps any bbox clear of the insets', () => {
    const offsetM = fc.integer({ min: -100_000, max: 100_000 });

    fc.assert(
      fc.property(offsetM, offsetM, (eastM, northM) => {
        const camera = getFittedCamera(buildBbox(eastM, northM), FRAME);

        for (const corner of [TRACK_ORIGIN, buildCoordinate({ eastM, northM })]) {
          const { x, y } = projectToView(corner, camera, FRAME);
          expect(Math.min(x, 390 - x, y - 100, 344 - y)).toBeGreaterThan(17);
        }
      }),
      { seed: 1 },
    );
  });

  it('stops at the zoom of the most detailed tiles for a single point', () => {
    expect(getFittedCamera(buildBbox(0, 0), FRAME).zoom).toBe(15);
  });

  it('keeps a usable zoom when the insets cover the whole view', () => {
    const frame = { ...FRAME, insets: { ...FRAME.insets, bottom: 800 } };

    expect(getFittedCamera(buildBbox(1000, 1000), frame).zoom).toBeGreaterThan(11);
  });

  it('fits a tall bbox closer between corner buttons', () => {
    const bbox = buildBbox(1000, 5000);

    expect(getFittedCamera(bbox, columnFrame).zoom).toBeGreaterThan(
      getFittedCamera(bbox, FRAME).zoom,
    );
  });

  it('gives a wide bbox the full width below corner buttons', () => {
    const bbox = buildBbox(5000, 1000);

    expect(getFittedCamera(bbox, columnFrame)).toEqual(getFittedCamera(bbox, FRAME));
  });
});

it('centres a coordinate between the insets', () => {
  const camera = getCenteredCamera(CAMERA, FRAME);

  expect(projectToView(TRACK_ORIGIN, camera, FRAME)).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(222),
  });
});

it('finds the centred coordinate again from the camera', () => {
  const center = getUnobscuredCenter(getCenteredCamera(CAMERA, FRAME), FRAME);

  expect(computeDistanceM(center, TRACK_ORIGIN)).toBeCloseTo(0);
});

it('gives a scale that agrees with the haversine distance', () => {
  const coordinate = offsetCoordinate(TRACK_ORIGIN, { x: 60, y: 80 }, CAMERA.zoom);

  expect(100 * getMetersPerPoint(CAMERA)).toBeCloseTo(
    computeDistanceM(TRACK_ORIGIN, coordinate),
    1,
  );
});

it('bounds the visible area at the corners of the view', () => {
  const [, minLon, maxLat] = getVisibleBbox(CAMERA, FRAME);

  expect(projectToView({ lat: maxLat, lon: minLon }, CAMERA, FRAME)).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});
