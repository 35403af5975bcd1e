import { createScreenProjection } from '@/src/maps/drawing/screenProjection';
import type { Coordinate } from '@/src/types/geometry';

import type { MapController } from './createMapController';

type Pointer = { absoluteX: number; absoluteY: number };

type DragTracker = {
  beginDrag: (coordinate: Coordinate, pointer: Pointer) => void;
  updateDrag: (pointer: Pointer, onDrag: (coordinate: Coordinate) => void) => void;
  endDrag: (pointer: Pointer) => Coordinate;
};

/** Converts pointer positions to coordinates. The handle keeps its offset from the finger, so it never jumps. */
export function createDragTracker({ getViewport, releaseCamera }: MapController): DragTracker {
  let offset = [0, 0];
  let frameId = 0;
  let latestPointer: Pointer;

  function convertPointer({ absoluteX, absoluteY }: Pointer): Coordinate {
    return createScreenProjection(getViewport()).unproject([absoluteX + offset[0], absoluteY + offset[1]]);
  }

  return {
    beginDrag(coordinate, { absoluteX, absoluteY }) {
      releaseCamera();
      const [x, y] = createScreenProjection(getViewport()).project(coordinate);
      offset = [x - absoluteX, y - absoluteY];
    },
    updateDrag(pointer, onDrag) {
      latestPointer = pointer;
      // Android delivers a move before each frame's callbacks, so rescheduling would never let one run.
      frameId ||= requestAnimationFrame(() => {
        frameId = 0;
        onDrag(convertPointer(latestPointer));
      });
    },
    endDrag(pointer) {
      cancelAnimationFrame(frameId);
      frameId = 0;
      return convertPointer(pointer);
    },
  };
}
