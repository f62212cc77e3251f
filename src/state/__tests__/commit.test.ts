import { draftOf } from '@/domain/plan/planItem';
import { tombstoneOf } from '@/domain/stamps';
import { aCategory, aPlanItem, aRecord, aRunningSession, at, iso, momentAt } from '@test/rows';
import { testDevice } from '@test/testDevice';
import {
  activateCategory,
  archiveCategory,
  bringBackCategory,
  saveCategory,
} from '../categoryActions';
import { commit, storeRows } from '../commit';
import { movePlanItem, savePlanItem } from '../planActions';
import { correctSession, deleteRecord, editRecord } from '../recordActions';
import { changeSettings } from '../settingsActions';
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

const deletionOf = (row) => tombstoneOf(row, momentAt('10:10'));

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
    arrive(editor, deletionOf(record));
    editRecord(editor, record, { note: 'Mine' });
    expect([deleter, editor].map(({ archive }) => archive.get(record))).toMatchObject([
      { deleted: true, updatedAt: iso('10:10:05') },
      { note: 'Mine', updatedAt: iso('10:10:05') },
    ]);
  });

  test('a row that would lose on the server is not stored', async () => {
    const app = await openApp();
    arrive(app, record);
    commit(app, [tombstoneOf(record, app.moment())]);
    expect(app.archive.get(record).rev).toBe('theirs');
  });
});

describe('Undo', () => {
  test('leaves a later edit, and says so', async () => {
    const app = await openApp();
    offerUndo('Saved', editRecord(app, record, { categoryId: email.id }).value.undo);
    arrive(app, { ...app.archive.get(record), note: 'Theirs' });
    toastStore.getState().message.action.run();
    expect(app.archive.get(record).note).toBe('Theirs');
    expect(toastStore.getState().message).toEqual({
      text: 'What has changed since was not undone',
    });
  });

  test('of a move does not revive an item that was deleted since', async () => {
    const app = await openApp();
    const undo = movePlanItem(app, item.id, at('15:00'));
    arrive(app, deletionOf(item));
    undo();
    expect(app.data.getState().plan.all).toEqual([]);
  });

  test('takes back the repeats of an item that was itself not changed', async () => {
    const app = await openApp();
    const { undo } = savePlanItem(app, draftOf(item), { id: item.id, weekdays: [0, 1] });
    expect([undo(), app.data.getState().plan.all]).toEqual([true, [item]]);
  });
});
