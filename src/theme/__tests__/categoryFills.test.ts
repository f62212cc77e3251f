import { catalogOf } from '@/domain/categories/catalog';
import { aCategory } from '@test/rows';
import { categoryFills } from '../categoryFills';
import { slotColorIn } from '../palette';

test.each(['light', 'dark'])(
  'any four categories of one colour differ in %s, and the ring’s keeps it',
  (scheme) => {
    const clients = [...'ABCDEFGHI'].map((name) =>
      aCategory(name, 1, { isActiveInSlot: name === 'I' }),
    );
    const shown = [0, 3, 4, 8].map((index) => clients[index].id);
    const fills = shown.map(categoryFills(catalogOf(clients), new Set(shown), scheme));
    expect(new Set(fills).size).toBe(4);
    expect(fills.at(-1)).toBe(slotColorIn(scheme, 1).fill);
  },
);
