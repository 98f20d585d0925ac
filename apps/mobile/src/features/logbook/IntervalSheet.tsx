import { intervalOverrideSchema, type Motorcycle, type ServicePlan } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../data/core/use-api-form';
import { useWrite } from '../../data/core/use-write';
import { useLogbookWrites } from '../../data/logbook';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/fields/Form';
import { MileageField, NumberField } from '../../ui/fields/NumberField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface IntervalSheetProps {
  bike: Motorcycle;
  plan: ServicePlan;
  onClose: () => void;
}

export function IntervalSheet({ bike, plan, onClose }: IntervalSheetProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const { serviceTypeId, intervalKm, intervalMonths } = plan;
  const writes = useLogbookWrites(bike.id);
  const reset = useWrite(() => writes.resetInterval(serviceTypeId), { onSuccess: onClose });
  const form = useApiForm({
    schema: intervalOverrideSchema,
    defaults: { intervalKm, intervalMonths },
    save: (body) => writes.overrideInterval(serviceTypeId, body),
    onSuccess: onClose,
  });
  const footer = (
    <>
      <SubmitButton form={form} label={t('common:save')} />
      {plan.overridden && (
        <Button
          needsConnection
          variant="plain"
          label={t('interval.reset')}
          busy={reset.busy}
          onPress={reset.run}
        />
      )}
    </>
  );
  return (
    <Sheet title={plan.serviceName} onClose={onClose} footer={footer}>
      <Text ink="muted">{t('interval.hint')}</Text>
      <MileageField
        optional
        form={form}
        name="intervalKm"
        label={t('interval.distance')}
        unit={bike.distanceUnit}
        recordedKm={intervalKm ?? undefined}
      />
      <NumberField optional form={form} name="intervalMonths" label={t('interval.time')} />
    </Sheet>
  );
}
