import { ROLES } from '@kickstand/domain';
import { serviceTypeFields } from '@kickstand/domain/unit';
import * as v from 'valibot';
import { optionalPaging } from '../catalogue';
import { defineRoutes } from '../route';
import { id, page } from '../shapes';

export const serviceTypeSchema = v.object({
  id,
  name: v.string(),
  durationMinutes: v.number(),
  intervalKm: v.nullable(v.number()),
  intervalMonths: v.nullable(v.number()),
  active: v.boolean(),
});
export type ServiceType = v.InferOutput<typeof serviceTypeSchema>;

export const newServiceTypeSchema = v.object(serviceTypeFields);

export const serviceTypeRoutes = defineRoutes({
  listServiceTypes: {
    method: 'GET',
    path: '/service-types',
    summary: 'The service types by name. Inactive ones are for administrators',
    access: ROLES,
    query: optionalPaging,
    reply: page(serviceTypeSchema),
  },
  createServiceType: {
    method: 'POST',
    path: '/service-types',
    summary: 'Add a service type',
    access: ['admin'],
    body: newServiceTypeSchema,
    status: 201,
    reply: serviceTypeSchema,
  },
  updateServiceType: {
    method: 'PATCH',
    path: '/service-types/:id',
    summary: 'Change a service type. Bookings keep the name and duration that they were made with',
    access: ['admin'],
    body: v.partial(newServiceTypeSchema),
    reply: serviceTypeSchema,
  },
});
