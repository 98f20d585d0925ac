import { expect, test } from 'vitest';
import { startTestApp } from '../support/app';

const accepting = (encoding, more) => ({ headers: { 'Accept-Encoding': encoding, ...more } });

test('every screen has an address, served fresh and under a strict policy', async () => {
  const { url } = await startTestApp();
  const home = await (await fetch(url)).text();
  const screen = await fetch(`${url}/bookings/42?from=mail`);
  expect(await screen.text()).toBe(home);
  expect(Object.fromEntries(screen.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringMatching(/default-src 'self';.*frame-ancestors 'none'/),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  const again = await fetch(url, { headers: { 'If-None-Match': screen.headers.get('etag') } });
  expect(again.status).toBe(304);
});

test('scripts come precompressed, to be kept for good', async () => {
  const { url } = await startTestApp();
  const [, path] = (await (await fetch(url)).text()).match(/<script[^>]* src="([^"]+)"/);
  const plain = await (await fetch(url + path, accepting('identity'))).text();
  for (const encoding of ['br', 'gzip']) {
    const reply = await fetch(url + path, accepting(encoding));
    expect(reply.headers.get('content-encoding')).toBe(encoding);
    expect(reply.headers.get('cache-control')).toContain('immutable');
    expect(await reply.text()).toBe(plain);
  }
  const pastTheEnd = await fetch(url + path, accepting('identity', { Range: 'bytes=999999999-' }));
  expect(await pastTheEnd.text()).toBe(plain);
});

test('a missing file or route is a 404 that nobody caches, never the app', async () => {
  const { url } = await startTestApp();
  for (const path of ['/assets/gone-123.js', '/robots.txt', '/..%2Fpackage.json', '/api/v1/gone']) {
    const reply = await fetch(url + path);
    expect([path, reply.status, reply.headers.get('cache-control')]).toEqual([
      path,
      404,
      'no-store',
    ]);
  }
});
