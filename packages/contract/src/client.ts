import type { AxiosInstance } from 'axios';
import type * as v from 'valibot';
import { API_PREFIX, type ParamsOf, type Route, type SchemaOf } from './route';
import { type RouteName, type Routes, routes } from './table';

/** `{ key: Value }`: absent if the route has no such part, optional if all of it is optional. */
type Part<Key extends string, Value> = [Value] extends [never]
  ? unknown
  : Record<never, never> extends Value
    ? { [K in Key]?: Value }
    : { [K in Key]: Value };

export type BodyOf<Name extends RouteName> = Routes[Name] extends { upload: object }
  ? Uint8Array | string
  : v.InferInput<SchemaOf<Routes[Name], 'body'>>;

export type QueryOf<Name extends RouteName> = v.InferInput<SchemaOf<Routes[Name], 'query'>>;

export type RequestOf<Name extends RouteName> = Part<'params', ParamsOf<Routes[Name]>> &
  Part<'query', QueryOf<Name>> &
  Part<'body', BodyOf<Name>> & { idempotencyKey?: string; signal?: AbortSignal };

export type ReplyOf<Name extends RouteName> = Routes[Name] extends { reply: object }
  ? v.InferOutput<SchemaOf<Routes[Name], 'reply'>>
  : Routes[Name] extends { download: string }
    ? string
    : undefined;

export type Client = {
  [Name in RouteName]: Record<never, never> extends RequestOf<Name>
    ? (request?: RequestOf<Name>) => Promise<ReplyOf<Name>>
    : (request: RequestOf<Name>) => Promise<ReplyOf<Name>>;
};

export interface AnyRequest {
  readonly params?: Readonly<Record<string, string>>;
  readonly query?: Readonly<Record<string, unknown>>;
  readonly body?: unknown;
  readonly idempotencyKey?: string;
  readonly signal?: AbortSignal;
}

export interface WireRequest {
  readonly method: Route['method'];
  readonly url: string;
  readonly headers: Record<string, string>;
  readonly body?: string | Uint8Array;
}

/** A call as it goes over HTTP, with a URL relative to the server's origin. */
export function toWire(route: Route, request: AnyRequest = {}): WireRequest {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(request.params?.[name] ?? ''),
  );
  const query = Object.entries(request.query ?? {})
    // A first page's missing cursor comes back from the saved cache as null.
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  const headers: Record<string, string> = {};
  if (request.idempotencyKey) headers['idempotency-key'] = `"${request.idempotencyKey}"`;
  const wire = { method: route.method, url: API_PREFIX + path + (query && `?${query}`), headers };
  if (!route.body && !route.upload) return wire;

  headers['content-type'] = route.upload?.contentType ?? 'application/json';
  const file = request.body as string | Uint8Array;
  return { ...wire, body: route.upload ? file : JSON.stringify(request.body ?? {}) };
}

/** A file takes longer over a phone's connection than anything else does. */
const UPLOAD_TIMEOUT = 60_000;

/** One typed function per route. `http` carries the server's origin, the token and the time-out. */
export function createClient(http: AxiosInstance): Client {
  const call = (route: Route) => async (request?: AnyRequest) => {
    const { body, ...wire } = toWire(route, request);
    const reply = await http.request<string>({
      ...wire,
      data: body,
      signal: request?.signal,
      ...(route.upload && { timeout: UPLOAD_TIMEOUT }),
      responseType: 'text',
      transformRequest: (data) => data,
      // A downloaded file stays text even when it is JSON; problems are always parsed.
      transformResponse: (data: string, headers, status = 200) =>
        String(headers['content-type']).includes('json') && (!route.download || status >= 400)
          ? JSON.parse(data)
          : data,
    });
    return route.reply || route.download ? reply.data : undefined;
  };
  const calls = Object.entries<Route>(routes).map(([name, route]) => [name, call(route)]);
  return Object.fromEntries(calls);
}
