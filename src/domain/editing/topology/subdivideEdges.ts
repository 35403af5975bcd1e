import { projectOntoSegment } from '@/src/domain/geometry/planar';

import type { Edge, Vertex } from './edges';

/** The vertices to insert into each edge, in any order. */
export type Insertions = Map<Edge, Vertex[]>;

function sortAlongEdge(vertices: Vertex[], { start, end }: Edge): Vertex[] {
  const computeFraction = ({ position }: Vertex): number =>
    projectOntoSegment(position, start.position, end.position).fraction;
  return [...vertices].sort((first, second) => computeFraction(first) - computeFraction(second));
}

/** Applies `insertions` and vertex `replacements` to a ring or line, and drops the edges that collapse. */
export function subdivideEdges(
  edges: Edge[],
  insertions: Insertions,
  replacements?: Map<Vertex, Vertex>,
): Edge[] {
  const subdividedEdges: Edge[] = [];
  for (const edge of edges) {
    const insertedVertices = insertions.get(edge);
    const lastVertex = replacements?.get(edge.end) ?? edge.end;
    let start = replacements?.get(edge.start) ?? edge.start;
    if (!insertedVertices && start === edge.start && lastVertex === edge.end) {
      subdividedEdges.push(edge);
      continue;
    }
    for (const end of [...sortAlongEdge(insertedVertices ?? [], edge), lastVertex]) {
      if (end !== start) subdividedEdges.push({ start, end, isGap: edge.isGap });
      start = end;
    }
  }
  return subdividedEdges;
}
