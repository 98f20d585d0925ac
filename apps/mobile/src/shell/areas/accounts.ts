import type { Area } from '../area';

export const accounts: Area = { tabs: [], screens: [] };
