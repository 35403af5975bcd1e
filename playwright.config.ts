import { defineConfig } from '@playwright/test';
import which from 'which';

const IS_RELEASE_BUILD = process.env.TEST_BUILD === 'release';
const PORT = Number(process.env.TEST_PORT ?? (IS_RELEASE_BUILD ? 8182 : 8181));
const BASE_URL = `http://localhost:${PORT}`;
const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1_180 },
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export default defineConfig({
  outputDir: `output/playwright-${PORT}`,
  globalSetup: './test/browser/support/buildBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/browser' },
    { name: 'timings', testDir: 'test/timings', workers: 1, timeout: 600_000 },
    ...SCREEN_SIZES.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'test/screenshots',
      use: { viewport },
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}${IS_RELEASE_BUILD ? ' --no-dev' : ''}`,
    url: BASE_URL,
    // Turns file watching off, so that an edit does not reload a page under test.
    env: { CI: 'true' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
