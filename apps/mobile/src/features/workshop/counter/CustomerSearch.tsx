import type { Customer } from '@kickstand/contract';
import { plateAsTyped, plateField } from '@kickstand/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useCustomers } from '../../../data/counter';
import { joined } from '../../../i18n/joined';
import { describeError } from '../../../i18n/problems';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { RowGroup } from '../../../ui/Card';
import { SearchBox } from '../../../ui/fields/SearchBox';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import type { Picked } from './counter-values';

interface CustomerSearchProps {
  unitId: string;
  onPick: (customer: Picked, motorcycleId: string | undefined) => void;
}

const bare = (plate: string): string => plateAsTyped(plate).replaceAll('-', '');

/** The bike whose plate was searched for, or else the first, preferring one with no booking. */
function likeliestBike({ motorcycles }: Customer, typed: string): string | undefined {
  return (
    motorcycles.find(({ plate }) => bare(plate).includes(bare(typed))) ??
    motorcycles.find(({ booked }) => !booked) ??
    motorcycles[0]
  )?.id;
}

function CustomerRows({
  customers,
  onPress,
}: {
  customers: Customer[];
  onPress: (customer: Customer) => void;
}): ReactElement | null {
  const { t } = useTranslation('staff');
  if (customers.length === 0) return null;
  return (
    <RowGroup>
      {customers.map((customer) => (
        <Row
          key={customer.id}
          title={customer.name}
          subtitle={joined(customer.phone, ...customer.motorcycles.map(({ plate }) => plate))}
          trailing={customer.isGuest && <Badge label={t('job.guest')} />}
          onPress={() => onPress(customer)}
        />
      ))}
    </RowGroup>
  );
}

export function CustomerSearch({ unitId, onPick }: CustomerSearchProps): ReactElement {
  const { t } = useTranslation('staff');
  const [typed, setTyped] = useState('');
  const { data: customers, error, isPlaceholderData } = useCustomers(unitId, typed);
  const email = typed.includes('@') ? typed.trim() : undefined;
  return (
    <Stack gap="sm">
      <SearchBox
        autoFocus
        label={t('counter.find')}
        hint={t(customers?.length === 0 ? 'counter.nobodyFound' : 'counter.findHint')}
        error={error ? describeError(error) : undefined}
        value={typed}
        onChangeText={setTyped}
      />
      <CustomerRows
        customers={email && isPlaceholderData ? [] : (customers ?? [])}
        onPress={(customer) => onPick({ ...customer, email }, likeliestBike(customer, typed))}
      />
    </Stack>
  );
}

/** Stops a known motorcycle being entered as a stranger's, unless it really has changed hands. */
export function KnownPlate({
  unitId,
  plate,
  onPick,
}: CustomerSearchProps & { plate: string }): ReactElement | null {
  const { t } = useTranslation('staff');
  const keepers = useCustomers(unitId, v.is(plateField, plate) ? plate : '').data?.filter(
    ({ motorcycles }) => motorcycles.some((bike) => bare(bike.plate) === bare(plate)),
  );
  if (!keepers?.length) return null;
  return (
    <Stack gap="sm">
      <Banner tone="warning" message={t('counter.knownPlate')} />
      <CustomerRows
        customers={keepers}
        onPress={(customer) => onPick(customer, likeliestBike(customer, plate))}
      />
    </Stack>
  );
}
