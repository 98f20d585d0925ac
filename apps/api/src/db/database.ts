import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { QueryConfig, QueryResult } from 'pg';

export interface Queryable {
  query(config: QueryConfig, values?: unknown[]): Promise<QueryResult>;
}

/** A drizzle handle. Transactions start from `Database`, which bounds and releases them. */
export type Db = Omit<NodePgDatabase, 'transaction'> & { readonly $client: Queryable };

export type Tx = Db & {
  /** Runs `task` once the transaction has committed, and never if it rolls back. */
  afterCommit(task: () => void): void;
};

export type StopListening = () => Promise<void>;

export interface Database {
  /** Never use it inside a transaction: the embedded database has only one connection. */
  readonly db: Db;
  /** Never commits once `signal` has aborted. */
  transaction<T>(work: (tx: Tx) => Promise<T>, signal?: AbortSignal): Promise<T>;
  /** A transaction with no time limit, for migrations, backups and restores. */
  longTransaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /**
   * Hears NOTIFY, reconnecting by itself. Messages are lost while `onState` last said false, which
   * behind a connection pooler is for good.
   */
  listen(
    channel: string,
    onMessage: (payload: string) => void,
    onState: (listening: boolean) => void,
  ): Promise<StopListening>;
  close(): Promise<void>;
}
