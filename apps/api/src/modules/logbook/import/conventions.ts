import type { DistanceUnit } from '@kickstand/domain';
import type { Reading } from '@kickstand/domain/logbook';
import type {
  ColumnMapping,
  DateOrder,
  DecimalMark,
  ImportQuestionKind,
} from '@kickstand/domain/logbook-import';
import type { Cells } from './cells';
import { currencyInHeading } from './currencies';
import { dependsOnOrder, provenOrder } from './dates';
import { dependsOnMark, type Figure, markMakingWhole, requiredMark, soleMark } from './numbers';
import { decimalMarksUsed, odometerValue, suggestsOtherUnit, unitNamedIn } from './odometer';
import type { Table } from './table';

/** Something that the file leaves open, with the first value that depends on it. */
export interface Question {
  readonly kind: ImportQuestionKind;
  readonly line: number;
  readonly value: string;
}

export interface Answers {
  readonly dateOrder?: DateOrder;
  readonly decimalMark?: DecimalMark;
  readonly distanceUnit?: DistanceUnit;
  readonly currency?: string;
}

/** What is known of the motorcycle that a file is read for. */
export interface Background {
  readonly distanceUnit: DistanceUnit;
  readonly currency: string;
  readonly readings: readonly Reading[];
  readonly serviceTypes: readonly { id: string; name: string }[];
  readonly now: Date;
}

/** How the whole file writes its values. Null where nothing in it, and no answer, says. */
export interface Conventions {
  readonly dateOrder: DateOrder | null;
  readonly decimalMark: DecimalMark | null;
  readonly distanceUnit: DistanceUnit;
  readonly currency: string;
  readonly odometerMarks: ReadonlySet<DecimalMark | undefined>;
}

function figures(rows: readonly Cells[], field: 'cost' | 'mileage'): Figure[] {
  return rows.flatMap((row) => row[field] ?? []);
}

function provenMark(rows: readonly Cells[]): DecimalMark | undefined {
  const byCosts = figures(rows, 'cost').map(requiredMark);
  if (byCosts.some(Boolean)) return soleMark(byCosts);
  return soleMark(
    figures(rows, 'mileage').map((figure) =>
      dependsOnMark(figure) ? markMakingWhole(figure) : requiredMark(figure),
    ),
  );
}

/** The first reading without a unit, when something speaks against the bike's own. */
function doubtfulReading(
  rows: readonly Cells[],
  table: Table,
  conventions: Conventions,
  known: readonly Reading[],
): Cells | undefined {
  const bare = rows.filter((row) => row.mileage?.label === '');
  const hints = [
    ...table.titles.flatMap((row) => row.cells),
    ...figures(rows, 'mileage').map(({ label }) => label),
  ];
  const otherIsNamed = [...new Set(hints)].some(
    (hint) => (unitNamedIn(hint) ?? conventions.distanceUnit) !== conventions.distanceUnit,
  );
  const values = bare.flatMap((row) => {
    const date = row.date[conventions.dateOrder ?? 'dayFirst'];
    const value = row.mileage && odometerValue(row.mileage, conventions.odometerMarks);
    return date && value ? [{ date, value }] : [];
  });
  return otherIsNamed || suggestsOtherUnit(values, conventions.distanceUnit, known)
    ? bare[0]
    : undefined;
}

/** Takes the rider's answers first, then what the file proves, and asks for the rest. */
export function settleConventions(
  rows: readonly Cells[],
  table: Table,
  mapping: ColumnMapping,
  answers: Answers,
  background: Background,
): { conventions: Conventions; questions: Question[] } {
  const heading = (field: 'cost' | 'mileage'): string => table.headings[mapping[field] ?? -1] ?? '';
  const statedUnit = answers.distanceUnit ?? unitNamedIn(heading('mileage'));
  const usualCurrency = answers.currency ?? background.currency;
  const conventions: Conventions = {
    dateOrder: answers.dateOrder ?? provenOrder(rows.map((row) => row.date)) ?? null,
    decimalMark: answers.decimalMark ?? provenMark(rows) ?? null,
    distanceUnit: statedUnit ?? background.distanceUnit,
    currency: currencyInHeading(heading('cost'), usualCurrency) ?? usualCurrency,
    odometerMarks: decimalMarksUsed(figures(rows, 'mileage')),
  };

  const questions: Question[] = [];
  const ask = (kind: ImportQuestionKind, field: 'date' | 'cost' | 'mileage', row?: Cells): void => {
    if (row) questions.push({ kind, line: row.line, value: row.text[field] });
  };
  if (!conventions.dateOrder)
    ask(
      'dateOrder',
      'date',
      rows.find((row) => dependsOnOrder(row.date)),
    );
  if (!conventions.decimalMark)
    ask(
      'decimalMark',
      'cost',
      rows.find((row) => row.cost && dependsOnMark(row.cost)),
    );
  if (!statedUnit)
    ask('distanceUnit', 'mileage', doubtfulReading(rows, table, conventions, background.readings));
  return { conventions, questions };
}
