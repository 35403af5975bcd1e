import type { GpsSession, ValidFix } from '@/src/types/recording';

import { isAccurateFix } from './classifyFix';
import { GAP_DURATION_MS } from './findGaps';
import { convertToFixTimeMs, listTimeRanges } from './gpsSession';

/** Rules for a session that was recording when this process started, so its own process was killed. */

const ABANDONMENT_TIMEOUT_MS = 15 * 60_000;

/** When the UI opens this soon after the process starts, the user started it and not the location task. */
const USER_LAUNCH_WINDOW_MS = 30_000;

/** The last time reached from `startMs` through `fixes` without a silence longer than `maxSilenceMs`. */
function findSequenceEndMs(fixes: readonly ValidFix[], startMs: number, maxSilenceMs: number): number {
  let endMs = startMs;
  for (const { timestampMs } of fixes) {
    if (timestampMs - endMs > maxSilenceMs) break;
    endMs = Math.max(endMs, timestampMs);
  }
  return endMs;
}

/** The time of the last fix of the latest interval, or the interval's start when it has none. */
export function getLastRecordedMs(session: GpsSession, fixes: readonly ValidFix[]): number {
  return Math.max(
    ...listTimeRanges(session).map((range) => range.startMs),
    fixes.at(-1)?.timestampMs ?? -Infinity,
  );
}

function interruptSession(session: GpsSession, endMs: number): GpsSession {
  const intervals = [...session.intervals];
  intervals[intervals.length - 1] = {
    start: intervals[intervals.length - 1].start,
    end: { clock: 'fix', timeMs: endMs },
  };
  return { ...session, status: 'paused', pauseReason: 'interruption', intervals };
}

/** Pauses at the last fix when `delivery` shows that 15 minutes passed without a usable one. */
export function pauseIfAbandoned(
  session: GpsSession,
  fixes: readonly ValidFix[],
  delivery: ValidFix[],
): GpsSession {
  const endMs = findSequenceEndMs(
    delivery.filter(isAccurateFix),
    getLastRecordedMs(session, fixes),
    ABANDONMENT_TIMEOUT_MS,
  );
  const isAbandoned = delivery[delivery.length - 1].timestampMs - endMs > ABANDONMENT_TIMEOUT_MS;
  return isAbandoned ? interruptSession(session, endMs) : session;
}

/**
 * Pauses when the UI opens. After a launch by the user, a fix counts only if it was taken before the launch
 * and continues the walk without a gap: the restarted task reports wherever the user is now.
 *
 * @param launch The phone's time at the start of the process, and `getLastRecordedMs` at that time.
 */
export function pauseForRecovery(
  session: GpsSession,
  fixes: readonly ValidFix[],
  launch: { phoneTimeMs: number; lastRecordedMs: number },
  phoneTimeMs: number,
): GpsSession {
  if (phoneTimeMs - launch.phoneTimeMs > USER_LAUNCH_WINDOW_MS) {
    return session.status === 'recording'
      ? interruptSession(session, getLastRecordedMs(session, fixes))
      : session;
  }
  const launchMs = convertToFixTimeMs(session, { clock: 'phone', timeMs: launch.phoneTimeMs });
  const queuedFixes = fixes.filter((fix) => fix.timestampMs < launchMs);
  return interruptSession(session, findSequenceEndMs(queuedFixes, launch.lastRecordedMs, GAP_DURATION_MS));
}
