import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DateStyle } from '../../i18n/format';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../Button';
import { type DateLimits, MonthGrid } from '../MonthGrid';
import { Sheet } from '../Sheet';
import { type FieldProps, useField } from './field';
import { PickerButton, type PickerProps } from './PickerButton';

interface DatePickerProps extends PickerProps<string>, DateLimits {
  onClear?: (() => void) | undefined;
  dateStyle?: DateStyle;
}

/** A calendar date, `YYYY-MM-DD`, chosen from a month's grid. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { value, onChange, onClear, today, min, max, dateStyle, ...frame } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const choose = (date: string | null): void => {
    setOpen(false);
    if (date) onChange(date);
    else onClear?.();
  };
  const clear = onClear && value && <Button label={t('form.clear')} onPress={() => choose(null)} />;
  return (
    <>
      <PickerButton
        {...frame}
        chosen={value ? format.date(value, dateStyle) : undefined}
        icon={CalendarDays}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={frame.label} footer={clear} onClose={() => setOpen(false)}>
          <MonthGrid {...{ today, min, max }} value={value || undefined} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

export function DateField<Values extends FieldValues>({
  form,
  name,
  ...picker
}: FieldProps<Values> & DateLimits): ReactElement {
  const { value, onChange, error } = useField<string, Values>({ form, name });
  const onClear = picker.optional ? () => onChange(null) : undefined;
  return <DatePicker {...picker} {...{ value, onChange, onClear, error }} />;
}
