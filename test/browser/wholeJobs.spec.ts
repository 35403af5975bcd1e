import { XMLParser } from 'fast-xml-parser';

import { createRectangleOffsets } from '@/test/support/geodesy';
import { closeOffsets, createFixes } from '@/test/support/walks';

import { expect, test } from './support/fixtures';

test('a farmer on the free plan walks four fields, loses the signal and has the app killed', async ({
  app,
}) => {
  await app.launchApp({ phone: { locationAccess: 'undetermined' } });
  for (const fieldIndex of [0, 1, 2, 3]) {
    const lap = closeOffsets(createRectangleOffsets(fieldIndex * 110, 0, fieldIndex * 110 + 100, 100));
    await app.tapButtons('New', 'Area');
    await app.continueWalk('Start GPS');
    await app.walkOffsets(...lap.slice(0, 3));
    if (fieldIndex === 1) await app.advanceTime(120_000);
    if (fieldIndex === 2) {
      await app.relaunchApp();
      await app.continueWalk();
    }
    await app.walkOffsets(...lap.slice(2));
    await app.tapButtons('Finish');
    await app.fillField('Name', `Field ${fieldIndex + 1}`);
    await app.tapButtons('Save');
  }
  await app.tapButtons('Make room in the Library instead');
  await app.openDetail('Field 1');
  await app.tapButtons('Delete', 'Delete');
  await app.openTab('Map');
  await app.tapButtons('Finish', 'Save');
  await app.openTab('Library');
  for (const name of ['Field 2', 'Field 3', 'Field 4'])
    await expect(app.getButton(name)).toContainText('1.00 ha');
});

test('a planner draws adjacent lots, merges, trims, splits, groups and exports them', async ({ app }) => {
  await app.launchApp({ subscription: 'active' });
  for (const [name, bounds] of [
    ['Lot A', [0, 0, 50, 100]],
    ['Lot B', [52, 0, 100, 100]],
    ['Pond', [10, 20, 40, 60]],
  ]) {
    await app.startDrawing();
    await app.map.tapOffsets(...createRectangleOffsets(...bounds));
    await app.tapButtons('Save');
    if (name === 'Lot A') {
      await app.tapButtons('Group', 'New group');
      await app.fillField('Group name', 'Site');
      await app.tapButtons('Save');
    }
    await app.saveAs(name);
  }
  await app.openDetail('Lot A');
  for (const [toolName, ...offsets] of [
    ['Merge', [80, 80]],
    ['Trim', [25, 40]],
    ['Split', [70, 115], [70, -15]],
  ]) {
    await app.tapButtons('Edit tools');
    await app.selectOption(toolName);
    await app.map.tapOffsets(...offsets);
    await app.tapButtons(`Confirm ${toolName.toLowerCase()}`);
  }
  await app.openTab('Library');
  await expect(app.getControl('heading', 'Site')).toContainText(/2 · 0\.8[789] ha/);
  await app.tapButtons('Select');
  await app.getControl('checkbox', 'Select group Site').tap();
  await app.tapButtons('Export');
  const { Placemark: placemarks } = new XMLParser().parse((await app.exportAs('KML')).text).kml.Document;
  expect(placemarks.map(({ name }) => name)).toEqual(['Lot A (1)', 'Lot A (2)']);
});

test('a hiker, offline and in imperial units, places a marker and records a path', async ({ app }) => {
  await app.launchApp({ phone: { isOnline: false, storeBehavior: 'unreachable' } });
  await app.openTab('Settings');
  await app.selectOption('Imperial');
  await app.openTab('Library');
  await app.tapButtons('New measurement', 'Marker');
  await app.map.waitUntilIdle();
  await app.feedFixes(createFixes([[0, 0]]));
  await expect(app.getText('Good signal · ±16 ft')).toBeVisible();
  await app.tapButtons('Add GPS point', 'Save');
  await app.saveAs('Trailhead');
  await app.tapButtons('New', 'Distance');
  await app.continueWalk('Start GPS');
  await app.walkOffsets([0, 0], [0, 304.8]);
  await app.tapButtons('Finish');
  await app.saveAs('Ridge path');
  await app.map.expectRendered('savedLabels-text', { text: 'Ridge path\n1,000.00 ft' });
  await app.map.expectRendered('saved-marker');
});
