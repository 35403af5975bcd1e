import fc from 'fast-check';

import { MAX_POINT_COUNT } from '@/src/constants/limits';
import { computeLiveValues, resolveDraft } from '@/src/domain/recording/draftView';
import { findGaps } from '@/src/domain/recording/findGaps';
import {
  computeRelativeError,
  createPoint,
  createPoints,
  PROPERTY_TEST_OPTIONS,
} from '@/test/support/geodesy';
import { flushPromises, launchAndStartWalk, launchTestApp } from '@/test/support/testPhone';
import { expectSameWalk, expectSquare } from '@/test/support/walkAssertions';
import { createFixes, createWalkFixes, SQUARE_LAP_OFFSETS } from '@/test/support/walks';

test('a walk has live values, saves them, and releases the task and keep-awake', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  expect([testPhone.state.isTaskRegistered, app.phone.effects.isKeptAwake]).toEqual([true, true]);
  await app.walkOffsets([0, 0], [100, 0], [100, 100], [0, 100]);
  expectSquare(computeLiveValues(app.getDraft()));
  await app.walkOffsets([0, 100], [0, 0]);
  const measurement = app.finishAndSave();
  await flushPromises();

  expectSquare(measurement);
  expect(measurement.source).toBe('gps');
  expect([testPhone.state.isTaskRegistered, app.phone.effects.isKeptAwake]).toEqual([false, false]);
  expect(testPhone.database.queryRows('SELECT * FROM gps_fixes')).toEqual([]);
  expect((await testPhone.launchApp()).listMeasurements()).toEqual([measurement]);
});

test('Discard releases the task and keep-awake, and leaves no draft', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [30, 0]);
  app.drafts.discardDraft();
  await flushPromises();
  expect([testPhone.state.isTaskRegistered, app.phone.effects.isKeptAwake]).toEqual([false, false]);
  expect((await testPhone.launchApp()).getDraft()).toBeNull();
});

test('each point, the return to the start and a degrading signal have their own haptic', async () => {
  const { app } = await launchAndStartWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS);
  const { haptics } = app.phone.effects;
  expect(haptics).toHaveLength(app.listDraftPoints().length);
  await app.feedFixes(
    createFixes(
      [
        [0, 0],
        [0, 1],
      ],
      { accuracyM: 30 },
    ),
  );
  expect(haptics.filter((pattern) => pattern !== 'pointAdded')).toEqual([
    'returnedToStart',
    'signalDegraded',
  ]);
});

test('R4: batching, duplicates and arrival order do not change the points', async () => {
  const offsetM = fc.integer({ min: -40, max: 40 });
  const deliveriesArbitrary = fc
    .array(fc.tuple(offsetM, offsetM), { minLength: 3, maxLength: 5 })
    .chain((offsets) => {
      const fixes = createWalkFixes(offsets);
      const worseFixes = fixes.map((fix) => ({ ...fix, lat: fix.lat + 0.0002, accuracyM: 15 }));
      return fc
        .subarray([...fixes, ...worseFixes])
        .chain((extras) =>
          fc.shuffledSubarray([...fixes, ...extras], { minLength: fixes.length + extras.length }),
        )
        .map((shuffledFixes) => ({ fixes, shuffledFixes }));
    });

  async function recordBatches(fixes, batchSize) {
    const { testPhone, app } = await launchAndStartWalk();
    for (let index = 0; index < fixes.length; index += batchSize) {
      const batch = fixes.slice(index, index + batchSize);
      testPhone.clock.advanceTime(
        Math.max(0, ...batch.map((fix) => fix.timestampMs - testPhone.clock.getTimeMs())),
      );
      await app.runtime.ingestFixes(batch);
    }
    app.recording.pauseRecording();
    expect((await testPhone.launchApp()).listDraftPoints()).toEqual(app.listDraftPoints());
    return app.listDraftPoints();
  }

  await fc.assert(
    fc.asyncProperty(
      deliveriesArbitrary,
      fc.integer({ min: 1, max: 40 }),
      async ({ fixes, shuffledFixes }, batchSize) => {
        const expectedPoints = await recordBatches(fixes, 1);
        expect(expectedPoints.length).toBeGreaterThan(0);
        expect(await recordBatches(shuffledFixes, batchSize)).toEqual(expectedPoints);
      },
    ),
    { ...PROPERTY_TEST_OPTIONS, numRuns: 20 },
  );
});

test('an edge across a pause and an unwalked closing edge are saved as gaps', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [100, 0], [100, 50]);
  app.recording.pauseRecording();
  testPhone.clock.advanceTime(5_000);
  await app.recording.startRecording();
  await app.walkOffsets([50, 100], [0, 100]);
  app.recording.finishRecording();
  expect(findGaps(app.saveDraft())).toMatchObject([
    { lengthM: expect.closeTo(100, 0) },
    { lengthM: expect.closeTo(Math.hypot(50, 50), 0) },
  ]);
});

