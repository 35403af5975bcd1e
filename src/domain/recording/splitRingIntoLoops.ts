import { createLocalProjection } from '@/src/domain/geometry/createLocalProjection';
import { findCrossings, type Crossing, type RingEdge } from '@/src/domain/geometry/findCrossings';
import { isSameCoordinate } from '@/src/domain/geometry/normalizeShape';
import { computePlanarDistance } from '@/src/domain/geometry/planar';
import { isGpsPoint } from '@/src/domain/geometry/points';
import type { Point } from '@/src/types/geometry';

/** Bounds the work on a ring whose crossing count is quadratic in its vertex count. */
const MAX_CROSSINGS_PER_VERTEX = 4;

/** A vertex of the ring, or a vertex inserted at `crossing`, `offsetM` from the start of its edge. */
type RingNode = { point: Point; offsetM: number; crossing?: Crossing };

/** Lists the vertices in ring order, with each crossing inserted into both of its edges. */
function insertCrossings(points: Point[]): RingNode[] | null {
  const { project, unproject } = createLocalProjection(points[0]);
  const maxCrossingCount = MAX_CROSSINGS_PER_VERTEX * points.length;
  const crossings = findCrossings([points.map(project)], maxCrossingCount);
  if (crossings.length === maxCrossingCount) return null;

  const getEndPoint = ({ edgeIndex }: RingEdge): Point => points[(edgeIndex + 1) % points.length];
  const nodesByEdge = points.map((point): RingNode[] => [{ point, offsetM: 0 }]);
  for (const crossing of crossings) {
    const edges = [crossing.first, crossing.second];
    const vertices = edges.flatMap((edge) => [points[edge.edgeIndex], getEndPoint(edge)]);
    if (!vertices.every(isGpsPoint)) return null;
    const accuracyM = Math.max(...vertices.map((vertex) => vertex.accuracyM ?? 0));
    const coordinate = unproject(crossing.position);
    for (const edge of edges) {
      // Copying the edge's end point keeps `isAfterGap` on both parts of a split gap.
      const point = { ...getEndPoint(edge), ...coordinate, accuracyM };
      const offsetM = computePlanarDistance(edge.start, crossing.position);
      nodesByEdge[edge.edgeIndex].push({ point, offsetM, crossing });
    }
  }
  return nodesByEdge.flatMap((nodes) => nodes.sort((first, second) => first.offsetM - second.offsetM));
}

/** Of coincident nodes it keeps the one that ends a real edge, because that one holds the edge's gap flag. */
function convertNodesToRing(nodes: RingNode[]): Point[] {
  return nodes
    .map(({ point }) => point)
    .filter((point, index, ring) => !isSameCoordinate(point, ring[(index || ring.length) - 1]));
}

/**
 * Splits an open ring at its crossings into open rings; a ring with no crossing yields itself. Edges that
 * overlap along a line can need another split. Returns null when a crossing edge has a manual vertex, or when
 * there are too many crossings.
 */
export function splitRingIntoLoops(points: Point[]): Point[][] | null {
  const nodes = insertCrossings(points);
  if (!nodes) return null;
  const loops: RingNode[][] = [];
  const stack: RingNode[] = [];
  const stackIndexes = new Map<Crossing, number>();
  for (const node of nodes) {
    stack.push(node);
    if (!node.crossing) continue;
    const stackIndex = stackIndexes.get(node.crossing);
    if (stackIndex === undefined) stackIndexes.set(node.crossing, stack.length - 1);
    else {
      const loop = stack.splice(stackIndex + 1);
      for (const { crossing } of loop) if (crossing) stackIndexes.delete(crossing);
      loops.push(loop);
    }
  }
  return [stack, ...loops].map(convertNodesToRing);
}
