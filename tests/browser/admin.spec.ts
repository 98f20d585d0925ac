import { readFile } from 'node:fs/promises';
import { ratings } from '../../apps/api/src/db/schema/ratings';
import { MailError } from '../../apps/api/src/gateways/mail/gateway';
import { DESKTOP, expect, expectAccessible, PHONE, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const box = (page, name) => page.getByRole('textbox', { name, exact: true });

test('an administrator adds a unit and a service, which a rider can then book', async ({
  make,
  openAs,
}) => {
  const page = await openAs(await make.admin(), '/units');
  await expect(page.getByText('No units yet')).toBeVisible();
  await expectAccessible(page, 'units-empty');
  await button(page, 'Add unit').click();
  await box(page, 'Name').fill('Porto');
  await box(page, 'Address').fill('Rua Nova 4');
  await box(page, 'City').fill('Porto');
  await box(page, 'Monday closes').fill('18');
  await button(page, 'Add a break on Monday').click();
  await button(page, 'Copy Monday to all open days').click();
  await expectAccessible(page, 'unit-form');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /Add a service type/ }).click();
  await button(page, 'Add service type').click();
  await box(page, 'Name').fill('Tyres');
  await box(page, 'By distance').fill('12,000');
  await box(page, 'By time').fill('24');
  await expectAccessible(page, 'service-type');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Tyres/ })).toBeVisible();

  const rider = await make.rider();
  const [unit] = (await rider.api.listUnits()).body.items;
  const [service] = (await rider.api.listServiceTypes()).body.items;
  expect(unit).toMatchObject({ currency: 'EUR', breaks: { fri: [['12:00', '13:00']] } });
  expect(service).toMatchObject({ intervalKm: 12_000, intervalMonths: 24 });
  const startsAt = make.slot(unit, '17:00');
  const { booking } = await make.booking({ unit, service, staff: rider }, { rider, startsAt });
  expect(booking.serviceName).toBe('Tyres');
});

test('earlier closing and a closure show the booking that they hit first', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const { unit, staff } = workshop;
  const { booking } = await make.booking(workshop, { startsAt: make.slot(unit, '16:00') });
  const page = await openAs(await make.admin(), '/units');
  await page.getByRole('button', { name: /Alfama Workshop/ }).click();
  await box(page, 'Tuesday closes').fill('15:00');
  await button(page, 'Save').click();
  await expect(page.getByText(booking.protocol)).toBeVisible();
  await expectAccessible(page, 'misfits');
  await button(page, 'Save anyway').click();
  await expect(page.getByText(/Tue 0?8:00–15:00/)).toBeVisible();
  expect((await staff.api.getBooking({ params: booking })).body.status).toBe('scheduled');

  await page.setViewportSize(DESKTOP);
  await page.getByRole('button', { name: /Alfama Workshop/ }).click();
  await button(page, 'Closures').click();
  await button(page, 'Add closure').click();
  await page.getByRole('button', { name: /First day/ }).click();
  await page.getByRole('radio', { name: /\b9 March/ }).click();
  await box(page, 'Reason').fill('Training');
  await expectAccessible(page, 'new-closure');
  await button(page, 'Close the unit').click();
  await button(page, 'Close anyway').click();
  await expect(page.getByText('1 booking to move or cancel')).toBeVisible();
  await expectAccessible(page, 'closures');

  const counter = await openAs(staff);
  await counter.getByRole('tab', { name: 'Closures' }).click();
  await counter.getByRole('button', { name: /Closed then/ }).click();
  await expect(counter).toHaveURL(new RegExp(booking.id));

  await page.goto('/audit-log');
  await expect(page.getByText('Closure added: Alfama Workshop')).toBeVisible();
  await expectAccessible(page, 'audit');
  await page.setViewportSize(PHONE);
  await page.getByLabel('Back', { exact: true }).click();
  await expect(page).toHaveURL(/reports/);
});

test('reports and ratings show a finished job, and export it', async ({ app, make, openAs }) => {
  const workshop = await make.workshop();
  const { booking } = await make.completedBooking(workshop, {
    startsAt: make.slot(workshop.unit, '15:00', 0),
  });
  const rating = { bookingId: booking.id, unitId: workshop.unit.id, stars: 4, comment: 'Quick' };
  await make.insert(ratings, { ...rating, createdAt: app.clock.now() });
  await make.unit({ name: 'Ribeira Workshop' });
  const admin = await make.admin();
  const page = await openAs(admin, '/reports', { viewport: DESKTOP });
  await expect(page.getByText('Quick')).toBeVisible();
  await expectAccessible(page, 'reports');
  await page.getByRole('button', { name: /Alfama Workshop 1 booking/ }).click();
  await expect(page).toHaveURL(new RegExp(workshop.unit.id));
  const download = page.waitForEvent('download');
  await button(page, 'Figures by unit').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('"Alfama Workshop","2027-02-07","2027-03-08",1,1,');
  expect((await download).suggestedFilename()).toContain('report-alfama-workshop-units');

  const stars = page.getByRole('img', { name: /^Average stars/ });
  await expect(stars).toContainText(/Feb.*Mar/);
  await expect(page.getByRole('img', { name: /^No-show rate[^;]*0%$/ })).toBeVisible();
  await page.goto('/reports?from=2020-01-01');
  await expect(page.getByText('at most 1,096 days')).toBeVisible();
  await expect(page.getByText('only part of a month')).toBeVisible();
  await button(page, 'Show values: Average stars').click();
  await expect(page.getByRole('list', { name: 'Average stars' })).toHaveText(/Mar.* to .*4$/);
  await expectAccessible(page, 'report-values');
  await page.goto('/reports?from=2020-01-01&to=2020-01-31');
  await expect(page.getByText('No bookings in this period')).toBeVisible();

  await page.goto('/ratings');
  await page.getByRole('button', { name: /1 rating/ }).click();
  await expect(page.getByText('Quick')).toBeVisible();
  await expect(page.getByText('Average stars')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Alfama Workshop' })).toBeVisible();
  await expect(page.getByText(booking.protocol)).toBeVisible();
  await expectAccessible(page, 'ratings');

  app.services.mail.send = () => Promise.reject(new MailError('EAUTH 535', false));
  app.clock.advance(1000);
  await app.nobody.forgotPassword({ body: { email: admin.email } });
  await app.services.settled();
  await page.goto('/system');
  await expect(page.getByText('Failing')).toBeVisible();
  await expect(page.getByText('refused the user or password')).toBeVisible();
  await expectAccessible(page, 'system');
});
