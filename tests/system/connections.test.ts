import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'undici';
import { expect, test } from 'vitest';
import { startTestApp } from '../support/app';
import { onCleanUp } from '../support/cleanup';

const oversize = Buffer.alloc(400_000, ' ');

/** Outlasts the half second after which the server gives up on a body that was left unread. */
async function* slowly() {
  yield '{"email":';
  await sleep(800);
  yield '"rider@example.com"}';
}

test.for([
  ['a declared length', () => oversize],
  ['chunks', () => Readable.from([oversize])],
])('an oversize body with %s spoils no later request on a proxy’s connection', async ([, body]) => {
  const proxy = new Client((await startTestApp()).url);
  onCleanUp(() => proxy.destroy());
  const statusOf = async (body) => {
    const reply = await proxy.request({ method: 'POST', path: '/api/v1/auth/forgot', body });
    await reply.body.dump();
    return reply.statusCode;
  };
  expect(await statusOf(body())).toBe(413);
  expect(await statusOf(Readable.from(slowly()))).toBe(202);
});
