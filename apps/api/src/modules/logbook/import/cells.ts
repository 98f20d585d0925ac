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
const TOTAL = /^((grand|sub) ?)?(totals?|totais|sum|soma)( geral)?$/;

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
    overflows: row.cells.length > table.headings.length,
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
  if (/\d/.test(date)) return false;
  return (
    cells.every((cell, column) => cell === table.headings[column]) ||
    TOTAL.test(plainWords(cells.find(Boolean) ?? ''))
  );
}
