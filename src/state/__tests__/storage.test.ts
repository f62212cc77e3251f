import fc from 'fast-check';
import { MINUTE } from '@/core/time';
import { MemoryStorage } from '@test/memoryStorage';
import { aCategory, aRecord, aRunningSession, at, iso } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { sampleRows } from '../../../dev/sampleRows';
import { activateCategory, saveCategory } from '../categoryActions';
import { storeRows } from '../commit';
import { loadPast } from '../loadPast';
import { openApp } from '../openApp';
import { discardSession, extendSession, startSession, stopSession } from '../timerActions';
import formatOne from './fixtures/format1.json';

const work = aCategory('Work', 1);
const history = (sessionCount) => sampleRows({ sessionCount, now: at('10:00'), zone: 'UTC' });
const recordCount = (device) => device.data().sessions.finished.all.length;
const start = ({ app, data }) =>
  startSession(app, { categoryId: data().categories.active[1].id, durationMin: 30 });

afterEach(() => jest.useRealTimers());

test('6,000 sessions all load from a store that refuses to read a value over 2 MB', async () => {
  const device = await (await testDevice({ rows: history(6000) })).relaunch();
  expect(recordCount(device)).toBe(6000);
});

test('no value is short enough for iOS to lose in a kill', async () => {
  const { storage } = await testDevice({ rows: [work] });
  expect([...storage.values.values()].map((value) => value.length)).toEqual([1025]);
});

test('after a read that throws nothing is written, and the retry shows everything', async () => {
  const device = await (await testDevice({ rows: history(300) })).relaunch();
  device.storage.failsToRead = true;
  expect(await openApp(device.app.services)).toEqual({ ok: false, problem: 'unreadable' });
  await settled();
  expect(device.storage.writes).toEqual([]);
  expect(recordCount(await device.relaunch())).toBe(300);
});

test('a launch reads only recent rows, and a timer started before the rest arrive is kept', async () => {
  const device = await testDevice({ rows: history(6000) });
  const { value: app } = await openApp(device.app.services);
  const { getState: data } = app.data;
  expect(recordCount({ data })).toBeLessThanOrEqual(512);

  const session = start({ app, data });
  device.storage.failsToRead = true;
  expect(await loadPast(app)).toBe('unreadable');
  expect(app.isWhole.getState()).toBe(false);
  await app.disk.saved();
  app.close();

  const retried = await device.relaunch();
  expect(recordCount(retried)).toBe(6000);
  expect(retried.data().sessions.running).toEqual(session);
});

test.each([
  ['older', 0, 9],
  ['newer', 9, 0],
])(
  'a row that is in two chunks shows once, with its last edit in the %s',
  async (_, edited, stale) => {
    const device = await testDevice({ rows: history(2400) });
    const twin = aRecord(work, '2020-01-01T09:00Z', '2020-01-01T10:00Z');
    for (const [number, row] of [
      [stale, twin],
      [edited, { ...twin, note: 'Edited', updatedAt: iso('09:00') }],
    ]) {
      const key = `sweephand/rows/session/${number}`;
      const chunk = JSON.parse(device.storage.values.get(key));
      device.storage.values.set(key, JSON.stringify({ ...chunk, rows: [...chunk.rows, row] }));
    }
    const { all } = (await device.relaunch()).data().sessions.finished;
    expect(all.filter(({ id }) => id === twin.id)).toMatchObject([{ note: 'Edited' }]);
  },
);

test('a running session that a first sync has buried is there from the launch on', async () => {
  const device = await testDevice({ rows: [work] });
  const session = start(device);
  storeRows(device.app, history(1000), { isPending: false });
  await device.app.disk.saved();

  const { value: app } = await openApp(device.app.services);
  app.close();
  expect(app.data.getState().sessions.running).toEqual(session);
});

test('a store from a newer version is not touched', async () => {
  const { app, storage } = await testDevice();
  storage.values.set('sweephand/rows/session/0', '{"format":2}');
  expect(await openApp(app.services)).toEqual({ ok: false, problem: 'newerFormat' });
  expect(storage.writes).toEqual([]);
});

test('a store in format 1 opens whole', async () => {
  const { app, data } = await testDevice({
    services: { storage: new MemoryStorage(Object.entries(formatOne)) },
  });
  expect(data()).toMatchObject({
    categories: { active: { 2: { name: 'Study' } } },
    sessions: {
      running: { plannedEnd: iso('10:30') },
      finished: { all: [{ actualEnd: iso('09:00'), note: 'Chapter 4' }] },
    },
    plan: { all: [{ start: iso('16:30'), durationMin: 60 }] },
    settings: { appearance: 'dark' },
  });
  expect(app.hints.getState().hasSwept).toBe(true);
});

test.each([
  '{"format":1,"rows":[{"id',
  '',
  'null',
  '[]',
  '{"format":1}',
  '{"format":1,"rows":[null],"pending":[]}',
])(
  'a chunk that reads %j is reported and left alone, and the rest stays writable',
  async (damage) => {
    const first = await testDevice({ rows: history(300) });
    first.storage.values.set('sweephand/rows/session/1', damage);
    const second = await first.relaunch();
    expect(second.app.archive.damaged).toEqual(['rows/session/1']);

    start(second);
    await second.app.disk.saved();
    const third = await second.relaunch();
    expect(recordCount(third)).toBe(256);
    expect(third.data().sessions.running).not.toBeNull();
    expect(third.storage.values.get('sweephand/rows/session/1')).toBe(damage);
  },
);

test('a failed write is shown, holds back later ones, and is tried again', async () => {
  jest.useFakeTimers();
  const device = await testDevice({ rows: [work] });
  device.storage.failsToWrite = true;
  start(device);
  extendSession(device.app);
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.app.saving.getState().isFailing).toBe(true);

  device.storage.failsToWrite = false;
  await jest.advanceTimersByTimeAsync(2000);
  expect(device.app.saving.getState().isFailing).toBe(false);
  expect((await device.relaunch()).data().sessions.running.plannedEnd).toBe(iso('10:45'));
});

test('a field from a later version survives an edit and a relaunch', async () => {
  const device = await testDevice({
    rows: [work, { ...aRunningSession(work, '09:00', '10:00'), mood: { calm: 3 } }],
  });
  stopSession(device.app);
  await device.app.disk.saved();
  expect((await device.relaunch()).data().sessions.finished.all).toMatchObject([
    { mood: { calm: 3 } },
  ]);
});

test('a kill between any two writes leaves the rows as they stood after some action', async () => {
  const ACTIONS = {
    start,
    stop: ({ app }) => stopSession(app),
    extend: ({ app }) => extendSession(app),
    discard: ({ app }) => discardSession(app),
    add: ({ app, clock }) => saveCategory(app, { name: `Task ${clock.time}`, slot: 1 }),
    activate: ({ app, data }) => activateCategory(app, data().categories.all.at(-1)),
  };
  // The next sessions straddle the end of the first chunk.
  const rows = history(255);
  const versions = ({ app }) =>
    app.archive
      .rows()
      .map(({ id, rev }) => id + rev)
      .join();

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 8 }),
      fc.nat(10),
      async (actions, writes) => {
        const device = await testDevice({ rows });
        device.storage.writesUntilKill = writes;
        const states = [versions(device)];
        for (const action of actions) {
          device.clock.time += 4 * MINUTE;
          ACTIONS[action](device);
          states.push(versions(device));
        }
        await settled();

        const reopened = await device.relaunch();
        expect(reopened.app.archive.damaged).toEqual([]);
        expect(states.includes(versions(reopened))).toBe(true);
      },
    ),
    { numRuns: 60 },
  );
});
