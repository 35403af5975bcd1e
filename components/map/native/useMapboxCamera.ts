import type { Camera as MapboxCamera, CameraStop } from '@rnmapbox/maps';
import { type Ref, type RefObject, useCallback, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewHandle, MapViewProps } from '@/components/map/mapViewContract';
import type { Camera } from '@/src/types/settings';

type CameraControl = {
  cameraRef: RefObject<MapboxCamera | null>;
  initialStop: CameraStop;
  /** Applies the last move requested so far, and every later move immediately. */
  reportMapReady: () => void;
};

function buildCameraStop({ center, zoom }: Camera, durationMs: number): CameraStop {
  return {
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom,
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
    animationDuration: durationMs,
  };
}

export function useMapboxCamera(
  handleRef: Ref<MapViewHandle>,
  initialCamera: Camera,
  onCameraChange: MapViewProps['onCameraChange'],
): CameraControl {
  const [initialStop] = useState(() => buildCameraStop(initialCamera, 0));
  const cameraRef = useRef<MapboxCamera>(null);
  const isMapReadyRef = useRef(false);
  const pendingCameraRef = useRef<Camera>(null);

  useImperativeHandle(
    handleRef,
    () => ({
      moveCamera(camera, durationMs) {
        if (isMapReadyRef.current) cameraRef.current?.setCamera(buildCameraStop(camera, durationMs));
        else pendingCameraRef.current = camera;
      },
    }),
    [],
  );

  const reportMapReady = useCallback(() => {
    isMapReadyRef.current = true;
    const pendingCamera = pendingCameraRef.current;
    if (!pendingCamera) return;
    pendingCameraRef.current = null;
    cameraRef.current?.setCamera(buildCameraStop(pendingCamera, 0));
    // iOS subscribes to camera events asynchronously, and can drop the only event of this move.
    onCameraChange(pendingCamera, false);
  }, [onCameraChange]);

  return { cameraRef, initialStop, reportMapReady };
}
