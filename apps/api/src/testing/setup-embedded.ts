import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };

const version = manifest.dependencies['@electric-sql/pglite'];

/** An empty embedded database, which loads far quicker than a new one is made. */
export const emptyDump = fileURLToPath(
  new URL(`../../../../node_modules/.cache/kickstand/pglite-${version}.tar`, import.meta.url),
);

export default async function setUpEmbedded(): Promise<void> {
  if (existsSync(emptyDump)) return;
  const pglite = await PGlite.create();
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  await mkdir(dirname(emptyDump), { recursive: true });
  const draft = `${emptyDump}.${process.pid}`;
  await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
  await rename(draft, emptyDump);
}
