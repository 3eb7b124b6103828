import type { Coordinate } from '@/lib/routes/types';

import { offsetCoordinate } from './camera';

/** A position in the window. A gesture's translation would omit the distance before activation. */
interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

/** The current touch on a marker, which outlives the renders that its drag causes. */
export function createMarkerTouch() {
  let start: (Pointer & { coordinate: Coordinate; zoom: number }) | null = null;
  let isDrag = false;

  return {
    beginTouch({ absoluteX, absoluteY }: Pointer, coordinate: Coordinate, zoom: number): void {
      start = { absoluteX, absoluteY, coordinate, zoom };
      isDrag = false;
    },

    startDrag(): void {
      isDrag = true;
    },

    /** Moves the marker by as much as the pointer, so that it does not jump under the finger. */
    getDraggedCoordinate({ absoluteX, absoluteY }: Pointer): Coordinate {
      if (!start) throw new Error('getDraggedCoordinate requires a call to beginTouch');
      const offset = { x: absoluteX - start.absoluteX, y: absoluteY - start.absoluteY };
      return offsetCoordinate(start.coordinate, offset, start.zoom);
    },

    /** True once after a drag, whose release must not count as a press. */
    consumeDrag(): boolean {
      const wasDrag = isDrag;
      isDrag = false;
      return wasDrag;
    },
  };
}
