import type { Coordinate } from './geometry';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const AREA_UNITS = ['m2', 'ha', 'km2', 'ft2', 'acre', 'mi2'] as const;
export const LENGTH_UNITS = ['m', 'km', 'ft', 'mi'] as const;
export const MAP_STYLES = ['land', 'field', 'terrain'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type AreaUnit = (typeof AREA_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type MapStyle = (typeof MAP_STYLES)[number];

export type DisplayUnits = { areaUnit: AreaUnit; lengthUnit: LengthUnit };
export type Settings = DisplayUnits & { unitSystem: UnitSystem; mapStyle: MapStyle };

/** A north-up Web Mercator camera. The world is `512 * 2 ** zoom` pixels wide. */
export type Camera = { center: Coordinate; zoom: number };
