import { useEffect, useMemo, useState } from 'react';

import { isDetailCurrent, needsLevelOfDetail } from '@/src/maps/sources/levelOfDetail';
import type { Shape } from '@/src/types/geometry';
import type { Camera } from '@/src/types/settings';

import { useMapController } from './mapHooks';

/** The camera for which a large library's shapes are reduced; null for a library that is sent whole. */
export function useDetailCamera(shapes: Shape[], initialCamera: Camera): Camera | null {
  const { state } = useMapController();
  const [detailCamera, setDetailCamera] = useState(initialCamera);
  const isNeeded = useMemo(() => needsLevelOfDetail(shapes), [shapes]);
  useEffect(
    () =>
      state.subscribe(() => {
        const { camera } = state.getValue();
        if (!isDetailCurrent(detailCamera, camera)) setDetailCamera(camera);
      }),
    [state, detailCamera],
  );
  return isNeeded ? detailCamera : null;
}
