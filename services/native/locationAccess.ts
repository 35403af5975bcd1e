import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationAccess } from '@/src/types/recording';
import type { LocationProvider } from '@/src/types/services';

export function createLocationAccess(): Pick<LocationProvider, 'getAccess' | 'requestAccess'> {
  let wasPromptRefused = false;

  async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
    // iOS reports the permission as denied while location services are off.
    if (!(await hasServicesEnabledAsync())) return 'servicesOff';
    // Android reports an expired "Only this time" grant as denied, although it shows the prompt again.
    if (!permission.granted) return permission.canAskAgain && !wasPromptRefused ? 'undetermined' : 'denied';
    const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  }

  return {
    getAccess: async () => resolveAccess(await getForegroundPermissionsAsync()),
    async requestAccess() {
      const permission = await requestForegroundPermissionsAsync();
      wasPromptRefused = permission.status === 'denied';
      return resolveAccess(permission);
    },
  };
}
