import { draftOf } from '@/domain/plan/planItem';
import { tombstoneOf } from '@/domain/stamps';
import { aCategory, aPlanItem, aRecord, aRunningSession, at, iso } from '@test/rows';
import { testDevice } from '@test/testDevice';
import {
  activateCategory,
  archiveCategory,
  bringBackCategory,
  saveCategory,
} from '../actions/categoryActions';
import { deletePlanItem, movePlanItem, repeatPlanItem, savePlanItem } from '../actions/planActions';
import { correctSession, deleteRecord, editRecord } from '../actions/recordActions';
import { changeSettings } from '../actions/settingsActions';
import { storeRows } from '../commit';
import { mergeRows } from '../mergeRows';
import { offerUndo, toastStore } from '../toastStore';

const work = aCategory('Work', 1);
const email = aCategory('Email', 1, { isActiveInSlot: false });
const latin = aCategory('Latin', 2, { isActiveInSlot: false, archived: true });
const item = aPlanItem(work, '14:00', 60);
const record = aRecord(work, '08:00', '09:00', { note: 'Budget' });
const timer = aRunningSession(work, '09:30', '11:00');

const openApp = async () =>
  (await testDevice({ rows: [work, email, latin, item, record, timer] })).app;

/** As sync brings it, from a device whose clock is ten minutes ahead. */
const arrive = (app, row) =>
  storeRows(app, [{ ...row, updatedAt: iso('10:10'), rev: 'theirs' }], { isPending: false });

test.each([
  ['choosing the default appearance', (app) => changeSettings(app, { appearance: 'system' })],
  ['saving a category as it is', (app) => saveCategory(app, { name: 'Work ', slot: 1 }, work)],
  ['saving a record as it is', (app) => editRecord(app, record, { note: 'Budget ' })],
  ['saving a plan item as it is', (app) => savePlanItem(app, draftOf(item), { id: item.id })],
])('%s leaves nothing to sync', async (_, act) => {
  const app = await openApp();
  const before = app.archive.rows();
  act(app);
  expect(app.archive.rows()).toEqual(before);
});

describe('after sync has replaced what a screen holds', () => {
  const [note, name] = [{ note: 'Theirs' }, { name: 'Theirs' }];
  const toEmail = { categoryId: email.id };

  test.each([
    ['an edit', record, note, (app) => editRecord(app, record, toEmail), toEmail],
    ['a correction', timer, note, (app) => correctSession(app, timer, toEmail), toEmail],
    ['archiving', work, name, (app) => archiveCategory(app, work), { archived: true }],
    ['bringing back', latin, name, (app) => bringBackCategory(app, latin), { archived: false }],
    ['activating', email, name, (app) => activateCategory(app, email), { isActiveInSlot: true }],
  ])('%s builds on the new version', async (_, row, theirs, act, ours) => {
    const app = await openApp();
    arrive(app, { ...row, ...theirs });
    act(app);
    expect(app.archive.get(row)).toMatchObject({ ...theirs, ...ours });
    expect(Date.parse(app.archive.get(row).updatedAt)).toBeGreaterThan(at('10:10'));
  });

  test('a deletion beats the new version, and an edit beats a deletion', async () => {
    const [deleter, editor] = [await openApp(), await openApp()];
    arrive(deleter, record);
    deleteRecord(deleter, record);
    arrive(editor, tombstoneOf(record));
    editRecord(editor, record, { note: 'Mine' });
    expect([deleter, editor].map(({ archive }) => archive.get(record))).toMatchObject([
      { deleted: true, updatedAt: iso('10:10:00.001') },
      { note: 'Mine', updatedAt: iso('10:10:00.002') },
    ]);
  });

  test('correcting a timer that has been stopped corrects its record', async () => {
    const app = await openApp();
    arrive(app, { ...timer, state: 'finished', actualEnd: iso('09:50') });
    correctSession(app, timer, toEmail);
    expect(app.archive.get(timer)).toMatchObject({ ...toEmail, actualEnd: iso('09:50') });
  });
});

test('rows from a backup fill in what is missing, and take back nothing done since', async () => {
  const app = await openApp();
  const missing = aRecord(work, '06:00', '07:00');
  const backup = [...app.archive.rows(), missing];
  editRecord(app, record, { note: 'Since' });
  deletePlanItem(app, item.id);
  const since = app.archive.rows();
  app.archive.acknowledge(since);
  mergeRows(app, backup, { isFromServer: false });
  expect(app.archive.rows()).toEqual([...since, missing]);
  expect([...app.archive.pendingRows()]).toEqual([missing]);
});

describe('Undo', () => {
  test('takes back its own part, and keeps a later edit of another', async () => {
    const app = await openApp();
    const { undo } = editRecord(app, record, { categoryId: email.id }).value;
    arrive(app, { ...app.archive.get(record), note: 'Theirs' });
    expect(undo()).toBe(true);
    expect(app.archive.get(record)).toMatchObject({ categoryId: work.id, note: 'Theirs' });
  });

  test('leaves a later edit of the same part, and says so', async () => {
    const app = await openApp();
    offerUndo('Saved', editRecord(app, record, { categoryId: email.id, note: 'Mine' }).value.undo);
    arrive(app, { ...app.archive.get(record), note: 'Theirs' });
    toastStore.getState().message.action.run();
    expect(app.archive.get(record)).toMatchObject({ categoryId: work.id, note: 'Theirs' });
    expect(toastStore.getState().message).toEqual({
      text: 'What has changed since was not undone',
    });
  });

  test('of a move does not revive an item that was deleted since', async () => {
    const app = await openApp();
    const undo = movePlanItem(app, item.id, at('15:00'));
    arrive(app, tombstoneOf(item));
    undo();
    expect(app.data.getState().all.plan.all).toEqual([]);
  });

  test('takes back the repeats of an item that was itself not changed', async () => {
    const app = await openApp();
    const { undo } = repeatPlanItem(app, draftOf(item), { id: item.id, weekdays: [0, 1] });
    expect([undo(), app.data.getState().all.plan.all]).toEqual([true, [item]]);
  });
});
