import { IMPORT_MAX_COLUMNS } from '@kickstand/domain/logbook-import';
import { CsvError, parse } from 'csv-parse/sync';
import { unguardCell } from '../../../csv';
import { Problem } from '../../../http/problem';

export interface Row {
  /** Where the row starts in the file, counted from 1. */
  readonly line: number;
  /** Trimmed, and without the empty cells at the end. Never empty. */
  readonly cells: readonly string[];
}

const countBreaks = (text: string): number => text.split('\n').length - 1;

function toRow(record: string[], lastLine: number): Row {
  const width = record.findLastIndex((cell) => cell.trim()) + 1;
  const line = lastLine - countBreaks(record.join(''));
  if (width > IMPORT_MAX_COLUMNS)
    throw new Problem(400, 'import_too_wide', { values: { line, max: IMPORT_MAX_COLUMNS } });
  return { line, cells: record.slice(0, width).map((cell) => unguardCell(cell.trim()).trim()) };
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
      on_record: (record, { lines }) => void rows.push(toRow(record, lines)),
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
