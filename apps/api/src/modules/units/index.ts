import type { unitRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { previewUnitChange } from './misfits';
import { getUnit, listUnits } from './read';
import { createUnit, updateUnit } from './write';

export const unitHandlers: Handlers<typeof unitRoutes> = {
  listUnits,
  getUnit,
  createUnit,
  updateUnit,
  previewUnitChange,
};
