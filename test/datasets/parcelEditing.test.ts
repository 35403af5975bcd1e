import fc from 'fast-check';

import { mergeAreas } from '@/src/domain/editing/mergeAreas';
import { splitArea } from '@/src/domain/editing/splitArea';
import { trimArea } from '@/src/domain/editing/trimArea';
import { computeRingLengthM, computeTotalAreaM2, getShapes, listRings } from '@/test/support/editResults';
import { expectLosslessSplit } from '@/test/support/expectLosslessSplit';
import { computeOracleAreaM2, createPoint, PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';
import { createUniformArbitrary } from '@/test/support/shapeArbitraries';

import { getDatasetPath, listParcelFiles, readParcels } from './datasetFiles';
import { readWithGdal } from './readWithGdal';

const TOLERANCE_M = 0.05;

/** Longer than any parcel. */
const LINE_EXTENSION_M = 3_000;

/** Runs a SpatiaLite query in which `parcels` is the file's layer. */
function queryParcels(fileName, query) {
  const sql = `WITH parcels AS MATERIALIZED (SELECT id, geometry FROM "${fileName.replace('.geojson', '')}") ${query}`;
  return readWithGdal(getDatasetPath('parcels', fileName), ['-dialect', 'sqlite', '-sql', sql]).map(
    (feature) => feature.properties,
  );
}

const EDGE_NEIGHBOR_QUERY = `
  SELECT a.id AS firstId, b.id AS secondId,
    ST_Length(CollectionExtract(ST_Intersection(ST_Boundary(a.geometry), ST_Boundary(b.geometry)), 2), 1) AS sharedLengthM
  FROM parcels a, parcels b
  WHERE a.id < b.id AND ST_Intersects(a.geometry, b.geometry) AND sharedLengthM > 1`;

const INTERIOR_POINT_QUERY = `
  SELECT ST_Y(ST_PointOnSurface(geometry)) AS lat, ST_X(ST_PointOnSurface(geometry)) AS lon FROM parcels`;

function computeBoundaryLengthM(shapes) {
  return listRings(shapes).reduce((sum, ring) => sum + computeRingLengthM(ring), 0);
}

function expectMergeWithoutSlivers(shapes, sharedLengthM) {
  const mergedShapes = getShapes(mergeAreas(shapes));
  expect(mergedShapes).toHaveLength(1);

  // A crack left along the shared edge would keep both of its sides in the boundary.
  const dissolvedLengthM = (computeBoundaryLengthM(shapes) - computeBoundaryLengthM(mergedShapes)) / 2;
  expect(dissolvedLengthM).toBeGreaterThan(sharedLengthM - TOLERANCE_M);

  // Beyond 0.01%, the area changes only by the gaps that the merge closes.
  const expectedAreaM2 = computeTotalAreaM2(shapes);
  const maxGapAreaM2 = (dissolvedLengthM - sharedLengthM) * TOLERANCE_M;
  expect(Math.abs(computeTotalAreaM2(mergedShapes) - expectedAreaM2)).toBeLessThan(
    1e-4 * expectedAreaM2 + maxGapAreaM2,
  );

  for (const hole of mergedShapes[0].holes) {
    const meanWidthM = (2 * computeOracleAreaM2({ points: hole, holes: [] })) / computeRingLengthM(hole);
    expect(meanWidthM).toBeGreaterThan(TOLERANCE_M);
  }
}

test.each([
  ['austria.geojson', 46],
  ['burkina-faso.geojson', 8],
  ['cambodia.geojson', 162],
  ['denmark.geojson', 23],
  ['finland.geojson', 16],
  ['vietnam.geojson', 3],
])(
  'in %s, all %d pairs that share an edge merge without slivers and have no overlap to trim',
  (fileName, pairCount) => {
    const shapesById = new Map(readParcels(fileName).map(({ id, shape }) => [id, shape]));
    const pairs = queryParcels(fileName, EDGE_NEIGHBOR_QUERY);
    expect(pairs).toHaveLength(pairCount);
    for (const { firstId, secondId, sharedLengthM } of pairs) {
      const pair = [shapesById.get(firstId), shapesById.get(secondId)];
      for (const shapes of [pair, pair.toReversed()]) {
        expectMergeWithoutSlivers(shapes, sharedLengthM);
        expect(trimArea(shapes[0], shapes[1])).toEqual({ ok: false, reason: 'areasDoNotOverlap' });
      }
    }
  },
);

function createDistantPoint(origin, angle) {
  return createPoint([LINE_EXTENSION_M * Math.cos(angle), LINE_EXTENSION_M * Math.sin(angle)], origin);
}

test.each(listParcelFiles())(
  'every parcel in %s splits along a straight line, a bent line and a line through a vertex, and merges back',
  (fileName) => {
    const parcels = readParcels(fileName);
    const interiorPoints = queryParcels(fileName, INTERIOR_POINT_QUERY);
    const fraction = fc.noBias(createUniformArbitrary(0, 0.999));
    const samples = fc.sample(fc.tuple(fraction, fraction, fraction), {
      seed: PROPERTY_TEST_OPTIONS.seed,
      numRuns: parcels.length,
    });
    expect(interiorPoints).toHaveLength(parcels.length);

    parcels.forEach(({ shape }, index) => {
      const [angleFraction, bendFraction, vertexFraction] = samples[index];
      const center = createPoint([0, 0], interiorPoints[index]);
      const angle = 2 * Math.PI * angleFraction;
      const start = createDistantPoint(center, angle);
      const vertex = shape.points[Math.floor(vertexFraction * shape.points.length)];
      const lines = [
        [start, createDistantPoint(center, angle + Math.PI)],
        [start, center, createDistantPoint(center, angle + 1 + 4 * bendFraction)],
        [start, center, vertex, createDistantPoint(vertex, angle + Math.PI)],
      ];
      for (const line of lines) expectLosslessSplit(shape, getShapes(splitArea(shape, line)));
    });
  },
);
