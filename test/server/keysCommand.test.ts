import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { callerAt, wireRows } from './calls';
import { largeRows } from './rawRequests';
import { createTestBed } from './testBed';

const bed = createTestBed();
afterEach(() => bed.database.query('TRUNCATE containers, sealed_rows, marks'));

function keys(...words: string[]) {
  const env = { ...process.env, DATABASE_URL: bed.database.url, MAX_KEYS: '' };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/keys.ts', ...words],
    { env },
  );
  return { status, lines: `${stdout}${stderr}`.trim().replace(/ +/g, ' ').split('\n') };
}

const fingerprint = (key: string) => createHash('sha256').update(key).digest('hex').slice(0, 8);

it('lists each key with its rows, size and last use, and removes one', async () => {
  const { url } = await bed.start();
  const [reader, idle] = [callerAt(url), callerAt(url)];
  await reader.push(wireRows(10));
  await idle.push(largeRows(100));
  await bed.database.query("UPDATE containers SET last_used_at = '2020-03-04T05:06Z'");
  await reader.pull();

  expect(keys().lines).toEqual([
    'Fingerprint Rows Size Last use (UTC)',
    expect.stringMatching(`^${fingerprint(reader.key)} 10 2 KB (?!2020)\\d{4}-`),
    `${fingerprint(idle.key)} 100 1.5 MB 2020-03-04 05:06`,
    'Keys: 2 of 25',
  ]);

  expect(keys('remove', fingerprint(idle.key).toUpperCase()).status).toBe(0);
  expect((await idle.pull()).data.code).toBe('key_retired');
  expect(await reader.pullAll()).toHaveLength(10);
  expect(await bed.database.query('SELECT FROM sealed_rows')).toHaveLength(10);
});

it('removes nothing unless exactly one key is named', async () => {
  await bed.start();
  const twins = ['0', '1'].map((digit) => 'abcd1234'.padEnd(64, digit));
  await bed.database.query(
    "INSERT INTO containers (key_hash) SELECT decode(unnest($1::text[]), 'hex')",
    [twins],
  );

  for (const [words, answer] of [
    [['remove'], /^Usage/],
    [['remove', 'abcd'], /^No key/],
    [['remove', 'abcd1234'], /^Several keys/],
  ] as const)
    expect(keys(...words)).toEqual({ status: 1, lines: [expect.stringMatching(answer)] });

  expect(keys().lines.join()).toContain(twins[0]);
  keys('remove', twins[0]);
  expect(keys().lines.slice(1)).toEqual([expect.stringMatching(/^abcd1234 0/), 'Keys: 1 of 25']);
});
