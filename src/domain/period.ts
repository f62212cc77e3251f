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

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar day, week or month. */
export interface Period {
  readonly unit: PeriodUnit;
  readonly first: Day;
  readonly last: Day;
}

const UNITS: Record<
  PeriodUnit,
  { firstOf(day: Day, firstWeekday: Weekday): Day; add(day: Day, count: number): Day }
> = {
  day: { firstOf: (day) => day, add: addDays },
  week: { firstOf: startOfWeek, add: (day, count) => addDays(day, 7 * count) },
  month: { firstOf: firstOfMonth, add: addMonths },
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

export const holdsDay = ({ first, last }: Period, day: Day): boolean => first <= day && day <= last;

export const spanOfPeriod = ({ first, last }: Period, zone: Zone): Span =>
  spanOfDays(first, daysBetween(first, last) + 1, zone);

/** The nearest day of the next or previous week, so that a month is left only after its last week. */
export const intoAdjacentWeek = (week: Period, step: 1 | -1): Day =>
  addDays(week.first, step > 0 ? 7 : -1);
