import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

const ANIMATION_DURATION_MS = 700;

/** Writes `output/screenshots/WIDTH/NAME.png`, and fails the test on a serious accessibility violation. */
export async function captureScreen({ page }, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...window.plotpace.mountedMaps].every(({ map }) => map.loaded() && !map.isMoving()),
  );
  await page.screenshot({ path: `output/screenshots/${page.viewportSize().width}/${name}.png` });

  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 300)}`));
  expect.soft(seriousViolations).toEqual([]);
}
