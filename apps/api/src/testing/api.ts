import { type TestAPI, test as vitest } from 'vitest';
import { openTestApi, type TestApi } from './in-process';

export * from './in-process';

interface ApiFixtures extends Pick<TestApi, 'db' | 'clock' | 'make' | 'nobody'> {
  readonly api: TestApi;
}

/** Vitest's `test`, giving each test an API of its own. */
export const test: TestAPI<ApiFixtures> = vitest.extend<ApiFixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  api: async ({}, use) => {
    const api = await openTestApi();
    await use(api);
    await api.close();
  },
  db: ({ api }, use) => use(api.db),
  clock: ({ api }, use) => use(api.clock),
  make: ({ api }, use) => use(api.make),
  nobody: ({ api }, use) => use(api.nobody),
});
