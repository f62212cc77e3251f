import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/**
 * Past `max`, closes the connection that has gone longest without a new request. Node's own
 * `maxConnections` refuses the newcomer, so idle connections could shut everyone out.
 */
export function limitConnections(server: Server, max: number): void {
  const oldestFirst = new Set<Socket>();

  server.on('connection', (socket) => {
    oldestFirst.add(socket);
    socket.once('close', () => oldestFirst.delete(socket));
    const [oldest] = oldestFirst;
    if (oldest && oldestFirst.size > max) oldestFirst.delete(oldest.destroy());
  });

  server.prependListener('request', ({ socket }, response) => {
    // Sent before the last was answered. No app does that, and one connection could queue thousands.
    if (!response.socket) socket.destroy();
    else if (oldestFirst.delete(socket)) oldestFirst.add(socket);
  });
}
