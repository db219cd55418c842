import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a folder on a free port of this computer. */
export async function host(root: string) {
  const server = createServer(sirv(root, { dev: true }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const stop = () => server.close().closeAllConnections();
  return { address: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, stop };
}
