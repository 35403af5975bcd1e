import { createLocalProjection } from '@/src/domain/geometry/createLocalProjection';
import { computePlanarDistance, interpolatePosition } from '@/src/domain/geometry/planar';
import type { Coordinate, Vector } from '@/src/types/geometry';

/** The position `distanceM` along a ring, lap after lap, displaced by `errorM` east and north. */
export function sampleRoute(ring: Coordinate[], distanceM: number, errorM: Vector): Coordinate {
  const { project, unproject } = createLocalProjection(ring[0]);
  const corners = ring.map(project);
  let remainingM = distanceM;
  for (let index = 0; ; index = (index + 1) % corners.length) {
    const edge = [corners[index], corners[(index + 1) % corners.length]] as const;
    const lengthM = computePlanarDistance(...edge);
    if (remainingM <= lengthM) {
      const [eastM, northM] = interpolatePosition(...edge, remainingM / lengthM);
      return unproject([eastM + errorM[0], northM + errorM[1]]);
    }
    remainingM -= lengthM;
  }
}

/** A slowly wandering position error, like a receiver's. */
export function computeDriftM(seconds: number, amplitudeM: number): Vector {
  const computeWave = (periodS: number): number => (amplitudeM * Math.sin(seconds / periodS)) / 2;
  return [computeWave(7) + computeWave(17), computeWave(9) + computeWave(23)];
}
