import { completionSchema, MAX_WORK_DONE_LENGTH } from '@kickstand/contract';
import { addDays } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../../data/booking-writes';
import { useApiForm } from '../../../data/core/use-api-form';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/Banner';
import { DateField } from '../../../ui/fields/DateField';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MileageField, MoneyField } from '../../../ui/fields/NumberField';
import { TextArea } from '../../../ui/fields/TextField';
import { Text } from '../../../ui/Text';
import { FormSheet, type JobSheetProps } from './FormSheet';

export function CompleteSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const format = useFormat();
  const { booking, today } = sheet;
  const { currency } = booking.unit;
  const { changeStatus } = useBookingWrites(booking.id);
  const form = useApiForm({
    schema: completionSchema,
    defaults: { workDone: '' },
    draft: `complete:${booking.id}`,
    save: (details) => changeStatus({ toStatus: 'completed', ...details }),
    onSuccess: sheet.onClose,
  });
  const approved = booking.extraWork
    .filter((work) => work.answer?.approved)
    .map((work) => format.money(work.priceMinor, work.currency));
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
          unit={booking.distanceUnit}
        />
      </FieldPair>
      <Text preset="caption" ink="muted">
        {t('sheet.final')}
      </Text>
    </FormSheet>
  );
}
