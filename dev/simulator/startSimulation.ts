import type { Fix } from '@/src/types/recording';

import { hasFinishedLaps, simulateFix, type SimulatorState } from './gpsSimulator';
import type { FakeClock } from '../services/fakeClock';
import type { PhoneState } from '../services/phoneState';

const TICK_INTERVAL_MS = 250;
const FIX_INTERVAL_MS = 1_000;

/** A tab that the browser suspended does not replay the time that it missed. */
const MAX_TICK_DURATION_MS = 2_000;

/** Runs the clock and the GPS. The simulated user walks around a field whenever the location task runs. */
export function startSimulation(
  clock: FakeClock,
  phone: PhoneState,
  simulator: SimulatorState,
  deliverFix: (fix: Fix) => void,
): void {
  let previousTickMs = Date.now();
  let timeUntilFixMs = 0;
  setInterval(() => {
    const isWalking = (): boolean =>
      phone.isTaskRegistered && !simulator.isStandingStill && !hasFinishedLaps(simulator);
    let remainingMs =
      Math.min(MAX_TICK_DURATION_MS, Date.now() - previousTickMs) *
      Math.min(simulator.timeScale, isWalking() ? Infinity : 1);
    previousTickMs = Date.now();
    while (remainingMs >= timeUntilFixMs) {
      clock.advanceTime(timeUntilFixMs);
      remainingMs -= timeUntilFixMs;
      timeUntilFixMs = FIX_INTERVAL_MS;
      const fix = simulateFix(simulator, isWalking(), clock.getTimeMs());
      if (simulator.signal !== 'none') deliverFix(fix);
    }
    clock.advanceTime(remainingMs);
    timeUntilFixMs -= remainingMs;
  }, TICK_INTERVAL_MS);
}
