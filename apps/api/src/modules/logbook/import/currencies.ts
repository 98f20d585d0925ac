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

const SIGN = /(?:(?<!\p{Lu})\p{Lu}{1,2}|\br)?\p{Sc}/gu;
/** Many other codes are also words: `All costs` is not about Albanian lek. */
const PLAIN_NAME = /(?<![a-z])(?:eur|usd|gbp|brl|chf|cad|aud|nzd|euros|reais)(?![a-z])/gi;
const LAST_WORD = /(?<=[\s_([])(?!real$)[\p{L}.]{1,4}(?=[)\]]?$)/iu;

/** The one currency that a text, such as a title, plainly names. */
export function currencyIn(text: string, usual: string): string | undefined {
  const labels = text.match(PLAIN_NAME) ?? text.match(SIGN) ?? [];
  const [only, other] = new Set([...new Set(labels)].map((label) => currencyNamed(label, usual)));
  return other ? undefined : only;
}

/** At a heading's end any code will do: `Cost (PLN)`. */
export function currencyInHeading(heading: string, usual: string): string | undefined {
  const last = LAST_WORD.exec(heading)?.[0];
  return (last && currencyNamed(last, usual)) ?? currencyIn(heading, usual);
}

export function withoutCurrency(heading: string): string {
  return heading
    .replace(SIGN, '')
    .replace(PLAIN_NAME, '')
    .replace(LAST_WORD, (word) => (CODES.has(word) ? '' : word));
}
