import type { Unit } from '@kickstand/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import SquareKanbanIcon from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../data/core/use-api-form';
import { previewUnitChange, useSaveUnit } from '../../data/units';
import { NEW } from '../../navigation/use-chosen';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { Screen } from '../../ui/Screen';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useMisfitReview } from '../../widgets/Misfits';
import { UnitFields } from './UnitFields';
import { type UnitFormState, unitFormSchema, unitValuesOf } from './unit-values';

interface UnitFormProps {
  /** Left out, a unit is added. */
  unit: Unit | undefined;
  /** Beside the list, where no header names the unit. */
  titled?: boolean;
  onSaved: (unit: Unit) => void;
}

export function UnitForm({ unit, titled, onSaved }: UnitFormProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { review, sheet } = useMisfitReview({
    message: t('misfits.ofChange'),
    confirmLabel: t('misfits.saveAnyway'),
  });
  const form = useApiForm({
    schema: unitFormSchema,
    defaults: unitValuesOf(unit),
    draft: `unit:${unit?.id ?? NEW}`,
    confirm: async (body) => !unit || review(await previewUnitChange(unit.id, body)),
    save: useSaveUnit(unit?.id),
    onSuccess(saved) {
      toast.success(t('common:saved'));
      onSaved(saved);
    },
  });
  return (
    <Screen footer={<SaveButton form={form} />}>
      {titled && (
        <Text preset="title" heading={2}>
          {unit?.name ?? t('units.new')}
        </Text>
      )}
      {unit && <UnitLinks unitId={unit.id} />}
      <Form form={form}>
        <UnitFields form={form} />
      </Form>
      {sheet}
    </Screen>
  );
}

/** The form is long, and a field that is refused may be out of sight. */
function SaveButton({ form }: { form: UnitFormState }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { errors } = useFormState({ control: form.control });
  const unseen = (['timezone', 'serviceTypeIds'] as const).find((field) => errors[field]);
  const error = form.error ?? (unseen && t('units.checkField', { field: t(`field.${unseen}`) }));
  return <SubmitButton form={{ ...form, error }} label={t('common:save')} />;
}

function UnitLinks({ unitId }: { unitId: string }): ReactElement {
  const { t } = useTranslation(['admin', 'staff']);
  const go = useGo();
  return (
    <Inline wrap>
      <Button
        icon={SquareKanbanIcon}
        label={t('staff:agenda.tab')}
        onPress={() => go.to('UnitAgenda', { unitId })}
      />
      <Button
        icon={CalendarOff}
        label={t('closures.title')}
        onPress={() => go.to('Closures', { unitId })}
      />
      <Button
        icon={ChartColumn}
        label={t('units.report')}
        onPress={() => go.tab('Reports', { unitId })}
      />
    </Inline>
  );
}
