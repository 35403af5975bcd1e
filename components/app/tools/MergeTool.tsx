import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';

import { useMapController, useMapTap } from '@/components/map/mapHooks';
import { mergeAreas } from '@/src/domain/editing/mergeAreas';
import { findMeasurementAt } from '@/src/maps/drawing/hitTests';
import { NO_FEATURES } from '@/src/maps/sources/features';

import { ToolPreview, type ToolProps } from './ToolPreview';

export function MergeTool({ measurement, otherAreas, toolbar }: ToolProps): ReactElement {
  const [chosenAreas, setChosenAreas] = useState([measurement]);
  const sources = useDeferredValue(chosenAreas);
  const result = useMemo(() => (sources.length > 1 ? mergeAreas(sources) : null), [sources]);
  const { fitPoints } = useMapController();
  useEffect(() => {
    if (sources.length > 1) fitPoints(sources.flatMap((source) => source.points));
  }, [sources, fitPoints]);
  useMapTap((coordinate, zoom) => {
    const area = findMeasurementAt(otherAreas, coordinate, zoom);
    if (area)
      setChosenAreas(
        chosenAreas.includes(area) ? chosenAreas.filter((chosen) => chosen !== area) : [...chosenAreas, area],
      );
  });

  return (
    <ToolPreview
      tool="merge"
      toolbar={toolbar}
      sources={sources}
      result={result}
      isPending={sources !== chosenAreas}
      toolFeatures={NO_FEATURES}
      onReset={chosenAreas.length > 1 ? () => setChosenAreas([measurement]) : undefined}
    />
  );
}
