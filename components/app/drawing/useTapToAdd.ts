import { useMapTap } from '@/components/map/mapHooks';
import { createManualPoint } from '@/src/domain/geometry/points';
import { isNearVertex, snapToAreas } from '@/src/maps/drawing/hitTests';
import type { Shape } from '@/src/types/geometry';

import type { DrawingHistory } from './useDrawingHistory';

/** A tap on the map adds a vertex, unless it repeats one, as a double tap or a tap to close the ring does. */
export function useTapToAdd({ shape, dispatchAction }: DrawingHistory, snapTargets: Shape[]): void {
  useMapTap((coordinate, zoom) => {
    if (isNearVertex(shape, coordinate, zoom)) return;
    dispatchAction({ type: 'add', point: createManualPoint(snapToAreas(snapTargets, coordinate, zoom)) });
  });
}
