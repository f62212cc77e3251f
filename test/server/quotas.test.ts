import { Pool } from 'pg';
import { MB, RETIRED_PER_KEY } from '../../server/limits';
import { createPostgresStore } from '../../server/postgres/store';
import { readPush } from '../../server/wire';
import { anyKey, callerAt, wireRow, wireRows } from './calls';
import { largeRows } from './rawRequests';
import { createTestBed } from './testBed';

const bed = createTestBed();
afterEach(() => bed.database.query('TRUNCATE containers, sealed_rows, marks'));

const SERVER_FULL = {
  status: 507,
  data: { code: 'server_full', message: expect.stringContaining('MAX_KEYS') },
};
const KEY_FULL = {
  status: 413,
  data: { code: 'key_full', message: expect.stringContaining('1 MB') },
};
const STORED = { status: 200, data: { mark: expect.any(String) } };

const times = <Result>(length: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length }, (_, index) => call(index)));

const figure = async (sql: string) =>
  Number((await bed.database.query(`SELECT (${sql}) AS n`))[0].n);
const storedBytes = () => figure('SELECT sum(octet_length(sealed)) FROM sealed_rows');
const bytesOnDisk = () => figure("pg_total_relation_size('sealed_rows')");

it('bounds 4 MB pushes under invented keys, on disk too, while a key in use still syncs', async () => {
  const { url } = await bed.start({ MAX_KEYS: '3', MAX_KEY_MB: '5' });
  const [own, first, second] = [callerAt(url), callerAt(url), callerAt(url)];
  const [before, after] = wireRows(2);
  await bed.database.query('ALTER TABLE sealed_rows SET (autovacuum_enabled = off)');
  await own.push([before]);
  for (const api of [first, second]) expect(await api.push(largeRows(250))).toMatchObject(STORED);

  const size = await bytesOnDisk();
  for (let round = 0; round < 3; round++) {
    expect((await first.push(largeRows(250))).data.code).toBe('key_full');
    expect(await callerAt(url).push(largeRows(250))).toMatchObject(SERVER_FULL);
  }
  expect(await bytesOnDisk()).toBe(size);
  await own.push([after]);
  expect(await own.pullAll()).toEqual([before, after]);

  await second.erase();
  expect(await callerAt(url).push([before])).toMatchObject(STORED);
});

