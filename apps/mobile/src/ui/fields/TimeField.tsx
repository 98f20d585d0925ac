import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './field';
import type { InputOptions } from './Input';
import { ParsedField } from './ParsedField';
import { parseTime } from './parse-time';

/** `HH:MM`. Digits alone will do, since a phone's number pad has no colon. */
export function TimeField<Values extends FieldValues>(
  props: FieldProps<Values> & InputOptions,
): ReactElement {
  return <ParsedField inputMode="numeric" placeholder="HH:MM" {...props} parse={parseTime} />;
}
