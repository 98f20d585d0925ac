import { type Motorcycle, odometerSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../data/core/use-api-form';
import { useUpdateOdometer } from '../../data/motorcycles';
import { toast } from '../../platform/toast';
import { SubmitButton } from '../../ui/fields/Form';
import { MileageField } from '../../ui/fields/NumberField';
import { Sheet } from '../../ui/Sheet';
import { useMileageCheck } from '../../widgets/use-mileage-check';
import { useReadingWords } from '../../widgets/use-reading-words';

/** Opens empty with the keyboard up, so that the number and Save are all it takes. */
export function OdometerSheet({
  bike,
  onClose,
}: {
  bike: Motorcycle;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const check = useMileageCheck(bike);
  const form = useApiForm({
    schema: odometerSchema,
    defaults: {},
    // A lower reading is not asked about, since the API refuses it and says why.
    confirm: (typed) => typed.mileageKm < bike.mileageKm || check(typed),
    save: useUpdateOdometer(bike),
    onSuccess() {
      onClose();
      toast.success(t('odometer.updated'));
    },
  });
  const { lastRecorded } = useReadingWords();
  return (
    <Sheet
      title={t('odometer.update')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common:save')} />}
    >
      <MileageField
        autoFocus
        form={form}
        name="mileageKm"
        label={t('odometer.reading')}
        hint={lastRecorded(bike)}
        unit={bike.distanceUnit}
        recordedKm={bike.mileageKm}
        enterKeyHint="go"
      />
    </Sheet>
  );
}
