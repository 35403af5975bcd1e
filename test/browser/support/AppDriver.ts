import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createSampleChangeSet } from '@/dev/sampleData';
import { createStoreEntitlement } from '@/test/fakeBilling';
import { computeRelativeError } from '@/test/support/geodesy';
import { createWalkFixes } from '@/test/support/walks';

import { MapDriver } from './MapDriver';

function scrollIntoScrollView(element) {
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    if (getComputedStyle(parent).overflowY !== 'auto') continue;
    const [box, parentBox] = [element, parent].map((node) => node.getBoundingClientRect());
    if (box.top < parentBox.top || box.bottom > parentBox.bottom)
      parent.scrollTop += box.top - parentBox.top - parentBox.height / 3;
  }
}

/** Uses the app as a person does, and controls the simulated phone around it. */
export class AppDriver {
  readonly map: MapDriver;

  constructor(readonly page: Page) {
    this.map = new MapDriver(page);
  }

  /** A fresh install. By default GPS is silent and the clock is stopped, so the test controls both. */
  async launchApp({
    subscription = 'free',
    phone = {},
    simulator = { signal: 'none', timeScale: 0 },
    samples = [],
  } = {}) {
    const simulation = {
      phone: { entitlement: createStoreEntitlement(subscription, Date.now()), ...phone },
      simulator,
    };
    await this.page.addInitScript(
      (json) => void (localStorage['plotpace.simulation'] ??= json),
      JSON.stringify(simulation),
    );
    await this.page.goto('/');
    await this.waitForMapTab();
    if (samples.length > 0) await this.addRecords(createSampleChangeSet(samples, Date.now()));
  }

  async relaunchApp() {
    await this.page.reload();
    await this.waitForMapTab();
  }

  async waitForMapTab() {
    await expect(this.getButton('New')).toBeVisible({ timeout: 60_000 });
    await this.map.waitUntilIdle();
  }

  addRecords(changeSet) {
    return this.page.evaluate(
      (json) => window.plotpace.addRecords(JSON.parse(json)),
      JSON.stringify(changeSet),
    );
  }

  updatePhone(changes) {
    return this.page.evaluate((value) => window.plotpace.phone.updateState(value), changes);
  }

  getPhone() {
    return this.page.evaluate(() => ({ ...window.plotpace.phone.state, ...window.plotpace.phone.effects }));
  }

  advanceTime(durationMs) {
    return this.page.evaluate((value) => window.plotpace.clock.advanceTime(value), durationMs);
  }

  /** Delivers one fix per simulated second. */
  feedFixes(fixes) {
    return this.page.evaluate((values) => {
      const { clock, deliverFix } = window.plotpace;
      for (const fix of values) {
        clock.advanceTime(1_000);
        deliverFix({ ...fix, timestampMs: clock.getTimeMs() });
      }
    }, fixes);
  }

  walkOffsets(...offsets) {
    return this.feedFixes(createWalkFixes(offsets));
  }

  /** Reads the database, not the app's state. */
  listStoredRecords(collection = 'measurements') {
    return this.page.evaluate(
      (name) =>
        window.plotpace.database
          .queryRows('SELECT json FROM records WHERE collection = ? ORDER BY rowid', [name])
          .map(({ json }) => JSON.parse(json)),
      collection,
    );
  }

  /** The topmost control with this name or title: dialogs and sheets come last in the document. */
  getControl(role, name) {
    const titledControl = this.page
      .getByRole(role)
      .filter({ has: this.page.getByText(name, { exact: true }) });
    return this.page.getByRole(role, { name, exact: true }).or(titledControl).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getMainFigure() {
    return this.page.getByTestId('main-figure').filter({ visible: true });
  }

  /** Allows 1.5%, because a touch is rounded to a pixel and the figure to 2 decimals. */
  expectMainFigure(expectedValue, expectedUnit) {
    return expect(async () => {
      const [value, unit] = (await this.getMainFigure().innerText()).split(' ');
      expect(unit).toBe(expectedUnit);
      expect(computeRelativeError(Number(value), expectedValue)).toBeLessThan(0.015);
    }).toPass({ timeout: 20_000 });
  }

  getCell(label) {
    return this.page.getByTestId(`cell-${label}`).filter({ visible: true });
  }

  /** Scrolls only what a finger can; Playwright alone would also scroll a clipped container to reach a control. */
  async tapControl(control) {
    await expect(async () => {
      await control.evaluate(scrollIntoScrollView);
      await expect(control).toBeInViewport({ ratio: 0.9, timeout: 1_000 });
    }).toPass({ timeout: 20_000 });
    await control.tap();
  }

  async tapButtons(...names) {
    for (const name of names) await this.tapControl(this.getButton(name));
  }

  closeSheet() {
    return this.getButton('Close sheet').tap({ position: { x: 100, y: 4 } });
  }

  selectOption(name) {
    return this.tapControl(this.getControl('radio', name));
  }

  async fillField(name, text) {
    await this.tapControl(this.getControl('textbox', name));
    await this.getControl('textbox', name).fill(text);
  }

  openTab(name) {
    return this.getControl('tab', name).tap();
  }

  async openDetail(name) {
    await this.openTab('Library');
    await this.page.getByTestId('measurement-name').getByText(name, { exact: true }).tap();
  }

  async startDrawing(typeName = 'Area') {
    await this.tapButtons('New', typeName);
    await expect(this.getButton('Add GPS point')).toBeVisible();
    await this.map.showOffset([50, 50], this.page.viewportSize().height < 600 ? 15.8 : 16.5);
  }

  async startWalk(typeName = 'Area') {
    await this.startDrawing(typeName);
    await this.continueWalk('Start GPS');
  }

  async continueWalk(buttonName = 'Resume') {
    await this.tapButtons(buttonName);
    await expect(this.getButton('Pause')).toBeVisible();
  }

  /** Completes the open Save sheet. */
  async saveAs(name) {
    await this.fillField('Name', name);
    await this.tapButtons('Save');
    await this.waitForMapTab();
  }

  async searchPlace(query) {
    await this.fillField('Search a place or coordinates', query);
    await this.page.keyboard.press('Enter');
  }

  /** Completes the open Export sheet. */
  async exportAs(formatName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButtons(formatName)]);
    return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  }
}
