import { difference, featureCollection, intersect, multiPolygon, union } from '@turf/turf';
import type { Feature, FeatureCollection, MultiPolygon, Polygon as GeoJsonPolygon } from 'geojson';

import { collapseRings, type Chord } from './collapseRings';
import { createRingRestorer } from './createRingRestorer';
import { COINCIDENCE_TOLERANCE_M, getRingPositions, type Polygon } from './edges';
import { nodeBoundaries } from './nodeBoundaries';
import { isSliver } from './planarArea';

/** Each result is free of sliver parts and sliver holes. */
export type Overlay = Record<'computeUnion' | 'computeIntersection' | 'computeDifference', () => Polygon[]>;

type TurfOperation = (
  operands: FeatureCollection<MultiPolygon>,
) => Feature<GeoJsonPolygon | MultiPolygon> | null;

function createFeature(polygons: Chord[][][]): Feature<MultiPolygon> {
  return multiPolygon(polygons.map((rings) => rings.map((ring) => getRingPositions([...ring, ring[0]]))));
}

function removeSlivers(polygons: Polygon[]): Polygon[] {
  return polygons
    .map((polygon) => polygon.filter((ring, index) => index === 0 || !isSliver([ring])))
    .filter((polygon) => !isSliver(polygon));
}

/** Prepares two sets of polygons for Turf's boolean operations. `movable` is snapped to `fixed`. */
export function createOverlay(fixed: Polygon[], movable: Polygon[]): Overlay {
  // Snapping at a plain crossing would only change the area, so it is limited to coincident positions.
  const getNodedRing = nodeBoundaries(fixed.flat(), movable.flat(), COINCIDENCE_TOLERANCE_M);
  const nodedOperands = [fixed, movable].map((polygons) => polygons.map((rings) => rings.map(getNodedRing)));
  const getChords = collapseRings(nodedOperands.flat(2));
  const operands = nodedOperands.map((polygons) => polygons.map((rings) => rings.map(getChords)));
  const features = featureCollection(operands.map(createFeature));
  const restoreRing = createRingRestorer(operands.flat(3));

  const runOperation = (operation: TurfOperation): Polygon[] => {
    const geometry = operation(features)?.geometry;
    if (!geometry) return [];
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return removeSlivers(polygons.map((rings) => rings.map(restoreRing)));
  };
  return {
    computeUnion: () => runOperation(union),
    computeIntersection: () => runOperation(intersect),
    computeDifference: () => runOperation(difference),
  };
}
