import { mileageField } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useBookingWrites } from '../../../data/booking-writes';
import { useApiForm } from '../../../data/core/use-api-form';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/Banner';
import { MileageField } from '../../../ui/fields/NumberField';
import { hasReading } from '../../../widgets/booking/BookingCard';
import { useMileageCheck } from '../../../widgets/use-mileage-check';
import { FormSheet, type JobSheetProps } from './FormSheet';

interface MileageSheetProps extends JobSheetProps {
  label: string;
  warning?: string | undefined;
  save: (mileageKm: number) => Promise<void>;
}

function MileageSheet({ label, warning, save, ...sheet }: MileageSheetProps): ReactElement {
  const { booking } = sheet;
  const isKnown = hasReading(booking);
  const check = useMileageCheck(isKnown ? booking : undefined);
  const form = useApiForm({
    schema: v.object({ mileageKm: mileageField }),
    defaults: { mileageKm: isKnown ? booking.mileageKm : undefined },
    draft: `staff-mileage:${booking.id}`,
    confirm: check,
    save: ({ mileageKm }) => save(mileageKm),
    onSuccess: sheet.onClose,
  });
  return (
    <FormSheet {...sheet} form={form}>
      <Banner tone="warning" message={warning} />
      <MileageField
        form={form}
        name="mileageKm"
        label={label}
        unit={booking.distanceUnit}
        recordedKm={booking.mileageKm}
        enterKeyHint="go"
      />
    </FormSheet>
  );
}

export function StartSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const { booking, today } = sheet;
  const { changeStatus } = useBookingWrites(booking.id);
  return (
    <MileageSheet
      {...sheet}
      label={t('sheet.arrivalMileage')}
      warning={
        booking.localDate === today
          ? undefined
          : t('sheet.startOtherDay', { when: format.dateTime(booking) })
      }
      save={(mileageKm) => changeStatus({ toStatus: 'in_progress', mileageKm })}
    />
  );
}

export function CorrectMileageSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation('rider');
  const { correctMileage } = useBookingWrites(sheet.booking.id);
  return (
    <MileageSheet
      {...sheet}
      label={t('mileage')}
      save={(mileageKm) => correctMileage({ mileageKm })}
    />
  );
}
