import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { measureShape } from '@/src/domain/measurements/measureShape';
import { computeOracleAreaM2, computeOracleLengthM, computeRelativeError } from '@/test/support/geodesy';

import { listParcelFiles, readParcels } from './datasetFiles';

test.each(listParcelFiles())('every parcel in %s is valid and agrees with GeographicLib', (fileName) => {
  const parcels = readParcels(fileName);
  expect(parcels.length).toBeGreaterThan(0);
  for (const { id, shape } of parcels) {
    const { areaM2, perimeterM } = measureShape(shape);
    const expectedAreaM2 = computeOracleAreaM2(shape);
    const expectedPerimeterM = computeOracleLengthM([...shape.points, shape.points[0]]);
    expect({ id, defect: findShapeDefect(shape) }).toEqual({ id, defect: null });
    expect(Math.abs(areaM2 - expectedAreaM2)).toBeLessThan(Math.max(0.05, expectedAreaM2 * 1e-5));
    expect(computeRelativeError(perimeterM, expectedPerimeterM)).toBeLessThan(1e-5);
  }
});
