import { buildArea } from '@test/builders/offlineAreaBuilders';

import { findCoveringArea, getExpectedBytes } from '../offlineArea';

it('does not cover a bbox that extends past the area', () => {
  const area = buildArea({ bbox: [45, 6, 45.1, 6.1] });

  expect(findCoveringArea([area], [45.05, 6.05, 45.08, 6.11])).toBeUndefined();
});

it('prefers a ready area to one that failed', () => {
  const failedArea = buildArea({}, { state: 'failed', failure: 'stalled' });
  const readyArea = buildArea();

  expect(findCoveringArea([failedArea, readyArea], readyArea.bbox)).toBe(readyArea);
});

it('corrects the estimate with the bytes downloaded so far', () => {
  const area = buildArea(
    { estimatedBytes: 20e6, bytes: 15e6, progress: 0.5 },
    { state: 'downloading' },
  );

  expect(getExpectedBytes(area)).toBe(25e6);
});
