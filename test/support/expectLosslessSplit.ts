import { mergeAreas } from '@/src/domain/editing/mergeAreas';

import { computeTotalAreaM2, getShapes } from './editResults';
import { computeOracleAreaM2, computeRelativeError } from './geodesy';

/** Asserts that `parts` sum to `shape` within 0.01%, and merge back into it with the same holes. */
export function expectLosslessSplit(shape, parts) {
  const expectedAreaM2 = computeOracleAreaM2(shape);
  expect(computeRelativeError(computeTotalAreaM2(parts), expectedAreaM2)).toBeLessThan(1e-4);

  const [merged] = getShapes(mergeAreas(parts));
  expect(computeRelativeError(computeOracleAreaM2(merged), expectedAreaM2)).toBeLessThan(1e-4);
  expect(merged.holes).toHaveLength(shape.holes.length);
}
