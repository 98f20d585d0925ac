import type { Area } from '../area';

export const rider: Area = { tabs: [], screens: [] };
