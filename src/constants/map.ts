import type { Camera } from '@/src/types/settings';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;

/** A hectare fills about half of a phone's width. */
export const FIELD_ZOOM = 16.5;

export const WORLD_CAMERA: Camera = { center: { lat: 25, lon: 10 }, zoom: MIN_ZOOM };
