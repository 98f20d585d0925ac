import { and, eq, lt, max, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../../db/database';
import { prepared } from '../../../db/prepared';
import { type UserRow, users } from '../../../db/schema/accounts';
import { bookings } from '../../../db/schema/bookings';
import {
  type DeliveryRow,
  type DeviceRow,
  deliveries,
  devices,
  isPending,
  type NoticeRow,
  notices,
} from '../../../db/schema/notices';
import { units } from '../../../db/schema/units';
import { type Visit, visitColumns } from '../../calendar/visit';
import type { Channel } from './plan';

/** A delivery with all that sending it takes, as things stand now. */
export interface Parcel {
  delivery: DeliveryRow;
  notice: NoticeRow;
  user: Pick<UserRow, 'name' | 'email' | 'locale' | 'emailEnabled'>;
  /** Null for mail, and once the device has signed out or changed hands. */
  device: DeviceRow | null;
  booking: Visit['booking'] | null;
  unit: Visit['unit'] | null;
  /** Set while an earlier notice of this booking, outside this batch, has yet to get there. */
  blockedUntil: Date | null;
}

const noticeIds = sql`${sql.placeholder('noticeIds')}::uuid[]`;

function earlierDueAt(db: Db): SQL<Date | null> {
  const earlier = alias(deliveries, 'earlier');
  const earlierNotice = alias(notices, 'earlier_notice');
  const query = db
    .select({ dueAt: max(earlier.dueAt) })
    .from(earlier)
    .innerJoin(earlierNotice, eq(earlierNotice.id, earlier.noticeId))
    .where(
      and(
        eq(earlier.recipientId, deliveries.recipientId),
        isPending(earlier.state),
        eq(earlierNotice.bookingId, notices.bookingId),
        lt(earlierNotice.position, notices.position),
        sql`${earlier.noticeId} <> all(${noticeIds})`,
      ),
    );
  return sql`${query}`.mapWith(deliveries.dueAt);
}

const pendingParcels = prepared((db) =>
  db
    .select({
      delivery: deliveries,
      notice: notices,
      user: {
        name: users.name,
        email: users.email,
        locale: users.locale,
        emailEnabled: users.emailEnabled,
      },
      device: devices,
      ...visitColumns,
      blockedUntil: earlierDueAt(db),
    })
    .from(deliveries)
    .innerJoin(notices, eq(notices.id, deliveries.noticeId))
    .innerJoin(users, eq(users.id, notices.userId))
    .leftJoin(devices, and(eq(devices.id, deliveries.recipientId), eq(devices.userId, users.id)))
    .leftJoin(bookings, eq(bookings.id, notices.bookingId))
    .leftJoin(units, eq(units.id, bookings.unitId))
    .where(
      and(
        sql`${deliveries.noticeId} = any(${noticeIds})`,
        eq(deliveries.channel, sql.placeholder('channel')),
        isPending(deliveries.state),
      ),
    )
    .orderBy(notices.position)
    .prepare('pending_parcels'),
);

/** Oldest first. */
export function loadParcels(db: Db, channel: Channel, noticeIds: string[]): Promise<Parcel[]> {
  return pendingParcels(db).execute({ channel, noticeIds });
}
