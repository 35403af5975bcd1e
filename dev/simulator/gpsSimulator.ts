import { computePerimeterM } from '@/src/domain/geometry/computePathLengthM';
import type { Fix } from '@/src/types/recording';

import { computeDriftM, sampleRoute } from './sampleRoute';
import { listFieldCorners } from '../map/farmland';

const WALKING_SPEED_MPS = 1.4;
const SPIKE_OFFSET_M = 80;

export const SIMULATED_SIGNALS = ['good', 'weak', 'none'] as const;

/** It survives a kill, as the user's position does. */
export type SimulatorState = {
  signal: (typeof SIMULATED_SIGNALS)[number];
  /** Simulated seconds per real second while walking. Zero stops the clock altogether. */
  timeScale: number;
  isStandingStill: boolean;
  isSpikePending: boolean;
  fieldIndex: number;
  distanceM: number;
  /** The walker stops at the start after this many laps. */
  lapCount: number;
};

export function createSimulatorState(): SimulatorState {
  return {
    signal: 'good',
    timeScale: 10,
    isStandingStill: false,
    isSpikePending: false,
    fieldIndex: 0,
    distanceM: 0,
    lapCount: 1,
  };
}

export function hasFinishedLaps({ fieldIndex, distanceM, lapCount }: SimulatorState): boolean {
  return distanceM + WALKING_SPEED_MPS > lapCount * computePerimeterM(listFieldCorners([fieldIndex, 0]));
}

/** Advances `state` by one second and returns that second's fix. */
export function simulateFix(state: SimulatorState, isWalking: boolean, timestampMs: number): Fix {
  const isWeak = state.signal === 'weak';
  const speedMps = isWalking ? WALKING_SPEED_MPS : 0;
  const [eastM, northM] = computeDriftM(timestampMs / 1_000, isWeak ? 20 : 1);
  const spikeM = state.isSpikePending ? SPIKE_OFFSET_M : 0;
  state.distanceM += speedMps;
  state.isSpikePending = false;
  const position = sampleRoute(listFieldCorners([state.fieldIndex, 0]), state.distanceM, [
    eastM + spikeM,
    northM,
  ]);
  return { ...position, timestampMs, accuracyM: isWeak ? 35 : 4, speedMps };
}
