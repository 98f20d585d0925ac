import { DESKTOP, expect, expectAccessible, test } from '../../support/browser';
import { button, shown, timeOption } from '../acceptance/steps';
import { box, card, fill, finishWith, option, printout } from './steps';

const FIND = 'Name, phone, plate or e-mail';

test('staff book a past customer in five taps, find the booking, and see earlier visits', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const { rider } = await make.completedBooking(
    workshop,
    { contactPhone: '912 345 678' },
    { workDone: 'New filter' },
  );
  const page = await openAs(workshop.staff);

  await button(page, 'New booking').click();
  await box(page, FIND).fill('c1d-23');
  await expect(page.getByRole('button', { name: /Rita Moreira/ })).toBeVisible();
  await expectAccessible(page, 'customer-search');
  await page.getByRole('button', { name: /Rita Moreira/ }).click();
  await option(page, 'Oil change').click();
  await timeOption(page, '15:00').click();
  await expectAccessible(page, 'customer-picked');
  await page.getByRole('button', { name: /^Book( for|$)/ }).click();

  await expect(shown(page, /New filter/)).toBeVisible();
  await expectAccessible(page, 'staff-booking');
  expect(
    (await rider.api.listBookings({ query: { status: 'scheduled' } })).body.items,
  ).toMatchObject([{ source: 'phone', localTime: '15:00', mileageKm: 8500 }]);

  await page.goto('/search');
  await expectAccessible(page, 'search-empty');
  await box(page, 'Plate, protocol, name or phone').fill('345678');
  await expect(page.getByRole('button', { name: /Rita Moreira/ })).toHaveCount(2);
  await expectAccessible(page, 'search');
  await page.getByRole('button', { name: /Scheduled/ }).click();
  await button(page, 'Correct mileage').click();
  await box(page, 'Mileage').fill('8.750');
  await finishWith(page, 'Correct mileage');
  await expect(shown(page, /^8,750 km$/)).toBeVisible();
});

test('an empty form names all that it lacks, and a time just taken loses nothing', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const stranger = await make.rider({ name: 'Eva Nova' });
  const page = await openAs(workshop.staff, '/new-booking', {
    viewport: { ...DESKTOP, height: 600 },
    serviceWorkers: 'block',
  });
  const lastAlert = (hasText) => page.getByRole('alert').filter({ hasText }).last();
  await page.getByRole('button', { name: /^Book( for|$)/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(7);
  await expect(lastAlert('Choose a service.')).toBeInViewport();

  await page.route(/\/events/, (route) => route.abort());
  await page.reload();
  await box(page, FIND).fill(stranger.email);
  await page.getByRole('button', { name: /Eva Nova/ }).click();
  await fill(page, { Model: 'Rebel 500', Plate: 'EN-50-RB' });
  await option(page, 'Oil change').click();
  await timeOption(page, '15:00').click();
  await option(page, 'Phone booking').scrollIntoViewIfNeeded();
  await make.booking(workshop, { startsAt: make.slot(workshop.unit, '15:00', 0) });
  await page.getByRole('button', { name: /^Book( for|$)/ }).click();
  await expect(lastAlert('That time was just taken')).toBeInViewport();
  await timeOption(page, '16:00').click();
  await option(page, /\b10 March/).click();
  await expect(button(page, 'Book')).toBeVisible();
  await option(page, /\b8 March/).click();
  await timeOption(page, '16:00').click();
  await page.getByRole('button', { name: /^Book( for|$)/ }).click();

  await expect(card(page, 'EN-50-RB')).toBeVisible();
  expect((await stranger.api.listMotorcycles()).body.items).toMatchObject([{ model: 'Rebel 500' }]);

  const { api } = await make.admin();
  await api.updateUnit({ params: workshop.unit, body: { active: false } });
  await api.updateServiceType({ params: workshop.service, body: { active: false } });
  await button(page, 'New booking').click();
  await expect(shown(page, 'That unit is not taking bookings.')).toBeVisible();
  await expect(shown(page, 'This unit offers no services yet.')).toBeVisible();
});

test('a guest takes their job card home and moves the bike into an account', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const booking = await make.guestBooking(workshop, { name: '<b>João</b>' });
  const counter = await openAs(workshop.staff, `/agenda/${booking.id}`);
  await button(counter, 'Print job card').click();
  await expect(printout(counter)).toContainText('<b>João</b>');
  const [code] = (await printout(counter).innerText()).match(/^\w{4}-\w{4}-\w{4}$/m);

  const home = await openAs(await make.rider(), '/claim');
  await box(home, 'Code on the job card').fill('AAAA-BBBB-CCCC');
  await button(home, 'Add to my garage').click();
  await expect(shown(home, /wrong, used or expired/)).toBeVisible();
  await expectAccessible(home, 'claim');
  await box(home, 'Code on the job card').fill(code.toLowerCase());
  await button(home, 'Add to my garage').click();

  await expect(shown(home, 'AA-12-BB')).toBeVisible();
  await expect(shown(home, 'No mileage yet')).toBeVisible();
  await expectAccessible(home, 'claimed');
  await expect(shown(counter, 'Rita Moreira')).toBeVisible();
});

