import { periodAround } from '@/domain/period';
import { shareCsv } from '@/flows/shareCsv';
import { saveCategory } from '@/state/actions/categoryActions';
import { deleteRecord, editRecord } from '@/state/actions/recordActions';
import { importRecords } from '@/state/importing/importRecords';
import { backupOf, restoreOn, toItsEnd, undoImportOn } from '../backups';
import { aCategory, aRecord, iso, nextId } from '../rows';
import { SAMPLE_TABLES } from '../sampleTables';
import {
  aMoment,
  createHousehold,
  join,
  keyOf,
  manyRecords,
  rowsOn,
  syncInTurn,
} from './household';
import { importOn, namesOn, previewOn, TABLE } from './importing';
import { OFFLINE, ONLINE } from './Network';

const household = createHousehold();

const recordsOn = (device) => device.data().sessions.finished.all;

/** The records as a user sees them. */
const historyOn = (device) =>
  recordsOn(device).map(({ id, categoryId, updatedAt, rev, stamps, continuesId, ...fields }) => ({
    ...fields,
    resumes: recordsOn(device).findIndex((one) => one.id === continuesId),
    category: device.data().categories.byId.get(categoryId).name,
  }));

async function exportOf({ app, files }, day) {
  await toItsEnd(shareCsv(app, periodAround(day, 'year', 'monday')));
  return files.shared.at(-1).text;
}

test('a preview changes nothing', async () => {
  const device = await household.device();
  expect(previewOn(device).records).toHaveLength(2);
  await aMoment();
  expect(rowsOn(device)).toEqual([]);
});

test('an export gives the same records on another device, and adds nothing to its own', async () => {
  const formula = aCategory("'=1+1", 1);
  const rows = [
    formula,
    aRecord(formula, '05:00', '06:00', { note: '\'twas; "brillig",\r\n勉強 📚', unplanned: true }),
    aRecord(formula, '07:00', '07:50:20', {
      note: '-2 pages',
      plannedEnd: iso('07:45'),
      firstPlannedEnd: iso('07:30'),
    }),
  ];
  const own = await household.device({ rows, zone: 'Asia/Kathmandu' });
  const other = await household.device({ zone: 'America/New_York' });
  const text = await exportOf(own, '2027-01-07');
  await importOn(other, text);
  expect(historyOn(await other.relaunch())).toEqual(historyOn(own));
  expect(previewOn(own, text)).toMatchObject({ categories: [], records: [] });
});

test('an export keeps milliseconds, and which record resumed which', async () => {
  const work = aCategory('Work', 1);
  const first = aRecord(work, '05:00:10.250', '05:37:02.917', { plannedEnd: iso('07:00:10.250') });
  const second = aRecord(work, '06:00:00.400', '06:30:00.001', {
    continuesId: first.id,
    plannedEnd: iso('07:23:07.733'),
  });
  const afresh = aRecord(work, '06:35:00.500', '07:28:00.500');
  const extended = aRecord(work, '07:30', '08:40:00.999', {
    continuesId: second.id,
    firstPlannedEnd: iso('08:23:07.732'),
    plannedEnd: iso('08:38:07.732'),
  });
  const own = await household.device({ rows: [work, first, second, afresh, extended] });
  const other = await household.device();
  await importOn(other, await exportOf(own, '2027-01-07'));
  expect(historyOn(other)).toEqual(historyOn(own));
  expect(historyOn(other).map(({ resumes }) => resumes)).toEqual([-1, 0, -1, 1]);
});

