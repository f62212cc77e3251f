import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 15_000, launchOptions: chromiumLaunchOptions() },
});
