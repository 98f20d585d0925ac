import { isOverdue } from '@kickstand/domain';
import { and, eq, lt, or } from 'drizzle-orm';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import type { Handler } from '../../http/context';
import { notFound } from '../../http/problem';
import { runsUnit } from '../units/read';

export const getAgenda: Handler<'getAgenda'> = async ({ db, actor, now }, { params, query }) => {
  if (!runsUnit(actor, params.id)) throw notFound();
  // What is still to come before a future date has not been left unfinished.
  const leftUnfinished = and(
    isActiveStatus(bookings.status),
    lt(bookings.localDate, query.date),
    lt(bookings.startsAt, now),
  );
  const rows = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.unitId, params.id),
        or(eq(bookings.localDate, query.date), leftUnfinished),
        query.status && eq(bookings.status, query.status),
      ),
    )
    .orderBy(bookings.startsAt, bookings.protocol);
  return { items: rows.map((booking) => ({ ...booking, overdue: isOverdue(booking, now) })) };
};
