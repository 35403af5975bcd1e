import type { Coordinate, MeasurementType, Point } from './geometry';

/** A location report as the device delivers it; nothing is validated yet. */
export type Fix = Coordinate & {
  /** An integer in the fixes' clock, which can differ from the phone's clock. */
  timestampMs: number;
  accuracyM: number | null;
  speedMps: number | null;
};

export type ValidFix = Fix & { accuracyM: number };

export type GpsSessionStatus = 'idle' | 'recording' | 'paused' | 'finished';

/** `interruption` is a process that was killed while recording. */
export type PauseReason = 'user' | 'interruption' | 'pointLimit';

export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'servicesOff' | 'granted';

export type SignalStatus = 'waiting' | 'good' | 'weak' | 'lost';

export type RingRepair = {
  /** The repaired open ring. */
  points: Point[];
  /** The small loops that were removed, as open rings. */
  removedLoops: Coordinate[][];
  /** The total area of `removedLoops`. */
  removedAreaM2: number;
  /** The ending that passed the start and was cut off; empty when there was none. */
  removedEnding: Coordinate[];
};

/** An edge of a recorded shape that was not walked. */
export type Gap = { start: Coordinate; end: Coordinate; lengthM: number };

/** A bound starts in the phone's clock and moves to the fixes' clock once their offset is confirmed. */
export type IntervalBound = {
  clock: 'phone' | 'fix';
  timeMs: number;
  /** The last fix before an end in the phone's clock. No change of offset moves the end before it. */
  minFixTimeMs?: number;
};

/** From Start or Resume to Pause or Finish. `end` is null while recording. */
type RecordingInterval = { start: IntervalBound; end: IntervalBound | null };

export type GpsSessionProgress = {
  status: Exclude<GpsSessionStatus, 'idle'>;
  pauseReason: PauseReason | null;
  intervals: RecordingInterval[];
  /** The phone's clock minus the fixes' clock; null before the first fix. */
  clockOffsetMs: number | null;
};

export type GpsSession = GpsSessionProgress & { draftId: string; measurementType: MeasurementType };
