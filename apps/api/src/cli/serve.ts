import { pendingSetupToken } from '../modules/auth/setup';
import { startServer } from '../server/start';
import type { Settings } from '../settings';
import { openControl } from './control';

/** Serves until SIGTERM or Ctrl+C, then finishes what is under way. */
export async function serve(settings: Settings): Promise<void> {
  console.log(`Opening ${settings.databaseUrl ? 'the database' : settings.dataDir}…`);
  const server = await startServer(settings);
  const closeControl = settings.databaseUrl ? undefined : await openControl(server.services);

  let stopping = false;
  async function stop(): Promise<void> {
    // Under npm, Ctrl+C arrives twice: from the terminal and from npm.
    if (stopping) return;
    stopping = true;
    await closeControl?.();
    await server.close();
    process.exit();
  }
  process.on('SIGTERM', stop).on('SIGINT', stop);

  const token = await pendingSetupToken(server.services);
  const link =
    token && `${settings.publicUrl ?? server.url}/setup?${new URLSearchParams({ token })}`;
  const lines = [
    `Kickstand is running at ${server.url}`,
    settings.publicUrl && `People reach it at ${settings.publicUrl}`,
    link && `Create the first administrator: ${link}`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}
