import { lruMemoize } from '@reduxjs/toolkit';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';

/** A blank token crashes Android's map view. The grid style loads with any other value. */
const PLACEHOLDER_ACCESS_TOKEN = 'pk.unconfigured';

/** Memoized because `setTelemetryEnabled` allocates a map view on Android, which also needs the token. */
const configureSdk = lruMemoize(async (accessToken: string): Promise<void> => {
  await setAccessToken(accessToken || PLACEHOLDER_ACCESS_TOKEN);
  setTelemetryEnabled(false);
});

/** Returns true once a map view can be mounted. */
export function useMapboxSdk(accessToken: string): boolean {
  const [isConfigured, setIsConfigured] = useState(false);
  useEffect(() => {
    void configureSdk(accessToken).then(() => setIsConfigured(true));
  }, [accessToken]);
  return isConfigured;
}
