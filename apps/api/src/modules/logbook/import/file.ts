import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { ColumnMapping, ImportEncoding } from '@kickstand/domain/logbook-import';
import { Problem } from '../../../http/problem';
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

const UNREAD: Table = { headings: [], headingsLine: 1, rows: [], titles: [], sectionsLeftOut: [] };

const isGarbled = (text: string): boolean => text.includes('\uFFFD');

function encodingQuestion(text: string): Question | undefined {
  const lines = text.split(/\r\n?|\n/);
  const at = lines.findIndex(isGarbled);
  const value = lines[at]?.split(/[,;\t|"]/).find(isGarbled);
  return value ? { kind: 'encoding', code: 'import_ask_encoding', line: at + 1, value } : undefined;
}

/** Reads a rider's CSV file. While it has questions, its entries are only provisional. */
export function readLogbookFile(
  bytes: Uint8Array,
  options: ImportOptions,
  background: Background,
): LogbookFile {
  const text = legacyHookDecode(bytes, options.encoding ?? 'utf-8');
  if (text.includes('\0')) throw new Problem(400, 'import_not_csv');
  const garbled = options.encoding ? undefined : encodingQuestion(text);
  // A lost sign may be a currency or part of a heading, so garbled text proves nothing.
  const table = garbled ? UNREAD : readTable(text);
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
    questions: garbled ? [garbled] : questions,
    entries: isOwnExport ? entries : withoutBlankZeros(entries, background.readings),
    problems,
    otherRows: [...others],
  };
}
