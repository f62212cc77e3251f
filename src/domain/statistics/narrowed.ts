import { canonicalId } from '../categories/catalog';
import type { SpanLookup } from '../timeline';
import type { SpanData } from '../userData';

function narrowed(data: SpanData, keeps: (categoryId: string) => boolean): SpanData {
  const { categories, settings, sessions, plan } = data;
  const isKept = ({ categoryId }: { categoryId: string }): boolean =>
    keeps(canonicalId(categories, categoryId));
  const kept = <Item extends { categoryId: string }>(
    items: SpanLookup<Item>,
  ): SpanLookup<Item> => ({
    within: (span) => items.within(span).filter(isKept),
  });
  return {
    categories,
    settings,
    plan: kept(plan),
    sessions: {
      running: sessions.running && isKept(sessions.running) ? sessions.running : null,
      finished: kept(sessions.finished),
    },
  };
}

/** The data as if there were only this category, with those that were merged into it. */
export const onlyCategory = (data: SpanData, id: string): SpanData =>
  narrowed(data, (categoryId) => categoryId === canonicalId(data.categories, id));

/** The data as if these categories had no records or plan items. */
export const withoutCategories = (data: SpanData, ids: readonly string[]): SpanData =>
  ids.length === 0 ? data : narrowed(data, (categoryId) => !ids.includes(categoryId));
