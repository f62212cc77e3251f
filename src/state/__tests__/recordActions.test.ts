import { wallTimeOf } from '@/core/calendar';
import { lengthOf, MINUTE } from '@/core/time';
import { rowSchema } from '@/domain/rowSchema';
import { actualSpan } from '@/domain/sessions/session';
import { editProblemText } from '@/i18n/editProblemText';
import { aCategory, aRecord, aRunningSession, at, iso } from '@test/rows';
import { testDevice } from '@test/testDevice';
import { addRecord, correctSession, deleteRecord, editRecord } from '../actions/recordActions';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);

/** What a picker gives for a clock time, on 7 January unless a day is named. */
const picked = (time: string, day = '2027-01-07') => wallTimeOf(at(`${day}T${time}Z`), 'UTC');

/** Runs an action on the first session, and gives what was stored or the message at a field. */
async function attempt(action, sessions, changes, options = {}) {
  const { app, data, clock } = await testDevice({
    rows: [work, study, ...sessions],
    time: '12:00',
    ...options,
  });
  const outcome = action(app, sessions[0], changes);
  const stored = app.archive.get(sessions[0]);
  if (outcome.ok) return rowSchema.parse(stored);
  expect(stored).toEqual(sessions[0]);
  const { problem } = outcome;
  return `${problem.field}: ${editProblemText(problem, data().categories, clock.local())}`;
}

const minutesOf = (record) => lengthOf(actualSpan(record)) / MINUTE;

describe('editing a record', () => {
  const day = [
    aRecord(work, '10:30', '11:00'),
    aRecord(work, '08:00', '08:30'),
    aRecord(study, '09:00', '10:00:40'),
    aRunningSession(study, '11:30:20', '12:30'),
  ];

  test.each([
    [{ finish: picked('10:30') }, 'finish: The finish must be after the start.'],
    [
      { start: picked('14:00'), finish: picked('13:00') },
      'finish: The finish must be after the start.',
    ],
    [
      { start: picked('12:00'), finish: picked('12:01') },
      'finish: The finish can’t be in the future.',
    ],
    [
      { start: picked('09:10'), finish: picked('09:12') },
      'finish: Records must be at least 3 minutes.',
    ],
    [{ start: picked('10:58') }, 'start: Records must be at least 3 minutes.'],
    [{ start: picked('09:30') }, 'start: Overlaps 09:00–10:00 Study'],
    [{ start: picked('07:00') }, 'start: Overlaps 08:00–08:30 Work'],
    [{ finish: picked('11:31') }, 'finish: Overlaps 11:30–12:00 Study'],
    [{ start: picked('10:30', '1027-01-07') }, 'start: Choose a date from the year 2000 on.'],
    [{ note: '🎓'.repeat(201) }, 'note: Keep the note to 200 characters.'],
  ])('refusal %# names the first broken rule, at its field', async (changes, message) => {
    expect(await attempt(editRecord, day, changes)).toBe(message);
  });

  test.each([
    ['exactly three minutes', { start: picked('10:57') }, { actualStart: iso('10:57') }],
    [
      'a start in the minute that a record ends',
      { start: picked('10:00') },
      { actualStart: iso('10:00:40') },
    ],
    [
      'a finish in the minute that the timer began',
      { finish: picked('11:30') },
      { actualEnd: iso('11:30') },
    ],
    ['a note of 200 emoji', { note: ` ${'🎓'.repeat(200)}\n` }, { note: '🎓'.repeat(200) }],
  ])('%s is saved', async (_, changes, fields) => {
    expect(await attempt(editRecord, day, changes)).toMatchObject(fields);
  });

  test('a blank note removes the note', async () => {
    const noted = [{ ...day[0], note: 'Budget' }];
    expect(await attempt(editRecord, noted, { note: ' ' })).toMatchObject({ note: null });
  });

  test.each([
    [{ start: picked('09:00'), finish: picked('09:45') }, '09:00:17', '09:45:17'],
    [{ finish: picked('09:03') }, '09:00:17', '09:03:17'],
    [{ start: picked('09:27') }, '09:27:52', '09:30:52'],
    [{ start: picked('09:10'), finish: picked('09:20') }, '09:10', '09:20'],
    [{ start: picked('08:30'), finish: picked('09:20') }, '08:30:40', '09:20:40'],
    [{ finish: picked('10:00') }, '09:00:17', '10:00:05'],
  ])(
    'an untouched time stays, and a changed one takes the other’s seconds where they fit: %#',
    async (changes, start, end) => {
      const records = [
        aRecord(work, '09:00:17', '09:30:52'),
        aRecord(study, '08:00', '08:30:40'),
        aRecord(study, '10:00:05', '10:30'),
      ];
      expect(await attempt(editRecord, records, changes)).toMatchObject({
        actualStart: iso(start),
        actualEnd: iso(end),
      });
    },
  );

  test('a finish in this very minute is not put in the future by the start’s seconds', async () => {
    const records = [aRecord(work, '11:00:50', '11:30')];
    expect(
      await attempt(editRecord, records, { finish: picked('12:00') }, { time: '12:00:10' }),
    ).toMatchObject({ actualEnd: iso('12:00:10') });
  });

  test('a note or category saves even on a record that overlaps and lies in the future', async () => {
    const merged = [aRecord(work, '13:00', '14:00'), aRecord(study, '13:30', '14:30')];
    const changes = { note: 'Budget', categoryId: study.id };
    expect(await attempt(editRecord, merged, changes)).toMatchObject(changes);
  });
});

