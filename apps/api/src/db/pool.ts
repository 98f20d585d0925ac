import pg from 'pg';
import { BEGIN, BEGIN_LONG, Connection, drizzleOver, STATEMENT_TIMEOUT_MS } from './connection';
import type { Database } from './database';
import { ConnectionError } from './errors';

export interface PoolOptions {
  config: pg.PoolConfig;
  behindPooler?: boolean;
  /** Called with a client whose server has been silent past every time-out of its own. */
  onSilence?(client: pg.PoolClient): void;
}

const SILENT_QUERY_MS = STATEMENT_TIMEOUT_MS + 5_000;
const SILENT_TRANSACTION_MS = 60_000;

/** Queries and transactions over a `pg` pool, the same for a Postgres server and the embedded one. */
export function openPool(options: PoolOptions): Omit<Database, 'listen'> {
  const { config, behindPooler = false, onSilence } = options;
  const pool = new pg.Pool({
    ...config,
    pipeline: true,
    connectionTimeoutMillis: STATEMENT_TIMEOUT_MS,
  });
  const connections = new WeakMap<pg.PoolClient, Connection>();
  let closing: Promise<void> | undefined;
  pool.on('connect', (client) => connections.set(client, new Connection(client, behindPooler)));
  // The pool has already dropped the idle client that failed; the next query opens another.
  pool.on('error', () => {});

  async function borrow<T>(use: (connection: Connection) => Promise<T>, ms?: number): Promise<T> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new ConnectionError(error);
    });
    const connection = connections.get(client) as Connection;
    const watchdog = onSilence && ms ? setTimeout(onSilence, ms, client) : undefined;
    try {
      return await use(connection);
    } finally {
      clearTimeout(watchdog);
      connection.release();
    }
  }

  return {
    db: drizzleOver({
      query: (query, values) =>
        borrow((connection) => connection.query(query, values), SILENT_QUERY_MS),
    }),
    transaction: (work, signal) =>
      borrow((connection) => connection.transaction(BEGIN, work, signal), SILENT_TRANSACTION_MS),
    longTransaction: (work) => borrow((connection) => connection.transaction(BEGIN_LONG, work)),
    close: () => (closing ??= pool.end()),
  };
}
