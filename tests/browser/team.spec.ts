import { DESKTOP, expect, expectAccessible, PHONE, test } from '../support/browser';

test('an administrator hires, moves and removes staff, and cannot leave the chain without one', async ({
  make,
  openAs,
}) => {
  const admin = await make.admin({ email: 'ada@example.com' });
  const [lisbon, porto] = [
    await make.unit(),
    await make.unit({ name: 'Ribeira Workshop', city: 'Porto' }),
  ];
  await make.staff(lisbon, { email: 'sam@example.com' });
  const rita = await make.rider({ email: 'rita@example.com' });
  const post = async () => (await rita.api.getMe()).body;
  const page = await openAs(admin, '/staff', { viewport: DESKTOP });
  const button = (name) => page.getByRole('button', { name });
  const lookUp = async (email) => {
    await page.getByLabel('Find someone by e-mail').fill(email);
    await button('Look up').click();
  };
  const chooseUnit = async ({ name }) => {
    await button(/^Unit\b/).click();
    await page.getByRole('radio', { name }).click();
  };

  await lookUp('rit@example.com');
  await expect(page.getByText('No account has that address.')).toBeVisible();
  await expectAccessible(page, 'team');
  await lookUp('Rita@example.com ');
  await page.getByRole('radio', { name: 'Staff' }).click();
  await button('Save').click();
  await expect(page.getByText('Choose the unit where they work.')).toBeVisible();
  await chooseUnit(lisbon);
  await button('Save').click();
  await expect(button(/Rita Moreira/)).toContainText(lisbon.name);
  expect(await post()).toMatchObject({ role: 'staff', unitId: lisbon.id });

  await page.setViewportSize(PHONE);
  await button(/Rita Moreira/).click();
  await chooseUnit(porto);
  await expectAccessible(page, 'team-member');
  await button('Save').click();
  await expect(button(/Rita Moreira/)).toContainText(porto.name);

  await button(/Rita Moreira/).click();
  await button('Remove from staff').click();
  await button('Confirm').click();
  await expect(page.getByText('Rita Moreira')).toHaveCount(0);
  expect(await post()).toMatchObject({ role: 'owner', unitId: null });

  await button(/Ada Nunes \(you\)/).click();
  await button('Remove from staff').click();
  await button('Confirm').click();
  await expect(page.getByText('Kickstand needs an administrator.')).toBeVisible();
});
