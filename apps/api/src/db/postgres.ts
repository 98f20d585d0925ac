import pg from 'pg';
import { safeMessage } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { STATEMENT_TIMEOUT_MS } from './connection';
import type { Database, Db } from './database';
import { execute } from './execute';
import { listenToPostgres } from './listen';
import { openPool } from './pool';

type PostgresSettings = Partial<Pick<Settings, 'databaseListenUrl' | 'databasePoolSize'>>;

const OLDEST_VERSION = 15;
const APPLICATION_NAME = 'kickstand';

function clientConfig(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
}

/** A pooler greets its clients with a process id of its own making, not the server's. */
async function inspectServer(url: string): Promise<{ version: number; behindPooler: boolean }> {
  const client = new pg.Client({
    ...clientConfig(url),
    application_name: `${APPLICATION_NAME} probe`,
    query_timeout: STATEMENT_TIMEOUT_MS,
  });
  client.on('error', () => {});
  try {
    await client.connect();
    const { rows } = await client.query(
      "SELECT pg_backend_pid() AS pid, current_setting('server_version_num')::int / 10000 AS version",
    );
    const greetedBy = 'processID' in client ? client.processID : undefined;
    return { version: rows[0].version, behindPooler: rows[0].pid !== greetedBy };
  } catch (error) {
    // A host with several addresses fails with one error for each.
    const reason = safeMessage(error instanceof AggregateError ? error.errors[0] : error);
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${reason}.`);
  } finally {
    await client.end();
  }
}

export async function connectPostgres(
  url: string,
  settings: PostgresSettings = {},
): Promise<Database> {
  const { version, behindPooler } = await inspectServer(url);
  if (version < OLDEST_VERSION) {
    throw new OperatorError(
      `DATABASE_URL points at Postgres ${version}; Kickstand needs ${OLDEST_VERSION} or newer.`,
    );
  }
  const listenUrl = settings.databaseListenUrl ?? (behindPooler ? undefined : url);
  return {
    ...openPool({
      config: {
        ...clientConfig(url),
        max: settings.databasePoolSize,
        idleTimeoutMillis: 60_000,
        statement_timeout: behindPooler ? undefined : STATEMENT_TIMEOUT_MS,
      },
      behindPooler,
      onSilence: (client) => client.connection.stream.destroy(),
    }),
    async listen(channel, onMessage, onState) {
      if (listenUrl) return listenToPostgres(clientConfig(listenUrl), channel, onMessage, onState);
      onState(false);
      return async () => {};
    },
  };
}

/** Whether a connection other than the asking one belongs to Kickstand. */
export async function hasOtherKickstands(db: Db): Promise<boolean> {
  const { rowCount } = await execute(
    db,
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1 AND pid <> pg_backend_pid()`,
    [APPLICATION_NAME],
  );
  return rowCount > 0;
}
