import { spanOfDays } from '@/core/calendar';
import { sum } from '@/core/numbers';
import { MINUTE } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, at } from '@test/rows';
import { inEveryZone } from '@test/zones';
import { hoursOfWeek } from '../hoursOfWeek';
import { recordsDuring } from '../recordsDuring';
import { timeByNote } from '../timeByNote';

const study = aCategory('Study', 2);

const minutesByHour = (start, end, zone) =>
  hoursOfWeek([{ start: at(start), end: at(end) }], 'sunday', zone).flatMap(
    ({ weekday, msByHour }) =>
      msByHour.flatMap((ms, hour) => (ms > 0 ? `${weekday} ${hour}: ${ms / MINUTE}` : [])),
  );

test('a record counts in each hour that it touches, on the weekday of that hour', () => {
  expect(minutesByHour('2027-01-09T17:50Z', '2027-01-09T18:45Z', 'Asia/Kolkata')).toEqual([
    'sunday 0: 15',
    'saturday 23: 40',
  ]);
});

test('the hour that the clocks repeat counts twice', () => {
  expect(minutesByHour('2027-10-31T00:00Z', '2027-10-31T02:30Z', 'Europe/Berlin')).toEqual([
    'sunday 2: 120',
    'sunday 3: 30',
  ]);
});

test('in every zone, the week’s hours add up to the time spent', () => {
  inEveryZone(1, (span, { zone }) => {
    const week = hoursOfWeek([span], 'monday', zone);
    expect(sum(week.flatMap(({ msByHour }) => msByHour))).toBe(span.end - span.start);
  });
});

test('notes that read alike are one, and only the time within the range counts', () => {
  const { sessions } = dataOf(
    aRecord(study, '2027-01-06T23:00Z', '00:10', { note: 'thesis ' }),
    aRecord(study, '01:00', '04:00'),
    aRecord(study, '05:00', '05:20', { note: 'Flash cards' }),
    aRecord(study, '06:00', '07:00', { note: 'Thesis' }),
  );
  const totals = timeByNote(recordsDuring(sessions, spanOfDays('2027-01-07', 1, 'UTC')));
  expect(totals.map(({ note, actualMs }) => [note, actualMs / MINUTE])).toEqual([
    ['Thesis', 70],
    ['Flash cards', 20],
    ['', 180],
  ]);
});
