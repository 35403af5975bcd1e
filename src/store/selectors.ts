import { createSelector } from '@reduxjs/toolkit';

import type { StoredState } from '@/src/types/state';

export const selectMeasurements = createSelector(
  (state: StoredState) => state.measurements,
  (measurements) => Object.values(measurements),
);

export function selectMeasurementCount(state: StoredState): number {
  return selectMeasurements(state).length;
}
