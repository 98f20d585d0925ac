import { bodySchemaOf, type Route } from '@kickstand/contract';
import { idField, messageOf } from '@kickstand/domain';
import type { Context as HonoContext } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import * as v from 'valibot';
import { fieldProblem, notFound, Problem } from './problem';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_FIELD_PROBLEMS = 30;
const IDEMPOTENCY_KEY = /^[ -~]{1,255}$/;
const tokenParam = v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/));

export interface AnyInput {
  readonly params: Record<string, string>;
  readonly query: unknown;
  readonly body: unknown;
  readonly idempotencyKey?: string;
}

/** An unknown key is the caller's own text, so a path stops short of it. */
function fieldOf(issue: v.BaseIssue<unknown>): string {
  const path = issue.expected === 'never' ? issue.path?.slice(0, -1) : issue.path;
  return path?.map((step) => step.key).join('.') ?? '';
}

function parse(schema: v.GenericSchema, input: unknown): unknown {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;
  const fields = result.issues
    .slice(0, MAX_FIELD_PROBLEMS)
    .map((issue) => ({ field: fieldOf(issue), ...messageOf(issue) }));
  throw new Problem(400, 'invalid_input', { fields });
}

function readParams(c: HonoContext): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries<string>(c.req.param())) {
    const result = v.safeParse(/^id$|Id$/.test(name) ? idField : tokenParam, value);
    if (!result.success) throw notFound();
    params[name] = result.output;
  }
  return params;
}

async function limitBody(c: HonoContext, maxSize: number): Promise<void> {
  const refuse = (endsConnection: boolean): never => {
    const limit = maxSize < 2 ** 20 ? `${maxSize / 2 ** 10} kB` : `${maxSize / 2 ** 20} MB`;
    throw new Problem(413, 'body_too_large', { values: { limit }, endsConnection });
  };
  const length = !c.req.header('transfer-encoding') && c.req.header('content-length');
  if (Number(length) > maxSize) refuse(false);
  // Hono counts through a stream, which is slow, and which a refusal leaves blocking the connection.
  if (!length) await bodyLimit({ maxSize, onError: () => refuse(true) })(c, async () => {});
}

/** A body that is cut short or does not parse is the caller's fault. */
async function readUpTo<T>(c: HonoContext, maxSize: number, read: () => Promise<T>): Promise<T> {
  try {
    await limitBody(c, maxSize);
    return await read();
  } catch (error) {
    throw error instanceof Problem ? error : new Problem(400, 'malformed_body');
  }
}

async function readBody(c: HonoContext, route: Route, now: Date): Promise<unknown> {
  if (route.upload) {
    return new Uint8Array(await readUpTo(c, route.upload.maxBytes, () => c.req.arrayBuffer()));
  }
  const schema = bodySchemaOf(route, now);
  if (!schema) return undefined;
  const json = await readUpTo<unknown>(c, MAX_JSON_BYTES, async () =>
    JSON.parse((await c.req.text()) || '{}'),
  );
  // Valibot takes an array for an object, which a body of optional fields would let through.
  return parse(schema, Array.isArray(json) ? null : json);
}

/** The standard quotes the key; most callers do not. Both mean the same key. */
function readIdempotencyKey(c: HonoContext): string | undefined {
  const key = c.req.header('idempotency-key')?.replace(/^"(.*)"$/, '$1');
  if (key === undefined || IDEMPOTENCY_KEY.test(key)) return key;
  throw fieldProblem('Idempotency-Key', { code: 'invalid' });
}

export async function readInput(c: HonoContext, route: Route, now: Date): Promise<AnyInput> {
  return {
    params: readParams(c),
    query: route.query && parse(route.query, c.req.query()),
    idempotencyKey: route.idempotent && readIdempotencyKey(c),
    body: await readBody(c, route, now),
  };
}
