import { isSameCoordinate } from '@/src/domain/geometry/normalizeShape';
import type { Point, Shape } from '@/src/types/geometry';

import { listRings } from './edges';

export type VertexAddress = { ringIndex: number; vertexIndex: number };

export type DrawingEdit =
  | { type: 'add'; point: Point }
  | { type: 'insertAfter' | 'move'; address: VertexAddress; point: Point }
  | { type: 'delete'; address: VertexAddress }
  | { type: 'truncate'; pointCount: number }
  | { type: 'clear' };

export type DrawingAction = DrawingEdit | { type: 'undo' };

/** `history` holds the shape before each edit, oldest first. */
export type DrawingState = { shape: Shape; history: Shape[] };

/** Returns `point` with the gap mark set or removed. */
function markGap({ isAfterGap, ...point }: Point, shouldMark: boolean | undefined): Point {
  return shouldMark ? { ...point, isAfterGap: true } : point;
}

function editRing(ring: Point[], edit: Extract<DrawingEdit, { address: VertexAddress }>): Point[] {
  const { vertexIndex } = edit.address;
  const before = ring.slice(0, vertexIndex);
  const vertex = ring[vertexIndex];
  const after = ring.slice(vertexIndex + 1);
  if (edit.type === 'move') return before.concat(markGap(edit.point, vertex.isAfterGap), after);
  if (after.length > 0) {
    // A deleted vertex passes its gap on. A vertex inserted into a gap is the user's correction of it.
    const isGapKept = edit.type === 'delete' && vertexIndex > 0 && (vertex.isAfterGap || after[0].isAfterGap);
    after[0] = markGap(after[0], isGapKept);
  }
  return edit.type === 'delete' ? before.concat(after) : before.concat(vertex, edit.point, after);
}

/** Returns `shape` itself when the edit changes nothing. */
export function applyDrawingEdit(shape: Shape, edit: DrawingEdit): Shape {
  const { type, points, holes } = shape;
  switch (edit.type) {
    case 'add':
      if (type === 'marker') return { type, points: [edit.point], holes };
      if ((type === 'area' ? points : points.slice(-1)).some((point) => isSameCoordinate(point, edit.point)))
        return shape;
      return { type, points: [...points, edit.point], holes };
    case 'truncate':
      return edit.pointCount >= points.length
        ? shape
        : { type, points: points.slice(0, edit.pointCount), holes };
    case 'clear':
      return points.length + holes.length === 0 ? shape : { type, points: [], holes: [] };
    default: {
      const [outerRing, ...holeRings] = listRings(shape).map((ring, ringIndex) =>
        ringIndex === edit.address.ringIndex ? editRing(ring, edit) : ring,
      );
      return { type, points: outerRing, holes: holeRings.filter((hole) => hole.length >= 3) };
    }
  }
}

/** With no history, as for a recorded or restored draft, Undo removes the last point. */
export function reduceDrawing(state: DrawingState, action: DrawingAction): DrawingState {
  const { shape, history } = state;
  if (action.type === 'undo') {
    return {
      shape: history.at(-1) ?? { ...shape, points: shape.points.slice(0, -1) },
      history: history.slice(0, -1),
    };
  }
  const nextShape = applyDrawingEdit(shape, action);
  return nextShape === shape ? state : { shape: nextShape, history: [...history, shape] };
}
