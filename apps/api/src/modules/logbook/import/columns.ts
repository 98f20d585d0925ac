import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
} from '@kickstand/domain/logbook-import';
import { Problem } from '../../../http/problem';
import { currencyNamed } from './currencies';
import { looseRank, rank, unitRulesOut } from './headings';
import { readFigure } from './numbers';
import { unitNamedIn } from './odometer';
import type { Table } from './table';

const LUBELOGGER_EXTRA = /^(tags$|extrafield_)/i;
const SAMPLED_CELLS = 50;

function sampleOf(table: Table, column: number): string[] {
  const sample: string[] = [];
  for (const { cells } of table.rows) {
    if (cells[column]) sample.push(cells[column]);
    if (sample.length === SAMPLED_CELLS) break;
  }
  return sample;
}

/** `Item` and `Job` may head the work, or just number it. */
function isNumbering(table: Table, column: number): boolean {
  if (/^descri/i.test(table.headings[column] ?? '')) return false;
  const sample = sampleOf(table, column);
  return sample.filter((cell) => !/\p{L}/u.test(cell)).length > sample.length / 2;
}

/** The columns whose headings claim a field. Of several, the rider has to choose. */
function claimsTo(field: ImportField, table: Table): number[] {
  const ranks = table.headings.map((heading, column) =>
    field === 'description' && isNumbering(table, column) ? -1 : rank(field, heading),
  );
  const best = Math.min(...ranks.filter((place) => place >= 0));
  if (best === Infinity) return [];
  const isRival = (heading: string, place: number): boolean => {
    // Beside `Cost`, a `Total` may be the row's or a running one.
    if (place >= 0) return field === 'cost';
    if ((field !== 'mileage' && field !== 'cost') || LUBELOGGER_EXTRA.test(heading)) return false;
    const loose = looseRank(field, heading);
    return loose >= 0 && loose < best;
  };
  return ranks.flatMap((place, column) =>
    place === best || isRival(table.headings[column] ?? '', place) ? column : [],
  );
}

function couldHold(field: 'mileage' | 'cost', table: Table, column: number): boolean {
  const heading = table.headings[column] ?? '';
  if (LUBELOGGER_EXTRA.test(heading) || unitRulesOut(field, heading)) return false;
  if (field === 'mileage' && looseRank('cost', heading) >= 0) return false;
  const sample = sampleOf(table, column).filter((cell) => /\d/.test(cell));
  const countsRows = sample.every((cell, row) => Number(cell) === row + 1);
  const fitting = sample.filter((cell) => {
    const label = readFigure(cell)?.label;
    if (!label) return label === '';
    return field === 'cost' ? currencyNamed(label, '') : unitNamedIn(label);
  });
  return !countsRows && fitting.length >= sample.length / 2;
}

/** The columns that hold something and are not read. */
export function unusedColumns(table: Table, mapping: ColumnMapping): number[] {
  const used = Object.values(mapping);
  return [...table.headings.keys()].filter(
    (column) => !used.includes(column) && table.rows.some((row) => row.cells[column]),
  );
}

/** Takes the rider's choices first, then the headings. `open` are the fields to ask about. */
export function mapColumns(
  table: Table,
  chosen: Partial<ColumnMapping>,
): { mapping: ColumnMapping; open: ImportField[] } {
  const taken = Object.values(chosen);
  const open = new Set<ImportField>();
  const columnOf = (field: ImportField): number | null => {
    const column = chosen[field];
    if ((column ?? -1) >= table.headings.length)
      throw new Problem(400, 'import_no_such_column', { values: { column: column ?? 0 } });
    if (column !== undefined) return column;
    const claims = claimsTo(field, table).filter((claim) => !taken.includes(claim));
    if (claims.length <= 1) return claims[0] ?? null;
    open.add(field);
    return null;
  };
  const mapping = Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, columnOf(field)]),
  ) as ColumnMapping;

  for (const field of ['date', 'description'] as const) {
    if (mapping[field] === null) open.add(field);
  }
  const unused = unusedColumns(table, mapping);
  for (const field of ['mileage', 'cost'] as const) {
    const isMissing = mapping[field] === null && chosen[field] === undefined;
    if (isMissing && unused.some((column) => couldHold(field, table, column))) open.add(field);
  }
  return { mapping, open: IMPORT_FIELDS.filter((field) => open.has(field)) };
}
