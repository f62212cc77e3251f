import fc from 'fast-check';
import { spanOfDays } from '@/core/calendar';
import { daysFrom } from '@/core/days';
import { sum } from '@/core/numbers';
import { overlapOf } from '@/core/time';
import { anyPlannedWeek } from '@test/planArbitraries';
import { aCategory, aPlanItem } from '@test/rows';
import { layOutDay, SHORTEST_BLOCK_MIN } from '../planLayout';
import { EMPTY_PLAN, itemSpansDuring, planItemSpan } from '../planTimeline';

const study = aCategory('Study', 2);

function column(items, { day = '2027-01-07', zone = 'UTC', mostLanes = 3 } = {}) {
  const onDay = itemSpansDuring(EMPTY_PLAN.changed([], items), spanOfDays(day, 1, zone));
  return layOutDay(onDay, day, zone, mostLanes);
}

test('four hours from Sunday 22:00 are two on Sunday and two on the next week’s Monday', () => {
  const items = [aPlanItem(study, '2027-01-10T22:00Z', 240)];
  expect(column(items, { day: '2027-01-10' })).toMatchObject([{ from: 1320, to: 1440 }]);
  expect(column(items, { day: '2027-01-11' })).toMatchObject([{ from: 0, to: 120 }]);
  expect(column(items, { day: '2027-01-04' })).toEqual([]);
});

test('an item that ends at midnight is not drawn on the next day', () => {
  expect(column([aPlanItem(study, '23:00', 60)], { day: '2027-01-08' })).toEqual([]);
});

test('an item is found by its start, whatever its stored week says', () => {
  expect(column([aPlanItem(study, '09:00', 60, { weekStart: '2026-06-01' })])).toHaveLength(1);
});

test('on the day that New York’s clocks go forward, 13:00Z is drawn at 09:00', () => {
  const items = [aPlanItem(study, '2027-03-14T13:00Z', 60)];
  expect(column(items, { day: '2027-03-14', zone: 'America/New_York' })).toMatchObject([
    { from: 540, to: 600 },
  ]);
});

test('overlapping items stand side by side, and one that only touches them keeps its width', () => {
  const items = ['09:00', '09:30', '10:30'].map((start) => aPlanItem(study, start, 60));
  expect(column(items)).toMatchObject([
    { item: items[0], left: 0, width: 0.5 },
    { item: items[1], left: 0.5, width: 0.5 },
    { item: items[2], left: 0, width: 1 },
  ]);
});

test('items beyond the last lane are counted there', () => {
  const items = [120, 90, 60, 45, 30].map((minutes) => aPlanItem(study, '09:00', minutes));
  expect(column(items)).toMatchObject([
    { item: items[0] },
    { item: items[1] },
    { count: 3, from: 540, to: 600, left: 2 / 3 },
  ]);
  expect(column(items, { mostLanes: Infinity }).map(({ item }) => item)).toEqual(items);
});

test('every item of a day is drawn or counted once, inside the column and under nothing else', () => {
  const ROUNDING = 1e-9;
  const covers = (a, b) =>
    a.from < b.to &&
    b.from < a.to &&
    a.left + ROUNDING < b.left + b.width &&
    b.left + ROUNDING < a.left + a.width;

  fc.assert(
    fc.property(anyPlannedWeek, fc.constantFrom(1, 2, 3, Infinity), (week, mostLanes) => {
      const { zone, monday, items } = week;
      const isMisplaced = ({ from, to, left, width }) =>
        from < 0 ||
        to > 1440 ||
        to - from < SHORTEST_BLOCK_MIN ||
        left + width > 1 + ROUNDING ||
        width < 1 / mostLanes;

      for (const day of daysFrom(monday, 8)) {
        const places = column(items, { day, zone, mostLanes });
        const onDay = items.filter((item) =>
          overlapOf(planItemSpan(item), spanOfDays(day, 1, zone)),
        );
        expect(sum(places.map(({ count = 1 }) => count))).toBe(onDay.length);
        expect(places.filter(isMisplaced)).toEqual([]);
        expect(places.filter((a) => places.some((b) => a !== b && covers(a, b)))).toEqual([]);
      }
    }),
  );
});
