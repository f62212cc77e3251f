import { connect, type Socket } from 'node:net';
import { MAX_PUSH_BYTES } from '@/domain/sync/protocol';
import { wireRows, type WireRow } from './calls';
import type { ServerProcess } from './serverProcess';

/** Rows of nearly 16 KB. 250 of them fill a push. */
export const largeRows = (count: number): WireRow[] =>
  wireRows(count, { note: 'x'.repeat(16_000) });

/** A body within the size limit that would take over twenty times as much memory once parsed. */
export const junkBody = (): Buffer =>
  Buffer.from(`{"rows":[],"x":[${'{},'.repeat((MAX_PUSH_BYTES - 100) / 3)}{}]}`);

/** Reads nothing of the reply until it is resumed. */
function rawConnection({ url }: ServerProcess): Socket {
  return connect(Number(new URL(url).port), '127.0.0.1')
    .on('error', () => {})
    .pause();
}

const head = (request: string, key: string, ...headers: string[]): string =>
  [`${request} HTTP/1.1`, 'Host: test', `Authorization: Bearer ${key}`, ...headers, '\r\n'].join(
    '\r\n',
  );

/** Stalls if `declaredBytes` is more than the body has. */
export function rawPush(
  server: ServerProcess,
  key: string,
  body: Buffer,
  declaredBytes = body.length,
): Socket {
  const socket = rawConnection(server);
  const headers = ['Content-Type: application/json', `Content-Length: ${declaredBytes}`];
  socket.write(head('POST /sync/push', key, ...headers));
  socket.write(body);
  return socket;
}

export function rawPull(server: ServerProcess, key: string, times = 1): Socket {
  const socket = rawConnection(server);
  socket.write(head('GET /sync/pull', key).repeat(times));
  return socket;
}

/** Everything that the server sends, once it has closed the connection. */
export function readUntilClosed(socket: Socket): Promise<string> {
  let text = '';
  socket.on('data', (chunk) => (text += chunk)).resume();
  return new Promise((resolve) =>
    socket.closed ? resolve(text) : socket.on('close', () => resolve(text)),
  );
}
