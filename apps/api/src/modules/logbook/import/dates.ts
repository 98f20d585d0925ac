import { FIRST_MODEL_YEAR } from '@kickstand/domain';
import type { DateOrder } from '@kickstand/domain/logbook-import';
import { plainWords } from '../words';

/** The day that a cell names under each order. An order that makes it impossible is left out. */
export type DateReadings = Partial<Record<DateOrder, string>>;

const MONTH_NAMES = [
  'january janeiro',
  'february fevereiro',
  'march marco',
  'april abril',
  'may maio',
  'june junho',
  'july julho',
  'august agosto',
  'september setembro',
  'october outubro',
  'november novembro',
  'december dezembro',
].map((names) => names.split(' '));

const LONGEST_DATE = 60;
const TIME_OF_DAY = /(?:[T\s,]|\bat\b|às)+\d{1,2}[:h]\d{2}.*$/i;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})\.?$/;
const SPREADSHEET_SERIAL = /^([34]\d{4})(?:[.,]\d+)?$/;

function isoDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** A logbook looks back, so two digits mean the latest such year that is not in the future. */
function fullYear(digits: string, thisYear: number): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return 2000 + year <= thisYear + 1 ? 2000 + year : 1900 + year;
}

function monthNamed(word: string): number {
  if (word.length < 3) return 0;
  return 1 + MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
}

/** `23 Sep 2021`, `Thursday, September 23rd, 2021`, `23-set-21`, `23 de setembro de 2021`. */
function readNamedMonth(text: string, thisYear: number): string | undefined {
  const words = plainWords(text).match(/\d+|[a-z]+/g) ?? [];
  const months = words.map(monthNamed).filter(Boolean);
  const numbers = words.filter((word) => /^\d/.test(word));
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  if (!months[0] || months.length > 1 || !day || !year || numbers.length > 2) return undefined;
  return isoDate(fullYear(year, thisYear), months[0], Number(day));
}

function readUnambiguous(text: string, thisYear: number): string | undefined {
  const parts = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (parts) return isoDate(Number(parts[1]), Number(parts[2]), Number(parts[3]));
  const serial = SPREADSHEET_SERIAL.exec(text);
  if (serial)
    return new Date(Date.UTC(1899, 11, 30 + Number(serial[1]))).toISOString().slice(0, 10);
  return readNamedMonth(text, thisYear);
}

/** The day as it is written: a time of day and its zone are dropped, never applied. */
export function readDate(cell: string, thisYear: number): DateReadings {
  if (cell.length > LONGEST_DATE) return {};
  const text = cell.replace(TIME_OF_DAY, '');
  const [, first = '', second, digits] = YEAR_LAST.exec(text) ?? [];
  if (!digits) {
    const date = readUnambiguous(text, thisYear);
    return { dayFirst: date, monthFirst: date, yearFirst: date };
  }
  const year = fullYear(digits, thisYear);
  const leadingYear = first.length === 2 && digits.length === 2 ? fullYear(first, thisYear) : 0;
  const mayLead = leadingYear >= FIRST_MODEL_YEAR && leadingYear <= thisYear;
  return {
    dayFirst: isoDate(year, Number(second), Number(first)),
    monthFirst: isoDate(year, Number(first), Number(second)),
    yearFirst: mayLead ? isoDate(leadingYear, Number(second), Number(digits)) : undefined,
  };
}

function isDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return Boolean(dayFirst ?? monthFirst);
}

/** In any year; a bare number, which might be a spreadsheet's date, does not count. */
export function looksLikeDate(cell: string): boolean {
  return /\D/.test(cell) && isDate(readDate(cell, 2100));
}

export function dependsOnOrder({ dayFirst, monthFirst }: DateReadings): boolean {
  return Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;
}

export function changesWithYearFirst({ dayFirst, yearFirst }: DateReadings): boolean {
  return Boolean(yearFirst) && yearFirst !== dayFirst;
}

/** The orders to offer: the year first only if every date could be read so. */
export function possibleOrders(dates: readonly DateReadings[]): DateOrder[] {
  const yearMayLead =
    dates.some(changesWithYearFirst) && dates.every((date) => date.yearFirst || !isDate(date));
  return yearMayLead ? ['dayFirst', 'monthFirst', 'yearFirst'] : ['dayFirst', 'monthFirst'];
}

/** Whether, in this order, the dates run oldest first or newest first. */
export function runInSequence(dates: readonly DateReadings[], order: DateOrder): boolean {
  const days = dates.flatMap((date) => date[order] ?? []);
  const sorted = days.toSorted().join();
  return sorted === days.join() || sorted === days.toReversed().join();
}

/** The order that a file's own dates prove, as 23/09 does, unless they prove both. */
export function provenOrder(dates: readonly DateReadings[]): DateOrder | undefined {
  const dayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const monthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}
