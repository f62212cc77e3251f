import { shortened } from '@/core/text';
import { toIso, type Instant } from '@/core/time';
import { canonicalId, type Catalog } from '../categories/catalog';
import { nameKey } from '../categories/category';
import { derivedId } from '../derivedId';
import { MAX_NAME_LENGTH, SLOTS, type Slot } from '../limits';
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

const ENDING_LENGTH = 10;

/** Two long names that begin alike, such as a course's lecture and its lab, must stay two. */
function fittedName(name: string, takenKeys: Set<string>): string {
  const endingIn = (ending: readonly string[]): string =>
    shortened(name, MAX_NAME_LENGTH - ending.length) + ending.join('');
  let fitted = endingIn([]);
  for (let count = 1; takenKeys.has(nameKey(fitted)); count++)
    fitted = endingIn(count === 1 ? [...name].slice(-ENDING_LENGTH) : [...` ${count}`]);
  takenKeys.add(nameKey(fitted));
  return fitted;
}

/** Finds the category for each name in a table, and makes those that are missing. */
export class CategoryMatcher {
  private readonly idsByName: ReadonlyMap<string, string>;
  private readonly matches = new Map<string, Match>();
  /** A device can have both "Maße" and "Masse", which share a key. */
  private readonly matchesBySpelling: ReadonlyMap<string, Match>;
  private readonly fallbackKey: string;

  constructor(
    private readonly catalog: Catalog,
    fallbackName: string,
  ) {
    // A merged category's name leads to the one that took it in, unless another now has that name.
    const named = [...catalog.stored, ...catalog.all];
    this.idsByName = new Map(named.map(({ name, id }) => [nameKey(name), id]));
    this.matchesBySpelling = new Map(
      catalog.all.map(({ id, name }) => [name, { id, name, isNew: false, uses: 0 }]),
    );
    this.fallbackKey = nameKey(fallbackName);
  }

  /**
   * By its derived id, a category from an earlier import is found even after a rename,
   * and "Imported" after a change of language.
   */
  private idFor({ key }: Name): string {
    let id = this.idsByName.get(key || this.fallbackKey) ?? derivedId('category', key);
    // One that was deleted is made anew, or it would come back archived and take no ring.
    for (let count = 1; this.catalog.byId.get(id)?.removed; count++)
      id = derivedId('category', key, count);
    return canonicalId(this.catalog, id);
  }

  matchOf(name: Name): Match {
    const spelledAlike = this.matchesBySpelling.get(name.text);
    if (spelledAlike) return spelledAlike;
    const key = name.key || this.fallbackKey;
    let match = this.matches.get(key);
    if (!match) {
      const id = this.idFor(name);
      match = { id, name: name.text, isNew: !this.catalog.byId.has(id), uses: 0 };
      this.matches.set(key, match);
    }
    return match;
  }

  /** Those that the records need and the device lacks, most used first. */
  missing(): Match[] {
    return [...this.matches.values()]
      .filter(({ isNew, uses }) => isNew && uses > 0)
      .sort((a, b) => b.uses - a.uses);
  }

  /** The most used take the free rings. The rest stay off the dial, in each colour by turns. */
  newCategories(now: Instant): Category[] {
    const freeRings = SLOTS.filter((slot) => !this.catalog.active[slot]);
    const takenKeys = new Set(this.idsByName.keys());
    return this.missing().map(({ id, name }, rank) => ({
      kind: 'category',
      ...newRow(id),
      name: fittedName(name, takenKeys),
      slot: freeRings[rank] ?? (SLOTS[rank % SLOTS.length] as Slot),
      isActiveInSlot: rank < freeRings.length,
      archived: false,
      createdAt: toIso(now),
    }));
  }
}
