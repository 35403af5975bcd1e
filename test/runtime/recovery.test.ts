import fc from 'fast-check';

import { findGaps } from '@/src/domain/recording/findGaps';
import { computeRelativeError, PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';
import { launchTestApp } from '@/test/support/testPhone';
import { expectSameWalk, expectSquare } from '@/test/support/walkAssertions';
import { createFixes, createWalkFixes, SQUARE_LAP_OFFSETS } from '@/test/support/walks';

const MINUTE_MS = 60_000;
const SECOND_HALF_OFFSETS = SQUARE_LAP_OFFSETS.slice(2);

async function walkHalfOfSquare() {
  const { testPhone, app } = await launchTestApp();
  await app.startWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(0, 3));
  return { testPhone, app, walkedPoints: app.listDraftPoints() };
}

async function expectCompletedSquare(app) {
  await app.recording.startRecording();
  await app.walkOffsets(...SECOND_HALF_OFFSETS);
  expectSquare(app.finishAndSave());
  expect(app.listMeasurements()).toHaveLength(1);
}

test('R1: a kill after any statement keeps every acknowledged point, and saves at most once', async () => {
  const lapFixes = createWalkFixes(
    SQUARE_LAP_OFFSETS.slice(0, 4).map(([east, north]) => [east / 8, north / 8]),
  );

  /** Returns true when the walk was saved before the kill. */
  async function runUntilKill(statementLimit, pauseIndex) {
    const { testPhone, app } = await launchTestApp();
    let statementCount = 0;
    let acknowledgedPoints = [];
    const isKilled = () => statementCount > statementLimit;
    testPhone.onStatement = () => {
      if (++statementCount > statementLimit) throw new Error('killed');
    };
    const steps = [app.startWalk, ...lapFixes.map((fix) => () => app.feedFixes([fix]))];
    steps.splice(
      pauseIndex,
      0,
      app.recording.pauseRecording,
      () => app.drafts.replaceShape({ points: app.listDraftPoints() }),
      app.recording.startRecording,
    );
    try {
      for (const runStep of steps) {
        await runStep();
        if (!isKilled()) acknowledgedPoints = app.listDraftPoints();
      }
      app.finishAndSave();
    } catch (error) {
      if (!isKilled()) throw error;
    }

    testPhone.onStatement = () => {};
    const relaunched = await testPhone.launchApp();
    const copies = relaunched.listMeasurements().map(({ points }) => points);
    expect(copies).toHaveLength(app.listMeasurements().length);
    if (relaunched.getDraft()) copies.push(relaunched.listDraftPoints());
    expectSameWalk(copies.flat(), acknowledgedPoints);
    return !isKilled();
  }

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: lapFixes.length }), async (pauseIndex) => {
      let statementLimit = 0;
      while (!(await runUntilKill(statementLimit, pauseIndex))) statementLimit++;
      expect(statementLimit).toBeGreaterThan(lapFixes.length);
    }),
    { ...PROPERTY_TEST_OPTIONS, numRuns: 5 },
  );
});

test('R2: a walk killed while paused reopens paused, and fixes from the pause add nothing', async () => {
  const { testPhone, app, walkedPoints } = await walkHalfOfSquare();
  app.recording.pauseRecording();
  const relaunched = await testPhone.launchApp();
  await relaunched.walkOffsets([100, 100], [150, 150], [100, 100]);
  expect(relaunched.getDraft().status).toBe('paused');
  expectSameWalk(relaunched.listDraftPoints(), walkedPoints);
  await expectCompletedSquare(relaunched);
});

test('R3: a headless start stores a batch of 40 fixes without loading the library', async () => {
  const { testPhone } = await walkHalfOfSquare();
  const startMs = testPhone.clock.getTimeMs() + 1_000;
  const statements = [];
  testPhone.onStatement = (sql) => statements.push(sql);
  testPhone.clock.advanceTime(40_000);
  void testPhone
    .startProcess()
    .runtime.ingestFixes(createWalkFixes(SECOND_HALF_OFFSETS, { startMs }).slice(0, 40));

  expect(
    testPhone.database.queryRows('SELECT * FROM gps_fixes WHERE timestamp_ms >= ?', [startMs]),
  ).toHaveLength(40);
  expect(statements.filter((sql) => sql.includes('records'))).toEqual([]);
});

