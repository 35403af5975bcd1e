import { SQUARE_OFFSETS } from '@/test/support/geodesy';
import { createFieldSample } from '@/test/support/samples';
import { createFixes } from '@/test/support/walks';

import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install has no shapes and an empty Library', async ({ app }) => {
  await app.launchApp();
  expect(await app.map.listFeatures('saved')).toEqual([]);
  await expect(app.getText('Measure your first field')).toBeVisible();
  await app.openTab('Library');
  await expect(app.getText('No measurements yet')).toBeVisible();
});

test('acceptance 11: offline, drawing and saving work and search says that it needs a connection', async ({
  app,
}) => {
  await app.launchApp({ phone: { isOnline: false, storeBehavior: 'unreachable' } });
  await app.startDrawing();
  await expect(app.getText('Offline')).toBeVisible();
  await app.map.tapOffsets(...SQUARE_OFFSETS);
  await app.tapButtons('Save');
  await app.saveAs('Far field');
  expect(await app.listStoredRecords()).toMatchObject([{ name: 'Far field' }]);
  await app.map.expectRendered('grid-line');
  await app.map.expectRendered('saved-fill');
  await app.searchPlace('Stonebridge');
  await expect(app.getText('Search needs a connection')).toBeVisible();
  await app.updatePhone({ isOnline: true });
  await expect(app.getText('Offline')).toBeHidden();
  await app.map.expectRendered('crops');
});

test('G8: typed coordinates move the map offline, and an impossible latitude gets a message', async ({
  app,
}) => {
  await app.launchApp({ phone: { isOnline: false } });
  await app.searchPlace('148.2041, 15.0226');
  await expect(app.getText(/^Latitude must be between/)).toBeVisible();
  await app.searchPlace('47°12’14.8”N 16°01’21.4”E');
  await app.map.expectRendered('activeLabels-text', { text: '47.20411, 16.02261' });
  await app.tapButtons('New', 'Marker');
  await expect(app.getMainFigure()).toHaveText('47.20411, 16.02261');
});

test('search lists places, has a no-results state and ignores a superseded response', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.searchPlace('farm');
  await app.tapButtons('Mill Brook');
  await app.map.expectRendered('activeLabels-text', { text: 'Mill Brook' });

  const resolvers = await page.evaluateHandle(() => {
    const pendingResolvers = [];
    window.plotpace.phone.services.searchPlaces = () =>
      new Promise((resolve) => pendingResolvers.push(resolve));
    return pendingResolvers;
  });
  await app.searchPlace('first');
  await app.searchPlace('second');
  await resolvers.evaluate(([, resolveSecond]) => resolveSecond([]));
  await resolvers.evaluate(([resolveFirst]) => resolveFirst([{ name: 'Stale', lat: 1, lon: 1 }]));
  await app.map.waitUntilIdle();
  await expect(app.getText('No places found')).toBeVisible();
});

test('the map reopens with its style and camera, and Locate returns to the user', async ({ app }) => {
  await app.launchApp();
  await app.tapButtons('Map style: Field');
  await app.selectOption('Terrain');
  await app.map.showOffset([900, 900]);
  const expectedCamera = await app.map.getCamera();
  await app.relaunchApp();
  await app.feedFixes(createFixes([[0, 0]]));
  expect(await app.map.getCamera()).toEqual(expectedCamera);
  await app.map.expectRendered('contours');
  await app.tapButtons('Locate');
  await app.map.expectRendered('location-circle');
  await app.map.expectRendered('location-fill');
});

test('a tap on overlapping areas opens the smallest, and only one map is mounted', async ({ app, page }) => {
  await app.launchApp({
    samples: [createFieldSample('Small', [20, 20, 60, 60]), createFieldSample('Large')],
  });
  await app.map.tapOffsets([40, 40]);
  await expect(app.getControl('heading', 'Small')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(1);
});
