import type { ParamsOf, RouteName, Routes, SchemaOf } from '@kickstand/contract';
import type { Role } from '@kickstand/domain';
import type * as v from 'valibot';
import type { Db, Tx } from '../db/database';
import type { Services } from '../services';

/** Who is calling, as the database has it now, whatever their token says. */
export interface Actor {
  readonly id: string;
  readonly role: Role;
  readonly unitId: string | null;
  readonly sessionId: string;
}

export interface PublicContext extends Services {
  /** Read once per request, so that every rule sees the same moment. */
  readonly now: Date;
  readonly db: Db;
  /** Never commits once the request has been answered 503, or a signed-in caller has hung up. */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  readonly request: Request;
  readonly clientAddress: string;
  /** Added to the reply, whether it is a success or a problem. */
  readonly replyHeaders: Record<string, string>;
}

export interface Context extends PublicContext {
  readonly actor: Actor;
}

export interface Input<Name extends RouteName> {
  readonly params: ParamsOf<Routes[Name]>;
  readonly query: v.InferOutput<SchemaOf<Routes[Name], 'query'>>;
  readonly body: Routes[Name] extends { upload: object }
    ? Uint8Array
    : v.InferOutput<SchemaOf<Routes[Name], 'body'>>;
  readonly idempotencyKey?: string;
}

/** A reply that is not JSON. With a `filename`, browsers save it. */
export interface Download {
  readonly content: string | ReadableStream<Uint8Array>;
  readonly filename?: string;
}

export type Reply<Name extends RouteName> = Routes[Name] extends { reply: object }
  ? v.InferInput<SchemaOf<Routes[Name], 'reply'>>
  : Routes[Name] extends { download: string }
    ? Download
    : // biome-ignore lint/suspicious/noConfusingVoidType: a handler with no reply returns nothing
      void;

export type Handler<Name extends RouteName> = (
  ctx: Routes[Name]['access'] extends 'public' ? PublicContext : Context,
  input: Input<Name>,
) => Promise<Reply<Name>>;

/** A handler for each route of a table. */
export type Handlers<Table> = { readonly [Name in keyof Table & RouteName]: Handler<Name> };
