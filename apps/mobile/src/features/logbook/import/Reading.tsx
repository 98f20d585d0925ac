import type { ImportReport } from '@kickstand/contract';
import { DISTANCE_UNITS } from '@kickstand/domain';
import { NO_CURRENCY } from '@kickstand/domain/logbook';
import { DECIMAL_MARKS, IMPORT_ENCODINGS, IMPORT_FIELDS } from '@kickstand/domain/logbook-import';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportAnswers } from '../../../data/logbook';
import { joined } from '../../../i18n/joined';
import { describe } from '../../../i18n/problems';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chips } from '../../../ui/Chips';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { Input } from '../../../ui/fields/Input';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { currencyAsTyped } from '../entry-values';
import { Columns, fieldsAskedIn } from './Columns';

export interface ReadingProps {
  report: ImportReport;
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
}

const CHOICES = {
  encoding: IMPORT_ENCODINGS,
  decimalMark: DECIMAL_MARKS,
  distanceUnit: DISTANCE_UNITS,
} as const;
type Choice = keyof typeof CHOICES | 'dateOrder';
type Question = ImportReport['questions'][number];

function ChoiceChips({
  kind,
  label,
  report,
  answers,
  onAnswer,
}: ReadingProps & { kind: Choice; label: string }): ReactElement {
  const { t } = useTranslation('logbook');
  const isOpen = report.questions.some((question) => question.kind === kind);
  const found = isOpen || kind === 'encoding' ? undefined : report[kind];
  const choices = kind === 'dateOrder' ? report.dateOrders : CHOICES[kind];
  return (
    <Chips<string | null | undefined>
      layout="segments"
      label={label}
      options={choices.map((value) => ({ value, label: t(`import.answers.${value}`) }))}
      value={answers[kind] ?? found}
      onChange={(value) => onAnswer({ [kind]: value })}
    />
  );
}

function QuestionCard({
  question,
  ...reading
}: ReadingProps & { question: Question }): ReactElement {
  const { t } = useTranslation('logbook');
  const { kind, line, value } = question;
  const words = describe(question);
  return (
    <Card selected={reading.report.questions.some((open) => open.kind === kind)}>
      <Stack gap="xs">
        <Text weight="medium" heading={2}>
          {words}
        </Text>
        {kind !== 'columns' && (
          <Text preset="label" weight="regular" ink="muted">
            {t('import.example', { line, value })}
          </Text>
        )}
      </Stack>
      {kind === 'columns' ? (
        <Columns {...reading} fields={fieldsAskedIn([question, ...reading.report.questions])} />
      ) : (
        <ChoiceChips {...reading} kind={kind} label={words} />
      )}
    </Card>
  );
}

function CurrencyBox({ report, onAnswer }: ReadingProps): ReactElement {
  const { t } = useTranslation('logbook');
  const [typed, setTyped] = useState(report.currency === NO_CURRENCY ? '' : report.currency);
  const [left, setLeft] = useState(false);
  const isCode = (text: string): boolean => /^[A-Z]{3}$/.test(text);
  const change = (text: string): void => {
    const code = currencyAsTyped(text);
    setTyped(code);
    if (isCode(code) || code === '') onAnswer({ currency: code || undefined });
  };
  return (
    <Input
      mono
      label={t('field.currency')}
      hint={t('import.currencyHint')}
      error={left && typed && !isCode(typed) ? describe('currency_format') : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      value={typed}
      onChangeText={change}
      onBlur={() => setLeft(true)}
    />
  );
}

/** What was worked out without asking, in one line, with the means to overrule it. */
function Assumptions({
  asked,
  ...reading
}: ReadingProps & { asked: readonly Question[] }): ReactElement {
  const { t } = useTranslation('logbook');
  const [open, setOpen] = useState(false);
  const { mapping, currency, dateOrder, decimalMark, distanceUnit } = reading.report;
  const wasAsked = (kind: Question['kind']): boolean =>
    asked.some((question) => question.kind === kind);
  const askedFields = fieldsAskedIn([...asked, ...reading.report.questions]);
  const hasCosts = mapping.cost !== null;
  const conventions = [
    { kind: 'dateOrder', value: dateOrder },
    { kind: 'distanceUnit', value: mapping.mileage === null ? null : distanceUnit },
    { kind: 'decimalMark', value: hasCosts ? decimalMark : null },
  ] as const;
  const assumed = conventions.flatMap(({ kind, value }) =>
    value && !wasAsked(kind) ? { kind, value } : [],
  );
  const summary = assumed.map(({ value }): string => t(`import.answers.${value}`));
  if (hasCosts) summary.push(currency === NO_CURRENCY ? t('charts.noCurrency') : currency);
  return (
    <Card>
      <Inline>
        <Stack grow gap="xs">
          <Text weight="medium" heading={2}>
            {t('import.reading')}
          </Text>
          <Text preset="label" weight="regular" ink="muted">
            {joined(...summary)}
          </Text>
        </Stack>
        <Button
          variant="plain"
          label={t(open ? 'import.hide' : 'import.adjust')}
          onPress={() => setOpen(!open)}
        />
      </Inline>
      {open && (
        <Stack gap="lg">
          {assumed.map(({ kind }) => (
            <FieldFrame key={kind} label={t(`import.${kind}`)}>
              <ChoiceChips {...reading} kind={kind} label={t(`import.${kind}`)} />
            </FieldFrame>
          ))}
          {hasCosts && <CurrencyBox {...reading} />}
          <Columns
            {...reading}
            fields={IMPORT_FIELDS.filter((field) => !askedFields.includes(field))}
          />
        </Stack>
      )}
    </Card>
  );
}

/** A question stays where it was once answered, so that the answer can be seen and changed. */
export function Reading(reading: ReadingProps): ReactElement {
  const [asked, setAsked] = useState<readonly Question[]>([]);
  const { questions, columns } = reading.report;
  const fresh = questions.filter(({ kind }) => !asked.some((old) => old.kind === kind));
  if (fresh.length > 0) setAsked([...asked, ...fresh]);
  return (
    <>
      {asked.map((question) => (
        <QuestionCard key={question.kind} question={question} {...reading} />
      ))}
      {columns.length > 0 && <Assumptions asked={asked} {...reading} />}
    </>
  );
}
