import type { LogbookLine, LogbookSummary } from '@kickstand/contract';
import { FIRST_MODEL_YEAR } from '@kickstand/domain';
import { MAX_NOTES_LENGTH } from '@kickstand/domain/logbook';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/core/clock';
import { useApiForm } from '../../data/core/use-api-form';
import { useLogbookWrites } from '../../data/logbook';
import { deviceDate } from '../../i18n/calendar';
import { useFormat } from '../../i18n/use-format';
import { useGo } from '../../navigation/use-go';
import { deviceSettings } from '../../platform/device';
import { randomId } from '../../platform/random-id';
import { toast } from '../../platform/toast';
import { DateField } from '../../ui/fields/DateField';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField } from '../../ui/fields/NumberField';
import { SelectField } from '../../ui/fields/SelectField';
import { TextArea, TextField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { Inline, Stack } from '../../ui/Stack';
import { useTextWidth } from '../../ui/theme';
import { useMileageCheck } from '../../widgets/use-mileage-check';
import { currencyAsTyped, entryFormSchema, valuesOf } from './entry-values';
import { useMileageCorrection } from './use-mileage-correction';

interface EntryFormProps {
  motorcycleId: string;
  summary: LogbookSummary;
  /** The entry to change. Without one, the form adds an entry. */
  entry?: LogbookLine;
  /** The service that a new entry starts out as. */
  serviceTypeId?: string | undefined;
  children?: ReactNode;
}

export function EntryForm(props: EntryFormProps): ReactElement {
  const { motorcycleId, summary, entry, serviceTypeId, children } = props;
  const { motorcycle: bike, services } = summary;
  const { t } = useTranslation(['logbook', 'common']);
  const go = useGo();
  const now = useNow();
  const today = deviceDate(now);
  const writes = useLogbookWrites(motorcycleId);
  // A key that outlived this form could make the next entry replace one whose reply was lost.
  const [idempotencyKey] = useState(randomId);
  const check = useMileageCheck(bike);
  const offerCorrection = useMileageCorrection(motorcycleId, summary);
  const preset = services.find((service) => service.serviceTypeId === serviceTypeId);
  const start = entry ?? {
    date: today,
    description: preset?.serviceName ?? '',
    serviceTypeId: preset?.serviceTypeId,
  };
  const form = useApiForm({
    schema: entryFormSchema(now, entry),
    defaults: valuesOf(start, summary.currency ?? deviceSettings().currency ?? '', useFormat()),
    draft: `entry:${motorcycleId}:${entry?.id ?? serviceTypeId ?? 'new'}`,
    // A lower reading is just an older one. A higher one raises the motorcycle's own.
    confirm: ({ mileageKm }) => check({ mileageKm: Math.max(mileageKm ?? 0, bike.mileageKm) }),
    async save(body) {
      if (!entry) return writes.add(body, idempotencyKey);
      await offerCorrection(entry.mileageKm, body.mileageKm);
      return writes.replace(entry.id, body);
    },
    onSuccess() {
      toast.success(t('common:saved'));
      go.back();
    },
  });
  const flexBasis = useTextWidth(88);
  const serviceOptions = [
    { value: null, label: t('entry.noService') },
    ...services.map((service) => ({ value: service.serviceTypeId, label: service.serviceName })),
  ];
  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Form form={form}>
        <TextField
          form={form}
          name="description"
          label={t('field.description')}
          hint={t('entry.workHint')}
        />
        <DateField
          form={form}
          name="date"
          label={t('field.date')}
          today={today}
          min={`${FIRST_MODEL_YEAR}-01-01`}
          max={today}
        />
        <MileageField
          optional
          form={form}
          name="mileageKm"
          label={t('field.mileage')}
          unit={bike.distanceUnit}
          recordedKm={entry?.mileageKm ?? bike.mileageKm}
        />
        <SelectField
          form={form}
          name="serviceTypeId"
          label={t('field.service')}
          hint={t('entry.serviceHint')}
          options={serviceOptions}
        />
        <Inline wrap gap="md" align="flex-start">
          <Stack style={{ flexGrow: 2, flexBasis }}>
            <TextField
              optional
              form={form}
              name="costMinor"
              label={t('field.cost')}
              inputMode="decimal"
            />
          </Stack>
          <Stack style={{ flexGrow: 1, flexBasis }}>
            <TextField
              mono
              form={form}
              name="currency"
              label={t('field.currency')}
              tidy={currencyAsTyped}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Stack>
        </Inline>
        <TextArea
          optional
          form={form}
          name="notes"
          label={t('field.notes')}
          hint={t('entry.notesHint')}
          max={MAX_NOTES_LENGTH}
        />
      </Form>
      {children}
    </Screen>
  );
}
