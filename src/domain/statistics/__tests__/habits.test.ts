import { HOUR, MINUTE, toIso } from '@/core/time';
import { aCategory, aRecord, at } from '@test/rows';
import { catalogOf } from '../../categories/catalog';
import { likelyMinutes, usualPace } from '../habits';

const study = aCategory('Study', 2);
const merged = aCategory('Study', 2, { archived: true, mergedInto: study.id });
const rest = aCategory('Rest', 3);
const catalog = catalogOf([study, merged, rest]);

const START = at('08:00');
const plannedHour = (tookMin, overrides = {}) =>
  aRecord(study, toIso(START), toIso(START + tookMin * MINUTE), {
    plannedEnd: toIso(START + HOUR),
    ...overrides,
  });
const times = (count, session) => Array(count).fill(session);
const likelyHour = (sessions) => likelyMinutes(60, usualPace(sessions, catalog, study.id));

test('an hour of Study usually takes the median of its past hours', () => {
  expect(likelyHour([70, 75, 80, 85, 90].map((took) => plannedHour(took)))).toBe(80);
});

test('four sessions are too few to say', () => {
  expect(likelyHour(times(4, plannedHour(80)))).toBeNull();
});

test('a difference under five minutes is not worth saying', () => {
  expect([56, 64, 65, 55].map((took) => likelyHour(times(5, plannedHour(took))))).toEqual([
    null,
    null,
    65,
    55,
  ]);
});

test('one forgotten 14-hour timer does not move the advice', () => {
  expect(likelyHour([...times(5, plannedHour(80)), plannedHour(14 * 60)])).toBe(80);
});

test('sessions added by hand, and other categories’, do not count', () => {
  const others = [plannedHour(60, { unplanned: true }), plannedHour(60, { categoryId: rest.id })];
  expect(likelyHour([...times(5, plannedHour(80)), ...times(20, others).flat()])).toBe(80);
});

test('extending four times does not make an estimate look right', () => {
  const extended = plannedHour(120, {
    firstPlannedEnd: toIso(START + HOUR),
    plannedEnd: toIso(START + 2 * HOUR),
  });
  expect(likelyHour(times(5, extended))).toBe(120);
});

test('only the last twenty count, those of a merged namesake among them', () => {
  expect(
    likelyHour([
      ...times(30, plannedHour(120)),
      ...times(20, plannedHour(45, { categoryId: merged.id })),
    ]),
  ).toBe(45);
});
