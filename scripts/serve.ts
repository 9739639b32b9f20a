import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web build to this computer only, on `port` or, if that is taken, on any free one. */
export async function serve(folder: string, port: number): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(folder, { single: true, dev: true }));
  const listen = (on: number): Promise<unknown> => once(server.listen(on, '127.0.0.1'), 'listening');
  await listen(port).catch(() => listen(0));
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
