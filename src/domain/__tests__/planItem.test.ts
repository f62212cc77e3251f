import { aCategory, aPlanItem, aRecord, aRunningSession, at, iso, momentAt } from '@test/rows';
import { isDue, isStarted, movedPlanItem, nearestStartable } from '../planItem';
import { changedRecords, NO_RECORDS } from '../records';
import { rowSchema } from '../rows';
import { supersedes } from '../stamps';

const study = aCategory('Study', 2);
const item = aPlanItem(study, '10:00', 5);
const fromItem = { sourcePlanItemId: item.id };
const recordsOf = (...rows) => changedRecords(NO_RECORDS, [], rows);

test.each([
  ['09:44:59', false],
  ['09:45:00', true],
  ['10:15:00', true],
  ['10:15:01', false],
])('at %s, an item at 10:00 being due is %s', (time, expected) => {
  const { plan, sessions } = recordsOf(item);
  expect(isDue(item, at(time))).toBe(expected);
  expect(nearestStartable(plan, sessions, at(time))).toBe(expected ? item : undefined);
});

test.each([
  ['its running session', aRunningSession(study, '10:00', '10:05', fromItem), true],
  ['its record, made as early as can be', aRecord(study, '09:45', '09:48', fromItem), true],
  ['its record, made as late as can be', aRecord(study, '10:15', '10:20', fromItem), true],
  ['a record from the dial', aRecord(study, '10:00', '10:05'), false],
  [
    'a discarded session',
    aRecord(study, '10:00', '10:01', { ...fromItem, state: 'discarded' }),
    false,
  ],
  ['a record from before it was moved', aRecord(study, '07:00', '07:05', fromItem), false],
])('whether an item counts as started, given %s', (_, session, expected) => {
  expect(isStarted(item, recordsOf(session).sessions)).toBe(expected);
});

test('of two due items the closer is offered, and the other once that has started', () => {
  const earlier = aPlanItem(study, '09:50', 30);
  const { plan, sessions } = recordsOf(earlier, item);
  expect(nearestStartable(plan, sessions, at('09:58'))).toBe(item);

  const started = recordsOf(aRunningSession(study, '09:58', '10:03', fromItem)).sessions;
  expect(nearestStartable(plan, started, at('09:58'))).toBe(earlier);
});

test('a move takes its week from the local day, and keeps fields from newer versions', () => {
  const before = { ...item, room: 'B12' };
  const sundayInUtc = '2027-01-10T23:30Z';
  const moved = movedPlanItem(before, at(sundayInUtc), 'Europe/Berlin', momentAt('10:00'));
  expect(moved).toMatchObject({
    id: item.id,
    start: iso(sundayInUtc),
    weekStart: '2027-01-11',
    room: 'B12',
  });
  expect(rowSchema.parse(moved)).toEqual(moved);
  expect(supersedes(moved, before)).toBe(true);
});
