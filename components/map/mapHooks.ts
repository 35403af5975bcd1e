import { createContext, useEffect, useEffectEvent, useLayoutEffect, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/screens/contexts/useRequiredContext';
import { NO_FEATURES } from '@/src/maps/sources/features';
import type { Coordinate } from '@/src/types/geometry';
import type { FeatureSet } from '@/src/types/map';

import type { MapController, MapState } from './createMapController';

/** Hooks for the one mode component that a `MapSurface` hosts at a time. */

export const MapControllerContext = createContext<MapController | null>(null);

export function useMapController(): MapController {
  return useRequiredContext(MapControllerContext, 'MapControllerContext');
}

export function useMapState<Key extends keyof MapState>(key: Key): MapState[Key] {
  const { state } = useMapController();
  return useSyncExternalStore(state.subscribe, () => state.getValue()[key]);
}

/** Draws `activeFeatures`, which must be memoized, above the saved shapes. */
export function useActiveFeatures(activeFeatures: FeatureSet): void {
  const { updateState } = useMapController();
  useLayoutEffect(() => {
    updateState({ activeFeatures });
    return () => updateState({ activeFeatures: NO_FEATURES });
  }, [activeFeatures, updateState]);
}

export function useMapTap(onTap: (coordinate: Coordinate, zoom: number) => void): void {
  const { setTapListener, getViewport, releaseCamera } = useMapController();
  const handleTap = useEffectEvent((coordinate: Coordinate) => {
    releaseCamera();
    onTap(coordinate, getViewport().camera.zoom);
  });
  useEffect(() => {
    setTapListener(handleTap);
    return () => setTapListener(null);
  }, [setTapListener]);
}

/** Fits the camera to `points` on mount. Later changes to them leave the camera alone. */
export function useInitialFit(points: Coordinate[], zoomOffset?: number): void {
  const { fitPoints } = useMapController();
  const fitInitialPoints = useEffectEvent(() => {
    if (points.length > 0) fitPoints(points, zoomOffset);
  });
  useLayoutEffect(() => fitInitialPoints(), []);
}
