import { MAX_POINT_COUNT } from '@/src/constants/limits';
import { isAccurateFix } from '@/src/domain/recording/classifyFix';
import type { ClockOffsetEstimate } from '@/src/domain/recording/clockOffset';
import {
  applyClockOffset,
  closeInterval,
  convertToFixTimeMs,
  getFinalEndMs,
  listTimeRanges,
  openInterval,
} from '@/src/domain/recording/gpsSession';
import {
  getLastRecordedMs,
  pauseForRecovery,
  pauseIfAbandoned,
} from '@/src/domain/recording/inheritedRecording';
import type { Track } from '@/src/domain/recording/track';
import { createTrackBuilder, type TrackBase } from '@/src/domain/recording/trackBuilder';
import type { Draft } from '@/src/types/measurement';
import type { GpsSession, PauseReason, ValidFix } from '@/src/types/recording';
import type { Clock, Database, Unsubscribe } from '@/src/types/services';

import { createObservable, type Observable } from '../observable';
import { getErrorMessage } from '../serviceErrors';
import { createFixJournal, readJournal } from '../storage/fixJournal';

/** Each fix retries a failed write too; the timer covers a pause or a lost signal. */
const WRITE_RETRY_DELAY_MS = 5_000;

type RecorderState = { session: GpsSession | null; track: Track; storageErrorMessage: string | null };

/** The GPS session's state machine. Every method has written the journal when it returns, and none throws. */
export type Recorder = {
  state: Observable<RecorderState>;
  isRecording: () => boolean;
  /** Takes a nonempty delivery in timestamp order. */
  recordFixes: (delivery: ValidFix[]) => void;
  setBase: (base: TrackBase) => void;
  startSession: (draft: Pick<Draft, 'id' | 'type'>) => void;
  pauseSession: (reason: PauseReason) => void;
  finishSession: () => void;
  clearSession: () => void;
  /** Pauses a session that an earlier process left recording. Called once, when the UI opens. */
  recoverSession: () => void;
};

type RecorderOptions = {
  database: Database;
  clock: Clock;
  /** The phone's time at the start of this process. */
  launchTimeMs: number;
  getClockOffset: () => ClockOffsetEstimate | null;
};

export function createRecorder({ database, clock, launchTimeMs, getClockOffset }: RecorderOptions): Recorder {
  const stored = readJournal(database);
  const journal = createFixJournal(database);
  const builder = createTrackBuilder();
  let { session } = stored;
  let cancelRetry: Unsubscribe | undefined;
  let recoveryTimeMs: number | null = null;
  let inheritedLaunch =
    session?.status === 'recording'
      ? { phoneTimeMs: launchTimeMs, lastRecordedMs: getLastRecordedMs(session, stored.fixes) }
      : null;
  if (session) builder.setTimeRanges(listTimeRanges(session));
  stored.fixes.forEach(builder.addFix);
  const state = createObservable<RecorderState>({ session, track: null, storageErrorMessage: null });

  function setSession(nextSession: GpsSession): void {
    if (nextSession === session) return;
    session = nextSession;
    journal.setSession(session);
    builder.setTimeRanges(listTimeRanges(session));
  }

  function stopRecording(activeSession: GpsSession, pauseReason: PauseReason | null): void {
    const end = {
      clock: 'phone',
      timeMs: clock.getTimeMs(),
      minFixTimeMs: builder.listFixes().at(-1)?.timestampMs,
    } as const;
    setSession(
      applyClockOffset(closeInterval(activeSession, end, pauseReason), getClockOffset(), clock.getTimeMs()),
    );
  }

  function applyRecovery(): void {
    if (session && inheritedLaunch && recoveryTimeMs !== null) {
      setSession(pauseForRecovery(session, builder.listFixes(), inheritedLaunch, recoveryTimeMs));
    }
  }

  function commitState(): void {
    if (session?.status === 'recording' && builder.computeTrack()?.pointCount === MAX_POINT_COUNT) {
      stopRecording(session, 'pointLimit');
    }
    cancelRetry?.();
    let storageErrorMessage = null;
    try {
      journal.flushChanges();
    } catch (error) {
      storageErrorMessage = getErrorMessage(error);
      cancelRetry = clock.startTimer(commitState, WRITE_RETRY_DELAY_MS);
    }
    state.setValue({ session, track: builder.computeTrack(), storageErrorMessage });
  }

  return {
    state,
    isRecording: () => session?.status === 'recording',
    recordFixes(delivery) {
      if (session) {
        setSession(applyClockOffset(session, getClockOffset(), clock.getTimeMs()));
        if (inheritedLaunch && session.status === 'recording') {
          setSession(pauseIfAbandoned(session, builder.listFixes(), delivery));
        }
        // Fixes that the system queued before this launch can arrive after the UI has paused the walk.
        const queuedEndMs = inheritedLaunch
          ? convertToFixTimeMs(session, { clock: 'phone', timeMs: launchTimeMs })
          : -Infinity;
        const finalEndMs = Math.max(getFinalEndMs(session), queuedEndMs);
        journal.addFixes(
          delivery.filter(
            (fix) => fix.timestampMs <= finalEndMs && isAccurateFix(fix) && builder.addFix(fix),
          ),
        );
        if (delivery[0].timestampMs <= queuedEndMs) applyRecovery();
      }
      commitState();
    },
    setBase(base) {
      builder.setBase(base);
      commitState();
    },
    startSession({ id, type }) {
      if (session?.status === 'recording') return;
      inheritedLaunch = null;
      const idleSession = { draftId: id, measurementType: type, intervals: [], clockOffsetMs: null };
      setSession(openInterval(session ?? idleSession, clock.getTimeMs()));
      commitState();
    },
    pauseSession(reason) {
      if (session?.status === 'recording') stopRecording(session, reason);
      commitState();
    },
    finishSession() {
      if (session) stopRecording(session, null);
      commitState();
    },
    clearSession() {
      if (session) journal.clearJournal();
      session = null;
      inheritedLaunch = null;
      builder.resetBuilder();
      commitState();
    },
    recoverSession() {
      recoveryTimeMs ??= clock.getTimeMs();
      applyRecovery();
      commitState();
    },
  };
}
