import { amountField, localDateTimeField, optionalText, text } from '@kickstand/domain';
import * as v from 'valibot';
import { bookingDetailSchema } from '../booking';
import { defineRoutes } from '../route';
import { id, moment } from '../shapes';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_EXTRA_WORK_LENGTH = 300;
/** Of each kind: updates, extra work and internal notes. */
export const MAX_ENTRIES_PER_BOOKING = 200;
export const MAX_EARLIER_VISITS = 10;

export const newUpdateSchema = v.object({
  text: v.optional(optionalText(MAX_MESSAGE_LENGTH)),
  waitingForParts: v.optional(v.boolean()),
  /** On the unit's wall clock. Null takes back a time that was given. */
  expectedReady: v.nullish(localDateTimeField),
});
export const newExtraWorkSchema = v.object({
  description: text(MAX_EXTRA_WORK_LENGTH),
  priceMinor: amountField,
});
export const newNoteSchema = v.object({ text: text(MAX_MESSAGE_LENGTH) });

const staffNotesSchema = v.object({
  notes: v.array(
    v.object({ id, text: v.string(), byName: v.nullable(v.string()), ...moment.entries }),
  ),
  /** The motorcycle's completed visits at this unit before this one, newest first. */
  earlierVisits: v.array(
    v.object({
      id,
      localDate: v.string(),
      serviceName: v.string(),
      mileageKm: v.number(),
      workDone: v.nullable(v.string()),
    }),
  ),
});
export type StaffNotes = v.InferOutput<typeof staffNotesSchema>;

const addition = { method: 'POST', access: ['staff'], idempotent: true, status: 201 } as const;

export const conversationRoutes = defineRoutes({
  postUpdate: {
    ...addition,
    path: '/bookings/:id/updates',
    summary: 'Tell the rider something: a message, a wait for parts, when it will be ready',
    body: newUpdateSchema,
    reply: bookingDetailSchema,
  },
  proposeExtraWork: {
    ...addition,
    path: '/bookings/:id/extra-work',
    summary: 'Ask the rider to approve extra work at a price',
    body: newExtraWorkSchema,
    reply: bookingDetailSchema,
  },
  answerExtraWork: {
    method: 'POST',
    path: '/bookings/:id/extra-work/:workId/answer',
    summary: 'Approve or decline extra work, for good. Staff record an answer given by phone',
    access: ['owner', 'staff'],
    body: v.object({ approved: v.boolean() }),
    reply: bookingDetailSchema,
  },
  withdrawExtraWork: {
    method: 'DELETE',
    path: '/bookings/:id/extra-work/:workId',
    summary: 'Take back a proposal that has not been answered',
    access: ['staff'],
    reply: bookingDetailSchema,
  },
  getStaffNotes: {
    method: 'GET',
    path: '/bookings/:id/notes',
    summary: 'What only the unit sees: internal notes and the motorcycle’s earlier visits',
    access: ['staff', 'admin'],
    reply: staffNotesSchema,
  },
  addNote: {
    ...addition,
    path: '/bookings/:id/notes',
    summary: 'Keep an internal note, which the rider never sees',
    body: newNoteSchema,
    reply: staffNotesSchema,
  },
});
