import { expect, test } from '../support/browser';
import { button, riderWithBike } from './acceptance/steps';

const INK = { light: 'rgb(23, 25, 28)', dark: 'rgb(241, 241, 238)' };

/** Holds back the news of a switch, as if it had come while a screen was being drawn. */
function delaySchemeChanges() {
  const { addListener } = MediaQueryList.prototype;
  window.heldBack = [];
  MediaQueryList.prototype.addListener = function (listener) {
    addListener.call(this, (event) => window.heldBack.push(() => listener(event)));
  };
}

test('a screen that opens as the device turns dark is never half light', async ({
  make,
  openAs,
}) => {
  const page = await openAs((await riderWithBike(make)).rider);
  await page.addInitScript(delaySchemeChanges);
  await page.reload();
  await expect(page.getByText('Street 300')).toHaveCSS('color', INK.light);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => page.evaluate(() => window.heldBack.length)).toBeGreaterThan(0);
  await page.getByRole('tab', { name: 'Profile' }).click();
  const parts = [page.getByRole('heading', { name: 'Profile' }), page.getByText('Rita Moreira')];
  for (const part of parts) await expect(part).toHaveCSS('color', INK.light);

  await page.evaluate(() => window.heldBack.map((tell) => tell()));
  for (const part of parts) await expect(part).toHaveCSS('color', INK.dark);
});

test('the arrow back to Reports shows in the dark', async ({ make, openAs }) => {
  const page = await openAs(await make.admin(), '/ratings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(button(page, 'Back').locator('svg')).toHaveCSS('stroke', INK.dark);
});
