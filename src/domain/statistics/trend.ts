import { instantAt, type Zone } from '@/core/calendar';
import type { Span } from '@/core/time';
import { dayCountOf, periodsOver, spanOfPeriod, type DateRange, type Period } from '../period';
import type { SpanData } from '../userData';
import { totalsOfEach, type Totals } from './totals';

/** Beyond these, the bars would be too thin to tell apart on a small phone. */
const MOST_DAYS = { byDay: 62, byMonth: 3 * 366 };

type TrendUnit = 'day' | 'month' | 'year';

export interface TrendBar extends Span, Totals {
  readonly period: DateRange;
}

export interface Trend {
  readonly unit: TrendUnit;
  readonly bars: readonly TrendBar[];
}

function unitFor(dayCount: number): TrendUnit {
  if (dayCount <= MOST_DAYS.byDay) return 'day';
  return dayCount <= MOST_DAYS.byMonth ? 'month' : 'year';
}

/** From 28 September on, the first bar is of three days, and must not pass for September's. */
function partIn(range: DateRange, period: Period): DateRange {
  const first = range.first > period.first ? range.first : period.first;
  const last = range.last < period.last ? range.last : period.last;
  const isCut = range.unit === 'custom' && (first !== period.first || last !== period.last);
  return isCut ? { unit: 'custom', first, last } : period;
}

/** A range's totals day by day, month by month or year by year. They add up to the range's. */
export function trendOf(data: SpanData, range: DateRange, zone: Zone): Trend {
  const unit = unitFor(dayCountOf(range));
  const whole = spanOfPeriod(range, zone);
  const spans = periodsOver(range, unit, data.settings.firstWeekday)
    .map((period) => ({ period, start: instantAt({ day: period.first, minute: 0 }, zone) }))
    .map(({ period, start }, index, all) => ({
      period: partIn(range, period),
      start: Math.max(start, whole.start),
      end: all[index + 1]?.start ?? whole.end,
    }));
  return { unit, bars: totalsOfEach(data, spans) };
}
