import fc from 'fast-check';

import { MAX_POINT_COUNT } from '@/src/constants/limits';
import { computeLiveValues, findOpenEndLengthM } from '@/src/domain/recording/draftView';
import { findGaps } from '@/src/domain/recording/findGaps';
import { expectSameWalk } from '@/test/support/expectSameWalk';
import {
  computeRelativeError,
  createPoint,
  createPoints,
  PROPERTY_TEST_OPTIONS,
} from '@/test/support/geodesy';
import { flushPromises, launchTestApp } from '@/test/support/testPhone';
import { createFixes, createWalkFixes, SQUARE_LAP_OFFSETS, WALK_START_MS } from '@/test/support/walks';

async function launchAndStartWalk(type?) {
  const { testPhone, app } = await launchTestApp();
  await app.startWalk(type);
  return { testPhone, app };
}

function expectSquare({ areaM2, perimeterM }) {
  expect(computeRelativeError(areaM2, 10_000)).toBeLessThan(0.01);
  expect(computeRelativeError(perimeterM, 400)).toBeLessThan(0.02);
}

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

test('R6: a first fix stamped 10 minutes before Start adds no point', async () => {
  const { app } = await launchAndStartWalk();
  await app.runtime.ingestFixes(createFixes([[800, 0]], { startMs: WALK_START_MS - 600_000 }));
  await app.walkOffsets(...SQUARE_LAP_OFFSETS);
  expectSquare(app.finishAndSave());
});

test.each([
  ['R7: a phone clock 3 minutes ahead', 180_000, 0],
  ['R7: a phone clock 3 minutes behind', -180_000, 0],
  ['a phone clock set back during the walk', 180_000, -180_000],
  ['a phone clock set forward during the walk', -180_000, 180_000],
])('%s loses no fix and counts none from a pause', async (_, initialErrorMs, correctionMs) => {
  const { testPhone, app } = await launchTestApp();
  testPhone.shiftPhoneClock(initialErrorMs);
  await app.startWalk();
  await app.walkOffsets([0, 0], [100, 0]);
  testPhone.shiftPhoneClock(correctionMs);
  await app.walkOffsets([100, 0], [100, 100]);
  app.recording.pauseRecording();
  await app.walkOffsets([100, 100], [160, 100], [160, 160], [100, 100]);
  await app.recording.startRecording();
  await app.walkOffsets([100, 100], [0, 100], [0, 0]);
  expect(app.recording.getElapsedMs() / 1_000).toBeCloseTo(400 / 1.4, -1);
  expectSquare(app.finishAndSave());
});

test('a batch that arrives after Finish still completes the walk', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [100, 0], [100, 100]);
  const lateFixes = createWalkFixes(SQUARE_LAP_OFFSETS.slice(2), { startMs: testPhone.clock.getTimeMs() });
  testPhone.clock.advanceTime(lateFixes.length * 1_000);
  app.recording.finishRecording();
  testPhone.clock.advanceTime(30_000);
  await app.runtime.ingestFixes(lateFixes);
  expectSquare(app.saveDraft());
});

test('an edge across a pause is a gap, and an unwalked closing edge is reported', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [100, 0], [100, 50]);
  app.recording.pauseRecording();
  testPhone.clock.advanceTime(5_000);
  await app.recording.startRecording();
  await app.walkOffsets([50, 100], [0, 100]);
  app.recording.finishRecording();
  expect(findOpenEndLengthM(app.getDraft())).toBeCloseTo(100, 0);
  expect(findGaps(app.saveDraft())).toMatchObject([{ lengthM: expect.closeTo(Math.hypot(50, 50), -1) }]);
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
  expectSameWalk(app.listDraftPoints(), expectedPoints);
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
