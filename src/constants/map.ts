export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;
