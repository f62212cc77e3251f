import fc from 'fast-check';
import { MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRunningSession, aSettingsRow, at, iso, nextId } from '@test/rows';
import { rowSchema } from '../../rowSchema';
import { discardedSession, endedAt, extendedSession } from '../../sessions/session';
import { newRow, replaces, tombstoneOf } from '../../stamps';
import { mergeRow } from '../mergeRow';
import { isTooShort } from '../sessionEnd';
import { stampChange } from '../stampChange';

const rev = () => nextId().slice(-8);
const work = aCategory('Work', 1);

const stamped = (before, after, time, cause = 'hand') =>
  stampChange(before, after, { cause, now: at(time), rev: rev() });
const edited = (row, time, change) => stamped(row, { ...row, ...change }, time);
const ended = (row, time, cause) => stamped(row, endedAt(row, at(time)), time, cause);
const deleted = (row, time) => stamped(row, tombstoneOf(row), time);
const bothWays = (a, b) => [mergeRow(a, b, rev()), mergeRow(b, a, rev())];
const twice = (value) => [value, value];

const timer = stamped(undefined, aRunningSession(work, '09:00', '10:00'), '09:00');
const record = ended(timer, '09:40', 'stop');

test('ends go by their order, whenever they were made', () => {
  const lowestFirst = [
    timer,
    ended(timer, '13:00', 'app'),
    stamped(timer, discardedSession(timer, at('12:00')), '12:00', 'discard'),
    ended(timer, '11:00', 'stop'),
    record,
    edited(ended(timer, '09:20', 'stop'), '09:21', { actualEnd: iso('09:15') }),
  ];
  lowestFirst.forEach((higher, index) => {
    for (const lower of lowestFirst.slice(0, index))
      expect(bothWays(lower, higher)).toMatchObject(twice({ actualEnd: higher.actualEnd }));
  });
});

test('a Stop under three minutes erases no record made elsewhere', () => {
  expect(bothWays(ended(timer, '09:01', 'stop'), record)).toEqual(twice(record));
});

test('a Stop that was undone stops nothing, and the next one does', () => {
  const runningAgain = stamped(record, timer, '09:41');
  expect(bothWays(record, runningAgain)).toEqual(twice(runningAgain));
  const stoppedAgain = ended(runningAgain, '10:00', 'stop');
  expect(bothWays(record, stoppedAgain)).toEqual(twice(stoppedAgain));
});

test('a start corrected to after a Stop made elsewhere does not undo the record', () => {
  const corrected = edited(timer, '10:00', { actualStart: iso('09:50') });
  expect(bothWays(record, corrected)).toMatchObject(
    twice({ actualStart: iso('09:00'), actualEnd: iso('09:40') }),
  );
});

test('a deletion that is sent again over a stale Stop still loses to a later edit', () => {
  const staleStop = ended(timer, '11:00', 'stop');
  const sentAgain = mergeRow(deleted(record, '09:45'), staleStop, rev());
  expect(sentAgain).toMatchObject({ deleted: true, updatedAt: staleStop.updatedAt });
  const noted = edited(record, '10:00', { note: 'Keep' });
  expect(bothWays(sentAgain, noted)).toMatchObject(twice({ note: 'Keep' }));
});

test('each field that this version does not know is a part, and compares by its content', () => {
  const known = edited(record, '09:50', { place: { room: 'B12' }, mood: 3 });
  expect(edited(known, '09:55', { place: { room: 'B12' } })).toBeNull();
  const [a, b] = [
    edited(known, '10:00', { place: { room: 'C1' } }),
    edited(known, '10:05', { mood: 5 }),
  ];
  expect(bothWays(a, b)).toMatchObject(twice({ place: { room: 'C1' }, mood: 5 }));
});

test.each([
  ['no stamps', { stamps: undefined }],
  ['the stamps of another rev', {}],
])('a row with %s counts as written whole at its updatedAt', (_, stamps) => {
  const own = edited(edited(record, '09:50', { note: 'Early' }), '10:10', { categoryId: nextId() });
  const theirs = { ...record, ...stamps, note: 'Theirs', updatedAt: iso('10:00'), rev: 'other' };
  expect(bothWays(own, theirs)).toMatchObject(
    twice({ note: 'Theirs', categoryId: own.categoryId }),
  );
});

