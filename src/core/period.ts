import { spanOfDays, type Zone } from './calendar';
import { addDays, addMonths, daysBetween, firstOfMonth, mondayOf, type Day } from './days';
import type { Span } from './time';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar day, a week from Monday or a month. */
export interface Period {
  readonly unit: PeriodUnit;
  readonly first: Day;
  readonly last: Day;
}

const UNITS = {
  day: { firstOf: (day) => day, add: addDays },
  week: { firstOf: mondayOf, add: (day, count) => addDays(day, 7 * count) },
  month: { firstOf: firstOfMonth, add: addMonths },
} satisfies Record<PeriodUnit, { firstOf(day: Day): Day; add(day: Day, count: number): Day }>;

export const addPeriods = (day: Day, count: number, unit: PeriodUnit): Day =>
  UNITS[unit].add(day, count);

export function periodAround(day: Day, unit: PeriodUnit): Period {
  const first = UNITS[unit].firstOf(day);
  return { unit, first, last: addDays(addPeriods(first, 1, unit), -1) };
}

export const holdsDay = ({ first, last }: Period, day: Day): boolean => first <= day && day <= last;

export const spanOfPeriod = ({ first, last }: Period, zone: Zone): Span =>
  spanOfDays(first, daysBetween(first, last) + 1, zone);

/** The nearest day of the next or previous week, so that a month is left only after its last week. */
export const intoAdjacentWeek = (day: Day, step: 1 | -1): Day =>
  addDays(mondayOf(day), step > 0 ? 7 : -1);
