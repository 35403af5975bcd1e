import { computeOracleLengthM, createPoint, createPoints } from '@/test/support/geodesy';
import { createFieldSample } from '@/test/support/samples';

import { expect, test } from './support/fixtures';

async function openTool(app, toolName, samples) {
  await app.launchApp({ subscription: 'active', samples });
  await app.openDetail(samples[0].name);
  await app.tapButtons('Edit tools');
  await app.selectOption(toolName);
}

test('acceptance 8: Merge leaves one record with the area of the union', async ({ app }) => {
  await openTool(app, 'Merge', [createFieldSample('West'), createFieldSample('East', [50, 50, 150, 150])]);
  await app.map.tapOffsets([110, 70]);
  await expect(app.getCell('Before')).toHaveText('2.00 ha');
  await expect(app.getCell('After')).toHaveText('1.75 ha');
  await app.tapButtons('Confirm merge');
  await expect(app.getMainFigure()).toHaveText('1.75 ha');
  expect(await app.listStoredRecords()).toMatchObject([
    { id: expect.not.stringContaining('sample'), name: 'West', areaM2: expect.closeTo(17_500, 0) },
  ]);
  await app.tapButtons('Undo');
  await expect(app.getButton('East')).toBeVisible();
});

test('Merge refuses areas that do not touch, and warns before it cuts notes', async ({ app }) => {
  await openTool(app, 'Merge', [
    createFieldSample('West', undefined, { description: 'a'.repeat(1_500) }),
    createFieldSample('East', [101, 0, 200, 100]),
    createFieldSample('Yard', [-50, 0, 0, 50], { description: 'b'.repeat(1_500) }),
  ]);
  await app.map.tapOffsets([120, 50]);
  await expect(app.getText('Areas do not touch')).toBeVisible();
  await expect(app.getButton('Confirm merge')).toBeDisabled();
  await app.map.tapOffsets([120, 50], [-20, 20]);
  await expect(app.getText(/^The joined notes exceed/)).toBeVisible();
});

test('Copy duplicates a marker', async ({ app }) => {
  const points = createPoints([[10, 10]]);
  await openTool(app, 'Copy', [{ name: 'Well', type: 'marker', points }]);
  await expect(app.getControl('radio', 'Split')).toHaveCount(0);
  await app.tapButtons('Confirm copy');
  await expect(app.getControl('heading', 'Well (copy)')).toBeVisible();
  expect(await app.listStoredRecords()).toMatchObject([{ points }, { points }]);
});

test('Move drags the whole shape and keeps its size', async ({ app }) => {
  await openTool(app, 'Move', [createFieldSample('Plot')]);
  await expect(app.getButton('Confirm move')).toBeDisabled();
  await app.map.dragOffset([50, 50], [80, 30]);
  await app.tapButtons('Confirm move');
  const [{ areaM2, points }] = await app.listStoredRecords();
  expect(areaM2).toBeCloseTo(10_000, 0);
  expect(computeOracleLengthM([points[0], createPoint([30, -20])])).toBeLessThan(1);
});

test('Trim cuts a pond out of a field and keeps the pond', async ({ app }) => {
  await openTool(app, 'Trim', [createFieldSample('Field'), createFieldSample('Pond', [40, 40, 60, 60])]);
  await app.map.tapOffsets([50, 50]);
  await expect(app.getCell('After')).toHaveText('0.96 ha');
  await app.tapButtons('Confirm trim');
  expect(await app.listStoredRecords()).toMatchObject([
    { areaM2: expect.closeTo(9_600, 0), holes: [expect.any(Array)] },
    { name: 'Pond' },
  ]);
});

test('Split shows the parts live and replaces the source', async ({ app }) => {
  await openTool(app, 'Split', [createFieldSample('Field')]);
  await app.map.tapOffsets([30, 120], [30, 50]);
  await expect(app.getText('The line must cross the area twice')).toBeVisible();
  await app.map.dragOffset([30, 50], [30, -15], () => expect(app.getCell('Part 1')).toHaveText('0.70 ha'));
  await app.tapButtons('Confirm split');
  await app.map.expectRendered('savedLabels-text', { text: 'Field (2)\n0.30 ha' });
  const [first, second, ...others] = await app.listStoredRecords();
  expect([first.areaM2 + second.areaM2, others]).toEqual([expect.closeTo(10_000, 0), []]);
});
