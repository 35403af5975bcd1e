import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { useMapTap } from '@/components/map/mapHooks';
import { trimArea } from '@/src/domain/editing/trimArea';
import { findMeasurementAt } from '@/src/maps/drawing/hitTests';
import { createShapeFeature } from '@/src/maps/sources/features';
import { COLORS } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { ToolPreview, type ToolProps } from './ToolPreview';

export function TrimTool({ measurement, otherAreas, toolbar }: ToolProps): ReactElement {
  const [chosenArea, setChosenArea] = useState<Measurement>();
  const clipArea = useDeferredValue(chosenArea);
  const sources = useMemo(() => [measurement], [measurement]);
  const result = useMemo(() => (clipArea ? trimArea(measurement, clipArea) : null), [measurement, clipArea]);
  const toolFeatures = useMemo(
    () => ({ shapes: chosenArea ? [createShapeFeature(chosenArea, COLORS.danger)] : [], labels: [] }),
    [chosenArea],
  );
  useMapTap((coordinate, zoom) =>
    setChosenArea(findMeasurementAt(otherAreas, coordinate, zoom) ?? chosenArea),
  );

  return (
    <ToolPreview
      tool="trim"
      toolbar={toolbar}
      sources={sources}
      result={result}
      isPending={clipArea !== chosenArea}
      toolFeatures={toolFeatures}
      onReset={chosenArea && (() => setChosenArea(undefined))}
    />
  );
}
