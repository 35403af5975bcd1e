import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';
import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { Device, HapticPattern, Unsubscribe } from '@/src/types/services';

const KEEP_AWAKE_TAG = 'gps-recording';

const HAPTIC_TYPES: Record<HapticPattern, keyof typeof HapticFeedbackTypes> = {
  pointAdded: 'impactLight',
  signalDegraded: 'notificationWarning',
  returnedToStart: 'notificationSuccess',
};

/** iOS reports `inactive` while the app is still visible, for example under a permission prompt. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

function watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe {
  let isInitialStateNeeded = true;
  function reportState({ isInternetReachable }: NetworkState): void {
    isInitialStateNeeded = false;
    onChange(isInternetReachable !== false);
  }

  const subscription = addNetworkStateListener(reportState);
  // Android emits no event on subscription.
  getNetworkStateAsync().then(
    (state) => isInitialStateNeeded && reportState(state),
    (error: unknown) => console.warn('Reading the initial network state failed.', error),
  );
  return () => {
    isInitialStateNeeded = false;
    subscription.remove();
  };
}

export function createDeviceService(): Device {
  return {
    locale: getLocales()[0].languageTag,
    appVersion: Constants.expoConfig?.version ?? '',
    isForeground: () => isForegroundStatus(AppState.currentState),
    watchForeground(onChange) {
      const subscription = AppState.addEventListener('change', (status) =>
        onChange(isForegroundStatus(status)),
      );
      return () => subscription.remove();
    },
    watchConnectivity,
    playHaptic: (pattern) => trigger(HAPTIC_TYPES[pattern]),
    setKeepAwake(isEnabled) {
      const request = isEnabled
        ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : deactivateKeepAwake(KEEP_AWAKE_TAG);
      // Android rejects both calls without an activity, in which case there is no screen to keep on.
      request.catch(() => undefined);
    },
    openSettings: (page) =>
      page === 'locationServices' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
