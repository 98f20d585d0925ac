import { buildAll } from './lib/build';
import { runChecks, vitest } from './lib/checks';
import { ensureSystemPackages } from './lib/system-packages';

// npx puts the `node` package's binary first on the PATH, for Vitest and all that it starts.
const onNode24 = (command: string): string =>
  `npx --yes --package=node@24 --call 'node --version | grep "^v24" && ${command}'`;

await ensureSystemPackages();
await buildAll();
await runChecks(
  [
    { name: 'soak', command: vitest('--project soak --no-file-parallelism') },
    { name: 'bad-input', command: `BAD_INPUT=all ${vitest('--project api-postgres bad-input')}` },
    {
      name: 'node-24',
      command: onNode24(vitest('--project api-postgres --project api-embedded --project system')),
    },
  ],
  1,
);
