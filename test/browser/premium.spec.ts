import { SQUARE_OFFSETS } from '@/test/support/geodesy';
import { createFieldSamples } from '@/test/support/samples';

import { expect, test } from './support/fixtures';

test('acceptance 7: a fourth save opens the Paywall, and dismissing it keeps the draft', async ({ app }) => {
  await app.launchApp({ samples: createFieldSamples(3) });
  await app.tapButtons('New');
  await expect(app.getText('The free plan holds 3 measurements')).toBeVisible();
  await app.closeSheet();
  await app.startDrawing();
  await app.map.tapOffsets(...SQUARE_OFFSETS);
  await app.tapButtons('Save');
  await app.fillField('Name', 'Fourth');
  await app.tapButtons('Save');
  await expect(app.getControl('heading', 'Save more than 3 measurements')).toBeVisible();
  await app.tapButtons('Close');
  await app.map.expectRendered('active-fill');
  expect(await app.listStoredRecords()).toHaveLength(3);

  await app.relaunchApp();
  await app.map.expectRendered('active-fill');
  await app.tapButtons('Finish');
  await expect(app.getControl('textbox', 'Name')).toHaveValue('Fourth');
  await app.tapButtons('Save', 'Subscribe');
  await app.waitForMapTab();
  expect((await app.listStoredRecords()).at(3)).toMatchObject({ name: 'Fourth' });
});

test('acceptance 9: deleting a group moves its items to the default group and its color', async ({ app }) => {
  await app.launchApp({
    subscription: 'active',
    samples: createFieldSamples(2, { groupId: 'sample-north' }),
  });
  expect(await app.map.listFeatures('saved')).toMatchObject([{ color: '#dc2626' }, { color: '#dc2626' }]);
  await app.openTab('Library');
  await app.tapButtons('Groups', 'Delete group North', 'Delete');
  await expect(app.getButton(/^Delete group/)).toHaveCount(0);
  await app.tapButtons('Back');
  await expect(app.getControl('heading', 'My measurements')).toContainText('2 · 2.00 ha');
  await app.openTab('Map');
  expect(await app.map.listFeatures('saved')).toMatchObject([{ color: '#3b82f6' }, { color: '#3b82f6' }]);
});

test('acceptance 12: after a lapse all five records stay visible and Select opens the Paywall', async ({
  app,
  page,
}) => {
  await app.launchApp({ subscription: 'trial', samples: createFieldSamples(5) });
  await app.openTab('Settings');
  await expect(app.getText('Premium trial')).toBeVisible();
  await app.advanceTime(4 * 86_400_000);
  await expect(app.getText('Premium expired')).toBeVisible();
  await app.openTab('Library');
  await expect(page.getByTestId('measurement-name')).toHaveCount(5);
  await app.tapButtons('Select');
  await expect(app.getControl('heading', 'Select and manage many at once')).toBeVisible();
});

test('the Paywall reports each store state, and a purchase continues the locked action', async ({
  app,
  page,
}) => {
  await app.launchApp({ samples: createFieldSamples(1), phone: { storeBehavior: 'unreachable' } });
  await app.openDetail('Field 1');
  await app.tapButtons('Edit tools');
  await expect(app.getText(/^The app store cannot be reached/)).toBeVisible();
  await app.updatePhone({ storeBehavior: 'slow' });
  await app.tapButtons('Try again');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeDisabled();
  await app.advanceTime(5_000);
  for (const [storeBehavior, buttonName, expectedMessage] of [
    ['canceled', 'Subscribe', /^Purchase canceled/],
    ['refused', 'Subscribe', /^The app store refused/],
    ['normal', 'Restore purchases', /no active subscription/],
  ]) {
    await app.updatePhone({ storeBehavior });
    await app.tapButtons(buttonName);
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  await app.selectOption('Weekly');
  await app.tapButtons('Start free trial');
  await expect(app.getControl('heading', 'Edit Field 1')).toBeVisible();
});

test('batch mode moves, recolors, exports and deletes the selected measurements', async ({ app, page }) => {
  await app.launchApp({ subscription: 'active', samples: createFieldSamples(3) });
  await app.openTab('Library');
  await app.tapButtons('Select');
  for (const name of ['Field 1', 'Field 2']) await app.getControl('checkbox', name).tap();
  await app.tapButtons('Move', 'New group', 'Custom color');
  await app.fillField('Group name', 'Leased');
  await page.getByTestId('color-picker').tap();
  await expect(app.getControl('textbox', 'Color code')).not.toHaveValue('#dc2626');
  await app.fillField('Color code', 'FF8000');
  await app.tapButtons('Save', 'Select');
  await app.getControl('checkbox', 'Field 2').tap();
  await app.tapButtons('Color');
  await app.selectOption('Violet');
  await app.tapButtons('Apply color', 'Select', 'Select all', 'Export');

  const { features } = JSON.parse((await app.exportAs('GeoJSON')).text);
  expect(features.map(({ properties }) => `${properties.group} ${properties.color}`.toLowerCase())).toEqual([
    'leased #ff8000',
    'leased #8b5cf6',
    'my measurements #3b82f6',
  ]);
  await app.getControl('checkbox', 'Select group My measurements').tap();
  await app.tapButtons('Delete', 'Delete');
  await expect(page.getByTestId('measurement-name')).toHaveText(['Field 3']);
  await app.tapButtons('Undo');
  await expect(page.getByTestId('measurement-name')).toHaveCount(3);
});
