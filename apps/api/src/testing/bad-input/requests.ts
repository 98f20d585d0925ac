import {
  type AnyRequest,
  bodySchemaOf,
  paramNamesOf,
  type Route,
  toWire,
  type WireRequest,
} from '@kickstand/contract';
import fc from 'fast-check';
import { type Field, fieldsOf, type Path, withValue } from './fields';
import * as values from './values';

const { json } = values;

/** A good request, spoilt in one way. */
export interface Spoilt {
  readonly how: string;
  readonly wire: WireRequest;
  /** False if the API may have good reason to accept it. */
  readonly isBad: boolean;
}

export interface Target {
  readonly route: Route;
  readonly request: AnyRequest;
  readonly now: Date;
  /** Of real records, to be named where one of another kind belongs. */
  readonly ids: readonly string[];
  /** One that the route gave out. */
  readonly cursor?: string;
  readonly seed: number;
}

type Value = readonly [text: string, isBad: boolean];
const bad = (text: string): Value => [text, true];
const awkward = (text: string): Value => [text, false];

const MARK = 'MARKED-PLACE';
const HOLDS_A_TIME = /\b(date|from|to|hours|breaks)\b|(Date|At|Ready)$/;

function inUrl(text: string): string {
  const plain = text.startsWith('"') ? JSON.parse(text) : text;
  return encodeURIComponent(Buffer.from(plain).toString());
}

function marked({ route, request }: Target, path: Path): WireRequest {
  return toWire(route, withValue(request, path, MARK) as AnyRequest);
}

function spoil(wire: WireRequest, where: Path, [text, isBad]: Value, urlText = inUrl): Spoilt {
  const change =
    where[0] === 'body'
      ? { body: String(wire.body).replace(json(MARK), () => text) }
      : { url: wire.url.replace(MARK, () => urlText(text)) };
  return { how: `${where.join('.')} = ${text.slice(0, 60)}`, wire: { ...wire, ...change }, isBad };
}

function valuesFor(target: Target, where: Path, { types, edges }: Field): Value[] {
  const isPassword = /password/i.test(String(where.at(-1)));
  const wrongTypes = Object.entries(values.ONE_OF_EACH_TYPE).filter(([is]) => !types.includes(is));
  const seed = target.seed + where.join().length;
  return [
    ...wrongTypes.map(([, text]) => bad(text)),
    ...values.IMPOSSIBLE_VALUES.map(bad),
    ...values.IMPOSSIBLE_TEXTS.map(isPassword ? awkward : bad),
    ...values.IMPOSSIBLE_DATES.map(HOLDS_A_TIME.test(where.join()) ? bad : awkward),
    ...values.AWKWARD_VALUES.map(awkward),
    ...[...edges, ...(/Ids?\b/.test(where.join()) ? target.ids : [])].map(json).map(awkward),
    ...fc.sample(fc.json({ stringUnit: 'binary' }), { seed, numRuns: 5 }).map(awkward),
  ];
}

function spoiltFields(target: Target, part: 'query' | 'body', fields: Field[]): Spoilt[] {
  return fields.flatMap((field) => {
    const where = [part, ...field.path];
    const wire = marked(target, where);
    const escapes = part === 'query' ? values.BROKEN_ESCAPES : [];
    return [
      ...valuesFor(target, where, field).map((value) => spoil(wire, where, value)),
      ...escapes.map((text) => spoil(wire, where, bad(text), String)),
    ];
  });
}

function spoiltParams(target: Target): Spoilt[] {
  return paramNamesOf(target.route).flatMap((name) => {
    const where = ['params', name];
    const wire = marked(target, where);
    const nonsense = [...values.BROKEN_ESCAPES, '1', 'null', '__proto__', 'x'.repeat(5000)];
    return [
      ...nonsense.map((text) => spoil(wire, where, bad(text), String)),
      ...target.ids.map((id) => spoil(wire, where, awkward(id))),
    ];
  });
}

/** Real cursors cut short, and with each of their parts replaced. */
function spoiltCursors(target: Target): Spoilt[] {
  if (!target.cursor) return [];
  const where = ['query', 'cursor'];
  const key: unknown[] = JSON.parse(Buffer.from(target.cursor, 'base64url').toString());
  const parts = values.ALL_VALUES;
  const keys = key.flatMap((_, index) =>
    parts.map((part) => json(key.with(index, MARK)).replace(json(MARK), () => part)),
  );
  const encode = (text: string): string => Buffer.from(text).toString('base64url');
  const wire = marked(target, where);
  return [json(key).slice(0, -3), json(key.slice(1)), json([...key, 1]), ...parts, ...keys].map(
    (text) => spoil(wire, where, awkward(text), encode),
  );
}

function spoiltJson(wire: WireRequest): Spoilt[] {
  const good = String(wire.body);
  const bodies = {
    'cut short': good.slice(0, -1),
    'not an object': `[${good}]`,
    null: 'null',
    'a form': 'name=Rita',
    'deeply nested': values.DEEP_ARRAY,
    oversize: good + ' '.repeat(65_536),
    'UTF-16': Buffer.from(good, 'utf16le'),
  };
  const withExtra = (extra: string): string =>
    `{${extra}${good === '{}' ? '' : ','}${good.slice(1)}`;
  const extras = [`"extra":${values.DEEP_OBJECT}`, '"__proto__":{"role":"admin"}'];
  return [
    ...Object.entries(bodies).map(([how, body]) => ({ how, wire: { ...wire, body }, isBad: true })),
    ...['{}', ...extras.map(withExtra)].map((body) => ({
      how: `body = ${body.slice(0, 30)}`,
      wire: { ...wire, body },
      isBad: false,
    })),
  ];
}

function spoiltFile(wire: WireRequest, maxBytes: number, seed: number): Spoilt[] {
  const good = String(wire.body);
  const as = (how: string, body: string | Uint8Array, isBad: boolean): Spoilt => ({
    how: `file: ${how}`,
    wire: { ...wire, body },
    isBad,
  });
  const noise = fc.sample(fc.uint8Array({ minLength: 1, maxLength: 2000 }), { seed, numRuns: 20 });
  return [
    as('oversize', good.padEnd(maxBytes + 1, '\n'), true),
    as('empty', '', true),
    ...noise.map((bytes) => as(`noise ${bytes.slice(0, 8)}`, bytes, true)),
    ...(good.match(/[^,\n]+/g) ?? []).flatMap((cell) =>
      values.ALL_VALUES.map((text) => {
        const body = good.replace(cell, () => decodeURIComponent(inUrl(text)));
        return as(`${cell} = ${text.slice(0, 60)}`, body, false);
      }),
    ),
  ];
}

/** Every way in which this module can spoil a request, found from its route's schemas. */
export function spoiltRequests(target: Target): Spoilt[] {
  const { route, request, now, seed } = target;
  const wire = toWire(route, request);
  return [
    ...spoiltParams(target),
    ...spoiltFields(target, 'query', fieldsOf(route.query)),
    ...spoiltFields(target, 'body', fieldsOf(bodySchemaOf(route, now))),
    ...spoiltCursors(target),
    ...(route.body ? spoiltJson(wire) : []),
    ...(route.upload ? spoiltFile(wire, route.upload.maxBytes, seed) : []),
    ...values.AWKWARD_HEADERS.map((headers) => ({
      how: `headers = ${json(headers).slice(0, 60)}`,
      wire: { ...wire, headers: { ...wire.headers, ...headers } },
      isBad: false,
    })),
  ];
}