describe('two processes that race', () => {
  const startTwo = (env: Record<string, string>) => times(2, () => bed.start(env));

  it('take 25 keys by default, and give the last place to one key only', async () => {
    const servers = await startTwo({ MAX_KEYS: '' });
    const race = async (count: number) => {
      const apis = Array.from({ length: count }, (_, index) => callerAt(servers[index % 2].url));
      const replies = await Promise.all(apis.map((api) => api.push(wireRows(50))));
      return apis.filter((_, index) => replies[index].status === 200);
    };
    let winners = await race(40);
    expect(winners).toHaveLength(25);
    for (let round = 0; round < 15; round++) {
      await winners[0].erase();
      winners = await race(2);
      expect(winners).toHaveLength(1);
    }
  });

  it('fill a key to its limit and no further', async () => {
    const [servers, key] = [await startTwo({ MAX_KEY_MB: '1' }), anyKey()];
    const replies = await times(40, (index) =>
      callerAt(servers[index % 2].url, key).push(largeRows(4)),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(16);
    expect(await storedBytes()).toBeLessThanOrEqual(MB);
  });
});

describe('a full key', () => {
  async function fill(url: string) {
    const api = callerAt(url);
    const rows = [...largeRows(60), ...wireRows(1000)];
    await api.push(rows.slice(0, 60));
    const refused = await api.push(rows.slice(60));
    expect(refused).toMatchObject(KEY_FULL);
    const fitting = rows.slice(
      60,
      rows.findIndex(({ id }) => id === refused.data.row.id),
    );
    expect(await api.push(fitting)).toMatchObject(STORED);
    expect(await api.push([wireRow()])).toMatchObject(KEY_FULL);
    return { api, large: rows[0], small: fitting };
  }

  it('takes an edit that adds a note, but cannot be grown by edits', async () => {
    const { api, small } = await fill((await bed.start({ MAX_KEY_MB: '1' })).url);
    expect(await api.push([{ ...small[0], rev: 'b', note: 'é'.repeat(200) }])).toMatchObject(
      STORED,
    );
    const swollen = small.map((row) => ({ ...row, rev: 'c', note: 'x'.repeat(1000) }));
    expect(await api.push(swollen)).toMatchObject(KEY_FULL);
    for (const row of swollen.slice(0, 20)) await api.push([row]);
    expect(await storedBytes()).toBeLessThanOrEqual(MB);
  });

  it('has room again after a deletion', async () => {
    const { api, large } = await fill((await bed.start({ MAX_KEY_MB: '1' })).url);
    await api.push([{ ...large, deleted: true }]);
    expect(await api.push(wireRows(20))).toMatchObject(STORED);
    expect(await figure('SELECT sum(byte_count) FROM containers')).toBe(await storedBytes());
  });
});

it('keeps serving keys and rows that were there before the limits', async () => {
  const [unlimited, limited] = await Promise.all([
    bed.start({ MAX_KEYS: '0', MAX_KEY_MB: '0' }),
    bed.start({ MAX_KEYS: '1', MAX_KEY_MB: '1' }),
  ]);
  const [timer, history, keys] = [wireRow(), largeRows(150), [anyKey(), anyKey()]];
  for (const key of keys) await callerAt(unlimited.url, key).push([timer, ...history]);

  const stopped = { ...timer, rev: 'b', actualEnd: '2027-01-04T09:40:00.000Z' };
  for (const api of keys.map((key) => callerAt(limited.url, key))) {
    expect(await api.push([stopped, ...history])).toMatchObject(STORED);
    expect(await api.push([wireRow()])).toMatchObject(KEY_FULL);
    expect(await api.pullAll()).toEqual([...history, stopped]);
  }
});

it.each([
  ['an erased key and an unknown mark', 0],
  ['a full key too', 1],
])(
  'gives each of many pushes that come together its own answer, beside %s',
  async (_name, maxKeyMb) => {
    const { url } = await bed.start();
    const apis = Array.from({ length: 20 }, () => callerAt(url));
    const [full, erased, restored, ...others] = apis;
    const marks = await times(20, async (index) => (await apis[index].push([])).data.mark);
    await Promise.all([full.push(largeRows(100)), erased.erase()]);
    marks[apis.indexOf(restored)] = 'unknown';

    const pool = new Pool({ connectionString: bed.database.url });
    const store = createPostgresStore(pool, { maxKeys: 0, maxKeyMb });
    const rows = apis.map((_, index) => wireRows(1 + (index % 3), { note: 'x'.repeat(index) }));
    const results = await times(20, async (index) =>
      store.push(apis[index].key, readPush({ rows: rows[index], mark: marks[index] })),
    ).finally(() => pool.end());

    expect(results).toMatchObject([
      (maxKeyMb ? KEY_FULL : STORED).data,
      { code: 'key_retired' },
      { reset: true },
      ...others.map(() => STORED.data),
    ]);
    for (const api of others) {
      const index = apis.indexOf(api);
      expect((await api.pull()).data).toMatchObject({
        rows: rows[index],
        mark: results[index].mark,
      });
    }
  },
);

it('gives no place to a key whose first push is refused', async () => {
  const { url } = await bed.start({ MAX_KEYS: '1', MAX_KEY_MB: '1' });
  expect(await callerAt(url).push(largeRows(100))).toMatchObject(KEY_FULL);
  expect(await callerAt(url).push([wireRow()])).toMatchObject(STORED);
});

it('remembers only so many erased keys, and lets no invented one displace a real one', async () => {
  const { url } = await bed.start({ MAX_KEYS: '1' });
  const real = callerAt(url);
  await real.push([wireRow()]);
  await bed.database.query("UPDATE containers SET created_at = created_at - interval '1 day'");
  await real.erase();

  await times(3 * RETIRED_PER_KEY, () => callerAt(url).erase());
  for (let count = 0; count <= RETIRED_PER_KEY; count++) {
    const invented = callerAt(url);
    expect(await invented.push([wireRow()])).toMatchObject(STORED);
    await invented.erase();
  }
  expect(await figure('SELECT count(*) FROM containers')).toBe(RETIRED_PER_KEY);
  expect((await real.push([wireRow()])).data.code).toBe('key_retired');
});
