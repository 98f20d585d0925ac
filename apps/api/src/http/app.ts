import { API_PREFIX, type Route, type RouteName, routes } from '@kickstand/contract';
import { Hono, type Context as HonoContext } from 'hono';
import { isUnavailable } from '../db/errors';
import { logFailure } from '../log';
import { authenticate } from '../modules/auth/authenticate';
import { handlers } from '../modules/handlers';
import type { Services } from '../services';
import type { Actor, PublicContext } from './context';
import { abortOnHangUp, REQUEST_TIMEOUT_MS, unavailable, withDeadline } from './deadline';
import { createFloodGuard, REQUESTS_PER_MINUTE } from './flood-guard';
import { type AnyInput, readInput } from './input';
import { notFound, Problem } from './problem';
import { baseHeaders, problemReply, successReply } from './reply';

export interface Caller {
  readonly clientAddress: string;
}

export interface App {
  fetch(request: Request, caller: Caller): Response | Promise<Response>;
}

export interface Limits {
  readonly timeoutMs?: number;
  readonly requestsPerMinute?: number;
}

type Call = HonoContext<{ Bindings: Caller }>;
// `handlers` is checked route by route; here the table and its handlers meet without their types.
type AnyHandler = (ctx: PublicContext & { actor?: Actor }, input: AnyInput) => Promise<unknown>;

/** Mounts every route of the contract: authenticate, authorise, validate, handle, reply. */
export function createApp(services: Services, limits: Limits = {}): App {
  const { timeoutMs = REQUEST_TIMEOUT_MS, requestsPerMinute = REQUESTS_PER_MINUTE } = limits;
  const { clock, database, log } = services;
  const admit = createFloodGuard(requestsPerMinute);

  async function authorise(c: Call, route: Route, now: Date): Promise<Actor | undefined> {
    if (route.access === 'public') return void (await admit(c.env.clientAddress));
    const actor = await authenticate(services, c.req.header('authorization'), now);
    await admit(actor?.id ?? c.env.clientAddress);
    if (!actor) throw new Problem(401, 'unauthenticated');
    if (!route.access.includes(actor.role)) throw new Problem(403, 'forbidden');
    return actor;
  }

  async function answer(c: Call, route: Route, handle: AnyHandler): Promise<Response> {
    const now = clock.now();
    const replyHeaders = baseHeaders(now);
    try {
      const result = await withDeadline(timeoutMs, services.background, async (deadline) => {
        const actor = await authorise(c, route, now);
        // Not for public routes: a sign-out must go through though its tab was closed.
        if (actor && route.method !== 'GET') abortOnHangUp(deadline, c.req.raw);
        const input = await readInput(c, route, now);
        return handle(
          {
            ...services,
            now,
            actor,
            db: database.db,
            transaction: (work) => database.transaction(work, deadline.signal),
            request: c.req.raw,
            clientAddress: c.env.clientAddress,
            replyHeaders,
          },
          input,
        );
      });
      return successReply(route, result, replyHeaders);
    } catch (error) {
      if (error instanceof Problem) return problemReply(error, replyHeaders);
      logFailure(log, error, 'request failed', { path: route.path });
      const problem = isUnavailable(error) ? unavailable() : new Problem(500, 'internal_error');
      return problemReply(problem, replyHeaders);
    }
  }

  const hono = new Hono<{ Bindings: Caller }>();
  for (const [name, route] of Object.entries<Route>(routes)) {
    hono.on(route.method, API_PREFIX + route.path, async (c) => {
      const began = performance.now();
      const reply = await answer(c, route, handlers[name as RouteName] as unknown as AnyHandler);
      // The route's name, never its URL: paths and queries hold tokens and e-mail addresses.
      const entry = {
        route: name,
        status: reply.status,
        ms: Math.round(performance.now() - began),
      };
      log[route.method === 'GET' && reply.ok ? 'debug' : 'info'](entry, 'request');
      return reply;
    });
  }
  hono.notFound(() => problemReply(notFound(), baseHeaders(clock.now())));
  return hono;
}
