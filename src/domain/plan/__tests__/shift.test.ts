import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, aRunningSession, at } from '@test/rows';
import { shiftedItems, shiftToOffer } from '../shift';

const [work, study, rest] = [aCategory('Work', 1), aCategory('Study', 2), aCategory('Rest', 3)];
const plan = [aPlanItem(study, '10:00', 60), aPlanItem(rest, '11:00', 30)];

/** The new starts, if a move is on offer. */
function offeredAt(time, rows, answeredId?) {
  const data = dataOf(work, study, rest, ...rows);
  const shift = shiftToOffer(data, at(time), 'UTC', answeredId);
  return (
    shift && shiftedItems(data, shift, at(time), 'UTC').map(({ start }) => start.slice(11, 16))
  );
}

// prettier-ignore
test.each([
  ['a start within the 15 minutes', '10:15', [aRunningSession(study, '10:15', '11:15')], null],
  ['a late start', '10:25', [aRunningSession(study, '10:25', '11:25')], ['11:25']],
  ['a late start over 30 minutes ago', '10:56', [aRunningSession(study, '10:25', '11:25')], null],
  ['a late drag that ends on time', '10:25', [aRunningSession(study, '10:25', '11:00')], null],
  ['going on after a break', '10:25', [aRecord(study, '10:00', '10:20'), aRunningSession(study, '10:25', '11:25')], null],
  ['a late drag that ends 4 minutes over', '10:25', [aRunningSession(study, '10:25', '11:04')], null],
  ['an overrun of 4 minutes', '10:10', [aRecord(work, '09:00', '10:04')], null],
  ['the same, then starting the item', '10:10', [aRecord(work, '09:00', '10:04'), aRunningSession(study, '10:10', '11:10')], null],
  ['the same, then an errand', '10:25', [aRecord(work, '09:00', '10:04'), aRecord(work, '10:04', '10:25')], ['10:25', '11:25']],
  ['going on after a long break', '10:50', [aRecord(study, '10:00', '10:10'), aRunningSession(study, '10:50', '11:50')], null],
  ['an overrun of 5 minutes', '10:05', [aRecord(work, '09:00', '10:05')], ['10:05', '11:05']],
  ['an overrun, then a short errand', '10:35', [aRecord(work, '09:00', '10:23'), aRecord(rest, '10:23', '10:35')], ['10:35', '11:35']],
  ['an overrun, then starting the last item', '10:50', [aRecord(work, '09:00', '10:50'), aRunningSession(rest, '10:50', '11:20')], ['11:20']],
  ['an overrun, then finishing the next item', '11:10', [aRecord(work, '09:00', '10:50'), aRecord(rest, '10:50', '11:10')], null],
])('with Study at 10:00 and Rest at 11:00, the move after %s', (_, time, sessions, starts) => {
  expect(offeredAt(time, [...plan, ...sessions])).toEqual(starts);
});

test('after one move is declined, the next overrun still offers its own', () => {
  const first = aRecord(work, '09:00', '10:50');
  const rows = [...plan, first];
  expect(offeredAt('10:50', rows, first.id)).toBeNull();
  expect(offeredAt('11:05', [...rows, aRecord(work, '10:50', '11:05')], first.id)).toEqual([
    '11:05',
  ]);
});

test('a move that was declined after an overrun is not offered again as the item is begun', () => {
  const overrun = aRecord(work, '09:00', '10:20');
  const rows = [...plan, overrun, aRunningSession(study, '10:30', '11:30')];
  for (const time of ['10:30', '10:55']) {
    expect(offeredAt(time, rows)).toEqual(['11:30']);
    expect(offeredAt(time, rows, overrun.id)).toBeNull();
  }
});

test('last night’s item, begun after midnight, does not move the whole new day', () => {
  const night = [
    aPlanItem(rest, '2027-01-06T23:30Z', 480),
    aRunningSession(rest, '00:10', '08:10'),
  ];
  expect(offeredAt('00:10', [...plan, ...night])).toBeNull();
});

test('an item that would pass midnight stays, and the rest of the day still moves', () => {
  const bed = aPlanItem(rest, '23:30', 480);
  const late = aRunningSession(study, '10:40', '11:40');
  expect(offeredAt('10:40', [...plan, bed, late])).toEqual(['11:40']);
  expect(offeredAt('10:40', [plan[0], aPlanItem(study, '23:00', 20), bed, late])).toBeNull();
});

test('an untimed lunch inside a working day moves nothing, and hides no real overrun', () => {
  const day = [
    aPlanItem(work, '09:00', 480),
    aPlanItem(rest, '12:00', 30),
    aPlanItem(study, '17:15', 60),
  ];
  expect(offeredAt('17:00', [...day, aRecord(work, '09:00', '17:00')])).toBeNull();
  expect(offeredAt('17:35', [...day, aRecord(work, '09:00', '17:35')])).toEqual(['17:35']);
});
