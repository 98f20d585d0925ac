import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { root } from './run';
import { buildIfStale } from './stale';

const outdir = join(root, 'apps/api/dist');

export const builtCommand = join(root, manifest.bin.kickstand);

/** Bundled libraries travel without their folders, so their licences are gathered in one file. */
async function writeLicences({ inputs }: Metafile): Promise<void> {
  const folders = Object.keys(inputs).flatMap(
    (file) => file.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
  let text = '';
  for (const folder of new Set(folders)) {
    const read = (name: string): Promise<string> => readFile(join(root, folder, name), 'utf8');
    const { name, version, license } = JSON.parse(await read('package.json'));
    const notice = (await readdir(join(root, folder))).find((file) => /^licen[cs]e/i.test(file));
    text += `${name} ${version} (${license})\n\n${notice ? await read(notice) : ''}\n\n`;
  }
  await writeFile(join(outdir, 'LICENCES.txt'), text);
}

export function buildServer(): Promise<void> {
  return buildIfStale({
    name: 'server',
    inputs: [
      'apps/api/src',
      'packages',
      'package.json',
      'package-lock.json',
      'scripts/lib/build-server.ts',
    ],
    output: manifest.bin.kickstand,
    async build() {
      await rm(outdir, { recursive: true, force: true });
      const { metafile } = await build({
        absWorkingDir: root,
        entryPoints: ['apps/api/src/kickstand.ts', 'apps/api/src/serverless.ts'],
        outdir,
        bundle: true,
        splitting: true,
        metafile: true,
        format: 'esm',
        platform: 'node',
        target: 'node20.19',
        // The package's own dependencies are the ones that load native code or files beside them.
        external: [...Object.keys(manifest.dependencies), 'pg-native'],
        // Bundled CommonJS libraries still call require for Node's own modules.
        banner: {
          js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
        },
      });
      await writeLicences(metafile);
    },
  });
}
