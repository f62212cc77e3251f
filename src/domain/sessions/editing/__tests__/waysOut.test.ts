import fc from 'fast-check';
import { wallTimeOf } from '@/core/calendar';
import { HOUR, lengthOf, MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aRecord, aRunningSession, at, nextId } from '@test/rows';
import { actualSpan } from '../../session';
import { editedRecord } from '../sessionEdits';
import { shortenedNeighbours } from '../split';
import { waysOutOf } from '../waysOut';

const work = aCategory('Work', 1);
const around = (rows, now) => ({ log: dataOf(...rows).sessions, now, zone: 'UTC' });
const picks = (start, end) => ({ start: wallTimeOf(start, 'UTC'), finish: wallTimeOf(end, 'UTC') });
const read = ({ start, end }) => [start, end].map((each) => toIso(each).slice(11, 16)).join('–');

const edited = aRecord(work, '10:30', '11:00');
const day = [
  aRecord(work, '09:00', '10:00'),
  edited,
  aRecord(work, '11:15', '12:00'),
  aRunningSession(work, '13:00', '14:00'),
];

test.each([
  ['09:30–11:00', '10:00–11:00', '09:00–09:30'],
  ['10:30–11:40', '10:30–11:15', '11:40–12:00'],
  ['09:30–11:40', '10:00–11:15', '09:00–09:30 11:40–12:00'],
  ['05:00–11:00', '10:00–11:00', undefined],
  ['09:02–11:00', '10:00–11:00', undefined],
  ['09:20–09:40', undefined, '09:00–09:20 09:40–10:00'],
  ['09:01–09:40', undefined, '09:40–10:00'],
  ['12:30–13:20', '12:30–13:00', undefined],
  ['09:00–10:02', undefined, undefined],
])('10:30–11:00 changed to %s can move to %s, or leave its neighbours %s', (times, moved, left) => {
  const standing = { id: edited.id, ...actualSpan(edited) };
  const ways = waysOutOf(standing, picks(...times.split('–').map(at)), around(day, at('14:00')));
  const parts = ways.shortenNeighbours?.flatMap(({ kept, rest }) => (rest ? [kept, rest] : kept));
  expect([ways.moveEdge && read(ways.moveEdge), parts?.map(read).join(' ')]).toEqual([moved, left]);
});

test('a way out leaves no overlap, no short record and nothing in the future', () => {
  const ms = (min, max) => fc.noBias(fc.integer({ min, max }));
  const steps = fc.array(fc.tuple(fc.nat(HOUR), ms(3 * MINUTE, 2 * HOUR)), {
    minLength: 4,
    maxLength: 4,
  });
  const wayOut = fc.constantFrom('moveEdge', 'shortenNeighbours');
  const taken = new Set();
  fc.assert(
    fc.property(
      steps,
      ms(-HOUR, HOUR),
      ms(-HOUR, HOUR),
      wayOut,
      (steps, byStart, byEnd, wayOut) => {
        let now = at('01:00');
        const rows = steps.map(([gap, length]) =>
          aRecord(work, toIso((now += gap)), toIso((now += length))),
        );
        const { start, end } = actualSpan(rows[2]);
        const times = picks(start + byStart, end + byEnd);
        const outcome = editedRecord(rows[2], { ...times, wayOut }, around(rows, now));
        if (!outcome.ok) return;
        if (!editedRecord(rows[2], times, around(rows, now)).ok) taken.add(wayOut);

        const neighbours = shortenedNeighbours(outcome.value, around(rows, now), nextId);
        if (wayOut === 'moveEdge') expect(neighbours).toEqual([]);
        const byId = new Map([...rows, outcome.value, ...neighbours].map((row) => [row.id, row]));
        const spans = [...byId.values()].map(actualSpan).sort((a, b) => a.start - b.start);
        spans.forEach((span, index) => {
          expect(lengthOf(span)).toBeGreaterThanOrEqual(3 * MINUTE);
          expect(span.end).toBeLessThanOrEqual(spans[index + 1]?.start ?? now);
        });
      },
    ),
  );
  expect(taken.size).toBe(2);
});
