import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import api from '../../apps/api/package.json';
import manifest from '../../package.json';
import { runOrThrow } from '../../scripts/lib/run';
import { scratchFolder } from '../support/cleanup';
import { expectWorkingInstallation, installFrom } from '../support/installed';
import { startProgram } from '../support/processes';

test('the tarball installs in an empty folder and books a service', async () => {
  const packed = scratchFolder();
  await runOrThrow(`npm pack --pack-destination "${packed}"`);
  const folder = await installFrom(join(packed, readdirSync(packed)[0]));
  await expectWorkingInstallation(folder);

  const script = `process.chdir(process.argv[1]);
    const entry = require.resolve('kickstand/serverless', { paths: ['.'] });
    import(entry).then((module) => console.log(typeof module.createHandler));`;
  await startProgram([process.execPath, '-e', script, folder]).prints(/^function/);
});

test('the package asks for the same library versions that the API is tested with', () => {
  expect(api.dependencies).toMatchObject(manifest.dependencies);
});
