import * as z from 'zod/mini';

import type { GpsSession, GpsSessionProgress, ValidFix } from '@/src/types/recording';
import type { Database } from '@/src/types/services';

import { runTransaction } from './runTransaction';

/** Buffers changes in memory until `flushChanges` succeeds, so a full disk loses nothing. */
export type FixJournal = {
  setSession: (session: GpsSession) => void;
  addFixes: (fixes: ValidFix[]) => void;
  clearJournal: () => void;
  /** Writes the buffered changes in one transaction, or throws and keeps them. */
  flushChanges: () => void;
};

const boundSchema = z.object({
  clock: z.enum(['phone', 'fix']),
  timeMs: z.number(),
  minFixTimeMs: z.optional(z.number()),
});
const progressSchema: z.ZodMiniType<GpsSessionProgress> = z.object({
  status: z.enum(['recording', 'paused', 'finished']),
  pauseReason: z.nullable(z.enum(['user', 'interruption', 'pointLimit'])),
  intervals: z.array(z.object({ start: boundSchema, end: z.nullable(boundSchema) })).check(z.minLength(1)),
  clockOffsetMs: z.nullable(z.number()),
});

/** Unreadable progress becomes one paused interval over all fixes, which keeps the walk. */
function parseProgress(json: string, fixes: ValidFix[]): GpsSessionProgress {
  try {
    return progressSchema.parse(JSON.parse(json));
  } catch {
    const start = { clock: 'fix', timeMs: fixes.at(0)?.timestampMs ?? 0 } as const;
    const end = { clock: 'fix', timeMs: fixes.at(-1)?.timestampMs ?? 0 } as const;
    return {
      status: 'paused',
      pauseReason: 'interruption',
      intervals: [{ start, end }],
      clockOffsetMs: null,
    };
  }
}

export function readJournal(database: Database): { session: GpsSession | null; fixes: ValidFix[] } {
  const [row] = database.queryRows<Pick<GpsSession, 'draftId' | 'measurementType'> & { json: string }>(
    'SELECT draft_id AS draftId, measurement_type AS measurementType, progress_json AS json FROM gps_session',
  );
  if (!row) return { session: null, fixes: [] };
  const fixes = database.queryRows<ValidFix>(
    `SELECT timestamp_ms AS timestampMs, lat, lon, accuracy_m AS accuracyM, speed_mps AS speedMps
     FROM gps_fixes ORDER BY timestamp_ms`,
  );
  const { draftId, measurementType, json } = row;
  return { session: { draftId, measurementType, ...parseProgress(json, fixes) }, fixes };
}

export function createFixJournal(database: Database): FixJournal {
  let isClearPending = false;
  let pendingSession: GpsSession | null = null;
  let pendingFixes: ValidFix[] = [];

  function writePendingChanges(): void {
    if (isClearPending) {
      database.runStatement('DELETE FROM gps_fixes');
      database.runStatement('DELETE FROM gps_session');
    }
    if (pendingSession) {
      const { draftId, measurementType, ...progress } = pendingSession;
      database.runStatement('REPLACE INTO gps_session VALUES (1, ?, ?, ?)', [
        draftId,
        measurementType,
        JSON.stringify(progress),
      ]);
    }
    for (const { timestampMs, lat, lon, accuracyM, speedMps } of pendingFixes) {
      database.runStatement('REPLACE INTO gps_fixes VALUES (?, ?, ?, ?, ?)', [
        timestampMs,
        lat,
        lon,
        accuracyM,
        speedMps,
      ]);
    }
  }

  function resetBuffer(shouldClear: boolean): void {
    isClearPending = shouldClear;
    pendingSession = null;
    pendingFixes = [];
  }

  return {
    setSession(session) {
      pendingSession = session;
    },
    addFixes(fixes) {
      for (const fix of fixes) pendingFixes.push(fix);
    },
    clearJournal: () => resetBuffer(true),
    flushChanges() {
      // A single statement is atomic, so the usual case of one fix needs no BEGIN and COMMIT.
      const needsTransaction = isClearPending || pendingFixes.length + (pendingSession ? 1 : 0) > 1;
      if (needsTransaction) runTransaction(database, writePendingChanges);
      else writePendingChanges();
      resetBuffer(false);
    },
  };
}
