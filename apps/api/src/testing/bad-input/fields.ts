import type * as v from 'valibot';

export type Path = readonly (string | number)[];

/** One place in a request where a value goes. */
export interface Field {
  readonly path: Path;
  /** The JSON types that its schema takes. */
  readonly types: readonly string[];
  /** The limits and choices that its schema names, and their neighbours. */
  readonly edges: readonly unknown[];
}

/** What valibot's schemas and actions say about themselves. */
interface Node {
  readonly type: string;
  readonly wrapped?: Node;
  readonly entries?: Record<string, Node>;
  readonly item?: Node;
  readonly items?: Node[];
  readonly options?: unknown[];
  readonly literal?: unknown;
  readonly pipe?: Node[];
  readonly requirement?: unknown;
}

function alternativesOf(node: Node): Node[] {
  if (node.wrapped) return alternativesOf(node.wrapped);
  const isChoice = ['union', 'variant', 'intersect'].includes(node.type);
  return isChoice ? (node.options as Node[]).flatMap(alternativesOf) : [node];
}

function choicesOf(node: Node): unknown[] {
  if (node.type === 'boolean') return [true, false];
  if (node.type === 'literal') return [node.literal];
  return node.type === 'picklist' ? (node.options ?? []) : [];
}

function typeOf(node: Node): string {
  if (node.entries) return 'object';
  if (node.item || node.items) return 'array';
  const [choice] = choicesOf(node);
  return choice === undefined ? node.type : typeof choice;
}

function limitsOf({ requirement, pipe = [], wrapped }: Node): number[] {
  const own =
    typeof requirement === 'number' ? [requirement - 1, requirement, requirement + 1] : [];
  return [...own, ...[...pipe, ...(wrapped ? [wrapped] : [])].flatMap(limitsOf)];
}

function childrenOf(node: Node): [string | number, Node][] {
  if (node.entries) return Object.entries(node.entries);
  return [...(node.items ?? (node.item ? [node.item] : [])).entries()];
}

function fieldsUnder(node: Node, path: Path): Field[] {
  return alternativesOf(node)
    .flatMap(childrenOf)
    .flatMap(([key, child]) => {
      const alternatives = alternativesOf(child);
      const field = {
        path: [...path, key],
        types: alternatives.map(typeOf),
        edges: [...limitsOf(child), ...alternatives.flatMap(choicesOf)],
      };
      return [field, ...fieldsUnder(child, field.path)];
    });
}

/** Every field of a schema, at any depth, optional ones too. */
export function fieldsOf(schema: v.GenericSchema | undefined): Field[] {
  return schema ? fieldsUnder(schema, []) : [];
}

/** A copy of `whole` with `value` at `path`, making what is missing on the way. */
export function withValue(whole: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const inner = withValue((whole as Record<string, unknown> | null)?.[key], rest, value);
  return Object.assign(typeof key === 'number' ? [] : {}, whole, { [key]: inner });
}
