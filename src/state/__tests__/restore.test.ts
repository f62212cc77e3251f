import { contentsOf } from '@/domain/files/contents';
import { backupOf, previewOn, restoreOn, toItsEnd, undoImportOn } from '@test/backups';
import {
  aCategory,
  aPlanItem,
  aRecord,
  aRunningSession,
  aSettingsRow,
  iso,
  nextId,
} from '@test/rows';
import { aMoment, manyRecords, rowsOn } from '@test/sync/household';
import { testDevice } from '@test/testDevice';
import { deleteCategory } from '../actions/categoryActions';
import { deleteRecord } from '../actions/recordActions';
import { changeSettings } from '../actions/settingsActions';
import { commit } from '../commit';
import { restore } from '../importing/restore';
import { toastStore } from '../toastStore';

const work = aCategory('Work', 1, { glyph: { from: 'a later version' } });
const study = aCategory('Übung 勉強', 2);
const morning = aRecord(work, '07:00', '08:00', { note: '\'=1+1\n"two"\u2028📚 \\n' });
const lesson = aRecord(study, '08:00', '09:00');
const rows = [work, study, morning, lesson, aPlanItem(work, '14:00', 60)];
const goal = {
  kind: 'goal',
  id: nextId(),
  updatedAt: iso('06:00'),
  deleted: false,
  rev: 'x',
  hours: 3,
};

const recordsOn = (device) => device.data().sessions.finished.all;
const liveRowsOn = (device) => rowsOn(device).filter(({ deleted }) => !deleted);
const statusOn = ({ app }) => app.importStatus.getState();
const dialOf = (device) =>
  Object.values(device.data().categories.active).map(({ slot, name }) => `${slot} ${name}`);
const edit = ({ app }, row, change) => commit(app, [{ ...app.archive.get(row), ...change }]);
const aBackup = async (held = rows) => backupOf(await testDevice({ rows: held }));

beforeEach(() => jest.useFakeTimers());

test('an empty device gets the same rows, with what this version does not know, and keeps them', async () => {
  const old = await testDevice({ rows: [...rows, aRunningSession(work, '09:30', '10:30')] });
  old.app.archive.keepAside([goal]);
  changeSettings(old.app, { appearance: 'dark' });
  deleteRecord(old.app, lesson);

  const fresh = await testDevice();
  await restoreOn(fresh, await backupOf(old));
  expect(statusOn(fresh)).toMatchObject({ stage: 'imported', recordCount: 1 });
  const relaunched = await fresh.relaunch();
  expect(rowsOn(relaunched)).toEqual(rowsOn(old));
  expect(relaunched.app.archive.unreadRows()).toEqual([goal]);
  expect(old.files.shared[0].name).toBe('sweephand-backup-2027-01-07.jsonl');
  expect((await old.relaunch()).app.hints.getState().lastBackupAt).toBe(iso('10:00'));
});

test('it merges part by part, and a deletion in it takes nothing away', async () => {
  const [there, here] = [await testDevice({ rows }), await testDevice({ rows })];
  edit(there, morning, { note: 'Budget' });
  deleteRecord(there.app, lesson);
  edit(here, morning, { categoryId: study.id });
  const text = await backupOf(there);
  expect(previewOn(here, text).plan).toMatchObject({ added: [], updated: [{ id: morning.id }] });
  await restoreOn(here, text);
  expect(recordsOn(here)).toMatchObject([{ note: 'Budget', categoryId: study.id }, lesson]);
});

test('what was deleted since comes back only on request, and Undo deletes it again', async () => {
  const device = await testDevice({ rows });
  const text = await backupOf(device);
  deleteRecord(device.app, lesson);
  await restoreOn(device, text);
  expect(recordsOn(device)).toHaveLength(1);
  await restoreOn(device, text, { bringsBack: true });
  expect(recordsOn(device)).toHaveLength(2);
  await undoImportOn(device);
  expect(previewOn(device, text).plan).toMatchObject({ added: [], deletedSince: [lesson] });
});

test('a deleted category is asked about too, unless a record needs it', async () => {
  const device = await testDevice({ rows: [work, study] });
  deleteCategory(device.app, study);
  expect(previewOn(device, await aBackup([work, study])).plan.deletedSince).toEqual([study]);
  const withoutStudy = await backupOf(device);
  await restoreOn(device, await aBackup());
  expect(dialOf(device)).toEqual(['1 Work', '2 Übung 勉強']);

  const other = await testDevice({ rows: [work, study] });
  await restoreOn(other, withoutStudy);
  expect(rowsOn(other)).toEqual([work, study]);
});

