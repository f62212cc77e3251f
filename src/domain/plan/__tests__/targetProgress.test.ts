import { spanOfDays } from '@/core/calendar';
import { HOUR } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, aRunningSession, at } from '@test/rows';
import { targetsOfWeek } from '../targetProgress';

const weeklyTarget = { bound: 'atLeast', minutes: 540 };
const study = aCategory('Study', 2, { weeklyTarget });
const week = spanOfDays('2027-01-04', 7, 'UTC');
const hoursAt = (time, ...rows) =>
  targetsOfWeek(dataOf(study, ...rows), week, at(time)).map(({ doneMs, plannedMs }) => ({
    done: doneMs / HOUR,
    planned: plannedMs / HOUR,
  }));

test.each([
  ['to come', '08:00', [], { done: 0, planned: 2 }],
  ['late, and can still be begun', '11:00', [], { done: 0, planned: 2 }],
  ['under way', '11:00', [aRunningSession(study, '10:00', '12:00')], { done: 0, planned: 2 }],
  ['stopped early', '11:00', [aRecord(study, '10:00', '11:00')], { done: 1, planned: 0 }],
  ['skipped', '12:00', [], { done: 0, planned: 0 }],
])('an item that is %s counts once at most', (_, time, sessions, expected) => {
  expect(hoursAt(time, aPlanItem(study, '10:00', 120), ...sessions)).toEqual([expected]);
});

test('a target takes in merged categories and only its own week, and rests while archived', () => {
  const twin = aCategory('Study', 2, { mergedInto: study.id });
  const latin = aCategory('Latin', 3, { weeklyTarget, archived: true });
  const rows = [
    aRecord(twin, '2027-01-03T23:00Z', '2027-01-04T01:00Z'),
    aRecord(latin, '08:00', '09:00'),
    aPlanItem(twin, '2027-01-10T21:00Z', 240),
  ];
  expect(hoursAt('10:00', twin, latin, ...rows)).toEqual([{ done: 1, planned: 3 }]);
});
