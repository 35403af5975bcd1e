import { isSameCoordinate } from '@/src/domain/geometry/normalizeShape';
import { markGap } from '@/src/domain/geometry/points';
import { clearClosingGap } from '@/src/domain/recording/closingGap';
import type { Point, Shape } from '@/src/types/geometry';

import { listRings } from './edges';

export type VertexAddress = { ringIndex: number; vertexIndex: number };

export type DrawingEdit =
  | { type: 'add'; point: Point }
  | { type: 'insertAfter' | 'move'; address: VertexAddress; point: Point }
  | { type: 'delete'; address: VertexAddress }
  | { type: 'truncate'; pointCount: number }
  | { type: 'replace'; shape: Shape }
  | { type: 'clear' };

export type DrawingAction = DrawingEdit | { type: 'undo' };

/** `history` holds the shape before each edit, oldest first. */
export type DrawingState = { shape: Shape; history: Shape[] };

function editRing(
  ring: Point[],
  isClosed: boolean,
  edit: Extract<DrawingEdit, { address: VertexAddress }>,
): Point[] {
  const { vertexIndex } = edit.address;
  const { isAfterGap } = ring[vertexIndex];
  const nextIndex = (vertexIndex + 1) % ring.length;
  const editedRing = [...ring];
  if (edit.type === 'move') {
    editedRing[vertexIndex] = markGap(edit.point, isAfterGap);
  } else if (edit.type === 'insertAfter') {
    // A vertex inserted into a gap is the user's correction of it.
    editedRing[nextIndex] = markGap(ring[nextIndex], false);
    editedRing.splice(vertexIndex + 1, 0, edit.point);
  } else {
    const areNeighborsJoined = isClosed || (vertexIndex > 0 && nextIndex > 0);
    editedRing[nextIndex] = markGap(
      ring[nextIndex],
      areNeighborsJoined && (isAfterGap || ring[nextIndex].isAfterGap),
    );
    editedRing.splice(vertexIndex, 1);
  }
  return editedRing;
}

/** Returns `shape` itself when the edit changes nothing. */
export function applyDrawingEdit(shape: Shape, edit: DrawingEdit): Shape {
  const { type, points, holes } = shape;
  switch (edit.type) {
    case 'add':
      if (type === 'marker') return { type, points: [edit.point], holes };
      if ((type === 'area' ? points : points.slice(-1)).some((point) => isSameCoordinate(point, edit.point)))
        return shape;
      return { type, points: [...clearClosingGap(points), edit.point], holes };
    case 'truncate':
      return edit.pointCount >= points.length
        ? shape
        : { type, points: points.slice(0, edit.pointCount), holes };
    case 'replace':
      return edit.shape;
    case 'clear':
      return points.length + holes.length === 0 ? shape : { type, points: [], holes: [] };
    default: {
      const [outerRing, ...holeRings] = listRings(shape).map((ring, ringIndex) =>
        ringIndex === edit.address.ringIndex ? editRing(ring, type === 'area', edit) : ring,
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
      shape:
        history.at(-1) ?? applyDrawingEdit(shape, { type: 'truncate', pointCount: shape.points.length - 1 }),
      history: history.slice(0, -1),
    };
  }
  const nextShape = applyDrawingEdit(shape, action);
  return nextShape === shape ? state : { shape: nextShape, history: [...history, shape] };
}
