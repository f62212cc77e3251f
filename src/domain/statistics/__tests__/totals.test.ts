import { dayOf, spanOfDays } from '@/core/calendar';
import { addDays, daysFrom, mondayOf } from '@/core/days';
import { sum } from '@/core/numbers';
import { DAY, HOUR, lengthOf, MINUTE, toIso } from '@/core/time';
import { durationText } from '@/i18n/durations';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, aRunningSession, iso } from '@test/rows';
import { totalsDuring } from '@test/totalsDuring';
import { unbroken } from '@test/unbroken';
import { inEveryZone } from '@test/zones';
import { periodAround, periodsOver, spanOfPeriod } from '../../period';
import { ribbonOf } from '../ribbon';
import { actualMsDuring, msOverPlan, totalsOfEach } from '../totals';
// Counted independently, with Python's zoneinfo.
import minutesByDay from './fixtures/minutesByDay.json';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const totalsOn = (day, ...rows) =>
  totalsDuring(dataOf(work, study, ...rows), spanOfDays(day, 1, 'UTC'));
const totalsToday = (...rows) => totalsOn('2027-01-07', ...rows);

test.each(minutesByDay)(
  'totals and ribbon give each day its minutes: $name',
  ({ zone, actualStart, actualEnd, minutesByLocalDay }) => {
    const data = dataOf(aRecord(work, actualStart, actualEnd));
    const days = Object.keys(minutesByLocalDay);
    for (const day of daysFrom(addDays(days[0], -1), days.length + 2)) {
      const ms = (minutesByLocalDay[day] ?? 0) * MINUTE;
      const span = spanOfDays(day, 1, zone);
      const { lived } = ribbonOf(data, mondayOf(day), zone).find((row) => row.day === day);
      expect(totalsDuring(data, span)).toMatchObject({ actualMs: ms, plannedMs: ms });
      expect(actualMsDuring(data.sessions.finished, span)).toBe(ms);
      expect(lived.map(lengthOf)).toEqual(ms > 0 ? [ms] : []);
    }
  },
);

const added = (totals) => ({
  actualMs: sum(totals.map(({ actualMs }) => actualMs)),
  plannedMs: sum(totals.map(({ plannedMs }) => plannedMs)),
});

test('in every zone, days add up to their week, month and year, and categories to the total', () => {
  const knownDays = new Map();
  function daysOf(period, zone) {
    const key = `${zone} ${period.first} ${period.last}`;
    if (!knownDays.has(key))
      knownDays.set(
        key,
        periodsOver(period, 'day', 'monday').map((day) => spanOfPeriod(day, zone)),
      );
    return knownDays.get(key);
  }
  inEveryZone(2, ({ start, end }, { zone }) => {
    const data = dataOf(
      aRecord(work, toIso(start), toIso(end), { plannedEnd: toIso(start + 12 * HOUR) }),
      aRecord(study, '2026-11-01T00:00Z', '2028-02-01T00:00Z', { plannedEnd: toIso(end) }),
    );
    for (const unit of ['week', 'month', 'year'] as const) {
      const period = periodAround(dayOf(start, zone), unit, 'monday');
      const whole = totalsDuring(data, spanOfPeriod(period, zone));
      expect(whole).toMatchObject(added(totalsOfEach(data, daysOf(period, zone))));
      expect(whole).toMatchObject(added(whole.byCategory));
    }
  });
});

test('in every zone, a record’s parts add up to its plan, and a day without it has none of that', () => {
  inEveryZone(3, ({ start, end }, { zone }) => {
    // Moved to two days before its plan, which some of these records outlast and some do not.
    const data = dataOf(
      aRecord(work, toIso(start), toIso(end), {
        plannedStart: toIso(start + 2 * DAY),
        plannedEnd: toIso(start + 2 * DAY + 3 * HOUR),
      }),
    );
    const days = daysFrom(addDays(dayOf(start, zone), -1), 6).map((day) =>
      totalsDuring(data, spanOfDays(day, 1, zone)),
    );
    expect(added(days)).toEqual({ actualMs: end - start, plannedMs: 3 * HOUR });
    expect(added(days.filter(({ actualMs }) => actualMs === 0)).plannedMs).toBe(0);
  });
});

