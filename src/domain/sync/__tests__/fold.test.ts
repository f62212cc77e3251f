import fc from 'fast-check';
import { aCategory, iso, momentAt } from '@test/rows';
import { catalogOf } from '../../categories/catalog';
import { isSameName } from '../../categories/category';
import type { Category } from '../../rows';
import { foldedCategories } from '../fold';

const someCategories = fc
  .array(
    fc.record({
      name: fc.constantFrom('Work', 'work', 'Study', 'Café', 'Cafe\u0301', 'Gym'),
      slot: fc.constantFrom(1, 2, 3),
      place: fc.constantFrom('ring', 'list', 'archive'),
      time: fc.constantFrom('08:00', '09:00', '23:00'),
    }),
    { maxLength: 6 },
  )
  .map((drafts) =>
    drafts.map(({ name, slot, place, time }) =>
      aCategory(name, slot, {
        isActiveInSlot: place === 'ring',
        archived: place === 'archive',
        updatedAt: iso(time),
      }),
    ),
  );

function fold(theirs: readonly Category[], stored: readonly Category[]) {
  const broughtIds = theirs.map(({ id }) => id);
  const changes = foldedCategories(catalogOf(stored), broughtIds, momentAt('10:00'));
  const changed = stored.map((one) => changes.find(({ id }) => id === one.id) ?? one);
  return { changes, catalog: catalogOf(changed) };
}

const forAnyJoin = (check: (theirs: Category[], own: Category[]) => void) => () =>
  fc.assert(fc.property(someCategories, someCategories, check));

test(
  'the other devices keep their categories and every ring that they had filled',
  forAnyJoin((theirs, own) => {
    const { catalog } = fold(theirs, [...theirs, ...own]);
    expect(catalog.stored).toEqual(expect.arrayContaining(theirs));
    expect(catalog.active).toMatchObject(catalogOf(theirs).active);
  }),
);

test(
  'each joining category still leads to its name, and stays itself only without a namesake',
  forAnyJoin((theirs, own) => {
    const { byId } = fold(theirs, [...theirs, ...own]).catalog;
    for (const { id, name } of own) {
      expect(isSameName(byId.get(id)?.name ?? '', name)).toBe(true);
      expect(byId.get(id)?.id !== id).toBe(theirs.some((other) => isSameName(other.name, name)));
    }
  }),
);

test(
  'folding again changes nothing',
  forAnyJoin((theirs, own) => {
    const { catalog } = fold(theirs, [...theirs, ...own]);
    expect(fold(theirs, catalog.stored).changes).toEqual([]);
  }),
);
