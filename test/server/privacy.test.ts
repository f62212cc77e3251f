import { anyKey, callerAt, wireRow } from './calls';
import { createTestBed } from './testBed';

const bed = createTestBed();
const NAME = 'Job interviews';
const NOTE = 'Call the clinic about the results';

/** Every row of every table, as the text that a dump holds. */
async function dump() {
  const tables = await bed.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const read = ({ tablename }) => bed.database.query(`SELECT t::text FROM ${tablename} AS t`);
  return JSON.stringify(await Promise.all(tables.map(read)));
}

function expectNoSecret(text: string, key: string) {
  for (const secret of [key, key.toLowerCase(), NAME, NOTE]) {
    expect(text).not.toContain(secret);
    expect(text).not.toContain(Buffer.from(secret).toString('hex'));
  }
}

it('stores no key, name or note, and no row of an erased key', async () => {
  const api = callerAt((await bed.start()).url);
  const session = wireRow({ note: NOTE });
  const { mark } = (await api.push([wireRow({ kind: 'category', name: NAME }), session])).data;

  const stored = await dump();
  expect(stored).toContain(session.id);
  expectNoSecret(stored, api.key);

  await api.erase();
  expect(await dump()).not.toMatch(new RegExp(`${session.id}|${mark}`));
});

it('stores nothing for a pull, a reset or a refused push', async () => {
  const api = callerAt((await bed.start()).url);
  const before = await dump();
  await api.pull();
  await api.push([wireRow()], 'unknown');
  await api.push([wireRow({ id: 'bad' })]);
  expect(await dump()).toBe(before);
});

it('logs refusals and failures, without any key, name or note', async () => {
  const server = await bed.start();
  const key = anyKey();
  const api = callerAt(server.url, key);
  const row = wireRow({ name: NAME, note: NOTE });
  const headers = { 'Content-Type': 'application/json' };

  await api.push([row]);
  await api.pull({ mark: key });
  await api.push([{ ...row, id: NOTE }]);
  await api.push([{ ...row, note: NOTE.repeat(1000) }]);
  await api.http.post('/sync/push', Buffer.from(NAME), { headers });
  await api.http.get(`/${key}`);
  await api.http.get(`/${key}%zz`);
  await callerAt(server.url, key.toLowerCase()).pull();
  const held = await bed.holdMidPush(() => api.push([row]));
  await bed.database.cutConnections();
  await held.reply;
  await bed.database.query("UPDATE sealed_rows SET sealed = sealed || '\\x00'::bytea");
  expect(await api.pull()).toMatchObject({ status: 200, data: { rows: [] } });
  await server.stop();

  const [, ...entries] = server.output().trim().split('\n');
  expect(entries.map((line) => JSON.parse(line).msg)).toEqual([
    'bad_row',
    'row_too_large',
    'bad_request',
    'not_found',
    'bad_request',
    'bad_key',
    'unavailable',
    'rows_damaged',
  ]);
  expectNoSecret(server.output(), key);
});
