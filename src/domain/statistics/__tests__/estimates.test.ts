import { HOUR, MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, aRunningSession, at } from '@test/rows';
import { endedAt, extendedSession } from '../../sessions/session';
import { chartScale } from '../chartScale';
import { categoryDrifts, weeklyErrors } from '../estimates';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);

/** Sessions planned for an hour that took so many minutes. */
const hoursTaking = (category, minutes, start = '2027-01-05T09:00Z', overrides = {}) =>
  minutes.map((taken) =>
    aRecord(category, start, toIso(at(start) + taken * MINUTE), {
      plannedEnd: toIso(at(start) + HOUR),
      ...overrides,
    }),
  );
const drifts = (...rows) =>
  [...categoryDrifts(dataOf(...rows), [work.id, study.id])].map(([id, percentOver]) => [
    rows.find((row) => row.id === id).name,
    percentOver,
  ]);
const weeks = (rows, zone = 'UTC') => weeklyErrors(dataOf(...rows), '2027-01-07', zone);
const thisWeek = (rows) => weeks(rows).at(-1);

test('each category says how far over or under it usually runs', () => {
  const rows = [
    ...hoursTaking(study, [70, 75, 80, 85, 90]),
    ...hoursTaking(work, [30, 45, 45, 60, 60]),
  ];
  expect(drifts(study, work, ...rows)).toEqual([
    ['Work', -25],
    ['Study', 33],
  ]);
});

test('a category with four sessions, or an archived one, says nothing', () => {
  const rows = [
    ...hoursTaking(study, [80, 80, 80, 80]),
    ...hoursTaking(work, [80, 80, 80, 80, 80]),
  ];
  expect(drifts(study, { ...work, archived: true }, ...rows)).toEqual([]);
});

test('there are eight weeks up to this one, and one with no sessions has no figure', () => {
  const shown = weeks([
    ...hoursTaking(work, [120], '2026-11-15T23:00Z'),
    ...hoursTaking(work, [90], '2026-11-16T09:00Z'),
    ...hoursTaking(work, [60]),
  ]);
  expect(shown.map(({ percentOff }) => percentOff)).toEqual([
    50,
    null,
    null,
    null,
    null,
    null,
    null,
    0,
  ]);
  expect(shown.at(-1).week).toMatchObject({ first: '2027-01-04', last: '2027-01-10' });
});

test('a session goes with the local week in which it starts', () => {
  const rows = hoursTaking(work, [90], '2027-01-03T23:30Z');
  expect(
    weeks(rows)
      .slice(-2)
      .map(({ sessionCount }) => sessionCount),
  ).toEqual([1, 0]);
  expect(
    weeks(rows, 'Europe/Berlin')
      .slice(-2)
      .map(({ sessionCount }) => sessionCount),
  ).toEqual([0, 1]);
});

test('running over and running under do not cancel out', () => {
  expect(thisWeek(hoursTaking(work, [45, 75])).percentOff).toBe(25);
});

test('one forgotten 14-hour timer moves neither figure', () => {
  const rows = hoursTaking(work, [66, 72, 72, 72, 78, 14 * 60]);
  expect(thisWeek(rows).percentOff).toBe(20);
  expect(drifts(work, ...rows)).toEqual([['Work', 20]]);
});

test('sessions added by hand do not count', () => {
  const rows = [
    ...hoursTaking(work, [90]),
    ...hoursTaking(work, [60, 60, 60, 60, 60], '09:00', { unplanned: true }),
  ];
  expect(thisWeek(rows)).toMatchObject({ percentOff: 50, sessionCount: 1 });
  expect(drifts(work, ...rows)).toEqual([]);
});

test('extending four times does not make an estimate look right', () => {
  const extended = [1, 2, 3, 4].reduce(
    (session) => extendedSession(session),
    aRunningSession(work, '08:00', '09:00'),
  );
  expect(thisWeek([endedAt(extended, at(extended.plannedEnd))]).percentOff).toBe(100);
});

test('a week whose only timer was forgotten leaves the other weeks’ bars readable', () => {
  const percents = weeks([
    ...hoursTaking(work, [72], '2026-12-15T09:00Z'),
    ...hoursTaking(work, [84], '2026-12-22T09:00Z'),
    ...hoursTaking(work, [14 * 60]),
  ]).map(({ percentOff }) => percentOff ?? 0);
  expect(percents.filter(Boolean)).toEqual([20, 40, 1300]);
  expect(chartScale(percents, 25)).toBe(50);
});

test.each([
  [[], 25],
  [[5, 10], 25],
  [[10, 90], 90],
  [[300, 400, 1000], 1000],
])('with no such outlier, a chart of %j reaches to %d', (values, top) => {
  expect(chartScale(values, 25)).toBe(top);
});
