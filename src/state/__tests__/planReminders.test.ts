import fc from 'fast-check';
import { fromIso, HOUR, MINUTE, SECOND, toIso } from '@/core/time';
import { sessionPlanFor } from '@/domain/plan/startFromPlan';
import { isStarted } from '@/domain/plan/verdicts';
import { tombstoneOf } from '@/domain/stamps';
import { MemoryStorage } from '@test/memoryStorage';
import { openApps } from '@test/openApps';
import { aCategory, aPlanItem, aRecord, at, iso } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { startSession, stopSession } from '@test/timerSteps';
import { changeSettings } from '../actions/settingsActions';
import { commit, storeRows } from '../commit';
import { openApp } from '../openApp';

const study = aCategory('Study', 1);
const rest = aCategory('Rest', 2);
const lecture = aPlanItem(study, '11:00', 90, { label: 'Algebra' });
const everyEightHours = Array.from({ length: 200 }, (_, index) =>
  aPlanItem(study, toIso(at('11:00') + index * 8 * HOUR), 60),
);

beforeEach(() => void jest.useFakeTimers());

async function phone(items = [lecture]) {
  const device = await testDevice({ rows: [study, rest, ...items] });
  await settled();
  return device;
}

async function pendingTimes({ reminders }) {
  await settled();
  return [...reminders.pending.values()].map((reminder) => toIso(reminder.at)).sort();
}

const bothTimesOf = ({ start }) => [start, toIso(fromIso(start) + 10 * MINUTE)];
const here = (device, row) => commit(device.app, [row]);
const bySync = (device, row) => storeRows(device.app, [row], { isPending: false });

test('an item rings at its start and 10 minutes later, with its label and Start now', async () => {
  const { reminders } = await phone();
  const each = { title: 'Study · Algebra', buttons: [{ label: 'Start now' }] };
  expect([...reminders.pending.values()]).toMatchObject([
    { ...each, at: at('11:00'), body: 'You planned 1 hour 30 minutes from now.' },
    { ...each, at: at('11:10'), body: expect.stringContaining('10 minutes ago') },
  ]);
});

describe.each([
  ['here', here],
  ['by sync', bySync],
])('a change made %s leaves none stale', (_, change) => {
  test.each([
    ['moving the item', { ...lecture, start: iso('15:00') }, ['15:00', '15:10']],
    ['deleting it', tombstoneOf(lecture), []],
    ['beginning it early', aRecord(study, '10:46', '10:50'), []],
  ])('%s', async (_, row, times) => {
    const device = await phone();
    device.setTime('10:50');
    change(device, row);
    expect(await pendingTimes(device)).toEqual(times.map(iso));
  });
});

test('starting the item after its first reminder takes that away, and the second never comes', async () => {
  const device = await phone();
  device.setTime('11:04');
  startSession(device.app, sessionPlanFor(lecture));
  expect(await pendingTimes(device)).toEqual(['12:34', '13:04'].map(iso));
  expect(device.data().sessions.running.note).toBe('Algebra');

  stopSession(device.app);
  expect(await pendingTimes(device)).toEqual([iso('11:10')]);
});

test('the second reminder replaces the first, and goes when the item ends', async () => {
  const device = await phone();
  device.setTime('11:10');
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(await pendingTimes(device)).toEqual([iso('11:10')]);
  device.setTime('12:30');
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(await pendingTimes(device)).toEqual([]);
});

test('the switch takes them all away, and brings them back', async () => {
  const device = await phone();
  changeSettings(device.app, { remindOfPlan: false });
  expect(await pendingTimes(device)).toEqual([]);
  changeSettings(device.app, { remindOfPlan: true });
  expect(await pendingTimes(device)).toEqual(bothTimesOf(lecture));
});

test('a plan alone never prompts for permission', async () => {
  const device = await phone([]);
  device.reminders.state = 'askable';
  here(device, lecture);
  await settled();
  expect(device.reminders.prompts).toBe(0);
});

test('of 200 items the nearest are scheduled, and a timer’s fit among the 64', async () => {
  const device = await phone(everyEightHours);
  startSession(device.app, { categoryId: rest.id, durationMin: 20 });
  const nearest = everyEightHours.flatMap(bothTimesOf).slice(0, 61);
  expect(await pendingTimes(device)).toEqual([iso('10:20'), iso('10:50'), ...nearest]);
});

test('until the whole plan is loaded its reminders stand, and a timer’s still find room', async () => {
  const device = await phone(everyEightHours);
  const before = await pendingTimes(device);
  device.app.close();
  const cancel = jest.spyOn(device.reminders, 'cancel');

  const storage = new MemoryStorage(device.storage.values);
  const { value: app } = await openApp({ ...device, storage });
  openApps.add(app);
  startSession(app, { categoryId: rest.id, durationMin: 20 });
  const withTimer = [iso('10:20'), iso('10:50'), ...before];
  expect(await pendingTimes(device)).toEqual(withTimer);
  expect(app.data.getState().all).toBeUndefined();

  await app.load();
  expect(await pendingTimes(device)).toEqual(withTimer);
  expect(cancel).not.toHaveBeenCalled();
});

test('a timer’s reminders do not wait behind a long plan’s', async () => {
  const device = await phone([]);
  const schedule = device.reminders.schedule;
  device.reminders.schedule = async (...call) => {
    if (device.reminders.pending.size === 0)
      startSession(device.app, { categoryId: rest.id, durationMin: 20 });
    await schedule(...call);
  };
  commit(device.app, everyEightHours);
  expect(await pendingTimes(device)).toHaveLength(63);
  expect([...device.reminders.pending.values()][1].at).toBe(at('10:20'));
});

test('after any changes, exactly the items that have not been begun are to ring', async () => {
  const items = ['11:00', '11:30', '13:00'].map((start) => aPlanItem(study, start, 45));
  const steps = {
    move: (device, item, change, minutes) =>
      change(device, { ...item, start: toIso(at('10:00') + minutes * 5 * MINUTE) }),
    remove: (device, item, change) => change(device, tombstoneOf(item)),
    start: (device, item) => startSession(device.app, sessionPlanFor(item)),
    stop: (device) => stopSession(device.app),
  };
  const anyStep = fc.tuple(
    fc.constantFrom(...Object.values(steps)),
    fc.constantFrom(...items),
    fc.constantFrom(here, bySync),
    fc.nat(40),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 8 }), async (script) => {
      const device = await phone(items);
      changeSettings(device.app, { remindAtEnd: false, remindOver30: false });
      for (const [step, item, change, minutes] of script) {
        const now = (device.clock.time += minutes * MINUTE);
        await jest.advanceTimersByTimeAsync(SECOND);
        step(device, item, change, minutes);
        const isComing = (time) => fromIso(time) > now;
        const waiting = device.data().plan.all.filter((one) => !isStarted(one, device.data(), now));
        expect((await pendingTimes(device)).filter(isComing)).toEqual(
          waiting.flatMap(bothTimesOf).filter(isComing).sort(),
        );
      }
      device.app.close();
    }),
    { numRuns: 40 },
  );
});
