import { eq } from 'drizzle-orm';
import { bookings } from '../../apps/api/src/db/schema/bookings';
import { endStreams } from '../../apps/api/src/modules/live/publish';
import { expect, expectAccessible, test } from '../support/browser';
import { button, shown } from './acceptance/steps';

/** Opens a page whose timers never poll, once its stream is open. */
async function withoutPolling(openAs, person, path) {
  const page = await openAs(person, path);
  await expect(shown(page, 'ABC1D23')).toBeVisible();
  await page.addInitScript(() => {
    const { setInterval } = window;
    window.setInterval = (task, ms) => (ms === 15_000 ? 0 : setInterval(task, ms));
  });
  await page.reload({ waitUntil: 'commit' });
  await page.waitForResponse(/\/events/);
  return page;
}

const row = (page) => page.getByRole('button', { name: /ABC1D23/ }).first();

test('the garage, History and the agenda follow by the stream, and catch up after it drops', async ({
  app,
  make,
  openAs,
  setNow,
}) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  await setNow('2027-03-09T10:00:00Z');
  const pages = await Promise.all([
    withoutPolling(openAs, rider, '/motorcycles'),
    withoutPolling(openAs, rider, '/history'),
    withoutPolling(openAs, workshop.staff, '/agenda'),
  ]);
  for (const page of pages) await expect(shown(page, /^Scheduled$/)).toBeVisible();

  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  for (const page of pages) await expect(row(page)).toContainText('In progress');

  // A change that no event tells of stands for one made while the stream was down.
  await app.services.settled();
  await app.db
    .update(bookings)
    .set({ serviceName: 'Valve check' })
    .where(eq(bookings.id, booking.id));
  for (const { id } of [rider, workshop.staff]) await endStreams(app.db, { userId: id });
  for (const page of pages.slice(1)) await expect(row(page)).toContainText('Valve check');
});

test('with no stream, polling brings the new status to the booking and to History', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  const [detail, history] = await Promise.all(
    [`/bookings/${booking.id}`, '/history'].map(async (path) => {
      const page = await openAs(rider, '/', { serviceWorkers: 'block' });
      await page.route(/\/events/, (route) => route.abort());
      await page.goto(path);
      return page;
    }),
  );
  await expect(button(detail, 'Add to calendar')).toBeVisible();
  await expect(row(history)).toContainText('Scheduled');

  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });

  await expect(shown(detail, /^In progress$/)).toBeVisible({ timeout: 30_000 });
  await expect(row(history)).toContainText('In progress', { timeout: 30_000 });
});

test('the inbox counts what is unread and opens the booking, which copies, saves and cancels', async ({
  make,
  openAs,
}) => {
  const { rider, booking } = await make.booking(await make.workshop());
  const page = await openAs(rider);
  await page.getByRole('tab', { name: /1 new/ }).click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expectAccessible(page, 'inbox');
  await page.getByRole('button', { name: /Booking confirmed.*New/s }).click();

  await button(page, 'Copy protocol').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(booking.protocol);
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe(`${booking.protocol}.ics`);
  await button(page, 'Cancel booking').click();
  await button(page.getByRole('dialog'), 'Cancel booking').click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
});

test('pulling the agenda down refreshes it, however quickly', async ({ app, make, openAs }) => {
  const workshop = await make.workshop();
  await make.guestBooking(workshop, { source: 'walk_in', plate: 'ABC1D23' });
  const page = await withoutPolling(
    (person, path) => openAs(person, path, { hasTouch: true }),
    workshop.staff,
    '/agenda',
  );
  await expect(row(page)).toBeVisible();
  await page.waitForTimeout(500);
  await app.db.update(bookings).set({ serviceName: 'Valve check' });

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...ys) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: ys.map((y) => ({ x: 200, y })) });
  await touch('touchStart', 520);
  for (const y of [560, 620, 700]) await touch('touchMove', y);
  await touch('touchEnd');
  await expect(row(page)).toContainText('Valve check');

  // A busy phone hands over a whole pull with no frame drawn in between.
  await app.db.update(bookings).set({ serviceName: 'Chain kit' });
  await row(page).evaluate((target) => {
    for (const [type, clientY] of Object.entries({ start: 300, move: 500, end: 500 })) {
      const changedTouches = [new Touch({ identifier: 0, target, clientY })];
      const touches = type === 'end' ? [] : changedTouches;
      target.dispatchEvent(
        new TouchEvent(`touch${type}`, { bubbles: true, touches, changedTouches }),
      );
    }
  });
  await expect(row(page)).toContainText('Chain kit');
});
