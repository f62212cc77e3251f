import { MINUTE } from '@/core/time';
import { comingItems, intrusionOf } from '@/domain/plan/restOfDay';
import { shiftToOffer } from '@/domain/plan/shift';
import { aCategory, aPlanItem, aRecord, at, iso } from '@test/rows';
import { testDevice } from '@test/testDevice';
import { copyWeekBefore, movePlanItem } from '../actions/planActions';
import { acceptShift } from '../actions/shiftActions';

const work = aCategory('Work', 1);
const study = aCategory('Study', 2);
const STARTS = ['08:00', '11:00', '15:00', '2027-01-08T09:00Z'];
const items = STARTS.map((start) => aPlanItem(study, start, 60));
const [, lecture, seminar] = items;
const plan = [work, study, ...items];
const dataWith = async (...rows) => (await testDevice({ rows: [...plan, ...rows] })).data();

test('an item is coming until it is begun or has ended, and tomorrow’s is not', async () => {
  const data = await dataWith();
  expect(comingItems(data, at('11:59:59'), 'UTC')).toEqual([lecture, seminar]);
  expect(comingItems(data, at('12:00:00'), 'UTC')).toEqual([seminar]);
  const started = await dataWith(
    aRecord(study, '10:45', '10:50', { sourcePlanItemId: lecture.id }),
  );
  expect(comingItems(started, at('10:55'), 'UTC')).toEqual([seminar]);
});

test.each([
  ['Work that ends as the item starts', work, '10:00', '11:00:59', null],
  ['Work until 11:20', work, '10:00', '11:20', { item: lecture, ms: 20 * MINUTE }],
  ['Work that starts with the item', work, '11:00', '11:30', { item: lecture, ms: 30 * MINUTE }],
  ['Study as Study falls due', study, '10:50', '12:00', null],
  [
    'Study as Study falls due, on into the next',
    study,
    '10:50',
    '15:05',
    { item: seminar, ms: 5 * MINUTE },
  ],
])('what %s runs into', async (_, category, start, end, intrusion) => {
  expect(
    intrusionOf(
      await dataWith(),
      { categoryId: category.id, start: at(start), end: at(end) },
      at(start),
    ),
  ).toEqual(intrusion);
});

test('a shift moves the item that was run into and the rest of today, and Undo moves them back', async () => {
  const { app, data } = await testDevice({
    rows: [...plan, aRecord(work, '10:00', '11:20:30')],
    time: '11:20:40',
  });
  const starts = () => data().plan.all.map(({ start }) => start);
  const undo = acceptShift(app, shiftToOffer(data(), at('11:20:40'), 'UTC'));
  expect(starts()).toEqual(['08:00', '11:20', '15:20', STARTS[3]].map(iso));
  undo();
  expect(starts()).toEqual(STARTS.map(iso));
});

test.each([
  ['if an item would leave today', aRecord(work, '10:00', '21:00'), '21:00'],
  ['long after the Stop', aRecord(work, '10:00', '11:20'), '12:00'],
  ['for a session added by hand', aRecord(work, '10:00', '11:20', { unplanned: true }), '11:20'],
  ['for yesterday’s item', aRecord(work, '14:00', '2027-01-08T08:00Z'), '2027-01-08T08:00Z'],
])('no shift is offered %s', async (_, record, time) => {
  expect(shiftToOffer(await dataWith(record), at(time), 'UTC')).toBeNull();
});

test('late in the evening, an item just after midnight is coming', async () => {
  const nightShift = aPlanItem(work, '2027-01-08T00:00Z', 480);
  expect(comingItems(await dataWith(nightShift), at('23:30'), 'UTC')).toEqual([nightShift]);
});

test('a copy of the week keeps the timetable from before a shift, but follows a move by hand', async () => {
  const { app, data } = await testDevice({
    rows: [work, study, lecture, seminar, aRecord(work, '10:00', '11:37')],
    time: '11:37',
  });
  acceptShift(app, shiftToOffer(data(), at('11:37'), 'UTC'));
  movePlanItem(app, seminar.id, at('16:00'));
  copyWeekBefore(app, '2027-01-11');
  expect(
    data()
      .plan.all.slice(2)
      .map(({ start }) => start),
  ).toEqual(['2027-01-14T11:00Z', '2027-01-14T16:00Z'].map(iso));
});

test('copying again after a shift adds nothing', async () => {
  const lastWeek = aPlanItem(study, '2026-12-31T11:00Z', 60);
  const { app, data } = await testDevice({
    rows: [work, study, lastWeek, lecture, aRecord(work, '10:00', '11:20')],
    time: '11:20',
  });
  acceptShift(app, shiftToOffer(data(), at('11:20'), 'UTC'));
  expect(copyWeekBefore(app, '2027-01-04').count).toBe(0);
});
