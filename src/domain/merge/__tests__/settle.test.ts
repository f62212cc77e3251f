import fc from 'fast-check';
import { DAY, fromIso, HOUR, MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRunningSession, at, iso } from '@test/rows';
import { catalogOf } from '../../categories/catalog';
import { isSameName } from '../../categories/category';
import { settledCategories } from '../settleCategories';
import { overtakenTimers } from '../settleTimers';

const work = aCategory('Work', 1);

describe('timers', () => {
  test.each([
    ['21:00', '23:00', '21:00'],
    ['21:01', '23:00', '09:30'],
    ['2028-01-07T09:00Z', '23:00', '09:30'],
    ['11:00', '09:10', '09:10'],
    ['09:20', '2026-01-07T09:30Z', '09:20'],
  ])('one for 09:00–09:30 that meets one from %s, at %s, ends at %s', (start, now, end) => {
    const timers = [aRunningSession(work, '09:00', '09:30'), aRunningSession(work, start, start)];
    expect(overtakenTimers(timers, at(now))).toMatchObject([{ actualEnd: iso(end) }]);
  });

  test('whatever the clocks said, one is left, and only a plan makes a record over 12 hours', () => {
    const anyTime = fc
      .tuple(fc.nat(30), fc.constantFrom(MINUTE, HOUR, DAY, 30 * DAY))
      .map(([count, unit]) => at('00:00') + count * unit);
    const anyTimer = fc
      .tuple(anyTime, fc.option(anyTime, { freq: 2 }), fc.integer({ min: 5, max: 720 }))
      .map(([start, corrected, minutes]) =>
        aRunningSession(work, toIso(start), toIso(start + minutes * MINUTE), {
          actualStart: toIso(corrected ?? start),
        }),
      );
    fc.assert(
      fc.property(fc.array(anyTimer, { minLength: 1 }), anyTime, (timers, now) => {
        const ended = overtakenTimers(dataOf(...timers).sessions.timers.all, now);
        expect(ended).toHaveLength(timers.length - 1);
        for (const { actualStart, actualEnd } of ended.filter(
          (one) => one.actualEnd > one.plannedEnd,
        ))
          expect(fromIso(actualEnd) - fromIso(actualStart)).toBeLessThanOrEqual(12 * HOUR);
      }),
    );
  });
});

describe('categories', () => {
  const someCategories = fc
    .array(
      fc.record({
        name: fc.constantFrom('Work', 'work', 'Straße', 'STRASSE', 'Café', 'Cafe\u0301', 'Gym'),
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
          createdAt: iso(time),
        }),
      ),
    );

  function settle(stored, established = []) {
    const ids = established.map(({ id }) => id);
    const changes = settledCategories(catalogOf(stored), ids);
    return catalogOf(stored.map((one) => changes.find(({ id }) => id === one.id) ?? one));
  }

  const forAnyJoin = (check) => () =>
    fc.assert(
      fc.property(someCategories, someCategories, (first, second) => {
        const [theirs, own] = [settle(first), settle(second)];
        check(settle([...theirs.stored, ...own.stored], theirs.stored), theirs, own);
      }),
    );

  test(
    'the devices that are joined keep every ring that they had filled',
    forAnyJoin(({ active, byId }, theirs) => {
      for (const { id, slot } of Object.values(theirs.active))
        expect(active[slot]).toBe(byId.get(id));
    }),
  );

  test(
    'each leads to the oldest of its name, which is archived only if all were',
    forAnyJoin(({ byId }, theirs, own) => {
      const all = [...theirs.all, ...own.all];
      for (const { id, name } of all) {
        const namesakes = catalogOf(all.filter((other) => isSameName(other.name, name))).all;
        expect(byId.get(id)).toMatchObject({
          id: namesakes[0].id,
          archived: namesakes.every(({ archived }) => archived),
        });
      }
    }),
  );

  test(
    'settling again changes nothing',
    forAnyJoin((catalog, theirs) => {
      expect(settle(catalog.stored, theirs.stored).stored).toEqual(catalog.stored);
    }),
  );
});
