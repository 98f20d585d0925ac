import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { webFolder } from '../../apps/api/src/paths';
import { runOrThrow } from './run';
import { buildIfStale } from './stale';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|otf|ico)$/;

/** Browsers ask for Brotli only over HTTPS and on localhost, so gzip is kept too. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export function buildWeb(): Promise<void> {
  return buildIfStale({
    name: 'web app',
    inputs: ['apps/mobile', 'packages', 'package-lock.json', 'scripts/lib/build-web.ts'],
    output: 'apps/mobile/dist/index.html',
    async build() {
      // The web app talks to the server that it came from, whatever a phone build was told.
      await runOrThrow('npm run build:web -w @kickstand/mobile', {
        EXPO_PUBLIC_API_URL: undefined,
      });
      const names = await readdir(webFolder, { recursive: true });
      const files = names.filter((name) => COMPRESSIBLE.test(name));
      await Promise.all(files.map((name) => precompress(join(webFolder, name))));
    },
  });
}
