import { expect, test } from 'vitest';
import { clientAddressReader } from './client-address';

test.each([
  ['no proxy is configured', undefined, '10.0.0.1', '203.0.113.7', '10.0.0.1'],
  ['a trusted proxy forwards it', ['10.0.0.0/8'], '10.0.0.1', '203.0.113.7', '203.0.113.7'],
  ['the client made up a hop', ['10.0.0.0/8'], '10.0.0.1', '192.0.2.1, 203.0.113.7', '203.0.113.7'],
  ['the client went round the proxy', ['10.0.0.0/8'], '203.0.113.7', '10.0.0.2', '203.0.113.7'],
  ['the proxy came over IPv6', ['loopback'], '::ffff:127.0.0.1', '203.0.113.7', '203.0.113.7'],
])("the client's address when %s", (_, trusted, remoteAddress, forwardedFor, expected) => {
  const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwardedFor } };
  expect(clientAddressReader(trusted)(request)).toBe(expected);
});
