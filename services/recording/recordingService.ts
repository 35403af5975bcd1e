import { MAX_POINT_COUNT, MIN_POINT_COUNTS } from '@/src/constants/limits';
import { computeElapsedMs } from '@/src/domain/recording/gpsSession';

import type { CommandContext } from '../commandContext';
import { CommandError, createFailureHandler } from '../commandErrors';
import { requireDraft } from './draftService';
import type { LocationMonitor } from './locationMonitor';
import type { Recorder } from './recorder';
import type { TrackingTask } from './trackingTask';

/** The user's commands for the draft's GPS session. */
export type RecordingService = {
  /** Start, Resume and "Keep walking". */
  startRecording: () => Promise<void>;
  pauseRecording: () => void;
  /** With too few points it throws, and the session continues unchanged. */
  finishRecording: () => void;
  getElapsedMs: () => number;
};

export function createRecordingService(
  { services: { clock }, store }: CommandContext,
  recorder: Recorder,
  monitor: LocationMonitor,
  task: TrackingTask,
): RecordingService {
  let commandCount = 0;
  const getPointCount = (): number => recorder.state.getValue().track?.pointCount ?? 0;

  // A task that lost its permission or location services delivers nothing until it is started again.
  let previousAccess = monitor.status.getValue().access;
  monitor.status.subscribe(() => {
    const { access } = monitor.status.getValue();
    if (access === 'granted' && previousAccess !== 'granted' && recorder.isRecording()) {
      task.startTask().catch(() => recorder.pauseSession('interruption'));
    }
    previousAccess = access;
  });

  return {
    async startRecording() {
      const commandNumber = ++commandCount;
      const draft = requireDraft(store);
      if (draft.type === 'marker')
        throw new Error('startRecording requires a draft of type area or distance.');
      if (getPointCount() >= MAX_POINT_COUNT) throw new CommandError('tooManyPoints');
      if ((await monitor.requestAccess()) !== 'granted') throw new CommandError('locationUnavailable');
      if (!draft.isRepairEnabled)
        store.commitChanges({ draft: { ...requireDraft(store), isRepairEnabled: true } });
      await task
        .startTask(() => {
          // The user can finish, leave or discard while the system shows its prompts.
          if (commandNumber === commandCount && store.getState().draft?.id === draft.id)
            recorder.startSession(draft);
        })
        .catch(createFailureHandler('trackingFailed'))
        .finally(task.stopTaskUnlessRecording);
    },
    pauseRecording() {
      commandCount++;
      recorder.pauseSession('user');
    },
    finishRecording() {
      const minPointCount = MIN_POINT_COUNTS[requireDraft(store).type];
      if (getPointCount() < minPointCount) {
        throw new CommandError('walkTooShort', { minPointCount, pointCount: getPointCount() });
      }
      commandCount++;
      recorder.finishSession();
    },
    getElapsedMs() {
      const { session } = recorder.state.getValue();
      return session ? computeElapsedMs(session, clock.getTimeMs()) : 0;
    },
  };
}
