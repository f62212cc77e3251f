import { at } from '@test/rows';
import { inEveryZone, ZONES } from '@test/zones';
import {
  clockRangeOf,
  dayOf,
  instantAt,
  instantsAt,
  MINUTES_PER_DAY,
  spanOfDays,
  splitByDay,
  toLocalIso,
  wallTimeOf,
} from '../calendar';
import { sum } from '../numbers';
import { floorToMinute, HOUR, lengthOf } from '../time';

describe('in every zone, around its clock changes', () => {
  test('the changes under test are the real ones', () => {
    const changesIn = (name) => ZONES.find(({ zone }) => zone === name).changes;
    expect(changesIn('Europe/Berlin')).toEqual([at('2027-03-28T01:00Z'), at('2027-10-31T01:00Z')]);
    expect(changesIn('Asia/Tokyo')).toEqual([]);
  });

  test('an instant falls on the day and the time that Intl names, and is found again from them', () => {
    inEveryZone(10, ({ start }, { zone, reading }) => {
      expect(dayOf(start, zone)).toBe(reading(start).slice(0, 10));
      expect(toLocalIso(start, zone).slice(0, 19)).toBe(reading(start));
      expect(Date.parse(toLocalIso(start, zone))).toBe(start);
      expect(instantsAt(wallTimeOf(start, zone), zone)).toContain(floorToMinute(start));
    });
  });

  test('the clock changes at the very millisecond', () => {
    for (const { zone, changes, reading } of ZONES)
      for (const instant of changes.flatMap((change) => [change - 1, change]))
        expect(toLocalIso(instant, zone).slice(0, 19)).toBe(reading(instant));
  });

  test('a span’s pieces add up to its length, each within its own day and its 24-hour axis', () => {
    inEveryZone(10, (span, { zone, reading }) => {
      const pieces = splitByDay(span, zone);
      expect(sum(pieces.map(lengthOf))).toBe(lengthOf(span));
      const strays = pieces.filter((piece) => {
        const { from, to } = clockRangeOf(piece, zone);
        const isOnItsDay = [piece.start, piece.end - 1].every((instant) =>
          reading(instant).startsWith(piece.day),
        );
        return !(isOnItsDay && from >= 0 && from < to && to <= MINUTES_PER_DAY);
      });
      expect(strays).toEqual([]);
    });
  });
});

test.each([
  ['Europe/Berlin', '2027-03-28', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['America/Santiago', '2027-09-05', 23],
  ['America/Havana', '2027-11-07', 25],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
  ['Pacific/Apia', '2011-12-30', 0],
])('in %s, %s lasts %d hours', (zone, day, hours) => {
  expect(lengthOf(spanOfDays(day, 1, zone))).toBe(hours * HOUR);
});

test('a skipped time never happens, and moves forward with the clocks', () => {
  const skipped = { day: '2027-03-28', minute: 90 };
  expect(instantsAt(skipped, 'Europe/London')).toEqual([]);
  expect(instantAt(skipped, 'Europe/London')).toBe(at('2027-03-28T02:30+01:00'));
});

test('a repeated time happens twice, earliest first', () => {
  expect(instantsAt({ day: '2027-11-07', minute: 80 }, 'America/New_York')).toEqual([
    at('2027-11-07T05:20Z'),
    at('2027-11-07T06:20Z'),
  ]);
});
