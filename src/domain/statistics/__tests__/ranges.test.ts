import { dayOf } from '@/core/calendar';
import { addDays } from '@/core/days';
import { HOUR, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, at } from '@test/rows';
import { totalsDuring } from '@test/totalsDuring';
import { inEveryZone } from '@test/zones';
import { periodAround, spanOfPeriod } from '../../period';
import { baselineOf } from '../comparison';
import { targetStandings } from '../targetStanding';
import { sumOfTotals } from '../totals';
import { trendOf } from '../trend';

const work = aCategory('Work', 1);
const around = (day, unit) => periodAround(day, unit, 'monday');
const hoursOn = (day, hours, category = work) =>
  aRecord(category, `${day}T08:00Z`, toIso(at(`${day}T08:00Z`) + hours * HOUR));

describe('the trend', () => {
  test.each([
    ['2026-12-01', '2026-12-31', 'day', 31],
    ['2026-10-15', '2027-01-07', 'month', 4],
    ['2026-01-01', '2026-12-31', 'month', 12],
    ['2017-06-01', '2027-01-07', 'year', 11],
  ])('from %s to %s goes by %s', (first, last, unit, count) => {
    const trend = trendOf(dataOf(), { first, last }, 'UTC');
    expect([trend.unit, trend.bars.length]).toEqual([unit, count]);
  });

  test('names only the days that two dates leave of a month', () => {
    const range = { unit: 'custom', first: '2026-09-28', last: '2026-12-31' } as const;
    const [september, october] = trendOf(dataOf(), range, 'UTC').bars;
    expect(september.period).toEqual({ ...range, last: '2026-09-30' });
    expect(october.period).toEqual(around('2026-10-01', 'month'));
  });

  test('adds up to its range in every zone, also where that cuts a month', () => {
    inEveryZone(1, ({ start, end }, { zone }) => {
      const data = dataOf(
        aRecord(work, toIso(start), toIso(end), { plannedEnd: toIso(start + 12 * HOUR) }),
        aRecord(work, '2026-11-01T00:00Z', '2028-02-01T00:00Z', { unplanned: true }),
      );
      const first = dayOf(end, zone);
      const range = { first, last: addDays(first, 70) };
      expect(sumOfTotals(trendOf(data, range, zone).bars)).toEqual(
        totalsDuring(data, spanOfPeriod(range, zone)),
      );
    });
  });
});

describe('the range before', () => {
  test.each([
    [
      'a finished month',
      around('2026-12-05', 'month'),
      '2027-01-07T12:00Z',
      '2026-11-01T00:00',
      '2026-12-01T00:00',
    ],
    [
      'today',
      around('2027-01-07', 'day'),
      '2027-01-07T12:00Z',
      '2027-01-06T00:00',
      '2027-01-06T12:00',
    ],
    [
      'this week',
      around('2027-01-07', 'week'),
      '2027-01-07T12:00Z',
      '2026-12-28T00:00',
      '2026-12-31T12:00',
    ],
    [
      'this year',
      around('2027-01-07', 'year'),
      '2027-01-07T12:00Z',
      '2026-01-01T00:00',
      '2026-01-07T12:00',
    ],
    [
      'March on its 30th',
      around('2027-03-30', 'month'),
      '2027-03-30T12:00Z',
      '2027-02-01T00:00',
      '2027-03-01T00:00',
    ],
  ])('is like with like for %s', (_, range, now, start, end) => {
    expect(baselineOf(range, at(now), 'UTC')).toMatchObject({
      start: at(`${start}Z`),
      end: at(`${end}Z`),
    });
  });

  test('ends at the same clock time across a clock change', () => {
    const { end } = baselineOf(
      around('2027-03-29', 'week'),
      at('2027-03-29T10:00Z'),
      'Europe/Berlin',
    );
    expect(end).toBe(at('2027-03-22T11:00Z'));
  });

  test('is none for a range that has not begun', () => {
    expect(baselineOf(around('2027-01-11', 'week'), at('12:00'), 'UTC')).toBeNull();
  });
});

describe('a weekly target of 9 h', () => {
  function standingIn(range, bound, ...records) {
    const data = dataOf({ ...work, weeklyTarget: { bound, minutes: 540 } }, ...records);
    return targetStandings(data, range, '2027-01-14', 'UTC', () => '2026-01-01').get(work.id);
  }

  test('goes by the whole week in a range of one day', () => {
    const records = [hoursOn('2027-01-11', 4), hoursOn('2027-01-13', 3)];
    expect(standingIn(around('2027-01-13', 'day'), 'atLeast', ...records).week).toEqual({
      aboveMs: -2 * HOUR,
      isMet: false,
      hasEnded: false,
    });
  });

  test('counts a week across two months whole, and in one of them', () => {
    const records = [hoursOn('2026-11-30', 5), hoursOn('2026-12-01', 4)];
    const [november, december] = ['2026-11-01', '2026-12-01'].map((day) =>
      standingIn(around(day, 'month'), 'atLeast', ...records),
    );
    expect(november).toMatchObject({ metCount: 0, weekCount: 4 });
    expect(december).toMatchObject({ metCount: 1, weekCount: 5 });
  });

  test.each([
    ['atLeast', 2, 1, 1],
    ['atLeast', 9, 2, 2],
    ['atMost', 2, 1, 1],
    ['atMost', 10, 1, 2],
  ])('%s, with %d h so far this week, stands at %d of %d', (bound, hours, metCount, weekCount) => {
    const records = [hoursOn('2027-01-05', 9), hoursOn('2027-01-12', hours)];
    expect(standingIn(around('2027-01-14', 'month'), bound, ...records)).toMatchObject({
      metCount,
      weekCount,
    });
  });
});
