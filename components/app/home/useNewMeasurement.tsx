import { useState, type ReactNode } from 'react';

import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { hasUnsavedWork } from '@/src/domain/recording/draftView';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';
import type { Coordinate } from '@/src/types/geometry';

import { NewMeasurementSheet } from './NewMeasurementSheet';
import { useConfirmDiscardDraft } from '../recording/useDraftDialogs';

/** The New action: the type picker, after the user has dealt with any pending draft. */
export function useNewMeasurement(markerCoordinate: Coordinate | null = null): {
  startNewMeasurement: () => void;
  typePicker: ReactNode;
} {
  const { drafts } = useRuntime();
  const { showDialog } = useFeedback();
  const navigation = useAppNavigation();
  const confirmDiscardDraft = useConfirmDiscardDraft();
  const [isPickingType, setIsPickingType] = useState(false);

  return {
    typePicker: isPickingType && (
      <NewMeasurementSheet markerCoordinate={markerCoordinate} onClose={() => setIsPickingType(false)} />
    ),
    startNewMeasurement() {
      if (!hasUnsavedWork(drafts.view.getValue())) return setIsPickingType(true);
      showDialog({
        title: translate('recording.draftBlocksNewTitle'),
        body: translate('recording.draftBlocksNew'),
        actions: [
          {
            label: translate('common.discard'),
            isDestructive: true,
            onPress: () => confirmDiscardDraft(() => setIsPickingType(true)),
          },
          {
            label: translate('recording.openDraft'),
            onPress: () => navigation.navigate('Measure', { isSaving: false }),
          },
        ],
      });
    },
  };
}
