import { useEffect } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useObservable } from '@/src/hooks/useObservable';

import { useMapController, useMapState } from './mapHooks';

/** Centers the camera on the next fix, or on every fix, as the map's `followMode` says. */
export function useFollowLocation(): void {
  const { centerCamera, updateState } = useMapController();
  const followMode = useMapState('followMode');
  const latestFix = useObservable(useRuntime().location.status, (status) =>
    followMode === 'off' ? null : status.latestFix,
  );
  useEffect(() => {
    if (!latestFix) return;
    centerCamera(latestFix);
    if (followMode === 'once') updateState({ followMode: 'off' });
  }, [latestFix, followMode, centerCamera, updateState]);
}
