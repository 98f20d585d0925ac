import { expectNoViolations } from '../../support/accessibility';
import { expect } from '../../support/browser';
import { button } from '../acceptance/steps';

export const box = (page, name) => page.getByRole('textbox', { name, exact: true });
export const option = (page, name) => page.getByRole('radio', { name });
export const lane = (page, name) => page.getByRole('region', { name });
export const card = (within, plate) =>
  within.getByRole('button', { name: new RegExp(`\\d:\\d\\d.*${plate}`) });

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await box(page, name).fill(value);
}

/** Checks a sheet or a question, presses its button, and waits for it to close. */
export async function finishWith(page, name) {
  await expect(button(page.getByRole('dialog'), name)).toBeVisible();
  await expectNoViolations(page, name);
  await button(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The text of what was last sent to the printer. */
export function printout(page) {
  return page.frameLocator('#printout').locator('body');
}
