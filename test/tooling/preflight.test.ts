import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { assertInstalled, assertPortAvailable } from '../../dev/stack/preflight';
import { LOOPBACK_HOST } from '../../dev/stack/settings';

test('a missing program is named, with its install hint', () => {
  expect(() => assertInstalled('evensides-missing', [], 'Install it.')).toThrow(
    '"evensides-missing" is not installed or not on PATH. Install it.',
  );
});

test('a busy port is named, with its purpose', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortAvailable(LOOPBACK_HOST, port, 'auth')).rejects.toThrow(
    `Port ${port} (auth) is in use.`,
  );
  server.close();
});
