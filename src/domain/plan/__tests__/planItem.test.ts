import { spanOfDays } from '@/core/calendar';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, aRunningSession, at, iso } from '@test/rows';
import { rowSchema } from '../../rowSchema';
import { reviewOfPlan } from '../../statistics/planReview';
import { isDue, movedPlanItem } from '../planItem';
import { planItemSpan } from '../planTimeline';
import { shiftToOffer } from '../shift';
import { isStarted, nearestStartable } from '../verdicts';

const study = aCategory('Study', 2);
const item = aPlanItem(study, '10:00', 5);
const fromItem = { sourcePlanItemId: item.id };

test.each([
  ['09:44:59', false],
  ['09:45:00', true],
  ['10:15:00', true],
  ['10:15:01', false],
])('at %s, an item at 10:00 being due is %s', (time, expected) => {
  expect(isDue(planItemSpan(item), at(time))).toBe(expected);
  expect(nearestStartable(dataOf(item), at(time))).toBe(expected ? item : undefined);
});

test.each([
  ['its running session', aRunningSession(study, '10:00', '10:05', fromItem), true],
  ['its record, made as early as can be', aRecord(study, '09:45', '09:48', fromItem), true],
  ['its record, made as late as can be', aRecord(study, '10:15', '10:20', fromItem), true],
  ['a record from the dial', aRecord(study, '10:00', '10:05'), true],
  ['a timer from the dial', aRunningSession(study, '09:55', '10:05'), true],
  ['a record begun 15 minutes before it', aRecord(study, '09:45', '10:00'), true],
  ['a record begun earlier that ended before it', aRecord(study, '09:44', '10:00'), false],
  ['a record of another category', aRecord(aCategory('Work', 1), '10:00', '10:05'), false],
  [
    'a discarded session',
    aRecord(study, '10:00', '10:01', { ...fromItem, state: 'discarded' }),
    false,
  ],
  ['a record from before it was moved', aRecord(study, '07:00', '07:05', fromItem), false],
])('whether an item counts as started, given %s', (_, session, expected) => {
  expect(isStarted(item, dataOf(item, session), at('10:20'))).toBe(expected);
});

test('of two due items the closer is offered, and the other once that has started', () => {
  const earlier = aPlanItem(study, '09:50', 30);
  expect(nearestStartable(dataOf(earlier, item), at('09:58'))).toBe(item);

  const started = dataOf(earlier, item, aRunningSession(study, '09:58', '10:03', fromItem));
  expect(nearestStartable(started, at('09:58'))).toBe(earlier);
});

test.each([
  ['13:40', '15:00', true],
  ['13:00', '14:30', true],
  ['13:00', '14:29', false],
  ['13:45', '14:10', true],
  ['13:44', '14:10', false],
])(
  'Plan, Statistics and the Dial agree on whether %s–%s kept 14:00–15:00',
  (start, end, isKept) => {
    const hour = aPlanItem(study, '14:00', 60);
    const data = dataOf(study, hour, aRecord(study, start, end));
    expect([
      isStarted(hour, data, at('16:00')),
      reviewOfPlan(data, spanOfDays('2027-01-07', 1, 'UTC'), at('16:00')).kept === 1,
      shiftToOffer(data, at(end), 'UTC') === null,
    ]).toEqual([isKept, isKept, isKept]);
  },
);

test('a move takes its week from the local day, and keeps fields from newer versions', () => {
  const before = { ...item, room: 'B12' };
  const sundayInUtc = '2027-01-10T23:30Z';
  const moved = movedPlanItem(before, at(sundayInUtc), 'Europe/Berlin');
  expect(moved).toMatchObject({
    id: item.id,
    start: iso(sundayInUtc),
    weekStart: '2027-01-11',
    room: 'B12',
  });
  expect(rowSchema.parse(moved)).toEqual(moved);
});
