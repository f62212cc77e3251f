import fc from 'fast-check';
import { dataOf } from '@test/dataOf';
import { aCategory } from '@test/rows';
import { eventFor, linkTo, requestIn } from '../outsideRequests';

const study = aCategory('Study', 1);
const merged = aCategory('Study', 1, { mergedInto: study.id });
const archived = aCategory('Thesis', 2, { archived: true });
const { categories } = dataOf(study, merged, archived);

const start = { action: 'start', categoryId: study.id, durationMin: '45' };

test('a link carries any text unchanged', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (action, sessionId) => {
      expect(requestIn(linkTo({ action, sessionId }))).toEqual({ action, sessionId });
    }),
  );
});

test('a quick action made before a merge starts the category that stands', () => {
  expect(eventFor({ ...start, categoryId: merged.id }, categories)).toEqual({
    type: 'start',
    plan: { categoryId: study.id, durationMin: 45 },
  });
});

test.each([
  { action: 'stop' },
  { action: 'extend', sessionId: 'one' },
  { action: 'discard', sessionId: 'one' },
  { ...start, categoryId: 'unknown' },
  { ...start, categoryId: archived.id },
  ...['', '0', '-45', '7.5', '721', 'soon'].map((durationMin) => ({ ...start, durationMin })),
])('%j does nothing', (request) => {
  expect(eventFor(request, categories)).toBeNull();
});
