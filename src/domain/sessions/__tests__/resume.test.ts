import { MINUTE } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, aRunningSession, at, iso, nextId } from '@test/rows';
import { recordToResume, resumableRecords, resumedPlan } from '../resume';
import { firstEstimateMs, startedSession } from '../session';

const work = aCategory('Work', 1);
const calls = aCategory('Calls', 2);
const cutShort = (category, start, end, plannedEnd, more = {}) =>
  aRecord(category, start, end, { plannedEnd: iso(plannedEnd), ...more });
const report = cutShort(work, '09:00', '09:37', '11:00', { note: 'Report' });

const offered = (time, ...rows) => resumableRecords(dataOf(work, calls, ...rows), at(time));
const firstOffer = (time, ...rows) => recordToResume(dataOf(work, calls, ...rows), at(time));

test.each([
  ['09:55:00', '10:00', true],
  ['09:55:01', '10:00', false],
  ['09:30', '09:30', true],
  ['09:30', '12:29:59', true],
  ['09:30', '12:30', false],
  ['09:30', '09:20', false],
])('planned to 10:00 and stopped at %s, being offered at %s is %s', (end, time, isOffered) => {
  expect(offered(time, cutShort(work, '09:00', end, '10:00')).length > 0).toBe(isOffered);
});

test('the offer lasts across midnight', () => {
  expect(offered('2027-01-08T01:00Z', cutShort(work, '23:00', '23:30', '23:50'))).toHaveLength(1);
});

test.each([
  ['it is being resumed', aRunningSession(work, '09:57', '11:20', { continuesId: report.id }), []],
  ['it has been resumed', aRecord(work, '09:40', '09:50', { continuesId: report.id }), []],
  ['the same was started afresh', aRecord(work, '09:40', '09:50', { note: 'Report' }), []],
  ['other Work came between', aRecord(work, '09:40', '09:50', { note: 'Email' }), [report]],
  [
    'its Resume was discarded',
    { ...aRecord(work, '09:40', '09:41', { continuesId: report.id }), state: 'discarded' },
    [report],
  ],
])('what is offered once %s', (_, later, expected) => {
  expect(offered('10:00', report, later)).toEqual(expected);
});

test('an archived category is not offered, nor a record that was added by hand', () => {
  const old = aCategory('Old', 3, { archived: true });
  const byHand = cutShort(work, '08:00', '08:30', '09:00', { unplanned: true });
  expect(offered('10:00', old, cutShort(old, '09:00', '09:30', '10:00'), byHand)).toEqual([]);
});

test('the work that a call interrupted comes before the call, but a later session before both', () => {
  const call = cutShort(calls, '09:37', '09:57', '10:07');
  expect(firstOffer('09:57', report, call)).toEqual(report);

  const afterABreak = cutShort(calls, '10:30', '10:50', '11:00');
  expect(firstOffer('10:50', report, afterABreak)).toEqual(afterABreak);
  expect(firstOffer('10:50', report, call, afterABreak)).toEqual(afterABreak);
});

test('a resumed session has exactly what was left, the note and what was to follow', () => {
  const followedBy = { categoryId: calls.id, durationMin: 5, backMin: 120 };
  const record = { ...report, actualEnd: iso('09:37:20.123'), followedBy };
  const session = startedSession(resumedPlan(record), nextId(), at('10:00'));
  expect(session).toMatchObject({ continuesId: report.id, note: 'Report', followedBy });
  expect(firstEstimateMs(session)).toBe(83 * MINUTE - 20_123);
});
