import type { BookingStatus } from '@kickstand/domain';
import { queryOnce } from '../../../apps/api/src/testing/cluster';
import type { Deployment } from './deployment';
import type { Claim } from './load';

export interface StoredBooking {
  id: string;
  key: string;
  startsAt: Date;
  status: BookingStatus;
  events: [from: BookingStatus | null, to: BookingStatus][];
  notices: number;
  pushesSent: number;
}

/** A booking as it stood after one change. Times are in minutes. */
export interface Sighting {
  id: string;
  unitId: string;
  start: number;
  end: number;
  isActive: boolean;
}

/** What clients were told, beside what the database and the mail server hold. */
export interface Evidence {
  claims: Claim[];
  bookings: StoredBooking[];
  history: Sighting[];
  subjects: string[];
}

/**
 * Keeps every version of every booking: a later cancellation would otherwise hide a slot that was
 * overfilled. A place is given back before it is taken again, so the versions replay in order.
 */
export async function watchBookings(databaseUrl: string): Promise<void> {
  await queryOnce(
    databaseUrl,
    `CREATE SCHEMA witness;
     CREATE TABLE witness.versions (n bigserial, id uuid, unit_id uuid, starts_at timestamptz,
       duration_minutes int, status text);
     CREATE FUNCTION witness.keep() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
       INSERT INTO witness.versions VALUES (DEFAULT, NEW.id, NEW.unit_id, NEW.starts_at,
         NEW.duration_minutes, NEW.status);
       RETURN NULL;
     END $$;
     CREATE TRIGGER keep AFTER INSERT OR UPDATE ON bookings FOR EACH ROW EXECUTE FUNCTION witness.keep()`,
  );
}

const BOOKINGS = `
  SELECT id, problem AS key, starts_at AS "startsAt", status,
    to_json(array(SELECT json_build_array(from_status, to_status) FROM status_events
      WHERE booking_id = b.id ORDER BY position)) AS events,
    coalesce(told.notices, 0) AS notices, coalesce(told.pushes, 0) AS "pushesSent"
  FROM bookings b LEFT JOIN (
    SELECT booking_id, count(DISTINCT id)::int AS notices,
      count(*) FILTER (WHERE channel = 'push' AND state = 'sent')::int AS pushes
    FROM notices LEFT JOIN deliveries ON notice_id = id WHERE kind <> 'reminder' GROUP BY 1
  ) told ON booking_id = b.id`;

const HISTORY = `
  SELECT id, unit_id AS "unitId", start, start + duration_minutes AS end,
    status IN ('scheduled', 'in_progress') AS "isActive"
  FROM witness.versions, LATERAL (SELECT date_part('epoch', starts_at) / 60 AS start) minutes
  ORDER BY n`;

export async function gatherEvidence(
  { cluster, smtp }: Deployment,
  claims: Claim[],
): Promise<Evidence> {
  return {
    claims,
    bookings: await queryOnce<StoredBooking>(cluster.url, BOOKINGS),
    history: await queryOnce<Sighting>(cluster.url, HISTORY),
    subjects: smtp.received.map(({ subject }) => String(subject)),
  };
}
