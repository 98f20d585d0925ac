import type { LogbookLine } from '@kickstand/contract';
import { currencyDecimals } from '@kickstand/domain';
import { NO_CURRENCY } from '@kickstand/domain/logbook';
import type { Format } from '../../i18n/format';

/** An imported cost may name no currency, and is then a bare number. */
export function formatCost(
  format: Format,
  { costMinor, currency }: Pick<LogbookLine, 'costMinor' | 'currency'>,
): string {
  if (costMinor === null || currency === null) return '';
  if (currency !== NO_CURRENCY) return format.money(costMinor, currency);
  const decimals = currencyDecimals(currency);
  return format.number(costMinor / 10 ** decimals, decimals);
}
