import { SaxesParser, type SaxesTagPlain } from 'saxes';

import type { TrackPoint } from '@/lib/routes/types';

import { parseCoordinate, parseElevationM, parseTime } from './gpxValues';

type TextFields = Partial<Record<'name' | 'desc' | 'type', string>>;

/** A `trk` or an `rte` element. */
export interface GpxLine extends TextFields {
  points: TrackPoint[];
  /** Points left out because they have no valid `lat` and `lon`. */
  invalidPointCount: number;
}

export interface GpxDocument extends TextFields {
  tracks: GpxLine[];
  routes: GpxLine[];
  waypointCount: number;
}

/**
 * Collects a GPX 1.0 or 1.1 document from chunks of text. `write` and `close` throw on malformed
 * XML and on custom entities. Prefixes are ignored, because real files use undeclared ones.
 */
export function createGpxReader() {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const gpx: GpxDocument = { tracks: [], routes: [], waypointCount: 0 };
  const openElements: string[] = [];
  let line: GpxLine | undefined;
  let point: TrackPoint | undefined;
  let isSegmentStart = false;
  let text = '';

  function openTopLevelElement(name: string) {
    if (name === 'wpt') gpx.waypointCount++;
    line = name === 'trk' || name === 'rte' ? { points: [], invalidPointCount: 0 } : undefined;
    if (line) (name === 'trk' ? gpx.tracks : gpx.routes).push(line);
  }

  function openPoint(currentLine: GpxLine, attributes: Record<string, string>) {
    point = parseCoordinate(attributes);
    if (!point) {
      currentLine.invalidPointCount++;
      return;
    }
    if (isSegmentStart && currentLine.points.length > 0) point.isSegmentStart = true;
    isSegmentStart = false;
    currentLine.points.push(point);
  }

  function openElement(tag: SaxesTagPlain) {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const depth = openElements.push(name);
    text = '';

    if (depth === 1 && name !== 'gpx') throw new Error(`root element must be gpx, got ${name}`);
    if (depth === 2) openTopLevelElement(name);
    else if (name === 'trkseg') isSegmentStart = true;
    else if (line && (name === 'trkpt' || name === 'rtept')) openPoint(line, tag.attributes);
  }

  function closePointField(currentPoint: TrackPoint, name: string | undefined) {
    const ele = name === 'ele' ? parseElevationM(text) : undefined;
    const t = name === 'time' ? parseTime(text) : undefined;
    if (ele !== undefined) currentPoint.ele = ele;
    if (t !== undefined) currentPoint.t = t;
  }

  function closeElement() {
    const name = openElements.pop();
    const parentName = openElements[openElements.length - 1];

    if (parentName === 'trkpt' || parentName === 'rtept') {
      if (point) closePointField(point, name);
    } else if (name === 'name' || name === 'desc' || name === 'type') {
      if (line && (parentName === 'trk' || parentName === 'rte')) line[name] = text.trim();
      if (parentName === 'gpx' || parentName === 'metadata') gpx[name] = text.trim();
    }
  }

  function appendText(chunk: string) {
    text += chunk;
  }

  parser.on('opentag', openElement);
  parser.on('closetag', closeElement);
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  return {
    write(chunk: string): void {
      parser.write(chunk);
    },
    close(): GpxDocument {
      parser.close();
      return gpx;
    },
  };
}
