import fc from 'fast-check';

import { CommandError, LockedActionError } from '@/services/commandErrors';
import { mergeAreas } from '@/src/domain/editing/mergeAreas';
import { moveShape } from '@/src/domain/editing/moveShape';
import { splitArea } from '@/src/domain/editing/splitArea';
import { trimArea } from '@/src/domain/editing/trimArea';
import { createStoreEntitlement } from '@/test/fakeBilling';
import {
  computeOracleAreaM2,
  computeOracleLengthM,
  createArea,
  createPoint,
  createPoints,
  createRectangleOffsets,
  ORIGIN,
  PROPERTY_TEST_OPTIONS,
} from '@/test/support/geodesy';
import { launchTestApp } from '@/test/support/testPhone';
import { closeOffsets } from '@/test/support/walks';

/**
 * The model is what the user was told is stored: each measurement's area, by id. A command returns its changes
 * to the model, and its Undo if it has one. A command that throws must change nothing.
 */

function createOffsets(seed) {
  const [west, south] = [(seed % 4) * 11, (seed % 3) * 13];
  return createRectangleOffsets(west, south, west + 40, south + 40);
}

function describeSave({ id, areaM2 }) {
  return { changes: { [id]: areaM2 } };
}

function applyTool(app, tool, sources, result) {
  if (!result.ok) throw new CommandError(result.reason);
  const sourceIds = sources.map(({ id }) => id);
  const { resultIds, undoEdit } = app.measurements.applyEdit({ tool, sourceIds, shapes: result.shapes });
  const removals = tool === 'copy' ? [] : sourceIds.map((id) => [id, undefined]);
  const additions = result.shapes.map((shape, index) => [resultIds[index], computeOracleAreaM2(shape)]);
  return { changes: Object.fromEntries([...removals, ...additions]), undoCommand: undoEdit };
}

const COMMANDS = {
  drawArea: ({ app, seed }) => describeSave(app.drawAndSave(createArea(createOffsets(seed)))),
  async walkArea({ app, seed }) {
    await app.startWalk();
    await app.walkOffsets(...closeOffsets(createOffsets(seed)));
  },
  saveDraft: ({ app }) => describeSave(app.finishAndSave()),
  discardDraft: ({ app }) => app.drafts.discardDraft(),
  renameMeasurement: ({ app, first, seed }) =>
    app.measurements.updateDetails(first.id, { name: `Field ${seed}` }),
  editPoints: ({ app, first, seed }) => ({
    undoCommand: app.measurements.updateShape(first.id, createArea(createOffsets(seed))),
    changes: { [first.id]: 1_600 },
  }),
  deleteMeasurement: ({ app, first }) => ({
    undoCommand: app.measurements.deleteMeasurements([first.id]),
    changes: { [first.id]: undefined },
  }),
  addPhotos: ({ app, first }) => app.photos.addPhotos(first.id),
  createGroup: ({ app, seed }) => app.groups.createGroup({ name: `Group ${seed}`, colorHex: '#123456' }),
  deleteGroup: ({ app, group }) => ({ undoCommand: app.groups.deleteGroup(group.id) }),
  moveToGroup: ({ app, first, second, group }) => ({
    undoCommand: app.measurements.moveToGroup([first.id, second.id], group.id),
  }),
  changeColor: ({ app, first }) => ({ undoCommand: app.measurements.changeColor([first.id], '#654321') }),
  copyShape: ({ app, first }) =>
    applyTool(app, 'copy', [first], moveShape(first, ORIGIN, createPoint([17, 9]))),
  moveShape: ({ app, first }) =>
    applyTool(app, 'move', [first], moveShape(first, ORIGIN, createPoint([-7, 5]))),
  trimArea: ({ app, first, second }) => applyTool(app, 'trim', [first], trimArea(first, second)),
  splitArea: ({ app, first, seed }) =>
    applyTool(
      app,
      'split',
      [first],
      splitArea(
        first,
        createPoints([
          [20 + (seed % 30), -500],
          [35, 500],
        ]),
      ),
    ),
  mergeAreas: ({ app, first, second }) =>
    first !== second && applyTool(app, 'merge', [first, second], mergeAreas([first, second])),
  changeSubscription({ app, testPhone, seed }) {
    testPhone.state.entitlement = createStoreEntitlement(
      seed % 4 ? 'active' : 'expired',
      testPhone.clock.getTimeMs(),
    );
    return app.entitlement.refreshEntitlement();
  },
};

function expectInvariants(app, model) {
  const { measurements, groups, photos } = app.store.getState();
  expect(Object.keys(measurements).sort()).toEqual(
    Object.keys(model)
      .filter((id) => model[id] !== undefined)
      .sort(),
  );
  for (const measurement of Object.values(measurements)) {
    const { id, areaM2, perimeterM, points, groupId } = measurement;
    expect(areaM2).toBeCloseTo(model[id], 1);
    expect(areaM2).toBeCloseTo(computeOracleAreaM2(measurement), 1);
    expect(perimeterM).toBeCloseTo(computeOracleLengthM([...points, points[0]]), 2);
    expect(groups[groupId]).toBeDefined();
  }
  expect(Object.values(photos).filter((photo) => !measurements[photo.measurementId])).toEqual([]);
}

test('random commands, restarts and storage failures lose no record and leave no dangling reference', async () => {
  const commandNames = [...Object.keys(COMMANDS), 'undoLastCommand'];
  const succeededNames = new Set();
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...commandNames),
    seed: fc.nat(1_000),
    failingStatementIndex: fc.oneof(
      { weight: 4, arbitrary: fc.constant(Infinity) },
      { weight: 1, arbitrary: fc.nat(6) },
    ),
    shouldRestart: fc.nat(7).map((value) => value === 7),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
      const { testPhone, app: firstApp } = await launchTestApp();
      let app = firstApp;
      let model = {};
      let undoLastCommand = () => undefined;

      for (const { name: requestedName, seed, failingStatementIndex, shouldRestart } of steps) {
        const selectRecord = (records, offset = 0) =>
          Object.values(records).at((seed + offset) % Object.keys(records).length);
        const { measurements, groups } = app.store.getState();
        const [first, second] = [selectRecord(measurements), selectRecord(measurements, 1)];
        const name = first ? requestedName : ['drawArea', 'discardDraft'][Number(app.getDraft() !== null)];
        const previousModel = model;
        testPhone.failStatement(failingStatementIndex);
        try {
          const outcome = await (COMMANDS[name] ?? undoLastCommand)({
            app,
            testPhone,
            seed,
            first,
            second,
            group: selectRecord(groups),
          });
          model = { ...model, ...outcome?.changes };
          succeededNames.add(name);
          if (outcome?.undoCommand) {
            const undoApp = app;
            undoLastCommand = () => {
              if (undoApp !== app) return;
              outcome.undoCommand();
              model = previousModel;
            };
          }
        } catch (error) {
          if (!(error instanceof CommandError || error instanceof LockedActionError)) throw error;
        }
        testPhone.failStatement(Infinity);

        if (shouldRestart) {
          const { measurements: expectedMeasurements, groups: expectedGroups, photos } = app.store.getState();
          app = await testPhone.launchApp();
          expect(app.store.getState()).toEqual(
            expect.objectContaining({ measurements: expectedMeasurements, groups: expectedGroups, photos }),
          );
        }
        expectInvariants(app, model);
      }
      expectInvariants(await testPhone.launchApp(), model);
    }),
    { ...PROPERTY_TEST_OPTIONS, numRuns: 60 },
  );
  expect([...succeededNames].sort()).toEqual(commandNames.toSorted());
});
