import type { MeasurementType } from '@/src/types/geometry';

export const MIN_POINT_COUNTS: Record<MeasurementType, number> = { area: 3, distance: 2, marker: 1 };
export const MAX_POINT_COUNT = 20_000;

/** An area's vertices lie within this distance of its first vertex, which keeps planar tests valid. */
export const MAX_AREA_EXTENT_M = 2_000_000;

/** Boundaries this close touch, and a ring this narrow encloses no area. */
export const TOUCH_TOLERANCE_M = 0.05;

export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_GROUP_NAME_LENGTH = 40;

export const FREE_MEASUREMENT_LIMIT = 3;

export const MAX_FIX_ACCURACY_M = 20;
