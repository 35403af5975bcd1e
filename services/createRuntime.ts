import { normalizeDelivery } from '@/src/domain/recording/classifyFix';
import type { Fix } from '@/src/types/recording';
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
    const { recorder, task } = (pipeline ??= openPipeline());
    const delivery = normalizeDelivery(fixes);
    if (delivery.length > 0) {
      monitor.observeFixes(delivery);
      recorder.recordFixes(delivery);
    }
    if (!recorder.isRecording()) await task.stopTaskUnlessRecording();
  }

  async function attemptLoad(): Promise<LoadedRuntime> {
    pipeline ??= openPipeline();
    pipeline.recorder.recoverSession();
    void pipeline.task.stopTaskUnlessRecording();
    return loadRuntime(services, pipeline);
  }

  return {
    ingestFixes,
    loadLibrary: () =>
      (loadedRuntime ??= attemptLoad().catch((error: unknown) => {
        loadedRuntime = undefined;
        throw error;
      })),
  };
}
