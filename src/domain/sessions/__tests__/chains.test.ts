import fc from 'fast-check';
import { sum } from '@/core/numbers';
import { DAY, HOUR, MINUTE } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, at, iso, nextId } from '@test/rows';
import { totalsDuring } from '@test/totalsDuring';
import { weeklyErrors } from '../../statistics/estimates';
import { paceOf } from '../../statistics/habits';
import { plannedSharesAmong } from '../chains';
import { leftMsOf, resumedPlan } from '../resume';
import { endedAt, extendedSession, startedSession } from '../session';

const work = aCategory('Work', 1);
const first = aRecord(work, '09:00', '09:37', { plannedEnd: iso('11:00') });
const resumed = (start, end, plannedEnd = end, more = {}) =>
  aRecord(work, start, end, { plannedEnd: iso(plannedEnd), continuesId: first.id, ...more });

function minutesOn(day, ...rows) {
  const start = at('00:00') + day * DAY;
  const { actualMs, plannedMs } = totalsDuring(dataOf(work, ...rows), { start, end: start + DAY });
  return `${actualMs / MINUTE} of ${plannedMs / MINUTE}`;
}

test.each([
  ['not resumed', [first], '37 of 120'],
  ['resumed and stopped on time', [first, resumed('09:57', '11:20')], '120 of 120'],
  ['resumed and stopped early again', [first, resumed('09:57', '10:17', '11:20')], '57 of 120'],
  [
    'resumed and extended',
    [first, resumed('09:57', '11:35', '11:35', { firstPlannedEnd: iso('11:20') })],
    '135 of 135',
  ],
  ['resumed, with the first part deleted', [resumed('09:57', '11:20')], '83 of 83'],
  [
    'resumed on two devices apart',
    [first, resumed('09:57', '10:07', '11:20'), resumed('10:07', '11:20', '11:30')],
    '120 of 120',
  ],
])('2 h of Work, stopped after 37 m and %s', (_, rows, reading) => {
  expect(minutesOn(0, ...rows)).toBe(reading);
});

describe('a plan item of 2 h', () => {
  const sourcePlanItemId = nextId();
  const begun = (start, end, plannedEnd) =>
    aRecord(work, start, end, { plannedEnd: iso(plannedEnd), sourcePlanItemId });

  test('that two devices started apart is one plan, and one session to the estimates', () => {
    const records = [begun('09:00', '09:20', '11:00'), begun('09:20', '11:00', '11:20')];
    expect(minutesOn(0, ...records)).toBe('120 of 120');
    expect(records.map((record) => paceOf(record, records))).toEqual([1, null]);
  });

  test('is one plan with a break between the two as well', () => {
    const rest = aCategory('Rest', 3);
    const records = [begun('09:00', '09:20', '11:00'), begun('09:30', '11:10', '11:30')];
    expect(minutesOn(0, rest, aRecord(rest, '09:20', '09:30'), ...records)).toBe('130 of 130');
  });

  test('leaves its plan with a timer that was corrected to another category', () => {
    const study = aCategory('Study', 2);
    const corrected = { ...begun('09:00', '09:30', '11:00'), categoryId: study.id };
    expect(minutesOn(0, study, corrected, begun('09:30', '11:30', '11:30'))).toBe('150 of 240');
  });

  test('that was done, moved on and done again is two plans', () => {
    const records = [begun('09:00', '11:00', '11:00'), begun('14:00', '16:00', '16:00')];
    expect(minutesOn(0, ...records)).toBe('240 of 240');
  });
});

test('resumed after midnight, each day has the plan for the time spent on it', () => {
  const evening = aRecord(work, '23:00', '23:37', { plannedEnd: iso('2027-01-08T01:00Z') });
  const night = aRecord(work, '2027-01-08T00:10Z', '2027-01-08T01:33Z', {
    continuesId: evening.id,
  });
  expect([0, 1].map((day) => minutesOn(day, evening, night))).toEqual(['37 of 37', '83 of 83']);
});

test('a chain is one session in the estimates', () => {
  const data = dataOf(work, first, resumed('09:57', '11:50', '11:20'));
  expect(weeklyErrors(data, '2027-01-07', 'UTC').at(-1)).toMatchObject({
    sessionCount: 1,
    percentOff: 25,
  });
});

test('records that name each other in a loop are still counted', () => {
  const second = resumed('09:57', '11:20');
  expect(minutesOn(0, { ...first, continuesId: second.id }, second)).toMatch(/^120 of \d+$/);
});

test('however often it is interrupted and extended, a plan counts once and makes one estimate', () => {
  const aPart = fc.record({
    lengthMs: fc.integer({ min: 3 * MINUTE, max: HOUR }),
    breakMs: fc.nat(3 * HOUR),
    isExtended: fc.boolean(),
  });
  const someParts = fc.array(aPart, { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 720 }), someParts, (durationMin, parts) => {
      const records = [];
      let [now, plannedMs] = [at('06:00'), durationMin * MINUTE];
      for (const { lengthMs, breakMs, isExtended } of parts) {
        const last = records.at(-1);
        if (last && leftMsOf(last) < 5 * MINUTE) break;
        const plan = last ? resumedPlan(last) : { categoryId: work.id, durationMin };
        const session = startedSession(plan, nextId(), now);
        records.push(endedAt(isExtended ? extendedSession(session) : session, now + lengthMs));
        now += lengthMs + breakMs;
        if (isExtended) plannedMs += 15 * MINUTE;
      }
      expect(sum(records.map((record) => plannedSharesAmong(records)(record)))).toBe(plannedMs);
      expect(records.filter((record) => paceOf(record, records) !== null)).toEqual([records[0]]);
    }),
  );
});

test('a chain that lasts five days gives each day the same plan, however much of it is loaded', () => {
  const records = [];
  for (let now = at('06:00'); now < at('06:00') + 5 * DAY; now += 3 * HOUR) {
    const last = records.at(-1);
    const plan = last ? resumedPlan(last) : { categoryId: work.id, durationMin: 720 };
    records.push(endedAt(startedSession(plan, nextId(), now), now + 10 * MINUTE));
  }
  records[0] = { ...records[0], actualStart: iso('05:00') };

  const days = [0, 1, 2, 3, 4, 5].map((day) => {
    const start = at('00:00') + day * DAY;
    const loaded = dataOf(...records).sessions.finished.within({
      start: start - DAY,
      end: start + 2 * DAY,
    });
    expect(minutesOn(day, ...loaded)).toBe(minutesOn(day, ...records));
    return totalsDuring(dataOf(...loaded), { start, end: start + DAY }).plannedMs;
  });
  expect(sum(days)).toBe(12 * HOUR);
});
