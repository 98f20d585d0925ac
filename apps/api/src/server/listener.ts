import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { safeMessage } from '../log';
import { OperatorError } from '../operator-error';

export interface Listener {
  port: number;
  url: string;
  /** Takes no new connections, and lets the requests under way finish. */
  drain(): Promise<void>;
}

// Longer than a request may take.
const DRAIN_MS = 15_000;
// Longer than proxies keep an idle connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 130_000;

function cannotListen(error: NodeJS.ErrnoException, host: string, port: number): OperatorError {
  if (error.code === 'EADDRINUSE') {
    return new OperatorError(`Port ${port} is taken. Stop what uses it, or set another PORT.`);
  }
  return new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${safeMessage(error)}.`);
}

function urlOf(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

export async function listen(
  host: string,
  port: number,
  answer: RequestListener,
): Promise<Listener> {
  let underWay = 0;
  const hangUpIfDrained = (): void => {
    if (underWay === 0 && !server.listening) server.closeAllConnections();
  };
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    underWay++;
    if (!server.listening) response.setHeader('Connection', 'close');
    response.on('close', () => {
      underWay--;
      hangUpIfDrained();
    });
    answer(request, response);
  });
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw cannotListen(error, host, port);
  });
  const bound = (server.address() as AddressInfo).port;
  return {
    port: bound,
    url: urlOf(host, bound),
    async drain() {
      const closed = once(server.close(), 'close');
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      hangUpIfDrained();
      await closed;
      clearTimeout(deadline);
    },
  };
}
