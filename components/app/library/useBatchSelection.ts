import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Measurement } from '@/src/types/measurement';

export type BatchSelection = {
  isActive: boolean;
  includesAll: (measurements: Measurement[]) => boolean;
  /** Selects all of `measurements`, or deselects them when all are selected already. */
  toggleMeasurements: (measurements: Measurement[]) => void;
  startSelection: () => void;
  endSelection: () => void;
};

export function useBatchSelection(): BatchSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleMeasurements = useCallback(
    (measurements: Measurement[]) =>
      setSelectedIds((currentIds) => {
        const nextIds = new Set(currentIds);
        const operation = measurements.every(({ id }) => nextIds.has(id)) ? 'delete' : 'add';
        for (const { id } of measurements) nextIds[operation](id);
        return nextIds;
      }),
    [],
  );

  return useMemo(
    () => ({
      isActive: selectedIds !== null,
      includesAll: (measurements) =>
        measurements.length > 0 && measurements.every(({ id }) => selectedIds?.has(id)),
      toggleMeasurements,
      startSelection() {
        Keyboard.dismiss();
        setSelectedIds(new Set());
      },
      endSelection: () => setSelectedIds(null),
    }),
    [selectedIds, toggleMeasurements],
  );
}
