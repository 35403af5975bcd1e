import { getBounds, isNearBounds } from '@/src/domain/geometry/getBounds';
import { computePlanarDistance, isInsideRing, projectOntoSegment } from '@/src/domain/geometry/planar';
import type { Coordinate, Shape } from '@/src/types/geometry';
import type { Measurement } from '@/src/types/measurement';

import { countEdges, interpolateEdge, listRings } from './edges';
import { computePixelsPerDegree, createScreenProjection, type ScreenProjection } from './screenProjection';

const MARKER_HIT_RADIUS_PX = 22;
const LINE_HIT_RADIUS_PX = 14;
const VERTEX_SNAP_RADIUS_PX = 14;
const EDGE_SNAP_RADIUS_PX = 10;

const PROBE_POSITION: [number, number] = [0, 0];

/** A projection that puts `coordinate` at `PROBE_POSITION`. */
function createProbe(coordinate: Coordinate, zoom: number): ScreenProjection {
  return createScreenProjection({ camera: { center: coordinate, zoom }, size: { width: 0, height: 0 } });
}

/** A cheap superset of the shapes within the largest hit radius. */
function filterNearbyShapes<Value extends Shape>(
  shapes: Value[],
  coordinate: Coordinate,
  zoom: number,
): Value[] {
  const marginDegrees = MARKER_HIT_RADIUS_PX / computePixelsPerDegree(zoom);
  return shapes.filter((shape) => isNearBounds(getBounds(shape.points), coordinate, marginDegrees));
}

type Hit<Value> = { shape: Value; coordinate: Coordinate; distance: number };

function findNearestVertex<Value extends Shape>(
  shapes: Value[],
  probe: ScreenProjection,
  radiusPx: number,
): Hit<Value> | undefined {
  let nearest: Hit<Value> | undefined;
  for (const shape of shapes) {
    for (const coordinate of listRings(shape).flat()) {
      const distance = computePlanarDistance(PROBE_POSITION, probe.project(coordinate));
      if (distance <= (nearest?.distance ?? radiusPx)) nearest = { shape, coordinate, distance };
    }
  }
  return nearest;
}

function findNearestEdge<Value extends Shape>(
  shapes: Value[],
  probe: ScreenProjection,
  radiusPx: number,
): Hit<Value> | undefined {
  let nearest: Hit<Value> | undefined;
  for (const shape of shapes) {
    for (const ring of listRings(shape)) {
      const positions = ring.map(probe.project);
      for (let index = 0; index < countEdges(shape, ring); index++) {
        const endIndex = (index + 1) % ring.length;
        const { distance, fraction } = projectOntoSegment(
          PROBE_POSITION,
          positions[index],
          positions[endIndex],
        );
        if (distance <= (nearest?.distance ?? radiusPx)) {
          nearest = {
            shape,
            coordinate: interpolateEdge(ring[index], ring[endIndex], fraction, probe),
            distance,
          };
        }
      }
    }
  }
  return nearest;
}

/** The measurement under a tap: markers and lines first, then the smallest area, then a nearby outline. */
export function findMeasurementAt(
  measurements: Measurement[],
  coordinate: Coordinate,
  zoom: number,
): Measurement | undefined {
  const probe = createProbe(coordinate, zoom);
  const candidates = filterNearbyShapes(measurements, coordinate, zoom);
  const [markers, lines, areas] = (['marker', 'distance', 'area'] as const).map((type) =>
    candidates.filter((candidate) => candidate.type === type),
  );
  const isProbeInside = (ring: Coordinate[]): boolean =>
    isInsideRing(PROBE_POSITION, ring.map(probe.project));
  return (
    findNearestVertex(markers, probe, MARKER_HIT_RADIUS_PX)?.shape ??
    findNearestEdge(lines, probe, LINE_HIT_RADIUS_PX)?.shape ??
    areas
      .filter(({ points, holes }) => isProbeInside(points) && !holes.some(isProbeInside))
      .sort((first, second) => (first.areaM2 ?? 0) - (second.areaM2 ?? 0))
      .at(0) ??
    findNearestEdge(areas, probe, LINE_HIT_RADIUS_PX)?.shape
  );
}

/** Moves `coordinate` onto a nearby vertex of an area in `shapes`, or else onto a nearby edge. */
export function snapToAreas(shapes: Shape[], coordinate: Coordinate, zoom: number): Coordinate {
  const probe = createProbe(coordinate, zoom);
  const candidates = filterNearbyShapes(shapes, coordinate, zoom).filter((shape) => shape.type === 'area');
  const hit =
    findNearestVertex(candidates, probe, VERTEX_SNAP_RADIUS_PX) ??
    findNearestEdge(candidates, probe, EDGE_SNAP_RADIUS_PX);
  return hit?.coordinate ?? coordinate;
}

export function isNearVertex(shape: Shape, coordinate: Coordinate, zoom: number): boolean {
  return findNearestVertex([shape], createProbe(coordinate, zoom), VERTEX_SNAP_RADIUS_PX) !== undefined;
}
