import fc from 'fast-check';
import { wallTimeOf } from '@/core/calendar';
import { HOUR, lengthOf, MINUTE, toIso } from '@/core/time';
import { aCategory, aRecord, at, iso, nextId } from '@test/rows';
import { actualSpan } from '../../session';
import { pickedSplit, splitInTwo, splitRange, suggestedSplit } from '../split';

const work = aCategory('Work', 1);

test.each([
  ['the planned end', '10:12', '09:45', '09:45'],
  ['the middle, if the plan ends too near the finish', '10:12', '10:10', '09:35'],
  ['the one place in six minutes', '09:06', '10:00', '09:03'],
])('the suggestion is %s', (_, end, plannedEnd, suggestion) => {
  const record = aRecord(work, '09:00', end, { plannedEnd: iso(plannedEnd) });
  expect(suggestedSplit(record)).toBe(at(suggestion));
});

test('a time picked in a night means the date on which the night has it', () => {
  const night = { start: at('2027-01-06T22:00:21Z'), end: at('06:00') };
  const picked = (hour) => pickedSplit(night, { day: '2027-01-06', minute: hour * 60 }, 'UTC');
  expect([23, 2, 12].map(picked)).toEqual([at('2027-01-06T23:00:21Z'), at('02:00:21'), undefined]);
});

test('the note goes to the second part only if that is of the same category', () => {
  const record = aRecord(work, '09:00', '10:00', { note: 'Budget', sourcePlanItemId: nextId() });
  const second = (categoryId) => splitInTwo(record, { at: at('09:30'), categoryId }, nextId())[1];
  expect([second(work.id).note, second(nextId()).note]).toEqual(['Budget', undefined]);
  expect(second(work.id).sourcePlanItemId).toBeUndefined();
});

test('the suggestion and both limits give two records that cover the first, which keeps its plan', () => {
  const clocksGoBack = at('2027-10-31T01:00Z');
  const ms = (min, max) => fc.noBias(fc.integer({ min, max }));
  const length = fc.oneof(ms(6 * MINUTE, 8 * MINUTE), ms(6 * MINUTE, 30 * HOUR));
  fc.assert(
    fc.property(ms(clocksGoBack - 3 * HOUR, clocksGoBack + HOUR), length, (start, lengthMs) => {
      const record = aRecord(work, toIso(start), toIso(start + lengthMs));
      const span = actualSpan(record);
      const limits = Object.values(splitRange(span)).map((limit) =>
        pickedSplit(span, wallTimeOf(limit, 'Europe/Berlin'), 'Europe/Berlin'),
      );
      for (const at of [suggestedSplit(record), ...limits]) {
        const parts = splitInTwo(record, { at, categoryId: work.id }, nextId());
        expect(parts).toMatchObject([
          { ...record, actualEnd: toIso(at) },
          { actualStart: toIso(at), actualEnd: record.actualEnd, unplanned: true },
        ]);
        expect(Math.min(...parts.map(actualSpan).map(lengthOf))).toBeGreaterThanOrEqual(3 * MINUTE);
      }
    }),
  );
});
