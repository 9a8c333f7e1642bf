import { defineConfig } from '@playwright/test';
import { findProgram } from '../scripts/support/programs';
import { phone } from './support/screens';

const chromium =
  process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
if (!chromium) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  // Tests share one server and each makes its own people, so order never matters.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...phone,
    baseURL: process.env.E2E_URL,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // Tests that need the app to open offline ask for it, with `installed` from support/offline.ts.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium, args: ['--disable-gpu', '--disable-quic'] },
  },
});
