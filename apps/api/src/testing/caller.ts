import {
  type AnyRequest,
  type ProblemBody,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
  routes,
  toWire,
  type WireRequest,
} from '@kickstand/contract';

export interface Answer<Body> {
  readonly status: number;
  readonly headers: Headers;
  /** The reply, or the problem when `status` says so. */
  readonly body: Body & Partial<Omit<ProblemBody, 'status'>>;
}

type Request<Name extends RouteName> = RequestOf<Name> & { headers?: Record<string, string> };

/** One function per route. Unlike the app's client, it returns a refusal rather than throw it. */
export type TestCaller = {
  [Name in RouteName]: (request?: Request<Name>) => Promise<Answer<ReplyOf<Name>>>;
} & {
  /** Any request, with a URL relative to the origin: for streams and for malformed calls. */
  raw(url: string, init?: RequestInit & { headers?: Record<string, string> }): Promise<Response>;
};

export type Send = (url: string, init: RequestInit) => Promise<Response> | Response;

export function createCaller(send: Send, accessToken?: () => Promise<string>): TestCaller {
  const raw: TestCaller['raw'] = async (url, init) => {
    const bearer = accessToken && { authorization: `Bearer ${await accessToken()}` };
    return send(url, { ...init, headers: { ...bearer, ...init?.headers } });
  };
  const call = (route: Route) => async (request?: AnyRequest & { headers?: object }) => {
    const { url, method, body, headers } = toWire(route, request);
    const reply = await raw(url, {
      method,
      body: body as BodyInit | undefined,
      headers: { ...headers, ...request?.headers },
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    const { status } = reply;
    return { status, headers: reply.headers, body: await (isJson ? reply.json() : reply.text()) };
  };
  const calls = Object.entries<Route>(routes).map(([name, route]) => [name, call(route)]);
  return { ...Object.fromEntries(calls), raw };
}

/** Sends a request as it stands and reads the reply to its end, unless it is a stream. */
export async function sendWire(
  caller: TestCaller,
  { url, body, ...init }: WireRequest,
): Promise<{ status: number; text: string }> {
  const reply = await caller.raw(url, { ...init, body: body as BodyInit | undefined });
  const isStream = reply.headers.get('content-type')?.startsWith('text/event-stream');
  if (isStream) await reply.body?.cancel();
  return { status: reply.status, text: isStream ? '' : await reply.text() };
}
