import {
  amountAsDecimal,
  type DistanceUnit,
  fromKilometres,
  MAX_MILEAGE_KM,
  MAX_MILEAGE_MILES,
  parseAmount,
  parseMileage,
  readingInKm,
} from '@kickstand/domain';
import { type ReactElement, useLayoutEffect } from 'react';
import { type FieldValues, get, useFormState } from 'react-hook-form';
import { describe } from '../../i18n/problems';
import { useFormat } from '../../i18n/use-format';
import type { FieldProps } from './field';
import type { InputOptions } from './Input';
import { ParsedField } from './ParsedField';

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> & InputOptions;

function orAsTyped(parse: (typed: string) => number): (typed: string) => number | string {
  return (typed) => {
    const number = parse(typed);
    return Number.isFinite(number) ? number : typed;
  };
}

/** A whole number, such as a year or a count of minutes. */
export function NumberField<Values extends FieldValues>(
  props: NumberFieldProps<Values> & { end?: string },
): ReactElement {
  return <ParsedField inputMode="numeric" {...props} parse={orAsTyped(parseMileage)} />;
}

/** Typed and shown in `unit`; the form holds kilometres. */
export function MileageField<Values extends FieldValues>({
  unit = 'km',
  recordedKm,
  ...props
}: NumberFieldProps<Values> & { unit?: DistanceUnit; recordedKm?: number }): ReactElement {
  const {
    form: { control },
    name,
  } = props;
  const error: unknown = get(useFormState({ control, name }).errors, `${name}.message`);
  // The schema sees only kilometres, so it words its range in them.
  useLayoutEffect(() => {
    if (
      unit === 'km' ||
      error !== describe({ code: 'mileage_range', values: { max: MAX_MILEAGE_KM } })
    )
      return;
    const message = describe({ code: 'mileage_range_miles', values: { max: MAX_MILEAGE_MILES } });
    control.setError(name, { type: 'schema', message });
  });
  return (
    <ParsedField
      inputMode="numeric"
      {...props}
      end={unit}
      parse={orAsTyped((typed) => readingInKm(parseMileage(typed), unit, recordedKm))}
      show={(km) => String(fromKilometres(km, unit))}
    />
  );
}

/** The form holds minor units. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: NumberFieldProps<Values> & { currency: string }): ReactElement {
  const decimalMark = useFormat().number(0.5, 1).charAt(1);
  return (
    <ParsedField
      inputMode="decimal"
      {...props}
      end={currency}
      parse={orAsTyped((typed) => parseAmount(typed, currency))}
      show={(minor) => amountAsDecimal(minor, currency).replace('.', decimalMark)}
    />
  );
}
