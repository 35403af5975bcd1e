import { CommandError, describeFailure } from '@/services/commandErrors';
import { createRuntime } from '@/services/createRuntime';
import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import type { ExportFormat } from '@/src/domain/formats/exportFormats';
import { resolveDraft } from '@/src/domain/recording/draftView';
import { estimateAreaMarginM2 } from '@/src/domain/recording/estimateAreaMarginM2';
import { findGaps } from '@/src/domain/recording/findGaps';
import { translate } from '@/src/i18n/translate';
import type { Measurement, ShapeValues } from '@/src/types/measurement';
import type { Fix } from '@/src/types/recording';
import { createStoreEntitlement } from '@/test/fakeBilling';
import initSqlJs from 'sql.js';

import { createFakeClock } from '../services/fakeClock';
import { createFakePhone, type SharedFile } from '../services/fakePhone';
import { createPhoneState } from '../services/phoneState';
import { wrapSqlJsConnection } from '../services/sqlJsDatabase';

export type ReplayOptions = {
  type: 'area' | 'distance';
  name: string;
  startMs: number;
  exportFormat?: ExportFormat;
};

export type ReplayReport = ShapeValues & {
  isSaved: boolean;
  /** The message that the user would see. */
  rejectionReason: string | null;
  pointCount: number;
  areaMarginM2: number | null;
  gapCount: number;
  isRepaired: boolean;
};

/** Runs `fixes` through the real runtime as a premium user: Start, ingest, Finish, Save and relaunch. */
export async function replayWalk(
  fixes: Fix[],
  { type, name, startMs, exportFormat }: ReplayOptions,
): Promise<{ report: ReplayReport; exportedText?: string }> {
  const clock = createFakeClock(startMs);
  const sharedFiles: SharedFile[] = [];
  const { services } = createFakePhone({
    state: { ...createPhoneState(), entitlement: createStoreEntitlement('active', startMs) },
    clock,
    database: wrapSqlJsConnection(new (await initSqlJs()).Database()),
    locale: 'en-US',
    onShareFile: (file) => sharedFiles.push(file),
  });
  const runtime = createRuntime(services);
  const { drafts, recording, location } = await runtime.loadLibrary();
  drafts.startDraft(type);
  await recording.startRecording();
  for (const fix of fixes) {
    clock.advanceTime(Math.max(0, fix.timestampMs - clock.getTimeMs()));
    await runtime.ingestFixes([fix]);
  }

  let draft = drafts.view.getValue();
  if (!draft) throw new Error('The draft is missing after startDraft.');
  let rejectionReason = null;
  try {
    recording.finishRecording();
    draft = drafts.view.getValue() ?? draft;
    drafts.saveDraft(draft.id, { name, description: '', groupId: DEFAULT_GROUP_ID });
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    const isSignalTooWeak = error.reason === 'walkTooShort' && location.status.getValue().signal === 'weak';
    rejectionReason = isSignalTooWeak ? translate('location.chips.weak') : describeFailure(error);
  }

  const relaunched = await createRuntime(services).loadLibrary();
  const measurement: Measurement | undefined = relaunched.store.getState().measurements[draft.id];
  if (measurement && exportFormat) await relaunched.exportMeasurements([draft.id], exportFormat);
  const shape = measurement ?? resolveDraft(draft).shape;
  return {
    exportedText: sharedFiles.at(0)?.text,
    report: {
      isSaved: measurement !== undefined,
      rejectionReason,
      pointCount: shape.points.length,
      areaM2: measurement?.areaM2 ?? null,
      perimeterM: measurement?.perimeterM ?? null,
      lengthM: measurement?.lengthM ?? null,
      areaMarginM2: measurement?.type === 'area' ? estimateAreaMarginM2(measurement) : null,
      gapCount: findGaps(shape).length,
      isRepaired: resolveDraft(draft).repair !== null,
    },
  };
}
