import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { splitArea } from '@/src/domain/editing/splitArea';
import { countPoints } from '@/src/domain/geometry/points';
import { createLineFeature } from '@/src/maps/sources/features';
import { COLORS } from '@/src/styles/tokens';
import type { Shape } from '@/src/types/geometry';

import { ToolPreview, type ToolProps } from './ToolPreview';
import { useDrawingHistory } from '../drawing/useDrawingHistory';
import { useTapToAdd } from '../drawing/useTapToAdd';
import { useVertexHandles } from '../drawing/useVertexHandles';

const EMPTY_LINE: Shape = { type: 'distance', points: [], holes: [] };

/** Splitting a larger area takes longer than a frame, so its parts update when a drag ends. */
const MAX_LIVE_SPLIT_POINT_COUNT = 500;

export function SplitTool({ measurement, toolbar }: ToolProps): ReactElement {
  const sources = useMemo(() => [measurement], [measurement]);
  const drawing = useDrawingHistory(...useState(EMPTY_LINE));
  const { displayedShape, handleFeatures, overlay } = useVertexHandles(drawing, sources);
  useTapToAdd(drawing, sources);

  const line = useDeferredValue(
    countPoints(measurement) > MAX_LIVE_SPLIT_POINT_COUNT ? drawing.shape : displayedShape,
  );
  const result = useMemo(
    () => (line.points.length >= 2 ? splitArea(measurement, line.points) : null),
    [measurement, line],
  );
  const toolFeatures = useMemo(() => {
    const { points } = displayedShape;
    const lineFeatures = points.length >= 2 ? [createLineFeature('dashedLine', points, COLORS.white)] : [];
    return { shapes: [...lineFeatures, ...handleFeatures.shapes], labels: [] };
  }, [displayedShape, handleFeatures]);

  return (
    <>
      {overlay}
      <ToolPreview
        tool="split"
        toolbar={toolbar}
        sources={sources}
        result={result}
        isPending={displayedShape === drawing.shape && line !== displayedShape}
        toolFeatures={toolFeatures}
        onReset={line.points.length > 0 ? () => drawing.dispatchAction({ type: 'clear' }) : undefined}
      />
    </>
  );
}
