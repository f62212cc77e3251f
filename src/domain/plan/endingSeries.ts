import { dayOf, type Zone } from '@/core/calendar';
import { daysBetween } from '@/core/days';
import { groupsOf } from '@/core/groups';
import type { Instant } from '@/core/time';
import type { SpanData } from '../userData';
import { onwardFrom, planItemsStartingIn } from './planTimeline';
import { bySeriesDay, isInSeries, type SeriesItem } from './series';

const ENDING_DAYS = 14;

/**
 * The last item of the series that runs out first, if that is within two weeks, and of each that
 * follows it within a week. So the end of a term is one question, and not one for each lecture.
 */
export function endingSeries(
  { plan, categories }: SpanData,
  now: Instant,
  zone: Zone,
): SeriesItem[] {
  const coming = planItemsStartingIn(plan, onwardFrom(now)).filter(isInSeries);
  const lastItems = groupsOf(coming, ({ series }) => series.id)
    .map((items) => items.reduce((a, b) => (bySeriesDay(a, b) > 0 ? a : b)))
    .filter(
      ({ series, categoryId }) => !series.isEnded && !categories.byId.get(categoryId)?.archived,
    )
    .sort(bySeriesDay);
  const firstEnd = lastItems[0]?.series.day;
  if (!firstEnd || daysBetween(dayOf(now, zone), firstEnd) >= ENDING_DAYS) return [];
  return lastItems.filter(({ series }) => daysBetween(firstEnd, series.day) < 7);
}
