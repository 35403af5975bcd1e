import { TOUCH_TOLERANCE_M } from '@/src/constants/limits';
import { interpolatePosition, isInsideRing } from '@/src/domain/geometry/planar';

import { appendToMultimap } from './appendToMultimap';
import {
  collectVertices,
  computeVertexDistanceM,
  getRingPositions,
  reverseEdges,
  type Edge,
  type Polygon,
  type Ring,
  type Vertex,
} from './edges';
import { nodeBoundaries } from './nodeBoundaries';
import { nodeLine } from './nodeLine';
import { computeSignedPlanarAreaM2, isSliver } from './planarArea';
import { traceFaces } from './traceFaces';

/** An edge of the line inside the polygon, in both directions. */
type Cut = Edge[];

/** Directs a ring so that the polygon's interior is on its left. */
function orientRing(ring: Ring, ringIndex: number): Ring {
  const isCounterclockwise = computeSignedPlanarAreaM2(ring) > 0;
  return isCounterclockwise === (ringIndex === 0) ? ring : reverseEdges(ring);
}

/** Selects the distinct interior edges of a noded line between its first and last contact with the boundary. */
function selectCuts(polygon: Polygon, line: Edge[]): Cut[] {
  const lineVertices = collectVertices(line);
  const neighbors = new Map<Vertex, Vertex[]>();
  const connectEnds = ({ start, end }: Edge): void => {
    appendToMultimap(neighbors, start, end);
    appendToMultimap(neighbors, end, start);
  };
  for (const ring of polygon) ring.filter((edge) => lineVertices.has(edge.start)).forEach(connectEnds);

  const firstIndex = line.findIndex((edge) => neighbors.has(edge.start));
  const lastIndex = line.map((edge) => neighbors.has(edge.end)).lastIndexOf(true);
  if (firstIndex < 0) return [];

  const rings = polygon.map(getRingPositions);
  const cuts: Cut[] = [];
  for (const edge of line.slice(firstIndex, lastIndex + 1)) {
    if (neighbors.get(edge.start)?.includes(edge.end)) continue;
    connectEnds(edge);
    const midpoint = interpolatePosition(edge.start.position, edge.end.position, 0.5);
    if (rings.every((ring, index) => isInsideRing(midpoint, ring) === (index === 0))) {
      cuts.push([edge, ...reverseEdges([edge])]);
    }
  }
  return cuts;
}

/** Joins each sliver to the face across its longest cut, so that no area is lost. */
function traceFacesWithoutSlivers(boundary: Edge[], cutsByDescendingLength: Cut[]): Polygon[] {
  const faces = traceFaces(boundary.concat(cutsByDescendingLength.flat()));
  const sliverCuts = faces.filter(isSliver).map((sliver) => {
    const sliverEdges = new Set(sliver.flat());
    return cutsByDescendingLength.find((cut) => cut.some((edge) => sliverEdges.has(edge)));
  });
  const remainingCuts = cutsByDescendingLength.filter((cut) => !sliverCuts.includes(cut));
  return remainingCuts.length < cutsByDescendingLength.length
    ? traceFacesWithoutSlivers(boundary, remainingCuts)
    : faces;
}

/** Removes the vertices that the line inserted into the boundary where it cut nothing. */
function removeUnusedIntersections(ring: Ring, cutVertices: Set<Vertex>): Ring {
  const keptEdges = ring.filter(({ start }) => start.point !== null || cutVertices.has(start));
  if (keptEdges.length === ring.length) return ring;
  return keptEdges.map((edge, index) => ({ ...edge, end: keptEdges[(index + 1) % keptEdges.length].start }));
}

/** Divides `polygon` along `line`. The line snaps to the boundary, so the parts cover `polygon` exactly. */
export function cutPolygon(polygon: Polygon, line: Edge[]): Polygon[] {
  const getNodedPath = nodeBoundaries(polygon, [line], TOUCH_TOLERANCE_M);
  const nodedPolygon = polygon.map(getNodedPath).map(orientRing);
  const nodedLine = nodeLine(getNodedPath(line));

  const computeLengthM = ([{ start, end }]: Cut): number => computeVertexDistanceM(start, end);
  const cuts = selectCuts(nodedPolygon, nodedLine).sort(
    (first, second) => computeLengthM(second) - computeLengthM(first),
  );
  if (cuts.length === 0) return [polygon];

  const faces = traceFacesWithoutSlivers(nodedPolygon.flat(), cuts);
  const cutEdges = new Set(cuts.flat());
  const cutVertices = collectVertices(faces.flat(2).filter((edge) => cutEdges.has(edge)));
  return faces.map((face) => face.map((ring) => removeUnusedIntersections(ring, cutVertices)));
}
