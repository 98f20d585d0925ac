import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const tasks: (() => unknown)[] = [];

/** Whatever the helpers here start is stopped after each test, the latest first. */
export function onCleanUp(task: () => unknown): void {
  tasks.push(task);
}

export async function cleanUp(): Promise<void> {
  for (const task of tasks.splice(0).reverse()) await task();
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'kickstand-test-'));
  onCleanUp(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
