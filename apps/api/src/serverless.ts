import type { App } from './http/app';
import { unavailable } from './http/deadline';
import { baseHeaders, problemReply } from './http/reply';
import { createLog } from './log';
import { OperatorError } from './operator-error';
import { webFolder } from './paths';
import { createSite } from './server/site';
import { openServices } from './services';
import { type Environment, readSettings } from './settings';

/** What only the hosting platform can do. */
export interface Platform {
  /** Keeps the function alive after its reply, so that notices leave straight away. */
  waitUntil(work: Promise<unknown>): void;
  /** The caller's network address, from a header that the platform sets and callers cannot. */
  clientAddress(request: Request): string | undefined;
}

/** Kickstand as one fetch handler. It starts no timers: a scheduler calls /api/jobs instead. */
export function createHandler(
  platform: Platform,
  environment: Environment = process.env,
): (request: Request) => Promise<Response> {
  const settings = readSettings(environment);
  // A function is never a local trial, which would print mailed codes into the platform's logs.
  for (const name of ['DATABASE_URL', 'CRON_SECRET', 'PUBLIC_URL']) {
    if (!environment[name]?.trim()) throw new OperatorError(`${name} must be set for serverless.`);
  }
  const log = createLog(settings);
  let opening: Promise<App> | undefined;

  async function open(): Promise<App | undefined> {
    const overrides = { log, background: platform.waitUntil, streams: false };
    opening ??= openServices(settings, overrides).then((services) =>
      createSite(services, webFolder),
    );
    try {
      return await opening;
    } catch (error) {
      log.error({ err: error }, 'could not start');
      // A database that was away at the cold start must not spoil this instance for good.
      opening = undefined;
      return undefined;
    }
  }

  return async (request) => {
    const site = await open();
    if (!site) return problemReply(unavailable(), baseHeaders(new Date()));
    return site.fetch(request, { clientAddress: platform.clientAddress(request) ?? 'unknown' });
  };
}
