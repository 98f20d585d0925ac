import { UPDATE_KINDS } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { bookingStatus, bookings } from './bookings';
import { instant, minorUnits, primaryId } from './columns';

const timelineEntry = () => ({
  id: primaryId(),
  bookingId: uuid()
    .notNull()
    .references(() => bookings.id),
  /** Keeps the order of entries that share an instant or come from instances whose clocks differ. */
  position: bigserial({ mode: 'number' }),
});

const person = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const statusEvents = pgTable(
  'status_events',
  {
    ...timelineEntry(),
    fromStatus: bookingStatus(),
    toStatus: bookingStatus().notNull(),
    byUserId: person(),
    at: instant().notNull(),
  },
  (event) => [
    index('status_events_by_booking').on(event.bookingId),
    index('status_events_by_user').on(event.byUserId),
  ],
);

/** What the rider's timeline shows besides statuses. */
export const bookingUpdates = pgTable(
  'booking_updates',
  {
    ...timelineEntry(),
    kind: text({ enum: UPDATE_KINDS }).notNull(),
    text: text(),
    announcedAt: instant(),
    byUserId: person(),
    at: instant().notNull(),
  },
  (update) => [
    index('booking_updates_by_booking').on(update.bookingId),
    index('booking_updates_by_user').on(update.byUserId),
  ],
);

/** A table of their own, so that nothing that reads a rider's timeline can carry one. */
export const internalNotes = pgTable(
  'internal_notes',
  { ...timelineEntry(), text: text().notNull(), byUserId: person(), at: instant().notNull() },
  (note) => [
    index('internal_notes_by_booking').on(note.bookingId),
    index('internal_notes_by_user').on(note.byUserId),
  ],
);

export const extraWork = pgTable(
  'extra_work',
  {
    ...timelineEntry(),
    description: text(),
    priceMinor: minorUnits().notNull(),
    currency: text().notNull(),
    proposedAt: instant().notNull(),
    approved: boolean(),
    answeredVia: text({ enum: ['app', 'phone'] }),
    answeredByUserId: person(),
    answeredAt: instant(),
  },
  (work) => [
    index('extra_work_by_booking').on(work.bookingId),
    index('extra_work_by_user').on(work.answeredByUserId),
    check('extra_work_price', sql`${work.priceMinor} >= 0`),
    check(
      'extra_work_whole_answer',
      sql`num_nonnulls(${work.approved}, ${work.answeredVia}, ${work.answeredAt}) in (0, 3)`,
    ),
  ],
);
