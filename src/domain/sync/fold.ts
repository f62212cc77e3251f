import { catalogOf, type Catalog } from '../categories/catalog';
import { archivedCategory, isSameName } from '../categories/category';
import type { Category } from '../rows';
import { revised, type Moment } from '../stamps';

/**
 * Fits a joining device's own categories in among those that its first pull brought. A namesake is
 * merged, and any other gives way on a ring that is taken.
 */
export function foldedCategories(
  catalog: Catalog,
  broughtIds: readonly string[],
  moment: Moment,
): Category[] {
  const wasBrought = ({ id }: Category): boolean => broughtIds.includes(id);
  const theirs = catalogOf(catalog.stored.filter(wasBrought));
  return catalog.stored
    .filter((own) => !wasBrought(own) && catalog.byId.get(own.id)?.id === own.id)
    .flatMap((own) => {
      const namesakes = theirs.all.filter(({ name }) => isSameName(name, own.name));
      const namesake = namesakes.find(({ archived }) => !archived) ?? namesakes[0];
      if (namesake) return archivedCategory({ ...own, mergedInto: namesake.id }, moment);
      return own.isActiveInSlot && theirs.active[own.slot]
        ? revised(own, { ...own, isActiveInSlot: false }, moment)
        : [];
    });
}
