import { BillingError } from '@/services/serviceErrors';

import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  'production billing rejects %s as unreachable',
  async (methodName) => {
    const request = createNativeServices().billing[methodName]('annual');
    await expect(request).rejects.toBeInstanceOf(BillingError);
    await expect(request).rejects.toHaveProperty('reason', 'unreachable');
  },
);

test('ids come from expo-crypto', () => {
  expect(createNativeServices().createId()).toBe('random-uuid');
});
