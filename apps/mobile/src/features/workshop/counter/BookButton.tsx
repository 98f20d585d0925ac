import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsLiftFree } from '../../../data/counter';
import { useSlots } from '../../../data/slots';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/Banner';
import { SubmitButton } from '../../../ui/fields/Form';
import type { DatedSlot } from '../../../widgets/SlotPicker';
import type { CounterForm } from './counter-values';

/** The service and the time take no focus and may be out of sight, so their faults show here too. */
export function BookButton({ form, unitId }: { form: CounterForm; unitId: string }): ReactElement {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [source, serviceTypeId, slot] = useWatch({
    control,
    name: ['source', 'serviceTypeId', 'startsAt'],
  });
  const fault = form.error ?? (errors.serviceTypeId && t('counter.chooseService'));
  if (source === 'walk_in') {
    return (
      <>
        {serviceTypeId ? <LiftWarning {...{ unitId, serviceTypeId }} /> : null}
        <SubmitButton form={{ ...form, error: fault }} label={t('counter.takeIn')} />
      </>
    );
  }

  const error = fault ?? errors.startsAt?.message;
  return (
    <>
      {slot && !error && !form.busy && <TimeGone {...{ unitId, serviceTypeId, slot }} />}
      <SubmitButton
        form={{ ...form, error }}
        label={slot ? t('counter.bookFor', { when: format.dateTime(slot) }) : t('counter.book')}
      />
    </>
  );
}

interface TimeGoneProps {
  unitId: string;
  serviceTypeId: string | undefined;
  slot: DatedSlot;
}

/** Someone else took it, or the service has changed to a longer one: do not promise it. */
function TimeGone({ unitId, serviceTypeId, slot }: TimeGoneProps): ReactElement | null {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const free = useSlots(unitId, { serviceTypeId, date: slot.localDate }).data;
  if (!free || free.some(({ startsAt }) => startsAt === slot.startsAt)) return null;
  return (
    <Banner tone="warning" message={t('counter.timeGone', { time: format.time(slot.localTime) })} />
  );
}

function LiftWarning({
  unitId,
  serviceTypeId,
}: {
  unitId: string;
  serviceTypeId: string;
}): ReactElement | null {
  const { t } = useTranslation('staff');
  return useIsLiftFree(unitId, serviceTypeId) === false ? (
    <Banner tone="warning" message={t('counter.noLift')} />
  ) : null;
}
