import * as v from 'valibot';
import { paging } from './shapes';

/** Units and service types are few, so their lists come whole unless a page is asked for. */
export const optionalPaging = v.object({ ...paging, limit: v.optional(paging.limit.wrapped) });
