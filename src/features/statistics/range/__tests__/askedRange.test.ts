import { askedRange } from '../askedRange';

const THIS_WEEK = 'week 2027-01-04 2027-01-10';

test.each([
  ['', THIS_WEEK],
  ['range=decade&date=2027-02-30', THIS_WEEK],
  ['range=year&date=2026-05-05', 'year 2026-01-01 2026-12-31'],
  ['range=year&date=soon', 'year 2027-01-01 2027-12-31'],
  ['range=custom&from=2026-10-01&to=2026-12-31', 'custom 2026-10-01 2026-12-31'],
  ['range=custom&from=2026-12-31&to=2026-10-01', 'custom 2026-10-01 2026-12-31'],
  ['range=custom&from=2026-10-01', 'custom 2026-10-01 2027-01-07'],
  ['range=custom&from=&to=2026-10-01', THIS_WEEK],
  ['range=custom&from=1000-01-01&to=2999-12-31', 'all'],
  ['range=all&date=never', 'all'],
])('?%s means %s', (query, meaning) => {
  const range = askedRange(Object.fromEntries(new URLSearchParams(query)), '2027-01-07', 'monday');
  expect(range === 'all' ? range : `${range.unit} ${range.first} ${range.last}`).toBe(meaning);
});
