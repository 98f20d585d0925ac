import { newClosureSchema } from '@kickstand/domain/closure';
import * as v from 'valibot';
import { misfitsSchema } from '../misfits';
import { defineRoutes } from '../route';
import { id, instant, page } from '../shapes';

export const closureSchema = v.object({
  id,
  unitId: id,
  /** `YYYY-MM-DDTHH:MM` on the unit's wall clock. */
  from: v.string(),
  to: v.string(),
  reason: v.string(),
  createdAt: instant,
  /** The bookings that it hits and that staff have yet to move or cancel. */
  bookings: misfitsSchema,
});
export type Closure = v.InferOutput<typeof closureSchema>;

const access = ['staff', 'admin'] as const;

export const closureRoutes = defineRoutes({
  listClosures: {
    method: 'GET',
    path: '/units/:id/closures',
    summary: 'The closures that are not over or still hit a booking, soonest first',
    access,
    reply: page(closureSchema),
  },
  previewClosure: {
    method: 'POST',
    path: '/units/:id/closures/preview',
    summary: 'The bookings that a closure would hit. Nothing is saved',
    access,
    body: newClosureSchema,
    reply: misfitsSchema,
  },
  createClosure: {
    method: 'POST',
    path: '/units/:id/closures',
    summary: 'Close a unit for a while. No booking is moved or cancelled',
    access,
    body: newClosureSchema,
    status: 201,
    reply: closureSchema,
  },
  removeClosure: {
    method: 'DELETE',
    path: '/units/:id/closures/:closureId',
    summary: 'Remove a closure, or end it now if it has begun',
    access,
  },
});
