import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

// What a spreadsheet would run as a formula. Leading apostrophes are matched too, so that
// `unguardCell` can tell the one that was added from those that were typed.
const FORMULA = /^'*[=+\-@＝＋－＠\t\r\n\0]/;

function guardCell(cell: CsvCell): CsvCell {
  return typeof cell === 'string' && FORMULA.test(cell) ? `'${cell}` : cell;
}

/** Gives back the text that `writeCsv` kept from being run as a formula. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** A file that is safe to open in a spreadsheet. Excel needs the byte-order mark to read UTF-8. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  return stringify(
    rows.map((row) => row.map(guardCell)),
    { bom: true, quoted_string: true, record_delimiter: 'windows' },
  );
}
