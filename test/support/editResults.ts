import { computeOracleAreaM2, computeOracleLengthM } from './geodesy';

/** Returns the shapes of a successful edit, and throws on a refusal. */
export function getShapes(result) {
  if (!result.ok) throw new Error(`Expected a successful edit; received reason ${result.reason}.`);
  return result.shapes;
}

export function computeTotalAreaM2(shapes) {
  return shapes.reduce((sum, shape) => sum + computeOracleAreaM2(shape), 0);
}

export function listRings(shapes) {
  return shapes.flatMap(({ points, holes }) => [points, ...holes]);
}

export function computeRingLengthM(ring) {
  return computeOracleLengthM([...ring, ring[0]]);
}

/** Each part's area to 0.1 m², and the vertex count of each of its rings. */
export function summarizeParts(result) {
  return getShapes(result).map((shape) => ({
    areaM2: Number(computeOracleAreaM2(shape).toFixed(1)),
    vertexCounts: listRings([shape]).map((ring) => ring.length),
  }));
}

/** The lengths of the edges that are marked as gaps, in whole meters and ascending order. */
export function listGapLengthsM(shapes) {
  return listRings(shapes)
    .flatMap((ring) =>
      ring.flatMap((point, index) =>
        point.isAfterGap ? Math.round(computeOracleLengthM([ring.at(index - 1), point])) : [],
      ),
    )
    .sort((first, second) => first - second);
}
