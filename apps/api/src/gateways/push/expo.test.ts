import { afterEach, beforeEach, expect, test } from 'vitest';
import { type ExpoService, startExpoService } from '../../testing/expo-service';
import { createExpoPush } from './expo';
import type { PushGateway } from './gateway';

const payload = {
  title: 'Service update',
  body: 'Work has started.',
  data: { bookingId: 'b1', protocol: 'MNT-260412-0007', status: 'in_progress' },
};
const token = (name) => `ExponentPushToken[${name}]`;

let expo: ExpoService;
let push: PushGateway;
const connect = (options) =>
  createExpoPush({ origin: expo.origin, retryMinTimeout: 1, ...options });
const send = (name = 'phone') =>
  push.send('user', payload, { endpointId: token(name), sessionId: 'session' });
const sendMany = (count) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));

beforeEach(async () => {
  expo = await startExpoService();
  push = connect({ accessToken: 'project-secret' });
});
afterEach(() => expo.close());

test('a message goes out at high priority, with the access token', async () => {
  expect(await send()).toEqual({ result: 'sent', receiptId: expect.any(String) });

  expect(expo.requests).toEqual([
    {
      authorization: 'Bearer project-secret',
      messages: [
        {
          to: token('phone'),
          ...payload,
          priority: 'high',
          sound: 'default',
          ttl: 86_400,
          channelId: 'service-updates',
        },
      ],
    },
  ]);
});

test('messages sent together travel in batches of 100, and each gets its own ticket', async () => {
  expo.ticketError = ({ to }) => (to === token(137) ? 'DeviceNotRegistered' : undefined);

  const outcomes = await sendMany(250);

  expect(expo.requests.map(({ messages }) => messages.length).sort()).toEqual([100, 100, 50]);
  expect(outcomes.flatMap(({ result }, n) => (result === 'sent' ? [] : [n]))).toEqual([137]);
});

const MESSAGE_ERRORS = [
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageTooBig', 'refused'],
  ['MessageRateExceeded', 'retry'],
  ['MismatchSenderId', 'retry'],
  ['InvalidCredentials', 'retry'],
  ['DeveloperError', 'retry'],
  ['ExpoError', 'retry'],
  ['ProviderError', 'retry'],
];

test.each(MESSAGE_ERRORS)('a ticket with %s means %s', async (reason, result) => {
  expo.ticketError = () => reason;
  expect(await send()).toEqual({ result, reason });
});

test.each(MESSAGE_ERRORS)('a receipt with %s means %s', async (reason, result) => {
  const { receiptId } = await send();
  expo.receipt = () => reason;
  expect(await push.receipts([receiptId])).toEqual(new Map([[receiptId, { result, reason }]]));
});

test.each([
  [{ status: 429, code: 'TOO_MANY_REQUESTS' }, 'TOO_MANY_REQUESTS'],
  [{ status: 401, code: 'UNAUTHORIZED' }, 'UNAUTHORIZED'],
  [{ status: 500, code: 'INTERNAL_SERVER_ERROR' }, 'INTERNAL_SERVER_ERROR'],
  [{ status: 503 }, 'HTTP 503'],
  ['reset', 'UND_ERR_SOCKET'],
  ['hang', 'UND_ERR_HEADERS_TIMEOUT'],
])('a request that fails with %j is to be retried', async (failure, reason) => {
  expo.failure = () => failure;
  if (failure === 'hang') push = connect({ timeoutMs: 200 });

  expect(await send()).toEqual({ result: 'retry', reason });
  await expect(push.receipts(['some-receipt'])).rejects.toThrow(reason);
});

test('a message that is too big goes again without its text', async () => {
  expo.ticketError = ({ body }) => body && 'MessageTooBig';

  expect((await send()).result).toBe('sent');
  expect(expo.accepted).toMatchObject([{ title: payload.title, data: payload.data }]);
});

test('tokens of two projects are split by project', async () => {
  const details = { '@a/app': [token(0), token(2)], '@b/app': [token(1)] };
  expo.failure = (messages) =>
    messages.length === 3
      ? { status: 400, code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }
      : undefined;

  await sendMany(3);

  const batches = expo.requests.slice(1).map(({ messages }) => messages.map(({ to }) => to));
  expect(batches.sort()).toEqual(Object.values(details));
  expect(expo.accepted).toHaveLength(3);
});

test('a batch refused as too large is halved until it fits', async () => {
  expo.failure = (messages) =>
    messages.length > 3 ? { status: 400, code: 'PUSH_TOO_MANY_NOTIFICATIONS' } : undefined;

  await sendMany(10);

  expect(new Set(expo.accepted.map(({ to }) => to)).size).toBe(10);
  expect(expo.accepted).toHaveLength(10);
});

test('receipts are asked for in chunks, and those not ready are left out', async () => {
  const [ready, late] = await sendMany(2);
  expo.receipt = ({ to }) => (to === token(0) ? 'ok' : 'missing');
  const unknown = Array.from({ length: 1200 }, (_, n) => `unknown-${n}`);

  const receipts = await push.receipts([...unknown, ready.receiptId, late.receiptId]);

  expect(receipts).toEqual(new Map([[ready.receiptId, { result: 'sent' }]]));
});

test("a token that is not Expo's is given up without a request", async () => {
  const outcome = await push.send('user', payload, { endpointId: 'other', sessionId: 'session' });

  expect(outcome.result).toBe('unregistered');
  expect(expo.requests).toEqual([]);
});
