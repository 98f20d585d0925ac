import { routes } from '@kickstand/contract';
import { MINUTE } from '@kickstand/domain';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { sessions } from '../db/schema/accounts';
import { createLog } from '../log';
import { openTestApi, test } from '../testing/api';
import { createCaller } from '../testing/caller';

async function apiWith(options) {
  const api = await openTestApi(options);
  onTestFinished(api.close);
  return api;
}

function recordingLog() {
  const lines = [];
  const write = (line) => lines.push(JSON.parse(line));
  return { lines, log: createLog({ logLevel: 'debug' }, { write }) };
}

test('a refusal is a problem document that names fields and never repeats the request', async ({
  make,
}) => {
  const rider = await make.rider();
  const { status, headers, body } = await rider.api.createBooking({
    body: { motorcycleId: 'my-secret', mileageKm: 8400.5, startsAt: 'my-secret' },
  });

  expect(status).toBe(400);
  expect(headers.get('content-type')).toBe('application/problem+json');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(body.errors).toContainEqual({
    field: 'mileageKm',
    code: 'whole_number',
    message: 'Enter a whole number.',
  });
  expect(body.errors).toContainEqual({
    field: 'unitId',
    code: 'required',
    message: 'This is required.',
  });
  expect(JSON.stringify(body)).not.toContain('my-secret');
});

test('broken, oversize and misaddressed requests each get their own code', async ({ make }) => {
  const { api } = await make.rider();
  const codeOf = async (path, init) => (await (await api.raw(`/api/v1${path}`, init)).json()).code;

  expect(await codeOf('/bookings', { method: 'POST', body: '{"a":' })).toBe('malformed_body');
  expect(await codeOf('/bookings', { method: 'POST', body: ' '.repeat(65_537) })).toBe(
    'body_too_large',
  );
  expect(await codeOf('/bookings/not-an-id')).toBe('not_found');
  expect(await codeOf('/nowhere')).toBe('not_found');
});

test('a token stops working when it is altered, expires or its sign-in ends', async ({
  api,
  make,
  clock,
  db,
}) => {
  const rider = await make.rider();
  const token = await rider.accessToken();
  const statusWith = async (text) =>
    (await createCaller(api.send, async () => text).listBookings()).status;
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${token.split('.')[1]}.`;

  expect(await statusWith(token)).toBe(200);
  expect(await statusWith(unsigned)).toBe(401);
  expect(await statusWith(`${token.slice(0, -8)}AAAAAAAA`)).toBe(401);
  clock.advance(15 * MINUTE);
  expect(await statusWith(token)).toBe(401);
  await db.delete(sessions).where(eq(sessions.id, rider.sessionId));
  expect((await rider.api.listBookings()).status).toBe(401);
});

test('one account that floods the API is stopped, and nobody else with it', async () => {
  const { make } = await apiWith({ limits: { requestsPerMinute: 2 } });
  const [flooder, other] = [await make.rider(), await make.rider()];
  await flooder.api.listBookings();
  await flooder.api.listBookings();
  const refused = await flooder.api.listBookings();

  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await other.api.listBookings()).status).toBe(200);
});

test('a failure is logged without the request’s values, and the caller learns nothing of it', async () => {
  const { lines, log } = recordingLog();
  const { make, db } = await apiWith({ overrides: { log } });
  const workshop = await make.workshop();
  await db.execute(sql`alter table bookings add constraint broken check (problem is null)`);

  await expect(make.booking(workshop, { problem: 'my-secret' })).rejects.toThrow(
    '{"status":500,"code":"internal_error","title":"Something went wrong on our side. Try again."}',
  );
  expect(lines).toMatchObject([
    { level: 'error', path: '/bookings' },
    { level: 'info', route: 'createBooking', status: 500 },
  ]);
  expect(JSON.stringify(lines)).not.toContain('my-secret');
});

test('a server that holds no streams refuses one without logging a failure', async () => {
  const { lines, log } = recordingLog();
  const { make } = await apiWith({ overrides: { log, streams: false } });

  expect((await (await make.rider()).api.streamEvents()).body.code).toBe('stream_unavailable');
  expect(lines).toMatchObject([{ level: 'info', route: 'streamEvents', status: 503 }]);
});

test('health follows the database, and an outage is logged as a warning with its cause', async () => {
  const { lines, log } = recordingLog();
  const { nobody, services } = await apiWith({ overrides: { log } });
  expect((await nobody.getHealth()).status).toBe(200);
  await services.database.close();

  expect((await nobody.getHealth()).status).toBe(503);
  expect(lines.at(-2)).toMatchObject({ level: 'warn', reason: expect.stringContaining('pool') });
});

test('OpenAPI describes every route', async ({ nobody }) => {
  const { paths, openapi } = (await nobody.getOpenApi()).body;
  const operations = Object.values(paths).flatMap(Object.values);

  expect(openapi).toBe('3.1.0');
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  const { requestBody, responses } = paths['/bookings'].post;
  expect(requestBody.content['application/json'].schema.required).toContain('startsAt');
  expect(responses[201].content['application/json'].schema.properties.startsAt).toEqual({
    type: 'string',
  });
});
