export const IMPORT_MAX_BYTES = 2 * 1024 * 1024;
export const IMPORT_MAX_ROWS = 10_000;
export const IMPORT_MAX_COLUMNS = 100;

export const IMPORT_FIELDS = [
  'date',
  'description',
  'mileage',
  'cost',
  'currency',
  'notes',
  'service',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The column that holds each field, counted from 0. */
export type ColumnMapping = Record<ImportField, number | null>;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const IMPORT_ENCODINGS = ['utf-8', 'windows-1252', 'macintosh'] as const;
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];

/** What a file can leave open. Each is named after the option that answers it. */
export const IMPORT_QUESTIONS = [
  'encoding',
  'columns',
  'dateOrder',
  'decimalMark',
  'distanceUnit',
] as const;
export type ImportQuestionKind = (typeof IMPORT_QUESTIONS)[number];

export const SKIP_REASONS = ['alreadyLogged', 'workshopVisit', 'notAnEntry'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
