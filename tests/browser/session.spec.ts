import { DAY, MINUTE } from '@kickstand/domain';
import type { Locator, Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { sessions, users } from '../../apps/api/src/db/schema/accounts';
import { TEST_PASSWORD } from '../../apps/api/src/testing/fixtures';
import { DESKTOP, expect, expectAccessible, test } from '../support/browser';
import { untilKeptOffline } from '../support/offline';

const SIGN_INS = '/profile/sign-ins';
const SCRIPT_BUDGET = 350_000;

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
const nameBox = (page: Page): Locator => page.getByRole('textbox', { name: 'Name' });
const saved = (page: Page): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
}

test('a link waits for the sign-in, which outlasts server errors and weeks offline until it runs out', async ({
  app,
  make,
  openAs,
  setNow,
}) => {
  const rider = await make.rider();
  const page = await openAs(null, SIGN_INS);
  await signIn(page, rider.email);
  await expect(page.getByText('This device')).toBeVisible();
  await untilKeptOffline(page);

  const json = { status: 503, code: 'unavailable' };
  await page.route('**/api/v1/me/**', (route) => route.fulfill({ status: 503, json }));
  await page.reload();
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page, 'server-error');

  const start = app.clock.now().getTime();
  await page.context().setOffline(true);
  await setNow(new Date(start + 21 * DAY));
  await page.goto('/profile');
  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(page.getByText(rider.email)).toBeVisible();
  await button(page, 'Edit name').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page, 'offline-form');

  await setNow(new Date(start + 61 * DAY));
  await page.reload();
  await expect(page.getByText("Can't reach sign-in, try again.")).toBeVisible();
});

test('a draft waits through an expired sign-in for the same account', async ({
  app,
  make,
  openAs,
}) => {
  const rider = await make.rider();
  const page = await openAs(rider, '/profile');
  await button(page, 'Edit name').click();
  await nameBox(page).fill('Rita M. Sousa');
  // Ended as the save leaves: any sooner, and a background read could find out first.
  await page.route('**/api/v1/me', async (route) => {
    if (route.request().method() === 'PATCH') {
      await app.db.delete(sessions).where(eq(sessions.userId, rider.id));
    }
    await route.continue();
  });
  await button(page, 'Save').click();
  await expect(page.getByText(/no administrator yet/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText(/Your sign-in has ended/)).toBeVisible();

  await signIn(page, rider.email);
  await button(page, 'Edit name').click();
  await expect(nameBox(page)).toHaveValue('Rita M. Sousa');
  await button(page, 'Save').click();
  await expect(nameBox(page)).toBeHidden();
  expect(await saved(page)).not.toContain('draft:');
});

test('tabs share a sign-in, and leaving it offline wipes them all and revokes it later', async ({
  app,
  make,
  openAs,
  setNow,
}) => {
  const rider = await make.rider();
  const first = await openAs(rider, '/profile');
  await expect(first.getByText(rider.email)).toBeVisible();
  const second = await first.context().newPage();
  await setNow(new Date(app.clock.now().getTime() + 20 * MINUTE));
  await Promise.all([first.reload(), second.goto(SIGN_INS)]);
  await expect(second.getByText('This device')).toBeVisible();
  await untilKeptOffline(first);
  expect(await saved(first)).toContain(`cache:${rider.id}`);
  const liveSignIns = async (): Promise<number> =>
    (await rider.api.listSessions()).body.items.length;
  const before = await liveSignIns();

  await first.context().setOffline(true);
  await button(first, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await first.reload();
  await expect(button(first, 'Sign in')).toBeVisible();
  expect(await saved(first)).not.toMatch(new RegExp(`${rider.id}|${rider.email}`));
  expect(await liveSignIns()).toBe(before);

  await first.context().setOffline(false);
  await expect.poll(liveSignIns).toBe(before - 1);
  await first.reload();
  await expect(button(first, 'Sign in')).toBeVisible();
});

test('a rider’s first screen keeps to its script budget, and a new role brings its own code', async ({
  app,
  make,
  openAs,
}) => {
  const rider = await make.rider();
  const page = await openAs(null, '/favicon.svg', { viewport: DESKTOP, serviceWorkers: 'block' });
  await page.context().addCookies([{ name: 'kickstand', value: rider.refreshToken, url: app.url }]);
  const scripts = new Map<string, Promise<{ responseBodySize: number }>>();
  page.on('request', (request) => {
    if (request.url().endsWith('.js')) scripts.set(request.url(), request.sizes());
  });
  const workshopScripts = (): string[] =>
    [...scripts.keys()].filter((url) => /\/(staff|admin)-/.test(url));
  await page.goto('/');
  await expect(page.getByRole('tab', { selected: true })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const sizes = await Promise.all(scripts.values());
  const sent = sizes.reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  expect(sent).toBeGreaterThan(0);
  expect(sent).toBeLessThanOrEqual(SCRIPT_BUDGET);
  expect(workshopScripts()).toEqual([]);

  await app.db.update(users).set({ role: 'admin' }).where(eq(users.id, rider.id));
  await page.reload();
  await expect(page.getByRole('navigation').getByText('Administrator')).toBeVisible();
  expect(workshopScripts()).not.toEqual([]);
});
