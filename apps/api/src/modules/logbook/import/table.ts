import { IMPORT_MAX_ROWS } from '@kickstand/domain/logbook-import';
import { Problem } from '../../../http/problem';
import { plainWords } from '../words';
import { looksLikeDate } from './dates';
import { countKnownHeadings } from './headings';
import { type Row, splitRows } from './rows';

export interface Table {
  /** One per column; empty where the file has none. */
  readonly headings: readonly string[];
  readonly headingsLine: number;
  readonly rows: readonly Row[];
  /** What stands above the headings. */
  readonly titles: readonly Row[];
  /** Drivvo's other sections, such as Refuelling. */
  readonly sectionsLeftOut: readonly string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADINGS_WITHIN_ROWS = 30;
/** Leaves room for notes of several lines, and for the refuellings in a Drivvo file. */
const MAX_LINES = 5 * IMPORT_MAX_ROWS;
const UNIT = /^(km|mi|miles|milhas|[A-Z]{3}|[A-Z]{0,2}\p{Sc})$/u;
const SECTION = /^(?:##+\s*(\p{L}[\p{L} ]{0,29})|#\s*(\p{L}{1,30}))$/u;
const SERVICE_SECTION = /^servi(ces?|cos?|cios?)$/;

type Line = Pick<Row, 'cells'>;

const holdsDate = (row: Line): boolean => row.cells.some(looksLikeDate);

/** The index of the row of headings, or -1 in a file that starts with its entries. */
function findHeadings(rows: readonly Line[]): number {
  const top = rows.slice(0, HEADINGS_WITHIN_ROWS);
  const known = top.map((row) => (holdsDate(row) ? 0 : countKnownHeadings(row.cells)));
  const most = Math.max(...known);
  if (most >= 2) return known.indexOf(most);
  const widest = Math.max(...top.map((row) => row.cells.length));
  const first = top.findIndex(
    (row) => row.cells.length >= Math.min(widest, Math.max(2, widest - 1)),
  );
  return top[first] && holdsDate(top[first]) ? -1 : first;
}

/** Known headings count most; then how many rows are as wide as the one that heads them. */
function fitOf(delimiter: string, text: string): number {
  const lines = text.split('\n', 10 * HEADINGS_WITHIN_ROWS).filter((line) => /[^\s,;|]/.test(line));
  const rows = lines
    .slice(0, HEADINGS_WITHIN_ROWS)
    .map((line) => ({ cells: line.replaceAll('"', '').split(delimiter, 200) }));
  const head = rows[Math.max(0, findHeadings(rows))]?.cells ?? [];
  if (head.length < 2) return 0;
  const alike = rows.filter((row) => row.cells.length === head.length).length;
  return countKnownHeadings(head) * 10_000 + alike * 200 + head.length;
}

function findDelimiter(text: string): string {
  const fits = DELIMITERS.map((delimiter) => fitOf(delimiter, text));
  return DELIMITERS[fits.indexOf(Math.max(...fits))] ?? ',';
}

function sectionName({ cells: [first = '', ...rest] }: Row): string | undefined {
  const [, words, word] = SECTION.exec(first) ?? [];
  return rest.length === 0 ? (words ?? word) : undefined;
}

/** A Drivvo file holds several tables, each under a line such as `##Service`. */
function serviceSection(rows: readonly Row[]): { rows: readonly Row[]; leftOut: string[] } {
  // With entries straight under it, and no headings, such a line is only a remark.
  const names = rows.map((row, at) => {
    const name = sectionName(row);
    return name && !holdsDate(rows[at + 1] ?? row) ? name : undefined;
  });
  const start = names.findIndex((name) => name && SERVICE_SECTION.test(plainWords(name)));
  if (start < 0) {
    if (/^##\s*\p{L}+$/u.test(rows[0]?.cells.join() ?? ''))
      throw new Problem(400, 'import_no_services');
    return { rows, leftOut: [] };
  }
  const end = names.findIndex((name, index) => name && index > start);
  return {
    rows: rows.slice(start + 1, end < 0 ? undefined : end),
    leftOut: names
      .filter((name, index): name is string => Boolean(name) && index !== start)
      .slice(0, 10),
  };
}

/** Some sheets give each column's unit in a row of its own: `km`, `€`. */
function unitsUnder(rows: readonly Row[], headingsAt: number): string[] | undefined {
  const cells = rows[headingsAt + 1]?.cells.map((cell) => cell.replace(/^[([]|[)\]]$/g, ''));
  const isUnits = cells?.every((cell) => !cell || UNIT.test(cell));
  return headingsAt >= 0 && isUnits ? cells : undefined;
}

function tooLong(): Problem {
  return new Problem(413, 'import_too_long', { values: { max: IMPORT_MAX_ROWS } });
}

/** Finds the table of entries in a file's text, whatever surrounds it. */
export function readTable(fileText: string): Table {
  // Lines of nothing but delimiters are emptied, as spreadsheets save them by the thousand.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/^[,;\t| ]+$/gm, '');
  if (text.split(/\n+/, MAX_LINES).length === MAX_LINES) throw tooLong();

  const section = serviceSection(splitRows(text, findDelimiter(text)));
  const headingsAt = findHeadings(section.rows);
  const units = unitsUnder(section.rows, headingsAt);
  const rows = section.rows.slice(headingsAt + (units ? 2 : 1));
  if (rows.length === 0) throw new Problem(400, 'import_empty');
  if (rows.length > IMPORT_MAX_ROWS) throw tooLong();
  const head = section.rows[headingsAt];
  const length = head?.width ?? rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  const headings = Array.from({ length }, (_, at) => head?.cells[at] ?? '');
  return {
    headings: headings.map((heading, at) => (units?.[at] ? `${heading} (${units[at]})` : heading)),
    headingsLine: section.rows[headingsAt]?.line ?? 1,
    rows,
    titles: section.rows.slice(0, Math.max(0, headingsAt)),
    sectionsLeftOut: section.leftOut,
  };
}
