import { findPlaces } from '@/services/placeSearchService';
import { createPoint } from '@/test/support/geodesy';
import { flushPromises, launchTestApp } from '@/test/support/testPhone';
import { createFixes, WALK_START_MS } from '@/test/support/walks';

async function launchWithVisibleMap() {
  const { testPhone, app } = await launchTestApp();
  const releaseWatcher = app.location.retainWatcher();
  await flushPromises();
  return { testPhone, app, releaseWatcher, getSignal: () => app.location.status.getValue().signal };
}

function createFixesWithAccuracies(...accuraciesM) {
  return accuraciesM.flatMap((accuracyM, index) => createFixes([[index, 0]], { accuracyM }));
}

test('the signal is waiting, then weak for 5 s after an inaccurate fix, then lost after 15 s', async () => {
  const { testPhone, app, getSignal } = await launchWithVisibleMap();
  expect(getSignal()).toBe('waiting');
  await app.feedFixes(createFixesWithAccuracies(30, 5, 5, 5, 5));
  expect(getSignal()).toBe('weak');
  await app.feedFixes(createFixesWithAccuracies(5));
  testPhone.clock.advanceTime(14_000);
  expect(getSignal()).toBe('good');
  testPhone.clock.advanceTime(1_000);
  expect(getSignal()).toBe('lost');
});

test.each([0, 180_000, -180_000])(
  'a GPS point is the best fix of the last 5 s, with a clock error of %i ms',
  async (clockErrorMs) => {
    const { testPhone, app } = await launchWithVisibleMap();
    testPhone.shiftPhoneClock(clockErrorMs);
    await app.feedFixes(createFixesWithAccuracies(1, 9, 9, 3, 9, 9, 9));
    expect(app.location.captureGpsPoint()).toMatchObject({ lon: createPoint([3, 0]).lon, accuracyM: 3 });
    testPhone.clock.advanceTime(5_001);
    expect(app.location.captureGpsPoint).toThrow('noRecentFix');
  },
);

test('neither a cached fix nor an inaccurate one is a GPS point', async () => {
  const { app } = await launchWithVisibleMap();
  await app.runtime.ingestFixes(createFixes([[800, 0]], { startMs: WALK_START_MS - 600_000 }));
  expect(app.location.captureGpsPoint).toThrow('noRecentFix');
  await app.feedFixes(createFixesWithAccuracies(21));
  expect(app.location.captureGpsPoint).toThrow('noRecentFix');
});

test('the watcher runs only while a map is visible in the foreground', async () => {
  const {
    app: { phone },
    releaseWatcher,
  } = await launchWithVisibleMap();
  const watcherCounts = [phone.fixWatchers.size];
  for (const runStep of [
    () => phone.updateState({ isForeground: false }),
    () => phone.updateState({ isForeground: true }),
    releaseWatcher,
  ]) {
    runStep();
    await flushPromises();
    watcherCounts.push(phone.fixWatchers.size);
  }
  expect(watcherCounts).toEqual([1, 0, 1, 0]);
});

test.each(['denied', 'approximate', 'servicesOff'])(
  'recording does not start with access %s',
  async (locationAccess) => {
    const { testPhone, app } = await launchTestApp();
    testPhone.state.locationAccess = locationAccess;
    await expect(app.startWalk()).rejects.toThrow('locationUnavailable');
    expect(testPhone.state.isTaskRegistered).toBe(false);
  },
);

test('location services switched off during a walk are noticed, and the task restarts with them', async () => {
  const { testPhone, app } = await launchWithVisibleMap();
  await app.startWalk();
  for (const locationAccess of ['servicesOff', 'granted']) {
    Object.assign(testPhone.state, { locationAccess, isTaskRegistered: false });
    testPhone.clock.advanceTime(4_000);
    await flushPromises();
    expect(app.location.status.getValue().access).toBe(locationAccess);
  }
  expect(testPhone.state.isTaskRegistered).toBe(true);
});

test('place search fails after 8 s without a response', async () => {
  const { testPhone, app } = await launchTestApp();
  const onFailure = jest.fn();
  findPlaces({ ...app.services, searchPlaces: () => new Promise(() => {}) }, 'Linz').catch(onFailure);
  testPhone.clock.advanceTime(7_999);
  await flushPromises();
  expect(onFailure).not.toHaveBeenCalled();
  testPhone.clock.advanceTime(1);
  await flushPromises();
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'searchNeedsConnection' }));
});
