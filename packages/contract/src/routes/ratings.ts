import { commentField, starsField } from '@kickstand/domain';
import * as v from 'valibot';
import { ratingSchema } from '../booking';
import { defineRoutes } from '../route';

export const newRatingSchema = v.object({ stars: starsField, comment: v.optional(commentField) });

const rating = {
  path: '/bookings/:id/rating',
  access: ['owner'],
  body: newRatingSchema,
  reply: ratingSchema,
} as const;

export const ratingRoutes = defineRoutes({
  createRating: { ...rating, method: 'POST', summary: 'Rate a completed service', status: 201 },
  updateRating: { ...rating, method: 'PATCH', summary: 'Edit a rating, within 7 days' },
});
