import fc from 'fast-check';
import { wallTimeOf } from '@/core/calendar';
import { fromIso, MINUTE, toIso } from '@/core/time';
import { countdownOf, firstEstimateMs } from '@/domain/sessions/session';
import { countdownWords } from '@/i18n/durations';
import { shown } from '@/i18n/phrase';
import { timeText } from '@/i18n/times';
import { aCategory, aRecord, aRunningSession, at, iso } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { discardSession, extendSession, startSession, stopSession } from '@test/timerSteps';
import { unbroken } from '@test/unbroken';
import { saveCategory } from '../actions/categoryActions';
import { correctSession, editRecord } from '../actions/recordActions';
import { runningSession } from '../actions/timerActions';
import { mergeRows } from '../mergeRows';

const work = aCategory('Work', 1);

async function running(durationMin, options = {}) {
  const device = await testDevice({ rows: [work], ...options });
  startSession(device.app, { categoryId: work.id, durationMin });
  return device;
}

test.each([
  ['10:02:59.999', 'discarded'],
  ['10:03:00.000', 'finished'],
])('a session from 10:00 that stops at %s is %s', async (time, state) => {
  const device = await running(30);
  device.setTime(time);
  expect(stopSession(device.app).state).toBe(state);
  expect(device.data().sessions.finished.all).toHaveLength(state === 'finished' ? 1 : 0);
});

test.each([
  ['10:00:01', '10 m left'],
  ['10:09:59', '1 m left'],
  ['10:10:00', 'Time’s up'],
  ['10:12:00', '+2 m over'],
  ['10:12:59', '+2 m over'],
])('at %s a ten-minute plan reads "%s"', (time, text) => {
  expect(
    shown(countdownWords(countdownOf(aRunningSession(work, '10:00', '10:10'), at(time)))),
  ).toBe(unbroken(text));
});

test('Extend moves only the planned end, and the first estimate is kept', async () => {
  const { app } = await running(30);
  extendSession(app);
  extendSession(app);
  expect(runningSession(app)).toMatchObject({
    actualStart: iso('10:00'),
    plannedStart: iso('10:00'),
    plannedEnd: iso('11:00'),
  });
  expect(firstEstimateMs(runningSession(app))).toBe(30 * MINUTE);
});

test('90 minutes from 01:30 end at 04:00 on the night that Berlin’s clocks go forward', async () => {
  const { app } = await running(90, { time: '2027-03-28T01:30+01:00', zone: 'Europe/Berlin' });
  expect(timeText(fromIso(runningSession(app).plannedEnd), app.clock.getState().local)).toBe(
    '04:00',
  );
});

test('two hours started at 10:00 in Berlin have 30 minutes left at 10:30 in London', async () => {
  const device = await running(120, { time: '2027-01-07T10:00+01:00', zone: 'Europe/Berlin' });
  device.foreground.set(false);
  Object.assign(device.clock, { time: at('10:30'), zone: 'Europe/London' });
  device.foreground.set(true);

  const { now, local } = device.app.clock.getState();
  const session = runningSession(device.app);
  expect(shown(countdownWords(countdownOf(session, now)))).toBe(unbroken('30 m left'));
  expect(timeText(fromIso(session.plannedEnd), local)).toBe('11:00');
});

test('nothing ticks in the background', async () => {
  jest.useFakeTimers();
  const device = await running(30);
  expect(jest.getTimerCount()).toBeGreaterThan(0);
  device.foreground.set(false);
  await settled();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test.each(['10:00:01', '10:05', '15:00', '21:59:59', '22:00', '22:10', '2028-01-07T09:00Z'])(
  'a record that a wrong clock put at %s does not end a timer started at 10:00',
  async (start) => {
    const ahead = aRecord(work, start, toIso(at(start) + 3 * MINUTE));
    const device = await running(720, { rows: [work, ahead] });
    device.setTime('10:30');
    extendSession(device.app);
    editRecord(device.app, ahead, { note: 'Wrong date' });
    correctSession(device.app, runningSession(device.app), {
      start: wallTimeOf(at('10:20'), 'UTC'),
    });
    expect(runningSession(device.app)).toMatchObject({ actualStart: iso('10:20') });
  },
);

test('discarding the later of two merged timers does not revive the earlier', async () => {
  const rows = [
    work,
    aRunningSession(work, '09:00', '11:00'),
    aRunningSession(work, '09:20', '11:00'),
  ];
  const device = await testDevice({ rows });
  discardSession(device.app);
  expect(runningSession(device.app)).toBeNull();
  expect(device.data().sessions.finished.all).toMatchObject([
    { actualStart: iso('09:00'), actualEnd: iso('09:20') },
  ]);
});

test('stopping a timer that arrived halfway through a pull does not revive the earlier', async () => {
  const { app, data } = await testDevice({ rows: [work, aRunningSession(work, '09:00', '11:00')] });
  mergeRows(app, [aRunningSession(work, '09:20', '11:00')], { isFromServer: true });
  stopSession(app);
  expect(runningSession(app)).toBeNull();
  expect(data().sessions.finished.all).toMatchObject([
    { actualStart: iso('09:00'), actualEnd: iso('09:20') },
    { actualStart: iso('09:20'), actualEnd: iso('10:00') },
  ]);
});

test('the timer surface follows start, Extend, a rename and Stop', async () => {
  const { app, timerSurface } = await testDevice({ rows: [work] });
  const steps = [
    () => {},
    () => startSession(app, { categoryId: work.id, durationMin: 30 }),
    () => extendSession(app),
    () => saveCategory(app, { name: 'Rest', slot: 3 }),
    () => saveCategory(app, { name: 'Job', slot: 1 }, work),
    () => stopSession(app),
  ];
  for (const step of steps) {
    step();
    await settled();
  }
  expect(
    timerSurface.shown.map((state) => state && [state.categoryName, state.plannedEnd]),
  ).toEqual([null, ['Work', iso('10:30')], ['Work', iso('10:45')], ['Job', iso('10:45')], null]);
});

test('after any run of actions and relaunches, the sessions are those that the rules call for', async () => {
  const step = fc.tuple(
    fc.constantFrom('start', 'stop', 'extend', 'discard', 'relaunch'),
    fc.oneof(fc.nat(10 * MINUTE), fc.constant(3 * MINUTE)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      let device = await testDevice({ rows: [work] });
      let current = null;
      const recorded = [];
      for (const [action, waitMs] of steps) {
        const now = (device.clock.time += waitMs);
        if (action === 'start') {
          startSession(device.app, { categoryId: work.id, durationMin: 5 });
          current ??= { start: now, plannedEnd: now + 5 * MINUTE };
        } else if (action === 'extend') {
          extendSession(device.app);
          if (current) current.plannedEnd += 15 * MINUTE;
        } else if (action === 'relaunch') {
          await device.app.disk.saved();
          device = await device.relaunch();
        } else {
          (action === 'stop' ? stopSession : discardSession)(device.app);
          if (action === 'stop' && current && now - current.start >= 3 * MINUTE)
            recorded.push({ ...current, end: now });
          current = null;
        }
      }

      const timesOf = ({ actualStart, plannedEnd, actualEnd }) => ({
        start: fromIso(actualStart),
        plannedEnd: fromIso(plannedEnd),
        end: actualEnd && fromIso(actualEnd),
      });
      const { running: session, finished } = device.data().sessions;
      expect(session && timesOf(session)).toEqual(current);
      expect(finished.all.map(timesOf)).toEqual(recorded);
    }),
  );
});
