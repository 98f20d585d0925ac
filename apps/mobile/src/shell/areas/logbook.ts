import type { Area } from '../area';

export const logbook: Area = { tabs: [], screens: [] };
