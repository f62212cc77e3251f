import { draftOf } from '@/domain/plan/planItem';
import { aCategory, aPlanItem, aSettingsRow, at, iso } from '@test/rows';
import { testDevice } from '@test/testDevice';
import { copyWeekBefore, deletePlanItem, movePlanItem, savePlanItem } from '../planActions';

const study = aCategory('Study', 2);
const lecture = aPlanItem(study, '09:00', 90);
const rows = [study, lecture];
const startsOn = (device) => device.data().plan.all.map(({ start }) => start);

test('a timetable that is repeated and copied is there after a relaunch', async () => {
  const device = await testDevice({ rows: [study] });
  savePlanItem(device.app, draftOf(lecture), { weekdays: [0] });
  copyWeekBefore(device.app, '2027-01-11');
  await device.app.disk.saved();

  expect(startsOn(await device.relaunch())).toEqual(
    ['04', '07', '11', '14'].map((date) => iso(`2027-01-${date}T09:00Z`)),
  );
});

test('with weeks from Sunday, a repeat takes the Sunday before, and weekStart stays a Monday', async () => {
  const device = await testDevice({ rows: [study, aSettingsRow({ firstWeekday: 'sunday' })] });
  savePlanItem(device.app, draftOf(lecture), { weekdays: [6] });
  expect(device.data().plan.all).toMatchObject([
    { start: iso('2027-01-03T09:00Z'), weekStart: '2026-12-28' },
    { start: iso('2027-01-07T09:00Z'), weekStart: '2027-01-04' },
  ]);
});

test('one undo takes back an edit and its repeats', async () => {
  const device = await testDevice({ rows });
  const later = { ...draftOf(lecture), start: at('11:00') };
  const { count, undo } = savePlanItem(device.app, later, { id: lecture.id, weekdays: [0, 1] });
  expect([count, startsOn(device).length]).toEqual([2, 3]);

  undo();
  expect(device.data().plan.all).toMatchObject([{ id: lecture.id, start: lecture.start }]);
});

test('repeating on the same days again adds nothing', async () => {
  const { app } = await testDevice({ rows });
  const repeat = (weekdays) => savePlanItem(app, draftOf(lecture), { id: lecture.id, weekdays });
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