describe('on a device with categories of its own', () => {
  const later = { createdAt: iso('05:00') };
  const [sport, ownWork] = [aCategory('Sport', 1, later), aCategory('work', 3, later)];
  const own = [sport, ownWork, { ...morning, id: nextId(), categoryId: ownWork.id }];

  test('namesakes and twins are one, the dial stays, and a second restore adds nothing', async () => {
    const [device, text] = [await testDevice({ rows: own }), await aBackup()];
    expect(contentsOf(previewOn(device, text).plan.added)).toMatchObject({
      records: 1,
      categories: 1,
    });
    await restoreOn(device, text);
    expect(dialOf(device)).toEqual(['1 Sport', '2 Übung 勉強', '3 Work']);
    expect(recordsOn(device)).toHaveLength(2);

    const once = rowsOn(device);
    expect(previewOn(device, text).plan).toMatchObject({
      added: [],
      updated: [],
      deletedSince: [],
    });
    await restoreOn(device, text);
    expect(rowsOn(device)).toEqual(once);
  });

  test('unused starters give their rings up', async () => {
    const device = await testDevice({ rows: [sport, ownWork] });
    await restoreOn(device, await aBackup());
    expect(dialOf(device)).toEqual(['1 Work', '2 Übung 勉強']);
  });

  test('Undo leaves it as it was, timer and settings too, and importing works again', async () => {
    const device = await testDevice({ rows: [...own, aRunningSession(sport, '09:00', '11:00')] });
    const dark = aSettingsRow({ appearance: 'dark' });
    const text = await aBackup([...rows, dark, aRunningSession(work, '09:30', '10:30')]);
    const before = liveRowsOn(device);
    for (let round = 0; round < 3; round++) {
      await restoreOn(device, text);
      expect([recordsOn(device).length, device.data().settings.appearance]).toEqual([3, 'dark']);
      await undoImportOn(device);
      expect(statusOn(device)).toEqual({ stage: 'undone', isWhole: true });
      expect(liveRowsOn(device).filter(({ kind }) => kind !== 'settings')).toEqual(before);
      expect(device.data().settings.appearance).toBe('system');
    }
  });
});

test('Undo spares a record that has been edited since, with its category, and says so', async () => {
  const device = await testDevice();
  await restoreOn(device, await aBackup());
  edit(device, lesson, { note: 'Keep this' });
  await undoImportOn(device);
  expect(liveRowsOn(device)).toMatchObject([study, { id: lesson.id, note: 'Keep this' }]);
  expect(statusOn(device)).toEqual({ stage: 'undone', isWhole: false });
});

test('an undone import takes up no room in a backup', async () => {
  const device = await testDevice();
  await restoreOn(device, await aBackup());
  await undoImportOn(device);
  expect(previewOn(device, await backupOf(device)).backup.rows).toEqual([]);
});

test('a backup that would be refused for its size is not made', async () => {
  const device = await testDevice();
  const text = '勉'.repeat(5000);
  device.app.archive.keepAside(
    Array.from({ length: 7000 }, () => ({ ...goal, id: nextId(), text })),
  );
  expect(await backupOf(device)).toBe('');
  expect(toastStore.getState().message.text).toMatch(/too much for one backup/);
  expect(device.app.hints.getState().lastBackupAt).toBeFalsy();
});

describe('a long restore', () => {
  const many = [...rows, ...manyRecords(work, 900)];
  const start = (device, text) =>
    restore(device.app, previewOn(device, text), { bringsBack: false });

  test('reports its progress, and Cancel takes back what it has stored', async () => {
    const device = await testDevice();
    let storedAtCancel = 0;
    device.app.importStatus.subscribe(({ stage, share, cancel }) => {
      if (stage !== 'importing' || share < 0.4) return;
      storedAtCancel = recordsOn(device).length;
      cancel();
    });
    await toItsEnd(start(device, await aBackup(many)));
    expect(storedAtCancel).toBeGreaterThan(0);
    expect(storedAtCancel).toBeLessThan(900);
    expect(liveRowsOn(await device.relaunch())).toEqual([]);
  });

  test('is not called done while the disk is full, and can then be cancelled', async () => {
    const [device, text] = [await testDevice(), await aBackup(many)];
    device.storage.failsToWrite = true;
    const importing = start(device, text);
    await aMoment();
    statusOn(device).cancel();
    await toItsEnd(importing);
    expect(liveRowsOn(device)).toEqual([]);
  });

  test('is completed by importing again, after a kill at any write', async () => {
    const [whole, text] = [await testDevice(), await aBackup(many)];
    await restoreOn(whole, text);
    expect(whole.storage.writes.length).toBeGreaterThan(10);
    for (let writes = 0; writes < whole.storage.writes.length; writes++) {
      const killed = await testDevice();
      killed.storage.writesUntilKill = writes;
      void start(killed, text);
      await aMoment();
      const device = await killed.relaunch();
      const { byId } = device.data().categories;
      expect(recordsOn(device).filter(({ categoryId }) => !byId.has(categoryId))).toEqual([]);
      await restoreOn(device, text);
      expect(rowsOn(device)).toEqual(rowsOn(whole));
      expect(device.app.archive.damaged).toEqual([]);
    }
  });
});
