import { MISFIT_REASONS } from '@kickstand/domain/unit';
import * as v from 'valibot';
import { bookingSchema } from './booking';

export const MAX_LISTED_MISFITS = 200;

/** Bookings that no longer fit, soonest first. `total` also counts those past the list's limit. */
export const misfitsSchema = v.object({
  total: v.number(),
  items: v.array(v.object({ ...bookingSchema.entries, misfit: v.picklist(MISFIT_REASONS) })),
});
export type Misfits = v.InferOutput<typeof misfitsSchema>;
