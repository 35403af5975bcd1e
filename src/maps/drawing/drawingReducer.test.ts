import fc from 'fast-check';

import {
  createArea,
  createPoint,
  createPoints,
  PROPERTY_TEST_OPTIONS,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';

import { applyDrawingEdit, reduceDrawing } from './drawingReducer';

const [A, B, C, D] = createPoints(SQUARE_OFFSETS);
const createAddress = (vertexIndex, ringIndex = 0) => ({ ringIndex, vertexIndex });

test('G5: Undo reverts Clear, then a drag, then each added point', () => {
  let state = [
    ...[A, B, C].map((point) => ({ type: 'add', point })),
    { type: 'move', address: createAddress(1), point: D },
    { type: 'clear' },
  ].reduce(reduceDrawing, { shape: createArea([]), history: [] });
  for (const expectedPoints of [[A, D, C], [A, B, C], [A, B], [A], []]) {
    state = reduceDrawing(state, { type: 'undo' });
    expect(state.shape.points).toEqual(expectedPoints);
  }
});

test('G3: adding the first or the last vertex again changes nothing', () => {
  const shape = createArea();
  for (const point of [A, D]) expect(applyDrawingEdit(shape, { type: 'add', point })).toBe(shape);
});

test('a marker keeps exactly one point', () => {
  expect(
    applyDrawingEdit({ type: 'marker', points: [A], holes: [] }, { type: 'add', point: B }).points,
  ).toEqual([B]);
});

test('deleting a vertex of a triangular hole removes the hole', () => {
  const shape = createArea(SQUARE_OFFSETS, [
    [
      [40, 40],
      [60, 40],
      [50, 60],
    ],
  ]);
  expect(applyDrawingEdit(shape, { type: 'delete', address: createAddress(0, 1) })).toEqual(createArea());
});

test('a gap survives a move or deletion of its end, and an inserted corner resolves it', () => {
  const shape = { type: 'distance', points: [A, { ...B, isAfterGap: true }, C], holes: [] };
  const listGapMarks = (type, vertexIndex) =>
    applyDrawingEdit(shape, { type, address: createAddress(vertexIndex), point: D }).points.map(
      (point) => point.isAfterGap === true,
    );
  expect(listGapMarks('move', 1)).toEqual([false, true, false]);
  expect(listGapMarks('delete', 1)).toEqual([false, true]);
  expect(listGapMarks('delete', 0)).toEqual([false, false]);
  expect(listGapMarks('insertAfter', 0)).toEqual([false, false, false, false]);
});

test('undoing any sequence of edits restores the original shape', () => {
  const editArbitrary = fc.tuple(
    fc.constantFrom('add', 'move', 'insertAfter', 'delete', 'truncate', 'clear'),
    fc.nat(200),
  );
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      let state = { shape: createArea(), history: [] };
      for (const [type, seed] of edits) {
        const { length } = state.shape.points;
        state = reduceDrawing(state, {
          type: length > 0 ? type : 'add',
          point: createPoint([seed, 7]),
          address: createAddress(seed % length),
          pointCount: seed % length,
        });
      }
      while (state.history.length > 0) state = reduceDrawing(state, { type: 'undo' });
      expect(state.shape).toEqual(createArea());
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
