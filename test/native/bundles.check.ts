import { openDatabaseSync } from 'expo-sqlite';
import { readFileSync } from 'node:fs';

import { openDatabase } from '@/services/native/databaseService';
import { createRecorder } from '@/services/recording/recorder';
import { readJournal } from '@/services/storage/fixJournal';
import { migrateSchema } from '@/services/storage/migrateSchema';
import { systemClock } from '@/services/systemClock';

import { evaluateBundle } from './evaluateBundle';
import { createFakeConnection } from './fakeExpoSqlite';
import { runNpx } from './runNpx';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const OUTPUT_DIRECTORY = 'output/native';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test)\/|\.test\.tsx?$|\/node_modules\/(@?maplibre|sql\.js)/;
const UI_PATH_PATTERN = /^\/(App\.tsx|screens\/|components\/)|\/node_modules\/@(rnmapbox|turf)\//;

function readBundle(platform) {
  const readOutputFile = (filePath) => readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, 'utf8');
  const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
  return {
    code: readOutputFile(bundlePath),
    sourcePaths: JSON.parse(readOutputFile(`${bundlePath}.map`)).sources,
  };
}

/** Returns the database of a process that was killed while recording. */
async function createInterruptedRecording() {
  openDatabaseSync.mockReturnValue(await createFakeConnection());
  const database = openDatabase();
  migrateSchema(database);
  const recorder = createRecorder({
    database,
    clock: systemClock,
    launchTimeMs: Date.now(),
    getClockOffset: () => null,
  });
  recorder.startSession({ id: 'draft', type: 'area' });
  return database;
}

function createPlatformStubs(defineTask) {
  return {
    expo: { registerRootComponent: jest.fn() },
    'expo-localization': { getLocales: () => [{ languageTag: 'en-US' }] },
    'expo-location': { Accuracy: {} },
    'expo-sqlite': { openDatabaseSync },
    'expo-task-manager': { defineTask },
    'react-native': { AppState: { currentState: 'background', addEventListener: jest.fn() } },
    'react-native-haptic-feedback': { trigger: jest.fn() },
  };
}

beforeAll(() => {
  // The Hermes compiler has no Linux Arm build, and Node cannot evaluate its bytecode.
  runNpx(
    `expo export --platform android --platform ios --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  );
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the production wiring and no file from dev/ or test/', () => {
    const { sourcePaths } = readBundle(platform);
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/App.tsx',
        '/components/map/native/MapboxMapView.tsx',
        '/services/native/billingService.ts',
      ]),
    );
    expect(sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))).toEqual([]);
  });

  test('R3: a headless start stores 40 fixes without evaluating the UI, Mapbox or Turf', async () => {
    const database = await createInterruptedRecording();
    const defineTask = jest.fn();
    const evaluatedPaths = evaluateBundle(readBundle(platform), createPlatformStubs(defineTask));
    const locations = Array.from({ length: 40 }, (_, index) => ({
      coords: { latitude: 48 + index * 0.00002, longitude: 15, accuracy: 5, speed: 2.2 },
      timestamp: Date.now() + index * 1000 + 0.25,
    }));
    const [, executeTask] = defineTask.mock.lastCall;
    await executeTask({ data: { locations }, error: null });

    expect(readJournal(database).fixes).toHaveLength(40);
    expect(evaluatedPaths).toEqual(expect.arrayContaining(['/index.ts', '/services/native/locationTask.ts']));
    expect(evaluatedPaths.filter((sourcePath) => UI_PATH_PATTERN.test(sourcePath))).toEqual([]);
  });
});
