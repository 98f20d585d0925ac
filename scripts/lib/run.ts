import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const cacheFolder = join(root, 'node_modules/.cache/kickstand');

export interface Outcome {
  ok: boolean;
  output: string;
}

/** Runs a shell command in the repository's root, keeping its output for whoever needs it. */
export function run(command: string, env: NodeJS.ProcessEnv = {}): Promise<Outcome> {
  const child = spawn(command, {
    cwd: root,
    env: { ...process.env, ...env },
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code) => resolve({ ok: code === 0, output: String(Buffer.concat(chunks)) }));
  });
}

export async function runOrThrow(command: string, env?: NodeJS.ProcessEnv): Promise<string> {
  const { ok, output } = await run(command, env);
  if (!ok) throw new Error(`${command} failed:\n${output}`);
  return output;
}

export function secondsSince(start: number): string {
  return `${((performance.now() - start) / 1000).toFixed(1)} s`;
}
