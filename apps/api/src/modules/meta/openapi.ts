import {
  API_PREFIX,
  bodySchemaOf,
  PROBLEM_CONTENT_TYPE,
  paramNamesOf,
  type Route,
  routes,
  statusOf,
} from '@kickstand/contract';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

const message = { code: v.string(), values: v.optional(v.record(v.string(), v.unknown())) };
const problemSchema = v.object({
  status: v.number(),
  title: v.string(),
  ...message,
  errors: v.optional(v.array(v.object({ field: v.string(), message: v.string(), ...message }))),
});

function describe(schema: v.GenericSchema, typeMode: 'input' | 'output'): JsonSchema {
  // Checks written in code, such as "a real date", have no JSON Schema form and are left out.
  const options = { target: 'draft-2020-12', errorMode: 'ignore', typeMode } as const;
  const { $schema: _, ...described } = toJsonSchema(schema, options);
  return described;
}

function parametersOf(route: Route): object[] {
  const text = { type: 'string' };
  const query = route.query ? describe(route.query, 'input') : {};
  return [
    ...paramNamesOf(route).map((name) => ({ name, in: 'path', required: true, schema: text })),
    ...Object.entries(query.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query.required?.includes(name) ?? false,
      schema,
    })),
    ...(route.idempotent ? [{ name: 'Idempotency-Key', in: 'header', schema: text }] : []),
  ];
}

function requestBodyOf(route: Route, now: Date): object | undefined {
  if (route.upload) return { required: true, content: { [route.upload.contentType]: {} } };
  const body = bodySchemaOf(route, now);
  if (!body) return undefined;
  return { required: true, content: { 'application/json': { schema: describe(body, 'input') } } };
}

function contentOf(route: Route): object | undefined {
  if (route.download) return { [route.download]: {} };
  return route.reply && { 'application/json': { schema: describe(route.reply, 'output') } };
}

function operationOf(name: string, route: Route, now: Date): object {
  return {
    operationId: name,
    summary: route.summary,
    description: route.access === 'public' ? undefined : `Roles: ${route.access.join(', ')}.`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route, now),
    responses: {
      [statusOf(route)]: { description: 'Success', content: contentOf(route) },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function openApiDocument(now: Date): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route, now) };
  }
  const problem = { [PROBLEM_CONTENT_TYPE]: { schema: describe(problemSchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Kickstand', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Problem: { description: 'A refusal or a failure', content: problem } },
    },
  };
}
