import { createSyntheticRing } from '@/test/benchmarks/syntheticRing';
import {
  computeRelativeError,
  createArea,
  createPoint,
  createRectangleOffsets,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';
import { createFieldSample } from '@/test/support/samples';
import { createFixes } from '@/test/support/walks';

import { expect, test } from './support/fixtures';

const [A, B, C, D] = SQUARE_OFFSETS;

test('acceptance 2: a drawn 100 m square is 1 ha and 400 m, and appears in the Library', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing();
  await app.map.tapOffsets(A, B, C, D);
  await app.expectMainFigure(1, 'ha');
  await expect(app.getCell('Perimeter')).toHaveText(/^(39[7-9]|40[0-2])\.\d\d m$/);
  await app.map.expectRendered('activeLabels-text', { text: expect.stringMatching(/^(99|100)\.\d\d m$/) });
  await app.tapButtons('Save');
  await app.fillField('Name', '');
  await app.page.keyboard.type('Field A');
  await app.tapButtons('Save');
  await app.openTab('Library');
  await expect(app.getButton('Field A')).toContainText(/(0\.99|1\.0[01]) ha/);
  expect(computeRelativeError((await app.listStoredRecords())[0].areaM2, 10_000)).toBeLessThan(0.01);
});

test('acceptance 4: a distance needs two points', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing('Distance');
  await app.map.tapOffsets(A);
  await expect(app.getText('Tap the map to add 1 more point.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
  await app.map.tapOffsets(B);
  await app.expectMainFigure(100, 'm');
  await expect(app.getButton('Save')).toBeEnabled();
});

test('a distance can return to its first point', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing('Distance');
  await app.map.tapOffsets(A, B, C, D, A);
  await app.tapButtons('Join here');
  await app.expectMainFigure(400, 'm');
});

test('acceptance 5: a bow tie is marked and not saved', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing();
  await app.map.tapOffsets(A, C, B, D);
  await app.tapButtons('Save');
  await expect(app.getText('Boundary crosses itself')).toBeVisible();
  await expect(app.getText(/^Not saved/)).toBeVisible();
  await app.map.expectRendered('active-circle', { color: '#dc2626' });
  expect(await app.listStoredRecords()).toEqual([]);
});

test('G5: a drag updates the readout live and is one undo step', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing();
  await app.map.tapOffsets(A, B, C);
  await app.map.dragOffset(B, [140, 0], () => app.expectMainFigure(0.7, 'ha'));
  await app.tapButtons('Clear', 'Undo');
  await app.expectMainFigure(0.7, 'ha');
  await app.tapButtons('Undo');
  await app.expectMainFigure(0.5, 'ha');
  await app.tapButtons('Undo', 'Undo', 'Undo');
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a midpoint inserts a vertex, and a selected vertex can be deleted', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing();
  await app.map.tapOffsets(A, B, C);
  await app.map.dragOffset([50, 50], D);
  await app.expectMainFigure(1, 'ha');
  await app.map.tapOffsets(B);
  await app.tapButtons('Delete point');
  await app.expectMainFigure(0.5, 'ha');
});

test('G3: a double tap and a tap on the first vertex add no duplicate', async ({ app, page }) => {
  await app.launchApp();
  await app.startDrawing();
  await app.map.tapOffsets(A, B);
  const { x, y } = await app.map.projectOffset(C);
  await page.mouse.dblclick(x, y);
  await app.map.tapOffsets(D, D, A);
  await app.tapButtons('Save');
  await app.saveAs('Square');
  expect((await app.listStoredRecords())[0].points).toHaveLength(4);
});

test('the second half of a double tap on a button adds no vertex', async ({ app, page }) => {
  await app.launchApp();
  await app.startDrawing();
  await app.map.tapOffsets(A, B, C, D, D);
  await app.feedFixes(createFixes([[50, 120]]));
  await app.getButton('Delete point').dblclick({ position: { x: 75, y: 20 } });
  await expect(page.getByRole('button', { name: /^Point \d$/ })).toHaveCount(3);
});

test('G6: a tap on a saved shape adds a vertex, which snaps to its corners and edges', async ({ app }) => {
  await app.launchApp({ samples: [createFieldSample('Neighbor')] });
  await app.startDrawing();
  await app.map.tapOffsets([103, 3], [102, 70], [50, 50]);
  await app.tapButtons('Save');
  await app.saveAs('Snapped');
  const [, { points }] = await app.listStoredRecords();
  expect(points).toHaveLength(3);
  expect(points[0]).toEqual(createPoint(B));
  expect(points[1].lon).toBeCloseTo(createPoint([100, 70]).lon, 8);
});

test('a marker has one point, from a tap or from GPS, and shows its coordinates', async ({ app }) => {
  await app.launchApp();
  await app.startDrawing('Marker');
  await app.map.tapOffsets(B, C);
  await app.tapButtons('Add GPS point');
  await expect(app.getText(/^No accurate GPS position/)).toBeVisible();
  await app.feedFixes(createFixes([A]));
  await app.tapButtons('Add GPS point');
  await expect(app.getMainFigure()).toHaveText('48.20410, 15.02260');
  await app.tapButtons('Save');
  await app.saveAs('Well');
  expect(await app.listStoredRecords()).toMatchObject([{ source: 'gps', points: [{ accuracyM: 5 }] }]);
});

test('Edit points changes a hole only on Save, and leaves a pending draft alone', async ({ app }) => {
  await app.launchApp({
    samples: [
      { name: 'Pond field', ...createArea(SQUARE_OFFSETS, [createRectangleOffsets(30, 30, 70, 70)]) },
    ],
  });
  await app.startDrawing('Distance');
  await app.map.tapOffsets([-30, 0], [-30, 100]);
  await app.tapButtons('Close', 'Keep draft');
  const expectedDrafts = await app.listStoredRecords('draft');
  await app.openDetail('Pond field');
  for (const [closingButtons, expectedHectares] of [
    [['Cancel', 'Discard'], 0.84],
    [['Save'], 0.92],
  ]) {
    await app.tapButtons('Edit points');
    await app.map.dragOffset([70, 70], [50, 50]);
    await app.expectMainFigure(0.92, 'ha');
    await app.tapButtons(...closingButtons);
    await expect(app.getButton('Export')).toBeVisible();
    await app.expectMainFigure(expectedHectares, 'ha');
  }
  expect(await app.listStoredRecords('draft')).toEqual(expectedDrafts);
});

test('a 3,000-point walk mounts few handles, and neither a drag nor a fix resends the saved shapes', async ({
  app,
  page,
}) => {
  await app.launchApp({
    samples: [
      { name: 'Estate', type: 'area', points: createSyntheticRing(3_000) },
      createFieldSample('Yard'),
    ],
  });
  await app.openDetail('Estate');
  await app.tapButtons('Edit points');
  await app.map.waitUntilIdle();
  expect(await page.getByRole('button', { name: /^Point \d+$/ }).count()).toBeLessThanOrEqual(60);
  const savedSource = await page.evaluateHandle(() => [...window.plotpace.mountedMaps][0].sourceData.saved);
  const perimeter = await app.getCell('Perimeter').innerText();
  const { x, y } = await app.getButton('Point 1').boundingBox();
  await app.map.dragPixels({ x: x + 22, y: y + 22 }, { x: x + 52, y: y + 22 });
  await app.feedFixes(createFixes([A]));
  await expect(app.getCell('Perimeter')).not.toHaveText(perimeter);
  expect(
    await savedSource.evaluate((source) => source === [...window.plotpace.mountedMaps][0].sourceData.saved),
  ).toBe(true);
});
