import { test } from '@/test/browser/support/fixtures';
import { createFieldSamples } from '@/test/support/samples';
import { createFixes } from '@/test/support/walks';

import { captureScreen } from './captureScreen';

test('the Map tab and place search', async ({ app }) => {
  await app.launchApp({ simulator: { signal: 'good' } });
  await captureScreen(app, 'map-first-launch');
  await app.tapButtons('New');
  await captureScreen(app, 'map-new');
  await app.closeSheet();
  await app.tapButtons('Map style: Field');
  await captureScreen(app, 'map-styles');
  await app.selectOption('Terrain');
  await app.searchPlace('farm');
  await captureScreen(app, 'map-search-on-terrain');
  await app.updatePhone({ isOnline: false });
  await app.searchPlace('farm');
  await captureScreen(app, 'map-offline');
});

test('Drawing mode', async ({ app }) => {
  await app.launchApp({
    phone: { locationAccess: 'undetermined' },
    simulator: { signal: 'good', fieldIndex: 9 },
  });
  await app.startDrawing();
  await captureScreen(app, 'draw-location-not-asked');
  for (const locationAccess of ['denied', 'approximate', 'servicesOff']) {
    await app.updatePhone({ locationAccess, isForeground: true });
    await captureScreen(app, `draw-location-${locationAccess}`);
  }
  await app.updatePhone({ locationAccess: 'granted', isForeground: true });
  await app.map.tapOffsets([0, 0], [90, -10], [100, 100], [-5, 105]);
  await captureScreen(app, 'draw-area');
  await app.map.dragOffset([100, 100], [-30, 45]);
  await app.tapButtons('Point 3');
  await captureScreen(app, 'draw-crossing');
  await app.tapButtons('Undo', 'Save', 'Save');
  await captureScreen(app, 'save-name-missing');
  await app.saveAs('Field A');
  await app.startDrawing('Distance');
  await app.map.tapOffsets([-20, 20], [30, 70], [120, 60]);
  await captureScreen(app, 'draw-distance');
  await app.tapButtons('Close');
  await captureScreen(app, 'draw-leave');
  await app.tapButtons('Discard');
  await app.startDrawing('Marker');
  await app.map.tapOffsets([30, 20]);
  await captureScreen(app, 'draw-marker');
});

test('GPS recording', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await captureScreen(app, 'record-waiting');
  await app.walkOffsets([0, 0], [100, 0], [100, 50]);
  await app.updatePhone({ isOnline: false });
  await app.feedFixes(createFixes([[100, 55]], { accuracyM: 35 }));
  await captureScreen(app, 'record-weak-offline');
  await app.updatePhone({ isOnline: true });
  await app.advanceTime(70_000);
  await captureScreen(app, 'record-no-signal');
  await app.updatePhone({ isDiskFull: true });
  await app.walkOffsets([50, 100], [0, 100]);
  await captureScreen(app, 'record-disk-full');
  await app.updatePhone({ isDiskFull: false, locationAccess: 'denied', isForeground: true });
  await app.advanceTime(5_000);
  await captureScreen(app, 'record-revoked');
  await app.updatePhone({ locationAccess: 'granted', isForeground: true });
  await app.tapButtons('Pause');
  await captureScreen(app, 'record-paused');
  await app.tapButtons('Shorten');
  await app.page.getByRole('slider').click();
  await captureScreen(app, 'record-shorten');
  await app.relaunchApp();
  await captureScreen(app, 'map-recovered-draft');
  await app.tapButtons('Finish');
  await captureScreen(app, 'save-gaps');
});

test('finishing a walk at the free limit', async ({ app }) => {
  await app.launchApp({ samples: createFieldSamples(3) });
  await app.tapButtons('New');
  await captureScreen(app, 'map-new-at-limit');
  await app.tapButtons('Area');
  await app.continueWalk('Start GPS');
  await app.walkOffsets([-14, 0], [100, 0], [100, 100], [0, 100], [0, -14], [-12, -8]);
  await captureScreen(app, 'record-back-at-start');
  await app.tapButtons('Finish');
  await app.fillField('Name', 'Field A');
  await captureScreen(app, 'save-repaired');
  await app.tapButtons('Undo');
  await captureScreen(app, 'save-crossing');
  await app.tapButtons('Repair');
  await app.updatePhone({ storeBehavior: 'unreachable' });
  await app.tapButtons('Save');
  await captureScreen(app, 'paywall-unreachable');
  await app.updatePhone({ storeBehavior: 'slow' });
  await app.tapButtons('Try again');
  await captureScreen(app, 'paywall-loading');
  await app.advanceTime(5_000);
  await captureScreen(app, 'paywall');
  await app.updatePhone({ storeBehavior: 'refused' });
  await app.tapButtons('Subscribe');
  await captureScreen(app, 'paywall-refused');
});

test('a simulated walk', async ({ app, page }) => {
  await app.launchApp({ simulator: { signal: 'good', timeScale: 30 } });
  await app.tapButtons('New', 'Area', 'Start GPS');
  await page.waitForFunction(
    () => window.plotpace.simulator.distanceM > 265 && (window.plotpace.simulator.isStandingStill = true),
  );
  await captureScreen(app, 'record');
});
