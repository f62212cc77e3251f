import { toIso, type Instant } from '@/core/time';
import { canonicalId, type Catalog } from '../categories/catalog';
import { nameKey } from '../categories/category';
import { derivedId } from '../derivedId';
import { SLOTS, type Slot } from '../limits';
import type { Category } from '../rows';
import { newRow } from '../stamps';
import type { Name } from './entries';

/** A category that a table's rows go to. */
export interface Match {
  readonly id: string;
  readonly name: string;
  readonly isNew: boolean;
  /** How many records it gains. */
  uses: number;
}

/** Finds the category for each name in a table, and makes those that are missing. */
export class CategoryMatcher {
  private readonly idsByName: ReadonlyMap<string, string>;
  private readonly matches = new Map<string, Match>();
  private readonly fallbackKey: string;

  constructor(
    private readonly catalog: Catalog,
    fallbackName: string,
  ) {
    // A merged category's name leads to the one that took it in, unless another now has that name.
    const named = [...catalog.stored, ...catalog.all];
    this.idsByName = new Map(named.map(({ name, id }) => [nameKey(name), id]));
    this.fallbackKey = nameKey(fallbackName);
  }

  matchOf(name: Name): Match {
    const key = name.key || this.fallbackKey;
    let match = this.matches.get(key);
    if (!match) {
      // By its derived id, a category from an earlier import is found even after a rename.
      const id = canonicalId(this.catalog, this.idsByName.get(key) ?? derivedId('category', key));
      match = { id, name: name.text, isNew: !this.catalog.byId.has(id), uses: 0 };
      this.matches.set(key, match);
    }
    return match;
  }

  /** The most used take the free rings. The rest stay off the dial, in each colour by turns. */
  newCategories(now: Instant): Category[] {
    const freeRings = SLOTS.filter((slot) => !this.catalog.active[slot]);
    return [...this.matches.values()]
      .filter(({ isNew, uses }) => isNew && uses > 0)
      .sort((a, b) => b.uses - a.uses)
      .map(({ id, name }, rank) => ({
        kind: 'category',
        ...newRow(id),
        name,
        slot: freeRings[rank] ?? (SLOTS[rank % SLOTS.length] as Slot),
        isActiveInSlot: rank < freeRings.length,
        archived: false,
        createdAt: toIso(now),
      }));
  }
}
