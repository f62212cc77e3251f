import { callerAt } from './calls';
import { createTestBed } from './testBed';

const bed = createTestBed();

async function failureWith(env: Record<string, string>) {
  const { message } = await bed.start(env).catch((error) => error);
  expect(message).toMatch(/^Exit code 1: The sync server cannot run: .+\n$/);
  return message;
}

it('migrates once when several processes start together', async () => {
  const servers = await Promise.all([bed.start(), bed.start(), bed.start()]);
  for (const { url } of servers) expect((await callerAt(url).push([])).status).toBe(200);
  const repeats = 'SELECT DISTINCT count(*)::int AS runs FROM migrations GROUP BY name';
  expect(await bed.database.query(repeats)).toEqual([{ runs: 1 }]);
});

it('says in one line that the address is missing', async () => {
  expect(await failureWith({ DATABASE_URL: '' })).toContain('DATABASE_URL must be set');
});

it('says in one line that the database does not exist', async () => {
  const DATABASE_URL = bed.database.url.replace('sweephand_test', 'sweephand_absent');
  expect(await failureWith({ DATABASE_URL })).toMatch(/DATABASE_URL.*sweephand_absent/);
});

it.each([
  ['does not parse', 'postgres://app:hunter2#@[/sweephand'],
  ['leads nowhere', `postgres://app:hunter2@/sweephand?host=${__dirname}`],
])('keeps the password out of the line when the address %s', async (_name, DATABASE_URL) => {
  const line = await failureWith({ DATABASE_URL });
  expect(line).toMatch(/DATABASE_URL cannot be used \(.+\)/);
  expect(line).not.toContain('hunter2');
});

it('says in one line that its port is taken', async () => {
  const { port } = new URL((await bed.start()).url);
  expect(await failureWith({ PORT: port })).toContain('address already in use');
});
