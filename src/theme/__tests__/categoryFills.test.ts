import { catalogOf } from '@/domain/categories/catalog';
import { aCategory } from '@test/rows';
import { categoryFills } from '../categoryFills';
import { SLOT_SHADES, slotColorIn } from '../palette';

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

test('twelve clients of one colour differ, and take nothing from another colour’s categories', () => {
  const clients = [...'ABCDEFGHIJKL'].map((name) => aCategory(name, 1, { isActiveInSlot: false }));
  const others = [aCategory('Study', 2), aCategory('Reading', 2, { isActiveInSlot: false })];
  const ids = [...clients, ...others].map(({ id }) => id);
  const fills = ids.map(categoryFills(catalogOf([...clients, ...others]), new Set(ids), 'light'));
  expect(new Set(fills).size).toBe(14);
  expect(fills.slice(-2)).toEqual([slotColorIn('light', 2).fill, SLOT_SHADES.light[2][0]]);
  expect(fills).not.toContain(slotColorIn('light', 3).fill);
});
