import { computePlanarDistance } from '@/src/domain/geometry/planar';
import type { Coordinate, Shape, Vector } from '@/src/types/geometry';
import type { Viewport } from '@/src/types/map';

import type { VertexAddress } from './drawingReducer';
import { countEdges, interpolateEdge, listRings } from './edges';
import { createScreenProjection } from './screenProjection';

/** A midpoint's `address` is the vertex at which its edge starts. */
export type Handle = {
  key: string;
  kind: 'vertex' | 'midpoint';
  address: VertexAddress;
  coordinate: Coordinate;
};

/** With more vertices in view than this, handles are thinned; zooming in reveals the rest. */
const DENSE_VERTEX_COUNT = 24;
const MAX_VERTEX_HANDLE_COUNT = 60;
const DENSE_SPACING_PX = 36;

/** Leaves room for the touch targets of a midpoint and of its two vertices. */
const MIN_MIDPOINT_EDGE_PX = 72;

type VisibleVertex = { address: VertexAddress; position: Vector };

function thinVertices(vertices: VisibleVertex[], spacingPx: number): VisibleVertex[] {
  const keptVertices = vertices.slice(0, 1);
  for (const vertex of vertices) {
    if (computePlanarDistance(keptVertices[keptVertices.length - 1].position, vertex.position) >= spacingPx) {
      keptVertices.push(vertex);
    }
  }
  return keptVertices.length > MAX_VERTEX_HANDLE_COUNT
    ? thinVertices(keptVertices, spacingPx * 1.5)
    : keptVertices;
}

function createHandle(kind: Handle['kind'], address: VertexAddress, coordinate: Coordinate): Handle {
  return { key: `${kind}-${address.ringIndex}-${address.vertexIndex}`, kind, address, coordinate };
}

/** The handles inside the viewport, midpoints first so that vertices lie on top. */
export function listHandles(shape: Shape, viewport: Viewport): Handle[] {
  const screen = createScreenProjection(viewport);
  const isVisible = ([x, y]: Vector): boolean =>
    x >= 0 && y >= 0 && x <= viewport.size.width && y <= viewport.size.height;
  const rings = listRings(shape);
  const vertices: VisibleVertex[] = [];
  const midpoints: Handle[] = [];

  rings.forEach((ring, ringIndex) => {
    const positions = ring.map(screen.project);
    const edgeCount = countEdges(shape, ring);
    positions.forEach((position, vertexIndex) => {
      const address = { ringIndex, vertexIndex };
      if (isVisible(position)) vertices.push({ address, position });
      const endIndex = (vertexIndex + 1) % ring.length;
      if (
        vertexIndex < edgeCount &&
        computePlanarDistance(position, positions[endIndex]) >= MIN_MIDPOINT_EDGE_PX
      ) {
        const midpoint = interpolateEdge(ring[vertexIndex], ring[endIndex], 0.5, screen);
        if (isVisible(screen.project(midpoint))) midpoints.push(createHandle('midpoint', address, midpoint));
      }
    });
  });

  const shownVertices =
    vertices.length > DENSE_VERTEX_COUNT ? thinVertices(vertices, DENSE_SPACING_PX) : vertices;
  return midpoints.concat(
    shownVertices.map(({ address }) =>
      createHandle('vertex', address, rings[address.ringIndex][address.vertexIndex]),
    ),
  );
}
