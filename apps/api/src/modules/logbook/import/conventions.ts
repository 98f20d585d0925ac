import { currencyDecimals, type DistanceUnit, type MessageCode } from '@kickstand/domain';
import type { Reading } from '@kickstand/domain/logbook';
import type {
  ColumnMapping,
  DateOrder,
  DecimalMark,
  ImportQuestionKind,
} from '@kickstand/domain/logbook-import';
import type { Cells } from './cells';
import { currencyIn, currencyInHeading } from './currencies';
import {
  changesWithYearFirst,
  dependsOnOrder,
  possibleOrders,
  provenOrder,
  runInSequence,
} from './dates';
import { dependsOnMark, type Figure, markMakingWhole, requiredMark, soleMark } from './numbers';
import {
  type OdometerStyle,
  odometerStyle,
  odometerValue,
  suggestsOtherUnit,
  unitNamedIn,
} from './odometer';
import type { Table } from './table';

/** Something that the file leaves open, with the first value that depends on it. */
export interface Question {
  readonly kind: ImportQuestionKind;
  readonly code: MessageCode;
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
  /** The orders that the rider can choose from. */
  readonly dateOrders: DateOrder[];
  readonly decimalMark: DecimalMark | null;
  readonly distanceUnit: DistanceUnit;
  readonly currency: string;
  readonly odometer: OdometerStyle;
}

/** As in `6000 mile service`. */
const DISTANCE = /\d[ -]?(kms?|mi|miles?|milhas)\b/i;

/** A convention as far as it is known, and what to ask if it is not. */
interface Settled<Value> {
  readonly value: Value | null;
  readonly question?: Question | undefined;
}

function ask(kind: ImportQuestionKind, field: 'date' | 'cost' | 'mileage', row: Cells): Question {
  return { kind, code: `import_ask_${kind}`, line: row.line, value: row.text[field] };
}

function figures(rows: readonly Cells[], field: 'cost' | 'mileage'): Figure[] {
  return rows.flatMap((row) => row[field] ?? []);
}

function settleDateOrder(rows: readonly Cells[], orders: readonly DateOrder[]): Settled<DateOrder> {
  const dates = rows.map((row) => row.date);
  const proven = provenOrder(dates);
  const turned = orders.includes('yearFirst') && rows.find((row) => changesWithYearFirst(row.date));
  // Most dates like 23/09/21 could start with the year. Dashes, or the rows' sequence, suggest it.
  const onlyYearFirstRuns = (): boolean =>
    runInSequence(dates, 'yearFirst') && !runInSequence(dates, proven ?? 'dayFirst');
  if (turned && (turned.text.date.includes('-') || onlyYearFirstRuns())) {
    const question = ask('dateOrder', 'date', turned);
    return { value: null, question: { ...question, code: 'import_ask_yearFirst' } };
  }
  const open = proven ? undefined : rows.find((row) => dependsOnOrder(row.date));
  return { value: proven ?? null, question: open && ask('dateOrder', 'date', open) };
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

/** Beside 54.90, a typed 1.200 is more likely 1200 than 1.20, whatever the rest of the file proves. */
function settleMark(
  rows: readonly Cells[],
  currency: string,
  odometer: OdometerStyle,
): Settled<DecimalMark> {
  const proven = provenMark(rows);
  // A program that writes readings as 40265.0 does not round its costs either.
  const allowsThousandths = currencyDecimals(currency) === 3 || odometer.decimalMarks.has(proven);
  const open = rows.find(
    ({ cost }) =>
      cost &&
      dependsOnMark(cost) &&
      !(proven && (allowsThousandths || markMakingWhole(cost) === proven)),
  );
  return open
    ? { value: null, question: ask('decimalMark', 'cost', open) }
    : { value: proven ?? null };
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
    ...table.headings,
    ...figures(rows, 'mileage').map(({ label }) => label),
    bare.map(({ text }) => DISTANCE.exec(`${text.description} ${text.notes}`)?.[1] ?? '').join(' '),
  ];
  const otherIsNamed = [...new Set(hints)].some(
    (hint) => (unitNamedIn(hint) ?? conventions.distanceUnit) !== conventions.distanceUnit,
  );
  const values = bare.flatMap((row) => {
    const date = row.date[conventions.dateOrder ?? 'dayFirst'];
    const value = row.mileage && odometerValue(row.mileage, conventions.odometer.decimalMarks);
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
  const title = table.titles.flatMap((row) => row.cells).join(' ');
  const usual = answers.currency ?? currencyIn(title, background.currency) ?? background.currency;
  const currency = currencyInHeading(heading('cost'), usual) ?? usual;
  const odometer = odometerStyle(heading('mileage'), figures(rows, 'mileage'));
  const dateOrders = possibleOrders(rows.map((row) => row.date));
  const order: Settled<DateOrder> = answers.dateOrder
    ? { value: answers.dateOrder }
    : settleDateOrder(rows, dateOrders);
  const mark: Settled<DecimalMark> = answers.decimalMark
    ? { value: answers.decimalMark }
    : settleMark(rows, currency, odometer);
  const conventions: Conventions = {
    dateOrder: order.value,
    dateOrders,
    decimalMark: mark.value,
    distanceUnit: statedUnit ?? background.distanceUnit,
    currency,
    odometer,
  };

  const questions = [order.question, mark.question].flatMap((question) => question ?? []);
  const doubtful = !statedUnit && doubtfulReading(rows, table, conventions, background.readings);
  if (doubtful) questions.push(ask('distanceUnit', 'mileage', doubtful));
  return { conventions, questions };
}
