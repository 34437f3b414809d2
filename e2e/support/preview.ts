import { test as baseTest, expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { PREVIEW_SETTINGS_KEY } from '../../dev/previewSettings';
import { createSampleDiary, toStoragePairs } from '../../dev/sampleDiary';
import { parseTime } from '../../test/support/builders';

export const DEFAULT_TIME = '2027-01-10T10:00+00:00';
export const WIDE_VIEWPORT = { width: 1280, height: 900 };

export function buildSample(dayCount, { settings = {}, ...options } = {}) {
  const diary = createSampleDiary({ dayCount, now: parseTime(DEFAULT_TIME), ...options });
  return { ...diary, settings: { ...diary.settings, ...settings } };
}

/** Drives the exported preview through roles and accessible names. */
export class Preview {
  constructor(page) {
    this.page = page;
  }

  /** `simulation` holds initial PreviewValues. Storage is seeded once, so it survives a reload. */
  async open({ time = DEFAULT_TIME, diary, extraPairs = [], simulation = {} } = {}) {
    const pairs = [...(diary ? toStoragePairs(diary) : []), ...extraPairs];
    await this.page.clock.install({ time: new Date(time) });
    await this.page.addInitScript(
      ({ pairs, settingsKey, settings }) => {
        if (window !== window.top || sessionStorage.getItem(settingsKey)) return;
        sessionStorage.setItem(settingsKey, JSON.stringify(settings));
        for (const [key, value] of pairs) localStorage.setItem(key, value);
      },
      {
        pairs,
        settingsKey: PREVIEW_SETTINGS_KEY,
        settings: { permission: diary ? 'granted' : 'undetermined', ...simulation },
      },
    );
    await this.page.goto('/');
  }

  get phone() {
    return this.page.getByRole('main');
  }

  get slider() {
    return this.phone.getByRole('slider');
  }

  getText(text) {
    return this.phone.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(role, name) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  getRegion(name) {
    return this.page.getByRole('region', { name, exact: true });
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  selectOption(name) {
    return this.getControl('radio', new RegExp(`^${name}`)).click();
  }

  async getTrackPosition(value) {
    const { x, y, width, height } = await this.slider.boundingBox();
    return [x + height / 2 + ((width - height) * value) / 10, y + height / 2];
  }

  async tapTrack(value) {
    await this.page.mouse.click(...(await this.getTrackPosition(value)));
    await expect(this.slider).toHaveAttribute('aria-valuenow', String(value));
  }

  async saveValue(value) {
    await this.tapTrack(value);
    await this.pressButton(/^(Save|Update)$/);
    await expect(this.getText(/^Saved for/)).toBeVisible();
  }

  async completeOnboarding({ mode = 'Pain', subjectLabel = '' } = {}) {
    await this.pressButton('Get started');
    await this.selectOption(mode);
    await this.pressButton('Continue');
    await this.getControl('textbox', 'Who are you tracking?').fill(subjectLabel);
    await this.pressButton('Continue');
    await this.pressButton('Turn on reminders');
    await expect(this.slider).toBeVisible();
  }

  async deleteAllData() {
    await this.openTab('Settings');
    await this.pressButton('Delete all data');
    await this.getControl('textbox', 'Type DELETE to confirm').fill('DELETE');
    await this.pressButton('Delete everything');
  }

  async moveClockTo(time) {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.fastForward(Date.parse(time) - nowMs);
  }

  /** Widens the window for as long as `operateTools` runs, so that the dev tools are present. */
  async withDevTools(operateTools) {
    const viewport = this.page.viewportSize();
    await this.page.setViewportSize(WIDE_VIEWPORT);
    await operateTools(this.page.getByRole('complementary'));
    await this.page.setViewportSize(viewport);
  }

  pressToolButton(name) {
    return this.withDevTools((tools) => tools.getByRole('button', { name, exact: true }).click());
  }

  async downloadFile(buttonName) {
    const downloadEvent = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  async pickBackup(content, name = 'backup.json') {
    const chooserEvent = this.page.waitForEvent('filechooser');
    await this.pressButton('Restore a backup');
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await (await chooserEvent).setFiles(file);
  }

  async readStorage() {
    const pairs = await this.page.evaluate(() => Object.entries(localStorage));
    return Object.fromEntries(pairs.sort().map(([key, text]) => [key, JSON.parse(text).data]));
  }

  async readEntries() {
    const pairs = Object.entries(await this.readStorage());
    return pairs.flatMap(([key, data]) => (key.startsWith('tidemark:entries:') ? data : []));
  }
}

/** Every test also fails on an uncaught error, or on a request to any other origin. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (/^https?:/.test(url) && !url.startsWith(baseURL)) problems.push(`Request to ${url}`);
    });
    await runTest(new Preview(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
