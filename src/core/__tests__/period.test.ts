import { addPeriods, intoAdjacentWeek, periodAround } from '../period';

test('on Sunday 10 January the week is 4–10 January, and the one before 28 December–3 January', () => {
  expect(periodAround('2027-01-10', 'week')).toMatchObject({
    first: '2027-01-04',
    last: '2027-01-10',
  });
  expect(periodAround(addPeriods('2027-01-10', -1, 'week'), 'week')).toMatchObject({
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
  expect(intoAdjacentWeek('2027-01-07', -1)).toBe('2027-01-03');
  expect(intoAdjacentWeek('2027-01-03', -1)).toBe('2026-12-27');
  expect(intoAdjacentWeek('2026-12-27', 1)).toBe('2026-12-28');
});
