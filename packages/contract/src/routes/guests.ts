import { claimCodeField } from '@kickstand/domain/claim-code';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { id } from '../shapes';

export const claimSchema = v.object({ code: claimCodeField });

export const guestRoutes = defineRoutes({
  issueClaimCode: {
    method: 'POST',
    path: '/bookings/:id/claim-code',
    summary: 'A code for a guest’s job card. It is shown only this once',
    access: ['staff'],
    status: 201,
    reply: v.object({ code: v.string(), validUntil: v.string() }),
  },
  claimMotorcycle: {
    method: 'POST',
    path: '/claims',
    summary: 'Move the motorcycle on a job card, with its history, into one’s account',
    access: ['owner'],
    body: claimSchema,
    reply: v.object({ motorcycleId: id, merged: v.boolean() }),
  },
  eraseGuest: {
    method: 'DELETE',
    path: '/units/:id/guests/:guestId',
    summary: 'Erase a guest, cancelling what they have scheduled',
    access: ['staff'],
  },
});
