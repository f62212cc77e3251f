import { deleteRecord } from '@/state/recordActions';
import { backupOf, previewOn, restoreOn, undoImportOn } from '../backups';
import { aCategory } from '../rows';
import {
  addressOf,
  createHousehold,
  join,
  keyOf,
  manyRecords,
  rowsOn,
  syncInTurn,
} from './household';
import { OFFLINE, ONLINE } from './Network';

const household = createHousehold();
const work = aCategory('Work', 1);
const records = manyRecords(work, 3);
const rows = [work, ...records];

const aBackup = async () => backupOf(await household.device({ rows }));

async function countsOnceSynced(a, b) {
  await syncInTurn(a, b, a, b);
  expect(rowsOn(a)).toEqual(rowsOn(b));
  return [a.data().categories.all.length, a.data().sessions.finished.all.length];
}

test('a backup holds neither the key nor the address', async () => {
  const device = await household.syncing({ rows });
  const text = await backupOf(device);
  expect(text).toContain(work.id);
  for (const secret of [keyOf(device), addressOf(device)]) expect(text).not.toContain(secret);
});

test('restoring on two linked devices, apart or in turn, adds the rows once', async () => {
  const [text, [a, b]] = [await aBackup(), await household.pair()];
  household.connect(b, OFFLINE);
  await restoreOn(a, text);
  await restoreOn(b, text);
  household.connect(b, ONLINE);
  expect(await countsOnceSynced(a, b)).toEqual([1, 3]);
  expect(previewOn(b, text).plan).toMatchObject({ added: [], updated: [] });
});

test('Undo reaches the other device, and so does importing again, with no question', async () => {
  const [text, [a, b]] = [await aBackup(), await household.pair()];
  for (const device of [a, b, a]) {
    await restoreOn(device, text);
    expect(await countsOnceSynced(a, b)).toEqual([1, 3]);
    await undoImportOn(device);
    expect(await countsOnceSynced(a, b)).toEqual([0, 0]);
  }
});

test('Undo while the first push is under way leaves nothing behind', async () => {
  const [text, [a, b]] = [await aBackup(), await household.pair()];
  household.connect(
    a,
    (call) => void setTimeout(() => call.reply(), call.name === 'push' ? 50 : 0),
  );
  await restoreOn(a, text);
  await jest.advanceTimersByTimeAsync(10);
  await undoImportOn(a);
  household.connect(a, ONLINE);
  expect(await countsOnceSynced(a, b)).toEqual([0, 0]);
});

test('a record that is brought back returns on every device', async () => {
  const [a, b] = await household.pair({ rows });
  const text = await backupOf(a);
  deleteRecord(b.app, records[0]);
  expect(await countsOnceSynced(a, b)).toEqual([1, 2]);
  await restoreOn(a, text, { bringsBack: true });
  expect(await countsOnceSynced(a, b)).toEqual([1, 3]);
});

describe('Undo on a new phone never deletes the history of the old one', () => {
  async function restoredOnNewPhone() {
    const [old, fresh] = [await household.syncing({ rows }), await household.device()];
    await restoreOn(fresh, await backupOf(old));
    return [old, fresh];
  }

  test('before it joins', async () => {
    const [old, fresh] = await restoredOnNewPhone();
    await undoImportOn(fresh);
    await join(fresh, keyOf(old));
    expect(await countsOnceSynced(fresh, old)).toEqual([1, 3]);
  });

  test('and after it has joined, Undo is not offered', async () => {
    const [old, fresh] = await restoredOnNewPhone();
    await join(fresh, keyOf(old));
    expect(fresh.app.importStatus.getState().stage).toBe('idle');
    expect(await countsOnceSynced(fresh, old)).toEqual([1, 3]);
  });
});
