import fc from 'fast-check';
import { DateTime } from 'luxon';
import { instantAt, instantsAt } from '@/core/calendar';
import { anyTimeIn, anyWeek } from '@test/planArbitraries';
import { at } from '@test/rows';
import { draggedStart, nextQuarterHour, tappedStart } from '../planSnapping';

const spot = (date, hour, minute = 0) => ({ day: `2027-${date}`, minute: hour * 60 + minute });

test('on the day that New York’s clocks go forward, a tap on 09:00 is 13:00Z', () => {
  expect(tappedStart(spot('03-14', 9), 'America/New_York')).toBe(at('2027-03-14T13:00Z'));
});

test.each([
  [8, 57, '09:00'],
  [9, 20, '09:00'],
  [9, 40, '09:30'],
  [24, 0, '23:30'],
])('a tap at %i h %i m plans for %s', (hour, minute, start) => {
  expect(tappedStart(spot('01-07', hour, minute), 'UTC')).toBe(at(start));
});

test('the next quarter hour is now, if now is one', () => {
  expect([at('10:00'), at('10:00:01')].map(nextQuarterHour)).toEqual([at('10:00'), at('10:15')]);
});

test.each([
  ['down snaps to the quarter hour', '09:10', spot('01-07', 9, 30), spot('01-07', 10, 30), '10:15'],
  [
    'sideways keeps its time',
    '09:10',
    spot('01-07', 9, 30),
    spot('01-08', 9, 35),
    '2027-01-08T09:10Z',
  ],
  ['past the top stays on its day', '09:00', spot('01-07', 11), spot('01-07', 0), '00:00'],
  ['past the bottom stays on its day', '09:00', spot('01-07', 9), spot('01-07', 24), '23:45'],
  [
    'by its morning part keeps its evening',
    '22:00',
    spot('01-08', 1),
    spot('01-09', 0, 30),
    '2027-01-08T21:30Z',
  ],
  [
    'by its morning part can leave its evening',
    '22:00',
    spot('01-08', 1),
    spot('01-08', 4),
    '2027-01-08T01:00Z',
  ],
])('an item carried %s', (_, start, from, to, expected) => {
  expect(draggedStart(at(start), from, to, 'UTC')).toBe(at(expected));
});

test('an item that is put back keeps its instant, in the hour that the clocks repeat too', () => {
  const secondOneTwenty = at('2027-11-07T06:20Z');
  expect(
    draggedStart(secondOneTwenty, spot('11-07', 1, 30), spot('11-07', 1, 34), 'America/New_York'),
  ).toBe(secondOneTwenty);
});

test('an item held by its top lands on the quarter hour under the finger, in any zone', () => {
  const anyDrag = anyWeek
    .chain(({ zone, monday }) => fc.tuple(fc.constant(zone), anyTimeIn(monday), anyTimeIn(monday)))
    .filter(([zone, from]) => instantsAt(from, zone).length > 0)
    .filter(([, from, to]) => Math.abs(from.minute - to.minute) > 7);
  fc.assert(
    fc.property(anyDrag, ([zone, from, to]) => {
      const quarter = Math.min(95, Math.round(to.minute / 15));
      const time = DateTime.utc(2000)
        .plus({ minutes: quarter * 15 })
        .toFormat('HH:mm');
      const landed = DateTime.fromMillis(draggedStart(instantAt(from, zone), from, to, zone), {
        zone,
      });
      const onTheWall = { includeOffset: false };
      expect(landed.toISO(onTheWall)).toBe(
        DateTime.fromISO(`${to.day}T${time}`, { zone }).toISO(onTheWall),
      );
    }),
    { numRuns: 500 },
  );
});
