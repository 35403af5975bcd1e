import initSqlJs from 'sql.js';

import { createSampleChangeSet } from '@/dev/sampleData';
import { createFakeClock } from '@/dev/services/fakeClock';
import { createFakePhone } from '@/dev/services/fakePhone';
import { createPhoneState } from '@/dev/services/phoneState';
import { wrapSqlJsConnection } from '@/dev/services/sqlJsDatabase';
import { createRuntime } from '@/services/createRuntime';
import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { resolveDraft } from '@/src/domain/recording/draftView';
import { createStoreEntitlement } from '@/test/fakeBilling';

import { createWalkFixes, WALK_START_MS } from './walks';

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Adds what a user does through the UI to a process whose library is loaded. */
function createTestApp(appProcess, loaded) {
  const { drafts, recording, store } = loaded;
  const app = {
    ...appProcess,
    ...loaded,
    getDraft: drafts.view.getValue,
    listDraftPoints: () => resolveDraft(app.getDraft()).shape.points,
    listMeasurements: () => Object.values(store.getState().measurements),
    async startWalk(type = 'area') {
      drafts.startDraft(type);
      await recording.startRecording();
    },
    saveDraft: (details = {}) =>
      drafts.saveDraft(app.getDraft().id, {
        name: 'Field A',
        description: '',
        groupId: DEFAULT_GROUP_ID,
        ...details,
      }),
    finishAndSave() {
      recording.finishRecording();
      return app.saveDraft();
    },
    drawAndSave(shape, details = {}) {
      drafts.startDraft(shape.type);
      drafts.replaceShape(shape);
      return app.saveDraft(details);
    },
    /** Returns the ids of the new measurements. */
    addSamples(samples) {
      const changeSet = createSampleChangeSet(samples, WALK_START_MS);
      store.commitChanges(changeSet);
      return Object.keys(changeSet.measurements);
    },
  };
  return app;
}

/** A simulated phone with a real SQLite database, on which app processes start and are killed. */
export async function createTestPhone({ subscription = 'active', locale = 'en-US' } = {}) {
  const connection = new (await initSqlJs()).Database();
  const database = wrapSqlJsConnection(connection);
  const clock = createFakeClock(WALK_START_MS);
  const state = { ...createPhoneState(), entitlement: createStoreEntitlement(subscription, WALK_START_MS) };
  let processCount = 0;

  /** Kills the previous process: its transaction rolls back, and its timers and statements stop. */
  function startProcess() {
    const processNumber = ++processCount;
    const isAlive = () => processNumber === processCount;
    connection.exec('SAVEPOINT kill; ROLLBACK');
    const interceptStatements = (execute) => (sql, parameters) => {
      if (!isAlive()) throw new Error('The process was killed.');
      testPhone.onStatement(sql, parameters);
      return execute(sql, parameters);
    };
    const phone = createFakePhone({
      state,
      locale,
      clock: {
        ...clock,
        startTimer: (callback, delayMs) => clock.startTimer(() => isAlive() && callback(), delayMs),
      },
      database: {
        runStatement: interceptStatements(database.runStatement),
        queryRows: interceptStatements(database.queryRows),
      },
      onShareFile: (file) => testPhone.sharedFiles.push(file),
    });
    const runtime = createRuntime(phone.services);

    /** Delivers one fix per second, stamped in the fixes' clock. */
    async function feedFixes(fixes) {
      for (const fix of fixes) {
        clock.advanceTime(1_000);
        await runtime.ingestFixes([{ ...fix, timestampMs: clock.getTimeMs() - testPhone.clockErrorMs }]);
      }
    }
    return { phone, runtime, feedFixes, walkOffsets: (...offsets) => feedFixes(createWalkFixes(offsets)) };
  }

  const testPhone = {
    clock,
    state,
    connection,
    database,
    sharedFiles: [],
    /** How far the phone's clock is ahead of the fixes' clock. */
    clockErrorMs: 0,
    /** Runs before each statement. Throwing makes the statement fail. */
    onStatement: (_sql, _parameters) => {},
    startProcess,
    async openApp(appProcess) {
      const loaded = await appProcess.runtime.loadLibrary();
      await flushPromises();
      return createTestApp(appProcess, loaded);
    },
    launchApp: () => testPhone.openApp(startProcess()),
    shiftPhoneClock(offsetMs) {
      clock.shiftTime(offsetMs);
      testPhone.clockErrorMs += offsetMs;
    },
    /** Lets `successCount` statements run, and fails the next one. */
    failStatement(successCount) {
      let remainingCount = successCount;
      testPhone.onStatement = () => {
        if (remainingCount-- === 0) throw new Error('disk I/O error');
      };
    },
    listRows: () => database.queryRows('SELECT * FROM records ORDER BY collection, id'),
  };
  return testPhone;
}

/** A fresh install, launched. */
export async function launchTestApp(options?) {
  const testPhone = await createTestPhone(options);
  return { testPhone, app: await testPhone.launchApp() };
}

export async function launchAndStartWalk(type?) {
  const { testPhone, app } = await launchTestApp();
  await app.startWalk(type);
  return { testPhone, app };
}
