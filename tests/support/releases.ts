import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { openDatabase } from '../../apps/api/src/db/open';
import { type Environment, readSettings } from '../../apps/api/src/settings';
import { openTestApi, type TestApi } from '../../apps/api/src/testing/in-process';
import { root } from '../../scripts/lib/run';

/** Holds a folder for each release, with its embedded database and a backup of it. */
export const releasesFolder = join(root, 'tests/releases');

export const backupOf = (version: string): string => join(releasesFolder, version, 'backup.gz');
const archiveOf = (version: string): string => join(releasesFolder, version, 'database.tar.br');

export function packDatabase(version: string, dataDir: string): void {
  const tar = execFileSync('tar', ['-c', 'database'], { cwd: dataDir, maxBuffer: 2 ** 30 });
  // Postgres keeps near copies of its catalogue, which only a wide window finds.
  const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
  writeFileSync(archiveOf(version), brotliCompressSync(tar, { params }));
}

export function unpackDatabase(version: string, dataDir: string): void {
  const input = brotliDecompressSync(readFileSync(archiveOf(version)));
  execFileSync('tar', ['-x', '--no-same-owner'], { cwd: dataDir, input });
}

/** Opens and migrates an installation, on the clock that the releases' databases were made by. */
export async function openInstallation(env: Environment): Promise<TestApi> {
  const database = await openDatabase(readSettings(env));
  return openTestApi({ database: { database, drop: () => database.close() } });
}
