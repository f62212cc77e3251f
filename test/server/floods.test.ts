import type { Socket } from 'node:net';
import { MAX_PUSH_BYTES } from '@/domain/sync/protocol';
import { MAX_BYTES_IN_FLIGHT, MB } from '../../server/limits';
import { anyKey, callerAt, wireRow, wireRows } from './calls';
import { junkBody, largeRows, rawPull, rawPush, readUntilClosed } from './rawRequests';
import { createTestBed, until } from './testBed';

const bed = createTestBed();

/** At the default settings, on a small heap. */
const start = () =>
  bed.start({ MAX_KEYS: '', RATE_LIMIT_PER_MINUTE: '', NODE_OPTIONS: '--max-old-space-size=256' });

const sockets: Socket[] = [];
function open(length: number, connect: (index: number) => Socket) {
  sockets.push(...Array.from({ length }, (_, index) => connect(index)));
  return sockets.slice(-length);
}
afterEach(() => sockets.splice(0).forEach((socket) => socket.destroy()));

async function expectToSync(url: string, key: string) {
  const [api, rows] = [callerAt(url, key), wireRows(1000, { note: 'x'.repeat(300) })];
  expect((await api.push(rows)).status).toBe(200);
  expect((await api.pullAll()).slice(-1000)).toEqual(rows);
}

async function keyInUse(url: string) {
  const api = callerAt(url);
  await api.push([wireRow()]);
  return api.key;
}

it('refuses four bodies of empty objects at once, and lives', async () => {
  const { url } = await start();
  const headers = { 'Content-Type': 'application/json' };
  const pushJunk = () => callerAt(url).http.post('/sync/push', junkBody(), { headers });
  for (const { status, data } of await Promise.all([1, 2, 3, 4].map(pushJunk)))
    expect([status, data.code]).toEqual([413, 'push_too_large']);
  await expectToSync(url, anyKey());
});

it('lives through 60 full pushes at once while the database is slow, and serves others', async () => {
  const { url } = await start();
  const [own, stranger] = [await keyInUse(url), callerAt(url, await keyInUse(url))];
  const held = await bed.holdMidPush(() => stranger.push([]));
  const body = Buffer.from(JSON.stringify({ rows: largeRows(250) }));
  const headers = { 'Content-Type': 'application/json' };
  const codes: string[] = [];
  const pushes = Array.from({ length: 60 }, async () => {
    const { data } = await stranger.http.post('/sync/push', body, { headers });
    codes.push(data.code);
  });
  await until(() => codes.filter((code) => code === 'busy').length > 50);
  expect(await callerAt(url, own).pullAll()).toHaveLength(1);
  await held.release();
  await Promise.all(pushes);
  await expectToSync(url, own);
});

it('bounds the pages of 40 pulls that are not read, and closes their connections', async () => {
  const server = await start();
  const api = callerAt(server.url);
  for (let count = 0; count < 4; count++) await api.push(largeRows(250));

  const pulls = open(40, () => rawPull(server, api.key));
  await expectToSync(server.url, anyKey());
  for (const reply of await Promise.all(pulls.map(readUntilClosed))) {
    expect(reply).toMatch(/^HTTP\/1.1 (200|429)/);
    expect(reply.length).toBeLessThan(1.01 * MB);
  }
});

it('hangs up on a connection that piles up pulls without waiting for replies', async () => {
  const server = await start();
  const key = await keyInUse(server.url);
  expect(await readUntilClosed(rawPull(server, key, 500))).toBe('');
  await expectToSync(server.url, anyKey());
});

it.each([
  ['invented keys', async () => anyKey()],
  ['keys that have a copy here', keyInUse],
])('lets no stalled uploads under %s hold up a key in use', async (_name, makeKey) => {
  const server = await start();
  const own = await keyInUse(server.url);
  const room = MAX_BYTES_IN_FLIGHT / MAX_PUSH_BYTES;
  const keys = await Promise.all(Array.from({ length: room + 2 }, () => makeKey(server.url)));

  const uploads = open(keys.length, (index) =>
    rawPush(server, keys[index], Buffer.from('{'), MAX_PUSH_BYTES).resume(),
  );
  await until(() => uploads.filter(({ bytesRead }) => bytesRead > 0).length >= 2);
  await expectToSync(server.url, own);
});

it('exits at SIGTERM though half a push keeps trickling in', async () => {
  const server = await start();
  const [upload] = open(1, () => rawPush(server, anyKey(), Buffer.from('{"rows":['), MB));
  const trickle = setInterval(() => upload.write(' '), 200);
  const reply = readUntilClosed(upload).finally(() => clearInterval(trickle));
  await callerAt(server.url).pull();

  const signalledAt = Date.now();
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(Date.now() - signalledAt).toBeLessThan(15_000);
  expect(await reply).toBe('');
});
