import {
  colourField,
  DISTANCE_UNITS,
  type DistanceUnit,
  type Field,
  mileageField,
  modelField,
  plateField,
  yearField,
} from '@kickstand/domain';
import * as v from 'valibot';
import { bookingSchema } from '../booking';
import { dueSchema } from '../logbook';
import { defineRoutes } from '../route';
import { id, instant, page } from '../shapes';

export const MAX_MOTORCYCLES = 100;

export const motorcycleSchema = v.object({
  id,
  ownerId: v.nullable(id),
  model: v.string(),
  plate: v.string(),
  colour: v.nullable(v.string()),
  year: v.nullable(v.number()),
  mileageKm: v.number(),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  activeBooking: v.nullable(bookingSchema),
  /** The service that falls due first, if anything says. */
  nearestDue: v.nullable(dueSchema),
  createdAt: instant,
  updatedAt: instant,
});
export type Motorcycle = v.InferOutput<typeof motorcycleSchema>;

type MotorcycleFields = {
  model: Field<string>;
  plate: Field<string>;
  colour: Field<string>;
  year: Field<number>;
  mileageKm: Field<number>;
  distanceUnit: v.OptionalSchema<Field<DistanceUnit>, undefined>;
};

export function newMotorcycleSchema(now: Date): v.ObjectSchema<MotorcycleFields, undefined> {
  return v.object({
    model: modelField,
    plate: plateField,
    colour: colourField,
    year: yearField(now),
    mileageKm: mileageField,
    distanceUnit: v.optional(v.picklist(DISTANCE_UNITS)),
  });
}

const all = { path: '/motorcycles', access: ['owner'] } as const;
const one = { path: '/motorcycles/:id', access: ['owner'] } as const;

export const motorcycleRoutes = defineRoutes({
  listMotorcycles: {
    ...all,
    method: 'GET',
    summary: 'The rider’s motorcycles',
    reply: page(motorcycleSchema),
  },
  createMotorcycle: {
    ...all,
    method: 'POST',
    summary: 'Add a motorcycle',
    body: newMotorcycleSchema,
    status: 201,
    reply: motorcycleSchema,
  },
  getMotorcycle: { ...one, method: 'GET', summary: 'A motorcycle', reply: motorcycleSchema },
  updateMotorcycle: {
    ...one,
    method: 'PATCH',
    summary: 'Edit a motorcycle',
    body: (now: Date) => v.partial(newMotorcycleSchema(now)),
    reply: motorcycleSchema,
  },
  deleteMotorcycle: {
    ...one,
    method: 'DELETE',
    summary: 'Delete a motorcycle that has no active booking',
  },
});
