import type { BookingDetail } from '@kickstand/contract';
import { mileageField } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useApiForm } from '../../data/core/use-api-form';
import { Banner } from '../../ui/Banner';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField } from '../../ui/fields/NumberField';
import { Sheet } from '../../ui/Sheet';
import { useMileageCheck } from '../../widgets/use-mileage-check';

interface MileageSheetProps {
  booking: BookingDetail;
  action: string;
  warning?: string;
  save: (reading: { mileageKm: number }) => Promise<unknown>;
  onClose: () => void;
}

export function MileageSheet({
  booking,
  action,
  warning,
  save,
  onClose,
}: MileageSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const form = useApiForm({
    schema: v.object({ mileageKm: mileageField }),
    defaults: { mileageKm: booking.mileageKm },
    confirm: useMileageCheck(booking),
    save,
    onSuccess: onClose,
  });
  return (
    <Sheet title={action} onClose={onClose} footer={<SubmitButton form={form} label={action} />}>
      <Banner tone="warning" message={warning} />
      <Form form={form}>
        <MileageField
          form={form}
          name="mileageKm"
          label={t('arrivalMileage')}
          unit={booking.distanceUnit}
          recordedKm={booking.mileageKm}
        />
      </Form>
    </Sheet>
  );
}
