import fc from 'fast-check';
import { toIso } from '@/core/time';
import { Timeline } from '../timeline';

const keys = {
  start: (item) => toIso(item.start),
  earliest: (item) => toIso(item.start - item.before),
  latest: (item) => toIso(item.start + item.after),
};
const item = fc.record({
  id: fc.uuid(),
  start: fc.integer({ min: 50, max: 90 }),
  before: fc.nat(30),
  after: fc.nat(30),
});
const change = fc.record({ added: fc.array(item), removeEvery: fc.integer({ min: 2, max: 9 }) });

test('after any changes it holds the same items in order, and finds what a full scan finds', () => {
  fc.assert(
    fc.property(fc.array(change), fc.nat(130), fc.nat(30), (changes, start, length) => {
      let timeline = new Timeline(keys);
      let items = [];
      for (const { added, removeEvery } of changes) {
        const removed = items.filter((_, index) => index % removeEvery === 1);
        items = [...items.filter((kept) => !removed.includes(kept)), ...added];
        timeline = timeline.changed(removed, added);
      }
      items.sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
      const end = start + length;

      expect(timeline.all).toEqual(items);
      expect(timeline.within({ start, end })).toEqual(
        items.filter((each) => each.start + each.after > start && each.start - each.before < end),
      );
    }),
  );
});

test('moving one item leaves the same timeline as starting afresh, and the old one as it was', () => {
  const items = fc.array(item, { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(items, item, fc.nat(130), fc.nat(30), ([old, ...rest], times, start, length) => {
      const before = new Timeline(keys).changed([], [old, ...rest]);
      const listed = [...before.all];
      const moved = { ...times, id: old.id };
      const after = before.changed([old], [moved]);
      const afresh = new Timeline(keys).changed([], [moved, ...rest]);
      const span = { start, end: start + length };

      expect(after.all).toEqual(afresh.all);
      expect(after.within(span)).toEqual(afresh.within(span));
      expect(before.all).toEqual(listed);
    }),
  );
});

test('a part of it finds what the whole finds of that part', () => {
  const isKept = ({ after }) => after % 3 === 0;
  fc.assert(
    fc.property(fc.array(item), fc.nat(130), fc.nat(30), (items, start, length) => {
      const whole = new Timeline(keys).changed([], items);
      const part = whole.filtered(isKept);
      const span = { start, end: start + length };
      expect(part.all).toEqual(whole.all.filter(isKept));
      expect(part.within(span)).toEqual(whole.within(span).filter(isKept));
    }),
  );
});
