import { buildServer } from './build-server';
import { buildWeb } from './build-web';

export async function buildAll(): Promise<void> {
  await Promise.all([buildWeb(), buildServer()]);
}
