import { Platform } from 'react-native';

/** Sets the platform that an adapter under test sees. */
export function setPlatform(operatingSystem, version = 36) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
