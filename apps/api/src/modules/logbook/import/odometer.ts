import { type DistanceUnit, toKilometres } from '@kickstand/domain';
import type { Reading } from '@kickstand/domain/logbook';
import type { DecimalMark } from '@kickstand/domain/logbook-import';
import { plainWords } from '../words';
import { dependsOnMark, type Figure, markMakingWhole, requiredMark } from './numbers';

const UNIT_WORDS: Record<DistanceUnit, RegExp> = {
  km: /\b(kms?|kilomet(re|er)s?|quilometros?)\b/,
  mi: /\b(mi|miles?|milhas?)\b/,
};

export function unitNamedIn(text: string): DistanceUnit | undefined {
  const words = plainWords(text);
  const [km, mi] = [UNIT_WORDS.km.test(words), UNIT_WORDS.mi.test(words)];
  if (km === mi) return undefined;
  return km ? 'km' : 'mi';
}

/** How a column writes its readings. */
export interface OdometerStyle {
  /** The marks that it uses for tenths, as Drivvo's 40265.0 does. */
  readonly decimalMarks: ReadonlySet<DecimalMark | undefined>;
  /** Some reading has decimals and is too large to be a count of thousands. */
  readonly showsTenths: boolean;
  readonly headedThousands: boolean;
}

const THOUSANDS = /\b(x?1?000s?|mil|milhares|thousands?)(\b|km)/;
/** Few motorcycles pass 300,000 km. */
const MOST_THOUSANDS = 300;

export function odometerStyle(heading: string, column: readonly Figure[]): OdometerStyle {
  const fractions = column.filter((figure) => figure.hasFraction);
  return {
    decimalMarks: new Set(fractions.map(requiredMark)),
    showsTenths: fractions.some(
      ({ values }) => (values.point ?? values.comma ?? 0) > MOST_THOUSANDS,
    ),
    headedThousands: THOUSANDS.test(plainWords(heading)),
  };
}

/** 12.3 is what a spreadsheet makes of 12.300, and how some riders write it. */
export function seemsInThousands(value: number, style: OdometerStyle): boolean {
  if (value === 0 || value > MOST_THOUSANDS) return false;
  return style.headedThousands || !(Number.isInteger(value) || style.showsTenths);
}

/**
 * No odometer counts thousandths, so 9.135 is 9135. Undefined where other readings use that same
 * mark for decimals: a spreadsheet may then have turned 12.300 into 12.3.
 */
export function odometerValue(
  figure: Figure,
  decimalMarks: ReadonlySet<DecimalMark | undefined>,
): number | undefined {
  if (!dependsOnMark(figure)) return figure.values.point ?? figure.values.comma;
  const mark = markMakingWhole(figure);
  return decimalMarks.has(mark === 'point' ? 'comma' : 'point') ? undefined : figure.values[mark];
}

export interface BareReading {
  readonly date: string;
  readonly value: number;
}

/** Whether an odometer that only goes up could have shown these values as well as `known`. */
function fits(
  values: readonly BareReading[],
  unit: DistanceUnit,
  known: readonly Reading[],
): boolean {
  return values.every(({ date, value }) => {
    const km = toKilometres(value, unit);
    return known.every(
      (other) =>
        other.date === date ||
        (other.date < date ? other.mileageKm <= km + 1 : other.mileageKm >= km - 1),
    );
  });
}

/** True when values without a unit contradict the bike's readings in its unit but not in the other. */
export function suggestsOtherUnit(
  values: readonly BareReading[],
  unit: DistanceUnit,
  known: readonly Reading[],
): boolean {
  return !fits(values, unit, known) && fits(values, unit === 'km' ? 'mi' : 'km', known);
}