test('seconds are added first, so three sessions of 220 s are 11 m', () => {
  const sessions = ['07', '08', '09'].map((hour) => aRecord(work, `${hour}:00`, `${hour}:03:40`));
  expect(durationText(totalsToday(...sessions).actualMs)).toBe(unbroken('11 m'));
});

test('running, discarded and deleted sessions and plan items count for nothing', () => {
  expect(
    totalsToday(
      aRecord(work, '06:00', '07:00', { deleted: true }),
      aRecord(work, '07:00', '08:00', { state: 'discarded' }),
      aRunningSession(work, '09:00', '10:00'),
      aPlanItem(work, '12:00', 60),
    ),
  ).toEqual({ actualMs: 0, plannedMs: 0, unplannedMs: 0, byCategory: [] });
});

describe('a plan goes where its record is', () => {
  const minutesOn = (days, ...rows) =>
    days.map((day) => {
      const { actualMs, plannedMs } = totalsOn(`2027-01-${day}`, ...rows);
      return `${actualMs / MINUTE} of ${plannedMs / MINUTE}`;
    });

  test('2 h from 23:00 on Sunday, stopped at 23:50, adds nothing to Monday', () => {
    expect(
      minutesOn(
        ['03', '04'],
        aRecord(study, '2027-01-03T23:00Z', '2027-01-03T23:50Z', {
          plannedEnd: iso('2027-01-04T01:00Z'),
        }),
        aRecord(work, '2027-01-04T09:00Z', '2027-01-04T10:20Z', {
          plannedEnd: iso('2027-01-04T10:00Z'),
        }),
      ),
    ).toEqual(['50 of 120', '80 of 60']);
  });

  test('a record that ends at midnight keeps its plan on its own day', () => {
    const record = aRecord(work, '23:00', '2027-01-08T00:00Z', {
      plannedEnd: iso('2027-01-08T01:00Z'),
    });
    expect(minutesOn(['07', '08'], record)).toEqual(['60 of 120', '0 of 0']);
  });

  test('a record that is moved to yesterday takes its plan along', () => {
    const moved = aRecord(work, '2027-01-06T09:00Z', '2027-01-06T09:30Z', {
      plannedStart: iso('09:00'),
      plannedEnd: iso('09:45'),
    });
    expect(minutesOn(['06', '07'], moved)).toEqual(['30 of 45', '0 of 0']);
  });

  test('1 h from 22:30, stopped at 00:40, is 40 m over on the second day', () => {
    const record = aRecord(work, '22:30', '2027-01-08T00:40Z', { plannedEnd: iso('23:30') });
    expect(minutesOn(['07', '08'], record)).toEqual(['90 of 60', '40 of 0']);
    expect(msOverPlan(totalsOn('2027-01-08', record))).toBe(40 * MINUTE);
  });
});

test('a session added by hand adds nothing to the plan, and is not overrun', () => {
  const totals = totalsToday(
    aRecord(work, '07:00', '08:10', { plannedEnd: iso('08:00') }),
    aRecord(work, '09:00', '11:00', { unplanned: true }),
  );
  expect(totals).toMatchObject({ actualMs: 190 * MINUTE, plannedMs: HOUR, unplannedMs: 2 * HOUR });
  expect(msOverPlan(totals)).toBe(10 * MINUTE);
});

test.each([
  ['09:59:10', -1],
  ['10:00:50', 0],
])(
  'an hour’s plan from 09:00 that ends at %s is %d minutes over, as its figures read',
  (end, minutes) => {
    const totals = totalsToday(aRecord(work, '09:00', end, { plannedEnd: iso('10:00') }));
    expect(msOverPlan(totals)).toBe(minutes * MINUTE);
  },
);

test('categories come longest first, merged ones as one, and one that has not arrived still counts', () => {
  const twin = aCategory('Study', 2, { mergedInto: study.id });
  const awaited = aCategory('Rest', 3);
  const { byCategory } = totalsToday(
    twin,
    aRecord(awaited, '05:00', '05:10'),
    aRecord(work, '06:00', '07:00'),
    aRecord(study, '07:00', '07:40'),
    aRecord(twin, '08:00', '08:40'),
  );
  expect(byCategory.map(({ categoryId, actualMs }) => [categoryId, actualMs / MINUTE])).toEqual([
    [study.id, 80],
    [work.id, 60],
    [awaited.id, 10],
  ]);
});
