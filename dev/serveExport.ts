import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

interface Site {
  readonly url: string;
  close(): void;
}

/** Serves an export on a free loopback port. */
export async function serveExport(folder = 'dev/dist'): Promise<Site> {
  if (!existsSync(folder)) throw new Error('There is no export yet. Run `npm run build:dev`.');
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
