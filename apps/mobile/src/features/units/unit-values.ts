import { newUnitSchema, type Unit } from '@kickstand/contract';
import {
  invalid,
  type TimeRange,
  timeField,
  timeRangeField,
  WEEKDAYS,
  type Weekday,
} from '@kickstand/domain';
import * as v from 'valibot';
import type { ApiForm } from '../../data/core/use-api-form';
import { placeOfDevice } from './zones';

// The form holds each weekday as one record, so a day that is switched off keeps its times.

const times = v.pipe(
  v.object({ from: timeField, to: timeField }),
  v.forward(
    v.partialCheck(
      [['from'], ['to']],
      ({ from, to }) => v.is(timeRangeField, [from, to]),
      invalid('closes_before_opening'),
    ),
    ['to'],
  ),
  v.transform(({ from, to }): TimeRange => [from, to]),
);

const day = v.variant('open', [
  v.object({ open: v.literal(true), hours: times, breaks: v.array(times) }),
  v.object({ open: v.literal(false) }),
]);

function eachDay<Value>(of: (day: Weekday) => Value): Record<Weekday, Value> {
  return Object.fromEntries(WEEKDAYS.map((name) => [name, of(name)])) as Record<Weekday, Value>;
}

const { hours: _hours, breaks: _breaks, currency, ...plain } = newUnitSchema.entries;

const schema = v.pipe(
  v.object({
    ...plain,
    currency: v.pipe(
      v.string(),
      v.transform((typed) => typed.trim() || null),
      v.nullable(currency.wrapped),
    ),
    days: v.object(eachDay(() => day)),
  }),
  v.transform(({ days, ...unit }) => {
    const open = eachDay((name) => (days[name].open ? days[name] : undefined));
    const breaks = Object.entries(eachDay((name) => open[name]?.breaks ?? []));
    return {
      ...unit,
      hours: eachDay((name) => open[name]?.hours ?? null),
      breaks: Object.fromEntries(breaks.filter(([, list]) => list.length > 0)),
    };
  }),
);

interface Times {
  from: string;
  to: string;
}

export interface UnitValues extends Omit<v.InferInput<typeof schema>, 'days'> {
  days: Record<Weekday, { open: boolean; hours: Times; breaks: Times[] }>;
}

export type UnitFormState = ApiForm<UnitValues>;

export const unitFormSchema = schema as v.GenericSchema<UnitValues, v.InferOutput<typeof schema>>;

const USUAL_HOURS: TimeRange = ['08:00', '17:00'];

function blankUnit(): Omit<Unit, 'id' | 'today'> {
  return {
    name: '',
    addressText: '',
    city: '',
    phone: null,
    hours: eachDay((name) => (name === 'sat' || name === 'sun' ? null : USUAL_HOURS)),
    breaks: {},
    slotMinutes: 60,
    capacityPerSlot: 1,
    lifts: null,
    serviceTypeIds: null,
    active: true,
    ...placeOfDevice(),
  };
}

export function unitValuesOf({ hours, breaks, ...unit } = blankUnit()): UnitValues {
  const asTimes = ([from, to]: TimeRange): Times => ({ from, to });
  return {
    ...unit,
    currency: unit.currency ?? '',
    days: eachDay((name) => ({
      open: hours[name] !== null,
      hours: asTimes(hours[name] ?? USUAL_HOURS),
      breaks: (breaks[name] ?? []).map(asTimes),
    })),
  };
}
