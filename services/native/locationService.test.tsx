import {
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { PermissionsAndroid } from 'react-native';

import { flushPromises, setPlatform } from '@/test/native/platform';

import { createLocationService } from './locationService';

jest.mock('expo-location');

const BEST_FOR_NAVIGATION = 6;
const OTHER_NAVIGATION = 4;
const NOTIFICATION = { title: 'Recording', body: 'Your walk is being recorded.' };
const EXPECTED_WATCHER_OPTIONS = {
  accuracy: BEST_FOR_NAVIGATION,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

let isTaskRegistered;
let location;

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
  isTaskRegistered = false;
  hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskRegistered);
  startLocationUpdatesAsync.mockImplementation(async () => {
    isTaskRegistered = true;
  });
  stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!isTaskRegistered) throw new Error('Task not found.');
    isTaskRegistered = false;
  });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  location = createLocationService();
});

test('the watcher reports a fix per second without a distance filter until it is unsubscribed', async () => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValue(subscription);
  const onFix = jest.fn();
  const unsubscribe = await location.watchFixes(onFix);
  const [options, emitLocation] = watchPositionAsync.mock.lastCall;
  expect(options).toEqual(EXPECTED_WATCHER_OPTIONS);

  emitLocation({ coords: { latitude: 1, longitude: 2, accuracy: 3, speed: 4 }, timestamp: 5 });
  expect(onFix).toHaveBeenCalledWith({ lat: 1, lon: 2, accuracyM: 3, speedMps: 4, timestampMs: 5 });
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('the task starts as a foreground service that neither defers nor pauses', async () => {
  await location.startTracking(NOTIFICATION);
  expect(startLocationUpdatesAsync).toHaveBeenCalledWith('plotpace-location', {
    ...EXPECTED_WATCHER_OPTIONS,
    activityType: OTHER_NAVIGATION,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: NOTIFICATION.title,
      notificationBody: NOTIFICATION.body,
      notificationColor: '#2563eb',
      killServiceOnDestroy: false,
    },
  });
});

test('a task restored by the system is started again', async () => {
  isTaskRegistered = true;
  await location.startTracking(NOTIFICATION);
  expect(startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('stopping resolves when the task is not registered', async () => {
  await expect(location.stopTracking()).resolves.toBeUndefined();
});

test('stopping unregisters a task restored by the system', async () => {
  isTaskRegistered = true;
  await location.stopTracking();
  expect(isTaskRegistered).toBe(false);
});

test('a rejected start is reported', async () => {
  startLocationUpdatesAsync.mockRejectedValueOnce(new Error('The app is in the background.'));
  await expect(location.startTracking(NOTIFICATION)).rejects.toThrow('background');
});

describe('the notification permission', () => {
  async function startWithOpenPrompt() {
    let resolvePrompt;
    PermissionsAndroid.request.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
    await location.startTracking(NOTIFICATION);
    return async function grantPermission() {
      resolvePrompt('granted');
      await flushPromises();
    };
  }

  test('is requested once per process, and a refusal does not stop the task', async () => {
    await location.startTracking(NOTIFICATION);
    await location.startTracking(NOTIFICATION);
    await flushPromises();
    expect(PermissionsAndroid.request.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
    expect(isTaskRegistered).toBe(true);
  });

  test.each([
    ['android', 32],
    ['ios', '26.0'],
  ])('is not requested on %s %s', async (operatingSystem, version) => {
    setPlatform(operatingSystem, version);
    await location.startTracking(NOTIFICATION);
    await flushPromises();
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  test('does not delay the task, and a grant posts the notification again', async () => {
    const grantPermission = await startWithOpenPrompt();
    expect(isTaskRegistered).toBe(true);
    await grantPermission();
    expect(startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test('does not restart a stopped task when it is granted late', async () => {
    const grantPermission = await startWithOpenPrompt();
    await location.stopTracking();
    await grantPermission();
    expect(isTaskRegistered).toBe(false);
  });
});
