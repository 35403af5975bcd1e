import { GRID_LAYER, GRID_STYLE } from '@/src/maps/gridStyle';
import type { MapStyle } from '@/src/types/settings';
import type { FilterSpecification, LayerSpecification, StyleImageInterface } from 'maplibre-gl';

export type BaseMap = MapStyle | 'grid';

const PATTERN_SIZE = 16;

// prettier-ignore
const CROP_COLORS = [[86, 107, 66], [63, 88, 55], [125, 117, 80], [106, 90, 66], [103, 116, 67], [139, 125, 88]];

/** A crop's furrows, as a tileable image. */
export function createCropPattern(cropIndex: number): Pick<StyleImageInterface, 'width' | 'height' | 'data'> {
  const data = new Uint8Array(PATTERN_SIZE ** 2 * 4);
  for (let pixel = 0; pixel < PATTERN_SIZE ** 2; pixel++) {
    const [x, y] = [pixel % PATTERN_SIZE, Math.floor(pixel / PATTERN_SIZE)];
    const shade = 1 - 0.035 * Math.sin((Math.PI * [x, y, x + y][cropIndex % 3]) / 4);
    data.set([...CROP_COLORS[cropIndex].map((channel) => channel * shade), 255], pixel * 4);
  }
  return { width: PATTERN_SIZE, height: PATTERN_SIZE, data };
}

function selectKind(kind: string): { source: string; filter: FilterSpecification } {
  return { source: 'farmland', filter: ['==', ['get', 'kind'], kind] };
}

/** Every base layer, with the base maps that show it. */
export const BASE_LAYERS: [BaseMap[], LayerSpecification][] = [
  [['land', 'field'], { id: 'ground', type: 'background', paint: { 'background-color': '#566b42' } }],
  [
    ['land', 'field'],
    {
      id: 'crops',
      type: 'fill',
      ...selectKind('field'),
      paint: { 'fill-pattern': ['concat', 'crop-', ['get', 'crop']], 'fill-antialias': false },
    },
  ],
  [
    ['land', 'field'],
    {
      id: 'hedges',
      type: 'line',
      ...selectKind('field'),
      paint: {
        'line-color': '#2c3d26',
        'line-width': ['interpolate', ['exponential', 2], ['zoom'], 13, 0.5, 19, 12],
      },
    },
  ],
  [['terrain'], { id: 'paper', type: 'background', paint: { 'background-color': '#e9eed8' } }],
  [
    ['terrain'],
    {
      id: 'cover',
      type: 'fill',
      ...selectKind('field'),
      paint: {
        'fill-color': ['match', ['get', 'crop'], 1, '#c4dca8', 0, '#dbe8c0', '#eef0dc'],
        'fill-outline-color': '#c5cdb0',
      },
    },
  ],
  [
    ['terrain'],
    {
      id: 'contours',
      type: 'line',
      ...selectKind('contour'),
      paint: { 'line-color': '#b3946a', 'line-width': 1 },
    },
  ],
  [
    ['field', 'terrain'],
    {
      id: 'roads',
      type: 'line',
      ...selectKind('road'),
      paint: {
        'line-color': '#bdb398',
        'line-width': ['interpolate', ['exponential', 2], ['zoom'], 13, 2, 19, 30],
      },
    },
  ],
  [
    ['field', 'terrain'],
    {
      id: 'road-names',
      type: 'symbol',
      ...selectKind('road'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 600,
        'text-field': ['get', 'name'],
        'text-font': ['Roboto'],
        'text-size': 11,
      },
      paint: { 'text-color': '#3d382b', 'text-halo-color': '#e5dfcc', 'text-halo-width': 1 },
    },
  ],
  [['grid'], GRID_STYLE.layers[0]],
  [['grid'], GRID_LAYER],
];
