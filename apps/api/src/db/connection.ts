import { Socket } from 'node:net';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';
import type { Db, Queryable, Tx } from './database';
import { ConnectionError, isPostgresError } from './errors';

export const STATEMENT_TIMEOUT_MS = 10_000;

// SET LOCAL, because a pooler hands the session to someone else after the transaction.
export const BEGIN = `BEGIN; SET LOCAL statement_timeout = ${STATEMENT_TIMEOUT_MS};
  SET LOCAL idle_in_transaction_session_timeout = '30s'`;
export const BEGIN_LONG = `BEGIN; SET LOCAL statement_timeout = 0;
  SET LOCAL idle_in_transaction_session_timeout = '10min'`;

export function drizzleOver(client: Queryable): Db {
  // drizzle calls nothing but `query`, as long as it is not the one to open transactions.
  return drizzle({ client: client as Pool, casing: 'snake_case' });
}

interface OpenTransaction {
  signal?: AbortSignal;
  afterCommit: (() => void)[];
}

/** A pooled client with one drizzle handle for life, so that prepared queries are built once. */
export class Connection {
  #open?: OpenTransaction;
  #lost = false;

  readonly #tx: Tx = Object.assign(
    drizzleOver({
      query: async (config, values) => {
        this.#current().signal?.throwIfAborted();
        this.#gatherWrites();
        return this.#send(config, values);
      },
    }),
    { afterCommit: (task: () => void) => void this.#current().afterCommit.push(task) },
  );

  constructor(
    private readonly client: PoolClient,
    private readonly behindPooler: boolean,
  ) {
    // The pool listens only while a client is idle, and an unheard error ends the process.
    client.on('error', () => {
      this.#lost = true;
    });
  }

  /** Runs one statement outside any transaction. */
  async query(config: QueryConfig, values?: unknown[]): Promise<QueryResult> {
    try {
      if (!this.behindPooler) return await this.#send(config, values);
      // Only a transaction can carry the time-out here. The three are sent in one round trip.
      const [, result] = await Promise.all([
        this.#send({ text: BEGIN }),
        this.#send(config, values),
        this.#send({ text: 'COMMIT' }),
      ]);
      return result;
    } catch (error) {
      // A library's script may have opened a transaction before it failed.
      await this.#rollBack();
      throw error;
    }
  }

  async transaction<T>(
    begin: string,
    work: (tx: Tx) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    const open: OpenTransaction = { signal, afterCommit: [] };
    let result: T;
    try {
      await this.#send({ text: begin });
      this.#open = open;
      result = await work(this.#tx).finally(() => {
        this.#open = undefined;
      });
      signal?.throwIfAborted();
      const { command } = await this.#send({ text: 'COMMIT' });
      if (command !== 'COMMIT') throw new Error('A failed statement rolled the transaction back');
    } catch (error) {
      this.#open = undefined;
      await this.#rollBack();
      throw error;
    }
    for (const task of open.afterCommit) task();
    return result;
  }

  release(): void {
    this.client.release(this.#lost);
  }

  #current(): OpenTransaction {
    if (!this.#open) throw new Error('The transaction has already ended');
    return this.#open;
  }

  /** Statements that are sent together leave in one write, which costs as much as one of them. */
  #gatherWrites(): void {
    const { stream } = this.client.connection;
    // The embedded database has no socket.
    if (!(stream instanceof Socket)) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  async #send(config: QueryConfig, values?: unknown[]): Promise<QueryResult> {
    // A named statement lives in one server session, which a pooler does not keep for us.
    const query = this.behindPooler ? { ...config, name: undefined } : config;
    try {
      return await this.client.query(query, values);
    } catch (error) {
      throw this.#lost && !isPostgresError(error) ? new ConnectionError(error) : error;
    }
  }

  /** Never throws, so that the error which led here is the one reported. */
  async #rollBack(): Promise<void> {
    await this.client.query('ROLLBACK').catch(() => {
      this.#lost = true;
    });
  }
}
