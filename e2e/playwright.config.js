import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  getClockOffsetMs,
  shiftClock,
} from '../server/test/support/test-clock.js';

// Each worker loads this file, and so does the main process, which runs the server.
shiftClock(getClockOffsetMs());

// The headless shell starts no browser interface, and so needs a third less CPU time.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/global-setup.js',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    {
      name: 'flows',
      testDir: './flows',
      use: { shouldExtendFallbackTimeouts: true },
    },
    {
      name: 'screenshots',
      testDir: './screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
