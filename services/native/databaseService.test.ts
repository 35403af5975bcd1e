import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from './databaseService';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const getAllSync = jest.fn(() => [{ id: 7 }]);
const executeSync = jest.fn(() => ({ getAllSync }));
const connection = {
  execSync: jest.fn(),
  closeSync: jest.fn(),
  prepareSync: jest.fn(() => ({ executeSync })),
};

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseSync.mockReturnValue(connection);
});

test('the connection sets a busy timeout before it enables WAL and full durability', () => {
  openDatabase();
  expect(connection.execSync).toHaveBeenCalledWith(
    expect.stringMatching(/busy_timeout = [1-9].*journal_mode = WAL.*synchronous = FULL/s),
  );
});

test('a connection that cannot be configured is closed', () => {
  connection.execSync.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  expect(openDatabase).toThrow('disk is full');
  expect(connection.closeSync).toHaveBeenCalledTimes(1);
});

test('each statement is prepared once and stepped to completion on every run', () => {
  const database = openDatabase();
  database.runStatement('INSERT INTO item VALUES (?)', [1]);
  database.runStatement('INSERT INTO item VALUES (?)', [null]);
  expect(database.queryRows('SELECT id FROM item')).toEqual([{ id: 7 }]);

  expect(connection.prepareSync).toHaveBeenCalledTimes(2);
  expect(executeSync.mock.calls).toEqual([[[1]], [[null]], [[]]]);
  expect(getAllSync).toHaveBeenCalledTimes(3);
});
