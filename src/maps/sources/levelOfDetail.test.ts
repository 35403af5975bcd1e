import { computePlanarDistance } from '@/src/domain/geometry/planar';
import { createSyntheticRing } from '@/test/benchmarks/syntheticRing';
import { createPoint, ORIGIN } from '@/test/support/geodesy';

import { reduceDetail } from './levelOfDetail';
import { createScreenProjection } from '../drawing/screenProjection';

const SHAPE = { type: 'area', points: [...createSyntheticRing(300), createPoint([500, -40])], holes: [] };

test.each([3, 10, 13, 16, 19])(
  'at zoom %i no vertex of a shape in view moves by more than about a pixel',
  (zoom) => {
    const camera = { center: ORIGIN, zoom };
    const { project } = createScreenProjection({ camera, size: { width: 390, height: 700 } });
    const keptPositions = reduceDetail(SHAPE, camera).points.map(project);
    const errorsPx = SHAPE.points.map((point) =>
      Math.min(...keptPositions.map((position) => computePlanarDistance(position, project(point)))),
    );
    expect(Math.max(...errorsPx)).toBeLessThan(1.1);
    expect(keptPositions.length).toBeGreaterThanOrEqual(3);
  },
);

test('a distant shape keeps under a tenth of its vertices, including a lone corner', () => {
  const { points } = reduceDetail(SHAPE, { center: createPoint([9_000, 0]), zoom: 17 });
  expect(points.length).toBeLessThan(30);
  expect(points).toContain(SHAPE.points.at(-1));
});
