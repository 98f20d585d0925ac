import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onCleanUp } from '../cleanup';

/** What becomes of something that a client sends. The last one lets Postgres act on it unheard. */
export type Fate = 'pass' | 'swallow' | 'cut before' | 'cut after';

/** The network between the API and Postgres. */
export interface Relay {
  /** The database's address through the relay. */
  readonly url: string;
  fateOf(message: { text: string; inTransaction: boolean }): Fate;
}

function link(client: Socket, server: Socket, relay: Relay): void {
  let inTransaction = false;
  for (const socket of [client, server]) socket.setNoDelay().on('error', () => {});
  client.on('close', () => server.end());
  server.on('close', () => client.destroy());
  server.on('data', (bytes) => client.destroyed || client.write(bytes));
  client.on('data', (bytes) => {
    const text = bytes.toString('latin1');
    const fate = relay.fateOf({ text, inTransaction });
    if (fate === 'pass' || fate === 'cut after') server.write(bytes);
    if (fate.startsWith('cut')) client.resetAndDestroy();
    if (/BEGIN|COMMIT|ROLLBACK/.test(text)) inTransaction = !/COMMIT|ROLLBACK/.test(text);
  });
}

export async function startRelay(databaseUrl: string): Promise<Relay> {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const listener = createServer((client) => link(client, connect(Number(port), hostname), relay));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onCleanUp(() => listener.close());
  url.port = String((listener.address() as AddressInfo).port);
  const relay: Relay = { url: url.href, fateOf: () => 'pass' };
  return relay;
}
