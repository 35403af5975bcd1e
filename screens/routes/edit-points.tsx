import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppHeader, HeaderButton } from '@/components/app/AppHeader';
import { DrawingMode } from '@/components/app/drawing/DrawingMode';
import { useDrawingHistory } from '@/components/app/drawing/useDrawingHistory';
import { StatusChip } from '@/components/app/recording/StatusChip';
import { Screen } from '@/components/app/Screen';
import { withRouteMeasurement } from '@/components/app/withRouteMeasurement';
import { MapButtons } from '@/components/map/MapButtons';
import { MapSurface } from '@/components/map/MapSurface';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCloseScreenWhen } from '@/src/hooks/useCloseScreenWhen';
import { useConfirmDiscardChanges } from '@/src/hooks/useConfirmDiscardChanges';
import { useOtherMeasurements } from '@/src/hooks/useOtherMeasurements';
import { translate } from '@/src/i18n/translate';
import type { Shape } from '@/src/types/geometry';
import type { Measurement } from '@/src/types/measurement';

/** Edits a copy in screen state, so the record changes only on Save and a pending draft is untouched. */
function EditPoints({ measurement }: { measurement: Measurement }): ReactElement {
  const { measurements } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const navigation = useAppNavigation();
  const confirmDiscardChanges = useConfirmDiscardChanges();
  const otherMeasurements = useOtherMeasurements(measurement.id);
  const drawing = useDrawingHistory(...useState<Shape>(measurement));
  const [isSaved, setIsSaved] = useState(false);
  usePreventRemove(drawing.hasEdits && !isSaved, ({ data }) =>
    confirmDiscardChanges(() => navigation.dispatch(data.action)),
  );
  useCloseScreenWhen(isSaved);

  function saveShape(): void {
    if (drawing.shape !== measurement)
      showMessage(
        translate('drawing.pointsUpdated'),
        measurements.updateShape(measurement.id, drawing.shape),
      );
    setIsSaved(true);
  }

  return (
    <Screen>
      <AppHeader
        title={translate('drawing.editTitle')}
        left={<HeaderButton label={translate('common.cancel')} onPress={() => navigation.goBack()} />}
      />
      <MapSurface isDrawing measurements={otherMeasurements}>
        <DrawingMode
          isDraft={false}
          drawing={drawing}
          snapTargets={otherMeasurements}
          onSave={() => runCommand(saveShape)}
        />
        <MapButtons />
        <StatusChip />
      </MapSurface>
    </Screen>
  );
}

export const EditPointsScreen = withRouteMeasurement(EditPoints);
