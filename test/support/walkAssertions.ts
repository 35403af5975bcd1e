import { computeOracleLengthM, computeRelativeError } from './geodesy';

/** The points are equal, except that ending an interval moves the last one up to 3 m, onto the last fix. */
export function expectSameWalk(points, expectedPoints) {
  expect(points).toHaveLength(expectedPoints.length);
  expect(points.slice(0, -1)).toEqual(expectedPoints.slice(0, -1));
  expect(computeOracleLengthM([...points.slice(-1), ...expectedPoints.slice(-1)])).toBeLessThan(3);
}

/** The values of the 100 m square, within the tolerances of a walk. */
export function expectSquare({ areaM2, perimeterM }) {
  expect(computeRelativeError(areaM2, 10_000)).toBeLessThan(0.01);
  expect(computeRelativeError(perimeterM, 400)).toBeLessThan(0.02);
}
