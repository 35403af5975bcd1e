import { useMemo } from 'react';

import { selectMeasurements } from '@/src/store/selectors';
import type { Measurement } from '@/src/types/measurement';

import { useAppSelector } from './useAppSelector';

export function useOtherMeasurements(excludedId: string): Measurement[] {
  const measurements = useAppSelector(selectMeasurements);
  return useMemo(() => measurements.filter(({ id }) => id !== excludedId), [measurements, excludedId]);
}
