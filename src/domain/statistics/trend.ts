import { instantAt, type Zone } from '@/core/calendar';
import type { Span } from '@/core/time';
import { dayCountOf, periodsOver, spanOfPeriod, type Days, type Period } from '../period';
import type { SpanData } from '../userData';
import { totalsOfEach, type Totals } from './totals';

/** Beyond these, the bars would be too thin to tell apart on a small phone. */
const MOST_DAYS = { byDay: 62, byMonth: 3 * 366 };

export type TrendUnit = 'day' | 'month' | 'year';

/** The span and the totals are of the part of the period that lies in the range. */
export interface TrendBar extends Span, Totals {
  readonly period: Period;
}

export interface Trend {
  readonly unit: TrendUnit;
  readonly bars: readonly TrendBar[];
}

function unitFor(dayCount: number): TrendUnit {
  if (dayCount <= MOST_DAYS.byDay) return 'day';
  return dayCount <= MOST_DAYS.byMonth ? 'month' : 'year';
}

/** A range's totals day by day, month by month or year by year. They add up to the range's. */
export function trendOf(data: SpanData, range: Days, zone: Zone): Trend {
  const unit = unitFor(dayCountOf(range));
  const whole = spanOfPeriod(range, zone);
  const spans = periodsOver(range, unit, data.settings.firstWeekday)
    .map((period) => ({ period, start: instantAt({ day: period.first, minute: 0 }, zone) }))
    .map(({ period, start }, index, all) => ({
      period,
      start: Math.max(start, whole.start),
      end: all[index + 1]?.start ?? whole.end,
    }));
  return { unit, bars: totalsOfEach(data, spans) };
}
