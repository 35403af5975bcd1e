import type { Position } from 'geojson';

import { appendToMultimap } from './appendToMultimap';
import type { Chord } from './collapseRings';
import {
  computeDistanceToSegmentM,
  computeVertexDistanceM,
  reverseEdges,
  type Edge,
  type Ring,
  type Vertex,
} from './edges';

const COLLINEARITY_TOLERANCE_M = 1e-9;

function getOppositeEnd({ start, end }: Chord, vertex: Vertex): Vertex {
  return start === vertex ? end : start;
}

/**
 * Returns a function that converts a closed ring of Turf's output back to the edges behind `chords`, its
 * input. Where chords coincide, the earlier one wins.
 */
export function createRingRestorer(chords: Chord[]): (positions: Position[]) => Ring {
  const verticesByPosition = new Map<string, Vertex>();
  const chordsByVertex = new Map<Vertex, Chord[]>();
  for (const chord of chords) {
    verticesByPosition.set(chord.start.position.join(), chord.start);
    appendToMultimap(chordsByVertex, chord.start, chord);
    appendToMultimap(chordsByVertex, chord.end, chord);
  }

  // Turf drops collinear vertices, so one of its edges can span several chords.
  const findChordToward = (start: Vertex, end: Vertex): Chord | undefined =>
    chordsByVertex.get(start)?.find((chord) => {
      const next = getOppositeEnd(chord, start);
      return (
        computeDistanceToSegmentM(next, { start, end }) <= COLLINEARITY_TOLERANCE_M &&
        computeVertexDistanceM(next, end) < computeVertexDistanceM(start, end)
      );
    });

  const restoreEdges = (firstVertex: Vertex, end: Vertex): Edge[] => {
    const edges: Edge[] = [];
    for (let start = firstVertex; start !== end; start = edges[edges.length - 1].end) {
      const chord = findChordToward(start, end);
      if (chord) edges.push(...(chord.start === start ? chord.edges : reverseEdges(chord.edges)));
      else edges.push({ start, end, isGap: false });
    }
    return edges;
  };

  return (positions) => {
    const vertices = positions
      .slice(0, -1)
      .map(
        (position): Vertex =>
          verticesByPosition.get(position.join()) ?? { position: [position[0], position[1]], point: null },
      );
    return vertices.flatMap((vertex, index) => restoreEdges(vertex, vertices[(index + 1) % vertices.length]));
  };
}
