import { spawn } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { superviseSqlServer } from '../../apps/api/src/testing/cluster';
import {
  findPgBouncer,
  freePort,
  required,
  unprivilegedWorkplace,
} from '../../apps/api/src/testing/programs';
import { onCleanUp } from './cleanup';

/** Puts PgBouncer, in transaction mode, before a database. Returns the address to use instead. */
export async function startPgBouncer(databaseUrl: string): Promise<string> {
  const pooled = new URL(databaseUrl);
  const target = `host=${pooled.hostname} port=${pooled.port} user=${pooled.username}`;
  pooled.port = String(await freePort());
  const workplace = unprivilegedWorkplace('pgbouncer');
  // Few server connections, taken in turn, so that nothing can lean on keeping its session.
  const configuration = `[databases]
* = ${target}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${pooled.port}
unix_socket_dir =
auth_type = any
pool_mode = transaction
default_pool_size = 3
server_round_robin = 1
`;
  writeFileSync(join(workplace.cwd, 'pgbouncer.ini'), configuration);
  const child = spawn(required(findPgBouncer(), 'PgBouncer'), ['pgbouncer.ini'], workplace);
  onCleanUp(() => rmSync(workplace.cwd, { recursive: true }));
  onCleanUp(await superviseSqlServer(child, pooled.href));
  return pooled.href;
}
