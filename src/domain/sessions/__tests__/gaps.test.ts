import fc from 'fast-check';
import { spanOfDays } from '@/core/calendar';
import { DAY, HOUR, lengthOf, overlapOf, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, aRunningSession, at } from '@test/rows';
import { SHORTEST_RECORD_MS } from '../../limits';
import { gapsDuring, suggestionIn } from '../gaps';
import { actualSpan } from '../session';

const work = aCategory('Work', 1);
const today = spanOfDays('2027-01-07', 1, 'UTC');
const span = (start, end) => ({ start: at(start), end: at(end) });
const gapsAt = (now, ...rows) => gapsDuring(dataOf(...rows).sessions, today, now);

test('gaps run between the records up to this minute, without those too short for a record', () => {
  const rows = [
    aRecord(work, '2027-01-06T23:00Z', '01:00'),
    aRecord(work, '08:00', '09:00'),
    aRecord(work, '09:02', '10:00:40'),
  ];
  expect(gapsAt(at('12:00:30'), ...rows)).toEqual([
    span('01:00', '08:00'),
    span('10:00:40', '12:00'),
  ]);
});

test('neither the running session’s time nor a coming day is a gap', () => {
  expect(gapsAt(at('12:00'), aRunningSession(work, '09:00', '10:00'))).toEqual([
    span('00:00', '09:00'),
  ]);
  expect(gapsAt(today.start - HOUR)).toEqual([]);
});

test.each([
  ['all of a short gap', span('10:00:40', '11:45'), '11:00', span('10:00:40', '11:45')],
  ['the hour around the tap', span('00:00', '20:00'), '14:34', span('14:00', '15:00')],
  ['the first hour', span('10:07', '20:00'), '10:10', span('10:07', '11:07')],
  ['the last hour', span('10:07', '19:52'), '19:50', span('18:52', '19:52')],
])('the suggestion is %s', (_, gap, tapped, suggestion) => {
  expect(suggestionIn(gap, at(tapped))).toEqual(suggestion);
});

test('a suggestion is always past, long enough and clear of every record, even of overlapping ones', () => {
  const instant = fc.noBias(fc.integer({ min: today.start - HOUR, max: today.start + DAY }));
  const record = fc
    .tuple(instant, fc.integer({ min: SHORTEST_RECORD_MS, max: 6 * HOUR }))
    .map(([start, ms]) => aRecord(work, toIso(start), toIso(start + ms)));
  fc.assert(
    fc.property(fc.array(record), instant, instant, (rows, now, tapped) => {
      for (const gap of gapsAt(now, ...rows)) {
        const suggestion = suggestionIn(gap, tapped);
        expect(suggestion.end).toBeLessThanOrEqual(now);
        expect(lengthOf(suggestion)).toBeGreaterThanOrEqual(SHORTEST_RECORD_MS);
        expect(rows.filter((row) => overlapOf(actualSpan(row), suggestion) > 0)).toEqual([]);
      }
    }),
  );
});
