import { plainWords } from './words';

const MASK = '•••';
const MASKS_IN_A_ROW = /•••(?: •••)+/g;

const NAME_PARTICLES = new Set('da das de del der di do dos du la le van von'.split(' '));
const ADDRESS = /@.|:\/\/|^www\.|\.(com|net|org|me)\b/i;
/** A capitalised name after "by", "Mr" and their like. */
const CREDITED =
  /(?<=\b(?:[Bb]y|[Pp]or|[Pp]el[oa]|Mrs?|Ms|Sra?|Dra?)\.? )\p{Lu}[\p{L}\p{M}]*(?: (?:d[aeo]s? )?\p{Lu}[\p{L}\p{M}]*)*/gu;

const CURRENCY =
  '(?:r|us|a|c)?\\p{Sc}|(?<!\\p{L})(?:eur|usd|gbp|brl|chf|euros?|reais|dollars?|d[oó]lares|pounds?|quid|bucks)(?!\\p{L})';
/** Digits with whatever joins them in an amount or a phone number, and a currency on either side. */
const NUMBER = new RegExp(
  `((?:${CURRENCY}) ?)?(?:\\+|\\((?=\\d+\\) ?\\d))?(\\p{Nd}+(?:(?:[ .,'/–-]|\\) ?| ?\\((?=\\d+\\) ?\\d))\\p{Nd}+)*)( ?(?:${CURRENCY}))?`,
  'giu',
);
const TYRE_SIZE = /^\d{2,3}\/\d{2,3}([ -][12]\d)?$/;
const MEASURE =
  /^ ?(kms?|mi|miles|milhas|mm|ml|l|cc|bar|psi|v|ah|months|meses|years|anos)(?!\p{L})/iu;
const LONGEST_MEASURE = 6;
const LONGEST_IN_A_PART_NAME = 4;

/** Any other number could be a price, a phone or a house, so these are all that is let through. */
function isTechnical(figure: string, before: string, after: string): boolean {
  const digits = figure.replace(/\P{Nd}/gu, '').length;
  if (digits === 1 || TYRE_SIZE.test(figure)) return true;
  if (MEASURE.test(after)) return digits <= LONGEST_MEASURE;
  const isInPartName = /(\p{Lu}|\d[Ww]-?)$/u.test(before) || /^(\p{Lu}|[wkx])/u.test(after);
  return isInPartName && figure.length === digits && digits <= LONGEST_IN_A_PART_NAME;
}

function withoutNumbers(text: string): string {
  return text.replace(NUMBER, (whole, leading, figure: string, trailing, at: number) => {
    if (leading || trailing) return MASK;
    const [before, after] = [text.slice(0, at).slice(-3), text.slice(at + whole.length)];
    return isTechnical(figure, before, after) ? whole : MASK;
  });
}

export interface Masking {
  /** Without the owner's name, or an e-mail or web address. */
  model(text: string): string;
  /** Also without anyone credited by name, or a number that is not plainly about the work. */
  description(text: string): string;
}

/** Makes what this owner typed fit for a stranger to read. */
export function maskingFor(ownerName: string): Masking {
  const names = new Set(
    plainWords(ownerName)
      .split(' ')
      .filter((word) => word.length > 1 && !NAME_PARTICLES.has(word)),
  );
  const withoutOwner = (text: string): string =>
    text
      .replace(/\S+/g, (word) => (ADDRESS.test(word) ? MASK : word))
      .replace(/[\p{L}\p{M}]+/gu, (word) => (names.has(plainWords(word)) ? MASK : word));
  return {
    model: (text) => withoutOwner(text).replace(MASKS_IN_A_ROW, MASK),
    description: (text) =>
      withoutNumbers(withoutOwner(text.replace(CREDITED, MASK))).replace(MASKS_IN_A_ROW, MASK),
  };
}
