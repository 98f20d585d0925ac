import { pathToFileURL } from 'node:url';
import { test } from 'vitest';
import { root } from '../../scripts/lib/run';
import { expectWorkingInstallation, installFrom } from '../support/installed';

test('the last commit installs from its git URL and books a service', async () => {
  await expectWorkingInstallation(await installFrom(`git+${pathToFileURL(root)}`));
});
