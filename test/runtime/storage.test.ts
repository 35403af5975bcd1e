import { readFileSync } from 'node:fs';
import path from 'node:path';

import { NewerSchemaError, SCHEMA_VERSION } from '@/services/storage/migrateSchema';
import { createArea } from '@/test/support/geodesy';
import { createFieldSamples } from '@/test/support/samples';
import { createTestPhone, launchTestApp } from '@/test/support/testPhone';

/** The store is unreachable, so that a launch has no reason to write. */
async function createPhoneWithLibrary() {
  const { testPhone, app } = await launchTestApp();
  const ids = app.addSamples(createFieldSamples(3));
  app.settings.updateSettings({ unitSystem: 'imperial' });
  testPhone.state.storeBehavior = 'unreachable';
  return { testPhone, app, ids, expectedRows: testPhone.listRows() };
}

/** redux-persist writes on an interval, one key per tick. */
function runPersistenceTimers() {
  return jest.advanceTimersByTimeAsync(60_000);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test('D1: a slow read changes no row', async () => {
  const { testPhone, expectedRows } = await createPhoneWithLibrary();
  testPhone.onStatement = () => jest.advanceTimersByTime(10_000);
  const app = await testPhone.launchApp();
  await runPersistenceTimers();
  expect(app.listMeasurements()).toHaveLength(3);
  expect(testPhone.listRows()).toEqual(expectedRows);
});

test.each([0, 1, 2])(
  'D1: a failure of read %i changes no row, and a retry loads everything',
  async (readIndex) => {
    const { testPhone, expectedRows } = await createPhoneWithLibrary();
    testPhone.failStatement(readIndex);
    const appProcess = testPhone.startProcess();
    await expect(testPhone.openApp(appProcess)).rejects.toThrow('disk I/O error');
    await runPersistenceTimers();
    expect(testPhone.listRows()).toEqual(expectedRows);
    expect((await testPhone.openApp(appProcess)).listMeasurements()).toHaveLength(3);
  },
);

test.each([
  `'{"id":'`,
  `'null'`,
  `json_set(json, '$.points[1].lat', 'north')`,
  `json_set(json, '$.points', json('[]'))`,
])('D1: a row corrupted to %s is kept and reported, and the others load', async (jsonExpression) => {
  const { testPhone, ids } = await createPhoneWithLibrary();
  testPhone.database.runStatement(`UPDATE records SET json = ${jsonExpression} WHERE id = ?`, [ids[1]]);
  const expectedRows = testPhone.listRows();
  const app = await testPhone.launchApp();
  await runPersistenceTimers();
  expect(app.listMeasurements().map(({ name }) => name)).toEqual(['Field 1', 'Field 3']);
  expect(app.store.unreadableRecordCount).toBe(1);
  expect(testPhone.listRows()).toEqual(expectedRows);
  app.drawAndSave(createArea());
  expect(testPhone.listRows()).toEqual(expect.arrayContaining(expectedRows));
});

test('an unreadable row is set aside before a write replaces it', async () => {
  const { testPhone } = await createPhoneWithLibrary();
  testPhone.database.runStatement(`UPDATE records SET json = '{' WHERE collection = 'settings'`);
  (await testPhone.launchApp()).settings.updateSettings({ mapStyle: 'land' });
  expect(testPhone.database.queryRows('SELECT json FROM unreadable_records')).toEqual([{ json: '{' }]);
});

test.each([
  ['a failing migration', 0, 'already exists'],
  ['a newer schema', SCHEMA_VERSION + 1, NewerSchemaError],
])('D1: %s changes nothing', async (_, storedVersion, expectedError) => {
  const { testPhone, expectedRows } = await createPhoneWithLibrary();
  testPhone.database.runStatement(`PRAGMA user_version = ${storedVersion}`);
  await expect(testPhone.launchApp()).rejects.toThrow(expectedError);
  await runPersistenceTimers();
  expect(testPhone.listRows()).toEqual(expectedRows);
  expect(testPhone.database.queryRows('PRAGMA user_version')).toEqual([{ user_version: storedVersion }]);
});

test('a migration that fails halfway rolls back, and the next launch completes it', async () => {
  const testPhone = await createTestPhone();
  testPhone.failStatement(4);
  await expect(testPhone.launchApp()).rejects.toThrow('disk I/O error');
  expect(testPhone.database.queryRows('SELECT name FROM sqlite_master')).toEqual([]);
  expect((await testPhone.launchApp()).listMeasurements()).toEqual([]);
});

test('a rename writes one row, and its text stays text', async () => {
  const { testPhone, app, ids } = await createPhoneWithLibrary();
  const details = { name: `'); DROP TABLE records; -- खेत 🌾`, description: 'a\u0000b\n%{name} \\ "c"' };
  const statements = [];
  testPhone.onStatement = (sql) => statements.push(sql.split(' ')[0]);
  app.measurements.updateDetails(ids[0], details);
  expect(statements).toEqual(['BEGIN', 'INSERT', 'COMMIT']);
  expect((await testPhone.launchApp()).store.getState().measurements[ids[0]]).toMatchObject(details);
});

test('a failed Save keeps the draft, and a repeated Save stores one measurement', async () => {
  const { testPhone, app } = await launchTestApp();
  app.drafts.startDraft('area');
  app.drafts.replaceShape(createArea());
  testPhone.failStatement(2);
  expect(app.saveDraft).toThrow('disk I/O error');
  await runPersistenceTimers();
  expect(app.listMeasurements()).toEqual([]);
  const measurement = app.saveDraft();
  expect(app.drafts.saveDraft(measurement.id, measurement)).toBe(measurement);
  expect((await testPhone.launchApp()).listMeasurements()).toEqual([measurement]);
});

test.each(Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1))(
  'data stored in format version %i opens whole',
  async (version) => {
    const readFixture = (extension) =>
      readFileSync(path.join(__dirname, `../fixtures/format-${version}.${extension}`), 'utf8');
    const testPhone = await createTestPhone();
    testPhone.state.storeBehavior = 'unreachable';
    testPhone.connection.exec(readFixture('sql'));
    const app = await testPhone.launchApp();
    expect(app.store.unreadableRecordCount).toBe(0);
    expect(app.store.getState()).toMatchObject(JSON.parse(readFixture('json')));
    // Every fixture holds an interrupted 60 m walk, partly in the draft and partly in the journal.
    expect(app.finishAndSave().lengthM).toBeCloseTo(60, 1);
  },
);
