import { API_PREFIX, TOKEN_TRANSPORT_HEADER } from '@kickstand/contract';
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import type { Environment } from '../../apps/api/src/settings';
import { type Person, TEST_PASSWORD } from '../../apps/api/src/testing/fixtures';
import { PHONE } from './accessibility';
import { startTestApp, type TestApp } from './app';
import { cleanUp } from './cleanup';

export { DESKTOP, expectAccessible, PHONE } from './accessibility';
export { expect };

/** Opens a page in a browser context of its own: signed in, or signed out for `null`. */
export type OpenAs = (
  person: Pick<Person, 'email'> | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface BrowserFixtures extends Pick<TestApp, 'make' | 'mailbox'> {
  /** The server's settings: `test.use({ env: { SETUP_TOKEN: '…' } })`. */
  env: Environment;
  app: TestApp;
  openAs: OpenAs;
  /** Moves the server's clock and that of every open page. */
  setNow(instant: string | Date): Promise<void>;
}

const DEVICE: BrowserContextOptions = {
  viewport: PHONE,
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  permissions: ['clipboard-read', 'clipboard-write'],
};

async function signIn(context: BrowserContext, email: string): Promise<void> {
  const reply = await context.request.post(`${API_PREFIX}/auth/signin`, {
    data: { email, password: TEST_PASSWORD },
    headers: { [TOKEN_TRANSPORT_HEADER]: 'cookie' },
  });
  await expect(reply).toBeOK();
}

function collectFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

export const test = base.extend<BrowserFixtures>({
  env: [{}, { option: true }],
  app: async ({ env }, use) => {
    await use(await startTestApp(env));
    await cleanUp();
  },
  baseURL: ({ app }, use) => use(app.url),
  make: ({ app }, use) => use(app.make),
  mailbox: ({ app }, use) => use(app.mailbox),
  openAs: async ({ app, browser }, use) => {
    const faults: string[] = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({ ...DEVICE, baseURL: app.url, ...options });
      collectFaults(context, faults);
      // The page's clock starts at the server's and then runs, as animations and timers need.
      await context.clock.setSystemTime(app.clock.now());
      if (person) await signIn(context, person.email);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults, 'uncaught errors and security-policy refusals').toEqual([]);
  },
  setNow: ({ app, browser }, use) =>
    use(async (instant) => {
      app.clock.set(instant);
      for (const context of browser.contexts()) await context.clock.setSystemTime(instant);
    }),
});
