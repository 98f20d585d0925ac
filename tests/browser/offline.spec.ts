import { expect, test } from '../support/browser';
import { untilKeptOffline } from '../support/offline';
import { button, shown } from './acceptance/steps';

const isSaved = (page, text) =>
  page.waitForFunction(
    (wanted) => Object.values(localStorage).some((saved) => saved.includes(wanted)),
    text,
  );

test('History outlives a failed refetch and a restart offline three days later', async ({
  make,
  openAs,
  setNow,
}) => {
  const workshop = await make.workshop();
  const { rider, bike } = await make.completedBooking(workshop);
  const { booking: next } = await make.booking(workshop, {
    rider,
    bike,
    mileageKm: 9000,
    startsAt: make.slot(workshop.unit, '10:00', 7),
  });
  const page = await openAs(rider, '/history');
  await untilKeptOffline(page);
  await isSaved(page, '"status":"completed"');
  await isSaved(page, '"extraWork"');

  await page
    .context()
    .route(/\/api\/v1\/bookings/, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    );
  await page.reload();
  await expect(shown(page, /Could not refresh/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().unrouteAll();
  await page.context().setOffline(true);
  await setNow('2027-03-11T09:00:00Z');
  await page.reload();

  await expect(shown(page, /Last updated 8 Mar 2027/)).toBeVisible();
  // Neither this filter nor these bookings were ever opened.
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(page.getByRole('button', { name: /Oil change/ })).toHaveCount(1);
  await page.getByRole('button', { name: /Oil change/ }).click();
  await expect(shown(page, 'MNT-270308-0001')).toBeVisible();
  await page.goto('/history');
  await page.getByRole('button', { name: /Scheduled/ }).click();
  await expect(shown(page, /Rua dos Remédios/)).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeDisabled();

  await make.changeStatus(workshop.staff, next, { toStatus: 'in_progress' });
  await page.goBack();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /Oil change.*In progress/ })).toBeVisible();
});
