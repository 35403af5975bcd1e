import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/services/systemClock';
import type { Services } from '@/src/types/services';

import { billingService } from './billingService';
import { openDatabase } from './databaseService';
import { createDeviceService } from './deviceService';
import { fileSharingService } from './fileSharingService';
import { searchPlaces } from './geocoderService';
import { createLocationService } from './locationService';
import { photoLibraryService } from './photoLibraryService';

export function createNativeServices(): Services {
  return {
    openDatabase,
    createId: randomUUID,
    clock: systemClock,
    device: createDeviceService(),
    location: createLocationService(),
    searchPlaces,
    billing: billingService,
    photoLibrary: photoLibraryService,
    fileSharing: fileSharingService,
  };
}
