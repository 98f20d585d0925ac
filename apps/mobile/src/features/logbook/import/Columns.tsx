import type { ImportReport } from '@kickstand/contract';
import { IMPORT_FIELDS, type ImportField } from '@kickstand/domain/logbook-import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../ui/fields/SelectField';
import { Stack } from '../../../ui/Stack';
import type { ReadingProps } from './Reading';

const LEFT_OUT = -1;

/** The fields whose column these questions ask for. */
export function fieldsAskedIn(questions: ImportReport['questions']): ImportField[] {
  const names = questions.flatMap(({ kind, value }) =>
    kind === 'columns' ? value.split(', ') : [],
  );
  return IMPORT_FIELDS.filter((field) => names.includes(field));
}

/** Which of the file's columns holds each of these fields. */
export function Columns({
  fields,
  report,
  answers,
  onAnswer,
}: ReadingProps & { fields: readonly ImportField[] }): ReactElement {
  const { t } = useTranslation('logbook');
  const unsettled = fieldsAskedIn(report.questions);
  const columns = report.columns.map(({ heading, example }, value) => ({
    value,
    label: heading || t('import.column', { number: value + 1 }),
    detail: example,
  }));
  return (
    <Stack>
      {fields.map((field) => {
        const option = `${field}Column` as const;
        const isOpen = unsettled.includes(field);
        const isRequired = field === 'date' || field === 'description';
        return (
          <Select
            key={field}
            label={t('import.columnFor', { field: t(`field.${field}`) })}
            options={
              isRequired ? columns : [...columns, { value: LEFT_OUT, label: t('import.noColumn') }]
            }
            value={answers[option] ?? (isOpen ? undefined : (report.mapping[field] ?? LEFT_OUT))}
            onChange={(column) => onAnswer({ [option]: column })}
          />
        );
      })}
    </Stack>
  );
}
