import { compareText } from '@/core/text';
import { fromIso, type Instant } from '@/core/time';
import type { Slot } from '../limits';
import type { Category } from '../rows';
import { stampOf, stampsOf } from '../stamps';

export interface Catalog {
  /** Oldest first, archived ones included, without those deleted or merged into another. */
  readonly all: readonly Category[];
  /** Of two that claim one ring, the one that was put on it last. */
  readonly active: Readonly<Partial<Record<Slot, Category>>>;
  /** Follows merges. A category that has not arrived by sync yet is missing. */
  readonly byId: ReadonlyMap<string, Category>;
  readonly stored: readonly Category[];
}

const oldestFirst = (a: Category, b: Category): number =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

function putOnRingAt(category: Category): Instant {
  const stamps = stampsOf(category);
  const changedAt = Math.max(stampOf(stamps, 'isActiveInSlot'), stampOf(stamps, 'slot'));
  return changedAt || fromIso(category.createdAt);
}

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
  const all = survivors.filter(({ removed }) => !removed).sort(oldestFirst);

  const active: Partial<Record<Slot, Category>> = {};
  const claimants = all.filter(({ isActiveInSlot, archived }) => isActiveInSlot && !archived);
  for (const category of claimants.sort((a, b) => putOnRingAt(a) - putOnRingAt(b)))
    active[category.slot] = category;

  const byId = new Map(survivors.map((category) => [category.id, category]));
  for (const id of merges.keys()) {
    const survivor = byId.get(survivorId(id, merges));
    if (survivor) byId.set(id, survivor);
  }
  return { all, active, byId, stored };
}

/** One id for all the categories that were merged into each other. */
export const canonicalId = ({ byId }: Catalog, id: string): string => byId.get(id)?.id ?? id;

/** Every id whose `canonicalId` is one of these. */
export const withMergedIds = (catalog: Catalog, ids: readonly string[]): string[] =>
  [...new Set([...ids, ...catalog.byId.keys()])].filter((id) =>
    ids.includes(canonicalId(catalog, id)),
  );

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
