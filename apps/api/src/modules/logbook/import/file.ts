import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportEncoding,
  type ImportField,
} from '@kickstand/domain/logbook-import';
import { Problem } from '../../../http/problem';
import { isNotAnEntry, readCells } from './cells';
import { matchColumns } from './columns';
import {
  type Answers,
  type Background,
  type Conventions,
  type Question,
  settleConventions,
} from './conventions';
import { type ReadEntry, type RowProblem, readEntries } from './entries';
import { readTable, type Table } from './table';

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
  /** The lines of totals and remarks. */
  readonly otherLines: readonly number[];
}

const UNDECODED = '\uFFFD';

function encodingQuestion(table: Table): Question | undefined {
  const rows = [{ line: table.headingsLine, cells: table.headings }, ...table.rows];
  for (const { line, cells } of rows) {
    const value = cells.find((cell) => cell.includes(UNDECODED));
    if (value) return { kind: 'encoding', line, value };
  }
  return undefined;
}

function mapColumns(
  table: Table,
  chosen: Partial<ColumnMapping>,
): { mapping: ColumnMapping; open: ImportField[] } {
  const matched = matchColumns(table.headings);
  const mapping = { ...matched.mapping };
  const taken = Object.values(chosen);
  for (const field of IMPORT_FIELDS) {
    const column = chosen[field];
    if ((column ?? -1) >= table.headings.length)
      throw new Problem(400, 'import_no_such_column', { values: { column: column ?? 0 } });
    if (column !== undefined) mapping[field] = column;
    else if (taken.includes(mapping[field])) mapping[field] = null;
  }
  const missing = (['date', 'description'] as const).filter((field) => mapping[field] === null);
  const contested = matched.contested.filter((field) => chosen[field] === undefined);
  return { mapping, open: [...new Set([...missing, ...contested])] };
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
    questions.unshift({ kind: 'columns', line: table.headingsLine, value: open.join(', ') });
  const garbled = options.encoding ? undefined : encodingQuestion(table);
  if (garbled) questions.unshift(garbled);
  return {
    table,
    mapping,
    conventions,
    questions,
    ...readEntries(rows, conventions, background, mapping.service !== null),
    otherLines: [...others].map((row) => row.line),
  };
}
