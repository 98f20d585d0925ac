import { type BodyOf, MAX_MESSAGE_LENGTH, newUpdateSchema } from '@kickstand/contract';
import { dateField, invalid, timeField } from '@kickstand/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useBookingWrites } from '../../../data/booking-writes';
import { useApiForm } from '../../../data/core/use-api-form';
import { DateField } from '../../../ui/fields/DateField';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { TextArea } from '../../../ui/fields/TextField';
import { TimeField } from '../../../ui/fields/TimeField';
import { ToggleField } from '../../../ui/fields/Toggle';
import { FormSheet, type JobSheetProps } from './FormSheet';

// The time is named after the field that the API would refuse, so that its error lands beside it.
const formSchema = v.object({
  ...newUpdateSchema.entries,
  readyDate: dateField,
  expectedReady: v.nullish(timeField),
});
type Typed = v.InferOutput<typeof formSchema>;

function readyTimeOf({ readyDate, expectedReady }: Typed): string | null {
  return expectedReady ? `${readyDate}T${expectedReady}` : null;
}

/** What was left alone is not sent, since a colleague may have changed it while the sheet was open. */
function changesOf(typed: Typed, opened: Typed): BodyOf<'postUpdate'> {
  return {
    text: typed.text,
    ...(typed.waitingForParts !== opened.waitingForParts && {
      waitingForParts: typed.waitingForParts,
    }),
    ...(readyTimeOf(typed) !== readyTimeOf(opened) && { expectedReady: readyTimeOf(typed) }),
  };
}

export function UpdateSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const { booking, today } = sheet;
  const { postUpdate } = useBookingWrites(booking.id);
  const [opened] = useState<Typed>({
    text: '',
    waitingForParts: booking.waitingForParts,
    readyDate: booking.expectedReady?.localDate ?? today,
    expectedReady: booking.expectedReady?.localTime,
  });
  const hasTimeForNewDate = ({ readyDate, expectedReady }: Typed): boolean =>
    readyDate === opened.readyDate || !!expectedReady;
  const form = useApiForm({
    schema: v.pipe(
      formSchema,
      v.forward(v.check(hasTimeForNewDate, invalid('required')), ['expectedReady']),
    ),
    defaults: opened,
    draft: `update:${booking.id}`,
    save: (typed) => postUpdate(changesOf(typed, opened)),
    onSuccess: sheet.onClose,
  });
  return (
    <FormSheet {...sheet} form={form} submit={t('sheet.post')}>
      <ToggleField form={form} name="waitingForParts" label={t('rider:timeline.waiting')} />
      <FieldPair>
        <DateField
          form={form}
          name="readyDate"
          label={t('sheet.readyDate')}
          today={today}
          min={today}
        />
        <TimeField optional form={form} name="expectedReady" label={t('sheet.readyTime')} />
      </FieldPair>
      <TextArea
        optional
        form={form}
        name="text"
        label={t('sheet.message')}
        hint={t(booking.guestId ? 'sheet.guestNotTold' : 'sheet.riderReads')}
        max={MAX_MESSAGE_LENGTH}
      />
    </FormSheet>
  );
}
