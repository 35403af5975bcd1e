import { translate } from '@/src/i18n/translate';
import type { Services } from '@/src/types/services';

/** The background location task and keep-awake. Calls run one at a time, in order. */
export type TrackingTask = {
  /** Calls `onStarted` before any later call runs. */
  startTask: (onStarted?: () => void) => Promise<void>;
  /** Never rejects. After a failure the task's next delivery causes another attempt. */
  stopTaskUnlessRecording: () => Promise<void>;
};

export function createTrackingTask({ device, location }: Services, isRecording: () => boolean): TrackingTask {
  // The system restarts the task of an earlier process by itself.
  let mayBeRunning = true;
  let queue = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queue.then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    startTask: (onStarted) =>
      enqueueOperation(async () => {
        mayBeRunning = true;
        await location.startTracking({
          title: translate('recording.notificationTitle'),
          body: translate('recording.notificationBody'),
        });
        device.setKeepAwake(true);
        onStarted?.();
      }),
    stopTaskUnlessRecording() {
      void enqueueOperation(async () => {
        if (isRecording() || !mayBeRunning) return;
        device.setKeepAwake(false);
        await location.stopTracking();
        mayBeRunning = false;
      });
      return queue;
    },
  };
}
