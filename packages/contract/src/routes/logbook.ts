import { MAX_MILEAGE_KM, mileageField, wholeNumber } from '@kickstand/domain';
import { entrySchema } from '@kickstand/domain/logbook';
import { IMPORT_MAX_BYTES } from '@kickstand/domain/logbook-import';
import * as v from 'valibot';
import {
  logbookLineSchema,
  logbookSummarySchema,
  recordLinkSchema,
  serviceRecordSchema,
} from '../logbook';
import { importQuerySchema, importReportSchema } from '../logbook-import';
import { defineRoutes } from '../route';
import { page, paging } from '../shapes';

export * from '../logbook';
export * from '../logbook-import';

export const odometerSchema = v.object({ mileageKm: mileageField });

/** With neither, the service is not tracked for this motorcycle. */
export const intervalOverrideSchema = v.object({
  intervalKm: v.nullable(wholeNumber(1, MAX_MILEAGE_KM)),
  intervalMonths: v.nullable(wholeNumber(1, 240)),
});

const access = ['owner'] as const;

export const logbookRoutes = defineRoutes({
  listLogbook: {
    method: 'GET',
    path: '/motorcycles/:id/logbook',
    summary: 'Completed visits and the rider’s own entries, newest first',
    access,
    query: v.object(paging),
    reply: page(logbookLineSchema),
  },
  getLogbookSummary: {
    method: 'GET',
    path: '/motorcycles/:id/logbook/summary',
    summary: 'What is due, mileage over time and cost per year',
    access,
    reply: logbookSummarySchema,
  },
  createLogbookEntry: {
    method: 'POST',
    path: '/motorcycles/:id/logbook',
    summary: 'Add an entry',
    access,
    idempotent: true,
    body: entrySchema,
    status: 201,
    reply: logbookLineSchema,
  },
  getLogbookEntry: {
    method: 'GET',
    path: '/motorcycles/:id/logbook/entries/:entryId',
    summary: 'One of the rider’s own entries',
    access,
    reply: logbookLineSchema,
  },
  replaceLogbookEntry: {
    method: 'PUT',
    path: '/motorcycles/:id/logbook/entries/:entryId',
    summary: 'Change one of the rider’s own entries',
    access,
    body: entrySchema,
    reply: logbookLineSchema,
  },
  deleteLogbookEntry: {
    method: 'DELETE',
    path: '/motorcycles/:id/logbook/entries/:entryId',
    summary: 'Delete one of the rider’s own entries',
    access,
  },
  exportLogbook: {
    method: 'GET',
    path: '/motorcycles/:id/logbook.csv',
    summary: 'The logbook as a spreadsheet',
    access,
    download: 'text/csv',
  },
  importLogbook: {
    method: 'POST',
    path: '/motorcycles/:id/logbook/import',
    summary: 'Add the entries of a CSV file, all or none; `dryRun` previews',
    access,
    query: importQuerySchema,
    upload: { contentType: 'text/csv', maxBytes: IMPORT_MAX_BYTES },
    reply: importReportSchema,
  },
  updateOdometer: {
    method: 'POST',
    path: '/motorcycles/:id/odometer',
    summary: 'Record what the odometer shows now',
    access,
    body: odometerSchema,
  },
  overrideInterval: {
    method: 'PUT',
    path: '/motorcycles/:id/intervals/:serviceTypeId',
    summary: 'Set this motorcycle’s own interval for a service',
    access,
    body: intervalOverrideSchema,
  },
  resetInterval: {
    method: 'DELETE',
    path: '/motorcycles/:id/intervals/:serviceTypeId',
    summary: 'Go back to the chain’s interval for a service',
    access,
  },
  getServiceRecord: {
    method: 'GET',
    path: '/motorcycles/:id/record',
    summary: 'The service record as a buyer sees it, and its link if there is one',
    access,
    reply: v.object({ ...serviceRecordSchema.entries, link: v.nullable(recordLinkSchema) }),
  },
  createRecordLink: {
    method: 'POST',
    path: '/motorcycles/:id/record/link',
    summary: 'Make the link for buyers, or return the one that exists',
    access,
    status: 201,
    reply: recordLinkSchema,
  },
  revokeRecordLink: {
    method: 'DELETE',
    path: '/motorcycles/:id/record/link',
    summary: 'Revoke the link for buyers',
    access,
  },
  getSharedRecord: {
    method: 'GET',
    path: '/records/:token',
    summary: 'A service record that its owner has shared',
    access: 'public',
    reply: serviceRecordSchema,
  },
});
