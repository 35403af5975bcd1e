import { computeOracleLengthM } from './geodesy';

/** The points are equal, except that ending an interval moves the last one up to 3 m, onto the last fix. */
export function expectSameWalk(points, expectedPoints) {
  expect(points).toHaveLength(expectedPoints.length);
  expect(points.slice(0, -1)).toEqual(expectedPoints.slice(0, -1));
  expect(computeOracleLengthM([...points.slice(-1), ...expectedPoints.slice(-1)])).toBeLessThan(3);
}
