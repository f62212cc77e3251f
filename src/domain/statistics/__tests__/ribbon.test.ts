import { clockText } from '@/i18n/times';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, iso } from '@test/rows';
import { ribbonOf } from '../ribbon';

const work = aCategory('Work', 1);
const clock = (minute) => (minute === 1440 ? '24:00' : clockText(minute, { uses24Hours: true }));
const drawn = (row, monday, zone, lane = 'lived') =>
  ribbonOf(dataOf(row), monday, zone).flatMap((day) =>
    day[lane].map(({ from, to }) => `${day.day} ${clock(from)}–${clock(to)}`),
  );

test('23:30 to 00:30 is half an hour on each of two days', () => {
  expect(drawn(aRecord(work, '23:30', '2027-01-08T00:30Z'), '2027-01-04', 'UTC')).toEqual([
    '2027-01-07 23:30–24:00',
    '2027-01-08 00:00–00:30',
  ]);
});

test.each([
  ['the 25th hour is drawn at its clock time', '22:10', '22:50', '23:10–23:50'],
  ['an end that reads earlier than the start keeps its length', '00:45', '01:15', '02:45–03:15'],
  ['an end at the very change is drawn in full', '00:30', '01:00', '02:30–03:00'],
])('as Berlin’s clocks go back, %s', (_, start, end, range) => {
  const record = aRecord(work, `2027-10-31T${start}Z`, `2027-10-31T${end}Z`);
  expect(drawn(record, '2027-10-25', 'Europe/Berlin')).toEqual([`2027-10-31 ${range}`]);
});

test('a record that ends as the clocks go forward does not cover the skipped hour', () => {
  const record = aRecord(work, '2027-03-28T00:30Z', '2027-03-28T01:00Z');
  expect(drawn(record, '2027-03-22', 'Europe/Berlin')).toEqual(['2027-03-28 01:30–02:00']);
});

test('a record moved to another week leaves nothing where it was planned', () => {
  const moved = aRecord(work, '2026-12-30T09:00Z', '2026-12-30T10:00Z', {
    plannedStart: iso('09:00'),
    plannedEnd: iso('10:00'),
  });
  expect(drawn(moved, '2027-01-04', 'UTC')).toEqual([]);
});

test('a plan item on Sunday night is outlined in both weeks', () => {
  const item = aPlanItem(work, '2027-01-10T22:00Z', 240);
  expect(drawn(item, '2027-01-04', 'UTC', 'planned')).toEqual(['2027-01-10 22:00–24:00']);
  expect(drawn(item, '2027-01-11', 'UTC', 'planned')).toEqual(['2027-01-11 00:00–02:00']);
});
