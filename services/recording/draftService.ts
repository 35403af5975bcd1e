import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { MAX_POINT_COUNT } from '@/src/constants/limits';
import { measureShape } from '@/src/domain/measurements/measureShape';
import { clearClosingGap } from '@/src/domain/recording/closingGap';
import {
  hasUnsavedWork,
  resolveDraft,
  type DraftShape,
  type DraftView,
} from '@/src/domain/recording/draftView';
import { getEditCutoffMs } from '@/src/domain/recording/gpsSession';
import { createTrack } from '@/src/domain/recording/track';
import type { MeasurementType } from '@/src/types/geometry';
import type { Draft, Measurement, MeasurementDetails } from '@/src/types/measurement';

import type { CommandContext } from '../commandContext';
import { CommandError } from '../commandErrors';
import { requireValidDetails, requireValidShape } from '../commandValidation';
import { createObservable, type Observable } from '../observable';
import type { Recorder } from './recorder';
import type { PersistedStore } from '../storage/openStore';

/** The life cycle of the one pending draft. */
export type DraftService = {
  view: Observable<DraftView | null>;
  /** Throws while another draft has unsaved work. */
  startDraft: (type: MeasurementType) => void;
  /** Replaces the whole shape, including its recorded points. Not available while recording. */
  replaceShape: (shape: Pick<DraftShape, 'points' | 'unrepairedPoints'>) => void;
  setRepairEnabled: (isRepairEnabled: boolean) => void;
  /** Keeps the Save sheet's input, valid or not. */
  storeDetails: (details: MeasurementDetails) => void;
  /** Idempotent: a repeated call returns the same measurement. */
  saveDraft: (draftId: string, details: MeasurementDetails) => Measurement;
  discardDraft: () => void;
};

export function requireDraft(store: PersistedStore): Draft {
  const { draft } = store.getState();
  if (!draft) throw new CommandError('notFound');
  return draft;
}

export function createDraftService(context: CommandContext, recorder: Recorder): DraftService {
  const { services, store, getTimestamp } = context;
  const view = createObservable<DraftView | null>(null);

  function createDraft(id: string, type: MeasurementType): Draft {
    return { id, type, points: [], journalCutoffMs: null, isRepairEnabled: true, updatedAt: getTimestamp() };
  }

  function publishView(): void {
    const { draft } = store.getState();
    const { session, track, storageErrorMessage } = recorder.state.getValue();
    view.setValue(
      draft && {
        id: draft.id,
        type: draft.type,
        isRepairEnabled: draft.isRepairEnabled,
        updatedAt: draft.updatedAt,
        track,
        status: session?.status ?? 'idle',
        pauseReason: session?.pauseReason ?? null,
        storageErrorMessage,
      },
    );
  }

  function applyDraftPoints({ points, journalCutoffMs }: Draft): void {
    recorder.setBase({ track: createTrack(points), cutoffMs: journalCutoffMs });
    publishView();
  }

  function clearJournal(): void {
    recorder.clearSession();
    publishView();
  }

  /** A kill can leave a journal without its draft, after a Save, and the draft's row can be unreadable. */
  function reconcileJournal(): void {
    const { session } = recorder.state.getValue();
    const { draft, measurements } = store.getState();
    if (!session || session.draftId === draft?.id) return;
    if (draft || measurements[session.draftId]) recorder.clearSession();
    else store.commitChanges({ draft: createDraft(session.draftId, session.measurementType) });
  }

  reconcileJournal();
  recorder.state.subscribe(publishView);
  const storedDraft = store.getState().draft;
  if (storedDraft) applyDraftPoints(storedDraft);

  return {
    view,
    startDraft(type) {
      if (hasUnsavedWork(view.getValue())) throw new CommandError('draftExists');
      store.commitChanges({ draft: createDraft(services.createId(), type), draftDetails: null });
      clearJournal();
    },
    replaceShape({ points, unrepairedPoints }) {
      if (recorder.isRecording()) throw new Error('replaceShape requires a status other than recording.');
      if (points.length > MAX_POINT_COUNT) throw new CommandError('tooManyPoints');
      const { session } = recorder.state.getValue();
      const draft = {
        ...requireDraft(store),
        points: unrepairedPoints ?? clearClosingGap(points),
        journalCutoffMs: session && getEditCutoffMs(session),
        isRepairEnabled: unrepairedPoints !== undefined || session?.status !== 'finished',
        updatedAt: getTimestamp(),
      };
      store.commitChanges({ draft });
      applyDraftPoints(draft);
    },
    setRepairEnabled(isRepairEnabled) {
      store.commitChanges({ draft: { ...requireDraft(store), isRepairEnabled } });
      publishView();
    },
    storeDetails(details) {
      try {
        store.commitChanges({ draftDetails: details });
      } catch {
        // The form keeps its own copy, and Save reports the storage failure.
      }
    },
    saveDraft(draftId, details) {
      const savedMeasurement = store.getState().measurements[draftId];
      if (savedMeasurement) return savedMeasurement;
      const draft = view.getValue();
      if (draft?.id !== draftId) throw new CommandError('notFound');

      const measurement: Measurement = {
        id: draftId,
        ...measureShape(requireValidShape(resolveDraft(draft).shape)),
        ...requireValidDetails(context, details, DEFAULT_GROUP_ID),
        colorHex: null,
        createdAt: getTimestamp(),
        updatedAt: getTimestamp(),
      };
      context.requireAccess('save');
      store.commitChanges({ measurements: { [draftId]: measurement }, draft: null, draftDetails: null });
      clearJournal();
      return measurement;
    },
    discardDraft() {
      store.commitChanges({ draft: null, draftDetails: null });
      clearJournal();
    },
  };
}
