import type { Area } from '../area';

export const admin: Area = { tabs: [], screens: [] };
