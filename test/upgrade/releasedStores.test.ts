import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stopSession } from '@test/timerSteps';
import { MemoryStorage } from '../memoryStorage';
import { iso } from '../rows';
import { createTestBed } from '../server/testBed';
import { keyOf, linkOf, rowsOn, statusOf } from '../sync/household';
import { testDevice, type TestDevice } from '../testDevice';
import { testServices } from '../testServices';
import released from './fixtures/deviceFormat1.json';

// Commit a291e30 wrote both fixtures, and they must never be remade. The device made 260 records,
// deleted one, started a timer and synced. Then it wrote one note offline, and another device
// pushed a second.
const serverDump = readFileSync(join(__dirname, 'fixtures/serverSchema0002.sql'), 'utf8');

const bed = createTestBed();

const notesOn = ({ data }: TestDevice) =>
  data().sessions.finished.all.flatMap(({ note }) => note ?? []);

function expectWhole({ data }: TestDevice) {
  expect(data()).toMatchObject({
    categories: { active: { 1: { name: 'Work' }, 2: { name: 'Study' } } },
    sessions: { running: { actualStart: iso('09:30'), plannedEnd: iso('10:30') } },
    plan: { all: [{ start: iso('16:30') }, { start: iso('2027-03-01T09:00Z') }] },
    settings: { appearance: 'dark' },
  });
  expect(data().sessions.finished.all).toHaveLength(259);
}

test('a device in format 1 and a server at schema 0002 open whole, and go on syncing', async () => {
  await bed.database.query(serverDump);
  const { url: syncAddress } = await bed.start();
  const key = released.secrets['sync.key'];

  const newcomer = await testDevice({ services: { syncAddress } });
  await newcomer.app.sync.join(syncAddress, key);
  await newcomer.app.sync.syncNow();
  expectWhole(newcomer);
  expect([keyOf(newcomer), notesOn(newcomer)]).toEqual([key, ['Not yet pulled']]);

  const { secrets } = testServices();
  await secrets.write('sync.key', key);
  const storage = new MemoryStorage(Object.entries(released.storage));
  const upgraded = await testDevice({ services: { syncAddress, storage, secrets } });
  expectWhole(upgraded);
  expect(upgraded.app.hints.getState().hasSwept).toBe(true);
  expect(notesOn(upgraded)).toEqual(['Not yet pushed']);
  expect(statusOf(upgraded).waitingCount).toBe(1);

  stopSession(upgraded.app);
  await upgraded.app.sync.syncNow();
  await newcomer.app.sync.syncNow();
  expect(statusOf(upgraded)).toMatchObject({ key, problem: null, waitingCount: 0 });
  expect(linkOf(upgraded).syncEnabled).toBe(true);
  expect(notesOn(newcomer)).toEqual(['Not yet pushed', 'Not yet pulled']);
  expect(newcomer.data().sessions.finished.all.at(-1)).toMatchObject({ actualEnd: iso('10:00') });
  expect(rowsOn(upgraded)).toEqual(rowsOn(newcomer));
});
