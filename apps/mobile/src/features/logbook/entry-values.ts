import type { LogbookLine } from '@kickstand/contract';
import { amountAsDecimal, type Field, parseAmount } from '@kickstand/domain';
import { type Entry, type EntryInput, entrySchema, NO_CURRENCY } from '@kickstand/domain/logbook';
import * as v from 'valibot';
import type { Format } from '../../i18n/format';

/** The cost stays text until it is saved: what 120 is in minor units depends on the currency beside it. */
export type EntryValues = Omit<Entry, 'costMinor' | 'currency'> & {
  costMinor: string;
  currency: string;
};

export function currencyAsTyped(typed: string): string {
  return typed.trim().toUpperCase();
}

export function valuesOf(entry: EntryInput, usualCurrency: string, format: Format): EntryValues {
  const {
    date,
    description,
    mileageKm = null,
    notes = null,
    serviceTypeId = null,
    costMinor = null,
  } = entry;
  const currency = entry.currency ?? usualCurrency;
  const decimalMark = format.number(0.5, 1).charAt(1);
  return {
    ...{ date, description, mileageKm, notes, serviceTypeId },
    costMinor:
      costMinor === null ? '' : amountAsDecimal(costMinor, currency).replace('.', decimalMark),
    currency: currency === NO_CURRENCY ? '' : currency,
  };
}

/** A cost needs a currency, unless it was imported without one. */
export function entryFormSchema(now: Date, saved?: LogbookLine): Field<EntryValues, Entry> {
  const whenBlank = saved?.currency === NO_CURRENCY ? NO_CURRENCY : null;
  const toInput = ({ costMinor: cost, currency, ...rest }: EntryValues): EntryInput =>
    cost.trim()
      ? { ...rest, costMinor: parseAmount(cost, currency), currency: currency || whenBlank }
      : rest;
  return v.pipe(
    v.custom<EntryValues>(() => true),
    v.transform(toInput),
    entrySchema(now),
  );
}
