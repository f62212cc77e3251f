import { groupsOf } from '@/core/groups';
import { canonicalId, type Catalog } from '@/domain/categories/catalog';
import type { Category } from '@/domain/rows';
import { SLOT_SHADES, slotColorIn, type Scheme } from './palette';

export type FillOf = (categoryId: string) => string;

/**
 * A colour for each category in a chart. Of those that share a slot, the one on the ring or else the
 * oldest has the slot's own, and the others its shades. Those that are shown choose first.
 */
export function categoryFills(
  catalog: Catalog,
  shown: ReadonlySet<string>,
  scheme: Scheme,
): FillOf {
  const claim = (category: Category): number =>
    2 * Number(shown.has(category.id)) + Number(catalog.active[category.slot] === category);
  const inTurn = [...catalog.all].sort((a, b) => claim(b) - claim(a));
  const fills = new Map(
    groupsOf(inTurn, ({ slot }) => String(slot)).flatMap((sharers) => {
      const { slot } = sharers[0];
      const shades = [slotColorIn(scheme, slot).fill, ...SLOT_SHADES[scheme][slot]];
      return sharers.map(({ id }, turn) => [id, shades[turn % shades.length]] as const);
    }),
  );
  return (id) => fills.get(canonicalId(catalog, id)) ?? slotColorIn(scheme, null).fill;
}
