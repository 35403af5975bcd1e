import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { translate } from '@/src/i18n/translate';

import type { FollowMode } from './createMapController';
import { useMapController } from './mapHooks';

/** Moves the camera to the user, or explains why their position is unavailable. */
export function useLocateUser(followMode: Exclude<FollowMode, 'off'>): () => void {
  const { location } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showDialog, showMessage } = useFeedback();
  const { updateState } = useMapController();

  return () =>
    runCommand(async () => {
      const access = await location.requestAccess();
      if (access === 'granted') {
        updateState({ followMode });
        if (!location.status.getValue().latestFix) showMessage(translate('location.locating'));
      } else if (access !== 'undetermined') {
        showDialog({
          title: translate(`location.titles.${access}`),
          body: translate(`location.remedies.${access}`),
          cancelLabel: translate('common.notNow'),
          actions: [
            {
              label: translate('common.openSettings'),
              onPress: () => runCommand(location.openAccessSettings),
            },
          ],
        });
      }
    });
}
