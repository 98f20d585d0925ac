import { NO_CURRENCY } from '@kickstand/domain/logbook';

const CODES = new Set([...Intl.supportedValuesOf('currency'), NO_CURRENCY]);
const NAMES: Record<string, string> = {
  US$: 'USD',
  EURO: 'EUR',
  EUROS: 'EUR',
  REAL: 'BRL',
  REAIS: 'BRL',
  RS: 'INR',
};

interface Signs {
  /** Signs such as `R$` and `£` that name one currency to an English reader. */
  readonly wide: Map<string, string>;
  /** Signs as they are written at home, where many currencies share `$` or `kr`. */
  readonly narrow: Map<string, string[]>;
}

function signOf(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const parts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay,
  }).formatToParts(0);
  return parts.find((part) => part.type === 'currency')?.value.toUpperCase() ?? currency;
}

function collectSigns(): Signs {
  const found: Signs = { wide: new Map(), narrow: new Map() };
  for (const code of CODES) {
    const narrow = signOf(code, 'narrowSymbol');
    found.wide.set(signOf(code, 'symbol'), code);
    found.narrow.set(narrow, [...(found.narrow.get(narrow) ?? []), code]);
  }
  return found;
}

let signs: Signs | undefined;

/** The currency that a code or sign names. A shared sign means `usual` where it can. */
export function currencyNamed(label: string, usual: string): string | undefined {
  const text = label.toUpperCase().replace(/[\s.]/g, '');
  const code = /^\P{L}*([A-Z]{3})\P{L}*$/u.exec(text)?.[1];
  if (code && CODES.has(code)) return code;
  signs ??= collectSigns();
  const sharing = signs.narrow.get(text) ?? [];
  if (sharing.includes(usual)) return usual;
  return NAMES[text] ?? signs.wide.get(text) ?? (sharing.length === 1 ? sharing[0] : undefined);
}

/** `Cost (EUR)`, `Valor R$`. Only the end counts, since `All costs` is not about Albanian lek. */
export function currencyInHeading(heading: string, usual: string): string | undefined {
  const label = /[\s_([]([^\s_([)\]]+)[)\]]?$/.exec(heading)?.[1];
  return label && currencyNamed(label, usual);
}
