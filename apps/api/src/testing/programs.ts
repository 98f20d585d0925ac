import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** The full path of the first of `names` found on the PATH or in `otherFolders`. */
export function findProgram(names: string[], otherFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...otherFolders];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

// Debian keeps the server's programs off the PATH, in a folder per version.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findPostgres(program: 'initdb' | 'postgres'): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  return findProgram(
    [program],
    newestFirst.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
}

export function findPgBouncer(): string | undefined {
  return findProgram(['pgbouncer'], ['/usr/sbin']);
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM ??
    findProgram(
      ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
      ['/Applications/Google Chrome.app/Contents/MacOS'],
    )
  );
}

/** Chromium's headless shell runs the tests in little over half the processor time. */
export function findLightestChromium(): string | undefined {
  return process.env.CHROMIUM ?? findProgram(['chromium-headless-shell']) ?? findChromium();
}

export function required(path: string | undefined, name: string): string {
  if (!path) throw new Error(`${name} is not installed. Run npm test once to get it.`);
  return path;
}

export interface Workplace {
  cwd: string;
  uid?: number;
  gid?: number;
}

/** Spawn options with a scratch folder. Postgres and PgBouncer refuse root, so root uses nobody. */
export function unprivilegedWorkplace(name: string): Workplace {
  const cwd = mkdtempSync(join(tmpdir(), `kickstand-${name}-`));
  if (process.getuid?.() !== 0) return { cwd };
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  const [uid, gid] = [id('-u'), id('-g')];
  chownSync(cwd, uid, gid);
  return { cwd, uid, gid };
}

export function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address() as AddressInfo;
      server.close(() => resolve(port));
    });
  });
}
