import { draftOf } from '@/domain/plan/planItem';
import { aCategory, aPlanItem, aRecord, aSettingsRow, at, iso } from '@test/rows';
import { justLaunched, testDevice } from '@test/testDevice';
import {
  copyWeekBefore,
  deletePlanItem,
  movePlanItem,
  repeatPlanItem,
  savePlanItem,
} from '../actions/planActions';

const study = aCategory('Study', 2);
const lecture = aPlanItem(study, '09:00', 90);
const rows = [study, lecture];
const startsOn = (device) => device.data().plan.all.map(({ start }) => start);

test('a timetable that is repeated and copied is there after a relaunch', async () => {
  const device = await testDevice({ rows: [study] });
  repeatPlanItem(device.app, draftOf(lecture), { weekdays: [0] });
  copyWeekBefore(device.app, '2027-01-11');
  await device.app.disk.saved();

  expect(startsOn(await device.relaunch())).toEqual(
    ['04', '07', '11', '14'].map((date) => iso(`2027-01-${date}T09:00Z`)),
  );
});

test('with weeks from Sunday, a repeat takes the Sunday before, and weekStart stays a Monday', async () => {
  const device = await testDevice({ rows: [study, aSettingsRow({ firstWeekday: 'sunday' })] });
  repeatPlanItem(device.app, draftOf(lecture), { weekdays: [6] });
  expect(device.data().plan.all).toMatchObject([
    { start: iso('2027-01-03T09:00Z'), weekStart: '2026-12-28' },
    { start: iso('2027-01-07T09:00Z'), weekStart: '2027-01-04' },
  ]);
});

test('with weeks from Saturday, a weekend is repeated and copied with the Thursday after it', async () => {
  const device = await testDevice({ rows: [study, aSettingsRow({ firstWeekday: 'saturday' })] });
  repeatPlanItem(device.app, draftOf(lecture), { weekdays: [5, 6] });
  copyWeekBefore(device.app, '2027-01-09');
  expect(
    device.data().plan.all.map(({ start, weekStart }) => [start.slice(5, 10), weekStart]),
  ).toEqual([
    ['01-02', '2026-12-28'],
    ['01-03', '2026-12-28'],
    ['01-07', '2027-01-04'],
    ['01-09', '2027-01-04'],
    ['01-10', '2027-01-04'],
    ['01-14', '2027-01-11'],
  ]);
});

test('one undo takes back an edit and its repeats', async () => {
  const device = await testDevice({ rows });
  const later = { ...draftOf(lecture), start: at('11:00') };
  const { count, undo } = repeatPlanItem(device.app, later, { id: lecture.id, weekdays: [0, 1] });
  expect([count, startsOn(device).length]).toEqual([2, 3]);

  undo();
  expect(device.data().plan.all).toMatchObject([{ id: lecture.id, start: lecture.start }]);
});

test('repeating on the same days again adds nothing', async () => {
  const { app } = await testDevice({ rows });
  const repeat = (weekdays) => repeatPlanItem(app, draftOf(lecture), { id: lecture.id, weekdays });
  expect([repeat([0, 1]).count, repeat([0, 1, 4]).count]).toEqual([2, 1]);
});

test('a copy that was undone can be made again', async () => {
  const { app } = await testDevice({ rows });
  copyWeekBefore(app, '2027-01-11').undo();
  expect(copyWeekBefore(app, '2027-01-11').count).toBe(1);
});

test('an item that is deleted meanwhile is not revived by a drop, but its form still saves', async () => {
  const device = await testDevice({ rows });
  deletePlanItem(device.app, lecture.id);
  expect(movePlanItem(device.app, lecture.id, at('12:00'))).toBeUndefined();
  expect(startsOn(device)).toEqual([]);

  savePlanItem(device.app, { ...draftOf(lecture), durationMin: 45 }, { id: lecture.id });
  expect(device.data().plan.all).toMatchObject([{ durationMin: 45 }]);
});

test.each([
  ['changed', (app, copy) => savePlanItem(app, { ...draftOf(copy), durationMin: 45 }, copy)],
  ['moved', (app, copy) => movePlanItem(app, copy.id, at('2027-01-15T15:00Z'))],
])('copying again after a copy was %s adds nothing', async (_, change) => {
  const { app, data } = await testDevice({ rows });
  copyWeekBefore(app, '2027-01-11');
  change(app, data().plan.all[1]);
  expect([copyWeekBefore(app, '2027-01-11').count, data().plan.all.length]).toEqual([0, 2]);
});

test.each([
  ['the length of the first', 0, { durationMin: 45 }, '09:00'],
  ['the length of a repeat', 1, { durationMin: 45 }, '09:00'],
  ['the time of a repeat', 1, { durationMin: 45, start: at('2027-01-13T11:00Z') }, '11:00'],
])('changing %s and ticking its days again leaves one a day', async (_, index, change, time) => {
  const { app, data } = await testDevice({ rows: [study] });
  const weekdays = [0, 2, 4];
  repeatPlanItem(app, { ...draftOf(lecture), start: at('2027-01-11T09:00Z') }, { weekdays });
  const item = data().plan.all[index];
  repeatPlanItem(app, { ...draftOf(item), ...change }, { id: item.id, weekdays });
  expect(data().plan.all).toMatchObject(
    ['11', '13', '15'].map((date) => ({ start: iso(`2027-01-${date}T${time}Z`), durationMin: 45 })),
  );
});

test('an item that an overrun moved to 10:23 repeats at 10:00', async () => {
  const moved = aPlanItem(study, '10:23', 60, { usualStart: iso('10:00'), movedFor: 'overrun' });
  const { app, data } = await testDevice({ rows: [study, moved] });
  repeatPlanItem(app, draftOf(moved), { id: moved.id, weekdays: [4] });
  expect(data().plan.all).toMatchObject([moved, { start: iso('2027-01-08T10:00Z') }]);
  expect(data().plan.all[1]).not.toHaveProperty('movedFor');
});

test('copying last week on a Thursday brings only what is still to come, with its label', async () => {
  const lastWeek = [
    '2026-12-28T11:00Z',
    '2026-12-31T09:00Z',
    '2026-12-31T11:00Z',
    '2027-01-01T09:00Z',
  ];
  const items = lastWeek.map((start) => aPlanItem(study, start, 60, { label: 'Algebra' }));
  const { app, data } = await testDevice({ rows: [study, ...items] });
  copyWeekBefore(app, '2027-01-04');
  expect(data().plan.all.slice(4)).toMatchObject([
    { start: iso('11:00'), label: 'Algebra' },
    { start: iso('2027-01-08T09:00Z'), label: 'Algebra' },
  ]);
});

test('one item is saved while older records are still unread', async () => {
  const old = aRecord(study, '2020-03-02T09:00Z', '2020-03-02T10:00Z');
  const app = await justLaunched((await testDevice({ rows: [...rows, old] })).storage);
  savePlanItem(app, { ...draftOf(lecture), label: 'Algebra' }, lecture);
  expect(app.data.getState().all).toBeUndefined();
  expect(app.archive.get(lecture)).toMatchObject({ label: 'Algebra' });
});
