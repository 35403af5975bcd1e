import { TOUCH_TOLERANCE_M } from '@/src/constants/limits';
import { findCrossings } from '@/src/domain/geometry/findCrossings';

import { computeDistanceToSegmentM, getRingPositions, type Edge, type Ring, type Segment } from './edges';
import { areSegmentsCrossing } from './findIntersections';
import { findNearbyPairs, splitIntoBlocks } from './findNearbyPairs';

/** One segment that represents the consecutive `edges` between its ends. */
export type Chord = Segment & { edges: Edge[] };

/** No vertex of `edges` is farther than `deviationM` from the chord. */
type Run = Chord & { ring: Ring; deviationM: number };

function createChord(edges: Edge[]): Chord {
  return { start: edges[0].start, end: edges[edges.length - 1].end, edges };
}

function expandChord({ edges }: Chord): Chord[] {
  return edges.map((edge) => createChord([edge]));
}

function createRuns(ring: Ring): Run[] {
  // Balances the number of chords against the edges of the few runs that have to be expanded.
  const edgesPerRun = Math.ceil(Math.sqrt(ring.length) / 2);
  return splitIntoBlocks(ring, edgesPerRun).map((edges) => {
    const chord = createChord(edges);
    const deviationM = Math.max(...edges.map((edge) => computeDistanceToSegmentM(edge.end, chord)));
    return { ...chord, ring, deviationM };
  });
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

/** Expands chords until none of them makes the ring cross itself. */
function expandCrossingChords(chords: Chord[]): Chord[] {
  const crossingChords = new Set(
    findCrossings([getRingPositions(chords)])
      .flatMap(({ first, second }) => [chords[first.edgeIndex], chords[second.edgeIndex]])
      .filter((chord) => chord.edges.length > 1),
  );
  if (crossingChords.size === 0) return chords;
  return expandCrossingChords(
    chords.flatMap((chord) => (crossingChords.has(chord) ? expandChord(chord) : chord)),
  );
}

/**
 * Replaces each run of edges that is clear of every other ring with its chord, which leaves the topology of a
 * boolean operation unchanged. Turf computes in arbitrary precision, so each vertex is expensive.
 *
 * @returns A function from each of `rings` to its chords.
 */
export function collapseRings(rings: Ring[]): (ring: Ring) => Chord[] {
  const runsByRing = new Map(rings.map((ring) => [ring, createRuns(ring)]));
  const runs = [...runsByRing.values()].flat();
  const maxDeviationM = runs.reduce((maximum, run) => Math.max(maximum, run.deviationM), 0);
  const touchingRuns = new Set(
    findNearbyPairs(runs, runs, 2 * maxDeviationM + TOUCH_TOLERANCE_M)
      .filter(([first, second]) => first.ring !== second.ring && canRunsTouch(first, second))
      .flat(),
  );
  return (ring) =>
    expandCrossingChords(
      (runsByRing.get(ring) ?? []).flatMap((run) => (touchingRuns.has(run) ? expandChord(run) : run)),
    );
}
