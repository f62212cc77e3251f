import fc from 'fast-check';
import {
  addDays,
  addMonths,
  daysBetween,
  daysFrom,
  firstOfMonth,
  isDay,
  mondayOf,
  weekdayIndex,
} from '../days';

test.each(['2027-01-07', '2028-02-29', '1999-12-31'])('%s is a day', (text) => {
  expect(isDay(text)).toBe(true);
});

test.each([
  ['2027-02-29'],
  ['2027-13-01'],
  ['2027-1-7'],
  ['2027-01-07T10:00'],
  ['0000-01-01'],
  [''],
  [undefined],
  [['2027-01-07']],
])('%j is not a day', (text) => expect(isDay(text)).toBe(false));

test('days run on across a month, a leap day and a year', () => {
  expect(daysFrom('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(firstOfMonth('2027-12-31')).toBe('2027-12-01');
});

test('a month on from the 31st is the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2028-03-31', -1)).toBe('2028-02-29');
  expect(addMonths('2027-01-07', -1)).toBe('2026-12-07');
});

test('every day lies within the six days after its Monday', () => {
  fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 30_000 }), (count) => {
      const day = addDays('2027-01-04', count);
      expect(daysBetween('2027-01-04', day)).toBe(count);
      expect(weekdayIndex(day)).toBe(((count % 7) + 7) % 7);
      expect(mondayOf(day)).toBe(addDays('2027-01-04', 7 * Math.floor(count / 7)));
    }),
  );
});
