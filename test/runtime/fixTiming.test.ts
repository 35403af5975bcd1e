import { createPoint } from '@/test/support/geodesy';
import { launchAndStartWalk, launchTestApp } from '@/test/support/testPhone';
import { expectSquare } from '@/test/support/walkAssertions';
import { createFixes, createWalkFixes, SQUARE_LAP_OFFSETS, WALK_START_MS } from '@/test/support/walks';

test('R6: a first fix stamped 10 minutes before Start adds no point', async () => {
  const { app } = await launchAndStartWalk();
  await app.runtime.ingestFixes(createFixes([[800, 0]], { startMs: WALK_START_MS - 600_000 }));
  expect([app.listDraftPoints(), app.location.status.getValue().signal]).toEqual([[], 'waiting']);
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

test.each([2, 4])(
  'setting back the clock that stamps the fixes, after side %i, loses nothing',
  async (sideCount) => {
    const { testPhone, app } = await launchAndStartWalk();
    await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(0, sideCount + 1));
    testPhone.clock.shiftTime(-600_000);
    if (sideCount < 4) await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(sideCount));
    expectSquare(app.finishAndSave());
  },
);

test('an edit before the first fix hides nothing when the phone clock is ahead', async () => {
  const { testPhone, app } = await launchTestApp();
  testPhone.shiftPhoneClock(180_000);
  await app.startWalk();
  app.recording.pauseRecording();
  app.drafts.replaceShape({ points: [createPoint([0, 0])] });
  await app.recording.startRecording();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS);
  expectSquare(app.finishAndSave());
});

test('late duplicates do not prevent the offset from being confirmed', async () => {
  const { testPhone, app } = await launchTestApp();
  testPhone.shiftPhoneClock(180_000);
  await app.startWalk();
  const fixes = createWalkFixes(SQUARE_LAP_OFFSETS);
  for (const [index, fix] of fixes.entries()) {
    if (index === 200) testPhone.shiftPhoneClock(-180_000);
    await app.runtime.ingestFixes([fix]);
    await app.runtime.ingestFixes([fixes[Math.max(0, index - 2)]]);
    testPhone.clock.advanceTime(1_000);
  }
  expectSquare(app.finishAndSave());
});

test('a lone fix stamped an hour ahead is not journaled, even when it is delivered twice', async () => {
  const { testPhone, app } = await launchAndStartWalk();
  await app.walkOffsets([0, 0], [100, 0]);
  const startMs = testPhone.clock.getTimeMs() + 3_600_000;
  for (const fix of [0, 1].flatMap(() => createFixes([[100, 0]], { startMs })))
    await app.runtime.ingestFixes([fix]);
  await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(1));
  expectSquare((await testPhone.launchApp()).finishAndSave());
});
