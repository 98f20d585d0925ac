import type { Customer } from '@kickstand/contract';
import { plateAsTyped } from '@kickstand/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomers } from '../../../data/counter';
import { joined } from '../../../i18n/joined';
import { describeError } from '../../../i18n/problems';
import { Badge } from '../../../ui/Badge';
import { RowGroup } from '../../../ui/Card';
import { SearchBox } from '../../../ui/fields/SearchBox';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import type { Picked } from './counter-values';

interface CustomerSearchProps {
  unitId: string;
  onPick: (customer: Picked, motorcycleId: string | undefined) => void;
}

/** The bike whose plate was searched for, or else the first that can take a booking. */
function likeliestBike({ motorcycles }: Customer, typed: string): string | undefined {
  const bare = (plate: string): string => plateAsTyped(plate).replaceAll('-', '');
  return (
    motorcycles.find(({ plate }) => bare(plate).includes(bare(typed))) ??
    motorcycles.find(({ booked }) => !booked)
  )?.id;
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
      {!!customers?.length && !(email && isPlaceholderData) && (
        <RowGroup>
          {customers.map((customer) => (
            <Row
              key={customer.id}
              title={customer.name}
              subtitle={joined(customer.phone, ...customer.motorcycles.map(({ plate }) => plate))}
              trailing={customer.isGuest && <Badge label={t('job.guest')} />}
              onPress={() => onPick({ ...customer, email }, likeliestBike(customer, typed))}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}
