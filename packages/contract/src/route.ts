import type { Role } from '@kickstand/domain';
import type * as v from 'valibot';

export const API_PREFIX = '/api/v1';

/** One HTTP call. The server, the OpenAPI document and the client are all made from these. */
export interface Route {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id` or ending in `Id` is a UUID. */
  readonly path: string;
  readonly summary: string;
  readonly access: 'public' | readonly Role[];
  readonly query?: v.GenericSchema;
  /** JSON. A schema that depends on the date is given as a function of it. */
  readonly body?: v.GenericSchema | ((now: Date) => v.GenericSchema);
  /** A file in place of a JSON body. */
  readonly upload?: { readonly contentType: string; readonly maxBytes: number };
  /** Takes an `Idempotency-Key` header. */
  readonly idempotent?: true;
  /** 200 with a reply, and 204 without, unless given. */
  readonly status?: 201 | 202;
  readonly reply?: v.GenericSchema;
  /** The media type of a reply that is a file or a stream. */
  readonly download?: string;
}

export function defineRoutes<const Table extends Record<string, Route>>(table: Table): Table {
  return table;
}

export function statusOf(route: Route): number {
  return route.status ?? (route.reply || route.download ? 200 : 204);
}

export function bodySchemaOf(route: Route, now: Date): v.GenericSchema | undefined {
  return typeof route.body === 'function' ? route.body(now) : route.body;
}

export function paramNamesOf(route: Route): string[] {
  return route.path.match(/:\w+/g)?.map((param) => param.slice(1)) ?? [];
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

/** The schema that a route has under `Key`, or never. */
export type SchemaOf<R, Key extends 'query' | 'body' | 'reply'> =
  R extends Record<Key, infer Declared>
    ? Extract<Declared extends (now: Date) => infer Made ? Made : Declared, v.GenericSchema>
    : never;
