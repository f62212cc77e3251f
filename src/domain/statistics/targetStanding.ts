import type { Zone } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { floorToMinute, MINUTE } from '@/core/time';
import { dayCountOf, holdsDay, periodsOver, spanOfPeriod, type Days } from '../period';
import type { WeeklyTarget } from '../rows';
import type { SpanData } from '../userData';
import { onlyCategories } from './narrowed';
import { actualMsByCategory } from './totals';

interface WeekAgainstTarget {
  /** In whole minutes, and negative below the target. */
  readonly aboveMs: number;
  readonly isMet: boolean;
  readonly hasEnded: boolean;
}

/** How a weekly target stands in one week, or how many of a longer range's weeks met it. */
export type TargetStanding = { readonly target: WeeklyTarget } & (
  { readonly week: WeekAgainstTarget } | { readonly metCount: number; readonly weekCount: number }
);

/**
 * By category id, for those that have a target. A range that has not begun has none. The weeks
 * before a category's first record do not count, so one begun in October has not missed 40.
 */
export function targetStandings(
  data: SpanData,
  range: Days,
  today: Day,
  zone: Zone,
  firstDayOf: (categoryId: string) => Day | undefined,
): ReadonlyMap<string, TargetStanding> {
  const standings = new Map<string, TargetStanding>();
  const ids = data.categories.all.filter(({ weeklyTarget }) => weeklyTarget).map(({ id }) => id);
  if (ids.length === 0) return standings;
  const theirs = onlyCategories(data, ids);
  const begun = periodsOver(range, 'week', data.settings.firstWeekday)
    .filter(({ first }) => first <= today)
    .map((week) => ({ ...week, actualMs: actualMsByCategory(theirs, spanOfPeriod(week, zone)) }));

  for (const { id, weeklyTarget: target } of data.categories.all) {
    if (!target) continue;
    const since = firstDayOf(id) ?? range.first;
    // A week across two months goes with the one that has most of it.
    const isCounted = begun.map(
      ({ first, last }) => last >= since && holdsDay(range, addDays(first, 3)),
    );
    const isFloor = target.bound === 'atLeast';
    const weeks = begun.map((week): WeekAgainstTarget => {
      const aboveMs = floorToMinute(week.actualMs.get(id) ?? 0) - target.minutes * MINUTE;
      return { aboveMs, isMet: isFloor ? aboveMs >= 0 : aboveMs <= 0, hasEnded: week.last < today };
    });
    // This week counts only once nothing can change its outcome.
    const decided = weeks.filter(
      ({ hasEnded, isMet }, index) => isCounted[index] && (hasEnded || isMet === isFloor),
    );
    const week = weeks.at(-1);
    if (dayCountOf(range) > 7 && decided.length > 0) {
      const metCount = decided.filter(({ isMet }) => isMet).length;
      standings.set(id, { target, metCount, weekCount: decided.length });
    } else if (week) standings.set(id, { target, week });
  }
  return standings;
}
