import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  type LocationOptions,
  type LocationTaskOptions,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { COLORS } from '@/src/styles/tokens';
import type { LocationProvider } from '@/src/types/services';

import { convertLocationToFix } from './convertLocationToFix';
import { createLocationAccess } from './locationAccess';
import { LOCATION_TASK_NAME } from './locationTask';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

const WATCHER_OPTIONS: LocationOptions = {
  // On Android each lower accuracy level implies a distance filter of 25 m or more.
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog offers network positioning, and declining it rejects the watcher although GPS works.
  mayShowUserSettingsDialog: false,
};

function buildTaskOptions(notificationTitle: string, notificationBody: string): LocationTaskOptions {
  return {
    ...WATCHER_OPTIONS,
    activityType: ActivityType.OtherNavigation,
    // The native iOS default is true, contrary to the documentation.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With a foreground service, Android needs no background location permission.
    foregroundService: {
      notificationTitle,
      notificationBody,
      notificationColor: COLORS.primary,
      killServiceOnDestroy: false,
    },
  };
}

/** Resolves to true only when a prompt was needed and the user granted the permission. */
async function promptForNotificationPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return false;
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  if (await PermissionsAndroid.check(permission)) return false;
  return (await PermissionsAndroid.request(permission)) === 'granted';
}

/** The caller serializes `startTracking` and `stopTracking`. */
export function createLocationService(): LocationProvider {
  let isTracking = false;
  let isFirstStart = true;

  return {
    ...createLocationAccess(),
    async watchFixes(onFix) {
      const subscription = await watchPositionAsync(WATCHER_OPTIONS, (location) =>
        onFix(convertLocationToFix(location)),
      );
      return () => subscription.remove();
    },
    async startTracking({ title, body }) {
      const startTask = (): Promise<void> =>
        startLocationUpdatesAsync(LOCATION_TASK_NAME, buildTaskOptions(title, body));
      // A registered task is started again, because a restored one can lack its foreground service.
      await startTask();
      isTracking = true;
      if (!isFirstStart) return;
      isFirstStart = false;
      // The prompt follows the start because it pauses the activity, and Android then rejects a start.
      // Starting again posts the notification that Android suppressed.
      promptForNotificationPermission()
        .then((isNewlyGranted) => (isNewlyGranted && isTracking ? startTask() : undefined))
        .catch((error: unknown) => console.warn('Posting the recording notification failed.', error));
    },
    async stopTracking() {
      isTracking = false;
      // Stopping an unregistered task rejects.
      if (await hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
