import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../testing/api';
import { onEmbedded } from '../../testing/database';
import { everyDay } from '../../testing/fixtures';

const RIDERS = 12;
const DURATIONS = [30, 75, 150];
const TIMES = ['09:00', '09:30', '10:00', '10:30'];

const step = fc.record({
  action: fc.constantFrom('book', 'book', 'move', 'move', 'cancel'),
  rider: fc.nat(RIDERS - 1),
  service: fc.nat(DURATIONS.length - 1),
  time: fc.constantFrom(...TIMES),
  daysAhead: fc.integer({ min: 1, max: 2 }),
});

// The database notes the load at every commit, so an overload that a later
// cancellation in the same wave would hide is still seen.
const WATCH_EVERY_COMMIT = sql.raw(`
  create table loads (unit_id uuid, in_slot int, on_lifts int);
  create function note_load() returns trigger language plpgsql as $$ begin
    perform pg_advisory_xact_lock(1);
    with active as (
      select * from bookings where unit_id = new.unit_id and status = 'scheduled'
    ) insert into loads select new.unit_id,
      (select count(*) from active b where b.starts_at = a.starts_at),
      (select count(*) from active b where b.starts_at <= a.starts_at
        and a.starts_at < b.starts_at + b.duration_minutes * interval '1 minute')
    from active a;
    return null;
  end $$;
  create constraint trigger note_load after insert or update on bookings
    initially deferred for each row execute function note_load()`);

test.skipIf(onEmbedded)(
  'random simultaneous bookings, moves and cancellations never exceed capacity or lifts',
  async ({ make, db }) => {
    await db.execute(WATCH_EVERY_COMMIT);
    const services = await Promise.all(
      DURATIONS.map((durationMinutes) => make.serviceType({ durationMinutes })),
    );
    const outcomes = new Set();

    async function play(unit, player, { action, service, time, daysAhead }) {
      const startsAt = make.slot(unit, time, daysAhead);
      const { api, bike, booking } = player;
      if (action === 'cancel' && booking) {
        return [
          action,
          await api.changeBookingStatus({ params: booking, body: { toStatus: 'cancelled' } }),
        ];
      }
      if (action === 'move' && booking) {
        return [action, await api.rescheduleBooking({ params: booking, body: { startsAt } })];
      }
      const ids = { motorcycleId: bike.id, unitId: unit.id, serviceTypeId: services[service].id };
      const answer = await api.createBooking({ body: { ...ids, mileageKm: 8400, startsAt } });
      if (answer.status === 201) player.booking = answer.body;
      return ['book', answer];
    }

    const waves = fc.array(fc.array(step, { minLength: 14, maxLength: 20 }), {
      minLength: 4,
      maxLength: 4,
    });
    const limits = fc.record({
      capacityPerSlot: fc.integer({ min: 1, max: 2 }),
      lifts: fc.integer({ min: 1, max: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(limits, waves, async (limit, allWaves) => {
        const unit = await make.unit({
          ...limit,
          slotMinutes: 30,
          hours: everyDay(['09:00', '17:00']),
        });
        const players = await Promise.all(
          Array.from({ length: RIDERS }, async () => {
            const rider = await make.rider();
            return { api: rider.api, bike: await make.motorcycle(rider) };
          }),
        );
        for (const wave of allWaves) {
          const played = await Promise.all(
            wave.map((move) => play(unit, players[move.rider], move)),
          );
          for (const [action, { status, body }] of played) {
            expect([200, 201, 409]).toContain(status);
            outcomes.add(`${action} ${body.code ?? 'accepted'}`);
          }
        }
        const { rows } = await db.execute(
          sql`select max(in_slot) as in_slot, max(on_lifts) as on_lifts from loads where unit_id = ${unit.id}`,
        );
        expect(rows[0].in_slot).toBeLessThanOrEqual(limit.capacityPerSlot);
        expect(rows[0].on_lifts).toBeLessThanOrEqual(limit.lifts);
      }),
      { seed: 7, numRuns: 10, endOnFailure: true },
    );
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        'book accepted',
        'book slot_taken',
        'move accepted',
        'move slot_taken',
        'cancel accepted',
      ]),
    );
  },
);
