import { MINUTE } from '@kickstand/domain';
import { expect } from 'vitest';
import { test } from '../../testing/api';
import { listen } from '../../testing/event-stream';
import { INTERNAL_NOTE } from '../../testing/personal-data';

async function inTheShop(make) {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  const latestNotice = async () => (await rider.api.listNotices()).body.items[0].body;
  return { ...workshop, rider, params: { id: booking.id }, latestNotice };
}

async function propose({ staff, params }, idempotencyKey) {
  const body = { description: 'Brake pads', priceMinor: 4550 };
  const { extraWork } = (await staff.api.proposeExtraWork({ params, body, idempotencyKey })).body;
  return { ...params, workId: extraWork.at(-1).id };
}

test('an update reaches the timeline and the inbox, once, and changes no status', async ({
  make,
}) => {
  const { staff, rider, params, latestNotice } = await inTheShop(make);
  const body = {
    text: 'The seal is on order',
    waitingForParts: true,
    expectedReady: '2027-03-10T16:00',
  };

  for (const _ of [1, 2]) await staff.api.postUpdate({ params, body, idempotencyKey: 'key' });

  expect((await rider.api.getBooking({ params })).body).toMatchObject({
    status: 'in_progress',
    waitingForParts: true,
    expectedReady: { at: '2027-03-10T16:00:00.000Z' },
    updates: [{ kind: 'waiting', text: body.text, announced: { localTime: '16:00' } }],
  });
  expect((await latestNotice()).split('\n').slice(1)).toEqual([
    'We are waiting for parts.',
    expect.stringMatching(/^We expect it to be ready on Wednesday,? 10 March at 16:00\.$/),
    body.text,
  ]);
});

test('an update must say something new, about a time to come, of a booking under way', async ({
  make,
}) => {
  const { staff, params } = await inTheShop(make);
  const refusal = async (body) => (await staff.api.postUpdate({ params, body })).body.code;

  expect(await refusal({ text: ' ', waitingForParts: false })).toBe('update_empty');
  expect(await refusal({ expectedReady: '2027-03-08T08:59' })).toBe('ready_time_past');
  await make.changeStatus(staff, params, { toStatus: 'completed' });
  expect(await refusal({ text: 'Too late' })).toBe('booking_finished');
});

test('the rider is asked about extra work, and their answer is final', async ({ make, clock }) => {
  const job = await inTheShop(make);
  const { staff, rider, unit, latestNotice } = job;
  await propose(job, 'key');
  const params = await propose(job, 'key');
  const isAwaited = async () =>
    (await staff.api.getAgenda({ params: unit })).body.items[0].awaitingAnswer;
  const answer = async (by, approved) =>
    (await by.api.answerExtraWork({ params, body: { approved } })).body;
  expect(await latestNotice()).toContain('Brake pads: €45.50');
  expect(await isAwaited()).toBe(true);

  await answer(rider, true);

  const given = { approved: true, via: 'app', byName: rider.name, at: clock.now().toISOString() };
  clock.advance(MINUTE);
  expect((await answer(rider, true)).extraWork).toMatchObject([
    { priceMinor: 4550, currency: 'EUR', answer: given },
  ]);
  expect((await answer(rider, false)).code).toBe('already_answered');
  expect((await answer(staff, true)).code).toBe('already_answered');
  expect((await staff.api.withdrawExtraWork({ params })).body.code).toBe('already_answered');
  expect(await isAwaited()).toBe(false);
});

test('a proposal corrected after a lost reply is not made twice, and the rider hears of one withdrawn', async ({
  make,
}) => {
  const job = await inTheShop(make);
  const { staff, latestNotice } = job;
  const params = await propose(job, 'key');
  const body = { description: 'Brake pads, front', priceMinor: 4550 };

  expect((await staff.api.proposeExtraWork({ params, body, idempotencyKey: 'key' })).status).toBe(
    422,
  );
  expect((await staff.api.withdrawExtraWork({ params })).body.extraWork).toEqual([]);
  expect(await latestNotice()).toContain('We no longer propose this extra work: Brake pads');
});

test('a ready time stands until it is changed or taken back', async ({ make }) => {
  const { staff, params, latestNotice } = await inTheShop(make);
  const readyAfter = async (body) =>
    (await staff.api.postUpdate({ params, body })).body.expectedReady;

  await readyAfter({ expectedReady: '2027-03-10T16:00' });
  expect(await readyAfter({ text: 'Washed' })).toMatchObject({ localTime: '16:00' });
  expect(await readyAfter({ expectedReady: null })).toBeNull();
  expect(await latestNotice()).toContain('We cannot say yet when it will be ready.');
});

test('of two answers at once one stands, and one by phone names who recorded it', async ({
  make,
}) => {
  const job = await inTheShop(make);
  const { staff, rider } = job;
  const params = await propose(job);
  const answers = await Promise.all([
    staff.api.answerExtraWork({ params, body: { approved: false } }),
    rider.api.answerExtraWork({ params, body: { approved: true } }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);

  const { body } = await staff.api.answerExtraWork({
    params: await propose(job),
    body: { approved: false },
  });
  expect(body.extraWork[1].answer).toMatchObject({
    approved: false,
    via: 'phone',
    byName: staff.name,
  });
});

test('an internal note is for the unit: the rider’s stream, inbox and download never hear of it', async ({
  make,
}) => {
  const { staff, rider, params } = await inTheShop(make);
  const [own, counter] = [await listen(rider.api), await listen(staff.api)];

  const { body } = await staff.api.addNote({ params, body: { text: INTERNAL_NOTE } });
  await make.changeStatus(staff, params, { toStatus: 'completed' });

  expect(body.notes).toMatchObject([
    { text: INTERNAL_NOTE, byName: staff.name, localTime: '09:00' },
  ]);
  const statuses = ({ events }) => events.flatMap((event) => event.status ?? []);
  await expect.poll(() => statuses(counter)).toEqual(['in_progress', 'completed']);
  await expect.poll(() => statuses(own)).toEqual(['completed']);
  const replies = [
    await rider.api.getBooking({ params }),
    await rider.api.listNotices(),
    await rider.api.exportMyData(),
  ];
  expect(JSON.stringify(replies)).not.toContain(INTERNAL_NOTE);
});
