import { spanOfDays, type Zone } from '@/core/calendar';
import {
  addDays,
  addMonths,
  daysBetween,
  firstOfMonth,
  startOfWeek,
  type Day,
  type Weekday,
} from '@/core/days';
import type { Span } from '@/core/time';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both days are included. */
export interface Days {
  readonly first: Day;
  readonly last: Day;
}

/** A calendar day, week, month or year. */
export interface Period extends Days {
  readonly unit: PeriodUnit;
}

/** What Statistics can show: a period, the days between two dates, or all since the first record. */
export interface DateRange extends Days {
  readonly unit: PeriodUnit | 'custom' | 'all';
}

const UNITS: Record<
  PeriodUnit,
  { firstOf(day: Day, firstWeekday: Weekday): Day; add(day: Day, count: number): Day }
> = {
  day: { firstOf: (day) => day, add: addDays },
  week: { firstOf: startOfWeek, add: (day, count) => addDays(day, 7 * count) },
  month: { firstOf: firstOfMonth, add: addMonths },
  year: {
    firstOf: (day) => `${day.slice(0, 4)}-01-01`,
    add: (day, count) => addMonths(day, 12 * count),
  },
};

export const addPeriods = (day: Day, count: number, unit: PeriodUnit): Day =>
  UNITS[unit].add(day, count);

const periodFrom = (first: Day, unit: PeriodUnit): Period => ({
  unit,
  first,
  last: addDays(addPeriods(first, 1, unit), -1),
});

export const periodAround = (day: Day, unit: PeriodUnit, firstWeekday: Weekday): Period =>
  periodFrom(UNITS[unit].firstOf(day, firstWeekday), unit);

export const monthAround = (day: Day): Period => periodFrom(firstOfMonth(day), 'month');

/** The whole periods that hold these days, so the first and the last can reach beyond them. */
export function periodsOver(days: Days, unit: PeriodUnit, firstWeekday: Weekday): Period[] {
  const periods: Period[] = [];
  let period = periodAround(days.first, unit, firstWeekday);
  for (; period.first <= days.last; period = periodFrom(addDays(period.last, 1), unit))
    periods.push(period);
  return periods;
}

export const wholeWeeksOver = ({ first, last }: Days, firstWeekday: Weekday): Days => ({
  first: startOfWeek(first, firstWeekday),
  last: periodAround(last, 'week', firstWeekday).last,
});

export const holdsDay = ({ first, last }: Days, day: Day): boolean => first <= day && day <= last;

export const dayCountOf = ({ first, last }: Days): number => daysBetween(first, last) + 1;

export const spanOfPeriod = (days: Days, zone: Zone): Span =>
  spanOfDays(days.first, dayCountOf(days), zone);

/** As many days just before or after. Whole months move as months, so a quarter leads to a quarter. */
export function adjacentDays(days: Days, step: 1 | -1): Days {
  const { first } = days;
  const end = addDays(days.last, 1);
  const isWholeMonths = first === firstOfMonth(first) && end === firstOfMonth(end);
  const moved = (day: Day): Day =>
    isWholeMonths
      ? addMonths(day, step * Math.round((12 * dayCountOf(days)) / 365.25))
      : addDays(day, step * dayCountOf(days));
  return { first: moved(first), last: addDays(moved(end), -1) };
}

/** The nearest day of the next or previous week, so that a month is left only after its last week. */
export const intoAdjacentWeek = (week: Period, step: 1 | -1): Day =>
  addDays(week.first, step > 0 ? 7 : -1);
