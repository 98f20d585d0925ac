import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { cacheFolder, root, secondsSince } from './run';

export interface Target {
  name: string;
  /** Files and folders, from the repository's root. */
  inputs: string[];
  output: string;
  build(): Promise<void>;
}

const NOT_AN_INPUT = /^(\..*|node_modules|dist.*|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesIn(path: string): string[] {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn))
    hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

/** Goes by the inputs' contents, since switching branches changes their dates but not them. */
export async function buildIfStale(target: Target): Promise<void> {
  const stamp = join(cacheFolder, `${target.name.replaceAll(' ', '-')}.stamp`);
  const current = fingerprint(target.inputs);
  const built = existsSync(join(root, target.output)) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === current) return;

  // Progress goes to stderr: `npm pack` keeps stdout for the tarball's name.
  console.error(`Building the ${target.name}…`);
  const start = performance.now();
  rmSync(stamp, { force: true });
  await target.build();
  mkdirSync(cacheFolder, { recursive: true });
  writeFileSync(stamp, current);
  console.error(`Built the ${target.name} in ${secondsSince(start)}.`);
}
