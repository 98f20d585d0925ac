import { defineConfig } from 'vitest/config';

const postgres = 'apps/api/src/testing/setup-postgres.ts';
const embedded = 'apps/api/src/testing/setup-embedded.ts';
// Each test has a database of its own, so files can share a process and load the API once.
const apiTests = { include: ['apps/api/src/**/*.test.ts'], isolate: false };
const wholeSystem = {
  globalSetup: ['tests/support/setup-build.ts', postgres, embedded],
  setupFiles: 'tests/support/setup-cleanup.ts',
};

// Time-outs only catch a hang: speed is measured in the benchmarks.
const patience = (ms: number): { testTimeout: number; hookTimeout: number } => ({
  testTimeout: ms,
  hookTimeout: ms,
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['packages/*/src/**/*.test.ts'], ...patience(30_000) } },
      {
        test: {
          name: 'api-postgres',
          ...apiTests,
          globalSetup: postgres,
          ...patience(60_000),
        },
      },
      {
        test: {
          name: 'api-embedded',
          ...apiTests,
          globalSetup: embedded,
          env: { TEST_DATABASE: 'embedded' },
          ...patience(60_000),
        },
      },
      {
        test: {
          name: 'system',
          include: ['tests/system/**/*.test.ts'],
          ...wholeSystem,
          ...patience(180_000),
        },
      },
      {
        test: {
          name: 'soak',
          include: ['tests/soak/**/*.test.ts'],
          ...wholeSystem,
          ...patience(1_200_000),
        },
      },
    ],
  },
});