test('a position that jumps 80 m and stays there is a gap', async () => {
  const { app } = await launchAndStartWalk('distance');
  await app.walkOffsets([0, 0], [50, 0]);
  await app.walkOffsets([50, 80], [100, 80]);
  expect(findGaps(app.finishAndSave())).toMatchObject([{ lengthM: expect.closeTo(80, 0) }]);
});

test('a second lap does not double the live area', async () => {
  const { app } = await launchAndStartWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS, [101, -1], [101, 101], [-1, 101]);
  expect(computeRelativeError(computeLiveValues(app.getDraft()).areaM2, 10_000)).toBeLessThan(0.03);
});

test('R16: a finished walk keeps its points and can continue', async () => {
  const { app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [100, 0], [100, 100]);
  const expectedPoints = app.listDraftPoints();
  app.recording.finishRecording();
  expectSameWalk(resolveDraft(app.getDraft()).recordedPoints, expectedPoints);
  await app.recording.startRecording();
  await app.walkOffsets([100, 100], [0, 100], [0, 0]);
  expectSquare(app.finishAndSave());
});

test('R17: two walked sides and a tapped corner make a mixed square', async () => {
  const { app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [100, 0], [100, 100]);
  app.recording.pauseRecording();
  app.drafts.replaceShape({ points: [...app.listDraftPoints(), createPoint([0, 100])] });
  const measurement = app.finishAndSave();
  expectSquare(measurement);
  expect(measurement.source).toBe('mixed');
});

test('R18: invalid fixes are ignored, and an accuracy of exactly 20 m is accepted', async () => {
  const { app } = await launchAndStartWalk();
  const [fix] = createFixes([[0, 0]]);
  const defects = [
    { accuracyM: 0 },
    { accuracyM: -1 },
    { accuracyM: null },
    { accuracyM: NaN },
    { accuracyM: 20.01 },
    { lat: NaN },
    { lon: 200 },
  ];
  await app.feedFixes(defects.map((defect) => ({ ...fix, ...defect })));
  await app.runtime.ingestFixes([]);
  expect(app.getDraft()).toMatchObject({ status: 'recording', track: null });
  await app.feedFixes([{ ...fix, accuracyM: 20 }]);
  expect(app.listDraftPoints()).toMatchObject([{ accuracyM: 20 }]);
});

test('Finish with too few points explains why and keeps recording', async () => {
  const { app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [5, 0]);
  expect(app.recording.finishRecording).toThrow('walkTooShort');
  expect(app.getDraft()).toMatchObject({ status: 'recording', track: { pointCount: 2 } });
  expect(() => app.drafts.startDraft('marker')).toThrow('draftExists');
});

test('a task that fails to start reports the cause and starts no session', async () => {
  const { app } = await launchTestApp();
  app.services.location.startTracking = () => Promise.reject(new Error('App is in the background'));
  await expect(app.startWalk()).rejects.toThrow('App is in the background');
  expect(app.getDraft().status).toBe('idle');
});

test('at 20,000 points recording pauses and the draft can be saved', async () => {
  const { app } = await launchTestApp();
  app.drafts.startDraft('distance');
  const offsets = Array.from({ length: MAX_POINT_COUNT - 5 }, (_, index) => [
    4 * (index - MAX_POINT_COUNT + 5),
    0,
  ]);
  app.drafts.replaceShape({ points: createPoints(offsets) });
  await app.recording.startRecording();
  await app.walkOffsets([0, 0], [100, 0]);
  expect(app.getDraft()).toMatchObject({ status: 'paused', pauseReason: 'pointLimit' });
  await expect(app.recording.startRecording()).rejects.toThrow('tooManyPoints');
  expect(app.finishAndSave().points.length).toBe(20_000);
});

test('a drive whose position updates only with every second fix is recorded', async () => {
  const { app } = await launchAndStartWalk();
  const fixes = createWalkFixes(SQUARE_LAP_OFFSETS, { speedMps: 10 });
  await app.feedFixes(fixes.flatMap((fix) => [fix, fix]));
  expectSquare(app.finishAndSave());
});

test('Finish cancels a Resume that is still starting the task', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS);
  app.recording.pauseRecording();
  const resumption = app.recording.startRecording();
  app.recording.finishRecording();
  await resumption;
  expect([app.getDraft().status, testPhone.state.isTaskRegistered]).toEqual(['finished', false]);
});

test('restoring a repaired shape after an edit restores the recorded track too', async () => {
  const { app } = await launchAndStartWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS, [60, 1]);
  app.recording.finishRecording();
  const expected = resolveDraft(app.getDraft());
  app.drafts.replaceShape({ points: [] });
  app.drafts.replaceShape(expected.shape);
  expect(resolveDraft(app.getDraft())).toEqual({ ...expected, repair: expect.any(Object) });
});
