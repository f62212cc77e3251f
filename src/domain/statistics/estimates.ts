import type { Zone } from '@/core/calendar';
import type { Day, Weekday } from '@/core/days';
import { median } from '@/core/numbers';
import { addPeriods, periodsOver, spanOfPeriod, wholeWeeksOver } from '../period';
import type { Days, Period } from '../period';
import type { SpanData, UserData } from '../userData';
import { paceOf, usualPaces } from './habits';
import { recordsNear } from './recordsDuring';
import { recordsOfPeriod } from './recordsOfPeriod';

const WEEKS_SHOWN = 8;

export interface WeekError {
  readonly week: Period;
  readonly sessionCount: number;
  /** The median of |actual − first estimate| ÷ first estimate, in whole percent. */
  readonly percentOff: number | null;
}

/**
 * How far each of these categories usually runs over its first estimate, or under if negative, in
 * whole percent. Only those in use that have enough sessions to tell are there.
 */
export function categoryDrifts(
  { categories, sessions }: UserData,
  ids: readonly string[],
): ReadonlyMap<string, number> {
  const inUse = ids
    .flatMap((id) => categories.byId.get(id) ?? [])
    .filter(({ archived }) => !archived);
  const paces = usualPaces(sessions.finished.all, categories, inUse);
  return new Map([...paces].map(([{ id }, pace]) => [id, Math.round(100 * pace) - 100]));
}

/** The last eight weeks, ending with today's. */
export const recentWeeks = (today: Day, firstWeekday: Weekday): Days =>
  wholeWeeksOver({ first: addPeriods(today, 1 - WEEKS_SHOWN, 'week'), last: today }, firstWeekday);

export function weeklyErrors(
  { sessions, settings }: SpanData,
  today: Day,
  zone: Zone,
): WeekError[] {
  const days = recentWeeks(today, settings.firstWeekday);
  const nearby = recordsNear(sessions, spanOfPeriod(days, zone));
  return periodsOver(days, 'week', settings.firstWeekday).map((week) => {
    const errors = recordsOfPeriod(sessions, week, zone)
      .flatMap((record) => paceOf(record, nearby) ?? [])
      .map((pace) => Math.abs(pace - 1));
    return {
      week,
      sessionCount: errors.length,
      percentOff: errors.length > 0 ? Math.round(100 * median(errors)) : null,
    };
  });
}
