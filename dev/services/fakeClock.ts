import type { Clock } from '@/src/types/services';

export type FakeClock = Clock & {
  /** Moves the time forward and runs the timers that fall due, in order. */
  advanceTime: (durationMs: number) => void;
  /** Changes the reported time without running or delaying any timer, as a clock reset does. */
  shiftTime: (offsetMs: number) => void;
};

export function createFakeClock(startMs: number): FakeClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let epochMs = startMs;
  let elapsedMs = 0;
  return {
    getTimeMs: () => epochMs + elapsedMs,
    startTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      while (timers.size > 0) {
        const timer = [...timers].reduce((earliest, other) =>
          other.dueMs < earliest.dueMs ? other : earliest,
        );
        if (timer.dueMs > endMs) break;
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },
    shiftTime(offsetMs) {
      epochMs += offsetMs;
    },
  };
}
