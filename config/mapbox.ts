/** A public Mapbox token, inlined at bundle time. Empty when none is configured. */
export const MAPBOX_ACCESS_TOKEN: string = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN?.trim() ?? '';
