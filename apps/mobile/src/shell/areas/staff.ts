import type { Area } from '../area';

export const staff: Area = { tabs: [], screens: [] };
