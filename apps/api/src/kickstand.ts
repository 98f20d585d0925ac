#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { backUp } from './cli/backup';
import { recoverAdmin } from './cli/recover-admin';
import { restore } from './cli/restore';
import { serve } from './cli/serve';
import { missingRight } from './db/errors';
import { createLog } from './log';
import { OperatorError } from './operator-error';
import { readSettings, type Settings } from './settings';

const HELP_FOOTER = `
Settings come from the environment. The main ones:
  PORT, HOST     where to listen (3000, 127.0.0.1)
  DATA_DIR       the embedded database and local mail (./data)
  DATABASE_URL   a Postgres server to use instead of the embedded database
  PUBLIC_URL     the address that people open; needs SMTP_URL
docs/settings.md lists them all.`;

const settings = (): Settings => readSettings(process.env);

program
  .name('kickstand')
  .description(manifest.description)
  .version(manifest.version)
  .helpCommand(true)
  .addHelpText('after', HELP_FOOTER)
  .argument('[command]')
  .usage('[command]')
  .action((unknown?: string) => {
    if (unknown) throw new OperatorError(`There is no command "${unknown}". See kickstand --help.`);
    return serve(settings());
  });

program
  .command('serve')
  .description('migrate, then serve the web app and the API (the default)')
  .action(() => serve(settings()));

program
  .command('backup')
  .description('write all data to one file, also while the server runs')
  .argument('[file]', 'a file that does not exist yet (default: kickstand-<time>.backup)')
  .action((file?: string) => backUp(settings(), file));

program
  .command('restore')
  .description('load a backup into either kind of database; stop the server first')
  .argument('<file>')
  .option('--replace', 'discard the data that the database holds now')
  .action((file: string, options: { replace?: boolean }) => restore(settings(), file, options));

program
  .command('recover-admin')
  .description('make an account an administrator, with a new password')
  .argument('<email>')
  .action((email: string) => recoverAdmin(settings(), email));

try {
  await program.parseAsync();
} catch (error) {
  const refusal = missingRight(error);
  if (error instanceof OperatorError) console.error(error.message);
  else if (refusal) console.error(`The user in DATABASE_URL must own the database: ${refusal}.`);
  else createLog({ logLevel: 'error' }, process.stderr).fatal({ err: error }, 'unexpected failure');
  process.exit(1);
}
