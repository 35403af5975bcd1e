import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { ImageryStatus } from '@/src/types/map';
import type { MapStyle } from '@/src/types/settings';

import { isStyleReachable } from './mapboxStyles';

export const STYLE_TIMEOUT_MS = 8000;
export const RETRY_INTERVAL_MS = 30_000;

type Imagery = { status: ImageryStatus; reportStyleLoaded: () => void; reportStyleFailed: () => void };

/**
 * Tracks the load of `mapStyle`, which is attempted offline too because the SDK may have cached it.
 * Shapes are hidden while a style loads, so the grid is left only once the style is known to be reachable.
 */
export function useImageryStatus(mapStyle: MapStyle, isOnline: boolean, accessToken: string): Imagery {
  const initialStatus = accessToken ? 'loading' : 'unavailable';
  const [status, setStatus] = useState<ImageryStatus>(initialStatus);
  const [requestedStyle, setRequestedStyle] = useState(mapStyle);
  if (requestedStyle !== mapStyle) {
    setRequestedStyle(mapStyle);
    setStatus(initialStatus);
  }

  const applyTransition = useCallback((fromStatus: ImageryStatus, toStatus: ImageryStatus) => {
    setStatus((currentStatus) => (currentStatus === fromStatus ? toStatus : currentStatus));
  }, []);
  // The grid style also reports a load, and a failed tile also reports an error; neither changes the status.
  const reportStyleLoaded = useCallback(() => applyTransition('loading', 'loaded'), [applyTransition]);
  const reportStyleFailed = useCallback(() => applyTransition('loading', 'unavailable'), [applyTransition]);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timerId = setTimeout(reportStyleFailed, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [status, mapStyle, reportStyleFailed]);

  const retryStyle = useEffectEvent(() => {
    if (status !== 'unavailable') return;
    void isStyleReachable(mapStyle, accessToken).then((isReachable) => {
      if (isReachable) applyTransition('unavailable', 'loading');
    });
  });
  useEffect(() => {
    if (!isOnline || !accessToken) return undefined;
    retryStyle();
    // A weak connection can recover without a change of `isOnline`.
    const timerId = setInterval(() => retryStyle(), RETRY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isOnline, accessToken]);

  return { status, reportStyleLoaded, reportStyleFailed };
}
