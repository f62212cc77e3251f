import { isDay, type Day, type Weekday } from '@/core/days';
import {
  dayCountOf,
  PERIOD_UNITS,
  periodAround,
  type DateRange,
  type PeriodUnit,
} from '@/domain/period';

/** A link that asks for more than a lifetime's records means all of them. */
const MOST_DAYS = 100 * 366;

/** As a route has them, so each can be any text, or several. */
export type RangeParams = Readonly<
  Partial<Record<'range' | 'date' | 'from' | 'to', string | string[]>>
>;

/** What the parameters lack or get wrong falls back to today, and to its week. */
export function askedRange(
  { range, date, from, to }: RangeParams,
  today: Day,
  firstWeekday: Weekday,
): DateRange | 'all' {
  if (range === 'all') return range;
  if (range === 'custom' && isDay(from)) {
    const days = daysBetweenDates(from, isDay(to) ? to : today);
    return dayCountOf(days) > MOST_DAYS ? 'all' : days;
  }
  const unit = PERIOD_UNITS.find((each) => each === range) ?? 'week';
  return periodAround(isDay(date) ? date : today, unit, firstWeekday);
}

/** In either order. */
export const daysBetweenDates = (a: Day, b: Day): DateRange =>
  a <= b ? { unit: 'custom', first: a, last: b } : { unit: 'custom', first: b, last: a };

const NO_DATES = { from: undefined, to: undefined };

/** Names no date, so that the range moves on at midnight. */
export const FOLLOW_TODAY: RangeParams = { date: undefined };

export const paramsOfUnit = (range: PeriodUnit | 'all'): RangeParams => ({ range, ...NO_DATES });

export const paramsOfRange = ({ unit, first, last }: DateRange): RangeParams => ({
  range: unit,
  ...(unit === 'custom' ? { from: first, to: last } : { date: first, ...NO_DATES }),
});
