import { accepted, refused, type Outcome } from '@/core/outcome';
import { countCodePoints } from '@/core/text';
import { toIso } from '@/core/time';
import { MAX_NAME_LENGTH, type Slot } from '../limits';
import type { Category } from '../rows';
import { newEnvelope, revised, type Moment } from '../stamps';
import type { Catalog } from './catalog';

export interface CategoryDraft {
  readonly name: string;
  readonly slot: Slot;
}

export type NameProblem = 'empty' | 'tooLong' | 'taken' | 'takenByArchived';

const tidyName = (typed: string): string => typed.normalize().replace(/\s+/g, ' ').trim();

/** Names that differ only in case, spacing or how an accent was typed are one name. */
export const isSameName = (a: string, b: string): boolean =>
  tidyName(a).toLowerCase() === tidyName(b).toLowerCase();

export function checkName(
  typed: string,
  others: readonly { name: string; archived?: boolean }[],
): Outcome<string, NameProblem> {
  const name = tidyName(typed);
  if (!/[^\s\u200B-\u200F\u2060]/.test(name)) return refused('empty');
  if (countCodePoints(name) > MAX_NAME_LENGTH) return refused('tooLong');
  const namesake = others.find((other) => isSameName(other.name, name));
  if (namesake) return refused(namesake.archived ? 'takenByArchived' : 'taken');
  return accepted(name);
}

/** A category that enters a slot takes the ring only if no other holds it. */
const takesRing = (catalog: Catalog, slot: Slot): boolean => !catalog.active[slot];

export function addedCategory(
  catalog: Catalog,
  draft: CategoryDraft,
  moment: Moment,
): Outcome<Category, NameProblem> {
  const name = checkName(draft.name, catalog.all);
  if (!name.ok) return name;
  return accepted({
    kind: 'category',
    ...newEnvelope(moment),
    name: name.value,
    slot: draft.slot,
    isActiveInSlot: takesRing(catalog, draft.slot),
    archived: false,
    createdAt: toIso(moment.now),
  });
}

export function editedCategory(
  catalog: Catalog,
  category: Category,
  { name: typed, slot }: CategoryDraft,
  moment: Moment,
): Outcome<Category, NameProblem> {
  // Sync can bring a namesake, which must not block an edit that keeps the name.
  const name = checkName(typed, isSameName(typed, category.name) ? [] : catalog.all);
  if (!name.ok) return name;
  const isActiveInSlot =
    slot === category.slot
      ? category.isActiveInSlot
      : !category.archived && takesRing(catalog, slot);
  return accepted(
    revised(category, { ...category, name: name.value, slot, isActiveInSlot }, moment),
  );
}

export const archivedCategory = (category: Category, moment: Moment): Category =>
  revised(category, { ...category, archived: true, isActiveInSlot: false }, moment);

export const returnedCategory = (catalog: Catalog, category: Category, moment: Moment): Category =>
  revised(
    category,
    { ...category, archived: false, isActiveInSlot: takesRing(catalog, category.slot) },
    moment,
  );

/** The category, now on its ring, and then the one that it displaces. */
export function activatedCategory(
  catalog: Catalog,
  category: Category,
  moment: Moment,
): Category[] {
  const holder = catalog.active[category.slot];
  if (holder?.id === category.id) return [];
  return [
    revised(category, { ...category, isActiveInSlot: true }, moment),
    ...(holder ? [revised(holder, { ...holder, isActiveInSlot: false }, moment)] : []),
  ];
}
