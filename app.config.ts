// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { COLORS } from './src/styles/tokens';

const LOCATION_USAGE =
  'Plotpace uses your location to show where you are and to record the boundary or path you walk, even with the screen off.';
const PHOTOS_USAGE = 'Plotpace shows the photos you attach to a measurement. They stay on your device.';
// App Store validation requires a usage text for every linked API, including those that are never called.
const MOTION_USAGE = 'Plotpace does not use your motion or fitness activity.';
const CAMERA_USAGE = 'Plotpace does not use your camera. It attaches photos from your library.';

const APPLICATION_ID = 'com.plotpace.app';

const config: ExpoConfig = {
  name: 'Plotpace',
  slug: 'plotpace',
  scheme: 'plotpace',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: COLORS.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // iPad multitasking overrides `orientation`.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.primary,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs; without this permission the first fix crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_USAGE, cameraPermission: CAMERA_USAGE, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_USAGE,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: COLORS.chrome },
    ],
    // A right-to-left layout swaps `left` and `right`, which would mirror the drag handles but not the map.
    ['expo-localization', { supportsRTL: false }],
    ['expo-status-bar', { style: 'light' }],
    './plugins/withoutBackgroundFetch',
  ],
};

export default config;
