import { pathToFileURL } from 'node:url';
import { buildAll } from './build';
import { builtCommand } from './build-server';

/** Builds what is stale, then becomes the `kickstand` command, with this process's arguments. */
export async function launch(): Promise<void> {
  await buildAll();
  await import(pathToFileURL(builtCommand).href);
}
