import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { limitConnections } from '../connections';

it('makes room for a newcomer by closing the connection that has been idle longest', async () => {
  const server = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  limitConnections(server, 2);
  await once(server, 'listening');

  async function open() {
    const socket = connect((server.address() as AddressInfo).port, '127.0.0.1').resume();
    await once(server, 'connection');
    return socket;
  }
  async function ask(socket: Socket) {
    socket.write('GET / HTTP/1.1\r\nHost: test\r\n\r\n');
    expect(String(await once(socket, 'data'))).toContain('200 OK');
  }

  const [inUse, idle] = [await open(), await open()];
  const idleClosed = once(idle, 'close');
  await ask(inUse);
  await ask(await open());
  await idleClosed;
  await ask(inUse);
  server.close();
});
