import { anyKey, callerAt, wireRow, wireRows } from './calls';
import { createStandIn } from './standIn';
import { startStandInServer, type StandInServer } from './standInServer';
import { until } from './testBed';

it('can be backed up, restored and wiped in-process, on a clock of its own', () => {
  const standIn = createStandIn({ now: () => Date.UTC(2030, 0, 1) });
  const key = anyKey();
  const [saved, lost] = wireRows(2);
  standIn.push(key, { rows: [saved] });
  const backup = standIn.backup();
  const { mark } = standIn.push(key, { rows: [lost] }).body;

  standIn.restore(backup);
  expect(standIn.pull(key, { mark })).toEqual({ status: 200, body: { reset: true } });
  expect(standIn.erase(key).status).toBe(204);
  expect(standIn.pull(key).status).toBe(410);

  standIn.restore(backup);
  expect(standIn.pull(key).body).toMatchObject({ rows: [saved], next: '2030-01-01T00:00:00.001Z' });
  standIn.wipe();
  expect(standIn.rowsOf(key)).toEqual([]);
});

describe('its switches', () => {
  let server: StandInServer;
  beforeEach(async () => {
    server = await startStandInServer();
  });
  afterEach(() => server.stop());

  it.each([401, 429, 500, 503] as const)('answer %d until mended', async (status) => {
    const api = callerAt(server.url);
    server.setFault(status);
    expect((await api.push([wireRow()])).status).toBe(status);
    server.setFault(null);
    expect(await api.pullAll()).toEqual([]);
    expect(server.requests).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  it.each([
    ['timeout', 0],
    ['lostReply', 1],
  ] as const)('give no answer for %s, and store %d rows', async (fault, stored) => {
    const api = callerAt(server.url);
    server.setFault(fault);
    const unanswered = expect(api.push([wireRow()])).rejects.toMatchObject({ code: 'ECONNRESET' });
    await until(
      () => server.requests.length > 0 && server.standIn.rowsOf(api.key).length >= stored,
    );
    await server.stop();
    await unanswered;
    expect(server.standIn.rowsOf(api.key)).toHaveLength(stored);
  });
});
