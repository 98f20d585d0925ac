import { plateAsTyped } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joined } from '../../../i18n/joined';
import { describe } from '../../../i18n/problems';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { TextField } from '../../../ui/fields/TextField';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { CustomerSearch, KnownPlate } from './CustomerSearch';
import { ANOTHER, type CounterForm, chosenMotorcycle, type Picked } from './counter-values';

interface CustomerFieldsProps {
  form: CounterForm;
  unitId: string;
}

/** Who it is for, and which motorcycle: someone who is found, or else a guest who is typed in. */
export function CustomerFields({ form, unitId }: CustomerFieldsProps): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const [customer, motorcycleId, plate] = useWatch({
    control: form.control,
    name: ['customer', 'motorcycleId', 'plate'],
  });

  const pick = (picked: Picked | null, bikeId = ANOTHER): void => {
    form.setValue('customer', picked);
    form.setValue('motorcycleId', bikeId);
    form.setValue('phone', picked?.phone ?? '');
    form.clearErrors();
  };
  const phone = (
    <TextField
      optional={customer !== null}
      form={form}
      name="phone"
      label={t('rider:phone')}
      inputMode="tel"
      autoComplete="off"
    />
  );
  const bikes = (customer?.motorcycles ?? []).map(({ id, model, plate }) => ({
    value: id,
    label: joined(plate, model),
  }));
  const bike = chosenMotorcycle({ customer, motorcycleId });

  return (
    <>
      {customer ? (
        <>
          <Inline justify="space-between">
            <Text preset="title" heading={2}>
              {customer.name}
            </Text>
            <Button
              variant="plain"
              label={t('counter.changeCustomer')}
              onPress={() => pick(null)}
            />
          </Inline>
          {phone}
          <ChoiceField
            form={form}
            name="motorcycleId"
            label={t('rider:motorcycle')}
            options={[...bikes, { value: ANOTHER, label: t('counter.anotherBike') }]}
          />
          {bike?.booked && (
            <Banner tone="warning" message={describe('motorcycle_already_booked')} />
          )}
        </>
      ) : (
        <>
          <CustomerSearch unitId={unitId} onPick={pick} />
          <Text heading={2} weight="bold">
            {t('counter.newGuest')}
          </Text>
          <FieldPair>
            <TextField
              form={form}
              name="name"
              label={t('counter.name')}
              autoCapitalize="words"
              autoComplete="off"
            />
            {phone}
          </FieldPair>
        </>
      )}
      {!bike && (
        <FieldPair>
          <TextField
            form={form}
            name="model"
            label={t('rider:model')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <TextField
            mono
            form={form}
            name="plate"
            label={t('rider:plate')}
            tidy={plateAsTyped}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </FieldPair>
      )}
      {!customer && <KnownPlate unitId={unitId} plate={plate} onPick={pick} />}
    </>
  );
}
