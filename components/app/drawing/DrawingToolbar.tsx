import type { ReactElement } from 'react';

import { useMapController } from '@/components/map/mapHooks';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { createManualPoint, isGpsPoint } from '@/src/domain/geometry/points';
import { useIsGpsBlocked } from '@/src/hooks/useLocationAccess';
import { translate } from '@/src/i18n/translate';
import { applyDrawingEdit, type VertexAddress } from '@/src/maps/drawing/drawingReducer';

import { Toolbar, ToolbarButton } from '../Toolbar';
import type { DrawingHistory } from './useDrawingHistory';

type DrawingToolbarProps = {
  drawing: DrawingHistory;
  isDraft: boolean;
  selectedAddress: VertexAddress | undefined;
  onDeselect: () => void;
};

export function DrawingToolbar({
  drawing: { shape, hasEdits, dispatchAction },
  isDraft,
  selectedAddress,
  onDeselect,
}: DrawingToolbarProps): ReactElement {
  const { location, recording } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showDialog, showMessage } = useFeedback();
  const { centerCamera } = useMapController();
  const isGpsBlocked = useIsGpsBlocked();
  const isEmpty = shape.points.length === 0;

  function handleClear(): void {
    const clearPoints = (): void => dispatchAction({ type: 'clear' });
    if (!isDraft || !shape.points.some(isGpsPoint)) return clearPoints();
    showDialog({
      title: translate('drawing.clearTitle'),
      body: translate('drawing.clearBody'),
      actions: [{ label: translate('drawing.clear'), isDestructive: true, onPress: clearPoints }],
    });
  }

  async function addGpsPoint(): Promise<void> {
    if (location.status.getValue().access !== 'granted' && (await location.requestAccess()) !== 'granted')
      return;
    const edit = { type: 'add', point: location.captureGpsPoint() } as const;
    if (applyDrawingEdit(shape, edit) === shape) return showMessage(translate('drawing.samePosition'));
    dispatchAction(edit);
    centerCamera(edit.point);
  }

  return (
    <Toolbar>
      <ToolbarButton
        label={translate('common.undo')}
        icon="arrow-undo"
        isRepeatable
        disabled={!hasEdits && (isEmpty || !isDraft)}
        onPress={() => dispatchAction({ type: 'undo' })}
      />
      {selectedAddress ? (
        <>
          <ToolbarButton
            key="delete"
            label={translate('drawing.deletePoint')}
            icon="remove-circle-outline"
            onPress={() => dispatchAction({ type: 'delete', address: selectedAddress })}
          />
          {shape.type === 'distance' && selectedAddress.vertexIndex < shape.points.length - 1 && (
            <ToolbarButton
              label={translate('drawing.connectPoint')}
              icon="distance"
              onPress={() =>
                dispatchAction({
                  type: 'add',
                  point: createManualPoint(shape.points[selectedAddress.vertexIndex]),
                })
              }
            />
          )}
          <ToolbarButton
            key="deselect"
            label={translate('drawing.deselectPoint')}
            icon="close"
            onPress={onDeselect}
          />
        </>
      ) : (
        <>
          <ToolbarButton
            label={translate('drawing.clear')}
            icon="trash-outline"
            disabled={isEmpty}
            onPress={handleClear}
          />
          <ToolbarButton
            label={translate('drawing.addGpsPoint')}
            icon="gpsPoint"
            disabled={isGpsBlocked}
            onPress={() => runCommand(addGpsPoint)}
          />
          {isDraft && shape.type !== 'marker' && (
            <ToolbarButton
              label={translate('drawing.startGps')}
              icon="walk"
              disabled={isGpsBlocked}
              onPress={() => runCommand(recording.startRecording)}
            />
          )}
        </>
      )}
    </Toolbar>
  );
}
