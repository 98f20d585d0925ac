import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { ExpoPushMessage } from 'expo-server-sdk';

type Message = ExpoPushMessage & { to: string };
type Failure = { status: number; code?: string; details?: unknown } | 'hang' | 'reset';

export interface ExpoService {
  origin: string;
  /** Messages that got an ok ticket, in order. */
  accepted: Message[];
  /** Each send request as it arrived, whatever the reply. */
  requests: { messages: Message[]; authorization?: string }[];
  /** Set these to script the replies. */
  failure: (messages: Message[]) => Failure | undefined;
  ticketError: (message: Message) => string | undefined;
  receipt: (message: Message) => 'ok' | 'missing' | (string & {});
  close(): Promise<void>;
}

/** Expo's push service on loopback, written from its documented replies. */
export async function startExpoService(): Promise<ExpoService> {
  const tickets = new Map<string, Message>();
  const refusal = (error: string, { to }: Message): object => ({
    status: 'error',
    message: `"${to}" failed`,
    details: { error },
  });

  function ticketFor(message: Message): object {
    const error = service.ticketError(message);
    if (error) return refusal(error, message);
    const id = randomUUID();
    tickets.set(id, message);
    service.accepted.push(message);
    return { status: 'ok', id };
  }

  function receiptsFor(ids: string[]): object {
    const entries = ids.flatMap((id) => {
      const message = tickets.get(id);
      const state = message ? service.receipt(message) : 'missing';
      if (!message || state === 'missing') return [];
      return [[id, state === 'ok' ? { status: 'ok' } : refusal(state, message)]];
    });
    return Object.fromEntries(entries);
  }

  const server = createServer(async (request, response) => {
    const body = JSON.parse(await readBody(request));
    const sending = request.url === '/--/api/v2/push/send';
    const { authorization } = request.headers;
    if (sending) service.requests.push({ messages: body, authorization });
    const failure = overLimit(body) ?? service.failure(sending ? body : []);
    if (failure) return fail(response, failure);
    response.end(JSON.stringify({ data: sending ? body.map(ticketFor) : receiptsFor(body.ids) }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const service: ExpoService = {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accepted: [],
    requests: [],
    failure: () => undefined,
    ticketError: () => undefined,
    receipt: () => 'ok',
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return service;
}

async function readBody(request: IncomingMessage): Promise<string> {
  const bytes = await buffer(request);
  return (request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes).toString();
}

function overLimit(body: Message[] | { ids: string[] }): Failure | undefined {
  if (Array.isArray(body)) {
    return body.length > 100 ? { status: 400, code: 'PUSH_TOO_MANY_NOTIFICATIONS' } : undefined;
  }
  return body.ids.length > 1000 ? { status: 400, code: 'PUSH_TOO_MANY_RECEIPTS' } : undefined;
}

function fail(response: ServerResponse, failure: Failure): void {
  if (failure === 'hang') return;
  if (failure === 'reset') {
    response.destroy();
    return;
  }
  const { status, code, details } = failure;
  const errors = [{ code, message: 'The request failed', details }];
  response.writeHead(status).end(code ? JSON.stringify({ errors }) : '<h1>Unavailable</h1>');
}
