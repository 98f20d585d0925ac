import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from './field';
import { Input, type InputOptions } from './Input';
import { submitOnEnter } from './submit-on-enter';

interface ParsedFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Text that cannot be read goes into the form as it is: the draft keeps it, the schema names it. */
  parse: (typed: string) => number | string;
  show?: (value: number) => string;
  /** A unit, shown after the text. */
  end?: string;
}

/** A text box whose form value is what its text means, or null while it is empty. */
export function ParsedField<Values extends FieldValues>(
  props: ParsedFieldProps<Values>,
): ReactElement {
  const { form, name, parse, show = String, ...input } = props;
  const { value, onChange, onBlur, ...field } = useField<number | string, Values>({ form, name });
  const [typed, setTyped] = useState<string>();
  const read = (text: string): number | string | null => (text.trim() ? parse(text) : null);
  const tidy = typeof value === 'number' ? show(value) : (value ?? '');
  return (
    <Input
      {...input}
      {...field}
      value={typed !== undefined && read(typed) === value ? typed : tidy}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => {
        setTyped(undefined);
        onBlur();
      }}
      onSubmitEditing={submitOnEnter(form, input)}
    />
  );
}
