import { listFieldCorners } from '@/dev/map/farmland';
import { computeOracleAreaM2, computeRelativeError, createPoint } from '@/test/support/geodesy';
import { createFixes, SQUARE_LAP_OFFSETS } from '@/test/support/walks';

import { expect, test } from './support/fixtures';

const ONE_HECTARE = /^(0\.99|1\.00|1\.01) ha$/;

test('a simulated walk is paused, resumed, saved, and still there after a restart', async ({ app }) => {
  await app.launchApp({
    simulator: { signal: 'good', timeScale: 15 },
    phone: { locationAccess: 'undetermined' },
  });
  await app.tapButtons('New', 'Area', 'Start GPS');
  await expect(app.getCell('Points')).not.toHaveText('0');
  await app.tapButtons('Pause');
  await expect(app.getText('Paused')).toBeVisible();
  await app.continueWalk();
  await expect(app.getText('You are back at the start')).toBeVisible({ timeout: 90_000 });
  await app.tapButtons('Finish', 'Save');
  await expect(app.getText('Enter a name')).toBeVisible();
  await expect(app.getText(/^± 0\.\d\d ha estimated$/)).toBeVisible();
  await app.saveAs('Home field');
  expect(await app.getPhone()).toMatchObject({ isTaskRegistered: false, isKeptAwake: false });

  await app.relaunchApp();
  const [{ areaM2 }] = await app.listStoredRecords();
  expect(
    computeRelativeError(areaM2, computeOracleAreaM2({ points: listFieldCorners([0, 0]), holes: [] })),
  ).toBeLessThan(0.03);
  await app.map.expectRendered('savedLabels-text', {
    text: `Home field\n${(areaM2 / 10_000).toFixed(2)} ha`,
  });
  await app.openTab('Library');
  await expect(app.getButton('Home field')).toContainText('Walked');
});

test('acceptance 6: only the first fix becomes a point, and the weak-signal notice is shown', async ({
  app,
}) => {
  await app.launchApp();
  await app.startWalk();
  await app.feedFixes([
    ...createFixes([[0, 0]]),
    ...createFixes([[10, 0]], { accuracyM: 30 }),
    ...createFixes([[1, 0]]),
  ]);
  await expect(app.getText('Weak GPS signal')).toBeVisible();
  await expect(app.getCell('Points')).toHaveText('1');
});

test('in the background the walk continues and the map does no work', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await app.walkOffsets([0, 0], [20, 0]);
  const expectedFeatures = await app.map.listFeatures('active');
  await app.updatePhone({ isForeground: false });
  await app.walkOffsets([20, 0], ...SQUARE_LAP_OFFSETS.slice(1));
  expect(await app.map.listFeatures('active')).toEqual(expectedFeatures);
  await app.updatePhone({ isForeground: true });
  await expect(app.getMainFigure()).toHaveText(ONE_HECTARE);
});

test('after a kill the draft is offered, resumed and saved', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(0, 3));
  await expect(app.getCell('Time')).toHaveText('2:24');
  const pointCount = await app.getCell('Points').innerText();
  await app.relaunchApp();
  await expect(app.getButton('Unsaved walk')).toContainText(`0.50 ha · ${pointCount} points · 2:24 recorded`);
  expect(await app.getPhone()).toMatchObject({ isTaskRegistered: false });
  await app.continueWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(2));
  await app.tapButtons('Finish');
  await expect(app.getMainFigure()).toHaveText(ONE_HECTARE);
  await app.saveAs('Recovered');
  await expect(app.getText('Unsaved walk')).toBeHidden();
});

test('leaving or starting anew keeps a walk until the user confirms Discard', async ({ app }) => {
  await app.launchApp();
  await app.startWalk('Distance');
  await app.walkOffsets([0, 0], [70, 0]);
  await app.tapButtons('Close', 'Keep draft', 'New', 'Open draft');
  await expect(app.getMainFigure()).toHaveText('70.00 m');
  await app.tapButtons('Close', 'Discard', 'Cancel', 'Close', 'Keep draft', 'Discard');
  await expect(app.getText('Discard this draft?')).toBeVisible();
  expect(await app.listStoredRecords('draft')).toHaveLength(1);
  await app.tapButtons('Discard');
  await expect(app.getText('Unsaved walk')).toBeHidden();
  expect(await app.listStoredRecords('draft')).toEqual([]);
});

