import * as v from 'valibot';

// A backup is a gzipped file of JSON lines: a header, batches of rows, and the sequences last.
// Rows are in Postgres's own text form, which every version reads back exactly.

export const headerSchema = v.object({
  kickstandBackup: v.literal(1),
  /** The hashes of the migrations that shaped these rows. */
  migrations: v.array(v.string()),
});

const batchSchema = v.object({ table: v.string(), rows: v.array(v.string()) });

const endSchema = v.object({
  sequences: v.array(v.object({ name: v.string(), value: v.string() })),
});

export const entrySchema = v.union([batchSchema, endSchema]);

export type Header = v.InferOutput<typeof headerSchema>;
export type Entry = v.InferOutput<typeof entrySchema>;
export type Sequence = v.InferOutput<typeof endSchema>['sequences'][number];
