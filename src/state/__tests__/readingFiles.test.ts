import fc from 'fast-check';
import { isBackup } from '@/domain/files/backup';
import { decodeText } from '@/domain/files/fileText';
import { readBackup } from '@/domain/files/readBackup';
import { atOnce, backupOf, previewOn, restoreOn } from '@test/backups';
import { aCategory, aPlanItem, aRecord, aRunningSession, aSettingsRow } from '@test/rows';
import { aMoment, rowsOn } from '@test/sync/household';
import { testDevice } from '@test/testDevice';
import { commit } from '../commit';
import { chooseFile } from '../importing/chooseFile';
import { previewRestore } from '../importing/restore';

const work = aCategory('Work', 1);
const record = aRecord(work, '07:00', '08:00');
const rows = [
  aSettingsRow(),
  work,
  aRunningSession(work, '09:00', '11:00'),
  aPlanItem(work, '14:00', 60),
  record,
];

let text;
beforeEach(async () => {
  jest.useFakeTimers();
  const device = await testDevice({ rows });
  commit(device.app, [{ ...record, note: 'Café 📚' }]);
  text = await backupOf(device);
});

test('a file over 100 MB is refused without being read', async () => {
  const { app, files } = await testDevice();
  files.offered = { size: 100 * 2 ** 20 + 1, bytes: jest.fn() };
  expect(await chooseFile(app)).toEqual({ ok: false, problem: 'tooLarge' });
  expect(files.offered.bytes).not.toHaveBeenCalled();
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFstart,end', 'utf16le')],
  ['Windows-1252', Buffer.from('Café,09:00', 'latin1')],
  ['text cut inside a letter', Buffer.from('勉強').subarray(0, 4)],
])('%s is refused as no UTF-8', (_, bytes) => {
  expect(atOnce(decodeText(bytes))).toEqual({ ok: false, problem: 'notText' });
});

test('a long text keeps the letters that lie across its slices', () => {
  const long = '勉📚é'.repeat(200_000);
  expect(atOnce(decodeText(Buffer.from(long))).value === long).toBe(true);
});

test('a backup that Notepad has saved reads the same', () => {
  const { value } = atOnce(decodeText(Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`)));
  expect(isBackup(value)).toBe(true);
  expect(atOnce(readBackup(value))).toEqual(atOnce(readBackup(text)));
});

test.each([
  ['newerBackup', /^.*/, '{"sweephandBackup":2,"anything":"else"}'],
  ['tooManyRows', '"rowCount":5', '"rowCount":500001'],
  ['damagedBackup', '"madeAt"', '"made'],
])('%s is told from the first line alone', (problem, from, to) => {
  const changed = text.replace(from, to) + '{}\n'.repeat(1000);
  expect(readBackup(changed).next()).toEqual({ done: true, value: { ok: false, problem } });
});

test('too many rows are refused, whatever the first line says', () => {
  expect(atOnce(readBackup(text + '\n'.repeat(500_000))).problem).toBe('tooManyRows');
});

test('a damaged line costs that row only, and a file cut short says how much it lacks', async () => {
  const [head, settings, category, timer, item] = text.split('\n');
  const nested = timer.replace('{', `{"deep":${'['.repeat(7000)}${']'.repeat(7000)},`);
  const cut = [head, settings, category, nested, item.slice(0, 50)].join('\n');
  expect(previewOn(await testDevice(), cut).backup).toMatchObject({
    rows: [{ kind: 'settings' }, work],
    damagedLines: [4, 5],
    missingCount: 1,
  });
});

describe('whatever has happened to a backup', () => {
  async function expectNoHarm(changed, isEmpty) {
    const device = await testDevice(isEmpty ? {} : { rows });
    await aMoment();
    const [held, stored] = [rowsOn(device), [...device.storage.values]];
    const preview = atOnce(previewRestore(device.app, changed));
    await aMoment();
    expect([rowsOn(device), [...device.storage.values]]).toEqual([held, stored]);
    if (preview.ok) await restoreOn(device, changed, { bringsBack: true });

    const relaunched = await device.relaunch();
    relaunched.app.close();
    expect(relaunched.app.archive.damaged).toEqual([]);
    expect(held.filter((row) => relaunched.app.archive.get(row).deleted)).toEqual([]);
  }

  test('in its text, reading changes nothing, and importing loses nothing', () => {
    const piece = fc.string({ unit: fc.constantFrom(...'{}[]",:\\\n\r\0 019-eé📚'), maxLength: 3 });
    const splices = fc.array(fc.tuple(fc.noBias(fc.nat(9999)), fc.nat(3), piece), { maxLength: 4 });
    const spliced = (whole, [at, count, put]) =>
      whole.slice(0, at % whole.length) + put + whole.slice((at % whole.length) + count);
    return fc.assert(
      fc.asyncProperty(splices, fc.boolean(), (all, isEmpty) =>
        expectNoHarm(all.reduce(spliced, text), isEmpty),
      ),
      { numRuns: 200 },
    );
  });

  test('in its values, reading changes nothing, and importing loses nothing', () => {
    const lines = () =>
      text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    const fields = [...new Set(lines().flatMap(Object.keys))];
    const age = fc.constantFrom(0, 1, 2 ** 53 - 1);
    const change = fc.tuple(
      fc.nat(rows.length),
      fc.constantFrom(...fields, 'mergedInto', 'continuesId', 'zone', 'constructor', 'toJSON'),
      fc.oneof(
        fc.jsonValue({ maxDepth: 2 }),
        fc.constantFrom(...lines().flatMap(Object.values)),
        fc.constantFrom('0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59.999Z'),
        fc.record({ rev: fc.constant('seed'), rest: age, hand: age }),
      ),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(change, { maxLength: 5 }), fc.boolean(), (changes, isEmpty) => {
        const values = lines();
        for (const [line, field, value] of changes) values[line][field] = value;
        return expectNoHarm(values.map((value) => JSON.stringify(value)).join('\n'), isEmpty);
      }),
      { numRuns: 300 },
    );
  });
});