describe('after moving to a new phone by CSV, no record is doubled', () => {
  const work = aCategory('Work', 1);
  // These ids come after any that an import derives, so no tie falls their way.
  const timed = (start, end, fields) =>
    aRecord(work, start, end, { id: `ffffffff${nextId().slice(8)}`, ...fields });
  const first = timed('05:00', '05:37', { plannedEnd: iso('07:00'), sourcePlanItemId: nextId() });
  const rows = [
    work,
    first,
    timed('06:00', '06:30', { continuesId: first.id, plannedEnd: iso('07:23') }),
    timed('08:00', '08:25', { followedBy: { categoryId: work.id, durationMin: 5, backMin: 25 } }),
  ];

  async function moved() {
    const [old, fresh] = [await household.syncing({ rows }), await household.device()];
    await importOn(fresh, await exportOf(old, '2027-01-07'));
    return [old, fresh];
  }

  test('by joining, which keeps the originals with their links', async () => {
    const [old, fresh] = await moved();
    await join(fresh, keyOf(old));
    await syncInTurn(old, fresh);
    expect([recordsOn(old), recordsOn(fresh)]).toEqual([rows.slice(1), rows.slice(1)]);
  });

  test('or lost by an Undo after the old phone has joined', async () => {
    const [old, fresh] = [await household.device({ rows }), await household.syncing()];
    await importOn(fresh, await exportOf(old, '2027-01-07'));
    await syncInTurn(fresh);
    await join(old, keyOf(fresh));
    await undoImportOn(fresh);
    await syncInTurn(fresh, old, fresh);
    expect([recordsOn(old), recordsOn(fresh)]).toEqual([rows.slice(1), rows.slice(1)]);
    expect(namesOn(old)).toEqual(['Work']);
  });

  test('by restoring a backup', async () => {
    const [old, fresh] = await moved();
    await restoreOn(fresh, await backupOf(old));
    expect(historyOn(fresh).map(({ resumes }) => resumes)).toEqual([-1, 0, -1]);
  });
});

test('a table with no zone adds nothing on a linked device in another zone', async () => {
  const [a, b] = await household.pair({ zone: 'Europe/Berlin' }, { zone: 'America/New_York' });
  await importOn(a);
  await syncInTurn(a, b);
  expect(previewOn(b)).toMatchObject({ records: [], leftOut: { alreadyHere: [2, 3] } });
});

test('importing on two linked devices while apart adds the records once', async () => {
  const [a, b] = await household.pair();
  household.connect(b, OFFLINE);
  saveCategory(b.app, { name: 'Study', slot: 4 });
  await importOn(a);
  await importOn(b);
  household.connect(b, ONLINE);
  await syncInTurn(a, b, a, b);
  expect(rowsOn(a)).toEqual(rowsOn(b));
  expect(historyOn(a)).toMatchObject([{ category: 'Study' }, { category: 'Sleep' }]);
  expect(namesOn(a).sort()).toEqual(['Sleep', 'Study']);
});

test('importing again leaves a rename, an edit and a deletion as they are', async () => {
  const [a, b] = await household.pair();
  await importOn(a);
  const [study, sleep] = recordsOn(a);
  const category = a.data().categories.byId.get(study.categoryId);
  saveCategory(a.app, { ...category, name: 'Thesis' }, category);
  const changes = { note: 'Outline', finish: { day: '2026-11-23', minute: 11 * 60 } };
  expect(editRecord(a.app, study, changes).ok).toBe(true);
  deleteRecord(a.app, sleep);
  await syncInTurn(a, b);

  const longer = `${TABLE}\r\n${SAMPLE_TABLES.toggl[2].replaceAll('11-23', '11-30')}`;
  expect(previewOn(b, longer).leftOut).toEqual({ deleted: [2], alreadyHere: [3] });
  await importOn(b, longer);
  expect(historyOn(b)).toMatchObject([{ note: 'Outline' }, { category: 'Thesis' }]);
});

test('after Undo, either device can import the table again', async () => {
  const [a, b] = await household.pair();
  for (const device of [a, b, a]) {
    await importOn(device);
    await syncInTurn(device, a, b);
    expect([recordsOn(a).length, recordsOn(b).length, namesOn(b).length]).toEqual([2, 2, 2]);
    await undoImportOn(device);
    await syncInTurn(device, a, b);
    expect([...recordsOn(a), ...recordsOn(b), ...namesOn(b)]).toEqual([]);
  }
});

