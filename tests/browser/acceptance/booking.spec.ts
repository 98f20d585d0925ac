import { everyDay } from '../../../apps/api/src/testing/fixtures';
import { expect, expectAccessible, test } from '../../support/browser';
import {
  button,
  enterMileage,
  openMileageStep,
  openTomorrow,
  riderWithBike,
  shown,
  timeOption,
} from './steps';

async function addMotorcycle(page, year) {
  await button(page, 'Add your first motorcycle').click();
  const values = {
    Model: 'Street 300',
    Plate: 'abc1d23',
    Colour: 'Red',
    Year: year,
    Mileage: '8,400',
  };
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name }).fill(value);
  await button(page, 'Save').click();
}

test('Add motorcycle', async ({ make, openAs }) => {
  const page = await openAs(await make.rider());
  await expect(button(page, 'Add your first motorcycle')).toBeVisible();
  await expectAccessible(page, 'garage-empty');
  await addMotorcycle(page, '2022');
  const card = page.getByRole('button', { name: /Street 300/ });
  await expect(card).toContainText('ABC1D23');
  await expectAccessible(page);
  await card.click();
  await expect(button(page, 'Edit motorcycle')).toBeVisible();
  await expectAccessible(page);
});

test('Year limit', async ({ make, openAs }) => {
  const rider = await make.rider();
  const page = await openAs(rider);
  await addMotorcycle(page, '1900');
  await expect(shown(page, 'Year must be between 1950 and 2028.')).toBeVisible();
  await expectAccessible(page);
  expect((await rider.api.listMotorcycles()).body.items).toEqual([]);
});

test('Successful booking', async ({ make, openAs }) => {
  await make.workshop();
  const { rider, bike } = await riderWithBike(make);
  const page = await openAs(rider);
  await openTomorrow(page);
  await expectAccessible(page);
  await timeOption(page, '10:00').click();
  await page.getByRole('textbox', { name: 'Describe the problem' }).fill('Chain is noisy');
  await page.getByRole('textbox', { name: 'Phone' }).fill('912 345 678');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'MNT-270308-0001')).toBeVisible();
  await expectAccessible(page, 'booked');
  await button(page, 'View booking').click();
  await expect(shown(page, 'Chain is noisy')).toBeVisible();
  expect((await rider.api.getMotorcycle({ params: bike })).body).toMatchObject({
    mileageKm: 8500,
    activeBooking: { startsAt: '2027-03-09T10:00:00.000Z' },
  });

  // The browser's Back leaves the finished steps behind.
  await page.goBack();
  await expect(page.getByRole('button', { name: /Street 300.*8,500 km/ })).toBeVisible();
});

test('Mileage below record', async ({ make, openAs }) => {
  await make.workshop();
  const page = await openAs((await riderWithBike(make, { mileageKm: 8500 })).rider);
  await openMileageStep(page);
  await enterMileage(page, '8,000');
  await expect(shown(page, 'Mileage cannot be lower than last recorded (8,500 km).')).toBeVisible();
  await expect(page).toHaveURL(/mileage$/);

  await enterMileage(page, '85,000');
  await expect(shown(page, 'Is 85,000 km right?')).toBeVisible();
});

test('Full slot', async ({ make, openAs }) => {
  await make.booking(await make.workshop());
  const page = await openAs((await riderWithBike(make)).rider);
  await openTomorrow(page);
  await expect(timeOption(page, '11:00')).toBeVisible();
  await expect(timeOption(page, '10:00')).toHaveCount(0);
});

test('Race for a slot', async ({ make, openAs }) => {
  await make.workshop();
  const pages = await Promise.all(
    [1, 2].map(async () => {
      const page = await openAs((await riderWithBike(make)).rider);
      await openTomorrow(page);
      await timeOption(page, '10:00').click();
      return page;
    }),
  );
  const statuses = await Promise.all(
    pages.map(async (page) => {
      const reply = page.waitForResponse('**/api/v1/bookings');
      await button(page, 'Confirm').click();
      return (await reply).status();
    }),
  );
  expect(statuses.toSorted()).toEqual([201, 409]);

  const loser = pages[statuses.indexOf(409)];
  await expect(shown(loser, 'That time was just taken')).toBeVisible();
  await expect(shown(loser, 'Step 4 of 5')).toBeVisible();
  await expect(timeOption(loser, '10:00')).toHaveCount(0);
  await timeOption(loser, '11:00').click();
  await expect(shown(loser, '8,500 km')).toBeVisible();
});

async function confirmAndLoseTheReply(make, openAs) {
  await make.workshop();
  const { rider } = await riderWithBike(make);
  const page = await openAs(rider, '/', { serviceWorkers: 'block' });
  await openTomorrow(page);
  await timeOption(page, '10:00').click();
  await page.route('**/api/v1/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Confirm').click();
  await expect(button(page, 'Retry')).toBeVisible();
  return { rider, page };
}

test('a confirm whose reply was lost books once, even after a restart', async ({
  make,
  openAs,
}) => {
  const { rider, page } = await confirmAndLoseTheReply(make, openAs);

  await page.reload();
  await button(page, 'Confirm').click();
  await expect(shown(page, 'MNT-270308-0001')).toBeVisible();
  expect((await rider.api.listBookings()).body.items).toHaveLength(1);
});

test('a draft changed after a lost reply ends at the booking that was made', async ({
  make,
  openAs,
}) => {
  const { rider, page } = await confirmAndLoseTheReply(make, openAs);

  await page.getByRole('button', { name: /9 March/ }).click();
  await timeOption(page, '14:00').click();
  await button(page, 'Confirm').click();

  await expect(shown(page, /first confirm had gone through/)).toBeVisible();
  await expect(shown(page, /9 March · 10:00/)).toBeVisible();
  expect((await rider.api.listBookings()).body.items).toHaveLength(1);
});

test('a returning rider books in six taps with no typing', async ({ make, openAs }) => {
  const { rider } = await make.completedBooking(await make.workshop());
  const page = await openAs(rider);
  const taps = [
    button(page, 'Book maintenance'),
    page.getByRole('button', { name: /Alfama Workshop/ }),
    button(page, 'Continue'),
    page.getByRole('button', { name: /Oil change/ }),
    timeOption(page, '15:00'),
    button(page, 'Confirm'),
  ];
  for (const target of taps) {
    await expect(target).toBeVisible();
    await expectAccessible(page);
    await target.click();
  }
  await expect(shown(page, 'MNT-270308-0002')).toBeVisible();
});

test('a rider in Chicago gets a Lisbon unit’s own days and times, labelled', async ({
  make,
  openAs,
}) => {
  await make.workshop({ hours: { ...everyDay(['08:00', '17:00']), sat: null, sun: null } });
  const page = await openAs((await riderWithBike(make)).rider, '/', {
    timezoneId: 'America/Chicago',
  });
  await openTomorrow(page);
  await expect(shown(page, /Lisbon time/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /Friday.* 12 March/ })).toBeEnabled();
  await expect(page.getByRole('radio', { name: /Sunday.* 14 March/ })).toBeDisabled();

  await timeOption(page, '10:00').click();
  await button(page, 'Confirm').click();
  await expect(shown(page, /9 March · 10:00 · Lisbon time/)).toBeVisible();
  await page.getByRole('link', { name: /back/i }).click();
  await expect(shown(page, /^Oil change · .*9 Mar · 10:00 · Lisbon time/)).toBeVisible();
});
