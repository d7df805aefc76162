import { execSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { API_URL, PREVIEW_URL, SERVER_LOG_PATH } from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

const servers: PlaywrightTestConfig['webServer'] = [
  {
    command: `go -C server run ./dev -database nightpin_e2e -reset > ${SERVER_LOG_PATH}`,
    url: `${API_URL}/readyz`,
    env: {
      HTTP_ADDRESS: new URL(API_URL).host,
      ALLOWED_ORIGINS: PREVIEW_URL,
      REQUESTS_PER_MINUTE: '1000000',
      SMTP_URL: '',
    },
    // Includes the first compilation.
    timeout: 600_000,
  },
  {
    command: `sirv dev/preview/dist --single --quiet --host localhost --port ${new URL(PREVIEW_URL).port}`,
    url: PREVIEW_URL,
  },
];

function createScreenshotProject(width: number, height: number) {
  return {
    name: `screenshots-${width}`,
    testDir: 'e2e/screenshots',
    timeout: 240_000,
    use: {
      viewport: { width, height },
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    },
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: process.env.E2E_PREVIEW_URL ? undefined : servers,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    createScreenshotProject(390, 844),
    createScreenshotProject(320, 568),
  ],
});
