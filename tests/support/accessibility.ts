import { join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** A colour that is still fading in would be measured, and pictured, half-way. */
async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const ending = document
      .getAnimations()
      .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled([document.fonts.ready, ...ending.map((each) => each.finished)]);
  });
}

async function saveScreenshots(page: Page, folder: string, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? PHONE;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const [device, size] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(250);
      await page.screenshot({ path: join(folder, `${name}-${device}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
}

/** Fails on anything that axe calls serious or critical. */
export async function expectNoViolations(page: Page, name = page.url()): Promise<void> {
  await settle(page);
  // Evaluated rather than added as a script, which the page's security policy would refuse.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  expect(findings, `accessibility of ${name}`).toEqual([]);
}

let unnamed = 0;

/**
 * Checks a screen with axe. With SCREENSHOTS=folder it also saves it as `<name>-phone-light.png`
 * and so on, at both widths and in both themes.
 */
export async function expectAccessible(page: Page, name?: string): Promise<void> {
  await expectNoViolations(page, name);
  if (!process.env.SCREENSHOTS) return;
  const fromTitle = test.info().title.replace(/\W+/g, '-').slice(0, 40);
  await saveScreenshots(page, process.env.SCREENSHOTS, name ?? `${fromTitle}-${++unnamed}`);
}
