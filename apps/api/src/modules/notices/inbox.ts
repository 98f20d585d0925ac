import { and, count, desc, eq, isNull, lt, lte, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { prepared } from '../../db/prepared';
import { only } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { notices } from '../../db/schema/notices';
import type { Handler } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';
import { found } from '../../http/problem';
import { inboxChanged, publish } from '../live/publish';
import { wordNotice } from './wording/notice';

const cursorKey = v.strictTuple([v.pipe(v.number(), v.safeInteger())]);
const isMine = eq(notices.userId, sql.placeholder('userId'));

const inboxPage = prepared((db) =>
  db
    .select({ notice: notices, locale: users.locale })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(and(isMine, lt(notices.position, sql.placeholder('before'))))
    .orderBy(desc(notices.position))
    .limit(sql.placeholder('limit'))
    .prepare('inbox_page'),
);

export const listNotices: Handler<'listNotices'> = async ({ db, actor }, { query }) => {
  const [before] = query.cursor ? readCursor(query.cursor, cursorKey) : [Number.MAX_SAFE_INTEGER];
  const rows = await inboxPage(db).execute({ userId: actor.id, before, limit: query.limit + 1 });
  const { items, nextCursor } = toPage(rows, query.limit, ({ notice }) => [notice.position]);
  return {
    items: items.map(({ notice, locale }) => ({
      ...notice,
      ...wordNotice(notice, locale),
      status: notice.facts.booking?.status ?? null,
    })),
    nextCursor,
  };
};

const unreadCount = prepared((db) =>
  db
    .select({ count: count() })
    .from(notices)
    .where(and(isMine, isNull(notices.readAt)))
    .prepare('unread_count'),
);

export const countUnreadNotices: Handler<'countUnreadNotices'> = async ({ db, actor }) =>
  only(await unreadCount(db).execute({ userId: actor.id }));

/** Stops at the newest notice that the rider was shown, so one that has just arrived stays unread. */
export const markNoticesRead: Handler<'markNoticesRead'> = (
  { transaction, actor, now },
  { body },
) =>
  transaction(async (tx) => {
    const own = eq(notices.userId, actor.id);
    const [newest] = await tx
      .select({ position: notices.position })
      .from(notices)
      .where(and(own, eq(notices.id, body.throughId)));
    const through = found(newest).position;
    const { rowCount } = await tx
      .update(notices)
      .set({ readAt: now })
      .where(and(own, isNull(notices.readAt), lte(notices.position, through)));
    if (rowCount) await publish(tx, [inboxChanged(actor.id)]);
  });
