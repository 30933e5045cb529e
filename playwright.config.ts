import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';
import { getApiCommand, PREPARE_COMMAND, WORKER_COMMAND } from './dev/serverCommands';
import { API_PORT, PREVIEW_PORT, SERVER_ENVIRONMENT } from './e2e/support/environment';

const previewOptions = `dev/preview --mode development --outDir ../../build/e2e-preview --logLevel error`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  webServer: [
    {
      command: `${PREPARE_COMMAND} --reset && ${getApiCommand(API_PORT)}`,
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: 180_000,
    },
    { command: WORKER_COMMAND, wait: { stdout: /\[queues\]/ }, env: SERVER_ENVIRONMENT },
    {
      command: `npx vite build ${previewOptions} && npx vite preview ${previewOptions} --port ${PREVIEW_PORT}`,
      url: `http://localhost:${PREVIEW_PORT}`,
      // A development build reports React's warnings, which fail the tests.
      env: { API_PORT: String(API_PORT), NODE_ENV: 'development' },
      timeout: 180_000,
    },
  ],
});
