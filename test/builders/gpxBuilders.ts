export const TWO_POINTS = '<trkpt lat="45.1" lon="6.1"/><trkpt lat="45.2" lon="6.2"/>';

export function buildGpx(content: string, encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
}

export function buildGpxTrack({
  name = 'Crêt du Loup',
  segments = [TWO_POINTS],
  fields = '',
} = {}): string {
  const segmentElements = segments.map((points) => `<trkseg>${points}</trkseg>`).join('\n');
  return `<trk><name>${name}</name>${fields}${segmentElements}</trk>`;
}

/** One point per time, 111 m apart. */
export function buildTimedGpxPoints(...times: string[]): string {
  return times
    .map((time, index) => `<trkpt lat="${45 + index / 1000}" lon="6"><time>${time}</time></trkpt>`)
    .join('');
}
