import { IMPORT_MAX_COLUMNS } from '@kickstand/domain/logbook-import';
import { CsvError, parse } from 'csv-parse/sync';
import { unguardCell } from '../../../csv';
import { Problem } from '../../../http/problem';
import { looksLikeDate } from './dates';

export interface Row {
  /** Where the row starts in the file, counted from 1. */
  readonly line: number;
  /** Trimmed, and without the empty cells at the end. Never empty. */
  readonly cells: readonly string[];
  /** How many cells it has with the empty ones. */
  readonly width: number;
}

const countBreaks = (text: string): number => text.split('\n').length - 1;

/** Two stray quotes, such as ditto or inch marks, make valid CSV of one cell and the rows between. */
function swallowsRows(record: readonly string[], delimiter: string): boolean {
  const lines = record.join(delimiter).split('\n');
  const [first = [], last = []] = [lines[0], lines.at(-1)].map((line) => line?.split(delimiter));
  if (last.length !== record.length) return false;
  return last.some(
    (cell, at) => looksLikeDate(cell.trim()) && looksLikeDate(first[at]?.trim() ?? ''),
  );
}

function toRow(record: string[], lastLine: number, delimiter: string): Row {
  const filled = record.findLastIndex((cell) => cell.trim()) + 1;
  const line = lastLine - countBreaks(record.join(''));
  if (filled > IMPORT_MAX_COLUMNS)
    throw new Problem(400, 'import_too_wide', { values: { line, max: IMPORT_MAX_COLUMNS } });
  if (line < lastLine && swallowsRows(record, delimiter))
    throw new Problem(400, 'import_stray_quotes', { values: { line, last: lastLine } });
  const cells = record.slice(0, filled).map((cell) => unguardCell(cell.trim()).trim());
  return { line, cells, width: Math.min(record.length, IMPORT_MAX_COLUMNS) };
}

/** Splits text whose lines end in `\n` into the rows that hold anything. */
export function splitRows(text: string, delimiter: string, relaxQuotes = false): Row[] {
  const rows: Row[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: relaxQuotes,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
      on_record: (record, { lines }) => void rows.push(toRow(record, lines, delimiter)),
    });
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // A bare quote, as in `17" tyre`. Relaxing from the start would let an unclosed one swallow rows.
    if (error.code === 'INVALID_OPENING_QUOTE') return splitRows(text, delimiter, true);
    const last = rows.at(-1);
    const line = last ? last.line + countBreaks(last.cells.join('')) + 1 : 1;
    throw new Problem(400, 'import_broken_quotes', { values: { line } });
  }
}
