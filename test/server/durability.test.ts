import { MARKS_PER_KEY } from '../../server/limits';
import { hashKey } from '../../server/sealing';
import { anyKey, callerAt, wireRow, wireRows, type Cursor, type WireRow } from './calls';
import { createTestBed, until } from './testBed';

const bed = createTestBed();
const UNAVAILABLE = { status: 503, data: { code: 'unavailable' } };

it('shows a polling reader every row of eight writers racing through two processes', async () => {
  const key = anyKey();
  const apis = (await Promise.all([bed.start(), bed.start()])).map(({ url }) => callerAt(url, key));
  const contested = wireRow();
  const expected = new Map([[contested.id, { ...contested, rev: '39-7' }]]);

  async function write(writer: number) {
    let mark: string | undefined;
    for (let round = 10; round < 40; round++) {
      // Mixed sizes let a small push overtake a large one, if anything can.
      const rows = wireRows((round + writer) % 5 === 0 ? 100 : 1);
      for (const row of rows) expected.set(row.id, row);
      const edit = { ...contested, rev: `${round}-${writer}` };
      const { data } = await apis[writer % 2].push([...rows, ...(round % 3 ? [] : [edit])], mark);
      expect(data).toEqual({ mark: expect.any(String) });
      mark = data.mark;
    }
  }

  let writing = true;
  async function read() {
    const seen = new Map<string, WireRow>();
    let cursor: Cursor = {};
    for (let turn = 0; ; turn++) {
      const isAfterLastPush = !writing;
      const { data } = await apis[turn % 2].pull(cursor);
      for (const row of data.rows) seen.set(row.id, row);
      cursor = { since: data.next, mark: data.mark };
      if (isAfterLastPush && !data.more) return seen;
    }
  }

  const writers = Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(() => (writing = false));
  const [seen] = await Promise.all([read(), writers]);
  expect(seen.size).toBe(expected.size);
  expect(seen).toEqual(expected);
});

it('keeps what it acknowledged when killed in mid-push, and takes that push again', async () => {
  const [doomed, survivor] = await Promise.all([bed.start(), bed.start()]);
  const before = callerAt(doomed.url);
  const after = callerAt(survivor.url, before.key);
  const [acknowledged, cut] = [wireRows(50), wireRows(500)];
  const { mark } = (await before.push(acknowledged)).data;

  const held = await bed.holdMidPush(() => before.push(cut, mark));
  await doomed.stop('SIGKILL');
  expect(await held.reply).toMatchObject({ code: 'ECONNRESET' });
  expect(await after.pullAll()).toEqual(acknowledged);

  await held.release();
  expect((await after.push(cut, mark)).data).toEqual({ mark: expect.any(String) });
  expect(await after.pullAll()).toEqual([...acknowledged, ...cut]);
});

it('answers 503 and stores no part of a push whose connection is cut', async () => {
  const api = callerAt((await bed.start()).url);
  const [acknowledged, cut] = [wireRows(50), wireRows(500)];
  const { mark } = (await api.push(acknowledged)).data;

  const held = await bed.holdMidPush(() => api.push(cut, mark));
  await bed.database.cutConnections();
  expect(await held.reply).toMatchObject(UNAVAILABLE);
  await held.release();

  expect(await api.pullAll()).toEqual(acknowledged);
  await api.push(cut, mark);
  expect(await api.pullAll()).toEqual([...acknowledged, ...cut]);
});

it('answers 503 while the database is away, and recovers by itself', async () => {
  const api = callerAt((await bed.start()).url);
  const rows = wireRows(3);
  await api.push(rows);

  await bed.database.allowConnections(false);
  await bed.database.cutConnections();
  const calls = [api.push(wireRows(1)), api.pull(), api.erase(), api.http.get('/health')];
  const replies = await Promise.all(calls).finally(() => bed.database.allowConnections(true));
  for (const reply of replies) expect(reply).toMatchObject(UNAVAILABLE);

  expect((await api.http.get('/health')).status).toBe(200);
  expect(await api.pullAll()).toEqual(rows);
});

it('answers 503 when the database hangs', async () => {
  const api = callerAt((await bed.start()).url);
  const rows = wireRows(3);
  const held = await bed.holdMidPush(() => api.push(rows));
  expect(await held.reply).toMatchObject(UNAVAILABLE);

  await held.release();
  await api.push(rows);
  expect(await api.pullAll()).toEqual(rows);
});

it.each(['SIGTERM', 'SIGINT'] as const)('finishes the push under way at %s', async (signal) => {
  const server = await bed.start();
  const api = callerAt(server.url);
  const held = await bed.holdMidPush(() => api.push(wireRows(3)));

  let exitCode: number | null | undefined;
  void server.stop(signal).then((code) => (exitCode = code));
  await until(async () => !(await api.http.get('/health').catch(() => null)));
  await held.release();

  expect(await held.reply).toMatchObject({ status: 200, headers: { connection: 'close' } });
  await until(() => exitCode !== undefined);
  expect(exitCode).toBe(0);
});

it('forgets the oldest marks, which costs a long-offline device only a full sync', async () => {
  const api = callerAt((await bed.start()).url);
  const [shared, meanwhile, offline] = wireRows(3);
  const { mark } = (await api.push([shared])).data;
  const skipPushes = 'UPDATE containers SET push_count = push_count + $2 WHERE key_hash = $1';
  await bed.database.query(skipPushes, [hashKey(api.key), MARKS_PER_KEY - 2]);

  await api.push([meanwhile]);
  expect((await api.pull({ mark })).data.rows).toEqual([shared, meanwhile]);
  await api.push([]);
  expect((await api.push([offline], mark)).data).toEqual({ reset: true });

  await api.push([shared, offline]);
  expect(await api.pullAll()).toEqual([shared, meanwhile, offline]);
});

it('leaves out and logs a row with a flipped bit, also where it is all of its page', async () => {
  const server = await bed.start();
  const api = callerAt(server.url);
  const [damaged, ...rest] = wireRows(3);
  await api.push([damaged, ...rest]);
  await bed.database.query(
    'UPDATE sealed_rows SET sealed = set_bit(sealed, 200, 1 - get_bit(sealed, 200)) WHERE id = $1',
    [damaged.id],
  );

  expect(await api.pullAll()).toEqual(rest);
  expect((await api.pull({ limit: 1 })).data).toMatchObject({ rows: [rest[0]], more: true });
  await until(() => server.output().includes('rows_damaged'));
});