describe.each([
  ['new categories', []],
  ['categories that both have', [aCategory('Study', 1), aCategory('Sleep', 2)]],
])('Undo spares the same import made on another device, into %s', (_, rows) => {
  /** The server has `first`'s import, and `second` has yet to hear of it. */
  async function importedOnBoth() {
    const [first, second] = await household.pair({ rows });
    household.connect(second, OFFLINE);
    await importOn(first);
    await importOn(second);
    await syncInTurn(first);
    return { first, second };
  }

  async function expectSpared(a, b) {
    for (const device of [a, b]) household.connect(device, ONLINE);
    await syncInTurn(a, b, a, b);
    expect(historyOn(a)).toMatchObject([{ category: 'Study' }, { category: 'Sleep' }]);
    expect(rowsOn(a)).toEqual(rowsOn(b));
    expect([a, b].map(({ app }) => app.archive.pendingCount)).toEqual([0, 0]);
  }

  test.each(['first', 'second'])('on the one that synced %s', async (which) => {
    const devices = await importedOnBoth();
    const { first, second } = devices;
    await expectSpared(second, first);
    await undoImportOn(devices[which]);
    expect(devices[which].app.importStatus.getState()).toEqual({ stage: 'undone', isWhole: false });
    await expectSpared(first, second);
  });

  test('before the other has synced', async () => {
    const { first, second } = await importedOnBoth();
    await undoImportOn(first);
    await expectSpared(first, second);
  });

  test('before hearing that the other has synced', async () => {
    const { first, second } = await importedOnBoth();
    household.connect(first, OFFLINE);
    household.connect(second, ONLINE);
    await syncInTurn(second);
    await undoImportOn(first);
    await expectSpared(first, second);
  });

  test.each([
    ['pull', 'second'],
    ['push', 'second'],
    ['push', 'first'],
  ])('when only a %s of the second got through, on the %s', async (name, which) => {
    const devices = await importedOnBoth();
    const { first, second } = devices;
    household.connect(second, (call) => (call.name === name ? ONLINE : OFFLINE)(call));
    await syncInTurn(second, first);
    await undoImportOn(devices[which]);
    await expectSpared(second, first);
  });

  test('when the reply to its push was lost', async () => {
    const { first, second } = await importedOnBoth();
    let hasPushed = false;
    household.connect(second, (call) => {
      hasPushed ||= call.name === 'push';
      call.serve();
      (hasPushed ? OFFLINE : ONLINE)(call);
    });
    await syncInTurn(second, first);
    await undoImportOn(second);
    await expectSpared(second, first);
  });

  test('that joins with it later', async () => {
    const [linked, old] = [await household.syncing({ rows }), await household.device({ rows })];
    await importOn(old);
    await importOn(linked);
    await syncInTurn(linked);
    await join(old, keyOf(linked));
    await syncInTurn(old, linked);
    await undoImportOn(linked);
    await expectSpared(linked, old);
  });
});

test('after a kill at any write, importing again completes the table', async () => {
  const work = aCategory('Work', 1);
  const source = await household.device({ rows: [work, ...manyRecords(work, 450)] });
  const text = await exportOf(source, '2026-01-01');
  const whole = await household.device();
  await importOn(whole, text);
  const countsAtKill = new Set();
  for (let writes = 0; writes <= whole.storage.writes.length; writes++) {
    const killed = await household.device();
    killed.storage.writesUntilKill = writes;
    void importRecords(killed.app, previewOn(killed, text));
    await aMoment();
    const device = await killed.relaunch();
    countsAtKill.add(recordsOn(device).length);
    await importOn(device, text);
    expect(historyOn(device)).toEqual(historyOn(source));
  }
  expect(countsAtKill.size).toBeGreaterThan(2);
});
