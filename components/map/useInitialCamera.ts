import { useEffect, useState } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { WORLD_CAMERA } from '@/src/constants/map';
import type { Camera } from '@/src/types/settings';

import { useMapController } from './mapHooks';

/** The camera that a map mounts with. A stored camera is kept current, and without one the map finds the user. */
export function useInitialCamera(isCameraStored: boolean): Camera {
  const { store, settings } = useRuntime();
  const { state, updateState, getViewport, handleCameraChange, hasCameraTarget, releaseCamera } =
    useMapController();
  const [initialCamera] = useState(
    () => (isCameraStored && !hasCameraTarget() && store.getState().lastCamera) || getViewport().camera,
  );

  useEffect(() => {
    if (!isCameraStored) return;
    if (!hasCameraTarget()) {
      handleCameraChange(initialCamera, false);
      const isPositioned = store.getState().lastCamera !== null && initialCamera.zoom > WORLD_CAMERA.zoom + 1;
      if (!isPositioned && state.getValue().followMode === 'off') updateState({ followMode: 'once' });
    }
    let storedCamera = initialCamera;
    const storeCamera = (camera: Camera): void => {
      if (camera !== storedCamera) settings.storeCamera(camera);
      storedCamera = camera;
    };
    updateState({ camera: initialCamera });
    const unsubscribe = state.subscribe(() => storeCamera(state.getValue().camera));
    return () => {
      unsubscribe();
      releaseCamera();
    };
  }, [
    isCameraStored,
    initialCamera,
    state,
    store,
    settings,
    updateState,
    handleCameraChange,
    hasCameraTarget,
    releaseCamera,
  ]);
  return initialCamera;
}
