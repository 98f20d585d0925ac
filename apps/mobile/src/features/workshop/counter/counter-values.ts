import { type BodyOf, type Customer, counterBookingSchema } from '@kickstand/contract';
import { invalid, messageOf } from '@kickstand/domain';
import * as v from 'valibot';
import type { ApiForm } from '../../../data/core/use-api-form';
import type { DatedSlot } from '../../../widgets/SlotPicker';

/** A customer who was picked, with the address that they were found by, if they were. */
export type Picked = Customer & { email?: string };

/** Stands for a motorcycle that is not yet in the customer's garage. */
export const ANOTHER = 'another';

export interface CounterValues {
  source: 'phone' | 'walk_in';
  customer: Picked | null;
  name: string;
  phone: string;
  motorcycleId: string;
  model: string;
  plate: string;
  serviceTypeId?: string;
  mileageKm: number | null;
  problem: string;
  /** The whole slot, under the name of the field that the API would refuse. */
  startsAt: DatedSlot | null;
  startNow: boolean;
}

export type CounterForm = ApiForm<CounterValues>;

export const blankCounterValues: CounterValues = {
  source: 'phone',
  customer: null,
  name: '',
  phone: '',
  motorcycleId: ANOTHER,
  model: '',
  plate: '',
  mileageKm: null,
  problem: '',
  startsAt: null,
  startNow: true,
};

export function chosenMotorcycle({
  customer,
  motorcycleId,
}: Pick<CounterValues, 'customer' | 'motorcycleId'>): Customer['motorcycles'][number] | undefined {
  return customer?.motorcycles.find(({ id }) => id === motorcycleId);
}

/** Leaves out the fields that the choices made have hidden. */
function toRequest(values: CounterValues): BodyOf<'bookAtCounter'> {
  const { source, customer, name, phone, motorcycleId, model, plate, mileageKm, problem } = values;
  return {
    ...{ source, phone, mileageKm, problem },
    ...(customer ? { customerId: customer.id, email: customer.email } : { name }),
    ...(chosenMotorcycle(values) ? { motorcycleId } : { model, plate }),
    ...(source === 'phone'
      ? { startsAt: values.startsAt?.startsAt }
      : { startNow: values.startNow }),
    serviceTypeId: values.serviceTypeId as string,
  };
}

/** Checked by the API's own schema, and given back as the request rather than as what that makes of it. */
export const counterFormSchema = v.pipe(
  v.custom<CounterValues>(() => true),
  v.transform(toRequest),
  v.rawCheck(({ dataset, addIssue }) => {
    const { issues = [] } = v.safeParse(counterBookingSchema, dataset.value);
    for (const issue of issues) {
      const { code, values } = messageOf(issue);
      addIssue({ message: invalid(code, values), path: issue.path });
    }
  }),
);
