import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { flushPromises, setPlatform } from '@/test/native/platform';

import { createDeviceService } from './deviceService';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-AT' }] }));
jest.mock('expo-network');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

const device = createDeviceService();
const subscription = { remove: jest.fn() };
const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.addEventListener.mockReturnValue(subscription);
  addNetworkStateListener.mockReturnValue(subscription);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
});

test('the locale and app version come from the device', () => {
  expect(device).toMatchObject({ locale: 'de-AT', appVersion: '1.2.3' });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('app state %s maps to isForeground=%p', (status, expectedIsForeground) => {
  const unsubscribe = device.watchForeground(onChange);
  AppState.currentState = status;
  AppState.addEventListener.mock.lastCall[1](status);
  unsubscribe();

  expect(device.isForeground()).toBe(expectedIsForeground);
  expect(onChange.mock.calls).toEqual([[expectedIsForeground]]);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

describe('connectivity', () => {
  const emitOnlineEvent = () => addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: true });

  test('reports the initial state, then each change', async () => {
    device.watchConnectivity(onChange);
    await flushPromises();
    emitOnlineEvent();
    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });

  test('ignores an initial state that resolves after an event', async () => {
    device.watchConnectivity(onChange);
    emitOnlineEvent();
    await flushPromises();
    expect(onChange.mock.calls).toEqual([[true]]);
  });

  test('reports nothing after unsubscribing', async () => {
    device.watchConnectivity(onChange)();
    await flushPromises();
    expect(onChange).not.toHaveBeenCalled();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

test('each haptic pattern is distinct', () => {
  ['pointAdded', 'signalDegraded', 'returnedToStart'].forEach(device.playHaptic);
  expect(trigger.mock.calls.flat()).toEqual(['impactLight', 'notificationWarning', 'notificationSuccess']);
});

test('keep-awake releases the tag that it acquired and handles a rejection', async () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockRejectedValue(new Error('The current activity is no longer available.'));
  device.setKeepAwake(true);
  device.setKeepAwake(false);
  await flushPromises();
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['gps-recording']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['gps-recording']]);
});

test.each([
  ['android', 'locationServices', ['android.settings.LOCATION_SOURCE_SETTINGS']],
  ['android', 'app', []],
  ['ios', 'locationServices', []],
])('%s opens settings page %s with intents=%j', async (operatingSystem, page, expectedIntents) => {
  setPlatform(operatingSystem);
  await device.openSettings(page);
  expect(Linking.sendIntent.mock.calls.flat()).toEqual(expectedIntents);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1 - expectedIntents.length);
});
