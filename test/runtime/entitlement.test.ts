import { LockedActionError } from '@/services/commandErrors';
import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { createStoreEntitlement } from '@/test/fakeBilling';
import { createArea } from '@/test/support/geodesy';
import { createFieldSamples } from '@/test/support/samples';
import { flushPromises, launchTestApp } from '@/test/support/testPhone';

const DAY_MS = 86_400_000;

describe.each(['free', 'expired'])('a user whose entitlement is %s', (subscription) => {
  async function launchWithFiveFields() {
    const { testPhone, app } = await launchTestApp({ subscription });
    return { testPhone, app, ids: app.addSamples(createFieldSamples(5, { groupId: 'sample-north' })) };
  }

  test('is refused every premium command', async () => {
    const { testPhone, app, ids } = await launchWithFiveFields();
    app.measurements.updateDetails(ids[0], { groupId: DEFAULT_GROUP_ID });
    const expectedRows = testPhone.listRows();
    const groupFields = { name: 'South', colorHex: '#123456' };
    for (const runCommand of [
      () => app.measurements.deleteMeasurements(ids),
      () => app.measurements.moveToGroup(ids, DEFAULT_GROUP_ID),
      () => app.measurements.changeColor(ids, '#123456'),
      () => app.measurements.applyEdit({ tool: 'copy', sourceIds: [ids[0]], shapes: [createArea()] }),
      () => app.measurements.updateDetails(ids[0], { groupId: 'sample-north' }),
      () => app.groups.createGroup(groupFields),
      () => app.groups.updateGroup('sample-north', groupFields),
      () => app.groups.deleteGroup('sample-north'),
      () => app.exportMeasurements(ids, 'kml'),
    ]) {
      await expect(async () => runCommand()).rejects.toThrow(LockedActionError);
    }
    expect(testPhone.listRows()).toEqual(expectedRows);
  });

  test('can rename, reshape, export and delete each record', async () => {
    const { testPhone, app, ids } = await launchWithFiveFields();
    app.measurements.updateDetails(ids[4], { name: 'Renamed' });
    app.measurements.updateShape(
      ids[4],
      createArea([
        [0, 0],
        [100, 0],
        [0, 100],
      ]),
    );
    await app.exportMeasurements([ids[4]], 'geojson');
    app.measurements.deleteMeasurements([ids[4]]);
    expect(JSON.parse(testPhone.sharedFiles[0].text).features[0].properties).toMatchObject({
      name: 'Renamed',
      group: 'North',
      areaM2: expect.closeTo(5_000, 1),
    });
    expect(app.listMeasurements()).toHaveLength(4);
  });

  test('can save only while fewer than 3 are stored, and keeps the draft across a restart', async () => {
    const { testPhone, app } = await launchTestApp({ subscription });
    const [{ id }] = createFieldSamples(3).map((shape) => app.drawAndSave(shape));
    expect(() => app.drawAndSave(createArea())).toThrow(LockedActionError);
    const relaunched = await testPhone.launchApp();
    relaunched.measurements.deleteMeasurements([id]);
    expect(relaunched.saveDraft().areaM2).toBeCloseTo(10_000, 1);
  });
});

test('offline, the stored entitlement holds until expiresAt', async () => {
  const { testPhone } = await launchTestApp({ subscription: 'trial' });
  testPhone.state.storeBehavior = 'unreachable';
  testPhone.clock.advanceTime(3 * DAY_MS - 1);
  const { entitlement } = await testPhone.launchApp();
  expect(() => entitlement.requireAccess('batch')).not.toThrow();
  testPhone.clock.advanceTime(1);
  expect(() => entitlement.requireAccess('batch')).toThrow(LockedActionError);
});

test('a return to the foreground refreshes the entitlement', async () => {
  const { testPhone, app } = await launchTestApp({ subscription: 'free' });
  testPhone.clock.advanceTime(DAY_MS);
  const nowMs = testPhone.clock.getTimeMs();
  app.phone.updateState({ entitlement: createStoreEntitlement('active', nowMs), isForeground: true });
  await flushPromises();
  expect(app.store.getState().entitlement).toMatchObject({
    state: 'active',
    lastCheckedAt: new Date(nowMs).toISOString(),
  });
});

test('a refresh that started before a purchase does not overwrite it', async () => {
  const { app } = await launchTestApp({ subscription: 'free' });
  let resolveRefresh;
  app.services.billing.getEntitlement = () => new Promise((resolve) => (resolveRefresh = resolve));
  const refresh = app.entitlement.refreshEntitlement();
  await app.entitlement.purchaseProduct('weekly');
  resolveRefresh(createStoreEntitlement('free', 0));
  await refresh;
  expect(app.store.getState().entitlement).toMatchObject({ state: 'trial', productId: 'weekly' });
});

test.each([
  ['canceled', 'purchaseCanceled'],
  ['refused', 'purchaseRefused'],
  ['unreachable', 'storeUnreachable'],
])('a %s store request keeps the stored entitlement', async (storeBehavior, expectedReason) => {
  const { testPhone, app } = await launchTestApp({ subscription: 'trial' });
  const expectedRows = testPhone.listRows();
  testPhone.state.storeBehavior = storeBehavior;
  await expect(app.entitlement.purchaseProduct('annual')).rejects.toThrow(expectedReason);
  await expect(app.entitlement.restorePurchases()).rejects.toThrow(expectedReason);
  expect(testPhone.listRows()).toEqual(expectedRows);
});
