import type { LocationAccess } from '@/src/types/recording';
import type { PhotoAccess } from '@/src/types/services';
import { createStoreEntitlement, type FakeStoreAccount } from '@/test/fakeBilling';

/** The simulated phone's state outside the app. It survives a kill. */
export type PhoneState = FakeStoreAccount & {
  locationAccess: LocationAccess;
  photoAccess: PhotoAccess;
  /** How the simulated user answers a permission prompt. */
  promptResponse: 'granted' | 'denied';
  isOnline: boolean;
  isForeground: boolean;
  isDiskFull: boolean;
  isTaskRegistered: boolean;
  pickedPhotoCount: number;
  /** Photos numbered up to this one are deleted from the photo library. */
  deletedPhotoCount: number;
};

export function createPhoneState(): PhoneState {
  return {
    entitlement: createStoreEntitlement('free', 0),
    storeBehavior: 'normal',
    locationAccess: 'granted',
    photoAccess: 'undetermined',
    promptResponse: 'granted',
    isOnline: true,
    isForeground: true,
    isDiskFull: false,
    isTaskRegistered: false,
    pickedPhotoCount: 0,
    deletedPhotoCount: 0,
  };
}
