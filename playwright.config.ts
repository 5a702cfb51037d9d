import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const executablePath =
  process.env.CHROME_PATH ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

const launchWith = (...args: string[]): object => ({
  executablePath,
  args: ['--disable-quic', '--enable-unsafe-swiftshader', ...args],
});

const port = process.env.E2E_PORT ?? '8421';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 30_000,
    // Off the PATH, as on macOS and Windows, Playwright finds an installed Chrome.
    channel: executablePath ? undefined : 'chrome',
    launchOptions: launchWith(),
  },
  projects: [
    {name: 'app'},
    {name: 'screenshots', testMatch: 'screenshots.ts'},
    {
      name: 'timings',
      testMatch: 'timings.ts',
      use: {launchOptions: launchWith('--js-flags=--jitless')},
    },
  ],
  webServer: {
    command: `npm run -s hud -- demo --port ${port}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
