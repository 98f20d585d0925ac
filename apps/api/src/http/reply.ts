import { PROBLEM_CONTENT_TYPE, type Route, statusOf } from '@kickstand/contract';
import * as v from 'valibot';
import type { Download } from './context';
import type { Problem } from './problem';

type HeaderValues = Record<string, string>;

export function baseHeaders(now: Date): HeaderValues {
  return {
    // The app sets its clock by this one.
    date: now.toUTCString(),
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  };
}

function downloadReply(type: string, download: Download, headers: HeaderValues): Response {
  headers['content-type'] = `${type}; charset=utf-8`;
  if (download.filename) {
    const safeName = download.filename.replace(/[^\w.-]+/g, '-');
    headers['content-disposition'] = `attachment; filename="${safeName}"`;
  }
  return new Response(download.content, { headers });
}

/** A reply goes through its schema, which drops every field that the route does not name. */
export function successReply(route: Route, result: unknown, headers: HeaderValues): Response {
  if (route.download) return downloadReply(route.download, result as Download, headers);
  const status = statusOf(route);
  if (!route.reply) return new Response(null, { status, headers });

  const reply = v.safeParse(route.reply, result);
  if (!reply.success) {
    throw new Error(`The reply breaks its schema at ${v.getDotPath(reply.issues[0])}`);
  }
  headers['content-type'] = 'application/json';
  return new Response(JSON.stringify(reply.output), { status, headers });
}

export function problemReply(problem: Problem, headers: HeaderValues): Response {
  const { retryAfterSeconds, endsConnection } = problem.details;
  headers['content-type'] = PROBLEM_CONTENT_TYPE;
  if (retryAfterSeconds) headers['retry-after'] = String(retryAfterSeconds);
  if (endsConnection) headers.connection = 'close';
  if (problem.status === 401) headers['www-authenticate'] = 'Bearer';
  return new Response(JSON.stringify(problem.toBody()), { status: problem.status, headers });
}
