import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../Chips';
import { StarsInput } from '../Stars';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './field';

interface ChoiceFieldProps<Value, Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  layout?: 'wrap' | 'segments';
}

export function ChoiceField<Value, Values extends FieldValues>(
  props: ChoiceFieldProps<Value, Values>,
): ReactElement {
  const { form, name, options, layout, ...frame } = props;
  const { value, onChange, error } = useField<Value, Values>({ form, name });
  return (
    <FieldFrame {...frame} error={error}>
      <Chips label={frame.label} value={value as Value} {...{ options, layout, onChange }} />
    </FieldFrame>
  );
}

export function StarsField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { form, name, ...frame } = props;
  const { value, onChange, error } = useField<number, Values>({ form, name });
  return (
    <FieldFrame {...frame} error={error}>
      <StarsInput label={frame.label} value={value ?? undefined} onChange={onChange} />
    </FieldFrame>
  );
}
