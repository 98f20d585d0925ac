import type { Area } from '../area';

export const users: Area = { tabs: [], screens: [] };
