import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  TIMEZONE,
  VIEWPORTS,
} from './e2e/support/environment';

const BUNDLE_DIRECTORY = '.expo/e2e';
const SCREENSHOTS_SPEC = 'screenshots.spec.ts';
const SERVER_START_TIMEOUT_MS = 300_000;
const MAX_WORKER_COUNT = 4;

function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH || candidates.find(existsSync);
}

const executablePath = findChromium();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/demoAccounts.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: VIEWPORTS.regular,
    locale: 'en-US',
    timezoneId: TIMEZONE,
    screenshot: 'only-on-failure',
    channel: executablePath ? undefined : 'chrome',
    launchOptions: {
      executablePath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: SCREENSHOTS_SPEC },
    { name: 'screenshots', testMatch: SCREENSHOTS_SPEC, use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      name: 'Server',
      command: 'poetry -C server run python -m dev.e2e_server',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        RENDER_BACKOFF_SECONDS: '0.1',
        // Empty values select the stand-ins, whatever the shell has set for `npm run dev`.
        IMAGE_MODEL_URL: '',
        DEMO_PHOTO_PATH: '',
      },
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      name: 'App',
      cwd: 'dev',
      // `--dev` keeps React's warnings in the bundle.
      command: [
        `npx expo export --dev --no-minify --platform web --output-dir ${BUNDLE_DIRECTORY}`,
        `npx sirv ${BUNDLE_DIRECTORY} --single --quiet --port ${APP_PORT}`,
      ].join(' && '),
      url: APP_URL,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        // Development chunks have no content hash, so split ones overwrite each other.
        EXPO_NO_BUNDLE_SPLITTING: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
