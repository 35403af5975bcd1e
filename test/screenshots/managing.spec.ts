import { createSampleFarm } from '@/dev/sampleData';
import { test } from '@/test/browser/support/fixtures';
import { createFieldSample } from '@/test/support/samples';

import { captureScreen } from './captureScreen';

const LONGEST_NAME = 'The long meadow between the old mill race and the railway, leased until next May';

test('Library and groups', async ({ app }) => {
  await app.launchApp({ subscription: 'active', simulator: { signal: 'good' } });
  await app.openTab('Library');
  await captureScreen(app, 'library-empty');
  await app.addRecords(createSampleFarm(Date.now()));
  await captureScreen(app, 'library');
  await app.fillField('Search measurements', 'vineyard');
  await captureScreen(app, 'library-no-match');
  await app.tapButtons('Clear search', 'Sort: Newest');
  await captureScreen(app, 'library-sort');
  await app.selectOption('Largest');
  await app.tapButtons('Select');
  await app.getControl('checkbox', /Home field/).tap();
  await captureScreen(app, 'library-batch');
  await app.tapButtons('Color');
  await captureScreen(app, 'library-batch-color');
  await app.closeSheet();
  await app.tapButtons('Move');
  await captureScreen(app, 'library-batch-move');
  await app.closeSheet();
  await app.tapButtons('Done', 'Groups');
  await captureScreen(app, 'groups');
  await app.tapButtons('New group', 'Custom color');
  await captureScreen(app, 'groups-form');
  await app.tapButtons('Cancel', 'Back');
  await app.openTab('Settings');
  await captureScreen(app, 'settings-premium');
  await app.openTab('Map');
  await app.map.showOffset([0, 180], 16.1);
  await captureScreen(app, 'map');
});

test('Measurement Detail', async ({ app }) => {
  await app.launchApp({ phone: { photoAccess: 'denied', deletedPhotoCount: 1 } });
  await app.addRecords(createSampleFarm(Date.now()));
  await app.openDetail('Home field');
  await captureScreen(app, 'detail');
  await app.tapButtons('Units');
  await captureScreen(app, 'detail-units');
  await app.tapButtons('Done', 'Export');
  await captureScreen(app, 'detail-export');
  await app.closeSheet();
  await app.tapButtons('Edit name and notes');
  await captureScreen(app, 'detail-edit');
  await app.tapButtons('Cancel', 'Edit points');
  await captureScreen(app, 'edit-points');
  await app.tapButtons('Cancel', 'Add photos');
  await captureScreen(app, 'detail-photos-denied');
  await app.updatePhone({ photoAccess: 'granted' });
  await app.tapButtons('Not now', 'Add photos');
  await captureScreen(app, 'detail-photos');
  await app.tapButtons('Photo 2 of 2');
  await captureScreen(app, 'photo');
  await app.tapButtons('Previous');
  await captureScreen(app, 'photo-missing');
  await app.tapButtons('Close', 'Delete');
  await captureScreen(app, 'detail-delete');
  await app.tapButtons('Delete');
  await captureScreen(app, 'library-undo');
  await app.tapButtons('Undo');
  await app.openDetail('Well');
  await captureScreen(app, 'detail-marker');
  await app.tapButtons('Back');
  await app.openDetail('New fence');
  await captureScreen(app, 'detail-distance');
  await app.tapButtons('Back');
  await app.openTab('Settings');
  await captureScreen(app, 'settings');
});

test('Edit Tools with the longest name', async ({ app }) => {
  const samples = [
    createFieldSample(LONGEST_NAME),
    createFieldSample('Pond', [60, 60, 120, 120]),
    createFieldSample('Yard', [-45, 0, -10, 60]),
  ];
  await app.launchApp({ subscription: 'active', samples });
  await app.openTab('Library');
  await captureScreen(app, 'library-long-name');
  await app.openDetail(LONGEST_NAME);
  await captureScreen(app, 'detail-long-name');
  await app.tapButtons('Edit tools');
  await captureScreen(app, 'tool-copy');
  await app.selectOption('Move');
  await app.map.dragOffset([50, 50], [75, 30]);
  await captureScreen(app, 'tool-move');
  await app.selectOption('Trim');
  await app.map.tapOffsets([90, 90]);
  await captureScreen(app, 'tool-trim');
  await app.selectOption('Merge');
  await app.map.tapOffsets([90, 90]);
  await captureScreen(app, 'tool-merge');
  await app.map.showOffset([40, 55], 15.8);
  await app.map.tapOffsets([-25, 30]);
  await app.getText('Areas do not touch').waitFor();
  await captureScreen(app, 'tool-merge-refused');
});

test('Split on a sample farm', async ({ app }) => {
  await app.launchApp({ subscription: 'active' });
  await app.addRecords(createSampleFarm(Date.now()));
  await app.openDetail('Long acre');
  await app.tapButtons('Edit tools');
  await app.selectOption('Split');
  await app.map.tapOffsets([-55, 135], [-35, -15]);
  await captureScreen(app, 'tool-split');
});

test('storage failures', async ({ app, page }) => {
  await app.launchApp({ samples: [createFieldSample('Field A')] });
  await page.evaluate(() =>
    window.plotpace.database.runStatement(`INSERT INTO records VALUES ('measurements', 'corrupt', '{')`),
  );
  await app.relaunchApp();
  await app.openTab('Library');
  await captureScreen(app, 'library-unreadable-row');
  await page.evaluate(() => window.plotpace.database.runStatement('PRAGMA user_version = 99'));
  await page.reload();
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'startup-newer-data');
});
