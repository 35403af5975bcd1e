import { useIsFocused, usePreventRemove } from '@react-navigation/native';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { hasUnsavedWork, type DraftView } from '@/src/domain/recording/draftView';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';

export function useConfirmDiscardDraft(): (onDiscarded?: () => void) => void {
  const { drafts } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showDialog } = useFeedback();
  return (onDiscarded) => {
    const discardDraft = (): void => {
      drafts.discardDraft();
      onDiscarded?.();
    };
    showDialog({
      title: translate('recording.discardTitle'),
      body: translate('recording.discardBody', { count: drafts.view.getValue()?.track?.pointCount ?? 0 }),
      actions: [
        { label: translate('common.discard'), isDestructive: true, onPress: () => runCommand(discardDraft) },
      ],
    });
  };
}

/** Asks whether to keep the draft when the user leaves its screen, by any button or gesture. */
export function useLeaveDraftGuard(draft: DraftView | null): void {
  const { drafts, recording } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showDialog } = useFeedback();
  const navigation = useAppNavigation();
  const confirmDiscardDraft = useConfirmDiscardDraft();

  // The Paywall can close this screen from above, and has already said that the draft is kept.
  usePreventRemove(useIsFocused() && hasUnsavedWork(draft), ({ data }) =>
    showDialog({
      title: translate('drawing.leaveTitle'),
      body: translate(draft?.status === 'recording' ? 'drawing.leaveRecordingBody' : 'drawing.leaveBody'),
      actions: [
        {
          label: translate('common.discard'),
          isDestructive: true,
          // A walk cannot be redone in a minute, so one stray tap must not discard it.
          onPress: () =>
            draft?.track && draft.status !== 'idle' ? confirmDiscardDraft() : runCommand(drafts.discardDraft),
        },
        {
          label: translate('drawing.keepDraft'),
          onPress() {
            recording.pauseRecording();
            navigation.dispatch(data.action);
          },
        },
      ],
    }),
  );
}