test('a denied permission disables GPS, links to settings and leaves drawing alone', async ({ app }) => {
  await app.launchApp({ phone: { locationAccess: 'undetermined', promptResponse: 'denied' } });
  await app.startDrawing();
  await app.tapButtons('Start GPS');
  await expect(app.getText('Location permission is off')).toBeVisible();
  await expect(app.getButton('Start GPS')).toBeDisabled();
  await expect(app.getButton('Add GPS point')).toBeDisabled();
  await app.map.tapOffsets([0, 0], [100, 0], [100, 100]);
  await expect(app.getButton('Save')).toBeEnabled();
  await app.tapButtons('Open settings');
  expect(await app.getPhone()).toMatchObject({ openedSettingsPages: ['app'] });
  await app.updatePhone({ locationAccess: 'granted', isForeground: true });
  await expect(app.getButton('Start GPS')).toBeEnabled();
});

test('a small loop is repaired and shown; undoing the repair blocks Save', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await app.walkOffsets([-14, 0], [100, 0], [100, 100], [0, 100], [0, -14], [-12, -8]);
  await app.tapButtons('Finish');
  await expect(app.getText(/We removed a 1\d\d\.\d\d m² loop/)).toBeVisible();
  await app.map.expectRendered('active-fill', { color: '#dc2626' });
  await app.fillField('Name', 'Repaired');
  await app.tapButtons('Undo', 'Save');
  await expect(app.getText('Boundary crosses itself')).toBeVisible();
  await app.map.expectRendered('active-circle', { color: '#dc2626' });
  expect(await app.listStoredRecords()).toEqual([]);
  await app.tapButtons('Repair');
  await expect(app.getMainFigure()).toHaveText(ONE_HECTARE);
  await app.saveAs('Repaired');
});

test('R12: a stretch without fixes is dashed and named before Save and in Detail', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await app.walkOffsets([0, 0], [100, 0], [100, 50]);
  await app.advanceTime(70_000);
  await expect(app.getText('No GPS signal')).toBeVisible();
  await app.walkOffsets([50, 100], [0, 100], [0, 0]);
  await app.tapButtons('Finish');
  const gapNotice = app.getText(/^7\d\.\d\d m not walked, in 1 stretch$/);
  await expect(gapNotice).toBeVisible();
  await app.map.expectRendered('active-dashed-line');
  await app.saveAs('With a gap');
  await app.openDetail('With a gap');
  await expect(gapNotice).toBeVisible();
});

test('G6, R16, R17: a tap adds a corner only while paused, and a finished walk can continue', async ({
  app,
}) => {
  await app.launchApp();
  await app.startWalk();
  await app.tapButtons('Finish');
  await expect(app.getText(/needs at least 3 points and has 0/)).toBeVisible();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS.slice(0, 3));
  await app.map.tapOffsets([30, 100]);
  await app.tapButtons('Finish');
  await app.tapButtons('Back');
  await expect(app.getMainFigure()).toHaveText('0.50 ha');
  await app.tapButtons('Save');
  await app.continueWalk('Keep walking');
  await app.tapButtons('Pause');
  await app.map.tapOffsets([0, 100]);
  await expect(app.getMainFigure()).toHaveText(ONE_HECTARE);
  await app.tapButtons('Finish');
  await app.saveAs('Mixed');
  expect(await app.listStoredRecords()).toMatchObject([{ source: 'mixed' }]);
});

test('the slider shortens the end of a track, and Undo restores it', async ({ app, page }) => {
  await app.launchApp();
  await app.startWalk('Distance');
  await app.walkOffsets([0, 0], [210, 0]);
  await app.tapButtons('Pause', 'Shorten');
  await page.getByRole('slider').click();
  await app.tapButtons(/^Remove \d+ points$/);
  await expect(app.getMainFigure()).toHaveText(/^10\d\.\d\d m$/);
  await app.tapButtons('Undo');
  await expect(app.getMainFigure()).toHaveText('210.00 m');
});

test('the camera follows the walker until a pan, and again after Recenter', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await app.walkOffsets([0, 0], [100, 0]);
  expect((await app.map.getCamera()).center.lon).toBeCloseTo(createPoint([100, 0]).lon, 5);
  await app.map.dragPixels({ x: 100, y: 200 }, { x: 200, y: 250 });
  const pannedCamera = await app.map.getCamera();
  await app.walkOffsets([100, 0], [200, 0]);
  expect(await app.map.getCamera()).toEqual(pannedCamera);
  await app.tapButtons('Recenter');
  expect((await app.map.getCamera()).center.lon).toBeCloseTo(createPoint([200, 0]).lon, 5);
});

test('walking on after the lap is pointed out, and Shorten starts at the end of the lap', async ({ app }) => {
  await app.launchApp();
  await app.startWalk();
  await app.walkOffsets(...SQUARE_LAP_OFFSETS, [-60, -30], [-150, 80]);
  await app.tapButtons('Finish');
  await expect(app.getText('You went on after returning to the start')).toBeVisible();
  await app.tapButtons('Shorten', /^Remove \d+ points$/);
  await expect(app.getMainFigure()).toHaveText(ONE_HECTARE);
  await app.saveAs('Shortened');
});
