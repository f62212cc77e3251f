import { accepted, refused, type Outcome } from '@/core/outcome';
import { countCodePoints } from '@/core/text';
import { toIso, type Instant } from '@/core/time';
import { MAX_NAME_LENGTH, type Slot } from '../limits';
import type { Category, WeeklyTarget } from '../rows';
import { newRow } from '../stamps';
import type { Catalog } from './catalog';

export interface CategoryDraft {
  readonly name: string;
  readonly slot: Slot;
  /** Null takes the target away. Left out, it stays. */
  readonly weeklyTarget?: WeeklyTarget | null;
}

export type NameProblem = 'empty' | 'tooLong' | 'taken' | 'takenByArchived';

/** One that is left open would also turn round the times that follow the name. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;
/** What draws nothing, such as a Hangul filler or Braille's blank. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** A Japanese keyboard types "ＴＯＥＩＣ" as readily as "TOEIC". */
const OTHER_WIDTHS = /[\uFF01-\uFF9F]+/g;

export const tidyName = (typed: string): string =>
  typed
    .normalize()
    .replace(DIRECTION_OVERRIDES, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Names that read alike share one, whatever their case, spacing, width or way of typing é or ß. */
export const nameKey = (name: string): string =>
  tidyName(name.replace(INVISIBLE, ''))
    .replace(OTHER_WIDTHS, (letters) => letters.normalize('NFKC'))
    .toLowerCase()
    .toUpperCase()
    .normalize();

export const isSameName = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

export function checkName(
  typed: string,
  others: readonly { name: string; archived?: boolean }[],
): Outcome<string, NameProblem> {
  const name = tidyName(typed);
  if (!nameKey(name)) return refused('empty');
  if (countCodePoints(name) > MAX_NAME_LENGTH) return refused('tooLong');
  const namesake = others.find((other) => isSameName(other.name, name));
  if (namesake) return refused(namesake.archived ? 'takenByArchived' : 'taken');
  return accepted(name);
}

/** Those that could go on a slot's ring. */
export const categoriesOfSlot = ({ all }: Catalog, slot: Slot): Category[] =>
  all.filter((category) => category.slot === slot && !category.archived);

/** For a list to choose from: outermost ring first, and the archived ones last. */
export const inRingOrder = (categories: readonly Category[]): Category[] =>
  [...categories].sort((a, b) => Number(a.archived) - Number(b.archived) || a.slot - b.slot);

/** A category that enters a slot takes the ring only if no other holds it. */
const takesRing = (catalog: Catalog, slot: Slot): boolean => !catalog.active[slot];

export function addedCategory(
  catalog: Catalog,
  draft: CategoryDraft,
  id: string,
  now: Instant,
): Outcome<Category, NameProblem> {
  const name = checkName(draft.name, catalog.all);
  if (!name.ok) return name;
  return accepted({
    kind: 'category',
    ...newRow(id),
    name: name.value,
    slot: draft.slot,
    isActiveInSlot: takesRing(catalog, draft.slot),
    archived: false,
    createdAt: toIso(now),
    ...(draft.weeklyTarget && { weeklyTarget: draft.weeklyTarget }),
  });
}

export function editedCategory(
  catalog: Catalog,
  category: Category,
  { name: typed, slot, weeklyTarget = category.weeklyTarget }: CategoryDraft,
): Outcome<Category, NameProblem> {
  // Sync can bring a namesake, which must not block an edit that keeps the name.
  const name = checkName(typed, isSameName(typed, category.name) ? [] : catalog.all);
  if (!name.ok) return name;
  const isActiveInSlot =
    slot === category.slot
      ? category.isActiveInSlot
      : !category.archived && takesRing(catalog, slot);
  return accepted({ ...category, name: name.value, slot, isActiveInSlot, weeklyTarget });
}

export const archivedCategory = (category: Category): Category => ({
  ...category,
  archived: true,
  isActiveInSlot: false,
});

export const returnedCategory = (catalog: Catalog, category: Category): Category => ({
  ...category,
  archived: false,
  isActiveInSlot: takesRing(catalog, category.slot),
});

/** The category, now on its ring, and then the one that it displaces. */
export function activatedCategory(catalog: Catalog, category: Category): Category[] {
  const holder = catalog.active[category.slot];
  if (holder?.id === category.id) return [];
  return [
    { ...category, isActiveInSlot: true },
    ...(holder ? [{ ...holder, isActiveInSlot: false }] : []),
  ];
}
