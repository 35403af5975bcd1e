import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useActiveFeatures, useInitialFit, useMapController, useMapTap } from '@/components/map/mapHooks';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { resolveGroup } from '@/src/domain/measurements/groups';
import { resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useIsLocked, useRunUnlocked } from '@/src/hooks/useEntitlement';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import {
  buildCrossingFeatures,
  buildOutlineFeatures,
  buildRepairFeatures,
} from '@/src/maps/sources/draftFeatures';
import { joinFeatureSets } from '@/src/maps/sources/features';

import { AppSheet } from '../AppSheet';
import { DetailsForm, type DetailsText } from './DetailsForm';
import { DraftSummary } from './DraftSummary';
import { GroupField } from '../groups/GroupField';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';

const EMPTY_DETAILS = { name: '', description: '', groupId: DEFAULT_GROUP_ID };

type SaveModeProps = { draft: DraftView; onShorten: () => void; onClose: () => void };

/** The Save sheet, below a map of exactly what will be saved. */
export function SaveMode({ draft, onShorten, onClose }: SaveModeProps): ReactElement {
  const { drafts, recording } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const { updateState } = useMapController();
  const runUnlocked = useRunUnlocked();
  const formatter = useFormatter();
  const details = useAppSelector((state) => state.draftDetails) ?? EMPTY_DETAILS;
  const areGroupsLocked = useIsLocked('groups');
  const group = useAppSelector((state) =>
    resolveGroup(state.groups, areGroupsLocked ? DEFAULT_GROUP_ID : details.groupId),
  );
  const [isPickingGroup, setIsPickingGroup] = useState(false);

  const { shape, repair } = useMemo(() => resolveDraft(draft), [draft]);
  const appliedRepair = draft.isRepairEnabled ? repair : null;
  const defect = useMemo(() => findShapeDefect(shape), [shape]);
  useMapTap(() => Keyboard.dismiss());
  useInitialFit([shape.points, ...(repair?.removedLoops ?? [])].flat());
  useActiveFeatures(
    useMemo(
      () =>
        joinFeatureSets([
          buildOutlineFeatures(shape, formatter, { isFilled: !defect }),
          buildRepairFeatures(appliedRepair),
          buildCrossingFeatures(defect),
        ]),
      [shape, formatter, appliedRepair, defect],
    ),
  );

  function saveDraft(text: DetailsText): void {
    if (defect) return showMessage(translate('drawing.notSaved'));
    const { name } = drafts.saveDraft(draft.id, { ...text, groupId: group.id });
    showMessage(translate('saving.saved', { name }));
  }

  async function continueWalk(): Promise<void> {
    await recording.startRecording();
    onClose();
  }

  return (
    <>
      <AppSheet
        isMapVisible
        title={translate('saving.title')}
        onHeightChange={(bottomInset) => updateState({ bottomInset })}
        onClose={onClose}
      >
        <DraftSummary draft={draft} defect={defect} onShorten={onShorten} onEditPoints={onClose} />
        <DetailsForm
          type={draft.type}
          initialText={details}
          groupField={
            <GroupField
              group={group}
              isLocked={areGroupsLocked}
              onPress={() => runUnlocked('groups', () => setIsPickingGroup(true))}
            />
          }
          secondaryAction={
            draft.status === 'finished'
              ? { label: translate('recording.keepWalking'), onPress: () => runCommand(continueWalk) }
              : { label: translate('saving.keepDrawing'), onPress: onClose }
          }
          onChange={(text) => drafts.storeDetails({ ...details, ...text })}
          onSubmit={(text) => runCommand(() => saveDraft(text))}
        />
      </AppSheet>
      {isPickingGroup && (
        <GroupPickerSheet
          title={translate('saving.group')}
          selectedId={group.id}
          onSelect={({ id }) => drafts.storeDetails({ ...details, groupId: id })}
          onClose={() => setIsPickingGroup(false)}
        />
      )}
    </>
  );
}
