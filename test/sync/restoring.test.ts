import { newRow } from '@/domain/stamps';
import { deleteRecord } from '@/state/actions/recordActions';
import { commit } from '@/state/commit';
import { backupOf, previewOn, restoreOn, undoImportOn } from '../backups';
import { aCategory, aRecord, aRunningSession, iso, nextId } from '../rows';
import {
  addressOf,
  aMoment,
  createHousehold,
  done,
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

describe('Undo on a linked device never takes away what another device made', () => {
  const noteOn = (device) => device.data().sessions.finished.all[0].note;

  /** `a` has since made a category, timed a session, added two and typed a note. */
  async function behindWithNewerBackup(routeOfA) {
    const [a, b] = await household.pair({ rows: [work, records[0]] });
    household.connect(a, routeOfA);
    household.connect(b, OFFLINE);
    const study = { ...aCategory('Study', 2), ...newRow(nextId()) };
    const [, timer] = commit(a.app, [study, aRunningSession(study, '09:00', '10:00')]);
    commit(a.app, [{ ...timer, state: 'finished', actualEnd: iso('10:00') }], 'stop');
    commit(a.app, [{ ...records[0], note: 'Budget' }, records[1], records[2]]);
    await aMoment();
    await restoreOn(b, await backupOf(a));
    return [a, b];
  }

  async function expectNothingLost(a, b) {
    for (const device of [a, b]) household.connect(device, ONLINE);
    expect(await countsOnceSynced(b, a)).toEqual([2, 4]);
    expect(noteOn(b)).toBe('Budget');
  }

  test('that the server already had', async () => {
    const [a, b] = await behindWithNewerBackup(ONLINE);
    household.connect(b, ONLINE);
    await syncInTurn(b);
    await undoImportOn(b);
    expect(b.app.importStatus.getState()).toEqual({ stage: 'undone', isWhole: false });
    await expectNothingLost(a, b);
  });

  test('that the server had, though only the push got through', async () => {
    const [a, b] = await behindWithNewerBackup(ONLINE);
    household.connect(b, (call) => (call.name === 'push' ? ONLINE : OFFLINE)(call));
    await syncInTurn(b);
    await undoImportOn(b);
    await syncInTurn(b);
    await expectNothingLost(a, b);
  });

  test('that it sends before the Undo', async () => {
    const [a, b] = await behindWithNewerBackup(OFFLINE);
    await expectNothingLost(a, b);
    await undoImportOn(b);
    await expectNothingLost(a, b);
  });

  test('that it sends only after two rounds of restore and Undo', async () => {
    const [a, b] = await behindWithNewerBackup(OFFLINE);
    household.connect(b, ONLINE);
    for (const isSecond of [false, true]) {
      if (isSecond) await restoreOn(b, await backupOf(a));
      await syncInTurn(b);
      expect(noteOn(b)).toBe('Budget');
      await undoImportOn(b);
      await syncInTurn(b);
      expect(b.data().sessions.finished.all).toHaveLength(1);
      expect(noteOn(b)).toBeFalsy();
    }
    await expectNothingLost(a, b);
  });

  test('that it brings when it joins later, in a category that had lost its ring', async () => {
    const sport = aCategory('Sport', 1);
    const linked = await household.syncing({ rows: [sport, aRecord(sport, '07:00', '08:00')] });
    const old = await household.device({ rows });
    await restoreOn(linked, await backupOf(old));
    await syncInTurn(linked);
    await undoImportOn(linked);
    await syncInTurn(linked);
    expect(linked.data().categories.all).toEqual([sport]);
    await join(old, keyOf(linked));
    expect(await countsOnceSynced(old, linked)).toEqual([2, 4]);
  });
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

  test('once it has a key of its own, which the old one may join, Undo is not offered', async () => {
    const [, fresh] = await restoredOnNewPhone();
    await done(fresh.app.sync.turnOn());
    expect(fresh.app.importStatus.getState().stage).toBe('idle');
  });

  test('and after it has joined, Undo is not offered', async () => {
    const [old, fresh] = await restoredOnNewPhone();
    await join(fresh, keyOf(old));
    expect(fresh.app.importStatus.getState().stage).toBe('idle');
    expect(await countsOnceSynced(fresh, old)).toEqual([1, 3]);
  });
});
