import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { mergeAreas } from '@/src/domain/editing/mergeAreas';
import { splitArea } from '@/src/domain/editing/splitArea';
import { createArea, createPoints } from '@/test/support/geodesy';
import { createFieldSample } from '@/test/support/samples';
import { launchTestApp } from '@/test/support/testPhone';

/** Two overlapping hectares, each with notes and two photos. */
async function launchWithTwoFields(options?) {
  const { testPhone, app } = await launchTestApp(options);
  const ids = app.addSamples([
    createFieldSample('West', [0, 0, 100, 100], { description: 'Wheat', groupId: 'sample-north' }),
    createFieldSample('East', [50, 0, 150, 100], { description: 'Barley' }),
  ]);
  for (const id of ids) await app.photos.addPhotos(id);
  testPhone.clock.advanceTime(1_000);
  return { testPhone, app, ids };
}

function mergeFields(app, ids) {
  return app.measurements.applyEdit({
    tool: 'merge',
    sourceIds: ids,
    shapes: mergeAreas(app.listMeasurements()).shapes,
  }).undoEdit;
}

function splitWestField(app, [id]) {
  const { shapes } = splitArea(
    app.store.getState().measurements[id],
    createPoints([
      [30, -10],
      [30, 110],
    ]),
  );
  return app.measurements.applyEdit({ tool: 'split', sourceIds: [id], shapes }).undoEdit;
}

function countPhotos(app, { id }) {
  return Object.values(app.store.getState().photos).filter((photo) => photo.measurementId === id).length;
}

test('Merge replaces its sources and keeps all their notes and photos', async () => {
  const { testPhone, app, ids } = await launchWithTwoFields();
  mergeFields(app, ids);
  expect(app.listMeasurements()).toMatchObject([
    {
      name: 'West',
      groupId: 'sample-north',
      description: 'Wheat\n\nBarley',
      areaM2: expect.closeTo(15_000, 0),
      updatedAt: new Date(testPhone.clock.getTimeMs()).toISOString(),
    },
  ]);
  expect(countPhotos(app, app.listMeasurements()[0])).toBe(4);
});

test('Split numbers its parts within the name limit, and each keeps the notes and photos', async () => {
  const { app, ids } = await launchWithTwoFields();
  app.measurements.updateDetails(ids[0], { name: '🌾'.repeat(80) });
  splitWestField(app, ids);
  const parts = app.listMeasurements().filter(({ id }) => id !== ids[1]);
  expect(parts).toMatchObject([
    { name: `${'🌾'.repeat(76)} (1)`, description: 'Wheat', areaM2: expect.closeTo(7_000, 0) },
    { name: `${'🌾'.repeat(76)} (2)`, description: 'Wheat', areaM2: expect.closeTo(3_000, 0) },
  ]);
  expect(parts.map((part) => countPhotos(app, part))).toEqual([2, 2]);
});

describe.each([
  ['Merge', mergeFields],
  ['Split', splitWestField],
  ['batch delete', (app, ids) => app.measurements.deleteMeasurements(ids)],
  ['batch move', (app, ids) => app.measurements.moveToGroup(ids, 'sample-north')],
  ['batch color', (app, ids) => app.measurements.changeColor(ids, '#FF8000')],
  ['group deletion', (app) => app.groups.deleteGroup('sample-north')],
])('%s', (_, runCommand) => {
  test('leaves the old records whole when any one of its statements fails', async () => {
    const { testPhone, app, ids } = await launchWithTwoFields();
    const expectedRows = testPhone.listRows();
    const expectedState = app.store.getState();
    let successCount = 0;
    for (; ; successCount++) {
      testPhone.failStatement(successCount);
      try {
        runCommand(app, ids);
        break;
      } catch (error) {
        expect(error.reason).toBe('storage');
      }
      expect(testPhone.listRows()).toEqual(expectedRows);
      expect(app.store.getState()).toEqual(expectedState);
    }
    expect(successCount).toBeGreaterThanOrEqual(4);
  });

  test('is reverted exactly by Undo', async () => {
    const { testPhone, app, ids } = await launchWithTwoFields();
    const expectedRows = testPhone.listRows();
    const undoCommand = runCommand(app, ids);
    expect(testPhone.listRows()).not.toEqual(expectedRows);
    undoCommand();
    expect(testPhone.listRows()).toEqual(expectedRows);
  });
});

