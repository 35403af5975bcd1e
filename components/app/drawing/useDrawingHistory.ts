import { useCallback, useState } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { reduceDrawing, type DrawingAction } from '@/src/maps/drawing/drawingReducer';
import type { Shape } from '@/src/types/geometry';

export type DrawingHistory = {
  shape: Shape;
  hasEdits: boolean;
  dispatchAction: (action: DrawingAction) => void;
};

/**
 * Adds undo to a shape that the caller stores. The history lasts while the caller is mounted.
 *
 * @param storeShape A stable function. When it throws, the message is shown and the history is unchanged.
 */
export function useDrawingHistory(shape: Shape, storeShape: (shape: Shape) => void): DrawingHistory {
  const { device } = useRuntime().services;
  const { runCommand } = useCommandRunner();
  const [history, setHistory] = useState<Shape[]>([]);
  const dispatchAction = useCallback(
    (action: DrawingAction) =>
      runCommand(() => {
        const next = reduceDrawing({ shape, history }, action);
        if (next.shape === shape) return;
        storeShape(next.shape);
        setHistory(next.history);
        if (action.type === 'add' || action.type === 'insertAfter') device.playHaptic('pointAdded');
      }),
    [shape, history, storeShape, runCommand, device],
  );
  return { shape, hasEdits: history.length > 0, dispatchAction };
}
