import { buildLoopTrack, buildStraightTrack } from '@test/builders/trackBuilders';

import { isLoop } from '../loop';

describe('isLoop', () => {
  it('accepts a track that ends near its start', () => {
    expect(isLoop(buildLoopTrack().slice(0, -1))).toBe(true);
  });

  it('rejects a one-way track', () => {
    expect(isLoop(buildStraightTrack())).toBe(false);
  });

  it('rejects a track that never leaves its start', () => {
    expect(isLoop(buildStraightTrack({ distanceM: 50 }))).toBe(false);
  });
});
