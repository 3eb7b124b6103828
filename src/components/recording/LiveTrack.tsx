import { memo } from 'react';

import { RouteLine } from '@/components/map/RouteLine';
import type { RecordedTrack } from '@/lib/recording/recordedTrack';

/** One map source per chunk: a new point sends only the short tail to the map. */
export function LiveTrack({ track: { chunks, tail } }: { track: RecordedTrack }) {
  return (
    <>
      <TrackChunks chunks={chunks} />
      <RouteLine id="track-tail" points={tail} variant="track" hasChevrons={false} />
    </>
  );
}

const TrackChunks = memo(function TrackChunks({ chunks }: Pick<RecordedTrack, 'chunks'>) {
  return chunks.map((points, index) => (
    <RouteLine
      key={index}
      id={`track-${index}`}
      points={points}
      variant="track"
      hasChevrons={false}
    />
  ));
});
