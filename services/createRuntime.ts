import { normalizeDelivery } from '@/src/domain/recording/classifyFix';
import { createTimestampGuard } from '@/src/domain/recording/timestampGuard';
import type { Fix, ValidFix } from '@/src/types/recording';
import type { Database, Services } from '@/src/types/services';

import { loadRuntime, type LoadedRuntime, type RecordingPipeline } from './loadRuntime';
import { connectHaptics } from './recording/connectHaptics';
import { createLocationMonitor } from './recording/locationMonitor';
import { createRecorder } from './recording/recorder';
import { createTrackingTask } from './recording/trackingTask';
import { migrateSchema } from './storage/migrateSchema';

export type Runtime = {
  /** Stores the fixes before its first `await`. It needs no timer, React tree or loaded library. */
  ingestFixes: (fixes: Fix[]) => Promise<void>;
  /** Loads the library for the UI, once. After a rejection nothing is written and a new call retries. */
  loadLibrary: () => Promise<LoadedRuntime>;
};

/** An entry point calls this at module scope. It touches storage only on first use. */
export function createRuntime(services: Services): Runtime {
  const { clock, device } = services;
  const launchTimeMs = clock.getTimeMs();
  const monitor = createLocationMonitor(services, (fix) => void ingestFixes([fix]));
  const guardTimestamps = createTimestampGuard();
  const pendingDeliveries: ValidFix[][] = [];
  let database: Database | undefined;
  let pipeline: RecordingPipeline | undefined;
  let loadedRuntime: Promise<LoadedRuntime> | undefined;

  function openPipeline(): RecordingPipeline {
    database ??= services.openDatabase();
    migrateSchema(database);
    const recorder = createRecorder({
      database,
      clock,
      launchTimeMs,
      getClockOffset: monitor.getClockOffset,
    });
    const task = createTrackingTask(services, recorder.isRecording);
    recorder.state.subscribe(() => {
      if (!recorder.isRecording()) void task.stopTaskUnlessRecording();
    });
    connectHaptics(device, recorder, monitor);
    return { database, monitor, recorder, task };
  }

  async function ingestFixes(fixes: Fix[]): Promise<void> {
    const validFixes = normalizeDelivery(fixes);
    const delivery = validFixes.length > 0 ? guardTimestamps(validFixes, clock.getTimeMs()) : [];
    if (delivery.length > 0) {
      monitor.observeFixes(delivery);
      pendingDeliveries.push(delivery);
    }
    const { recorder, task } = recordPendingDeliveries();
    if (!recorder.isRecording()) await task.stopTaskUnlessRecording();
  }

  /** When storage cannot be opened it throws, and the deliveries wait for the next call. */
  function recordPendingDeliveries(): RecordingPipeline {
    pipeline ??= openPipeline();
    pendingDeliveries.splice(0).forEach(pipeline.recorder.recordFixes);
    return pipeline;
  }

  async function attemptLoad(): Promise<LoadedRuntime> {
    const openedPipeline = recordPendingDeliveries();
    openedPipeline.recorder.recoverSession();
    void openedPipeline.task.stopTaskUnlessRecording();
    return loadRuntime(services, openedPipeline);
  }

  return {
    ingestFixes,
    loadLibrary: () =>
      (loadedRuntime ??= attemptLoad().catch((error: unknown) => {
        loadedRuntime = undefined;
        // With no recorder, nothing else would stop a task that the system restarted.
        if (!pipeline) services.location.stopTracking().catch(() => undefined);
        throw error;
      })),
  };
}
