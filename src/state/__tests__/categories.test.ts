import { aCategory, aPlanItem, aRecord, aRunningSession } from '@test/rows';
import { testDevice } from '@test/testDevice';
import {
  activateCategory,
  archiveCategory,
  bringBackCategory,
  deleteCategory,
  mergeCategory,
  saveCategory,
} from '../actions/categoryActions';

const work = aCategory('Work', 1);

async function setUp(rows = [work]) {
  const { app, data } = await testDevice({ rows });
  return {
    app,
    data,
    rings: () =>
      Object.fromEntries(
        Object.values(data().categories.active).map(({ slot, name }) => [slot, name]),
      ),
    named: (name) => data().categories.all.find((category) => category.name === name),
  };
}

test('the first category in a slot takes its ring, and a second waits to be chosen', async () => {
  const { app, rings, named } = await setUp();
  saveCategory(app, { name: 'Study', slot: 2 });
  saveCategory(app, { name: 'Email', slot: 1 });
  expect(rings()).toEqual({ 1: 'Work', 2: 'Study' });
  activateCategory(app, named('Email'));
  expect(rings()).toEqual({ 1: 'Email', 2: 'Study' });
});

test('a category that moves takes an empty ring, and not an occupied one', async () => {
  const { app, rings, named } = await setUp([work, aCategory('Study', 2)]);
  saveCategory(app, { name: 'Work', slot: 4 }, named('Work'));
  expect(rings()).toEqual({ 2: 'Study', 4: 'Work' });
  saveCategory(app, { name: 'Work', slot: 2 }, named('Work'));
  expect(rings()).toEqual({ 2: 'Study' });
});

test('archiving greys the ring and leaves a running session; Undo and bringing back restore it', async () => {
  const { app, data, rings, named } = await setUp([work, aRunningSession(work, '09:00', '11:00')]);
  const undo = archiveCategory(app, work);
  expect(rings()).toEqual({});
  expect(data().sessions.running.categoryId).toBe(work.id);
  undo();
  expect(rings()).toEqual({ 1: 'Work' });

  archiveCategory(app, named('Work'));
  bringBackCategory(app, named('Work'));
  expect(rings()).toEqual({ 1: 'Work' });
});

test('of two active in a slot the newer has the ring, and archiving it does not promote the other', async () => {
  const newer = aCategory('Email', 1, { updatedAt: '2027-01-02T00:00:00.000Z' });
  const { app, rings } = await setUp([work, newer]);
  expect(rings()).toEqual({ 1: 'Email' });
  const undo = archiveCategory(app, newer);
  expect(rings()).toEqual({});
  undo();
  expect(rings()).toEqual({ 1: 'Email' });
});

test.each([
  ['  Deep \t work\n', { ok: true, value: { name: 'Deep work' } }],
  ['😀'.repeat(30), { ok: true }],
  ['😀'.repeat(31), { problem: 'tooLong' }],
  [' \u200B\u00A0', { problem: 'empty' }],
  ['\u3164', { problem: 'empty' }],
  ['\u202E', { problem: 'empty' }],
  ['\0', { problem: 'empty' }],
  ['\u2800 \u00AD\uFE0F\u{E0020}', { problem: 'empty' }],
  ['\u202EPiano\0', { ok: true, value: { name: 'Piano' } }],
  ['👩🏽‍💻', { ok: true, value: { name: '👩🏽‍💻' } }],
  ['Work\u3164', { problem: 'taken' }],
  [' wORK ', { problem: 'taken' }],
  ['Ｗｏｒｋ\u3000', { problem: 'taken' }],
  ['ＴＯＥＩＣ', { ok: true, value: { name: 'ＴＯＥＩＣ' } }],
  ['Cafe\u0301', { problem: 'takenByArchived' }],
])('the name %j', async (name, outcome) => {
  const { app } = await setUp([work, aCategory('Café', 2, { archived: true })]);
  expect(saveCategory(app, { name, slot: 3 })).toMatchObject(outcome);
});

test('a category that is merged into one of its own colour hands over its ring, until Undo', async () => {
  const email = aCategory('Email', 1, { isActiveInSlot: false });
  const { app, rings, named } = await setUp([work, email]);
  const undo = mergeCategory(app, work, email);
  mergeCategory(app, work, email);
  expect([rings(), named('Work')]).toEqual([{ 1: 'Email' }, undefined]);
  undo();
  expect([rings(), named('Email').isActiveInSlot]).toEqual([{ 1: 'Work' }, false]);
});

test('an unused category can be deleted, and Undo puts it back on its ring', async () => {
  const { app, data, rings } = await setUp();
  const undo = deleteCategory(app, work);
  expect(data().categories.all).toEqual([]);
  undo();
  expect(rings()).toEqual({ 1: 'Work' });
});

const former = aCategory('Job', 2, { mergedInto: work.id });

test.each([
  ['a record', aRecord(work, '2019-05-01T08:00Z', '2019-05-01T09:00Z')],
  ['a plan item', aPlanItem(work, '15:00', 60)],
  ['a running timer', aRunningSession(work, '09:30', '10:30')],
  ['a merged category’s record', aRecord(former, '08:00', '09:00')],
])('a category with %s is not deleted', async (_, row) => {
  const { app, rings } = await setUp([work, former, row]);
  expect([deleteCategory(app, work), rings()]).toEqual([null, { 1: 'Work' }]);
});
