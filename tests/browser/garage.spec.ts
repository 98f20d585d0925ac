import { expect, expectAccessible, test } from '../support/browser';
import { button, riderWithBike, shown } from './acceptance/steps';

const card = (page, name) => page.getByRole('button', { name });

test('a motorcycle’s odometer is updated, and it is edited and deleted', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop({}, { intervalKm: 6000 });
  const { rider, bike } = await riderWithBike(make);
  await make.completedBooking(workshop, { rider, bike });
  const page = await openAs(rider);
  const mileage = async () => (await rider.api.getMotorcycle({ params: bike })).body.mileageKm;

  await button(page, 'Update odometer').click();
  await expect(page.getByRole('textbox', { name: 'Odometer now' })).toBeFocused();
  await page.keyboard.type('850');
  await button(page, 'Save').click();
  await expect(shown(page, 'cannot be lower than last recorded (8,500 km)')).toBeVisible();
  await expectAccessible(page, 'odometer');
  await page.getByRole('textbox', { name: 'Odometer now' }).fill('9.100');
  await button(page, 'Save').click();
  await card(page, /Street 300.*9,100 km/).click();
  await expect(shown(page, 'Oil change in about 5,400 km')).toBeVisible();
  await expectAccessible(page, 'motorcycle');

  await button(page, 'Edit motorcycle').click();
  await page.getByRole('textbox', { name: 'Colour' }).fill('Green');
  await expectAccessible(page, 'edit-motorcycle');
  // Another device takes a newer reading while this form is open.
  await rider.api.updateOdometer({ params: bike, body: { mileageKm: 9300 } });
  await button(page, 'Save').click();
  await expect(shown(page, 'Green · 2022')).toBeVisible();
  expect(await mileage()).toBe(9300);

  const { booking } = await make.booking(workshop, {
    rider,
    bike,
    mileageKm: 9300,
    startsAt: make.slot(workshop.unit, '14:00'),
  });
  await page.goto('/motorcycles');
  await expect(card(page, /Street 300.*Scheduled/)).toBeVisible();
  await expectAccessible(page, 'garage-booked');
  await card(page, /Street 300/).click();
  await expect(button(page, 'Book maintenance')).toBeDisabled();
  await button(page, 'Edit motorcycle').click();
  await expect(button(page, 'Delete motorcycle')).toBeDisabled();
  await make.changeStatus(rider, booking, { toStatus: 'cancelled' });
  await page.reload();
  await expect(button(page, 'Delete motorcycle')).toBeEnabled();

  // The garage must not need another read to show the deletion.
  await page.route('**/motorcycles', (route) => route.abort());
  await button(page, 'Delete motorcycle').click();
  await page.route(`**/motorcycles/${bike.id}`, async (route) => {
    const response = await route.fetch();
    await (response.status() === 204 ? route.abort() : route.fulfill({ response }));
  });
  await button(page, 'Delete').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Add your first motorcycle')).toBeVisible();
  expect((await rider.api.listMotorcycles()).body.items).toEqual([]);
});
