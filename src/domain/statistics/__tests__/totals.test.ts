import { dayOf, spanOfDays } from '@/core/calendar';
import { addDays, daysBetween, daysFrom, mondayOf } from '@/core/days';
import { sum } from '@/core/numbers';
import { HOUR, lengthOf, MINUTE, toIso } from '@/core/time';
import { durationText } from '@/i18n/durations';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, aRunningSession, iso } from '@test/rows';
import { inEveryZone } from '@test/zones';
import { periodAround, spanOfPeriod } from '../../period';
import { ribbonOf } from '../ribbon';
import { actualMsDuring, msOverPlan, totalsDuring } from '../totals';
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

test('in every zone, days add up to their week and their month', () => {
  inEveryZone(3, ({ start, end }, { zone }) => {
    const data = dataOf(
      aRecord(work, toIso(start), toIso(end), { plannedEnd: toIso(start + 12 * HOUR) }),
      aRecord(study, '2026-11-01T00:00Z', '2028-02-01T00:00Z'),
    );
    for (const unit of ['week', 'month'] as const) {
      const period = periodAround(dayOf(start, zone), unit, 'monday');
      const days = daysFrom(period.first, daysBetween(period.first, period.last) + 1).map((day) =>
        totalsDuring(data, spanOfDays(day, 1, zone)),
      );
      expect(totalsDuring(data, spanOfPeriod(period, zone))).toMatchObject({
        actualMs: sum(days.map(({ actualMs }) => actualMs)),
        plannedMs: sum(days.map(({ plannedMs }) => plannedMs)),
      });
    }
  });
});

test('seconds are added first, so three sessions of 220 s are 11 m', () => {
  const sessions = ['07', '08', '09'].map((hour) => aRecord(work, `${hour}:00`, `${hour}:03:40`));
  expect(durationText(totalsToday(...sessions).actualMs)).toBe('11 m');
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

test('a plan is clipped at midnight even when the session stopped before it', () => {
  const cutShort = aRecord(work, '23:30', '23:50', { plannedEnd: iso('2027-01-08T00:30Z') });
  expect(totalsToday(cutShort)).toMatchObject({ actualMs: 20 * MINUTE, plannedMs: 30 * MINUTE });
  expect(totalsOn('2027-01-08', cutShort)).toMatchObject({ actualMs: 0, plannedMs: 30 * MINUTE });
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
