import type { calendarRoutes } from '@kickstand/contract';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { bookings } from '../../db/schema/bookings';
import { units } from '../../db/schema/units';
import type { Handler, Handlers } from '../../http/context';
import { visibleTo } from '../bookings/access';
import { calendarFile } from './file';
import { visitColumns } from './visit';

const getCalendarFile: Handler<'getCalendarFile'> = async ({ db, actor, now }, { params }) => {
  const { ownerId, unitId } = bookings;
  const [row] = await db
    .select({ ...visitColumns, ownerId, unitId, locale: users.locale })
    .from(bookings)
    .innerJoin(units, eq(units.id, unitId))
    .innerJoin(users, eq(users.id, actor.id))
    .where(eq(bookings.id, params.id));
  const visit = visibleTo(actor, row);
  return calendarFile(visit, visit.locale, now);
};

export const calendarHandlers: Handlers<typeof calendarRoutes> = { getCalendarFile };
