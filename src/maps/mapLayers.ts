import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { COLORS } from '@/src/styles/tokens';
import type { MapSourceId } from '@/src/types/map';

export type MapLayer = { source: MapSourceId } & (
  FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification
);

/** The `role` property selects the layers that draw a feature. */
export type FeatureRole = 'area' | 'fill' | 'line' | 'dashedLine' | 'halo' | 'marker' | 'circle';

function createRoleFilter(...roles: FeatureRole[]): FilterSpecification {
  return ['match', ['get', 'role'], roles, true, false];
}

/** Features supply `color`; circles also supply `radius`. */
function createShapeLayers(source: MapSourceId, lineWidth: number, fillOpacity: number): MapLayer[] {
  const roundLayout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: `${source}-fill`,
      source,
      type: 'fill',
      filter: createRoleFilter('area', 'fill'),
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': fillOpacity },
    },
    {
      id: `${source}-casing`,
      source,
      type: 'line',
      filter: createRoleFilter('area', 'line', 'dashedLine'),
      layout: roundLayout,
      paint: { 'line-color': COLORS.ink, 'line-opacity': 0.5, 'line-width': lineWidth + 2 },
    },
    {
      id: `${source}-dashed-line`,
      source,
      type: 'line',
      filter: createRoleFilter('dashedLine'),
      paint: { 'line-color': ['get', 'color'], 'line-width': 2.5, 'line-dasharray': [2, 2] },
    },
    {
      id: `${source}-line`,
      source,
      type: 'line',
      filter: createRoleFilter('area', 'line'),
      layout: roundLayout,
      paint: { 'line-color': ['get', 'color'], 'line-width': lineWidth },
    },
    {
      id: `${source}-halo`,
      source,
      type: 'circle',
      filter: createRoleFilter('halo'),
      paint: { 'circle-color': ['get', 'color'], 'circle-opacity': 0.3, 'circle-radius': 18 },
    },
    {
      // Larger than the location dot, which covers a marker placed by GPS.
      id: `${source}-marker`,
      source,
      type: 'circle',
      filter: createRoleFilter('marker'),
      paint: {
        'circle-color': COLORS.white,
        'circle-radius': 5,
        'circle-stroke-color': ['get', 'color'],
        'circle-stroke-width': 8,
      },
    },
    {
      id: `${source}-circle`,
      source,
      type: 'circle',
      filter: createRoleFilter('circle'),
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': ['get', 'radius'],
        'circle-stroke-color': COLORS.white,
        'circle-stroke-width': 2,
      },
    },
  ];
}

/** Features supply `text`, `anchor` and `priority`. A label that collides with a lower priority hides. */
function createLabelLayer(source: MapSourceId): MapLayer {
  return {
    id: `${source}-text`,
    source,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'text'],
      'text-font': ['Roboto Bold', 'Arial Unicode MS Bold'],
      'text-size': 13,
      'text-max-width': 14,
      'text-anchor': ['get', 'anchor'],
      'text-radial-offset': 1.1,
      'symbol-sort-key': ['get', 'priority'],
    },
    paint: { 'text-color': COLORS.white, 'text-halo-color': COLORS.ink, 'text-halo-width': 1.5 },
  };
}

/** The one layer list of both maps, from bottom to top. */
export const MAP_LAYERS: MapLayer[] = [
  ...createShapeLayers('saved', 2.5, 0.35),
  ...createShapeLayers('active', 3.5, 0.28),
  createLabelLayer('savedLabels'),
  createLabelLayer('activeLabels'),
  ...createShapeLayers('location', 1, 0.2),
];