describe('as the clocks change', () => {
  const newYork = { zone: 'America/New_York', time: '2027-11-08T00:00Z' };

  test.each([
    ['05:20', '05:50', '03:00', 160],
    ['06:20', '06:50', '03:00', 100],
    ['05:20', '05:50', '01:40', 20],
    ['05:20', '06:50', '01:40', 80],
    ['05:20', '05:25', '01:10', 50],
  ])(
    '%sZ–%sZ in New York, set to finish at %s, lasts %d minutes',
    async (start, end, finish, minutes) => {
      const record = aRecord(work, `2027-11-07T${start}Z`, `2027-11-07T${end}Z`);
      const saved = await attempt(
        editRecord,
        [record],
        { finish: picked(finish, '2027-11-07') },
        newYork,
      );
      expect(saved).toMatchObject({ actualStart: record.actualStart });
      expect(minutesOf(saved)).toBe(minutes);
    },
  );

  test('the repeated hour does not pad a record that is too short', async () => {
    const record = aRecord(work, '2027-11-07T05:20Z', '2027-11-07T05:40Z');
    expect(
      await attempt(editRecord, [record], { finish: picked('01:21', '2027-11-07') }, newYork),
    ).toBe('finish: Records must be at least 3 minutes.');
  });

  test('a time that London skips is refused, with the reason', async () => {
    const record = aRecord(work, '2027-03-28T03:00Z', '2027-03-28T04:00Z');
    const london = { zone: 'Europe/London', time: '2027-03-29T00:00Z' };
    expect(
      await attempt(editRecord, [record], { start: picked('01:30', '2027-03-28') }, london),
    ).toBe('start: 01:30 does not exist on 28 March: the clocks go forward.');
  });
});

describe('correcting a running session', () => {
  const sessions = [aRunningSession(work, '11:30', '12:30'), aRecord(study, '10:00', '11:00:30')];

  test.each([
    ['12:01', 'start: The start can’t be in the future.'],
    ['09:00', 'start: Overlaps 10:00–11:00 Study'],
  ])('a start of %s is refused', async (time, message) => {
    expect(await attempt(correctSession, sessions, { start: picked(time) })).toBe(message);
  });

  test.each([
    ['11:00', '11:00:30'],
    ['12:00', '12:00'],
  ])('a start of %s is saved as %s, and the plan stays', async (time, saved) => {
    expect(await attempt(correctSession, sessions, { start: picked(time) })).toMatchObject({
      state: 'running',
      actualStart: iso(saved),
      plannedStart: iso('11:30'),
      plannedEnd: iso('12:30'),
    });
  });

  test.each([
    ['09:00', '09:30', [20]],
    ['09:19', '09:00', []],
  ])(
    'another device’s timer from %s stays ended when the start moves to %s',
    async (other, time, lengths) => {
      const mine = aRunningSession(study, '09:20', '11:00');
      const { app, data } = await testDevice({
        rows: [aRunningSession(work, other, '11:00'), mine],
      });
      correctSession(app, mine, { start: picked(time) });
      expect(data().sessions.running).toMatchObject({ id: mine.id, actualStart: iso(time) });
      expect(data().sessions.finished.all.map(minutesOf)).toEqual(lengths);
    },
  );
});

test('an earlier start does not stretch the record of a timer that was left on overnight', async () => {
  const mine = aRunningSession(study, '08:10', '11:00');
  const { app, data } = await testDevice({
    rows: [aRunningSession(work, '2027-01-06T20:00Z', '2027-01-06T20:30Z'), mine],
  });
  correctSession(app, mine, { start: picked('07:50') });
  expect(data().sessions.finished.all.map(minutesOf)).toEqual([30]);
});

test('a past session is added as unplanned, and the same time is not taken twice', async () => {
  const { app, data } = await testDevice();
  const gap = { categoryId: work.id, start: at('08:00:40'), end: at('09:00') };
  addRecord(app, gap, {});
  expect(addRecord(app, gap, {})).toMatchObject({ problem: { code: 'overlap' } });
  expect(data().sessions.finished.all.map((row) => rowSchema.parse(row))).toMatchObject([
    { actualStart: iso('08:00:40'), actualEnd: iso('09:00'), unplanned: true },
  ]);
});

test('a deleted record keeps no content, and Undo writes all of it anew', async () => {
  const record = aRecord(work, '08:00', '09:00', { note: 'Private' });
  const { app } = await testDevice({ rows: [record] });
  const undo = deleteRecord(app, record);
  const stamp = {
    rev: expect.any(String),
    updatedAt: expect.any(String),
    stamps: expect.any(Object),
  };
  expect(app.archive.get(record)).toEqual({
    kind: 'session',
    id: record.id,
    deleted: true,
    ...stamp,
  });
  undo();
  expect(app.archive.get(record)).toEqual({ ...record, ...stamp });
});
