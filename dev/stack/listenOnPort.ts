import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Port 0 picks a free port. */
export async function listenOnPort(
  listener: RequestListener,
  port: number,
  bindAddress = '127.0.0.1',
) {
  // With Node's five seconds, a busy client can reuse a connection just as the server closes it.
  const server = createServer({ keepAliveTimeout: 600_000 }, listener).listen(port, bindAddress);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
