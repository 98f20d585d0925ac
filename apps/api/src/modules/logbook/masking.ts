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
/** An oil's grade or kind, as in `7100 10W-40 4T`, is no part of the number before it. */
const OIL_GRADE = '\\d{1,2}[wt](?!\\p{L})';
/** Digits with whatever joins them in an amount or a phone number, and a currency on either side. */
const NUMBER = new RegExp(
  `((?:${CURRENCY}) ?)?(?:\\+|\\((?=\\d+\\) ?\\d))?(\\p{Nd}+(?:(?:[ .,'/–-]|\\) ?| ?\\((?=\\d+\\) ?\\d))(?!${OIL_GRADE})\\p{Nd}+)*)((?! (?:${CURRENCY})\\d) ?(?:${CURRENCY}))?`,
  'giu',
);
const TYRE_SIZE = /^\d{2,3}\/\d{2,3}([ -][12]\d)?$/;
const RIM_SIZE = /^(1\d|2[01])$/;
const MEASURE =
  /^(k| ?mil)?[ -]?(kms?|mi|miles?|milhas|mm|ml|l|cc|bar|psi|v|ah|months?|meses|years?|anos)(?!\p{L})/iu;
const THOUSANDS = /^ ?(k|mil|grand|thousand|hundred)(?![\p{L}\d&])/iu;
/** A service named after its mileage: `12k service`, `Revisão dos 10.000`. */
const MILESTONE = /^\d{1,3}([ .,]?000|k| mil)(?![\p{L}\d]|[ .,]\d)/iu;
const MODEL_NUMBER = /^\d{1,4}( \d{3}| (19|20)\d\d)?$/;
const PRICE_OR_PHONE_FOLLOWS = new RegExp(
  `(${CURRENCY}|(?<!\\p{L})(paid|price|costs?|asking|pre[cç]o|valor|custou?|pago|paguei|tel|call))[:. ]*$`,
  'iu',
);
/** Case matters, as many codes are also words: all, top, gel. */
const CURRENCY_LETTERS = new Set([
  ...Intl.supportedValuesOf('currency'),
  ...'Rs Rp Kr kr Kč Kz Ft zł'.split(' '),
]);
const CONTEXT_LENGTH = 16;
const LONGEST_MEASURE = 6;
const LONGEST_IN_A_PART_NAME = 4;

type NumberTest = (figure: string, before: string, after: string) => boolean;

const isPriceOrPhone: NumberTest = (_figure, before, after) => {
  const neighbours = [/(\p{L}+) ?$/u.exec(before), /^ ?(\p{L}+)/u.exec(after)];
  const namesCurrency = neighbours.some((word) => CURRENCY_LETTERS.has(word?.[1] ?? ''));
  return PRICE_OR_PHONE_FOLLOWS.test(before) || (namesCurrency && !MEASURE.test(after));
};

/** R2500, RM250 and 80E are rand, ringgit and euros. R17 is a rim, and R1250GS a motorcycle. */
const isLetteredPrice: NumberTest = (figure, before, after) =>
  /\bRM?$/.test(before)
    ? !RIM_SIZE.test(figure) && !/^\p{Lu}/u.test(after)
    : /^E\b/.test(after) && !/\p{L}$/u.test(before);

/** Any other number could be a price, a phone or a house, so these are all that is let through. */
const isTechnical: NumberTest = (figure, before, after) => {
  const digits = figure.replace(/\P{Nd}/gu, '').length;
  if (MEASURE.test(after)) return digits <= LONGEST_MEASURE;
  const namesAService = /revis[aã]o dos $/i.test(before) || /^k? service/i.test(after);
  if (namesAService && digits <= LONGEST_MEASURE && MILESTONE.test(figure + after)) return true;
  if (THOUSANDS.test(after)) return false;
  if (digits === 1 || TYRE_SIZE.test(figure)) return true;
  if (isLetteredPrice(figure, before, after)) return false;
  const isInPartName = /(\p{Lu}|\d[Ww]-?)$/u.test(before) || /^(\p{Lu}|[wx])/u.test(after);
  return isInPartName && figure.length === digits && digits <= LONGEST_IN_A_PART_NAME;
};

const isModelNumber: NumberTest = (figure, _before, after) =>
  MODEL_NUMBER.test(figure) && !THOUSANDS.test(after);

function withoutNumbers(text: string, isHarmless: NumberTest): string {
  return text.replace(NUMBER, (whole, leading, figure: string, trailing, at: number) => {
    const before = text.slice(Math.max(0, at - CONTEXT_LENGTH), at);
    const after = text.slice(at + whole.length);
    if (leading || trailing || isPriceOrPhone(figure, before, after)) return MASK;
    return isHarmless(figure, before, after) ? whole : MASK;
  });
}

/** Each takes out names, and e-mail and web addresses. */
export interface Masking {
  /** Keeps the short numbers that models are named by. */
  model(text: string): string;
  /** Keeps only numbers that are plainly about the work. */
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
  const keeping = (isHarmless: NumberTest) => (text: string) => {
    const nameless = withoutOwner(text.replace(CREDITED, MASK));
    return withoutNumbers(nameless, isHarmless).replace(MASKS_IN_A_ROW, MASK);
  };
  return { model: keeping(isModelNumber), description: keeping(isTechnical) };
}
