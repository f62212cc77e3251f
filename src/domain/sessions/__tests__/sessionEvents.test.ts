import fc from 'fast-check';
import { DAY } from '@/core/time';
import { aCategory, aRunningSession, at, iso, nextId } from '@test/rows';
import { rowSchema } from '../../rowSchema';
import { outcomeOf } from '../sessionEvents';

const work = aCategory('Work', 1);
const rest = aCategory('Rest', 2);
const followedBy = { categoryId: rest.id, durationMin: 5, backMin: 60 };
const hour = aRunningSession(work, '09:00', '10:00', { followedBy });
const sessionId = hour.id;
const plan = { categoryId: rest.id, durationMin: 20 };

const send = (event, time, session = hour, wasClockSetBack = false) =>
  outcomeOf(session, event, { now: at(time), newId: nextId, wasClockSetBack });

const ENDINGS = [
  { type: 'stop', sessionId },
  { type: 'switch', sessionId, plan },
  { type: 'next', sessionId },
];
const EVENTS = [...ENDINGS, { type: 'extend', sessionId }, { type: 'discard', sessionId }];

test.each(EVENTS)('$type does nothing to another session, or when none runs', (event) => {
  const another = { ...hour, id: nextId() };
  expect([send(event, '09:30', another), send(event, '09:30', null)]).toEqual([
    { type: 'stale' },
    { type: 'stale' },
  ]);
});

describe.each(ENDINGS)('$type', (event) => {
  test.each([
    ['08:59:59', 'askLength'],
    ['12:59:59', 'changed'],
    ['13:00:00', 'askWhichEnd'],
    ['2027-01-11T09:00Z', 'askWhichEnd'],
  ])('of 09:00–10:00 at %s gives %s, and with an end it is carried out', (time, type) => {
    expect(send(event, time).type).toBe(type);
    expect(send({ ...event, end: at('09:45') }, time).ended).toMatchObject({
      state: 'finished',
      actualEnd: iso('09:45'),
    });
  });

  test('asks for the length once the clock has been seen to go back', () => {
    expect(send(event, '09:01', hour, true)).toEqual({ type: 'askLength', event });
  });

  test('the 61 minutes then given end now, not in the future, and are still 1 m over', () => {
    expect(send({ ...event, end: at('10:01') }, '09:01', hour, true).ended).toMatchObject({
      actualStart: iso('08:00'),
      actualEnd: iso('09:01'),
      plannedStart: iso('08:00'),
      plannedEnd: iso('09:00'),
    });
  });
});

test('a switch ends one session and starts the other at the same instant', () => {
  expect(send({ type: 'switch', sessionId, plan }, '09:37:20.500')).toMatchObject({
    ended: { id: sessionId, state: 'finished', actualEnd: iso('09:37:20.500') },
    running: { actualStart: iso('09:37:20.500'), plannedEnd: iso('09:57:20.500') },
  });
});

test('work and rest take turns at their first lengths, whatever was extended', () => {
  let session = hour;
  const phases = ['10:15', '10:35', '11:50'].map((time) => {
    session = send({ type: 'extend', sessionId: session.id }, time, session).running;
    session = send({ type: 'next', sessionId: session.id }, time, session).running;
    return [session.categoryId, session.plannedEnd];
  });
  expect(phases).toEqual([
    [rest.id, iso('10:20')],
    [work.id, iso('11:35')],
    [rest.id, iso('11:55')],
  ]);
});

test('a session that names nothing to follow is not stopped by next', () => {
  expect(send({ type: 'next', sessionId }, '10:00', { ...hour, followedBy: null }).type).toBe(
    'stale',
  );
});

test('an Extend that names the planned end it saw acts once', () => {
  const event = { type: 'extend', sessionId, plannedEnd: hour.plannedEnd };
  const { running } = send(event, '10:01');
  expect(running.plannedEnd).toBe(iso('10:15'));
  expect(send(event, '10:01', running).type).toBe('stale');
});

test.each([
  ['10:20', false, '10:15'],
  ['10:20', true, '10:35'],
  ['09:10', true, '10:15'],
])('at %s, extending with isFromNow %s moves 10:00 to %s', (time, isFromNow, end) => {
  expect(send({ type: 'extend', sessionId, isFromNow }, time).running).toMatchObject({
    plannedEnd: iso(end),
    firstPlannedEnd: iso('10:00'),
  });
});

test('a start asks before it ends a running session, unless it only repeats that one’s', () => {
  expect(send({ type: 'start', plan }, '09:30')).toMatchObject({
    type: 'askToSwitch',
    event: { type: 'switch', sessionId, plan },
  });
  for (const [repeated, later] of [
    [plan, '09:30:01'],
    [{ ...plan, start: at('09:15') }, '09:30:01'],
    [{ ...plan, sourcePlanItemId: nextId() }, '09:40'],
  ]) {
    const event = { type: 'start', plan: repeated };
    expect(send(event, later, send(event, '09:30', null).running).type).toBe('stale');
  }
});

test('whenever an event comes, its rows are valid and nothing long is dropped unasked', () => {
  const anyTime = fc.integer({ min: at('09:00') - DAY, max: at('09:00') + DAY });
  fc.assert(
    fc.property(fc.constantFrom(...EVENTS), anyTime, (event, now) => {
      const context = { now, newId: nextId, wasClockSetBack: false };
      const { running, ended } = outcomeOf(hour, event, context);
      for (const row of [running, ended].filter(Boolean)) rowSchema.parse(row);
      const isBrief = now >= at('09:00') && now < at('09:03');
      if (ended) expect(ended.state).toBe(isBrief ? 'discarded' : 'finished');
    }),
  );
});

test('“15 m from now” on a reminder of four days ago does not plan those days', () => {
  const event = { type: 'extend', sessionId, isFromNow: true };
  expect(send(event, '2027-01-11T09:00Z')).toEqual({ type: 'stale' });
});
