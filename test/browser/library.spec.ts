import { createLargeLibrary, createSampleFarm } from '@/dev/sampleData';
import { createFieldSample } from '@/test/support/samples';

import { expect, test } from './support/fixtures';

const FIELD_A = createFieldSample('Field A');

test('acceptance 3: in imperial units the field is 2.47 acre everywhere', async ({ app }) => {
  await app.launchApp({ samples: [FIELD_A] });
  await app.openTab('Settings');
  await app.selectOption('Imperial');
  await app.openTab('Map');
  await app.map.expectRendered('savedLabels-text', { text: 'Field A\n2.47 acre' });
  await app.openTab('Library');
  await expect(app.getButton('Field A')).toContainText('2.47 acre');
  await expect(app.getText('1 · 2.47 acre')).toBeVisible();
  await app.openDetail('Field A');
  await expect(app.getMainFigure()).toHaveText('2.47 acre');
  await expect(app.getCell('Perimeter')).toHaveText('1,312.34 ft');
});

test('acceptance 10: a GeoJSON export has one Polygon with its name and area', async ({ app }) => {
  await app.launchApp({ samples: [FIELD_A] });
  await app.openDetail('Field A');
  await app.updatePhone({ isDiskFull: true });
  await app.tapButtons('Export', 'GeoJSON');
  await expect(app.getText('Could not write the file: No space left on device')).toBeVisible();
  await app.updatePhone({ isDiskFull: false });
  const { fileName, text } = await app.exportAs('GeoJSON');
  expect(fileName).toMatch(/^Field-A-\d{4}-\d\d-\d\d\.geojson$/);
  expect(JSON.parse(text)).toMatchObject({
    type: 'FeatureCollection',
    features: [
      { geometry: { type: 'Polygon' }, properties: { name: 'Field A', areaM2: expect.closeTo(10_000, 1) } },
    ],
  });
});

test('the Library searches notes, sorts, and shows an edited name at once', async ({ app, page }) => {
  const names = page.getByTestId('measurement-name');
  await app.launchApp();
  await app.addRecords(createSampleFarm(Date.now()));
  await app.openDetail('Well');
  await app.tapButtons('Edit name and notes');
  await app.fillField('Name', 'Café well');
  await app.tapButtons('Cancel', 'Keep editing', 'Save', 'Back');
  await app.selectOption('All');
  await app.tapButtons('Sort: Newest');
  await app.selectOption('Name Z–A');
  await expect(names).toHaveText([
    'Pond field',
    'New fence',
    'Long acre',
    'Home field',
    'Café well',
    'Barn meadow',
  ]);
  await app.fillField('Search measurements', 'DRAIN');
  await expect(names).toHaveText(['Home field']);
  await app.fillField('Search measurements', 'vineyard');
  await app.tapButtons('Show all measurements');
  await expect(names).toHaveCount(6);
});

test('the Library mounts only the rows in view of 2,000', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Library');
  await app.addRecords(createLargeLibrary(2_000, Date.now()));
  await expect(page.getByTestId('measurement-name').first()).toBeVisible();
  expect(await page.getByTestId('measurement-name').count()).toBeLessThan(40);
});

test('a unit override applies to Detail only', async ({ app }) => {
  await app.launchApp({ samples: [FIELD_A] });
  await app.openDetail('Field A');
  await app.tapButtons('Units');
  await app.selectOption('ft²');
  await app.tapButtons('Done');
  await expect(app.getMainFigure()).toHaveText('107,639.10 ft²');
  await app.tapButtons('Back');
  await expect(app.getButton('Field A')).toContainText('1.00 ha');
});

test('photos need permission, survive an undone Delete, and can be removed when missing', async ({ app }) => {
  await app.launchApp({ samples: [FIELD_A], phone: { promptResponse: 'denied' } });
  await app.openDetail('Field A');
  await app.tapButtons('Add photos', 'Open settings');
  expect(await app.getPhone()).toMatchObject({ openedSettingsPages: ['app'] });
  await app.updatePhone({ photoAccess: 'granted' });
  await app.tapButtons('Add photos', 'Delete', 'Delete');
  await expect(app.getText('No measurements yet')).toBeVisible();
  await app.tapButtons('Undo');
  await app.updatePhone({ deletedPhotoCount: 1 });
  await app.openDetail('Field A');
  await app.tapButtons('Photo 1 of 2, missing', 'Remove it');
  await expect(app.getControl('img', 'Photo 1 of 1')).toBeVisible();
  expect(await app.listStoredRecords('photos')).toMatchObject([{ uri: 'fake-photo:2' }]);
});

test('a failed load shows a retry screen, never an empty library', async ({ app, page }) => {
  const runSql = (sql) => page.evaluate((statement) => window.plotpace.database.runStatement(statement), sql);
  await app.launchApp({ samples: [FIELD_A] });
  await runSql('ALTER TABLE records RENAME TO hidden_records');
  await page.reload();
  await expect(app.getText('Your measurements could not be opened')).toBeVisible();
  await runSql('ALTER TABLE hidden_records RENAME TO records');
  await app.tapButtons('Try again');
  await app.openTab('Library');
  await expect(app.getButton('Field A')).toBeVisible();
});
