import type { liveRoutes } from '@kickstand/contract';
import type { Actor, Context, Handler, Handlers } from '../../http/context';
import { Problem } from '../../http/problem';
import { authenticate } from '../auth/authenticate';
import { registerLocalDevice } from '../devices/registrations';
import type { Audience } from './publish';
import { type EventStream, openEventStream } from './stream';

/** On one instance. */
const MAX_STREAMS_PER_ACCOUNT = 20;
const RETRY = { retryAfterSeconds: 30 };

function audiencesOf({ id, sessionId, role, unitId }: Actor): Audience[] {
  const audiences: Audience[] = [`user:${id}`, `session:${sessionId}`];
  if (unitId) audiences.push(`unit:${unitId}`);
  if (role === 'admin') audiences.push('admins');
  return audiences;
}

/** A sign-out or a new role may have been announced just before the stream began to listen. */
async function endUnlessStillAllowed(ctx: Context, stream: EventStream): Promise<void> {
  const authorization = ctx.request.headers.get('authorization') ?? undefined;
  const actor = await authenticate(ctx, authorization, ctx.now).catch(() => undefined);
  if (actor?.role !== ctx.actor.role || actor.unitId !== ctx.actor.unitId) stream.end();
}

const streamEvents: Handler<'streamEvents'> = async (ctx, { query }) => {
  const { actor, live, request } = ctx;
  if (query.localPush && ctx.settings.push === 'local') {
    await registerLocalDevice(ctx, actor.sessionId);
  }
  if (!(await live.available())) throw new Problem(503, 'stream_unavailable', RETRY);
  if (live.count(`user:${actor.id}`) >= MAX_STREAMS_PER_ACCOUNT) {
    throw new Problem(429, 'too_many_streams', {
      ...RETRY,
      values: { max: MAX_STREAMS_PER_ACCOUNT },
    });
  }
  // Nobody would read these, so nobody would end them.
  if (request.method === 'HEAD' || request.signal.aborted) return { content: '' };

  const stream = openEventStream(live, audiencesOf(actor));
  ctx.background(endUnlessStillAllowed(ctx, stream));
  // Stops nginx from holding events back.
  ctx.replyHeaders['x-accel-buffering'] = 'no';
  return { content: stream.body };
};

export const liveHandlers: Handlers<typeof liveRoutes> = { streamEvents };
