import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { translate } from '@/src/i18n/translate';

export function useConfirmDiscardChanges(): (onDiscard: () => void) => void {
  const { showDialog } = useFeedback();
  return (onDiscard) =>
    showDialog({
      title: translate('common.discardChangesTitle'),
      body: translate('common.discardChangesBody'),
      cancelLabel: translate('common.keepEditing'),
      actions: [{ label: translate('common.discard'), isDestructive: true, onPress: onDiscard }],
    });
}
