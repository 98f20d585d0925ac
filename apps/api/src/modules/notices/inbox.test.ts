import { describe, expect } from 'vitest';
import { deliveries, devices, notices } from '../../db/schema/notices';
import { test } from '../../testing/api';
import { notifyDue } from './announce';
import { eraseNotices } from './erase';

const unread = async (rider) => (await rider.api.countUnreadNotices()).body.count;

describe('the inbox', () => {
  test('lists a rider’s own notices, newest first, a page at a time', async ({ make }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.completedBooking(workshop);
    await make.booking(workshop);

    const first = (await rider.api.listNotices({ query: { limit: 2 } })).body;
    const rest = (await rider.api.listNotices({ query: { cursor: first.nextCursor } })).body;

    expect([...first.items, ...rest.items]).toMatchObject([
      { headline: 'Service completed', status: 'completed', bookingId: booking.id, readAt: null },
      { headline: 'Service in progress', status: 'in_progress' },
      { headline: 'Booking confirmed', kind: 'booked' },
    ]);
    expect(rest.nextCursor).toBeNull();
    expect((await rider.api.listNotices({ query: { cursor: 'WzFlOTld' } })).status).toBe(400);
  });

  test('reading leaves unread what arrived since, and other people’s', async ({ make }) => {
    const workshop = await make.workshop();
    const { rider } = await make.completedBooking(workshop);
    const { rider: stranger } = await make.booking(workshop);
    const [, started] = (await rider.api.listNotices()).body.items;

    await stranger.api.markNoticesRead({ body: { throughId: started.id } });
    expect([await unread(rider), await unread(stranger)]).toEqual([3, 1]);

    await rider.api.markNoticesRead({ body: { throughId: started.id } });
    expect([await unread(rider), await unread(stranger)]).toEqual([1, 1]);
  });

  test('words a due service in the reader’s language, and points at the bike', async ({
    api,
    make,
  }) => {
    const rider = await make.rider({ locale: 'pt-BR' });
    const { id, model, plate } = await make.motorcycle(rider);
    await rider.api.registerDevice({ body: { platform: 'ios', pushToken: 'phone' } });
    const due = { userId: rider.id, motorcycleId: id, model, plate, serviceName: 'Óleo' };

    await api.services.database.transaction((tx) =>
      notifyDue(api.services, tx, [{ ...due, overdue: true }]),
    );
    await api.services.settled();

    const body = 'Já está na hora do serviço Óleo na sua Street 300 (ABC1D23).';
    expect((await rider.api.listNotices()).body.items).toMatchObject([
      { kind: 'due', body, motorcycleId: id, bookingId: null },
    ]);
    expect(api.services.push.sent.map(({ payload }) => payload)).toEqual([
      { title: 'Manutenção vencida', body, data: { motorcycleId: id } },
    ]);
  });

  test('is erased with its deliveries and devices', async ({ api, make, db }) => {
    const rider = await make.rider();
    await rider.api.registerDevice({ body: { platform: 'ios', pushToken: 'phone' } });
    await make.completedBooking(await make.workshop(), { rider });
    await api.services.settled();

    await api.services.database.transaction((tx) => eraseNotices(tx, rider.id));

    for (const table of [notices, deliveries, devices]) expect(await db.$count(table)).toBe(0);
  });
});
