import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { describeSubject } from '@/src/i18n/describeMeasurements';
import { translate } from '@/src/i18n/translate';
import type { Measurement } from '@/src/types/measurement';

/** Deletes after a confirmation, and offers Undo. */
export function useConfirmDelete(): (measurements: Measurement[], onDeleted?: () => void) => void {
  const { deleteMeasurements } = useRuntime().measurements;
  const { runCommand } = useCommandRunner();
  const { showDialog, showMessage } = useFeedback();
  return (measurements, onDeleted) => {
    const subject = describeSubject(measurements);
    const deleteSubject = (): void => {
      showMessage(
        translate('library.deleted', { subject }),
        deleteMeasurements(measurements.map(({ id }) => id)),
      );
      onDeleted?.();
    };
    showDialog({
      title: translate('library.deleteTitle', { subject }),
      body: translate('library.deleteBody'),
      actions: [
        { label: translate('common.delete'), isDestructive: true, onPress: () => runCommand(deleteSubject) },
      ],
    });
  };
}
