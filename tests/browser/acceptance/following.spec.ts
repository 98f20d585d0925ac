import { expect, expectAccessible, test } from '../../support/browser';
import { untilKeptOffline } from '../../support/offline';
import { button, reloadUntilLive, shown } from './steps';

test('Illegal transition', async ({ make, openAs }) => {
  const workshop = await make.workshop();
  const { booking } = await make.completedBooking(workshop);
  const answer = await workshop.staff.api.changeBookingStatus({
    params: booking,
    body: { toStatus: 'scheduled' },
  });
  expect([answer.status, answer.body.code]).toEqual([409, 'illegal_transition']);

  // No button asks for it, so a page that is behind the times has its own request rewritten.
  const { booking: other } = await make.booking(workshop);
  const page = await openAs(workshop.staff, '/', { serviceWorkers: 'block' });
  await page.route(/\/events/, (route) => route.abort());
  await page.route(/\/status$/, (route) => route.continue({ postData: { toStatus: 'scheduled' } }));
  await page.goto(`/agenda/${other.id}`);
  await button(page, 'No-show').click();
  for (const toStatus of ['in_progress', 'completed'])
    await make.changeStatus(workshop.staff, other, { toStatus });
  await button(page.getByRole('dialog'), 'No-show').click();

  await expect(shown(page, 'This booking’s status does not allow that change.')).toBeVisible();
  await expect(shown(page, /^Completed$/)).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
});

test('Cancel window', async ({ make, openAs, setNow }) => {
  const { rider, booking } = await make.booking(await make.workshop());
  await setNow('2027-03-09T08:30:00Z');
  const page = await openAs(rider, `/bookings/${booking.id}`);
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(shown(page, /until 2 hours before/)).toBeVisible();
  await expectAccessible(page);
});

test('Rate once', async ({ make, openAs }) => {
  const { rider, booking } = await make.completedBooking(await make.workshop());
  const page = await openAs(rider, `/bookings/${booking.id}`);
  await button(page, 'Rate service').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: /Comment/ }).fill('Quick and tidy');
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expect(shown(page, 'Thanks')).toBeVisible();
  await expect(button(page, 'Edit rating')).toBeVisible();
  await expect(button(page, 'Rate service')).toHaveCount(0);
  expect((await rider.api.createRating({ params: booking, body: { stars: 5 } })).status).toBe(409);
});

test('Offline history', async ({ make, openAs }) => {
  const { rider } = await make.completedBooking(await make.workshop());
  const page = await openAs(rider, '/history');
  await expect(shown(page, 'Oil change')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'ABC1D23' })).toBeVisible();
  await expectAccessible(page);
  await untilKeptOffline(page);

  await page.context().setOffline(true);
  await expect(shown(page, /Last updated/)).toBeVisible();
  await expect(shown(page, 'Oil change')).toBeVisible();
  await page.getByRole('tab', { name: 'My Motorcycles' }).click();
  await expect(button(page, 'Book maintenance')).toBeDisabled();
});

test('Staff scope', async ({ make, openAs }) => {
  const { booking } = await make.booking(await make.workshop());
  const { staff } = await make.workshop({ name: 'Porto Workshop' });
  expect((await staff.api.getBooking({ params: booking })).status).toBe(404);

  const page = await openAs(staff, `/agenda/${booking.id}`);
  await expect(shown(page, 'That could not be found.')).toBeVisible();
  await expect(page.getByText(booking.protocol)).toHaveCount(0);
});

test('Start and notify', async ({ make, openAs, setNow }) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  await setNow('2027-03-09T09:55:00Z');
  const phone = await openAs(rider, `/bookings/${booking.id}`);
  await reloadUntilLive(phone);
  await expect(shown(phone, 'Scheduled')).toBeVisible();

  const counter = await openAs(workshop.staff);
  const row = counter.getByRole('button', { name: /Oil change/ });
  await expect(row).toContainText('ABC1D23');
  await expectAccessible(counter);
  await row.click();
  await expect(shown(counter, 'Rita Moreira')).toBeVisible();
  await expectAccessible(counter);
  await button(counter, 'Start').click();
  await button(counter.getByRole('dialog'), 'Start').click();

  await expect(shown(phone, /Service update/)).toBeVisible();
  await expect(shown(phone, /^In progress$/)).toBeVisible();
  await expect(shown(phone, /9 Mar · 9:55/)).toBeVisible();
});

test('Start and notify, by the push alone', async ({ make, openAs }) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  const page = await openAs(rider, `/bookings/${booking.id}`);
  await page.addInitScript(() => {
    // No polling, and a stream that lets only pushes through.
    const { setInterval, fetch } = window;
    window.setInterval = (task, ms) => (ms === 15_000 ? 0 : setInterval(task, ms));
    window.fetch = async (url, init) => {
      const reply = await fetch(url, init);
      if (!String(url).includes('/events')) return reply;
      const onlyPushes = new TransformStream({
        transform: (text, out) => out.enqueue(text.replace(/^data: \{"type":"(?!push).*$/gm, ':')),
      });
      const text = reply.body.pipeThrough(new TextDecoderStream()).pipeThrough(onlyPushes);
      return new Response(text.pipeThrough(new TextEncoderStream()), reply);
    };
  });
  await reloadUntilLive(page);
  await expect(button(page, 'Cancel booking')).toBeVisible();

  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  await expect(shown(page, /Service update/)).toBeVisible();
  await expect(shown(page, /^In progress$/)).toBeVisible();
});
