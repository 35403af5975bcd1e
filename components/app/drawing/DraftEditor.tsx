import type { ReactElement } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import type { Shape } from '@/src/types/geometry';

import { DrawingMode } from './DrawingMode';
import { useDrawingHistory } from './useDrawingHistory';
import { RepairNotice } from '../saving/RepairNotice';
import { SaveMode } from '../saving/SaveMode';

type DraftEditorProps = {
  draft: DraftView;
  snapTargets: Shape[];
  isSaving: boolean;
  onSavingChange: (isSaving: boolean) => void;
};

/** The draft outside a GPS session. Its undo history outlasts the Save sheet but not a new recording. */
export function DraftEditor({
  draft,
  snapTargets,
  isSaving,
  onSavingChange,
}: DraftEditorProps): ReactElement {
  const { shape, repair } = resolveDraft(draft);
  const drawing = useDrawingHistory(shape, useRuntime().drafts.replaceShape);
  if (isSaving) return <SaveMode draft={draft} onClose={() => onSavingChange(false)} />;
  return (
    <DrawingMode
      isDraft
      drawing={drawing}
      snapTargets={snapTargets}
      notice={repair ? <RepairNotice repair={repair} isApplied={draft.isRepairEnabled} /> : undefined}
      onSave={() => onSavingChange(true)}
    />
  );
}
