import type { logbookRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import {
  createLogbookEntry,
  deleteLogbookEntry,
  getLogbookEntry,
  replaceLogbookEntry,
} from './entries';
import { exportLogbook } from './export';
import { importLogbook } from './import';
import { overrideInterval, resetInterval } from './intervals';
import { listLogbook } from './list';
import { updateOdometer } from './readings';
import { createRecordLink, getServiceRecord, getSharedRecord, revokeRecordLink } from './record';
import { getLogbookSummary } from './summary';

export const logbookHandlers: Handlers<typeof logbookRoutes> = {
  listLogbook,
  getLogbookSummary,
  createLogbookEntry,
  getLogbookEntry,
  replaceLogbookEntry,
  deleteLogbookEntry,
  exportLogbook,
  importLogbook,
  updateOdometer,
  overrideInterval,
  resetInterval,
  getServiceRecord,
  createRecordLink,
  revokeRecordLink,
  getSharedRecord,
};
