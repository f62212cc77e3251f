import { commit } from '@/state/commit';
import { aCategory, aRecord } from '../rows';
import { startStandInServer, type StandInServer } from '../server/standInServer';
import { testDevice } from '../testDevice';
import { keyOf, rowsOn, statusOf } from './household';

let server: StandInServer;
beforeAll(async () => {
  server = await startStandInServer();
});
afterAll(() => server.stop());

test.each([
  [401, 'keyRefused'],
  [500, 'serverFault'],
] as const)('any text crosses real HTTP intact, once a %d has passed', async (fault, problem) => {
  const services = { syncAddress: server.url };
  const [a, b] = [await testDevice({ services }), await testDevice({ services })];
  const category = aCategory('读书 📚 قراءة', 1);
  const rows = [category, aRecord(category, '08:00', '09:00', { note: 'a\0b \uD83D "c"\n' })];

  server.setFault(fault);
  await a.app.sync.turnOn();
  const saved = commit(a.app, rows);
  await a.app.sync.syncNow();
  expect(statusOf(a)).toMatchObject({ problem, waitingCount: 2 });

  server.setFault(null);
  await a.app.sync.syncNow();
  await b.app.sync.join(server.url, keyOf(a));
  await b.app.sync.syncNow();
  expect(rowsOn(b)).toEqual(saved);
});
