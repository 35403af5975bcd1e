import { createContext } from 'react';

import type { MapViewComponent } from '@/components/map/mapViewContract';
import type { Camera } from '@/src/types/settings';

import { useRequiredContext } from './useRequiredContext';

/** `defaultCamera` is what a fresh install shows until the user's position is known. */
export type MapProvider = { MapView: MapViewComponent; defaultCamera: Camera };

export const MapProviderContext = createContext<MapProvider | null>(null);

export function useMapProvider(): MapProvider {
  return useRequiredContext(MapProviderContext, 'MapProviderContext');
}