test('Undo does not overwrite a later change', async () => {
  const { app, ids } = await launchWithTwoFields();
  const undoColor = app.measurements.changeColor(ids, '#ff8000');
  app.measurements.updateDetails(ids[0], { name: 'Renamed' });
  expect(undoColor).toThrow('undoExpired');
});

test('a color override does not regroup, and only a move to another group clears it', async () => {
  const { app, ids } = await launchWithTwoFields();
  app.measurements.changeColor(ids, ' F80 ');
  app.measurements.moveToGroup(ids, 'sample-north');
  expect(app.listMeasurements().map(({ colorHex }) => colorHex)).toEqual(['#ff8800', null]);
});

test('the default group cannot be deleted, and a group name is unique', async () => {
  const { app } = await launchWithTwoFields();
  expect(() => app.groups.deleteGroup(DEFAULT_GROUP_ID)).toThrow('defaultGroupRequired');
  expect(() => app.groups.createGroup({ name: ' north ', colorHex: '#123456' })).toThrow('groupNameTaken');
  expect(() => app.groups.createGroup({ name: 'x'.repeat(41), colorHex: '#123456' })).toThrow('textTooLong');
});

test.each([
  [{ name: ' \u200b ' }, 'nameRequired'],
  [{ name: 'x'.repeat(81) }, 'textTooLong'],
  [{ description: 'x'.repeat(2_001) }, 'textTooLong'],
])('Save refuses invalid details (case %#) and keeps the draft', async (details, expectedReason) => {
  const { app } = await launchTestApp();
  expect(() => app.drawAndSave(createArea(), details)).toThrow(expectedReason);
  expect(app.saveDraft({ name: ` ${'x'.repeat(80)}\n`, description: 'x'.repeat(2_000) }).name).toHaveLength(
    80,
  );
});

test('the files of removed photos are deleted only at the next launch', async () => {
  const { testPhone, app, ids } = await launchWithTwoFields();
  const deleteCopies = jest.fn(async () => {});
  app.services.photoLibrary.deleteUnreferencedCopies = deleteCopies;
  app.measurements.deleteMeasurements([ids[0]]);
  const appProcess = testPhone.startProcess();
  appProcess.phone.services.photoLibrary.deleteUnreferencedCopies = deleteCopies;
  await testPhone.openApp(appProcess);
  expect(deleteCopies.mock.calls).toEqual([[['fake-photo:3', 'fake-photo:4']]]);
});

test('a failed export write or share reports its cause', async () => {
  const { testPhone, app, ids } = await launchWithTwoFields();
  app.services.fileSharing.shareFile = () => Promise.reject(new Error('Another share is in progress'));
  await expect(app.exportMeasurements(ids, 'kml')).rejects.toThrow(/exportShareFailed.*Another share/);
  testPhone.state.isDiskFull = true;
  await expect(app.exportMeasurements(ids, 'kml')).rejects.toThrow(/exportWriteFailed.*No space left/);
});

test('switching the unit system resets the preferred units', async () => {
  const { app } = await launchTestApp();
  const unitPairs = ['metric', 'imperial', 'metric'].map((unitSystem) => {
    app.settings.updateSettings({ unitSystem });
    const { areaUnit, lengthUnit } = app.store.getState().settings;
    return `${areaUnit}/${lengthUnit}`;
  });
  expect(unitPairs).toEqual(['ha/m', 'acre/ft', 'm2/m']);
});
