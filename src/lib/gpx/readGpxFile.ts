import { simplifyTrack } from '@/lib/geo/simplifyTrack';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_POINT_COUNT } from '@/lib/routes/limits';
import type { TrackPoint } from '@/lib/routes/types';
import type { DeviceFiles } from '@/platform/files';

import { GpxError } from './GpxError';
import { parseGpx, type ParsedGpx } from './parseGpx';

const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;
const HTML_END_TAG_PATTERN = /<\/\w+>/;

export interface GpxSource {
  uri: string;
  /** Unknown for a `content://` URI from another app. */
  fileName?: string;
}

export interface GpxImport extends ParsedGpx {
  isSimplified: boolean;
  /** Null unless the timestamps can be those of an outing. */
  durationS: number | null;
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new GpxError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, got ${sizeBytes}`,
    );
  }
}

/** Never cuts a surrogate pair in half, which the server would reject. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

function computeDurationS(points: readonly TrackPoint[]): number | null {
  let durationMs = 0;
  let previousMs: number | undefined;
  for (const { t, isSegmentStart } of points) {
    if (isSegmentStart) previousMs = undefined;
    if (t === undefined) continue;
    const timestampMs = Date.parse(t);
    durationMs += timestampMs - (previousMs ?? timestampMs);
    previousMs = timestampMs;
  }
  return durationMs >= 1000 ? Math.round(durationMs / 1000) : null;
}

/** Reads a GPX file and fits it within the limits of a route. Saves nothing. */
export async function readGpxFile(files: DeviceFiles, source: GpxSource): Promise<GpxImport> {
  assertFileSize(await files.getExternalSizeBytes(source.uri));
  const bytes = await files.readExternalBytes(source.uri);
  // A content provider can report no size.
  assertFileSize(bytes.length);

  const gpx = await parseGpx(bytes);
  const name = gpx.name ?? source.fileName?.replace(/\.\w+$/, '');
  // Some apps fill the description with a generated HTML table of statistics.
  const description = HTML_END_TAG_PATTERN.test(gpx.description) ? '' : gpx.description;
  return {
    ...gpx,
    name: name ? truncateText(name.replace(/\s+/g, ' '), MAX_NAME_LENGTH) : null,
    description: truncateText(description, MAX_DESCRIPTION_LENGTH),
    points: simplifyTrack(gpx.points, MAX_POINT_COUNT),
    isSimplified: gpx.points.length > MAX_POINT_COUNT,
    durationS: computeDurationS(gpx.points),
  };
}
