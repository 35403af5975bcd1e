import { writeFile } from 'node:fs/promises';

import { createLargeLibrary, createSampleChangeSet } from '@/dev/sampleData';
import { createSyntheticRing } from '@/test/benchmarks/syntheticRing';
import { expect, test } from '@/test/browser/support/fixtures';
import { DRAG_STEP_COUNT } from '@/test/browser/support/MapDriver';

const CPU_THROTTLING_RATE = 4;
const REPEAT_COUNT = 10;

/** Time in these profile nodes is not the app's JavaScript. */
const NON_SCRIPT_NODES = ['(idle)', '(program)'];

function sumScriptMs({ nodes, samples, timeDeltas }) {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const scriptNodeIds = new Set();
  const visitNode = ({ id, callFrame, children = [] }, isInBundle) => {
    const isScript =
      isInBundle || callFrame.url.includes('.bundle') || callFrame.functionName === '(garbage collector)';
    if (isScript && !NON_SCRIPT_NODES.includes(callFrame.functionName)) scriptNodeIds.add(id);
    for (const childId of children) visitNode(nodesById.get(childId), isScript);
  };
  visitNode(nodes[0], false);
  return samples.reduce(
    (totalMs, id, index) => totalMs + (scriptNodeIds.has(id) ? timeDeltas[index] / 1_000 : 0),
    0,
  );
}

for (const measurementCount of [200, 2_000]) {
  test(`interactions with ${measurementCount} measurements`, async ({ app, page }, testInfo) => {
    const session = await page.context().newCDPSession(page);
    const timingsMs = {};

    /** Records the main thread's script time per repeat, and keeps the CPU profile. */
    async function measureInteraction(name, interact, repeatCount = 1) {
      await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
      await session.send('Profiler.enable');
      await session.send('Profiler.start');
      await interact();
      const { profile } = await session.send('Profiler.stop');
      await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
      await writeFile(testInfo.outputPath(`${name}.cpuprofile`), JSON.stringify(profile));
      timingsMs[name] = Math.round(sumScriptMs(profile) / repeatCount);
    }

    async function repeatInFrames(runStep) {
      for (let index = 0; index < REPEAT_COUNT; index++) {
        await runStep(index);
        await page.waitForTimeout(600);
      }
    }

    async function measureVertexDrag(name, measurementName) {
      await app.fillField('Search measurements', measurementName);
      await app.openDetail(measurementName);
      await app.tapButtons('Edit points');
      await app.map.waitUntilIdle();
      const { x, y } = await app.getButton('Point 1').boundingBox();
      await measureInteraction(
        name,
        () => app.map.dragPixels({ x: x + 22, y: y + 22 }, { x: x + 22, y: y + 102 }),
        DRAG_STEP_COUNT,
      );
      await app.tapButtons('Cancel', 'Discard', 'Back');
    }

    const longWalk = createSyntheticRing(3_000);
    await app.launchApp({ subscription: 'active' });
    await app.addRecords(createLargeLibrary(measurementCount - 2, Date.now()));
    await app.addRecords(
      createSampleChangeSet(
        [
          { name: 'Estate', type: 'area', points: longWalk },
          { name: 'Yard', type: 'area', points: createSyntheticRing(12) },
        ],
        Date.now(),
      ),
    );
    await page.evaluate(() => window.plotpace.database.storeSnapshot());

    await measureInteraction('Launch', () => app.relaunchApp());
    await measureInteraction(
      'Pan, per touch move',
      () => app.map.dragPixels({ x: 60, y: 200 }, { x: 300, y: 500 }),
      DRAG_STEP_COUNT,
    );
    await measureInteraction('Open the Library', () =>
      app.openTab('Library').then(() => page.getByTestId('measurement-name').first().waitFor()),
    );
    await measureInteraction(
      'Scroll, per 300 px',
      () => repeatInFrames(() => page.mouse.move(200, 500).then(() => page.mouse.wheel(0, 300))),
      REPEAT_COUNT,
    );
    await measureInteraction(
      'Search, per keystroke',
      () => repeatInFrames((index) => app.fillField('Search measurements', 'barley 112'.slice(0, index + 1))),
      REPEAT_COUNT,
    );
    await app.tapButtons('Clear search', 'Select', 'Select all', 'Export');
    await measureInteraction('Export all as KML', async () => {
      expect((await app.exportAs('KML')).text.match(/<Placemark/g)).toHaveLength(measurementCount);
    });
    await app.tapButtons('Done');
    await measureVertexDrag('Drag 1 of 12 vertices, per touch move', 'Yard');
    await measureVertexDrag('Drag 1 of 3,000 vertices, per touch move', 'Estate');
    await measureInteraction('Return to the Map', () =>
      app.openTab('Map').then(() => app.map.waitUntilIdle()),
    );
    await app.startWalk();
    await app.feedFixes(longWalk.slice(0, 2_950));
    await app.map.waitUntilIdle();
    await measureInteraction(
      'Show a fix at 3,000 points, with the camera animation',
      () => repeatInFrames((index) => app.feedFixes([longWalk[2_950 + index]])),
      REPEAT_COUNT,
    );
    console.table(timingsMs);
  });
}
