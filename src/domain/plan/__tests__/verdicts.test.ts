import fc from 'fast-check';
import { spanOfDays } from '@/core/calendar';
import { fromIso, MINUTE } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { anyMorning, PLAN_CATEGORIES } from '@test/planArbitraries';
import { aCategory, aPlanItem, aRecord, aRunningSession, at } from '@test/rows';
import { PLAN_OUTCOMES, reviewOfPlan } from '../../statistics/planReview';
import { activitySpanOf } from '../planKeeping';
import { comingItems, intrusionOf } from '../restOfDay';
import { shiftedItems, shiftToOffer } from '../shift';
import { isDone, isStartable, nearestStartable, planAsLived, verdictOf } from '../verdicts';

const [work, study] = PLAN_CATEGORIES;
const rest = aCategory('Rest', 3);
const today = spanOfDays('2027-01-07', 1, 'UTC');
const week = spanOfDays('2027-01-04', 7, 'UTC');
const dataWith = (rows) => dataOf(work, study, rest, ...rows);
const verdicts = (rows, now = '20:00') =>
  planAsLived(dataWith(rows), today, at(now)).items.map(({ verdict }) => verdict);
const from = (item) => ({ sourcePlanItemId: item.id });

test.each([
  ['10:44:59', 'coming'],
  ['10:45:00', 'due'],
  ['11:15:00', 'due'],
  ['11:15:01', 'overdue'],
  ['12:59:59', 'overdue'],
  ['13:00:00', 'skipped'],
])('at %s, two hours from 11:00 that have not been begun are %s', (now, verdict) => {
  expect(verdicts([aPlanItem(study, '11:00', 120)], now)).toEqual([verdict]);
});

test('a session that goes right through two items keeps both', () => {
  const hours = [aPlanItem(work, '09:00', 60), aPlanItem(work, '10:00', 60)];
  expect(verdicts([...hours, aRecord(work, '09:00', '11:00')])).toEqual(['kept', 'kept']);
  const apart = [aPlanItem(work, '09:00', 30), aPlanItem(work, '09:40', 60)];
  expect(verdicts([...apart, aRecord(work, '09:00', '10:15')], '10:15')).toEqual(['kept', 'kept']);
});

test('an overrun keeps the next item of its category from half way, and before that runs into it', () => {
  const items = [
    aPlanItem(work, '09:00', 60),
    aPlanItem(work, '10:00', 30),
    aPlanItem(study, '10:30', 60),
  ];
  const stoppedAt = (end) => {
    const data = dataWith([...items, aRecord(work, '09:00', end, from(items[0]))]);
    return [verdictOf(items[1], data, at(end)), shiftToOffer(data, at(end), 'UTC')];
  };
  expect(stoppedAt('10:20')).toEqual(['kept', null]);
  expect(stoppedAt('10:14')).toMatchObject(['due', { item: items[1], ms: 14 * MINUTE }]);
});

test('a short item can still be begun after its end, for 15 minutes from its start', () => {
  const pause = aPlanItem(rest, '10:00', 10);
  expect(verdicts([pause], '10:12')).toEqual(['due']);
  expect(verdicts([pause, aRecord(rest, '10:12', '10:22')])).toEqual(['kept']);
  expect(verdicts([pause, aRecord(rest, '10:16', '10:26')])).toEqual(['skipped']);
});

test('a session begins only the nearer of two items, unless it was started from the other', () => {
  const items = [aPlanItem(work, '09:00', 60), aPlanItem(work, '10:00', 60)];
  const record = aRecord(work, '09:50', '10:05');
  expect(verdicts([...items, record])).toEqual(['skipped', 'kept']);
  expect(verdicts([...items, { ...record, ...from(items[0]) }])).toEqual(['late', 'skipped']);
});

test('a session corrected to another category no longer does the item it was started from', () => {
  const items = [aPlanItem(study, '10:00', 60), aPlanItem(rest, '11:00', 30)];
  const corrected = aRecord(rest, '10:00', '11:30', from(items[0]));
  expect(verdicts([...items, corrected])).toEqual(['skipped', 'kept']);
});

test('a timer that overruns across an item keeps it, in the plan and in the review', () => {
  const rows = [aPlanItem(study, '14:00', 60), aRunningSession(study, '13:00', '13:30')];
  expect(verdicts(rows, '15:05')).toEqual(['kept']);
  expect(reviewOfPlan(dataWith(rows), week, at('15:05'))).toMatchObject({ kept: 1, skipped: 0 });
});

test('a late start does not tick off the next item before it has got there', () => {
  const items = [aPlanItem(study, '11:00', 120), aPlanItem(study, '13:00', 60)];
  const rows = [...items, aRunningSession(study, '11:40', '13:40', from(items[0]))];
  expect(verdicts(rows, '11:40')).toEqual(['late', 'coming']);
  expect(verdicts(rows, '13:30')).toEqual(['late', 'kept']);
});

test('of a short item that is nearly over and one that has just begun, the second is offered', () => {
  const items = [aPlanItem(rest, '09:55', 5), aPlanItem(study, '10:00', 60)];
  expect(nearestStartable(dataWith(items), at('10:02'))).toBe(items[1]);
});

test('every rule that a screen calls gives each item the same verdict', () => {
  fc.assert(
    fc.property(anyMorning, ({ items, sessions, now }) => {
      const data = dataWith([...items, ...sessions]);
      const inGrid = planAsLived(data, today, now).items;
      const those = (passes) => inGrid.filter((one) => passes(one.verdict)).map(({ item }) => item);
      expect(inGrid).toHaveLength(items.length);

      for (const { item, verdict } of inGrid) expect(verdictOf(item, data, now)).toBe(verdict);

      const onDial = those((verdict) => verdict === 'coming' || isStartable(verdict));
      expect(comingItems(data, now, 'UTC')).toEqual(onDial);
      const startable = those(isStartable);
      expect(startable.length > 0 ? startable : [undefined]).toContain(nearestStartable(data, now));

      const review = reviewOfPlan(data, week, now);
      for (const outcome of PLAN_OUTCOMES)
        expect(review[outcome]).toBe(those((verdict) => verdict === outcome).length);

      const shift = shiftToOffer(data, now, 'UTC');
      const moved = shift ? shiftedItems(data, shift, now, 'UTC').map(({ id }) => id) : [];
      expect(those(isDone).filter(({ id }) => moved.includes(id))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('an item that a session reaches is either done or run into', () => {
  fc.assert(
    fc.property(anyMorning, ({ items, sessions, now }) => {
      const data = dataWith([...items, ...sessions]);
      for (const activity of sessions.map((session) => activitySpanOf(session, now))) {
        const firstUndone = data.plan.all
          .filter(({ start }) => activity.start <= fromIso(start) && fromIso(start) < activity.end)
          .find((item) => !isDone(verdictOf(item, data, now)));
        expect(intrusionOf(data, activity, now)?.item).toBe(firstUndone);
      }
    }),
    { numRuns: 500 },
  );
});
