import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import type { Page } from '@playwright/test';
import { webFolder } from '../../apps/api/src/paths';
import { createWebApp } from '../../apps/api/src/server/web';
import { expect, test } from '../support/browser';
import { onCleanUp, scratchFolder } from '../support/cleanup';
import { untilKeptOffline } from '../support/offline';

const WORKSHOP_STRINGS = /^\/assets\/(staff|admin)-/;

function keptPaths(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(all.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** Serves a copy of the web build, which `release` turns into the next one. */
async function serveCopy(): Promise<{ url: string; release(): void }> {
  const folder = scratchFolder();
  cpSync(webFolder, folder, { recursive: true });
  for (const name of readdirSync(folder).filter((file) => /\.(br|gz)$/.test(file))) {
    rmSync(join(folder, name));
  }
  const server = serve({ fetch: createWebApp(folder, {}).fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onCleanUp(() => server.close());
  const edit = (name: string, from: string, to: string): void =>
    writeFileSync(join(folder, name), readFileSync(join(folder, name), 'utf8').replace(from, to));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    release() {
      edit('index.html', '<body>', '<body data-release="next">');
      edit('sw.js', '"id":"', '"id":"next-');
    },
  };
}

test('the app opens at any address once its server is gone, and keeps no API reply', async ({
  app,
  openAs,
}) => {
  const page = await openAs(null);
  await untilKeptOffline(page);
  const health = (): Promise<number | string> =>
    page.evaluate(() => fetch('/api/v1/health').then(({ status }) => status, String));
  expect(await health()).toBe(200);
  const kept = await keptPaths(page);
  expect(kept).toContain('/index.html');
  expect(kept.filter((path) => path.startsWith('/api') || WORKSHOP_STRINGS.test(path))).toEqual([]);

  await app.close();
  await page.goto('/bookings/any');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await health()).toContain('Failed to fetch');
});

test('a new release is fetched and offered, with the workshop’s screens where they were in use', async ({
  openAs,
}) => {
  const { url, release } = await serveCopy();
  const page = await openAs(null, url);
  await untilKeptOffline(page);
  const workshopFiles = async (): Promise<number> =>
    (await keptPaths(page)).filter((path) => WORKSHOP_STRINGS.test(path)).length;
  await page.evaluate(() => navigator.serviceWorker.controller?.postMessage('workshop'));
  await expect.poll(() => keptPaths(page)).toContain('/workshop-mark');
  const inOneRelease = await workshopFiles();
  expect(inOneRelease).toBeGreaterThan(0);

  release();
  await page.reload();
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  expect(await workshopFiles()).toBe(2 * inOneRelease);
});
