import { splitIntoSegments } from '@/lib/geo/segments';
import type { RouteDetails } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';
import type { SharedFile } from '@/platform/device';

/** About 1 cm. `toFixed` also keeps tiny values out of exponent notation, which GPX forbids. */
const COORDINATE_DECIMALS = 7;
const ELEVATION_DECIMALS = 2;
/** In characters of up to 4 bytes, within the 255 bytes that file systems allow. */
const MAX_FILE_STEM_LENGTH = 60;

const FORBIDDEN_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXmlText(text: string): string {
  return text
    .replace(FORBIDDEN_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function writePoint({ lat, lon, ele, t }: TrackPoint): string {
  const position = `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
  const elevation = ele === undefined ? '' : `<ele>${ele.toFixed(ELEVATION_DECIMALS)}</ele>`;
  const time = t === undefined ? '' : `<time>${t}</time>`;
  return `      <trkpt ${position}>${elevation}${time}</trkpt>`;
}

function writeSegment(points: readonly TrackPoint[]): string {
  return `    <trkseg>\n${points.map(writePoint).join('\n')}\n    </trkseg>`;
}

export function writeGpx(route: RouteDetails, points: readonly TrackPoint[]): string {
  const name = `<name>${escapeXmlText(route.name)}</name>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Lacet" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>${name}</metadata>
  <trk>
    ${name}
    <desc>${escapeXmlText(route.description)}</desc>
    <type>${route.sport}</type>
${splitIntoSegments(points).map(writeSegment).join('\n')}
  </trk>
</gpx>
`;
}

function buildFileName(routeName: string): string {
  const words = routeName.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? ['Lacet'];
  return `${Array.from(words.join('-')).slice(0, MAX_FILE_STEM_LENGTH).join('')}.gpx`;
}

export function buildGpxFile(route: RouteDetails, points: readonly TrackPoint[]): SharedFile {
  return {
    fileName: buildFileName(route.name),
    text: writeGpx(route, points),
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  };
}
