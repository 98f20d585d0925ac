import { idField } from '@kickstand/domain';
import * as v from 'valibot';
import { type Page, readCursor, toPage } from '../../http/paging';
import { fieldProblem } from '../../http/problem';

interface Named {
  readonly id: string;
  readonly name: string;
}

// Sorted here, since the two databases collate differently: Évora goes before Faro, 2 before 10.
const collator = new Intl.Collator('en', { numeric: true });

export function byName(a: Named, b: Named): number {
  return collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);
}

/** Pages a short list that was read whole. A cursor's row may since have become hidden. */
export function pageByName<Row extends Named>(
  rows: Row[],
  isVisible: (row: Row) => boolean,
  { cursor, limit = rows.length }: { cursor?: string; limit?: number },
): Page<Row> {
  const [lastId] = cursor === undefined ? [] : readCursor(cursor, v.strictTuple([idField]));
  const first = rows.sort(byName).findIndex(({ id }) => id === lastId) + 1;
  if (lastId && first === 0) throw fieldProblem('cursor', { code: 'bad_cursor' });
  return toPage(rows.slice(first).filter(isVisible), limit, ({ id }) => [id]);
}
