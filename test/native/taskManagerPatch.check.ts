import { readFileSync } from 'node:fs';

import { runNpx } from './runNpx';

const PATCHED_FILE_PATH =
  'node_modules/expo-task-manager/android/src/main/java/expo/modules/taskManager/TaskService.java';

test('TaskService references the application context', () => {
  expect(readFileSync(PATCHED_FILE_PATH, 'utf8').match(/mContextRef = .*/g)).toEqual([
    'mContextRef = new WeakReference<>(context.getApplicationContext());',
  ]);
});

test('Android compiles the patched source instead of linking the prebuilt library', () => {
  const { configuration } = JSON.parse(runNpx('expo-modules-autolinking resolve --platform android --json'));
  expect(configuration.buildFromSource).toContain('expo-task-manager');
});
