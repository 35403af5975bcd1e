import type { Database, Services } from '@/src/types/services';

import { createCommandContext } from './commandContext';
import { createEntitlementService, type EntitlementService } from './entitlementService';
import { createExportService, type ExportMeasurements } from './exportService';
import { createGroupService, type GroupService } from './groupService';
import { createMeasurementService, type MeasurementService } from './measurementService';
import { createObservable, type Observable } from './observable';
import { createPhotoService, type PhotoService } from './photoService';
import { createDraftService, type DraftService } from './recording/draftService';
import type { LocationMonitor } from './recording/locationMonitor';
import type { Recorder } from './recording/recorder';
import { createRecordingService, type RecordingService } from './recording/recordingService';
import type { TrackingTask } from './recording/trackingTask';
import { createSettingsService, type SettingsService } from './settingsService';
import { openStore, type PersistedStore } from './storage/openStore';

/** The parts that a headless start uses too. */
export type RecordingPipeline = {
  database: Database;
  monitor: LocationMonitor;
  recorder: Recorder;
  task: TrackingTask;
};

/** All state and commands of the app. It exists only after a successful load. */
export type LoadedRuntime = {
  services: Services;
  store: PersistedStore;
  connectivity: Observable<{ isOnline: boolean }>;
  location: LocationMonitor;
  drafts: DraftService;
  recording: RecordingService;
  measurements: MeasurementService;
  groups: GroupService;
  photos: PhotoService;
  entitlement: EntitlementService;
  settings: SettingsService;
  exportMeasurements: ExportMeasurements;
};

export async function loadRuntime(
  services: Services,
  { database, monitor, recorder, task }: RecordingPipeline,
): Promise<LoadedRuntime> {
  const store = await openStore(database);
  const context = createCommandContext(services, store);
  const connectivity = createObservable({ isOnline: true });
  const runtime: LoadedRuntime = {
    services,
    store,
    connectivity,
    location: monitor,
    drafts: createDraftService(context, recorder),
    recording: createRecordingService(context, recorder, monitor, task),
    measurements: createMeasurementService(context),
    groups: createGroupService(context),
    photos: createPhotoService(context),
    entitlement: createEntitlementService(context),
    settings: createSettingsService(context),
    exportMeasurements: createExportService(context),
  };

  services.device.watchConnectivity((isOnline) => connectivity.setValue({ isOnline }));
  services.device.watchForeground((isForeground) => {
    if (isForeground) void runtime.entitlement.refreshEntitlement();
  });
  void runtime.entitlement.refreshEntitlement();
  void runtime.photos.deleteUnreferencedCopies();
  return runtime;
}
