import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays } from '@/core/days';
import { anyPlannedWeek, PLAN_CATEGORIES } from '@test/planArbitraries';
import { aCategory, aPlanItem, at, nextId } from '@test/rows';
import { changedData, NO_DATA } from '../../userData';
import { copiesOfWeekBefore, notYetPlanned, repeatsOf } from '../planCopies';
import { addedPlanItem, draftOf } from '../planItem';

const [work, study] = PLAN_CATEGORIES;
const dataOf = (rows) => changedData(NO_DATA, [], [work, study, ...rows]);

test('Berlin’s Monday 22 March 09:00 is copied to 29 March 09:00, which is 07:00Z', () => {
  const data = dataOf([aPlanItem(study, '2027-03-22T08:00Z', 90)]);
  expect(copiesOfWeekBefore(data, '2027-03-29', 'Europe/Berlin')).toMatchObject([
    { categoryId: study.id, start: at('2027-03-29T07:00Z'), durationMin: 90 },
  ]);
});

test('an item belongs to the week that it starts in', () => {
  const starts = [
    '2027-01-03T22:00Z',
    '2027-01-04T00:00Z',
    '2027-01-10T22:00Z',
    '2027-01-11T00:00Z',
  ];
  const data = dataOf(starts.map((start) => aPlanItem(work, start, 240)));
  expect(copiesOfWeekBefore(data, '2027-01-11', 'UTC').map(({ start }) => start)).toEqual([
    at('2027-01-11T00:00Z'),
    at('2027-01-17T22:00Z'),
  ]);
});

test('an archived category is not planned again, but one merged into a live one is', () => {
  const latin = aCategory('Latin', 3, { archived: true });
  const twin = aCategory('Study', 2, { archived: true, mergedInto: study.id });
  const data = dataOf([latin, twin, aPlanItem(latin, '09:00', 60), aPlanItem(twin, '11:00', 60)]);
  expect(copiesOfWeekBefore(data, '2027-01-11', 'UTC')).toMatchObject([{ categoryId: twin.id }]);
});

test('repeats keep the time on the clock, and skip the item’s own day', () => {
  const wednesday = aPlanItem(study, '2027-03-24T08:00Z', 60);
  expect(
    repeatsOf(wednesday, [0, 2, 6], 'monday', 'Europe/Berlin').map(({ start }) => start),
  ).toEqual([at('2027-03-22T08:00Z'), at('2027-03-28T07:00Z')]);
});

test('a copy is left out only for the same category, start and length, following merges', () => {
  const twin = aCategory('Study', 2, { mergedInto: study.id });
  const data = dataOf([twin, aPlanItem(twin, '09:00', 60)]);
  const [same, ...different] = [
    aPlanItem(study, '09:00', 60),
    aPlanItem(work, '09:00', 60),
    aPlanItem(study, '09:15', 60),
    aPlanItem(study, '09:00', 45),
  ].map(draftOf);
  expect(notYetPlanned([same, ...different], data)).toEqual(different);
});

test('a copied week has the same times on the clock, and copying it again adds nothing', () => {
  fc.assert(
    fc.property(anyPlannedWeek, ({ zone, monday, items }) => {
      const nextMonday = addDays(monday, 7);
      const copy = (data) =>
        notYetPlanned(copiesOfWeekBefore(data, nextMonday, zone), data).map((draft) =>
          addedPlanItem(draft, zone, nextId()),
        );
      const reading = (weeks) => (item) => [
        item.categoryId,
        item.durationMin,
        DateTime.fromISO(item.start, { zone }).plus({ weeks }).toISO({ includeOffset: false }),
      ];

      const before = dataOf(items);
      const copies = copy(before);
      expect(copies.map(reading(0))).toEqual(before.plan.all.map(reading(1)));
      expect(copies.filter(({ weekStart }) => weekStart !== nextMonday)).toEqual([]);
      expect(copy(changedData(before, [], copies))).toEqual([]);
    }),
  );
});
