import { useMemo, useState, type ReactElement } from 'react';

import { DragHandle, DragOverlay } from '@/components/map/DragOverlay';
import { useMapState } from '@/components/map/mapHooks';
import { countPoints, createManualPoint } from '@/src/domain/geometry/points';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { applyDrawingEdit, type DrawingEdit, type VertexAddress } from '@/src/maps/drawing/drawingReducer';
import { snapToAreas } from '@/src/maps/drawing/hitTests';
import { listHandles, type Handle } from '@/src/maps/drawing/listHandles';
import { buildHandleFeatures } from '@/src/maps/sources/handleFeatures';
import type { Coordinate, Point, Shape } from '@/src/types/geometry';
import type { FeatureSet } from '@/src/types/map';

import type { DrawingHistory } from './useDrawingHistory';

/** Above this, a drag frame shows only the dragged handle and the crossing check waits for the drop. */
const MAX_LIVE_POINT_COUNT = 200;

type Drag = { handle: Handle; point: Point };

type VertexHandles = {
  /** Includes the drag in progress. */
  displayedShape: Shape;
  /** The newest shape that is cheap enough to validate. */
  validatedShape: Shape;
  selectedAddress: VertexAddress | undefined;
  clearSelection: () => void;
  handleFeatures: FeatureSet;
  overlay: ReactElement;
};

function describeHandle({ kind, address: { ringIndex, vertexIndex } }: Handle): string {
  const vertex = translate(ringIndex === 0 ? 'drawing.vertexHandle' : 'drawing.holeVertexHandle', {
    hole: ringIndex,
    number: vertexIndex + 1,
  });
  return kind === 'vertex' ? vertex : translate('drawing.midpointHandle', { vertex });
}

function convertDragToEdit({ handle: { kind, address }, point }: Drag): DrawingEdit {
  return { type: kind === 'vertex' ? 'move' : 'insertAfter', address, point };
}

/** Dragging, inserting and selecting vertices. A drag reaches the history once, when it ends. */
export function useVertexHandles(
  { shape, dispatchAction }: DrawingHistory,
  snapTargets: Shape[],
): VertexHandles {
  const formatter = useFormatter();
  const camera = useMapState('camera');
  const size = useMapState('size');
  const [drag, setDrag] = useState<Drag | null>(null);
  const [selection, setSelection] = useState<{ handle: Handle; shape: Shape } | null>(null);
  // Any edit can renumber the vertices, so it ends the selection.
  const selectedHandle = selection?.shape === shape ? selection.handle : undefined;
  const isLarge = countPoints(shape) > MAX_LIVE_POINT_COUNT;

  const handles = useMemo(() => listHandles(shape, { camera, size }), [shape, camera, size]);
  const displayedShape = useMemo(
    () => (drag ? applyDrawingEdit(shape, convertDragToEdit(drag)) : shape),
    [shape, drag],
  );
  const handleFeatures = useMemo(() => {
    if (!drag) return buildHandleFeatures(displayedShape, handles, selectedHandle?.key, formatter);
    const draggedHandle: Handle = { ...drag.handle, kind: 'vertex', coordinate: drag.point };
    return buildHandleFeatures(
      displayedShape,
      isLarge ? [draggedHandle] : listHandles(displayedShape, { camera, size }),
      undefined,
      formatter,
    );
  }, [drag, displayedShape, handles, selectedHandle, isLarge, camera, size, formatter]);

  const overlay = useMemo(() => {
    const createDrag = (handle: Handle, coordinate: Coordinate): Drag => ({
      handle,
      point: createManualPoint(snapToAreas(snapTargets, coordinate, camera.zoom)),
    });
    return (
      <DragOverlay>
        {handles.map((handle) => (
          <DragHandle
            key={handle.key}
            label={describeHandle(handle)}
            coordinate={handle.coordinate}
            onDrag={(coordinate) => setDrag(createDrag(handle, coordinate))}
            onDrop={(coordinate) => {
              setDrag(null);
              if (coordinate) dispatchAction(convertDragToEdit(createDrag(handle, coordinate)));
            }}
            onPress={() => {
              if (handle.kind === 'vertex') setSelection({ handle, shape });
              else dispatchAction(convertDragToEdit({ handle, point: createManualPoint(handle.coordinate) }));
            }}
          />
        ))}
      </DragOverlay>
    );
  }, [handles, shape, snapTargets, camera.zoom, dispatchAction]);

  return {
    displayedShape,
    validatedShape: isLarge ? shape : displayedShape,
    selectedAddress: selectedHandle?.address,
    clearSelection: () => setSelection(null),
    handleFeatures,
    overlay,
  };
}
