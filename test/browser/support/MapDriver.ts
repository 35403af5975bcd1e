import { expect, type Page } from '@playwright/test';

import { createPoint } from '@/test/support/geodesy';

export const DRAG_STEP_COUNT = 8;

/** Real touches on the map. An offset is meters east and north of the test origin. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  /** Waits until the camera has rested long enough for the handles to follow it. */
  async waitUntilIdle() {
    await this.page.evaluate(async () => {
      const deadlineMs = Date.now() + 30_000;
      for (let idleCount = 0; idleCount < 4;) {
        if (Date.now() > deadlineMs) throw new Error('No map became idle within 30 s.');
        await new Promise((resolve) => setTimeout(resolve, 50));
        const [mounted] = window.plotpace.mountedMaps;
        idleCount = mounted?.map.loaded() && !mounted.map.isMoving() ? idleCount + 1 : 0;
      }
    });
  }

  /** Uses MapLibre's projection, which is independent of the app's. */
  async projectOffset(offset) {
    await this.waitUntilIdle();
    return this.page.evaluate((coordinate) => {
      const [{ map }] = window.plotpace.mountedMaps;
      const { x, y } = map.project(coordinate);
      const { left, top } = map.getContainer().getBoundingClientRect();
      return { x: left + x, y: top + y };
    }, createPoint(offset));
  }

  async tapOffsets(...offsets) {
    for (const offset of offsets) {
      const { x, y } = await this.projectOffset(offset);
      await this.page.touchscreen.tap(x, y);
    }
  }

  /** One continuous touch; `whileHeld` runs before the finger lifts. */
  async dragPixels(start, end, whileHeld = async () => {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const position = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [position] });
    }
    await whileHeld();
    // A finger that lifts while it still moves starts a fling, which swallows the next tap.
    await this.page.waitForTimeout(200);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async dragOffset(startOffset, endOffset, whileHeld?) {
    await this.dragPixels(
      await this.projectOffset(startOffset),
      await this.projectOffset(endOffset),
      whileHeld,
    );
  }

  /** Moves the camera as a pan would, so that `offset` is in the upper third, clear of the panels. */
  async showOffset(offset, zoom = 16.5) {
    await this.waitUntilIdle();
    await this.page.evaluate(
      (camera) => {
        const [{ map }] = window.plotpace.mountedMaps;
        map.easeTo(
          { ...camera, offset: [0, -map.getContainer().clientHeight * 0.21], duration: 0 },
          { originalEvent: {} },
        );
      },
      { center: createPoint(offset), zoom },
    );
    await this.waitUntilIdle();
  }

  async getCamera() {
    await this.waitUntilIdle();
    return this.page.evaluate(() => [...window.plotpace.mountedMaps][0].getCamera());
  }

  /** The properties of the features that the map was given in a source. */
  async listFeatures(sourceId) {
    await this.waitUntilIdle();
    return this.page.evaluate(
      (id) =>
        [...window.plotpace.mountedMaps][0].sourceData[id].features.map((feature) => feature.properties),
      sourceId,
    );
  }

  /** Asserts that a layer draws a feature with `properties` inside the viewport. */
  async expectRendered(layerId, properties = {}) {
    const listRendered = () =>
      this.page.evaluate(
        (id) =>
          [...window.plotpace.mountedMaps].flatMap(({ map }) =>
            map.queryRenderedFeatures({ layers: [id] }).map((feature) => ({ ...feature.properties })),
          ),
        layerId,
      );
    await expect.poll(listRendered).toContainEqual(expect.objectContaining(properties));
  }
}
