import fc from 'fast-check';
import { MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, at, iso } from '@test/rows';
import { comingItems } from '../../plan/restOfDay';
import { faceOf, recordsOnFace } from '../face';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);

function faceAt(now, rows, zone = 'UTC') {
  const data = dataOf(work, study, ...rows);
  const [records, items] = [recordsOnFace(data, now, zone), comingItems(data, now, zone)];
  return faceOf({ records, items, categories: data.categories }, now, zone);
}

/** A bearing as the numerals read. */
const reading = (degrees) => toIso((Math.round(degrees * 2 + 720) % 720) * MINUTE).slice(11, 16);
const range = ({ from, degrees }) => `${reading(from)}–${reading(from + degrees)}`;

function read(time, rows, zone?) {
  const { arcs, sinceStop, seam } = faceAt(at(time), rows, zone);
  return [
    ...arcs.map((arc) => `${arc.kind} ${arc.slot} ${range(arc)}`),
    ...(sinceStop ? [`shade ${range(sinceStop)}`] : []),
    ...(seam === null ? [] : [`seam ${reading(seam)}`]),
  ];
}

test('with no records there is no seam or shade, and the plan has the whole turn', () => {
  expect(read('08:00', [])).toEqual([]);
  expect(read('08:00', [aPlanItem(study, '19:30', 60)])).toEqual(['plan 2 07:30–08:00']);
});

test('an afternoon shows 8 hours of records with their overrun, and 4 of plan', () => {
  const rows = [
    aRecord(study, '05:00', '06:00'),
    aRecord(study, '06:10', '07:00'),
    aRecord(work, '09:12', '11:36', { plannedEnd: iso('11:12') }),
    aRecord(study, '13:33', '14:09', { plannedEnd: iso('14:33') }),
    aPlanItem(work, '18:00', 60),
    aPlanItem(study, '20:00', 60),
  ];
  expect(read('14:40', rows)).toEqual([
    'record 2 06:40–07:00',
    'record 1 09:12–11:12',
    'overrun 1 11:12–11:36',
    'record 2 01:33–02:09',
    'plan 1 06:00–06:40',
    'shade 02:09–02:40',
    'seam 06:40',
  ]);
});

test('a morning takes only the past that it needs', () => {
  expect(read('09:00', [aRecord(work, '08:00', '09:00'), aPlanItem(study, '18:00', 60)])).toEqual([
    'record 1 08:00–09:00',
    'plan 2 06:00–07:00',
    'seam 07:40',
  ]);
});

test('a record that was not planned is never overrun, however it is edited', () => {
  const added = aRecord(work, '08:00', '09:00', { plannedEnd: iso('08:30'), unplanned: true });
  expect(read('09:00', [added])).toContain('record 1 08:00–09:00');
});

test('last evening stays through a night shift, and is gone after a night’s sleep', () => {
  const evening = aRecord(work, '2027-01-06T22:00Z', '2027-01-06T23:30Z');
  expect(read('01:00', [evening])).toContain('record 1 10:00–11:30');
  expect(read('05:00', [evening, aRecord(study, '01:00', '04:00')])).toContain(
    'record 1 10:00–11:30',
  );
  expect(read('06:00', [evening])).toEqual([]);
  expect(read('06:30', [evening, aRecord(study, '06:00', '06:30')])).toEqual([
    'record 2 06:00–06:30',
    'seam 05:40',
  ]);
});

test('arcs stand at their clock times on the night that clocks go forward', () => {
  const rows = [
    aRecord(work, '2027-03-28T00:00Z', '2027-03-28T00:30Z'),
    aPlanItem(study, '2027-03-28T02:00Z', 60),
  ];
  expect(read('2027-03-28T01:15Z', rows, 'Europe/Berlin')).toEqual([
    'record 1 01:00–01:30',
    'plan 2 04:00–05:00',
    'shade 01:30–03:15',
    'seam 00:40',
  ]);
});

test('no arc is empty or crosses the seam, on any day', () => {
  const days = fc.constantFrom('2027-01-07T00:00Z', '2027-03-28T00:00Z', '2027-10-31T00:00Z');
  const minute = fc.integer({ min: -600, max: 900 });
  const spans = fc.array(fc.tuple(minute, fc.integer({ min: 5, max: 720 })), { maxLength: 6 });
  fc.assert(
    fc.property(days, minute, spans, spans, (day, nowMin, lived, planned) => {
      const time = (minutes) => toIso(at(day) + minutes * MINUTE);
      const rows = [
        ...lived.map(([start, length]) => aRecord(work, time(start), time(start + length))),
        ...planned.map(([start, length]) => aPlanItem(study, time(start), length)),
      ];
      const { arcs, seam } = faceAt(at(time(nowMin)), rows, 'Europe/Berlin');
      for (const { from, degrees } of arcs) {
        expect(degrees).toBeGreaterThan(0);
        expect(((from - (seam ?? from) + 720) % 360) + degrees).toBeLessThanOrEqual(360);
      }
    }),
    { numRuns: 1000 },
  );
});

test('a record of another category of the colour is told apart from the ring’s own', () => {
  const client = aCategory('Client', 1, { isActiveInSlot: false });
  const rows = [client, aRecord(work, '09:00', '10:00'), aRecord(client, '10:00', '11:00')];
  expect(faceAt(at('12:00'), rows).arcs.map(({ isRingsOwn }) => isRingsOwn)).toEqual([true, false]);
});
