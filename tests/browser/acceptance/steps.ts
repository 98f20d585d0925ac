import { expect } from '../../support/browser';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function riderWithBike(make, bikeValues = {}) {
  const rider = await make.rider();
  return { rider, bike: await make.motorcycle(rider, bikeValues) };
}

export async function openMileageStep(page) {
  await button(page, 'Book maintenance').click();
  await page.getByRole('button', { name: /Alfama Workshop/ }).click();
  await expect(shown(page, 'Step 2 of 5')).toBeVisible();
}

export async function enterMileage(page, typed) {
  await page.getByRole('textbox', { name: /Mileage/ }).fill(typed);
  await button(page, 'Continue').click();
}

/** From the garage to the free times of tomorrow, Tuesday 9 March. */
export async function openTomorrow(page) {
  await openMileageStep(page);
  await enterMileage(page, '8,500');
  await page.getByRole('button', { name: /Oil change/ }).click();
  await page.getByRole('radio', { name: /\b9 March/ }).click();
  await expect(page.getByRole('radio', { name: /^0?8:00/ })).toBeVisible();
}

export const timeOption = (page, time) => page.getByRole('radio', { name: time, exact: true });

/** A stream that is already open cannot be waited for, so this starts the page afresh. */
export async function reloadUntilLive(page) {
  await expect(shown(page, 'Scheduled')).toBeVisible();
  await page.reload({ waitUntil: 'commit' });
  await page.waitForResponse(/\/events/);
}
