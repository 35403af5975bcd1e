import { readFileSync } from 'node:fs';

import { parseWalkLog } from '@/dev/replay/parseWalkLog';
import { replayWalk } from '@/dev/replay/replayWalk';
import { computeOracleAreaM2, computeOracleLengthM, computeRelativeError } from '@/test/support/geodesy';
import { WALK_START_MS } from '@/test/support/walks';

import { getDatasetPath, listDatasetFiles } from './datasetFiles';

const LOOP_FILES = listDatasetFiles('walks').filter((fileName) => fileName.startsWith('loop-'));

function readFixes(fileName) {
  return parseWalkLog(readFileSync(getDatasetPath('walks', fileName), 'utf8'), WALK_START_MS);
}

async function replayFile(fileName, type = 'area') {
  return (await replayWalk(readFixes(fileName), { type, name: fileName, startMs: WALK_START_MS })).report;
}

/** The area under the 20 m and 3 m rules alone, by GeographicLib. */
function computeBaselineAreaM2(fixes) {
  const points = [];
  for (const fix of fixes.filter(({ accuracyM }) => accuracyM <= 20)) {
    if (points.length === 0 || computeOracleLengthM([points.at(-1), fix]) >= 3) points.push(fix);
  }
  return computeOracleAreaM2({ points, holes: [] });
}

test('the dataset has 19 loops', () => expect(LOOP_FILES).toHaveLength(19));

test.each(LOOP_FILES)('%s saves within 3%% or 25 m² of its baseline area', async (fileName) => {
  const expectedAreaM2 = computeBaselineAreaM2(readFixes(fileName));
  const { isSaved, areaM2 } = await replayFile(fileName);
  expect(isSaved).toBe(true);
  expect(Math.abs(areaM2 - expectedAreaM2)).toBeLessThan(Math.max(25, 0.03 * expectedAreaM2));
});

test('loop-large-circle is within 1% of 14,305 m²', async () => {
  expect(computeRelativeError((await replayFile('loop-large-circle.csv')).areaM2, 14_305)).toBeLessThan(0.01);
});

test('the margin of each of four laps of one circle covers their mean area', async () => {
  const laps = await Promise.all([1, 2, 3, 4].map((lap) => replayFile(`loop-repeat-circle-${lap}.csv`)));
  const meanAreaM2 = laps.reduce((totalM2, lap) => totalM2 + lap.areaM2, 0) / laps.length;
  for (const { areaM2, areaMarginM2 } of laps)
    expect(Math.abs(areaM2 - meanAreaM2)).toBeLessThan(areaMarginM2);
});

test('23 minutes of standing still add at most 20 m', async () => {
  expect((await replayFile('still-23min.csv', 'distance')).lengthM ?? 0).toBeLessThanOrEqual(20);
});

test.each(['a', 'b'])('the field track of phone %s is within 4%% of its 550 m route', async (phone) => {
  const { lengthM } = await replayFile(`path-field-track-phone-${phone}.csv`, 'distance');
  expect(computeRelativeError(lengthM, 550)).toBeLessThan(0.04);
});

test('a log with no fix within 20 m adds no point and says why', async () => {
  expect(await replayFile('bad-all-over-20m.csv')).toMatchObject({
    isSaved: false,
    pointCount: 0,
    rejectionReason: 'Weak GPS signal',
  });
});
