import { canonicalId, type Catalog } from '@/domain/categories/catalog';
import type { Category } from '@/domain/rows';
import { categoryLook } from './categoryLook';
import { SLOT_SHADES, slotColorIn, type Scheme } from './palette';

export type FillOf = (categoryId: string) => string;

/**
 * A colour for each category in a chart. Of those that share a slot, the one on the ring or else the
 * oldest has the slot's own, the next three its shades, and any more the shades that other slots leave
 * unused. Those that are shown choose first.
 */
export function categoryFills(
  catalog: Catalog,
  shown: ReadonlySet<string>,
  scheme: Scheme,
): FillOf {
  const isOnRing = (category: Category): boolean => catalog.active[category.slot] === category;
  const inTurn = [...catalog.all].sort((a, b) => Number(isOnRing(b)) - Number(isOnRing(a)));
  const shades = SLOT_SHADES[scheme];
  const anyShades = Object.values(shades).flat();
  const fills = new Map<string, string>();
  const taken = new Set<string>();

  function choose(id: string, choices: readonly string[]): void {
    const fill = choices.find((choice) => !taken.has(choice));
    if (!fill || fills.has(id)) return;
    fills.set(id, fill);
    taken.add(fill);
  }

  for (const isShown of [true, false]) {
    const choosers = inTurn.filter(({ id }) => shown.has(id) === isShown);
    for (const { id, slot } of choosers)
      choose(id, [slotColorIn(scheme, slot).fill, ...shades[slot]]);
    for (const { id } of choosers) choose(id, anyShades);
  }
  return (id) =>
    fills.get(canonicalId(catalog, id)) ?? slotColorIn(scheme, categoryLook(catalog, id).slot).fill;
}
