import { MIN_POINT_COUNT } from '@/lib/routes/limits';
import type { Sport, TrackPoint } from '@/lib/routes/types';

import { createGpxReader, type GpxDocument, type GpxLine } from './createGpxReader';
import { createXmlDecoder } from './createXmlDecoder';
import { GpxError } from './GpxError';
import { parseSport } from './gpxValues';

const CHUNK_SIZE_BYTES = 32_768;
const MAX_BLOCKING_MS = 50;

export interface ParsedGpx {
  name: string | null;
  description: string;
  sport: Sport | null;
  points: TrackPoint[];
  /** Other usable tracks, or routes when the file has no track. */
  omittedTrackCount: number;
  invalidPointCount: number;
}

/** Yields to the event loop between chunks, so that a large file does not freeze the screen. */
async function readDocument(bytes: Uint8Array): Promise<GpxDocument> {
  const decoder = createXmlDecoder(bytes);
  const reader = createGpxReader();
  let resumedAtMs = Date.now();

  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const text = decoder.decode(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES), {
      stream: true,
    });
    // Some exporters write a blank line before the XML declaration, which XML forbids.
    reader.write(offset === 0 ? text.trimStart() : text);
    if (Date.now() - resumedAtMs > MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      resumedAtMs = Date.now();
    }
  }
  return reader.close();
}

function buildNoLineError({ tracks, routes, waypointCount }: GpxDocument): GpxError {
  if ([...tracks, ...routes].some((line) => line.invalidPointCount > 0)) {
    return new GpxError('invalid', 'GPX points have no valid lat and lon attributes');
  }
  const message = `GPX has no trk or rte with at least ${MIN_POINT_COUNT} points`;
  return new GpxError(waypointCount > 0 ? 'waypointsOnly' : 'noTrack', message);
}

const isUsableLine = (line: GpxLine) => line.points.length >= MIN_POINT_COUNT;

/** Returns the first usable track, else the first usable route. Rejects with a `GpxError`. */
export async function parseGpx(bytes: Uint8Array): Promise<ParsedGpx> {
  const gpx = await readDocument(bytes).catch((cause: unknown) => {
    throw new GpxError('invalid', 'bytes are not a well-formed GPX document', { cause });
  });
  const lines = gpx.tracks.some(isUsableLine) ? gpx.tracks : gpx.routes;
  const [line, ...omittedLines] = lines.filter(isUsableLine);
  if (!line) throw buildNoLineError(gpx);

  return {
    name: line.name || gpx.name || null,
    description: line.desc || gpx.desc || '',
    sport: parseSport(line.type ?? ''),
    points: line.points,
    omittedTrackCount: omittedLines.length,
    invalidPointCount: line.invalidPointCount,
  };
}
