import { compareText } from '@/core/text';
import type { Slot } from '../limits';
import type { Category } from '../rows';

/** The categories as every device shows them: one active in a slot at most. */
export interface Catalog {
  /** Oldest first, archived ones included, without those merged into another. */
  readonly all: readonly Category[];
  readonly active: Readonly<Partial<Record<Slot, Category>>>;
  /** Follows merges. A category that has not arrived by sync yet is missing. */
  readonly byId: ReadonlyMap<string, Category>;
  /** Stored as active, but a newer one has the slot. */
  readonly repairs: readonly Category[];
  readonly stored: readonly Category[];
}

const oldestBy =
  (field: 'createdAt' | 'updatedAt') =>
  (a: Category, b: Category): number =>
    compareText(a[field], b[field]) || compareText(a.id, b.id);

/** The id at the end of a chain of merges. Two devices can close a loop: its least id stands. */
function survivorId(id: string, mergedInto: ReadonlyMap<string, string>): string {
  const chain = [id];
  for (let next = mergedInto.get(id); next; next = mergedInto.get(next)) {
    if (chain.includes(next))
      return chain.slice(chain.indexOf(next)).reduce((a, b) => (a < b ? a : b));
    chain.push(next);
  }
  return chain.at(-1) ?? id;
}

export function catalogOf(stored: readonly Category[]): Catalog {
  const ids = new Set(stored.map(({ id }) => id));
  const merges = new Map(
    stored.flatMap(({ id, mergedInto }) =>
      mergedInto && ids.has(mergedInto) ? [[id, mergedInto] as const] : [],
    ),
  );
  const survivors = stored.filter(({ id }) => survivorId(id, merges) === id);

  const active: Partial<Record<Slot, Category>> = {};
  for (const category of survivors.sort(oldestBy('updatedAt'))) {
    if (category.isActiveInSlot && !category.archived) active[category.slot] = category;
  }
  const repairs = survivors
    .filter((category) => category.isActiveInSlot && active[category.slot] !== category)
    .map((category) => ({ ...category, isActiveInSlot: false }));

  const byId = new Map([...survivors, ...repairs].map((category) => [category.id, category]));
  const all = [...byId.values()].sort(oldestBy('createdAt'));
  for (const id of merges.keys()) {
    const survivor = byId.get(survivorId(id, merges));
    if (survivor) byId.set(id, survivor);
  }
  return { all, active, byId, repairs, stored };
}

/** One id for all the categories that were merged into each other. */
export const canonicalId = ({ byId }: Catalog, id: string): string => byId.get(id)?.id ?? id;

/** The category to offer first: the outermost ring's, or else any that is in use. */
export const usualCategory = ({ active, all }: Catalog): Category | undefined =>
  Object.values(active)[0] ?? all.find(({ archived }) => !archived);

export function changedCatalog(
  catalog: Catalog,
  removed: readonly Category[],
  added: readonly Category[],
): Catalog {
  if (removed.length + added.length === 0) return catalog;
  return catalogOf([...catalog.stored.filter((category) => !removed.includes(category)), ...added]);
}
