import { computeGeodesicAreaM2 } from '@/src/domain/geometry/computeGeodesicAreaM2';
import { computePathLengthM, computePerimeterM } from '@/src/domain/geometry/computePathLengthM';
import { normalizeShape } from '@/src/domain/geometry/normalizeShape';
import { isGpsPoint } from '@/src/domain/geometry/points';
import type { Shape, ShapeDefect } from '@/src/types/geometry';
import type { MeasurementSource, ShapeValues } from '@/src/types/measurement';

function computeShapeValues(shape: Shape): ShapeValues {
  const isArea = shape.type === 'area';
  return {
    areaM2: isArea ? computeGeodesicAreaM2(shape) : null,
    perimeterM: isArea ? computePerimeterM(shape.points) : null,
    lengthM: shape.type === 'distance' ? computePathLengthM(shape.points) : null,
  };
}

function detectSource({ points, holes }: Shape): MeasurementSource {
  const vertices = points.concat(...holes);
  if (vertices.every(isGpsPoint)) return 'gps';
  return vertices.some(isGpsPoint) ? 'mixed' : 'manual';
}

/** Every field of a measurement that follows from its geometry. All writes of geometry go through this. */
export function measureShape(shape: Shape): Shape & ShapeValues & { source: MeasurementSource } {
  const normalized = normalizeShape(shape);
  return { ...normalized, ...computeShapeValues(normalized), source: detectSource(normalized) };
}

/** A defective shape has no area or length to show: the lobes of a crossed ring, for one, cancel out. */
export function computeDisplayedValues(shape: Shape, defect: ShapeDefect | null): ShapeValues {
  const values = computeShapeValues(shape);
  return defect ? { ...values, areaM2: null, lengthM: null } : values;
}
