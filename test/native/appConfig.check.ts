import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';

import { runNpx } from './runNpx';

let manifest;
let infoPlist;

/** Gradle merges these into the app's manifest. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const manifestPaths = Object.keys(packages)
    .filter(Boolean)
    .map((packageDirectory) => `${packageDirectory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

beforeAll(() => {
  const { modResults } = JSON.parse(runNpx('expo config --type introspect --json'))._internal;
  manifest = modResults.android.manifest;
  infoPlist = modResults.ios.infoPlist;
});

test('Android resolves exactly the permissions that the app needs', async () => {
  const entries = [manifest, ...(await readLibraryManifests())]
    .flatMap((document) => document.manifest['uses-permission'] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'].replace('android.permission.', ''),
      isBlocked: attributes['tools:node'] === 'remove',
    }));
  const permissionNames = new Set(entries.map(({ name }) => name));
  entries.filter(({ isBlocked }) => isBlocked).forEach(({ name }) => permissionNames.delete(name));

  expect([...permissionNames].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('the Android recording notification has its own icon', () => {
  expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)['meta-data']).toContainEqual({
    $: expect.objectContaining({ 'android:name': 'expo.modules.location.foreground_service_icon' }),
  });
});

test('location is the only iOS background mode', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('iOS has exactly the expected usage texts, none of them a library default', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(usageTexts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Plotpace .*screen off/),
    NSLocationAlwaysAndWhenInUseUsageDescription: infoPlist.NSLocationWhenInUseUsageDescription,
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Plotpace .*photos/),
    NSCameraUsageDescription: expect.stringMatching(/^Plotpace does not use/),
    NSMotionUsageDescription: expect.stringMatching(/^Plotpace does not use/),
    // expo-dev-launcher removes this key from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
});
