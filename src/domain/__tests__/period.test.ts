import fc from 'fast-check';
import { addDays, weekdayIndex, WEEKDAYS } from '@/core/days';
import { addPeriods, adjacentDays, holdsDay, intoAdjacentWeek, periodAround } from '../period';

test('on Sunday 10 January the week is 4–10 January, and the one before 28 December–3 January', () => {
  expect(periodAround('2027-01-10', 'week', 'monday')).toMatchObject({
    first: '2027-01-04',
    last: '2027-01-10',
  });
  expect(periodAround(addPeriods('2027-01-10', -1, 'week'), 'week', 'monday')).toMatchObject({
    first: '2026-12-28',
    last: '2027-01-03',
  });
});

test('the month after 31 January is all of February', () => {
  expect(periodAround(addPeriods('2028-01-31', 1, 'month'), 'month')).toMatchObject({
    first: '2028-02-01',
    last: '2028-02-29',
  });
});

test('stepping by weeks stays in a month for as long as the week touches it', () => {
  expect(intoAdjacentWeek(periodAround('2027-01-07', 'week', 'monday'), -1)).toBe('2027-01-03');
  expect(intoAdjacentWeek(periodAround('2027-01-03', 'week', 'monday'), -1)).toBe('2026-12-27');
  expect(intoAdjacentWeek(periodAround('2026-12-27', 'week', 'monday'), 1)).toBe('2026-12-28');
});

test('whichever day weeks start on, a day’s week starts on it, holds the day and has seven', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), fc.nat(6), (count, index) => {
      const day = addDays('2027-01-07', count);
      const week = periodAround(day, 'week', WEEKDAYS[index]);
      expect(weekdayIndex(week.first)).toBe(index);
      expect(holdsDay(week, day)).toBe(true);
      expect(week.last).toBe(addDays(week.first, 6));
    }),
  );
});

test.each([
  ['a quarter', '2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['a February', '2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['ten days', '2027-03-01', '2027-03-10', '2027-02-19', '2027-02-28'],
])('before %s comes a range like it, which leads back', (_, first, last, ...before) => {
  const previous = adjacentDays({ first, last }, -1);
  expect([previous.first, previous.last]).toEqual(before);
  expect(adjacentDays(previous, 1)).toEqual({ first, last });
});
