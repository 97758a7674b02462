import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './dev/addresses';

function findChromiumPath() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

/** Keeps the server and credentials of `address`, and selects another database. */
function replaceDatabase(address: string, database: string) {
  const url = new URL(address);
  url.pathname = database;
  return url.href;
}

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.ts',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Skia needs WebGL, which a machine without a GPU has only through SwiftShader.
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
    },
  ],
  webServer: {
    command: 'node dev/start.js --reset',
    url: `${API_URL}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    env: {
      DATABASE_URL: replaceDatabase(
        process.env.DATABASE_URL ?? 'postgresql://localhost',
        'earmark_e2e',
      ),
      REDIS_URL: replaceDatabase(
        process.env.REDIS_URL ?? 'redis://localhost',
        '1',
      ),
      MEDIA_DIRECTORY: path.join(__dirname, '.data/e2e-media'),
    },
  },
});
