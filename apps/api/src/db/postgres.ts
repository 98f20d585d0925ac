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
  // pg lets the address overrule the name, by which a restore knows that a server is running.
  const address = new URL(url);
  address.searchParams.delete('application_name');
  return {
    connectionString: url.includes('application_name') ? address.href : url,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
}

interface Server {
  version: number;
  database: string;
  encoding: string;
  behindPooler: boolean;
}

async function inspectServer(setting: string, url: string): Promise<Server> {
  let client: pg.Client | undefined;
  try {
    // This reads the certificate files that the address names, so it can fail too.
    client = new pg.Client({
      ...clientConfig(url),
      application_name: `${APPLICATION_NAME} probe`,
      query_timeout: STATEMENT_TIMEOUT_MS,
    });
    client.on('error', () => {});
    await client.connect();
    const { rows } = await client.query(
      `SELECT pg_backend_pid() AS pid, current_setting('server_version_num')::int / 10000 AS version,
              current_database() AS database, current_setting('server_encoding') AS encoding`,
    );
    const { pid, ...server } = rows[0];
    // A pooler greets its clients with a process id of its own making, not the server's.
    const greetedBy = 'processID' in client ? client.processID : undefined;
    return { ...server, behindPooler: pid !== greetedBy };
  } catch (error) {
    // A host with several addresses fails with one error for each.
    const reason = safeMessage(error instanceof AggregateError ? error.errors[0] : error);
    throw new OperatorError(`Cannot reach the database in ${setting}: ${reason}.`);
  } finally {
    await client?.end();
  }
}

async function checkListenUrl(url: string, database: string): Promise<void> {
  const server = await inspectServer('DATABASE_LISTEN_URL', url);
  if (server.behindPooler || server.database !== database) {
    throw new OperatorError(
      'DATABASE_LISTEN_URL must name the same database as DATABASE_URL, without a pooler.',
    );
  }
}

export async function connectPostgres(
  url: string,
  settings: PostgresSettings = {},
): Promise<Database> {
  const { version, database, encoding, behindPooler } = await inspectServer('DATABASE_URL', url);
  if (version < OLDEST_VERSION) {
    throw new OperatorError(
      `DATABASE_URL points at Postgres ${version}; Kickstand needs ${OLDEST_VERSION} or newer.`,
    );
  }
  if (encoding !== 'UTF8') {
    throw new OperatorError(
      `DATABASE_URL points at a database in ${encoding}; create one with ENCODING 'UTF8'.`,
    );
  }
  if (settings.databaseListenUrl) await checkListenUrl(settings.databaseListenUrl, database);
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
