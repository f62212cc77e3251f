import { groupsOf } from '@/core/groups';
import { compareText } from '@/core/text';
import { toIso, type Instant } from '@/core/time';
import type { PlaceInSeries, PlanItem } from '../rows';

export type SeriesItem = PlanItem & { readonly series: PlaceInSeries };

export const isInSeries = (item?: PlanItem): item is SeriesItem => Boolean(item?.series);

export const bySeriesDay = (a: SeriesItem, b: SeriesItem): number =>
  compareText(a.series.day, b.series.day) ||
  compareText(a.start, b.start) ||
  compareText(a.id, b.id);

/** Each answer needs the plan from `from` onward. */
export interface SeriesLookup {
  /** The items of a series that start at `from` or later, in the order of their days. */
  itemsOf(seriesId: string, from: Instant): SeriesItem[];
  /** The last item of each series, if it starts at `from` or later. */
  lastItems(from: Instant): SeriesItem[];
}

/** The plan by series, so that finding one reads none of the others. It is immutable. */
export class SeriesIndex implements SeriesLookup {
  constructor(private readonly byId: ReadonlyMap<string, readonly SeriesItem[]> = new Map()) {}

  itemsOf(seriesId: string, from: Instant): SeriesItem[] {
    const earliest = toIso(from);
    return this.byId.get(seriesId)?.filter(({ start }) => start >= earliest) ?? [];
  }

  lastItems(from: Instant): SeriesItem[] {
    const earliest = toIso(from);
    return [...this.byId.values()]
      .flatMap((items) => items.slice(-1))
      .filter(({ start }) => start >= earliest);
  }

  changed(removed: readonly PlanItem[], added: readonly PlanItem[]): SeriesIndex {
    if (!removed.some(isInSeries) && !added.some(isInSeries)) return this;
    const byId = new Map(this.byId);
    const gone = new Set(removed);
    for (const id of new Set(removed.filter(isInSeries).map(({ series }) => series.id)))
      byId.set(id, byId.get(id)?.filter((item) => !gone.has(item)) ?? []);
    for (const items of groupsOf(added.filter(isInSeries), ({ series }) => series.id)) {
      const { id } = items[0].series;
      byId.set(id, (byId.get(id) ?? []).concat(items).sort(bySeriesDay));
    }
    return new SeriesIndex(byId);
  }
}
