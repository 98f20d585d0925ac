import {
  currencyDecimals,
  type Message,
  type MessageCode,
  messageOf,
  toKilometres,
} from '@kickstand/domain';
import { type Entry, entrySchema } from '@kickstand/domain/logbook';
import type { ImportField } from '@kickstand/domain/logbook-import';
import * as v from 'valibot';
import type { Cells } from './cells';
import type { Background, Conventions } from './conventions';
import { currencyNamed } from './currencies';
import { odometerValue, seemsInThousands, unitNamedIn } from './odometer';
import { serviceFinder } from './services';

export interface RowProblem extends Message {
  readonly line: number;
  readonly field: ImportField | null;
  /** The cell as it stands in the file. */
  readonly value: string;
}

export interface ReadEntry extends Entry {
  readonly line: number;
}

const FIELD_OF: Record<string, ImportField> = {
  date: 'date',
  mileageKm: 'mileage',
  description: 'description',
  costMinor: 'cost',
  notes: 'notes',
};

type Refuse = (field: ImportField | null, code: MessageCode) => null;

function dateOf({ text, date }: Cells, conventions: Conventions, refuse: Refuse): string | null {
  if (!text.date) return refuse('date', 'required');
  // Until the rider has answered, either order will do to find the row's other problems.
  const { dateOrder } = conventions;
  const day = dateOrder ? date[dateOrder] : (date.dayFirst ?? date.monthFirst);
  return day ?? refuse('date', 'import_bad_date');
}

function mileageOf(
  { text, mileage }: Cells,
  conventions: Conventions,
  refuse: Refuse,
): number | null {
  if (!text.mileage) return null;
  const unit = mileage?.label ? unitNamedIn(mileage.label) : conventions.distanceUnit;
  if (!mileage || !unit) return refuse('mileage', 'import_bad_number');
  const { odometer } = conventions;
  const value = odometerValue(mileage, odometer.decimalMarks);
  if (value === undefined) return refuse('mileage', 'import_unclear_mileage');
  if (seemsInThousands(value, odometer)) return refuse('mileage', 'import_short_mileage');
  return toKilometres(value, unit);
}

function currencyOf(
  { text, cost }: Cells,
  conventions: Conventions,
  refuse: Refuse,
): string | null {
  if (!cost) return null;
  const stated = text.currency
    ? currencyNamed(text.currency, conventions.currency)
    : conventions.currency;
  if (!stated) return refuse('currency', 'import_bad_currency');
  if (!cost.label) return stated;
  const looksLikeCurrency = /^[\p{L}\p{Sc}.]{1,4}$/u.test(cost.label);
  return (
    currencyNamed(cost.label, stated) ??
    refuse('cost', looksLikeCurrency ? 'import_bad_currency' : 'import_bad_number')
  );
}

function costOf(
  { text, cost }: Cells,
  currency: string | null,
  conventions: Conventions,
  refuse: Refuse,
): number | null {
  if (text.cost && !cost) return refuse('cost', 'import_bad_number');
  if (!cost || !currency) return null;
  const { values } = cost;
  const amount = values[conventions.decimalMark ?? 'point'] ?? values.point ?? values.comma ?? 0;
  // Rounded twice, or 1.005 would be 100.49999 cents and so go down.
  return Math.round(Number((amount * 10 ** currencyDecimals(currency)).toFixed(4)));
}

/** Turns rows into entries, held to the same rules as one that is typed. */
export function readEntries(
  rows: readonly Cells[],
  conventions: Conventions,
  background: Background,
  hasServiceColumn: boolean,
): { entries: ReadEntry[]; problems: RowProblem[] } {
  const schema = entrySchema(background.now);
  const serviceNamed = serviceFinder(background.serviceTypes);
  const entries: ReadEntry[] = [];
  const problems: RowProblem[] = [];

  for (const row of rows) {
    const { line, text } = row;
    const problemsBefore = problems.length;
    const report = (field: ImportField | null, message: Message): null => {
      problems.push({ ...message, line, field, value: field ? text[field] : '' });
      return null;
    };
    const refuse: Refuse = (field, code) => report(field, { code });
    if (row.overflows) {
      refuse(null, 'import_extra_cells');
      continue;
    }
    const date = dateOf(row, conventions, refuse);
    const currency = currencyOf(row, conventions, refuse);
    const checked = v.safeParse(schema, {
      date,
      mileageKm: mileageOf(row, conventions, refuse),
      description: text.description,
      costMinor: costOf(row, currency, conventions, refuse),
      currency,
      notes: text.notes,
      serviceTypeId: serviceNamed(hasServiceColumn ? text.service : text.description),
    });
    for (const issue of checked.issues ?? []) {
      const field = FIELD_OF[v.getDotPath(issue) ?? ''] ?? null;
      if (field !== 'date' || date) report(field, messageOf(issue));
    }
    if (checked.success && problems.length === problemsBefore)
      entries.push({ ...checked.output, line });
  }
  return { entries, problems };
}
