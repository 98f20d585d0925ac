import * as v from 'valibot';
import type { Field } from './fields';
import { invalid } from './message';

// An amount is a whole number of its currency's smallest unit, so sums are exact.

export const MAX_AMOUNT_MINOR = 999_999_999_999;

export const amountField: Field<number> = v.pipe(
  v.number(invalid('money_format')),
  v.integer(invalid('money_format')),
  v.minValue(0, invalid('money_format')),
  v.maxValue(MAX_AMOUNT_MINOR, invalid('money_format')),
);

export const currencyField: Field<string> = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{3}$/, invalid('currency_format')),
);

// ISO 4217. Not asked of Intl, whose answers differ between devices and so would change amounts.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

const CURRENCY_SIGN = /^([A-Z]{0,2}\p{Sc}|[A-Z]{3})|(\p{Sc}|[A-Z]{3})$/u;

/**
 * Reads `1234.5`, `1,234.50` and `1.234,50` alike, in minor units; anything else is NaN.
 * A last mark with more digits after it than the currency has decimals groups thousands.
 */
export function parseAmount(typed: string, currency: string): number {
  const decimals = currencyDecimals(currency);
  const bare = typed.replace(/\s/g, '').replace(CURRENCY_SIGN, '');
  const split = /^(.*)([.,])(\d*)$/.exec(bare);
  const [, whole = '', mark = '', fraction = ''] =
    split && (split[3]?.length ?? 0) <= decimals ? split : ['', bare];
  const isGrouped = /^(\d*|[1-9]\d{0,2}([.,])\d{3}(\2\d{3})*)$/.test(whole);
  if (!isGrouped || !/\d/.test(bare) || (mark && whole.includes(mark))) return Number.NaN;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
}

/** `13925` euro cents as `139.25`, without passing through a float. */
export function amountAsDecimal(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  const digits = String(minor).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
