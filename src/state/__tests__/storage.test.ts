import fc from 'fast-check';
import { DAY, MINUTE, toIso } from '@/core/time';
import { KINDS } from '@/domain/rowKinds';
import { aCategory, aPlanItem, aRecord, aRunningSession, aSettingsRow, at, iso } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { discardSession, extendSession, startSession, stopSession } from '@test/timerSteps';
import { sampleRows } from '../../../dev/sampleRows';
import { activateCategory, saveCategory } from '../actions/categoryActions';
import { commit, storeRows } from '../commit';
import { openApp } from '../openApp';

const work = aCategory('Work', 1);
const history = (sessionCount) => sampleRows({ sessionCount, now: at('10:00'), zone: 'UTC' });
const recordCount = (device) => device.data().sessions.finished.all.length;
const start = ({ app, data }) =>
  startSession(app, { categoryId: data().categories.active[1].id, durationMin: 30 });
const versions = ({ app }) =>
  app.archive
    .rows()
    .map(({ id, rev }) => id + rev)
    .sort()
    .join();

afterEach(() => jest.useRealTimers());

test('6,000 sessions all load from a store that refuses to read a value over 2 MB', async () => {
  const device = await (await testDevice({ rows: history(6000) })).relaunch();
  expect(recordCount(device)).toBe(6000);
});

test('a row of every kind is saved', async () => {
  const device = await testDevice();
  commit(device.app, [
    aSettingsRow({ appearance: 'dark' }),
    work,
    aPlanItem(work, '12:00', 30),
    aRecord(work, '08:00', '09:00'),
  ]);
  await device.app.disk.saved();
  expect((await device.relaunch()).app.archive.rows().map(({ kind }) => kind)).toEqual(KINDS);
});

test('no value is short enough for iOS to lose in a kill', async () => {
  const { storage } = await testDevice({ rows: [work] });
  expect(new Set([...storage.values.values()].map(({ length }) => length))).toEqual(
    new Set([1025]),
  );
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
  expect(app.archive.rows().length).toBeLessThanOrEqual(512);

  const session = start({ app, data });
  device.storage.failsToRead = true;
  expect(await app.load()).toBe('partlyUnreadable');
  expect(data().all).toBeUndefined();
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
    const { rows: lost } = JSON.parse(first.storage.values.get('sweephand/rows/session/1'));
    first.storage.values.set('sweephand/rows/session/1', damage);
    const second = await first.relaunch();
    expect(second.app.archive.damaged).toEqual([expect.stringContaining('rows/session/1')]);

    start(second);
    await second.app.disk.saved();
    const third = await second.relaunch();
    expect(recordCount(third)).toBe(300 - lost.length);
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

test('what a full disk holds back survives Android remaking the screens', async () => {
  jest.useFakeTimers();
  const device = await testDevice({ rows: [work] });
  device.storage.failsToWrite = true;
  saveCategory(device.app, { name: 'X', slot: 2 });
  device.app.close();

  const { value: remade } = await openApp(device.app.services);
  saveCategory(remade, { name: 'Y', slot: 3 });
  await jest.advanceTimersByTimeAsync(2000);
  expect(remade.saving.getState().isFailing).toBe(true);

  device.storage.failsToWrite = false;
  await jest.advanceTimersByTimeAsync(2000);
  remade.close();
  const { categories } = (await device.relaunch()).data();
  expect(categories.all.map(({ name }) => name).sort()).toEqual(['Work', 'X', 'Y']);
});

test('work that outlives its screens, as an import can, erases nothing of the remade ones', async () => {
  const device = await testDevice({ rows: [work] });
  device.app.close();
  const { value: remade } = await openApp(device.app.services);
  saveCategory(remade, { name: 'Mine', slot: 2 });
  saveCategory(device.app, { name: 'Late', slot: 3 });
  await remade.disk.saved();
  remade.close();
  const { categories } = (await device.relaunch()).data();
  expect(categories.all.map(({ name }) => name)).toEqual(['Work', 'Mine']);
});

test.each([
  [
    'ending one session and starting the next',
    [aRunningSession(work, '2026-12-31T23:00Z', '2027-01-01T01:00Z')],
    ([timer]) => [
      { ...timer, state: 'finished', actualEnd: iso('10:00') },
      aRunningSession(work, '10:00', '11:00'),
    ],
  ],
  [
    'moving a year of plan items',
    Array.from({ length: 365 }, (_, day) => aPlanItem(work, toIso(at('12:00') + day * DAY), 30)),
    (items) => items.map((item) => ({ ...item, start: toIso(at(item.start) + 2 * DAY) })),
  ],
])('a kill at any write of %s leaves all of it or none', async (_, rows, change) => {
  const outcomes = [];
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const device = await testDevice({ rows: [work, ...rows] });
    const before = versions(device);
    device.storage.writesUntilKill = writes;
    commit(device.app, change(rows));
    await settled();
    wasKilled = device.storage.writesUntilKill < 0;

    const names = { [before]: 'none', [versions(device)]: 'all' };
    const reopened = await device.relaunch();
    await reopened.app.disk.saved();
    outcomes.push(names[versions(reopened)]);
    expect(versions(await reopened.relaunch())).toBe(versions(reopened));
  }
  expect(outcomes.join()).toMatch(/^none(,all){3,}$/);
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
  // The next sessions straddle the end of this month's first chunk.
  const rows = [work, ...Array.from({ length: 127 }, () => aRecord(work, '08:00', '09:00'))];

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
