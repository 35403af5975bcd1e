import type { Feature, FeatureCollection } from 'geojson';

import type { Camera } from './settings';

/**
 * In drawing order. `saved` is the library, `active` is the shape being drawn, walked or previewed, and `location` is the
 * user's position. Text has its own sources because it needs glyphs, which a map can lack offline.
 */
export const MAP_SOURCE_IDS = ['saved', 'active', 'savedLabels', 'activeLabels', 'location'] as const;

export type MapSourceId = (typeof MAP_SOURCE_IDS)[number];
export type MapSources = Record<MapSourceId, FeatureCollection>;

/** `unavailable` means that the map shows the blank grid. */
export type ImageryStatus = 'loading' | 'loaded' | 'unavailable';

export type Size = { width: number; height: number };
export type Insets = { top: number; right: number; bottom: number; left: number };

/** What the user sees of the map. */
export type Viewport = { camera: Camera; size: Size };

/** The features of a source and of its label source. */
export type FeatureSet = { shapes: Feature[]; labels: Feature[] };
