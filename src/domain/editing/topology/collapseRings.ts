import { TOUCH_TOLERANCE_M } from '@/src/constants/limits';
import { findCrossings } from '@/src/domain/geometry/findCrossings';

import {
  computeDistanceToSegmentM,
  getRingPositions,
  hasEndpoint,
  type Edge,
  type Ring,
  type Segment,
  type Vertex,
} from './edges';
import { areSegmentsCrossing } from './findIntersections';
import { findNearbyPairs } from './findNearbyPairs';

/** One segment that represents the consecutive `edges` between its ends. */
export type Chord = Segment & { edges: Edge[] };

/** No vertex of `edges` is farther than `deviationM` from the chord. `ringKey` names the rings that share them. */
type Run = Chord & { ringKey: string | undefined; deviationM: number };

/** `neighbors` joins the adjacent vertices on the first ring that uses the vertex. */
type VertexUsage = { ringKey: string; neighbors: Segment };

/** Keeps each vertex at which rings diverge, and evenly spaced vertices in between. */
function selectRunEnds(rings: Ring[]): { keptVertices: Set<Vertex>; usages: Map<Vertex, VertexUsage> } {
  const keptVertices = new Set<Vertex>();
  const usages = new Map<Vertex, VertexUsage>();
  rings.forEach((ring, ringIndex) => {
    const ringKey = `${ringIndex};`;
    // Balances the number of chords against the edges of the few runs that have to be expanded.
    const edgesPerRun = Math.max(1, Math.floor(Math.sqrt(ring.length) / 2));
    ring.forEach(({ start: vertex, end: next }, index) => {
      const previous = ring[(index || ring.length) - 1].start;
      const usage = usages.get(vertex);
      if (usage) {
        usage.ringKey += ringKey;
        if (!hasEndpoint(usage.neighbors, previous) || !hasEndpoint(usage.neighbors, next))
          keptVertices.add(vertex);
      } else {
        usages.set(vertex, { ringKey, neighbors: { start: previous, end: next } });
        if (index % edgesPerRun === 0) keptVertices.add(vertex);
      }
      // Snapping can fold a narrow spike onto itself.
      if (previous === next) keptVertices.add(vertex);
    });
  });
  return { keptVertices, usages };
}

function createChords(ring: Ring, keptVertices: Set<Vertex>): Chord[] {
  const startIndexes = [...ring.keys()].filter((index) => keptVertices.has(ring[index].start));
  return startIndexes.map((startIndex, index) => {
    const edges =
      index + 1 < startIndexes.length
        ? ring.slice(startIndex, startIndexes[index + 1])
        : ring.slice(startIndex).concat(ring.slice(0, startIndexes[0]));
    return { start: edges[0].start, end: edges[edges.length - 1].end, edges };
  });
}

function createRun(chord: Chord, usages: Map<Vertex, VertexUsage>): Run {
  return {
    ...chord,
    ringKey: chord.edges.length > 1 ? usages.get(chord.edges[0].end)?.ringKey : undefined,
    deviationM: Math.max(...chord.edges.map((edge) => computeDistanceToSegmentM(edge.end, chord))),
  };
}

function canRunsTouch(first: Run, second: Run): boolean {
  const endpointDistanceM = Math.min(
    computeDistanceToSegmentM(first.start, second),
    computeDistanceToSegmentM(first.end, second),
    computeDistanceToSegmentM(second.start, first),
    computeDistanceToSegmentM(second.end, first),
  );
  return (
    endpointDistanceM <= first.deviationM + second.deviationM + TOUCH_TOLERANCE_M ||
    areSegmentsCrossing(first, second)
  );
}

function findTouchingRuns(runs: Run[]): Run[] {
  const maxDeviationM = runs.reduce((maximum, run) => Math.max(maximum, run.deviationM), 0);
  return findNearbyPairs(runs, runs, 2 * maxDeviationM + TOUCH_TOLERANCE_M)
    .filter(([first, second]) => first.ringKey !== second.ringKey && canRunsTouch(first, second))
    .flat();
}

function findCrossingChords(chords: Chord[]): Chord[] {
  return findCrossings([getRingPositions(chords)])
    .flatMap(({ first, second }) => [chords[first.edgeIndex], chords[second.edgeIndex]])
    .filter((chord) => chord.edges.length > 1);
}

/**
 * Replaces runs of edges with their chords wherever that leaves the topology of a boolean operation unchanged:
 * every other ring shares the whole run or is clear of it, and the chord does not cross its own ring. Turf
 * computes in arbitrary precision, so each vertex is expensive.
 *
 * @returns A function from each of `rings` to its chords.
 */
export function collapseRings(rings: Ring[]): (ring: Ring) => Chord[] {
  const { keptVertices, usages } = selectRunEnds(rings);
  const getChords = (ring: Ring): Chord[] => createChords(ring, keptVertices);

  let unsafeChords: Chord[] = findTouchingRuns(
    rings.flatMap(getChords).map((chord) => createRun(chord, usages)),
  );
  do {
    for (const { edges } of unsafeChords) edges.forEach((edge) => keptVertices.add(edge.start));
    unsafeChords = rings.map(getChords).flatMap(findCrossingChords);
  } while (unsafeChords.length > 0);
  return getChords;
}
