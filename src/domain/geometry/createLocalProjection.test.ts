import fc from 'fast-check';

import { computeOracleLengthM, createPoint, PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';

import { createLocalProjection } from './createLocalProjection';

test('project returns ground offsets and unproject inverts it', () => {
  const offsetM = fc.integer({ min: -5_000, max: 5_000 });
  fc.assert(
    fc.property(
      fc.record({ lat: fc.integer({ min: -89, max: 89 }), lon: fc.integer({ min: -180, max: 180 }) }),
      fc.tuple(offsetM, offsetM),
      (origin, offset) => {
        const { project, unproject } = createLocalProjection(origin);
        const point = createPoint(offset, origin);
        const position = project(point);
        expect(position).toEqual(offset.map((value) => expect.closeTo(value, 2)));
        expect(computeOracleLengthM([point, unproject(position)])).toBeLessThan(1e-6);
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});
