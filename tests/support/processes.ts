import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../../apps/api/src/settings';
import { builtCommand } from '../../scripts/lib/build-server';
import { onCleanUp, scratchFolder } from './cleanup';

export interface Program {
  pid: number;
  /** What it has printed so far, on both streams. */
  output(): string;
  /** The exit code, or null after a signal that it did not handle. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
  /** Waits until it prints a match, and fails if it exits first. */
  prints(pattern: RegExp): Promise<RegExpMatchArray>;
}

export interface ApiProcess extends Program {
  url: string;
}

const KEPT_OUTPUT = 200_000;
// A test's process ends before optimising the embedded database's WebAssembly would pay.
const CHECKOUT_COMMAND = [process.execPath, '--liftoff-only', builtCommand];

/** Runs in an empty folder with none of the developer's settings, so it can reach nothing real. */
export function startProgram([file, ...args]: string[], env: Environment = {}): Program {
  const child = spawn(String(file), args, {
    cwd: scratchFolder(),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output = (output + text).slice(-KEPT_OUTPUT);
    });
  }
  const exited = once(child, 'close').then(([code]) => code);
  const stop: Program['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  onCleanUp(() => stop('SIGKILL'));

  async function prints(pattern: RegExp): Promise<RegExpMatchArray> {
    for (let running = true; ; ) {
      const match = output.match(pattern);
      if (match) return match;
      if (!running) throw new Error(`It exited without printing ${pattern}:\n${output}`);
      running = await Promise.race([
        once(child.stdout, 'data').then(Boolean),
        exited.then(() => false),
      ]);
    }
  }
  return { pid: Number(child.pid), output: () => output, exited, stop, prints };
}

/** A real `kickstand` process on a free port, ready for requests. */
export async function startApiProcess(
  env: Environment = {},
  command = CHECKOUT_COMMAND,
): Promise<ApiProcess> {
  const program = startProgram(command, env);
  const [, url] = await program.prints(/is running at (\S+)\n/);
  return { ...program, url: String(url) };
}

/** Runs a `kickstand` subcommand to its end. */
export async function kickstand(
  args: string[],
  env: Environment = {},
  command = CHECKOUT_COMMAND,
): Promise<{ code: number | null; output: string }> {
  const program = startProgram([...command, ...args], env);
  return { code: await program.exited, output: program.output() };
}
