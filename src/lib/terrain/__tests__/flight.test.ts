import { buildStraightTrack } from '@test/builders/trackBuilders';

import { buildFlight } from '../flight';

describe('buildFlight', () => {
  it.each([0, 500, 1000])('measures the slope at %d m of a steady climb', (distanceM) => {
    const flight = buildFlight(buildStraightTrack({ distanceM: 1000, climbM: 120 }));

    expect(flight.getPosition(distanceM).slope).toBeCloseTo(0.12, 3);
  });

  it('has no slope without elevations', () => {
    const flight = buildFlight(buildStraightTrack({ climbM: null }));

    expect(flight.getPosition(0).slope).toBeNull();
  });

  it('points the camera in the direction of travel', () => {
    const flight = buildFlight(buildStraightTrack({ distanceM: 1000, bearingDeg: 120 }));

    expect(flight.getPosition(500).camera.headingDeg).toBeCloseTo(120, 0);
  });
});
