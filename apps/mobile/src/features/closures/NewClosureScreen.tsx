import type { Unit } from '@kickstand/contract';
import { dateField, timeField } from '@kickstand/domain';
import { closureReasonField, newClosureSchema } from '@kickstand/domain/closure';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { previewClosure, useAddClosure } from '../../data/closures';
import { useApiForm } from '../../data/core/use-api-form';
import { useUnit } from '../../data/units';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { DateField } from '../../ui/fields/DateField';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextField } from '../../ui/fields/TextField';
import { TimeField } from '../../ui/fields/TimeField';
import { ToggleField } from '../../ui/fields/Toggle';
import { Screen } from '../../ui/Screen';
import { WithData } from '../../ui/WithData';
import { useMisfitReview } from '../../widgets/Misfits';
import { UnitLine } from './UnitLine';

const days = { from: dateField, to: v.nullable(dateField), reason: closureReasonField };

const formSchema = v.pipe(
  v.variant('allDay', [
    v.object({ ...days, allDay: v.literal(true) }),
    v.object({ ...days, allDay: v.literal(false), fromTime: timeField, toTime: timeField }),
  ]),
  v.transform((typed) => ({
    from: `${typed.from}T${typed.allDay ? '00:00' : typed.fromTime}`,
    to: `${typed.to ?? typed.from}T${typed.allDay ? '24:00' : typed.toTime}`,
    reason: typed.reason,
  })),
  newClosureSchema,
);

export default function NewClosureScreen({ params }: ScreenProps<'NewClosure'>): ReactElement {
  return (
    <WithData query={useUnit(params.unitId)}>{(unit) => <ClosureForm unit={unit} />}</WithData>
  );
}

function ClosureForm({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  const { review, sheet } = useMisfitReview({
    message: t('misfits.ofClosure'),
    confirmLabel: t('misfits.closeAnyway'),
  });
  const form = useApiForm({
    schema: formSchema,
    defaults: { allDay: true, to: null, reason: '' },
    draft: `closure:${unit.id}`,
    confirm: async (body) => review(await previewClosure(unit.id, body)),
    save: useAddClosure(unit.id),
    onSuccess() {
      toast.success(t('closures.added'));
      go.back();
    },
  });
  const [allDay, from] = useWatch({ control: form.control, name: ['allDay', 'from'] });
  const { today } = unit;
  return (
    <Screen footer={<SubmitButton form={form} label={t('closures.submit')} />}>
      <UnitLine unit={unit} />
      <Form form={form}>
        <ToggleField form={form} name="allDay" label={t('closures.allDay')} />
        <DateField form={form} name="from" label={t('firstDay')} today={today} min={today} />
        {!allDay && <TimeField form={form} name="fromTime" label={t('closures.closesAt')} />}
        <DateField
          optional
          form={form}
          name="to"
          label={t('lastDay')}
          hint={t('closures.lastDayHint')}
          today={today}
          min={from ?? today}
        />
        {!allDay && <TimeField form={form} name="toTime" label={t('closures.reopensAt')} />}
        <TextField
          form={form}
          name="reason"
          label={t('closures.reason')}
          hint={t('closures.reasonHint')}
          enterKeyHint="go"
        />
      </Form>
      {sheet}
    </Screen>
  );
}