test('a headless task keeps recording and marks the gap; opening the UI later pauses', async () => {
  const { testPhone } = await walkHalfOfSquare();
  testPhone.clock.advanceTime(MINUTE_MS);
  const headlessProcess = testPhone.startProcess();
  await headlessProcess.walkOffsets([40, 100], [0, 100], [0, 0]);
  const app = await testPhone.openApp(headlessProcess);
  expect(app.getDraft()).toMatchObject({ status: 'paused', pauseReason: 'interruption' });
  const measurement = app.finishAndSave();
  expect(computeRelativeError(measurement.areaM2, 10_000)).toBeLessThan(0.02);
  expect(findGaps(measurement)).toMatchObject([{ lengthM: expect.closeTo(60, 0) }]);
});

test.each([
  ['R5: an hour later', 60],
  ['five minutes later', 5],
])(
  '%s and 5 km away, a relaunch adds no point, stops the task and offers the draft',
  async (_, minuteCount) => {
    const { testPhone, walkedPoints } = await walkHalfOfSquare();
    testPhone.clock.advanceTime(minuteCount * MINUTE_MS);
    const appProcess = testPhone.startProcess();
    await appProcess.runtime.ingestFixes(
      createFixes([[5_000, 0]], { startMs: testPhone.clock.getTimeMs() - MINUTE_MS }),
    );
    await appProcess.walkOffsets([5_000, 0], [5_010, 0]);
    const app = await testPhone.openApp(appProcess);
    expect(app.getDraft().status).toBe('paused');
    expectSameWalk(app.listDraftPoints(), walkedPoints);
    expect(testPhone.state.isTaskRegistered).toBe(false);
  },
);

test.each([5, 60])(
  'a headless fix with %i m accuracy after 15 minutes of silence stops the task',
  async (accuracyM) => {
    const { testPhone, walkedPoints } = await walkHalfOfSquare();
    testPhone.clock.advanceTime(16 * MINUTE_MS);
    await testPhone.startProcess().feedFixes(createFixes([[5_000, 0]], { accuracyM }));
    expect(testPhone.state.isTaskRegistered).toBe(false);
    expectSameWalk((await testPhone.launchApp()).listDraftPoints(), walkedPoints);
  },
);

test.each(['before', 'after'])(
  'fixes queued during a kill count when they arrive %s the UI opens',
  async (order) => {
    const { testPhone } = await walkHalfOfSquare();
    const queuedFixes = createWalkFixes(SECOND_HALF_OFFSETS, { startMs: testPhone.clock.getTimeMs() });
    testPhone.clock.advanceTime(5 * MINUTE_MS);
    const appProcess = testPhone.startProcess();
    if (order === 'before') {
      testPhone.failStatement(0);
      await expect(appProcess.runtime.ingestFixes(queuedFixes)).rejects.toThrow('disk I/O error');
    }
    const app = await testPhone.openApp(appProcess);
    if (order === 'after') await app.runtime.ingestFixes(queuedFixes);
    expectSquare(app.finishAndSave());
  },
);

test('R19: a full disk shows a warning, and the points are written when space returns', async () => {
  const { testPhone, app } = await walkHalfOfSquare();
  testPhone.state.isDiskFull = true;
  await app.walkOffsets(...SECOND_HALF_OFFSETS);
  expect(app.getDraft().storageErrorMessage).toMatch('disk is full');
  expect(app.finishAndSave).toThrow('disk is full');

  testPhone.state.isDiskFull = false;
  testPhone.clock.advanceTime(5_000);
  expect(app.getDraft().storageErrorMessage).toBeNull();
  expect(computeRelativeError((await testPhone.launchApp()).saveDraft().areaM2, 10_000)).toBeLessThan(0.01);
});

test('R20: five undone points stay removed after Resume and a kill', async () => {
  const { testPhone, app, walkedPoints } = await walkHalfOfSquare();
  app.recording.pauseRecording();
  app.drafts.replaceShape({ points: walkedPoints.slice(0, -5) });
  const resumeTimestamp = new Date(testPhone.clock.getTimeMs()).toISOString();
  await app.recording.startRecording();
  await app.walkOffsets([100, 85], [60, 85]);

  const points = (await testPhone.launchApp()).listDraftPoints();
  expectSameWalk(points, app.listDraftPoints());
  expect(points.filter(({ capturedAt }) => capturedAt <= resumeTimestamp)).toEqual(walkedPoints.slice(0, -5));
});

test.each([
  ['draft', `UPDATE records SET json = '{' WHERE collection = 'draft'`],
  ['GPS session', `UPDATE gps_session SET progress_json = '{'`],
])('a walk survives a corrupt %s row', async (_, corruptingSql) => {
  const { testPhone, walkedPoints } = await walkHalfOfSquare();
  testPhone.database.runStatement(corruptingSql);
  const app = await testPhone.launchApp();
  expectSameWalk(app.listDraftPoints(), walkedPoints);
  await expectCompletedSquare(app);
});
