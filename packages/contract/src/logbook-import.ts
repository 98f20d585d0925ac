import { currencyField, DISTANCE_UNITS, type MessageCode, wholeNumber } from '@kickstand/domain';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  IMPORT_ENCODINGS,
  IMPORT_FIELDS,
  IMPORT_MAX_COLUMNS,
  IMPORT_QUESTIONS,
  SKIP_REASONS,
} from '@kickstand/domain/logbook-import';
import * as v from 'valibot';
import { logbookLineSchema } from './logbook';
import { flag } from './shapes';

const column = v.optional(
  v.pipe(
    v.union([v.string(), v.number()]),
    v.transform(Number),
    wholeNumber(-1, IMPORT_MAX_COLUMNS - 1),
  ),
);

export const importQuerySchema = v.object({
  dryRun: v.optional(flag, false),
  encoding: v.optional(v.picklist(IMPORT_ENCODINGS)),
  dateOrder: v.optional(v.picklist(DATE_ORDERS)),
  decimalMark: v.optional(v.picklist(DECIMAL_MARKS)),
  distanceUnit: v.optional(v.picklist(DISTANCE_UNITS)),
  /** For costs that name none. */
  currency: v.optional(currencyField),
  /** `dateColumn` and so on count from 0; -1 leaves the field out. */
  ...v.entriesFromList(
    IMPORT_FIELDS.map((field) => `${field}Column` as const),
    column,
  ),
});

const finding = {
  line: v.number(),
  value: v.string(),
  code: v.string() as v.GenericSchema<MessageCode>,
  values: v.optional(v.record(v.string(), v.union([v.string(), v.number()]))),
};

/** The lists hold the first of their kind; `counts` has the totals. */
export const importReportSchema = v.object({
  imported: v.boolean(),
  counts: v.object({ entries: v.number(), skipped: v.number(), problems: v.number() }),
  questions: v.array(v.object({ kind: v.picklist(IMPORT_QUESTIONS), ...finding })),
  problems: v.array(v.object({ field: v.nullable(v.picklist(IMPORT_FIELDS)), ...finding })),
  entries: v.array(
    v.object({
      line: v.number(),
      ...v.pick(logbookLineSchema, [
        'date',
        'mileageKm',
        'description',
        'costMinor',
        'currency',
        'notes',
        'serviceTypeId',
      ]).entries,
    }),
  ),
  skipped: v.array(
    v.object({ line: v.number(), reason: v.picklist(SKIP_REASONS), text: v.string() }),
  ),
  sectionsLeftOut: v.array(v.string()),
  /** Places in `columns` that hold something and are not read. */
  columnsLeftOut: v.array(v.number()),
  /** The motorcycle's mileage afterwards, if the file raises it. */
  newMileageKm: v.nullable(v.number()),
  columns: v.array(v.object({ heading: v.string(), example: v.string() })),
  mapping: v.object(v.entriesFromList(IMPORT_FIELDS, v.nullable(v.number()))),
  dateOrder: v.nullable(v.picklist(DATE_ORDERS)),
  /** The orders that the file's dates allow a choice between. */
  dateOrders: v.array(v.picklist(DATE_ORDERS)),
  decimalMark: v.nullable(v.picklist(DECIMAL_MARKS)),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  currency: v.string(),
});
export type ImportReport = v.InferOutput<typeof importReportSchema>;
