import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

export interface Labelled {
  label: string;
  hint?: string | undefined;
  /** Says "Optional" beside the label. */
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends Labelled {
  form: { control: Control<Values>; submit?: () => void };
  name: FieldPath<Values>;
}

interface BoundField<Value> {
  value: Value | null | undefined;
  onChange(value: Value | null): void;
  onBlur(): void;
  ref: RefCallBack;
  error: string | undefined;
}

/** One field of a form, for a control that holds a `Value`. */
export function useField<Value, Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): BoundField<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}
