import * as v from 'valibot';
import type { BookingStatus } from './booking';
import { type Field, optionalText } from './fields';
import { invalid, type MessageCode } from './message';
import { DAY } from './time';

export const MAX_COMMENT_LENGTH = 500;
const EDITABLE_FOR = 7 * DAY;

export const starsField: Field<number> = v.picklist([1, 2, 3, 4, 5], invalid('stars_required'));
export const commentField = optionalText(MAX_COMMENT_LENGTH);

export function ratingRefusal(status: BookingStatus, isRated: boolean): MessageCode | undefined {
  if (status !== 'completed') return 'not_completed';
  return isRated ? 'already_rated' : undefined;
}

export function canEditRating(rating: { readonly createdAt: Date | string }, now: Date): boolean {
  return now.getTime() - new Date(rating.createdAt).getTime() <= EDITABLE_FOR;
}
