import type { Category } from '../rows';
import { stampOf, stampsOf } from '../stamps';
import type { UserData } from '../userData';
import type { Catalog } from './catalog';
import { archivedCategory, inRingOrder } from './category';

/** Those that a category can be merged into. One in use would vanish from the dial in an archived one. */
export const mergeTargetsOf = ({ all }: Catalog, source: Category): Category[] =>
  inRingOrder(all).filter(({ id, archived }) => id !== source.id && (source.archived || !archived));

/**
 * No record is rewritten, so one that another device makes meanwhile follows too. The source keeps
 * its tick, which it needs if that device merged the two the other way round and it survives.
 */
export function mergedCategories(catalog: Catalog, source: Category, target: Category): Category[] {
  if (source.id === target.id) return [];
  const inheritsRing = catalog.active[target.slot] === source;
  return [
    { ...source, mergedInto: target.id, mergedAs: null },
    ...(inheritsRing ? [{ ...target, isActiveInSlot: true }] : []),
  ];
}

/** Whether a record, a timer or a plan item has it, or has one that was merged into it. */
export const isInUse = ({ categories, sessions, plan }: UserData, { id }: Category): boolean =>
  [sessions.timers, plan, sessions.finished].some(({ all }) =>
    all.some(({ categoryId }) => categories.byId.get(categoryId)?.id === id),
  );

/** Not a tombstone, which has no name to give a record that another device has yet to send. */
export const removedCategory = (category: Category): Category => ({
  ...archivedCategory(category),
  removed: true,
});

function wasEditedSinceRemoval(category: Category): boolean {
  const stamps = stampsOf(category);
  return stamps.hand > stampOf(stamps, 'removed');
}

/** The deleted categories that another device has used or edited after all. They return archived. */
export const reinstatedCategories = (data: UserData): Category[] =>
  data.categories.stored
    .filter((one) => one.removed && (wasEditedSinceRemoval(one) || isInUse(data, one)))
    .map((category) => ({ ...category, removed: null }));
