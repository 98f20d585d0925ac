import type { rider as english } from '../en/rider';

export const rider: typeof english = {};
