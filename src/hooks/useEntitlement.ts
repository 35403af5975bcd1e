import { useEffect, useReducer } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import {
  isActionAllowed,
  isPremiumState,
  resolveEntitlementState,
} from '@/src/domain/entitlement/accessRule';
import { selectMeasurementCount } from '@/src/store/selectors';
import type { EntitlementState, GatedAction } from '@/src/types/entitlement';

import { useAppSelector } from './useAppSelector';

/** A longer timer would overflow its 32-bit delay. */
const MAX_TIMER_DELAY_MS = 24 * 3_600_000;

/** The current state; it changes to `expired` at `expiresAt` without a store request. */
export function useEntitlementState(): EntitlementState {
  const { clock } = useRuntime().services;
  const entitlement = useAppSelector((storedState) => storedState.entitlement);
  const [timerCount, countTimer] = useReducer((count: number) => count + 1, 0);
  const state = resolveEntitlementState(entitlement, clock.getTimeMs());
  const expiresAt = isPremiumState(state) ? entitlement.expiresAt : null;

  useEffect(() => {
    if (expiresAt === null) return;
    return clock.startTimer(
      countTimer,
      Math.min(MAX_TIMER_DELAY_MS, Date.parse(expiresAt) - clock.getTimeMs()),
    );
  }, [clock, expiresAt, timerCount]);
  return state;
}

export function useIsLocked(action: GatedAction): boolean {
  return !isActionAllowed(action, useEntitlementState(), useAppSelector(selectMeasurementCount));
}

/** Runs `onUnlocked` now, or after the user has bought Premium on the Paywall that this opens. */
export function useRunUnlocked(): (action: GatedAction, onUnlocked: () => void) => void {
  const { entitlement } = useRuntime();
  const { runCommand } = useCommandRunner();
  return (action, onUnlocked) =>
    runCommand(() => {
      entitlement.requireAccess(action);
      onUnlocked();
    });
}
