import { useState, type ReactElement } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { resolveDraft, type DraftShape, type DraftView } from '@/src/domain/recording/draftView';
import { translate } from '@/src/i18n/translate';
import type { Shape } from '@/src/types/geometry';

import { DrawingMode } from './DrawingMode';
import { useDrawingHistory } from './useDrawingHistory';
import { Notice } from '../Notice';
import { ShortenMode } from '../recording/ShortenMode';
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
  const { shape, recordedPoints, repair } = resolveDraft(draft);
  const drawing = useDrawingHistory(shape, useRuntime().drafts.replaceShape);
  const [isShortening, setIsShortening] = useState(false);

  function shortenTrack(pointCount: number): void {
    const points = recordedPoints.slice(0, pointCount);
    const shortenedShape: DraftShape = { ...shape, points, unrepairedPoints: points };
    drawing.dispatchAction({ type: 'replace', shape: shortenedShape });
  }

  if (isShortening)
    return <ShortenMode draft={draft} onShorten={shortenTrack} onClose={() => setIsShortening(false)} />;
  if (isSaving)
    return (
      <SaveMode draft={draft} onShorten={() => setIsShortening(true)} onClose={() => onSavingChange(false)} />
    );
  const shortenNotice =
    draft.status === 'finished' && recordedPoints.length > 1 ? (
      <Notice
        icon="splitTool"
        tone="accent"
        body={translate('recording.finishedLate')}
        action={{ label: translate('recording.shorten'), onPress: () => setIsShortening(true) }}
      />
    ) : undefined;
  return (
    <DrawingMode
      isDraft
      drawing={drawing}
      snapTargets={snapTargets}
      notice={repair ? <RepairNotice repair={repair} isApplied={draft.isRepairEnabled} /> : shortenNotice}
      onSave={() => onSavingChange(true)}
    />
  );
}
