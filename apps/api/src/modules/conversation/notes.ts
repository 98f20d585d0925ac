import { MAX_EARLIER_VISITS } from '@kickstand/contract';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { prepared } from '../../db/prepared';
import { users } from '../../db/schema/accounts';
import { bookings } from '../../db/schema/bookings';
import { internalNotes } from '../../db/schema/timeline';
import type { Actor, Handler, Reply } from '../../http/context';
import { Problem } from '../../http/problem';
import { visibleTo } from '../bookings/access';
import { announceToUnit } from '../live/publish';
import { addOnce } from './entries';

const earlier = alias(bookings, 'earlier');

const staffNotes = prepared((db) =>
  db
    .select({
      ownerId: bookings.ownerId,
      unitId: bookings.unitId,
      timezone: bookings.timezone,
      notes: jsonRows(
        {
          id: internalNotes.id,
          text: internalNotes.text,
          at: internalNotes.at,
          byName: users.name,
        },
        sql`${internalNotes} left join ${users} on ${users.id} = ${internalNotes.byUserId}
          where ${internalNotes.bookingId} = ${bookings.id} order by ${internalNotes.position}`,
      ),
      earlierVisits: jsonRows(
        {
          id: earlier.id,
          localDate: earlier.localDate,
          serviceName: earlier.serviceName,
          mileageKm: earlier.mileageKm,
          workDone: earlier.workDone,
        },
        sql`${bookings} ${earlier} where ${earlier.motorcycleId} = ${bookings.motorcycleId}
          and ${earlier.unitId} = ${bookings.unitId} and ${earlier.status} = 'completed'
          and ${earlier.id} <> ${bookings.id} and ${earlier.completedAt} <= coalesce(${bookings.completedAt}, 'infinity')
          order by ${earlier.startsAt} desc limit ${sql.raw(String(MAX_EARLIER_VISITS))}`,
      ),
    })
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder('id')))
    .prepare('staff_notes'),
);

async function readStaffNotes(db: Db, actor: Actor, id: string): Promise<Reply<'getStaffNotes'>> {
  const { notes, earlierVisits, timezone } = visibleTo(
    actor,
    (await staffNotes(db).execute({ id }))[0],
  );
  return {
    earlierVisits,
    notes: notes.map((note) => ({ ...note, ...wallClock(note.at, timezone) })),
  };
}

export const getStaffNotes: Handler<'getStaffNotes'> = ({ db, actor }, { params }) =>
  readStaffNotes(db, actor, params.id);

export const addNote: Handler<'addNote'> = (ctx, input) =>
  ctx.transaction(async (tx) => {
    const { actor, now } = ctx;
    await addOnce(ctx, tx, internalNotes, input, async (booking, entry) => {
      // Nothing would erase a note written after its customer was.
      if (!booking.ownerId && !booking.guestId) throw new Problem(409, 'booking_finished');
      await tx
        .insert(internalNotes)
        .values({ ...entry, ...input.body, byUserId: actor.id, at: now });
      await announceToUnit(tx, booking);
    });
    return readStaffNotes(tx, actor, input.params.id);
  });
