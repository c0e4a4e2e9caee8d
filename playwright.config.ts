import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

const executablePath =
  process.env.CHROMIUM_PATH ??
  // The headless shell comes first, since it starts no browser window for each test.
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');

export default defineConfig({
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  webServer: { command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${port}`, port },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.ts', timeout: 1_200_000 },
  ],
});
