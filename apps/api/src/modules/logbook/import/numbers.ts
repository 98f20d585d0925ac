import type { DecimalMark } from '@kickstand/domain/logbook-import';

/** A figure, and whatever stands around it: `R$ 1.234,50` or `9,135 km`. */
export interface Figure {
  /** Its value under each decimal mark. A mark that makes it impossible is left out. */
  readonly values: Partial<Record<DecimalMark, number>>;
  /** True when it can only be read as having decimals. */
  readonly hasFraction: boolean;
  readonly label: string;
}

const LONGEST_FIGURE = 40;
const FIGURE =
  /^([^\d(-]*?)\s*([.,]?\d(?:[\d.,'’\s]*\d)?(?:e[+-]?\d{1,2})?)(?:[.,]-)?\s*([^\d)-]*)$/i;
// Groups of two are India's: 1,23,456.
const SHAPES: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d+))?(e[+-]?\d+)?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

function valueWith(mark: DecimalMark, digits: string): number | undefined {
  const [matched, whole = '', fraction = '0', exponent = ''] = SHAPES[mark].exec(digits) ?? [];
  if (exponent && /\D/.test(whole)) return undefined;
  return matched ? Number(`0${whole.replace(/\D/g, '')}.${fraction}${exponent}`) : undefined;
}

/** Undefined for anything but one figure that is not negative. */
export function readFigure(cell: string): Figure | undefined {
  if (cell.length > LONGEST_FIGURE) return undefined;
  const [, before = '', digits, after = ''] = FIGURE.exec(cell.normalize('NFKC')) ?? [];
  // In `Rs.500` and `km.9135` the point ends the label.
  const spaced = digits?.replace(/['’\s]/g, ' ').replace(/\p{L}$/u.test(before) ? /^\./ : /^$/, '');
  if (!spaced) return undefined;
  const values = { point: valueWith('point', spaced), comma: valueWith('comma', spaced) };
  if (values.point === undefined && values.comma === undefined) return undefined;
  const decimalMark = values.comma === undefined ? '.' : values.point === undefined && ',';
  const hasFraction = decimalMark !== false && spaced.includes(decimalMark) && !/e/i.test(spaced);
  return { values, hasFraction, label: `${before}${after}`.trim() };
}

/** Only a figure such as 1.234 or 1,234 can be read both ways. */
export function dependsOnMark({ values: { point, comma } }: Figure): boolean {
  return point !== undefined && comma !== undefined && point !== comma;
}

/** The mark under which a figure such as 9.135 is a whole number. */
export function markMakingWhole({ values: { point = 0, comma = 0 } }: Figure): DecimalMark {
  return point > comma ? 'point' : 'comma';
}

/** The only mark under which the figure can be read, if there is just one. */
export function requiredMark({ values: { point, comma } }: Figure): DecimalMark | undefined {
  if (comma === undefined) return 'point';
  return point === undefined ? 'comma' : undefined;
}

export function soleMark(marks: readonly (DecimalMark | undefined)[]): DecimalMark | undefined {
  const [only, other] = new Set(marks.filter(Boolean));
  return other ? undefined : only;
}
