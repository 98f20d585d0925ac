import { expect, expectAccessible, test } from '../../support/browser';
import { button, enterMileage, openMileageStep, riderWithBike, shown } from '../acceptance/steps';
import { finishWith, option } from './steps';

test('a service that a unit stops offering is gone for riders and at the counter', async ({
  make,
  openAs,
}) => {
  const { unit, staff } = await make.workshop();
  await make.serviceType({ name: 'Tyre change' });
  const office = await openAs(await make.admin(), `/units/${unit.id}`);
  await office.getByRole('switch', { name: /Every service type/ }).click();
  await office.getByRole('checkbox', { name: 'Tyre change' }).click();
  await button(office, 'Save').click();
  await expect(shown(office, /^Saved$/)).toBeVisible();

  const home = await openAs((await riderWithBike(make)).rider, '/motorcycles');
  await openMileageStep(home);
  await enterMileage(home, '8500');
  const counter = await openAs(staff, '/agenda');
  await button(counter, 'New booking').click();

  for (const page of [home, counter]) {
    await expect(shown(page, 'Oil change')).toBeVisible();
    await expect(page.getByText('Tyre change')).toHaveCount(0);
  }
});

test('a next-due date set on completing shows in the garage', async ({ make, openAs }) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  const counter = await openAs(workshop.staff, `/agenda/${booking.id}`);
  await button(counter, 'Complete').click();
  await counter.getByRole('button', { name: /Next due on/ }).click();
  await option(counter, /\b29 March/).click();
  await finishWith(counter, 'Complete');

  const home = await openAs(rider, '/motorcycles');
  await expect(shown(home, /Oil change.*29 March/)).toBeVisible();
  await expectAccessible(home, 'due-by-date');
});
