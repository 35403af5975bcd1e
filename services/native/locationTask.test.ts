import { defineTask } from 'expo-task-manager';

import { defineLocationTask, LOCATION_TASK_NAME } from './locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const LOCATIONS = [
  { coords: { latitude: 48.2, longitude: 15.1, accuracy: 4, speed: 1.4 }, timestamp: 1000.4 },
  { coords: { latitude: 48.3, longitude: 15.2, accuracy: null, speed: null }, timestamp: 2000, mocked: true },
];

function defineExecutor(ingestFixes) {
  defineLocationTask(ingestFixes);
  return defineTask.mock.calls.findLast(([taskName]) => taskName === LOCATION_TASK_NAME)[1];
}

test('a batch is ingested unfiltered, with integer timestamps and mocked fixes', async () => {
  const ingestFixes = jest.fn();
  await defineExecutor(ingestFixes)({ data: { locations: LOCATIONS }, error: null });
  expect(ingestFixes).toHaveBeenCalledWith([
    { lat: 48.2, lon: 15.1, accuracyM: 4, speedMps: 1.4, timestampMs: 1000 },
    { lat: 48.3, lon: 15.2, accuracyM: null, speedMps: null, timestampMs: 2000 },
  ]);
});

test('the task resolves only after the batch is ingested', async () => {
  let isIngested = false;
  await defineExecutor(async () => {
    await new Promise(setImmediate);
    isIngested = true;
  })({ data: { locations: LOCATIONS }, error: null });
  expect(isIngested).toBe(true);
});

test.each([undefined, null, {}])('R18: a task error with no data is ignored (data=%p)', async (data) => {
  const ingestFixes = jest.fn();
  const executeTask = defineExecutor(ingestFixes);
  await executeTask({ data, error: { code: 0, message: 'kCLErrorDomain error 0' } });
  expect(ingestFixes).not.toHaveBeenCalled();

  await executeTask({ data: { locations: LOCATIONS }, error: null });
  expect(ingestFixes).toHaveBeenCalledTimes(1);
});
