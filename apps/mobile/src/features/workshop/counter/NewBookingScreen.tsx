import { MAX_PROBLEM_LENGTH, type Unit } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../data/core/use-api-form';
import { useBookAtCounter } from '../../../data/counter';
import { useUnit } from '../../../data/units';
import { describe } from '../../../i18n/problems';
import { useGo } from '../../../navigation/use-go';
import { toast } from '../../../platform/toast';
import { Banner } from '../../../ui/Banner';
import { Chips } from '../../../ui/Chips';
import { Form } from '../../../ui/fields/Form';
import { MileageField } from '../../../ui/fields/NumberField';
import { TextArea } from '../../../ui/fields/TextField';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { useIsWide } from '../../../ui/theme/index';
import { WithData } from '../../../ui/WithData';
import { useMileageCheck } from '../../../widgets/use-mileage-check';
import { useOwnUnitId } from '../use-own-unit-id';
import { BookButton } from './BookButton';
import { CustomerFields } from './CustomerFields';
import {
  blankCounterValues,
  type CounterForm,
  chosenMotorcycle,
  counterFormSchema,
} from './counter-values';
import { ServiceField, WhenFields } from './WorkFields';

export default function NewBookingScreen(): ReactElement {
  return (
    <WithData query={useUnit(useOwnUnitId())}>{(unit) => <NewBookingForm unit={unit} />}</WithData>
  );
}

function NewBookingForm({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const go = useGo();
  const wide = useIsWide();
  const form: CounterForm = useApiForm({
    schema: counterFormSchema,
    defaults: blankCounterValues,
    draft: 'counter',
    confirm: ({ mileageKm }) => mileageKm == null || checkMileage({ mileageKm }),
    save: useBookAtCounter(unit.id),
    fieldOf: { slot_taken: 'startsAt', slot_too_soon: 'startsAt', slot_not_offered: 'startsAt' },
    onSuccess({ id, protocol, localDate, warning }) {
      if (warning) toast.info(t('counter.bookedWithoutLift', { protocol }));
      else toast.success(t('counter.booked', { protocol }));
      if (wide) go.tab('Agenda', { id, ...(localDate !== unit.today && { date: localDate }) });
      else go.replace('StaffBooking', { id });
    },
  });
  const [source, customer, motorcycleId] = useWatch({
    control: form.control,
    name: ['source', 'customer', 'motorcycleId'],
  });
  const bike = chosenMotorcycle({ customer, motorcycleId });
  const checkMileage = useMileageCheck(bike?.mileageKm ? bike : undefined);
  const sources = (['phone', 'walk_in'] as const).map((value) => ({
    value,
    label: t(`source.${value}`),
  }));

  const optionalFields = (
    <>
      <MileageField
        optional
        form={form}
        name="mileageKm"
        label={t('rider:mileage')}
        unit={bike?.distanceUnit}
        recordedKm={bike?.mileageKm}
      />
      <TextArea
        optional
        form={form}
        name="problem"
        label={t('rider:problem')}
        max={MAX_PROBLEM_LENGTH}
      />
    </>
  );

  // The calendar gets a column to itself, so that the times beneath it need no scrolling.
  const hasCalendar = wide && source === 'phone';
  return (
    <Screen width="wide" footer={<BookButton form={form} unitId={unit.id} />}>
      {!unit.active && <Banner tone="warning" message={describe('unit_inactive')} />}
      <Form form={form}>
        <Stack gap="xl" style={wide && { flexDirection: 'row' }}>
          <Stack gap="lg" grow={wide}>
            <Chips
              label={t('counter.kind')}
              layout="segments"
              options={sources}
              value={source}
              onChange={(value) => form.setValue('source', value)}
            />
            <CustomerFields form={form} unitId={unit.id} />
            <ServiceField form={form} unit={unit} />
            {hasCalendar && optionalFields}
          </Stack>
          <Stack gap="lg" grow={wide}>
            <WhenFields form={form} unit={unit} />
            {!hasCalendar && optionalFields}
          </Stack>
        </Stack>
      </Form>
    </Screen>
  );
}
