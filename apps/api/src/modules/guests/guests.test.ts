import { expect } from 'vitest';
import { test } from '../../testing/api';
import { tablesHolding } from '../../testing/personal-data';

const codeFor = async ({ staff }, params) => (await staff.api.issueClaimCode({ params })).body.code;
const claim = async (rider, code) => (await rider.api.claimMotorcycle({ body: { code } })).body;

async function visit(make, workshop, wish) {
  const booking = await make.guestBooking(workshop, {
    source: 'walk_in',
    startNow: true,
    mileageKm: 9000,
    ...wish,
  });
  return make.changeStatus(workshop.staff, booking, { toStatus: 'completed' });
}

test('a code moves the bike and its history into an account, once, and is never stored', async ({
  make,
  db,
}) => {
  const workshop = await make.workshop();
  const past = await visit(make, workshop);
  const next = await make.guestBooking(workshop);
  const [code, reprinted] = [await codeFor(workshop, past), await codeFor(workshop, next)];
  const [rider, other] = [await make.rider(), await make.rider()];
  expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  expect(await tablesHolding(db, code.replaceAll('-', ''))).toEqual([]);

  const asReadOffPaper = code
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  expect(await claim(rider, asReadOffPaper)).toEqual({
    motorcycleId: past.motorcycleId,
    merged: false,
  });

  expect((await rider.api.listMotorcycles()).body.items).toMatchObject([
    { plate: 'AA-12-BB', mileageKm: 9000, activeBooking: { id: next.id } },
  ]);
  expect((await rider.api.listBookings()).body.items).toHaveLength(2);
  for (const spent of [code, reprinted])
    expect((await claim(other, spent)).code).toBe('claim_code_wrong');
  expect((await claim(rider, code)).motorcycleId).toBe(past.motorcycleId);
  expect(await tablesHolding(db, 'Guerreiro')).toEqual([]);
  expect((await workshop.staff.api.issueClaimCode({ params: next })).body.code).toBe('not_a_guest');
});

test('it merges with a bike of that plate, keeping the rider’s details and the higher mileage', async ({
  make,
}) => {
  const workshop = await make.workshop();
  const rider = await make.rider();
  const bike = await make.motorcycle(rider, { plate: 'AA12BB', mileageKm: 8000 });
  const { booking: own } = await make.booking(workshop, { rider, bike });
  await visit(make, workshop);
  const code = await codeFor(workshop, await make.guestBooking(workshop));

  expect((await claim(rider, code)).code).toBe('claim_both_booked');
  await make.changeStatus(rider, own, { toStatus: 'cancelled' });
  expect(await claim(rider, code)).toEqual({ motorcycleId: bike.id, merged: true });

  expect((await rider.api.listMotorcycles()).body.items).toMatchObject([
    { model: 'Street 300', mileageKm: 9000 },
  ]);
  expect(
    (await rider.api.listBookings({ query: { motorcycleId: bike.id } })).body.items,
  ).toHaveLength(3);
});

test('of riders who use one code at once, one gets the bike', async ({ make }) => {
  const workshop = await make.workshop();
  const code = await codeFor(workshop, await visit(make, workshop));
  const riders = [await make.rider(), await make.rider(), await make.rider()];

  const answers = await Promise.all(riders.map((rider) => claim(rider, code)));

  expect(answers.flatMap((answer) => answer.code ?? [])).toEqual([
    'claim_code_wrong',
    'claim_code_wrong',
  ]);
});

test('a code is good through its 90th day, and guessing is limited', async ({ make, clock }) => {
  const workshop = await make.workshop();
  const first = await codeFor(workshop, await visit(make, workshop));
  const second = await codeFor(workshop, await visit(make, workshop, { plate: 'CC-34-DD' }));
  const rider = await make.rider();

  clock.set('2027-06-06T22:59:00Z');
  expect((await claim(rider, first)).merged).toBe(false);
  clock.set('2027-06-06T23:00:00Z');
  const answers = await Promise.all(Array.from({ length: 20 }, () => claim(rider, second)));

  expect(answers.map(({ code }) => code).sort()).toEqual([
    ...Array(19).fill('claim_code_wrong'),
    'too_many_claims',
  ]);
});

test('erasing a guest cancels what is scheduled and leaves nothing of them', async ({
  make,
  db,
}) => {
  const workshop = await make.workshop();
  const { staff, unit } = workshop;
  const busy = await make.guestBooking(workshop, {
    source: 'walk_in',
    startNow: true,
    problem: 'telltale noise',
  });
  const scheduled = await make.guestBooking(workshop, { plate: 'CC-34-DD' });
  await staff.api.addNote({ params: busy, body: { text: 'telltale note' } });
  await codeFor(workshop, busy);
  const erase = () => staff.api.eraseGuest({ params: { id: unit.id, guestId: busy.guestId } });

  expect((await erase()).body.code).toBe('guest_in_progress');
  await make.changeStatus(staff, busy, { toStatus: 'completed' });
  expect((await erase()).status).toBe(204);

  for (const trace of [
    'Guerreiro',
    '933 000',
    'AA-12-BB',
    'CC-34-DD',
    'Vespa',
    'telltale',
    busy.guestId,
    busy.motorcycleId,
  ]) {
    expect(await tablesHolding(db, trace), trace).toEqual([]);
  }
  expect((await staff.api.getBooking({ params: scheduled })).body.status).toBe('cancelled');
  expect(
    (await staff.api.addNote({ params: busy, body: { text: 'He called again' } })).status,
  ).toBe(409);
});
