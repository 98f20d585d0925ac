import type { IncomingMessage } from 'node:http';
import proxyAddr from 'proxy-addr';

/** Anyone can send X-Forwarded-For, so it counts only as far as trusted proxies wrote it. */
export function clientAddressReader(
  trustProxy: string[] = [],
): (request: IncomingMessage) => string {
  const trusted = proxyAddr.compile(trustProxy);
  return (request) => proxyAddr(request, trusted);
}
