import { canonicalId, withMergedIds } from '../categories/catalog';
import type { SpanLookup } from '../timeline';
import type { SpanData } from '../userData';

function narrowed(data: SpanData, ids: readonly string[], keepsThem: boolean): SpanData {
  const { categories, sessions, plan } = data;
  const named = new Set(withMergedIds(categories, ids));
  const isKept = ({ categoryId }: { categoryId: string }): boolean =>
    named.has(categoryId) === keepsThem;
  const kept = <Item extends { categoryId: string }>(
    items: SpanLookup<Item>,
  ): SpanLookup<Item> => ({
    within: (span) => items.within(span).filter(isKept),
  });
  return {
    ...data,
    plan: kept(plan),
    sessions: {
      running: sessions.running && isKept(sessions.running) ? sessions.running : null,
      finished: kept(sessions.finished),
    },
  };
}

/** The data as if there were only these categories, with those that were merged into them. */
export const onlyCategories = (data: SpanData, ids: readonly string[]): SpanData =>
  narrowed(
    data,
    ids.map((id) => canonicalId(data.categories, id)),
    true,
  );

export const onlyCategory = (data: SpanData, id: string): SpanData => onlyCategories(data, [id]);

/** The data as if these categories had no records or plan items. */
export const withoutCategories = (data: SpanData, ids: readonly string[]): SpanData =>
  ids.length === 0 ? data : narrowed(data, ids, false);
