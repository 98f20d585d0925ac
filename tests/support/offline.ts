import { expect, type Page } from '@playwright/test';

/** Waits until the service worker holds the app, so that a reload needs no connection. */
export async function untilKeptOffline(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
}
