import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { findPostgres, freePort, required, unprivilegedWorkplace } from './programs';

export interface Cluster {
  /** The address of its `postgres` database. */
  url: string;
  /** Stops at once, as a crash would, keeping the data. */
  stop(): Promise<void>;
  /** Starts again on the same port. */
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** Runs SQL on a connection of its own. */
export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  client.on('error', () => {});
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

const isRunning = (child: ChildProcess): boolean => child.exitCode === null && !child.signalCode;

export type StopProgram = () => Promise<void>;

/** Waits until `child` answers SQL at `url`. It is stopped, at the latest, when this process exits. */
export async function superviseSqlServer(child: ChildProcess, url: string): Promise<StopProgram> {
  let output = '';
  child.stderr?.on('data', (chunk) => {
    output = (output + chunk).slice(-2_000);
  });
  const quit = (): void => void child.kill('SIGQUIT');
  process.on('exit', quit);
  while (!(await queryOnce(url, 'SELECT').catch(() => undefined))) {
    if (!isRunning(child)) throw new Error(`${child.spawnfile} did not start:\n${output}`);
    await sleep(25);
  }
  return async () => {
    process.off('exit', quit);
    if (!isRunning(child)) return;
    quit();
    await once(child, 'exit');
  };
}

export interface ClusterOptions {
  /** Without it, nothing is synced to disk. */
  durable?: boolean;
  /** A data folder that outlives the server, and is used again if it exists. */
  keptIn?: string;
  settings?: Record<string, string>;
}

const INITDB_OPTIONS = ['-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];

/** A throw-away Postgres server on loopback. */
export async function startCluster(wish: ClusterOptions = {}): Promise<Cluster> {
  const workplace = unprivilegedWorkplace('postgres');
  const { durable = false, keptIn: data = join(workplace.cwd, 'data'), settings = {} } = wish;
  if (!existsSync(data)) {
    const initdb = required(findPostgres('initdb'), 'Postgres');
    execFileSync(initdb, ['-D', data, ...INITDB_OPTIONS, '--no-sync'], workplace);
  }
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = [
    `--port=${port}`,
    '--listen_addresses=127.0.0.1',
    '--unix_socket_directories=',
    '--max_connections=300',
    `--fsync=${durable}`,
    ...Object.entries(settings).map(([name, value]) => `--${name}=${value}`),
  ];
  const launch = (): Promise<StopProgram> => {
    const program = required(findPostgres('postgres'), 'Postgres');
    const server = spawn(program, ['-D', data, ...options], workplace);
    return superviseSqlServer(server, url);
  };
  let stop = await launch();
  return {
    url,
    stop: () => stop(),
    async start() {
      stop = await launch();
    },
    async remove() {
      await stop();
      rmSync(workplace.cwd, { recursive: true, force: true });
    },
  };
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new database on the server at `serverUrl`: empty, or a copy of the one at `templateUrl`. */
export async function createScratchDatabase(
  serverUrl: string,
  templateUrl?: string,
): Promise<ScratchDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const template = templateUrl ? new URL(templateUrl).pathname.slice(1) : 'template0';
  await queryOnce(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: async () => void (await queryOnce(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
