import { defineConfig } from '@playwright/test';
import { findLightestChromium } from './apps/api/src/testing/programs';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: ['./tests/support/setup-web.ts', './apps/api/src/testing/setup-postgres.ts'],
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Time-outs only catch a hang: speed is measured in the benchmarks.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findLightestChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
