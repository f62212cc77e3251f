import { dayOf, type Zone } from '@/core/calendar';
import { daysBetween } from '@/core/days';
import type { Instant } from '@/core/time';
import type { SpanData } from '../userData';
import { bySeriesDay, type SeriesItem } from './seriesIndex';

const ENDING_DAYS = 14;

/**
 * The last item of the series that runs out first, if that is within two weeks, and of each that
 * follows it within a week. So the end of a term is one question, and not one for each lecture.
 */
export function endingSeries(data: SpanData, now: Instant, zone: Zone): SeriesItem[] {
  const lastItems = data.series
    .lastItems(now)
    .filter(
      ({ series, categoryId }) =>
        !series.endedAt && !data.categories.byId.get(categoryId)?.archived,
    )
    .sort(bySeriesDay);
  const firstEnd = lastItems[0]?.series.day;
  if (!firstEnd || daysBetween(dayOf(now, zone), firstEnd) >= ENDING_DAYS) return [];
  return lastItems.filter(({ series }) => daysBetween(firstEnd, series.day) < 7);
}
