import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { createLocationAccess } from './locationAccess';

// The background permission functions are absent, so a call fails here as it does on Android.
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { ...DENIED_ONCE, canAskAgain: false };

beforeEach(() => {
  jest.resetAllMocks();
  hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }, true],
  ['denied', BLOCKED, true],
  ['granted', { ...GRANTED, android: { accuracy: 'fine' } }, true],
  ['granted', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }, true],
  ['approximate', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, true],
  ['servicesOff', GRANTED, false],
  ['servicesOff', BLOCKED, false],
])(
  'access is %s for permission=%j servicesEnabled=%p',
  async (expectedAccess, permission, areServicesEnabled) => {
    getForegroundPermissionsAsync.mockResolvedValue(permission);
    requestForegroundPermissionsAsync.mockResolvedValue(permission);
    hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    const { getAccess, requestAccess } = createLocationAccess();

    expect(await getAccess()).toBe(expectedAccess);
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await requestAccess()).toBe(expectedAccess);
  },
);

test('an expired one-time grant is undetermined until the user refuses the prompt', async () => {
  getForegroundPermissionsAsync.mockResolvedValue(DENIED_ONCE);
  requestForegroundPermissionsAsync.mockResolvedValue(DENIED_ONCE);
  const { getAccess, requestAccess } = createLocationAccess();

  expect(await getAccess()).toBe('undetermined');
  expect(await requestAccess()).toBe('denied');
  expect(await getAccess()).toBe('denied');
});
