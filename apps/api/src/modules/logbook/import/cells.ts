import type { ColumnMapping, ImportField } from '@kickstand/domain/logbook-import';
import { plainWords } from '../words';
import { type DateReadings, readDate } from './dates';
import { type Figure, readFigure } from './numbers';
import type { Row } from './rows';
import type { Table } from './table';

/** A row's cells by field, with every way of reading those that depend on the file's conventions. */
export interface Cells {
  readonly line: number;
  readonly text: Record<ImportField, string>;
  readonly overflows: boolean;
  readonly date: DateReadings;
  readonly mileage: Figure | undefined;
  readonly cost: Figure | undefined;
}

/** What people and spreadsheets put where they have no figure. */
const NO_VALUE = /^([-–—?]+|#?n\/?a|null|none|nan|[^\d\s]{1,3}\s*-)$/i;
const TOTAL = /\b((sub)?(totals?|totais)|sum|soma)\b/;
/** With any other word, as in `Total rebuild`, the row may be work that lacks its date. */
const BESIDE_A_TOTAL =
  /\b(grand|sub|geral|costs?|custos?|valor|spent|paid|gastos?|pago|year|ano|anual|to date|so far|for|of|the|in|em|de|do|no|\d{4})\b/g;

/** In a column without a heading, a remark is harmless, but `25` may be the end of `139,25`. */
function overflows({ cells, width }: Row, { headings }: Table): boolean {
  const named = headings.findLastIndex(Boolean) + 1 || headings.length;
  if (cells.length <= named) return false;
  return width > headings.length || /^\d{1,3}(\.\d+)?( ?\p{Sc})?$/u.test(cells[named] ?? '');
}

export function readCells(row: Row, table: Table, mapping: ColumnMapping, thisYear: number): Cells {
  const cell = (field: ImportField): string => row.cells[mapping[field] ?? -1] ?? '';
  const figure = (field: ImportField): string => cell(field).replace(NO_VALUE, '');
  const text = {
    date: cell('date'),
    description: cell('description') || cell('service'),
    mileage: figure('mileage'),
    cost: figure('cost'),
    currency: cell('currency'),
    notes: cell('notes'),
    service: cell('service'),
  };
  return {
    line: row.line,
    text,
    overflows: overflows(row, table),
    date: readDate(text.date, thisYear),
    mileage: readFigure(text.mileage),
    cost: readFigure(text.cost),
  };
}

/** A total, a remark on a line of its own, or the headings once more. */
export function isNotAnEntry({ cells }: Row, table: Table, mapping: ColumnMapping): boolean {
  const [first = ''] = cells;
  const date = cells[mapping.date ?? -1] ?? '';
  if (first.startsWith('#') && !/\d/.test(date)) return true;
  if (cells.length === 1) return mapping.description !== 0;
  if (/\d/.test(date)) return TOTAL.test(date.toLowerCase());
  const work = cells[mapping.description ?? -1] || cells[mapping.service ?? -1];
  const label = plainWords(date || work || '');
  if (!date && !work) return true;
  if (cells.every((cell, column) => cell === table.headings[column])) return true;
  return TOTAL.test(label) && !label.replace(TOTAL, '').replace(BESIDE_A_TOTAL, '').trim();
}
