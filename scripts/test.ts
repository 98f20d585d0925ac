import { buildAll } from './lib/build';
import { runChecks, vitest } from './lib/checks';
import { ensureSystemPackages } from './lib/system-packages';

let building: Promise<void> | undefined;
const built = (): Promise<void> => (building ??= buildAll());
const inApp = (script: string): string => `npm run -w @kickstand/mobile ${script}`;

await ensureSystemPackages();
// Two lanes, the long checks first, so that the short ones fill the gap at the end.
await runChecks(
  [
    {
      name: 'browser',
      command: 'PLAYWRIGHT_JSON_OUTPUT_FILE="$REPORT" playwright test --reporter=list,json',
      after: built,
    },
    { name: 'app', command: inApp('test -- --json --outputFile="$REPORT"') },
    { name: 'system', command: vitest('--project system'), after: built },
    { name: 'api-postgres', command: vitest('--project api-postgres') },
    { name: 'api-embedded', command: vitest('--project api-embedded') },
    { name: 'phone-bundles', command: inApp('export:native') },
    { name: 'types', command: 'tsc' },
    { name: 'app-types', command: inApp('typecheck') },
    { name: 'unit', command: vitest('--project unit') },
    { name: 'imports', command: 'depcruise apps/api/src apps/mobile/src packages' },
    { name: 'lint', command: 'biome check --error-on-warnings' },
  ],
  2,
);
