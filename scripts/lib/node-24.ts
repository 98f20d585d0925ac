import { join } from 'node:path';
import { findProgram } from '../../apps/api/src/testing/programs';
import { cacheFolder, runOrThrow } from './run';

const prefix = join(cacheFolder, 'node-24');

export async function installNode24(): Promise<void> {
  if (!findProgram(['micromamba']))
    throw new Error('Install micromamba, which fetches Node 24 from conda-forge, then try again.');
  await runOrThrow(
    `micromamba create --yes --prefix "${prefix}" --override-channels --channel conda-forge nodejs=24`,
  );
}

/** First on the PATH, it also runs whatever the command starts. */
export function onNode24(command: string): string {
  return `export PATH="${prefix}/bin:$PATH" && node --version | grep "^v24" && ${command}`;
}
