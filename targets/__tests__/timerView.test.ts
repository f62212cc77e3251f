import fc from 'fast-check';
import { toIso } from '@/core/time';
import { at, iso } from '@test/rows';
import { aTimerState, viewAt } from '@test/widgets/timerStates';
import { timerViewOf } from '../timerView';

const lineOf = (view) => view.words[view.phase].nameFirst;

it('turns to the overrun exactly at the planned end', () => {
  expect(lineOf(viewAt('10:49:59'))).toBe('Study · ends 10:50');
  expect(lineOf(viewAt('10:50'))).toBe('Study · over since 10:50');
});

it("follows the phone's zone and its 12-hour clock", () => {
  const view = timerViewOf(aTimerState(), at('10:00'), {
    zone: 'Asia/Kathmandu',
    uses24Hours: false,
  });
  expect(lineOf(view)).toBe('Study · ends 4:35 PM');
});

it('words an end after midnight so that it is still true after midnight', () => {
  const overnight = aTimerState({ plannedEnd: iso('2027-01-08T01:10Z') });
  expect(lineOf(viewAt('23:30', overnight))).toBe('Study · ends 01:10');
});

it('dates the end of a timer forgotten for a day or more', () => {
  expect(lineOf(viewAt('2027-01-11T09:00Z'))).toBe('Study · over since 7 Jan 10:50');
});

it('always gives iOS a forward range, no empty value and under 4 KB', () => {
  const time = fc
    .integer({ min: at('2027-01-01T00:00Z'), max: at('2027-01-09T00:00Z') })
    .map(toIso);
  const states = fc.record({
    categoryName: fc.string({ unit: 'binary', minLength: 1, maxLength: 30, size: 'max' }),
    slot: fc.constantFrom(null, 1, 2, 3, 4, 5),
    actualStart: time,
    plannedEnd: time,
  });
  const leavesOf = (value) =>
    value instanceof Object ? Object.values(value).flatMap(leavesOf) : [value];

  fc.assert(
    fc.property(states, time, (state, now) => {
      const view = viewAt(now, aTimerState(state));
      expect(view.start).toBeLessThanOrEqual(view.end);
      expect(leavesOf(view).filter((leaf) => leaf === null || leaf === undefined)).toHaveLength(0);
      // ActivityKit encodes the already encoded props once more.
      expect(Buffer.byteLength(JSON.stringify(JSON.stringify(view)))).toBeLessThan(4000);
    }),
  );
});
