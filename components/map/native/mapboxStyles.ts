import type { MapStyle } from '@/src/types/settings';

const STYLE_IDS: Record<MapStyle, string> = {
  land: 'mapbox/satellite-v9',
  field: 'mapbox/satellite-streets-v12',
  terrain: 'mapbox/outdoors-v12',
};

export function getStyleUrl(mapStyle: MapStyle): string {
  return `mapbox://styles/${STYLE_IDS[mapStyle]}`;
}

/** Resolves to whether the Styles API serves `mapStyle` to `accessToken`. Never rejects. */
export function isStyleReachable(mapStyle: MapStyle, accessToken: string): Promise<boolean> {
  return fetch(`https://api.mapbox.com/styles/v1/${STYLE_IDS[mapStyle]}?access_token=${accessToken}`).then(
    (response) => response.ok,
    () => false,
  );
}
