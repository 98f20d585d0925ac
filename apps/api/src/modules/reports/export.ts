import type { Figures } from '@kickstand/contract';
import { reportFileName } from '@kickstand/domain/report';
import { type CsvCell, writeCsv } from '../../csv';
import type { Db } from '../../db/database';
import type { Handler } from '../../http/context';
import { Problem } from '../../http/problem';
import { readComments } from './ratings';
import { readTables } from './report';
import { readScope, type Scope } from './scope';

const MAX_COMMENTS = 20_000;

function rounded(value: number | null, decimals: number, scale = 1): CsvCell {
  return value === null ? null : Number((value * scale).toFixed(decimals));
}

const COLUMNS = Object.entries<(figures: Figures) => CsvCell | undefined>({
  Bookings: (f) => f.bookings,
  Completed: (f) => f.byStatus.completed,
  'In progress': (f) => f.byStatus.in_progress,
  Scheduled: (f) => f.byStatus.scheduled,
  Cancelled: (f) => f.byStatus.cancelled,
  'No-show': (f) => f.byStatus.no_show,
  Online: (f) => f.bySource.online,
  Phone: (f) => f.bySource.phone,
  'Walk-in': (f) => f.bySource.walk_in,
  'Slots offered': (f) => f.slotsOffered,
  'Slots used': (f) => f.slotsUsed,
  'Slots used (%)': (f) => rounded(f.slotUse, 1, 100),
  'No-show rate (%)': (f) => rounded(f.noShowRate, 1, 100),
  'Average turnaround (minutes)': (f) => rounded(f.averageTurnaroundMinutes, 0),
  Ratings: (f) => f.ratings,
  'Average stars': (f) => rounded(f.averageStars, 2),
  '1 star': (f) => f.stars[0],
  '2 stars': (f) => f.stars[1],
  '3 stars': (f) => f.stars[2],
  '4 stars': (f) => f.stars[3],
  '5 stars': (f) => f.stars[4],
});

/** There is no row of totals, so that a spreadsheet can sum or pivot any column. */
function figureTable(rows: (Figures & { name: string; from: string; to: string })[]): CsvCell[][] {
  return [
    ['Unit', 'From', 'To', ...COLUMNS.map(([heading]) => heading)],
    ...rows.map((row) => [row.name, row.from, row.to, ...COLUMNS.map(([, of]) => of(row) ?? null)]),
  ];
}

async function commentTable(db: Db, scope: Scope): Promise<CsvCell[][]> {
  const comments = await readComments(db, scope, MAX_COMMENTS + 1);
  if (comments.length > MAX_COMMENTS) {
    throw new Problem(400, 'too_many_comments', { values: { max: MAX_COMMENTS } });
  }
  return [
    ['Unit', 'Date', 'Protocol', 'Service', 'Stars', 'Comment'],
    ...comments.map((c) => [
      c.unitName,
      c.localDate,
      c.protocol,
      c.serviceName,
      c.stars,
      c.comment,
    ]),
  ];
}

export const exportReport: Handler<'exportReport'> = async ({ db }, { query }) => {
  const { table, from, to, unitId } = query;
  const scope = await readScope(db, query);
  const unitName = unitId && scope.units[0]?.name;
  const filename = reportFileName(table, query, unitName);
  if (table === 'comments') return { filename, content: writeCsv(await commentTable(db, scope)) };

  const { periods, units } = await readTables(db, scope);
  const name = unitName || 'All units';
  const rows =
    table === 'units'
      ? units.map((unit) => ({ ...unit, from, to }))
      : periods.map((period) => ({ ...period, name }));
  return { filename, content: writeCsv(figureTable(rows)) };
};
