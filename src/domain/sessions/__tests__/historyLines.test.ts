import fc from 'fast-check';
import { sum } from '@/core/numbers';
import { DAY, HOUR, lengthOf, MINUTE, overlapOf, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, aRunningSession, at, iso } from '@test/rows';
import { historyLines } from '../historyLines';
import { actualSpan, overrunMs } from '../session';

const work = aCategory('Work', 1);
const clock = (instant) => toIso(instant).slice(11, 16);

const linesOf = (rows, { count = Infinity, last = undefined, ...source } = {}) =>
  historyLines({ log: dataOf(...rows).sessions, zone: 'UTC', ...source }, count, { last });

const read = (lines) =>
  lines.map((line) =>
    line.kind === 'heading'
      ? `${line.day} ${line.totalMs / HOUR} h`
      : `${line.kind} ${clock(line.start)}–${clock(line.end)}`,
  );

const night = aRecord(work, '2027-01-03T22:00Z', '2027-01-04T06:00Z');

test('a night is explained on the day that it ends, also if that day has no record of its own', () => {
  const sunday = ['2027-01-03 2 h', 'record 22:00–00:00'];
  expect(read(linesOf([night]))).toEqual(['2027-01-04 6 h', 'carryOver 00:00–06:00', ...sunday]);
  expect(read(linesOf([night, aRecord(work, '2027-01-04T23:00Z', '2027-01-05T00:00Z')]))).toEqual([
    '2027-01-04 7 h',
    'record 23:00–00:00',
    'gap 06:00–23:00',
    'carryOver 00:00–06:00',
    ...sunday,
  ]);
});

test('a gap is what could be filled: not under three minutes, the timer’s or hidden by a search', () => {
  const rows = [
    aRecord(work, '06:00', '07:00'),
    aRecord(work, '07:02', '08:00'),
    aRecord(work, '09:00', '09:30'),
  ];
  const gaps = (...args) => read(linesOf(...args)).filter((line) => line.startsWith('gap'));
  expect(gaps(rows)).toEqual(['gap 08:00–09:00']);
  expect(gaps([...rows, aRunningSession(work, '08:20', '10:00')])).toEqual(['gap 08:00–08:20']);
  expect(gaps(rows, { found: dataOf(rows[0], rows[2]).sessions.finished })).toEqual([]);
});

test('a jump leaves out later days, and a count ends the list at a whole day', () => {
  expect(read(linesOf([night], { last: '2027-01-03' }))).toEqual([
    '2027-01-03 2 h',
    'record 22:00–00:00',
  ]);
  expect(read(linesOf([night], { count: 1 }))).toEqual(['2027-01-04 6 h', 'carryOver 00:00–06:00']);
});

test('each record is listed once, the headings add up to all of them, and no gap touches one', () => {
  const clocksChange = at('2027-03-28T01:00Z');
  const record = fc
    .tuple(
      fc.noBias(fc.integer({ min: clocksChange - 5 * DAY, max: clocksChange + 5 * DAY })),
      fc.oneof(...[HOUR, 4 * DAY].map((max) => fc.noBias(fc.integer({ min: 3 * MINUTE, max })))),
    )
    .map(([start, ms]) => aRecord(work, toIso(start), toIso(start + ms)));
  const zone = fc.constantFrom('Europe/Berlin', 'Asia/Beirut', 'Pacific/Chatham');
  fc.assert(
    fc.property(fc.array(record), zone, (rows, zone) => {
      const lines = linesOf(rows, { zone });
      const of = (kind) => lines.filter((line) => line.kind === kind);
      expect(
        of('record')
          .map((line) => line.record.id)
          .sort(),
      ).toEqual(rows.map(({ id }) => id).sort());
      expect(sum(of('heading').map(({ totalMs }) => totalMs))).toBe(
        sum(rows.map(actualSpan).map(lengthOf)),
      );
      for (const gap of of('gap'))
        expect(rows.filter((row) => overlapOf(actualSpan(row), gap) > 0)).toEqual([]);
    }),
  );
});

test.each([
  ['08:30', '10:00', 0],
  ['09:00', '10:12', 12],
  ['09:20', '10:05', 5],
])('planned for 09:00–10:00, a record of %s–%s is %d minutes over', (start, end, minutes) => {
  const plan = { plannedStart: iso('09:00'), plannedEnd: iso('10:00') };
  expect(overrunMs(aRecord(work, start, end, plan))).toBe(minutes * MINUTE);
});
