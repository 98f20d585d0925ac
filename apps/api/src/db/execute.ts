import type { QueryResult, QueryResultRow } from 'pg';
import type { Db } from './database';

/** Runs SQL text as libraries write it. Without values it may hold several statements. */
export async function execute<Row extends QueryResultRow = QueryResultRow>(
  db: Db,
  text: string,
  values?: unknown[],
): Promise<{ rows: Row[]; rowCount: number }> {
  const results: QueryResult[] = [await db.$client.query({ text }, values)].flat();
  return {
    rows: results.flatMap((result) => result.rows),
    rowCount: results.reduce((sum, result) => sum + (result.rowCount ?? 0), 0),
  };
}
