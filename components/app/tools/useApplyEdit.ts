import { useMapController } from '@/components/map/mapHooks';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';
import type { ShapeEdit } from '@/src/types/editing';

/** Commits an edit, offers Undo, and shows the result: one record in Detail, several on the Map. */
export function useApplyEdit(): (edit: ShapeEdit) => void {
  const { measurements, settings } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const { getViewport } = useMapController();
  const navigation = useAppNavigation();
  return (edit) =>
    runCommand(() => {
      const { resultIds, undoEdit } = measurements.applyEdit(edit);
      showMessage(translate(`tools.applied.${edit.tool}`), undoEdit);
      if (resultIds.length === 1) return navigation.popTo('Detail', { measurementId: resultIds[0] });
      settings.storeCamera(getViewport().camera);
      navigation.popTo('Tabs', { screen: 'Map' });
    });
}
