import fc from 'fast-check';
import { DAY, HOUR, toIso } from '@/core/time';
import { daysAround } from '@/domain/partialData';
import { planItemsDuring } from '@/domain/plan/planTimeline';
import { MemoryStorage } from '@test/memoryStorage';
import { aCategory, aPlanItem, aRecord, aRunningSession, at } from '@test/rows';
import { settled } from '@test/settled';
import { justLaunched, testDevice } from '@test/testDevice';
import { sampleRows } from '../../../dev/sampleRows';
import { commit, storeRows } from '../commit';
import { withAllData, withDataDuring } from '../loadData';

const work = aCategory('Work', 1);
const NOW = at('10:00');
const dayAt = (offset) => ({ start: NOW + offset * DAY, end: NOW + (offset + 1) * DAY });
const itemOn = (offset) => aPlanItem(work, toIso(NOW + offset * DAY), 60);
const recordOn = (offset) =>
  aRecord(work, toIso(NOW + offset * DAY), toIso(NOW + offset * DAY + HOUR));
const daily = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const history = (sessionCount) => sampleRows({ sessionCount, now: NOW, zone: 'UTC' });

const rowsDuring = (data, span) =>
  data && [...planItemsDuring(data.plan, span), ...data.sessions.finished.within(span)];

async function launchWith(rows) {
  const { storage } = await testDevice({ rows });
  return justLaunched(storage);
}

test('today’s item is there at launch, though 600 later ones were added after it', async () => {
  const { app, storage } = await testDevice({ rows: [work] });
  const items = daily(601, itemOn);
  for (const item of items) commit(app, [item]);
  await app.disk.saved();

  const data = (await justLaunched(storage)).data.getState();
  expect(rowsDuring(data.during(dayAt(0)), dayAt(0))).toMatchObject([{ id: items[0].id }]);
  expect([data.during(dayAt(300)), data.all]).toEqual([undefined, undefined]);
});

test.each([
  ['20 daily series of a year', () => daily(20, () => daily(365, itemOn)).flat()],
  ['6,000 records in any order', () => history(6000).sort((a, b) => a.id.localeCompare(b.id))],
])('a launch among %s loads no more than this month', async (_, makeRows) => {
  const { archive } = await launchWith([work, ...makeRows()]);
  const months = archive.rows().flatMap((row) => (row.start ?? row.actualStart)?.slice(0, 7) ?? []);
  expect(new Set(months)).toEqual(new Set(['2027-01']));
});

test('a timer started months ago is there at launch', async () => {
  const timer = aRunningSession(work, '2026-06-01T09:00Z', '2026-06-01T10:00Z');
  const app = await launchWith([work, timer, ...daily(300, (index) => recordOn(-230 - index))]);
  expect(app.data.getState()).toMatchObject({ sessions: { running: timer }, all: undefined });
});

test('an action on a span waits for that span alone', async () => {
  const records = daily(900, (index) => recordOn(-1 - index));
  const app = await launchWith([work, ...records]);
  const span = dayAt(-400);
  expect(await withDataDuring(app, span, (data) => rowsDuring(data, span))).toEqual([records[399]]);
  expect(app.archive.rows().length).toBeLessThan(100);
  expect(await withAllData(app, ({ sessions }) => sessions.finished.all.length)).toBe(900);
});

test('loading other years leaves a span’s answer the same object', async () => {
  const app = await launchWith(history(6000));
  const today = app.data.getState().during(dayAt(0));
  await app.load();
  expect(app.data.getState().during(dayAt(0))).toBe(today);
  expect(today).toBeDefined();
});

test('a change made while the rest is loading is kept', async () => {
  const app = await launchWith(history(6000));
  const loading = app.load();
  const [record] = commit(app, [recordOn(-300)]);
  await loading;
  await app.disk.saved();
  const reopened = await testDevice({ services: { storage: app.services.storage } });
  for (const { sessions } of [app.data.getState().all, reopened.data()]) {
    expect(sessions.finished.all).toHaveLength(6001);
    expect(sessions.finished.within(dayAt(-300))).toContainEqual(record);
  }
});

test('after any moves and a kill at any write, a span is loading or whole', async () => {
  const day = fc.integer({ min: -70, max: 70 });
  const change = fc.uniqueArray(fc.tuple(fc.nat(11), day), {
    selector: ([slot]) => slot,
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(change, fc.boolean()), { minLength: 4 }),
      fc.nat(60),
      async (changes, writes) => {
        const { app, storage } = await testDevice({ rows: [work] });
        const ids = daily(12, () => itemOn(0).id);
        storage.writesUntilKill = writes;
        for (const [moves, isPending] of changes) {
          const rows = moves.map(([slot, to]) => ({
            ...(slot % 2 ? itemOn : recordOn)(to),
            id: ids[slot],
          }));
          storeRows(app, rows, { isPending });
        }
        await settled();

        const whole = await testDevice({
          services: { storage: new MemoryStorage(storage.values) },
        });
        expect(whole.app.archive.damaged).toEqual([]);
        const reopened = await justLaunched(storage);
        expect(reopened.data.getState().during(daysAround(NOW))).toBeDefined();
        for (const span of changes.flatMap(([moves]) => moves.map(([, to]) => dayAt(to)))) {
          const found = await withDataDuring(reopened, span, (data) => rowsDuring(data, span));
          expect(found).toEqual(rowsDuring(whole.data(), span));
        }
      },
    ),
    { numRuns: 150 },
  );
});

test('the changes waiting for sync are counted only once all are loaded', async () => {
  const { storage } = await testDevice({
    rows: [work, ...daily(100, (day) => recordOn(-day - 1))],
  });
  const app = await justLaunched(storage);
  const counts = new Set([app.sync.status.getState().waitingCount]);
  app.sync.status.subscribe(({ waitingCount }) => counts.add(waitingCount));
  await app.load();
  expect([...counts]).toEqual([0, 101]);
});
