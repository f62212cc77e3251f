/**
 * Ending a series deletes the later items that this device has, and writes `endedAt` on the last
 * that stays. By that, the end also reaches the weeks that another device had added meanwhile.
 */
import { fromIso, type Instant } from '@/core/time';
import type { SeriesItem } from '../plan/seriesIndex';
import { EARLIEST_CHOICE, NEVER, stampOf, stampsOf } from '../stamps';

interface ItemPastEnd {
  readonly item: SeriesItem;
  /** The item at which its series was ended. */
  readonly end: SeriesItem;
}

const endedAt = (item?: SeriesItem): Instant => item?.series.endedAt ?? NEVER;

/** Monday's lecture, moved to Friday, lies past an end on Wednesday that was meant to keep it. */
const mayHaveBeenMoved = (item: SeriesItem): boolean =>
  stampOf(stampsOf(item), 'series') >= EARLIEST_CHOICE;

/** The coming items that were added past an end, and last written before someone chose it. */
export function pastTheEnd(items: readonly SeriesItem[], now: Instant): ItemPastEnd[] {
  let latestEnd: SeriesItem | undefined;
  return items.flatMap((item) => {
    const end = latestEnd;
    if (endedAt(item) > endedAt(end)) latestEnd = item;
    if (!end || fromIso(item.start) < now || mayHaveBeenMoved(item)) return [];
    return fromIso(item.updatedAt) < endedAt(end) ? { item, end } : [];
  });
}

/** Whoever puts items after an end takes that end back. These are the items that held one. */
export const withEndsLifted = (items: readonly SeriesItem[]): SeriesItem[] =>
  items
    .slice(0, -1)
    .filter(({ series }) => series.endedAt)
    .map((item) => {
      const series = { ...item.series };
      delete series.endedAt;
      return { ...item, series };
    });
