import { type BookingDetail, completionSchema, MAX_WORK_DONE_LENGTH } from '@kickstand/contract';
import { addDays, invalid, mileageField, mileageRefusal } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useBookingWrites } from '../../../data/booking-writes';
import { useApiForm } from '../../../data/core/use-api-form';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/Banner';
import { DateField } from '../../../ui/fields/DateField';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MileageField, MoneyField } from '../../../ui/fields/NumberField';
import { TextArea } from '../../../ui/fields/TextField';
import { Text } from '../../../ui/Text';
import { hasReading } from '../../../widgets/booking/BookingCard';
import { FormSheet, type JobSheetProps } from './FormSheet';

/** An interval typed in place of a reading would tell the rider that the service is due already. */
function readingAhead(booking: BookingDetail): v.GenericSchema<number> {
  return v.pipe(
    mileageField,
    v.rawCheck(({ dataset, addIssue }) => {
      const refusal = dataset.typed && mileageRefusal(dataset.value, booking);
      if (refusal) addIssue({ message: invalid(refusal.code, refusal.values) });
    }),
  );
}

export function CompleteSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const format = useFormat();
  const { booking, today } = sheet;
  const { currency } = booking.unit;
  const { changeStatus } = useBookingWrites(booking.id);
  const form = useApiForm({
    schema: v.object({ ...completionSchema.entries, nextDueKm: v.nullish(readingAhead(booking)) }),
    defaults: { workDone: '' },
    draft: `complete:${booking.id}`,
    save: (details) => changeStatus({ toStatus: 'completed', ...details }),
    onSuccess: sheet.onClose,
  });
  const approved = booking.extraWork
    .filter((work) => work.answer?.approved)
    .map((work) => format.money(work.priceMinor, work.currency));
  const distance = format.distance(booking.mileageKm, booking.distanceUnit);
  return (
    <FormSheet {...sheet} form={form}>
      {booking.extraWork.some((work) => !work.answer) && (
        <Banner tone="warning" message={t('sheet.stillUnanswered')} />
      )}
      <TextArea
        optional
        form={form}
        name="workDone"
        label={t('rider:completion.workDone')}
        max={MAX_WORK_DONE_LENGTH}
      />
      {currency ? (
        <MoneyField
          optional
          form={form}
          name="totalMinor"
          currency={currency}
          label={t('rider:completion.total')}
          hint={
            approved.length > 0
              ? t('sheet.approvedExtras', { prices: approved.join(' + ') })
              : undefined
          }
        />
      ) : null}
      <FieldPair>
        <DateField
          optional
          form={form}
          name="nextDueDate"
          label={t('sheet.nextDueDate')}
          today={today}
          min={addDays(today, 1)}
        />
        <MileageField
          optional
          form={form}
          name="nextDueKm"
          label={t('sheet.nextDueMileage')}
          hint={hasReading(booking) ? t('sheet.odometerNow', { distance }) : undefined}
          unit={booking.distanceUnit}
        />
      </FieldPair>
      <Text preset="caption" ink="muted">
        {booking.guestId ? `${t('sheet.guestNotTold')} ` : null}
        {t('sheet.final')}
      </Text>
    </FormSheet>
  );
}
