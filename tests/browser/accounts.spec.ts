import { readFile } from 'node:fs/promises';
import { pendingSetupToken } from '../../apps/api/src/modules/auth/setup';
import { anotherCode, NEW_PASSWORD } from '../../apps/api/src/testing/accounts';
import { TEST_PASSWORD } from '../../apps/api/src/testing/fixtures';
import { DESKTOP, expect, expectAccessible, test } from '../support/browser';

// Screens lower in the stack stay in the page, hidden; roles find only what is shown.
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const profileTab = (page) => page.getByRole('tab', { name: 'Profile' });

async function signIn(page, email, password) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function fillAccount(page, name, email, password) {
  await field(page, 'Name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
}

test.use({ env: { PRIVACY_URL: 'https://example.com/privacy' } });

test('the set-up link makes the first administrator, once', async ({ app, openAs }) => {
  const link = `/setup?token=${await pendingSetupToken(app.services)}`;
  const page = await openAs(null, link, { viewport: DESKTOP });
  await fillAccount(page, 'Ada Nunes', 'ada@example.com', NEW_PASSWORD);
  await expectAccessible(page, 'setup');
  await button(page, 'Create administrator').click();
  await expect(profileTab(page)).toBeVisible();
  expect(page.url()).not.toContain('token');

  const latecomer = await openAs(null, link);
  await expect(latecomer.getByText('Kickstand already has an administrator.')).toBeVisible();
  await button(latecomer, 'Sign in').click();
  await expect(heading(latecomer, 'Sign in')).toBeVisible();
});

test('a rider signs up with the code from the mail, stays signed in, and signs out', async ({
  make,
  openAs,
  mailbox,
}) => {
  const email = 'rui@example.com';
  await make.admin();
  const page = await openAs(null);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expectAccessible(page, 'sign-in');
  await button(page, 'Sign up').click();
  await expect(button(page, 'Privacy notice')).toBeVisible();
  await fillAccount(page, 'Rui Sá', email, 'password1');
  await button(page, 'Create account').click();
  await expect(page.getByText('That password is too common.')).toBeVisible();
  await expectAccessible(page, 'sign-up');
  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Create account').click();

  await field(page, 'Six-digit code').fill(anotherCode(await mailbox.code(email)));
  await button(page, 'Verify').click();
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await expectAccessible(page, 'verify');

  // A restart forgets the password but not the address.
  await page.reload();
  await button(page, 'Send a new code').click();
  const code = await mailbox.code(email);
  await expect(page.getByText('On its way.')).toBeVisible();
  await field(page, 'Six-digit code').fill(code);
  await field(page, 'Password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Add your first motorcycle')).toBeVisible();

  await page.reload();
  await profileTab(page).click();
  await expect(page.getByText(email)).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('a forgotten password is reset, which signs out the other device', async ({
  make,
  openAs,
  mailbox,
}) => {
  await make.admin();
  const rider = await make.rider({ email: 'rita@example.com' });
  const other = await openAs(rider, '/profile');
  await expect(other.getByText(rider.email)).toBeVisible();

  const page = await openAs(null);
  await signIn(page, rider.email, 'what was it again');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByText("Can't reach sign-in, try again.")).toBeVisible();
  await page.context().setOffline(false);

  await button(page, 'Forgot password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(rider.email);
  await expectAccessible(page, 'forgot-password');
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await mailbox.code(rider.email));
  await field(page, 'New password').fill(NEW_PASSWORD);
  await expectAccessible(page, 'reset-password');
  await button(page, 'Save and sign in').click();
  await expect(profileTab(page)).toBeVisible();

  await other.reload();
  await expect(other.getByText('Your sign-in has ended.')).toBeVisible();
});

test('a rider looks after their account in Profile', async ({ make, openAs }) => {
  const rider = await make.rider({ email: 'rita@example.com' });
  const page = await openAs(rider, '/profile');
  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('Rita M. Lopes');
  await button(page, 'Save').click();
  await expect(page.getByText('Rita M. Lopes')).toBeVisible();
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await expect.poll(async () => (await rider.api.getMe()).body.remindersEnabled).toBe(false);
  await expectAccessible(page, 'profile');

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const data = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(data.profile).toMatchObject({ name: 'Rita M. Lopes', email: rider.email });

  await button(page, 'Where you are signed in').click();
  await expect(page.getByText('This device')).toBeVisible();
  await expectAccessible(page, 'sign-ins');
  await button(page, 'Sign out Unknown device').click();
  await expect(page.getByText('Unknown device')).toBeHidden();
  expect((await rider.api.getMe()).status).toBe(401);

  await page.goBack();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await expectAccessible(page, 'change-password');
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.getByRole('radio', { name: 'Português' }).click();
  await expect(button(page, 'Alterar senha')).toBeVisible();
});

test('the deletion link leads through Sign in, and waits for a service in progress', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  const page = await openAs(null, '/delete-account');
  await signIn(page, rider.email, TEST_PASSWORD);

  await field(page, 'Type DELETE to confirm').fill('yes');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Type DELETE to confirm.')).toBeVisible();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('cannot be deleted while a service is in progress')).toBeVisible();
  await expectAccessible(page, 'delete-account');

  await make.changeStatus(workshop.staff, booking, { toStatus: 'completed' });
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(rider.email);
  await signIn(page, rider.email, TEST_PASSWORD);
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
});
