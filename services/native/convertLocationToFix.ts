import type { LocationObject } from 'expo-location';

import type { Fix } from '@/src/types/recording';

export function convertLocationToFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractional milliseconds, and the fix journal's key is an integer.
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}
