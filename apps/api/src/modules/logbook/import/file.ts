import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { ColumnMapping, ImportEncoding } from '@kickstand/domain/logbook-import';
import { isNotAnEntry, readCells } from './cells';
import { mapColumns } from './columns';
import {
  type Answers,
  type Background,
  type Conventions,
  type Question,
  settleConventions,
} from './conventions';
import { type ReadEntry, type RowProblem, readEntries } from './entries';
import type { Row } from './rows';
import { readTable, type Table } from './table';
import { withoutBlankZeros } from './zeros';

export interface ImportOptions extends Answers {
  readonly encoding?: ImportEncoding;
  /** The rider's own choice of column for a field; null leaves the field out. */
  readonly columns?: Partial<ColumnMapping>;
}

export interface LogbookFile {
  readonly table: Table;
  readonly mapping: ColumnMapping;
  readonly conventions: Conventions;
  readonly questions: readonly Question[];
  readonly entries: readonly ReadEntry[];
  readonly problems: readonly RowProblem[];
  /** Totals and remarks. */
  readonly otherRows: readonly Row[];
}

const UNDECODED = '\uFFFD';

function encodingQuestion(table: Table): Question | undefined {
  const rows = [{ line: table.headingsLine, cells: table.headings }, ...table.rows];
  for (const { line, cells } of rows) {
    const value = cells.find((cell) => cell.includes(UNDECODED));
    if (value) return { kind: 'encoding', code: 'import_ask_encoding', line, value };
  }
  return undefined;
}

/** Reads a rider's CSV file. While it has questions, its entries are only provisional. */
export function readLogbookFile(
  bytes: Uint8Array,
  options: ImportOptions,
  background: Background,
): LogbookFile {
  const table = readTable(legacyHookDecode(bytes, options.encoding ?? 'utf-8'));
  const { mapping, open } = mapColumns(table, options.columns ?? {});
  const readable = open.length === 0 ? table.rows : [];
  const others = new Set(readable.filter((row) => isNotAnEntry(row, table, mapping)));
  const rows = readable
    .filter((row) => !others.has(row))
    .map((row) => readCells(row, table, mapping, background.now.getUTCFullYear()));
  const { conventions, questions } = settleConventions(rows, table, mapping, options, background);

  if (open.length > 0)
    questions.unshift({
      kind: 'columns',
      code: 'import_ask_columns',
      line: table.headingsLine,
      value: open.join(', '),
    });
  const garbled = options.encoding ? undefined : encodingQuestion(table);
  if (garbled) questions.unshift(garbled);
  const { entries, problems } = readEntries(
    rows,
    conventions,
    background,
    mapping.service !== null,
  );
  // Our own export leaves a missing reading empty, so its zeros were typed.
  const isOwnExport = table.headings.includes('Recorded by');
  return {
    table,
    mapping,
    conventions,
    questions,
    entries: isOwnExport ? entries : withoutBlankZeros(entries, background.readings),
    problems,
    otherRows: [...others],
  };
}
