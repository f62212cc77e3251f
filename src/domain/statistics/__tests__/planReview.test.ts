import fc from 'fast-check';
import { spanOfDays } from '@/core/calendar';
import { HOUR, MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aCategory, aPlanItem, aRecord, aRunningSession, at, nextId } from '@test/rows';
import { reviewOfPlan } from '../planReview';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const week = spanOfDays('2027-01-04', 7, 'UTC');
const review = (rows, now = '20:00', span = week) =>
  reviewOfPlan(dataOf(work, study, ...rows), span, at(now));
const nine = aPlanItem(work, '09:00', 60);
const NONE = { kept: 0, late: 0, skipped: 0 };

test('a day of one kept, one late, one skipped and one coming item, and an errand', () => {
  expect(
    review([
      nine,
      aRecord(work, '09:05', '10:20'),
      aPlanItem(study, '11:00', 90),
      aRecord(study, '11:40', '12:30'),
      aPlanItem(work, '14:00', 60),
      aRecord(study, '14:00', '14:45'),
      aPlanItem(study, '21:00', 30),
    ]),
  ).toEqual({ kept: 1, late: 1, skipped: 1, scheduledMs: 4 * HOUR, outsideMs: (15 + 45) * MINUTE });
});

test.each([
  ['08:00', 'kept'],
  ['09:15:00', 'kept'],
  ['09:15:01', 'late'],
  ['10:00', 'skipped'],
])('an item for 09:00–10:00 whose category starts at %s is %s', (start, outcome) => {
  expect(review([nine, aRecord(work, start, '11:00')])).toMatchObject({ ...NONE, [outcome]: 1 });
});

test('an item is not judged until it has ended', () => {
  expect(review([nine], '09:59')).toMatchObject(NONE);
  expect(review([nine], '10:00')).toMatchObject({ skipped: 1 });
});

test('a session whose item is gone is matched by category and overlap', () => {
  const session = aRecord(work, '09:00', '10:00', { sourcePlanItemId: nextId() });
  expect(review([nine, session])).toMatchObject({ kept: 1, outsideMs: 0 });
});

test('one session does the item that it begins late and the one that it then covers', () => {
  const rows = [nine, aPlanItem(work, '10:00', 60), aRecord(work, '09:40', '11:00')];
  expect(review(rows)).toMatchObject({ kept: 1, late: 1, skipped: 0, outsideMs: 0 });
});

test('time beyond the length of the item is outside the plan', () => {
  const rows = [aPlanItem(work, '09:00', 30), aRecord(work, '09:29', '17:00')];
  expect(review(rows)).toMatchObject({ late: 1, outsideMs: 7 * HOUR + MINUTE });
});

test('two sessions that do one item share its length', () => {
  const rows = [nine, aRecord(work, '09:00', '09:40'), aRecord(work, '09:45', '10:45')];
  expect(review(rows)).toMatchObject({ ...NONE, kept: 1, outsideMs: 40 * MINUTE });
});

test('an item taken up again after a break is kept once, and all of it is within the plan', () => {
  const rows = [nine, aRecord(work, '09:00', '09:20'), aRecord(work, '09:30', '10:00')];
  expect(review(rows)).toMatchObject({ ...NONE, kept: 1, outsideMs: 0 });
});

test('a running session keeps its item, and is never time outside the plan', () => {
  expect(review([nine, aRunningSession(work, '09:02', '10:02')], '10:30')).toMatchObject({
    ...NONE,
    kept: 1,
  });
  expect(review([nine, aRunningSession(study, '09:02', '10:02')], '10:30')).toMatchObject({
    skipped: 1,
    outsideMs: 0,
  });
});

test('merged categories match each other', () => {
  const twin = aCategory('Work', 1, { mergedInto: work.id });
  expect(review([twin, nine, aRecord(twin, '09:00', '10:00')])).toMatchObject({ kept: 1 });
});

test('an item across Sunday midnight counts in the week it starts, and its time in both', () => {
  const rows = [
    aPlanItem(work, '2027-01-10T22:00Z', 240),
    aRecord(work, '2027-01-11T00:30Z', '2027-01-11T02:00Z'),
  ];
  const times = { scheduledMs: 2 * HOUR, outsideMs: 0 };
  expect(review(rows, '2027-01-12T09:00Z')).toEqual({ ...NONE, late: 1, ...times });
  expect(review(rows, '2027-01-12T09:00Z', spanOfDays('2027-01-11', 7, 'UTC'))).toEqual({
    ...NONE,
    ...times,
  });
});

test('every past item has one outcome, and the two parts of a week add up to it', () => {
  const stretches = fc.array(
    fc.tuple(
      fc.constantFrom(work, study),
      fc.nat(600).map((minute) => at('00:00') + minute * MINUTE),
      fc.integer({ min: 5, max: 300 }),
    ),
  );
  fc.assert(
    fc.property(stretches, stretches, (planned, lived) => {
      const rows = [
        ...planned.map(([category, start, minutes]) => aPlanItem(category, toIso(start), minutes)),
        ...lived.map(([category, start, minutes]) =>
          aRecord(category, toIso(start), toIso(start + minutes * MINUTE)),
        ),
      ];
      const whole = review(rows);
      expect(whole.kept + whole.late + whole.skipped).toBe(planned.length);
      const before = review(rows, '20:00', { start: week.start, end: at('06:00') });
      const after = review(rows, '20:00', { start: at('06:00'), end: week.end });
      for (const figure of Object.keys(whole))
        expect(before[figure] + after[figure]).toBe(whole[figure]);
    }),
  );
});
