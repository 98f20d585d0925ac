import { buildAll } from './lib/build';
import { runChecks, vitest } from './lib/checks';
import { installNode24, onNode24 } from './lib/node-24';
import { ensureSystemPackages } from './lib/system-packages';

await ensureSystemPackages();
await buildAll();
await runChecks(
  [
    { name: 'soak', command: vitest('--project soak --no-file-parallelism') },
    { name: 'bad-input', command: `BAD_INPUT=all ${vitest('--project api-postgres bad-input')}` },
    {
      name: 'node-24',
      command: onNode24(vitest('--project api-postgres --project api-embedded --project system')),
      after: installNode24,
    },
  ],
  1,
);