test('staff record an answer given by phone, and erase the guest', async ({ make, openAs }) => {
  const workshop = await make.workshop();
  const booking = await make.guestBooking(workshop);
  const page = await openAs(workshop.staff, `/agenda/${booking.id}`);
  await button(page, 'Post update').click();
  await button(page, 'Post').click();
  await expect(shown(page, /^Write a message/)).toBeVisible();
  await expectAccessible(page, 'update-sheet');
  await finishWith(page, 'Close');
  await button(page, 'Reschedule').click();
  await timeOption(page, '16:00').click();
  await expect(shown(page, 'A guest gets no notice, so call them.')).toBeInViewport();
  await page.goBack();
  await button(page, 'Extra work').click();
  await fill(page, { 'What needs doing': 'Rear tyre', Price: '99' });
  await expectAccessible(page, 'extra-work-sheet');
  await finishWith(page, 'Ask for approval');

  await button(page, 'Declined by phone').click();
  await finishWith(page, 'Declined by phone');
  await expect(shown(page, /By phone, recorded by Sam Costa/)).toBeVisible();
  await page.goto('/new-booking');
  await box(page, 'Plate').fill('aa12bb');
  await expect(shown(page, /This plate has been here before/)).toBeVisible();
  await page.getByRole('button', { name: /João Guerreiro/ }).click();
  await expect(shown(page, /already has an active booking/)).toBeVisible();
  await button(page, 'Change customer').click();
  await fill(page, { Plate: '', [FIND]: 'joao' });
  await page.getByRole('button', { name: /João Guerreiro/ }).click();
  await expect(shown(page, /already has an active booking/)).toBeVisible();
  await page.goto(`/agenda/${booking.id}`);
  await button(page, 'Erase guest').click();
  await finishWith(page, 'Erase guest');

  await expect(shown(page, 'Erased customer')).toBeVisible();
  await expect(page.getByText(/Guerreiro|AA-12-BB|Rear tyre/)).toHaveCount(0);
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('Guerreiro'));
});

test('bookings that a closure hits are listed first, then moved or cancelled with notice', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const moved = await make.booking(workshop);
  const dropped = await make.booking(workshop, { startsAt: make.slot(workshop.unit, '11:00') });
  const page = await openAs(workshop.staff, '/closures');
  await page.getByRole('button', { name: /^Add/ }).click();
  await page.getByRole('button', { name: /First day/ }).click();
  await expectAccessible(page, 'date-sheet');
  await option(page, /Tuesday,? 9 March/).click();
  await box(page, 'Reason').fill('Power cut');
  await box(page, 'Reason').press('Enter');
  await expect(page.getByRole('dialog')).toContainText(moved.booking.protocol);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Close \w+/ })
    .click();

  const hit = ({ booking }) => page.getByRole('button', { name: new RegExp(booking.protocol) });
  await expect(hit(moved)).toBeVisible();
  await expectAccessible(page, 'closure-hits');
  await page.goto('/agenda?date=2027-03-09');
  await expect(shown(page, /^Closed .*: Power cut$/)).toBeVisible();
  await expect(page.getByText('Hit by a closure')).toHaveCount(2);
  await expectAccessible(page, 'board-closed');
  const body = { from: '2027-03-09T15:00', to: '2027-03-09T17:00', reason: 'Stocktaking' };
  await (await make.admin()).api.createClosure({ params: workshop.unit, body });
  await page.clock.fastForward(15_000);
  await expect(shown(page, /^Closed .*: Stocktaking$/)).toBeVisible();
  await page.goto('/closures');
  await hit(moved).click();
  await button(page, 'Reschedule').click();
  await expect(option(page, /\b9 March/)).toBeDisabled();
  await option(page, /10 March/).click();
  await timeOption(page, '10:00').click();
  await page.getByRole('button', { name: /^Move to/ }).click();
  await expect(shown(page, /^Moved to/)).toBeVisible();
  await page.goBack();
  await hit(dropped).click();
  await button(page, 'Cancel booking').click();
  await button(page.getByRole('dialog'), 'Cancel booking').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await expectAccessible(page, 'cancel-sheet');
  await box(page.getByRole('dialog'), 'Reason').fill('We have no power that day');
  await finishWith(page, 'Cancel booking');

  const latestNotice = async ({ rider }) => (await rider.api.listNotices()).body.items[0];
  expect(await latestNotice(moved)).toMatchObject({ kind: 'rescheduled' });
  expect((await latestNotice(dropped)).body).toContain('We have no power that day');
});

test('an administrator reads a unit’s board and its bookings, with nothing to press', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  await make.guestBooking(workshop, { source: 'walk_in' });
  const page = await openAs(await make.admin(), '/service-types');
  await expect(shown(page, 'Oil change')).toBeVisible();
  await expectAccessible(page, 'service-types');
  await page.getByRole('tab', { name: 'Units' }).click();
  await expect(shown(page, 'Alfama Workshop')).toBeVisible();
  await expectAccessible(page, 'units');
  await shown(page, 'Alfama Workshop').click();
  await button(page, 'Agenda').click();
  await card(page, 'AA-12-BB').click();
  await expect(shown(page, 'Internal notes')).toBeVisible();
  await expectAccessible(page, 'read-only-booking');
  await expect(page.getByRole('button', { name: /Start|Cancel|Add note|New booking/ })).toHaveCount(
    0,
  );
});
