/** No connection could be had, or the one in use was lost. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';

  constructor(cause: unknown) {
    super('The database cannot be reached', { cause });
  }
}

/** An error that Postgres itself sent. The embedded database has its own class for these. */
interface PostgresError extends Error {
  code: string;
  severity: string;
  constraint?: string;
}

export function isPostgresError(error: unknown): error is PostgresError {
  return error instanceof Error && 'severity' in error && 'code' in error;
}

function withCauses(error: unknown): Error[] {
  return error instanceof Error ? [error, ...withCauses(error.cause)] : [];
}

/** The name of the unique index, check or foreign key that refused a write. */
export function violatedConstraint(error: unknown): string | undefined {
  const refusal = withCauses(error).find(isPostgresError);
  return refusal?.code.startsWith('23') ? refusal.constraint : undefined;
}

/** Postgres's words, if it refused because its user lacks a right. */
export function missingRight(error: unknown): string | undefined {
  const refusal = withCauses(error).find(isPostgresError);
  return refusal?.code === '42501' ? refusal.message : undefined;
}

// Connection failures, deadlocks, exhausted resources, statement time-outs and shutdowns; then a
// lock time-out, an idle transaction's time-out, and a primary that has become a read-only standby.
const PASSING_FAILURES = /^(08|40|53|57|55P03|25P03|25006)/;

/** Whether trying again later may succeed. */
export function isUnavailable(error: unknown): boolean {
  return withCauses(error).some(
    (link) =>
      link instanceof ConnectionError ||
      link.name === 'TimeoutError' ||
      link.name === 'AbortError' ||
      (isPostgresError(link) && PASSING_FAILURES.test(link.code)),
  );
}
