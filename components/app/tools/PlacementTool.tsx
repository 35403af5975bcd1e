import { useMemo, useState, type ReactElement } from 'react';

import { DragHandle, DragOverlay } from '@/components/map/DragOverlay';
import { useMapTap } from '@/components/map/mapHooks';
import { moveShape } from '@/src/domain/editing/moveShape';
import { translate } from '@/src/i18n/translate';
import { createCircleFeature } from '@/src/maps/sources/features';
import { getLabelCoordinate } from '@/src/maps/sources/getLabelCoordinate';
import { COLORS } from '@/src/styles/tokens';
import type { Coordinate } from '@/src/types/geometry';

import { ToolPreview, type ToolProps } from './ToolPreview';

const HANDLE_RADIUS_PX = 10;
const HANDLE_TARGET_PX = 120;

/** Copy and Move: the whole shape follows a dragged handle, or jumps to a tap. */
export function PlacementTool({ tool, measurement, toolbar }: ToolProps): ReactElement {
  const origin = getLabelCoordinate(measurement);
  const [destination, setDestination] = useState(origin);
  const [dragCoordinate, setDragCoordinate] = useState<Coordinate | null>(null);
  const position = dragCoordinate ?? destination;
  const sources = useMemo(() => [measurement], [measurement]);
  const result = useMemo(
    () => (tool === 'move' && position === origin ? null : moveShape(measurement, origin, position)),
    [tool, measurement, origin, position],
  );
  const toolFeatures = useMemo(
    () => ({ shapes: [createCircleFeature(position, COLORS.primary, HANDLE_RADIUS_PX)], labels: [] }),
    [position],
  );
  useMapTap((coordinate) => setDestination(coordinate));

  return (
    <>
      <DragOverlay>
        <DragHandle
          label={translate('tools.moveHandle')}
          coordinate={destination}
          sizePx={HANDLE_TARGET_PX}
          onDrag={setDragCoordinate}
          onDrop={(coordinate) => {
            setDragCoordinate(null);
            if (coordinate) setDestination(coordinate);
          }}
        />
      </DragOverlay>
      <ToolPreview
        tool={tool}
        toolbar={toolbar}
        sources={sources}
        result={result}
        toolFeatures={toolFeatures}
        onReset={position === origin ? undefined : () => setDestination(origin)}
      />
    </>
  );
}
