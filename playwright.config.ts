import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const PREVIEW_PORT = 4173;

function findChromium() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium not found on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // PREVIEW_URL selects a preview that is already being served.
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx sirv dist/preview --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
      },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 1_800_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
