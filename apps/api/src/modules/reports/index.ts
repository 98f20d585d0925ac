import type { reportRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { exportReport } from './export';
import { getReport } from './report';
import { listRatingAverages, listUnitRatings } from './unit-ratings';

export const reportHandlers: Handlers<typeof reportRoutes> = {
  getReport,
  exportReport,
  listRatingAverages,
  listUnitRatings,
};