describe('an end that was written without stamps', () => {
  const unstamped = (row, end, written) => ({
    ...endedAt(row, at(end)),
    updatedAt: iso(written),
    rev: 'other',
  });
  const staleStop = unstamped(timer, '11:00', '11:00');

  test.each([
    ['at its finish is a Stop, and the first stands', staleStop, '09:40'],
    ['before its finish was worked out', unstamped(timer, '11:00', '09:00:00.100'), '09:40'],
    ['after its finish was edited by hand', unstamped(record, '09:50', '11:00'), '09:50'],
  ])('%s', (_, theirs, finish) => {
    expect(bothWays(record, theirs)).toMatchObject(twice({ actualEnd: iso(finish) }));
  });

  test('by a stale Stop does not bring a deleted record back', () => {
    expect(bothWays(deleted(record, '09:45'), staleStop)).toMatchObject(twice({ deleted: true }));
  });

  test('stops a timer whose earlier end was undone', () => {
    const runningAgain = stamped(record, timer, '09:41');
    expect(bothWays(runningAgain, unstamped(runningAgain, '10:00', '10:00'))).toMatchObject(
      twice({ state: 'finished' }),
    );
  });
});

test('a copy made again beats its Undo, even where that has lost its stamps', () => {
  const copy = { ...aPlanItem(work, '14:00', 60), ...newRow(nextId()) };
  const first = stamped(undefined, copy, '10:00');
  const undone = stamped(first, tombstoneOf(first), '10:01', 'app');
  const again = stamped(undone, copy, '10:02');
  const bare = { ...undone, stamps: undefined };
  expect([bothWays(bare, first), bothWays(bare, again)]).toEqual([twice(bare), twice(again)]);
});

test('a setting that a row lacks has its default', () => {
  const row = rowSchema.parse(
    JSON.parse(JSON.stringify(aSettingsRow({ appearance: 'dark', remindAtEnd: undefined }))),
  );
  expect(dataOf(row).settings).toMatchObject({ appearance: 'dark', remindAtEnd: true });
});

test('whatever is done to one session, on any clocks, the devices agree and stop pushing', () => {
  const ifRunning = (change) => (row, time) => row.state === 'running' && change(row, time);
  const ACTIONS = [
    ['stop', ifRunning(endedAt)],
    ['app', ifRunning(endedAt)],
    ['discard', ifRunning(discardedSession)],
    ['extend', ifRunning((row) => extendedSession(row))],
    ['hand', (row, time) => ({ ...row, note: toIso(time) })],
    ['hand', (row, time) => ({ ...row, actualStart: toIso(time) })],
    ['hand', (row, time) => row.state === 'finished' && { ...row, actualEnd: toIso(time) }],
    ['hand', (row) => ({ ...row, state: 'running', actualEnd: null })],
    ['hand', tombstoneOf],
  ];
  const anyTime = fc.nat(6).map((count) => at('09:00') + count * 5 * MINUTE);
  const anyStep = fc.tuple(
    fc.nat(3),
    fc.oneof(fc.constantFrom(...ACTIONS), fc.constantFrom('pull', 'push')),
    anyTime,
    anyTime,
  );
  const settles = fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), (steps) => {
    let server = timer;
    const devices = [0, 1, 2, 3].map(() => ({ row: timer, lastSeen: timer }));
    const pull = (device) => (device.row = mergeRow(device.row, server, rev()));
    const push = ({ row }) => replaces(row, server) && (server = rowSchema.parse(row));
    for (const [index, step, now, time] of steps) {
      const device = devices[index];
      if (step === 'pull') pull(device);
      else if (step === 'push') push(device);
      else {
        const [cause, change] = device.row.deleted ? ['hand', () => device.lastSeen] : step;
        const after = change(device.row, time);
        if (!after || isTooShort(after)) continue;
        device.row = stampChange(device.row, after, { cause, now, rev: rev() }) ?? device.row;
      }
      if (!device.row.deleted) device.lastSeen = device.row;
    }
    for (let round = 0; round < 4; round++) devices.forEach((one) => pull(one) && push(one));
    const settled = server;
    devices.forEach(pull);
    expect(devices.map(({ row }) => row)).toEqual(Array(4).fill(settled));
    expect(isTooShort(settled)).toBe(false);
  });
  fc.assert(settles, { numRuns: 1000 });
});
