import fc from 'fast-check';
import { parse } from 'papaparse';
import { periodAround } from '@/domain/period';
import { csvOf } from '@/domain/statistics/csv';
import { hideToast, toastStore } from '@/state/toastStore';
import { aCategory, aRecord, aRunningSession, iso } from '@test/rows';
import { manyRecords } from '@test/sync/household';
import { testDevice } from '@test/testDevice';
import { shareCsv } from '../shareCsv';

const study = aCategory('Study', 2);
const year2026 = periodAround('2026-01-01', 'year', 'monday');
const read = (text) => parse(text, { header: true, delimiter: ',', newline: '\r\n' }).data;

async function share(rows, { day = '2027-01-07', unit = 'month', zone = 'UTC' } = {}) {
  const { app, files } = await testDevice({ rows: [study, ...rows], zone });
  await shareCsv(app, periodAround(day, unit, 'monday'));
  return files.shared[0];
}

function cellFor(text) {
  const [row, ...rest] = read(
    csvOf([aRecord(study, '08:00', '09:00', { note: text })], {
      nearby: [],
      nameOf: () => text,
      zone: 'UTC',
    }),
  );
  expect(rest).toEqual([]);
  expect(row.category).toBe(row.note);
  return row.note;
}

beforeEach(hideToast);

test('each record is a row, with its plan apart, and nothing is claimed about the outcome', async () => {
  const file = await share([
    aRecord(study, '07:00', '07:50:20', {
      plannedEnd: iso('07:45'),
      firstPlannedEnd: iso('07:30'),
      note: 'Chapter 4',
    }),
    aRecord(study, '08:00', '09:00', { unplanned: true }),
    aRunningSession(study, '09:30', '10:30'),
  ]);
  expect(file.text.split('\r\n')).toEqual([
    '\uFEFF"category","actual_start","actual_end","actual_minutes","planned_start","planned_end","planned_minutes","first_estimate_minutes","note","planned_share_minutes"',
    '"Study","2027-01-07T07:00:00+00:00","2027-01-07T07:50:20+00:00",50.33,"2027-01-07T07:00:00+00:00","2027-01-07T07:45:00+00:00",45,30,"Chapter 4",45',
    '"Study","2027-01-07T08:00:00+00:00","2027-01-07T09:00:00+00:00",60,,,,,,',
  ]);
  expect(toastStore.getState().message).toBeNull();
});

test.each([
  ['day', 'sweephand-2027-01-07.csv'],
  ['week', 'sweephand-2027-01-04-to-2027-01-10.csv'],
  ['month', 'sweephand-2027-01.csv'],
])('a %s is named %s', async (unit, name) => {
  expect(await share([aRecord(study, '08:00', '09:00')], { unit })).toMatchObject({ name });
});

test('a note with quotes, a comma and a line break, and a category named =1+1, are one text cell each', async () => {
  const formula = aCategory('=1+1', 1);
  const note = 'Read "Dune",\nch. 2';
  const file = await share([formula, aRecord(formula, '08:00', '09:00', { note })]);
  expect(read(file.text)).toMatchObject([{ category: "'=1+1", note }]);
});

test.each(['+44 20', '-2+3', '@SUM(A1)', '=1+1\nand more', ' =1+1', '\t=1+1', '\n=1+1', '＝1+1'])(
  '%j is kept from running as a formula',
  (text) => expect(cellFor(text)).toBe(`'${text}`),
);

test.each(['a;=1+1', 'a\t=1+1', 'Café “Zoë”', '日本語 📚', 'לימודים', 'one\r\ntwo', ' padded '])(
  '%j comes back as typed',
  (text) => expect(cellFor(text)).toBe(text),
);

test('any text comes back whole', () => {
  const unit = fc.constantFrom(...'",;=+-@\'\\ \t\r\naé📚');
  fc.assert(
    fc.property(
      fc.string({ unit }),
      (text) => void expect([text, `'${text}`]).toContain(cellFor(text)),
    ),
  );
});

test('times carry their offsets as the clocks go back', async () => {
  const file = await share([aRecord(study, '2027-10-31T00:45Z', '2027-10-31T01:15Z')], {
    day: '2027-10-31',
    zone: 'Europe/Berlin',
  });
  expect(read(file.text)).toMatchObject([
    {
      actual_start: '2027-10-31T02:45:00+02:00',
      actual_end: '2027-10-31T02:15:00+01:00',
      actual_minutes: '30',
    },
  ]);
});

test('a record across two months is whole in the first, and not repeated in the second', async () => {
  const rows = [aRecord(study, '2026-12-31T23:30Z', '2027-01-01T00:30Z')];
  expect(read((await share(rows, { day: '2026-12-01' })).text)).toMatchObject([
    { actual_minutes: '60' },
  ]);
  expect(await share(rows)).toBeUndefined();
  expect(toastStore.getState().message.text).toBe('No record starts in this range.');
});

test('a resumed plan counts once in the shares, as in Statistics, also across two files', async () => {
  const begun = aRecord(study, '2026-12-31T23:00Z', '2026-12-31T23:37Z', {
    plannedEnd: iso('2027-01-01T01:00Z'),
  });
  const resumed = aRecord(study, '2027-01-01T00:10Z', '2027-01-01T01:33Z', {
    continuesId: begun.id,
  });
  const plansIn = async (range) =>
    read((await share([begun, resumed], range)).text).map(
      (row) => `${row.planned_share_minutes} of ${row.planned_minutes}`,
    );
  expect(await plansIn({ day: '2026-12-31', unit: 'week' })).toEqual(['37 of 120', '83 of 83']);
  expect(await plansIn({ day: '2026-12-31', unit: 'month' })).toEqual(['37 of 120']);
});

test('a share sheet that fails to open is reported, and can be tried again', async () => {
  const { app, files } = await testDevice({ rows: [study, ...manyRecords(study, 1)] });
  jest.spyOn(files, 'openSheet').mockRejectedValueOnce(new Error('No activity'));
  await shareCsv(app, year2026);
  const { text, action } = toastStore.getState().message;
  expect(text).toBe('Sharing didn’t open.');
  action.run();
  await new Promise(setImmediate);
  expect(files.shared).toHaveLength(1);
});

test('the file starts with a byte order mark, without which Excel garbles "Übung 勉強"', async () => {
  const practice = aCategory('Übung 勉強', 1);
  const { text } = await share([practice, aRecord(practice, '08:00', '09:00')]);
  expect([...Buffer.from(text).subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 0x22]);
  expect(read(text)).toMatchObject([{ category: 'Übung 勉強' }]);
});

describe('a long range', () => {
  const records = manyRecords(study, 1001);

  test('is one table, and a double tap shares it once', async () => {
    const { app, files } = await testDevice({ rows: [study, ...records] });
    await Promise.all([shareCsv(app, year2026), shareCsv(app, year2026)]);
    const text = `\uFEFF${csvOf(records, { nearby: records, nameOf: () => 'Study', zone: 'UTC' })}`;
    expect(files.shared).toEqual([{ name: 'sweephand-2026.csv', text }]);
    expect(toastStore.getState().message).toBeNull();
  });

  test('shows its progress, and can be cancelled', async () => {
    const { app, files } = await testDevice({ rows: [study, ...records] });
    const sharing = shareCsv(app, year2026);
    const { text, action } = toastStore.getState().message;
    expect([text, action.label]).toEqual(['Making the file: 0%', 'Cancel']);
    action.run();
    await sharing;
    expect(files.shared).toEqual([]);
  });
});

test('one category’s file has its records alone, with those merged into it, and bears its name', async () => {
  const client = aCategory('R&D / Müller', 1);
  const former = aCategory('Müller', 1, { mergedInto: client.id });
  const { app, files } = await testDevice({
    rows: [
      ...[study, client, former],
      aRecord(client, '06:00', '07:00'),
      aRecord(study, '07:00', '08:00'),
      aRecord(former, '08:00', '08:30'),
    ],
  });
  await shareCsv(app, { unit: 'custom', first: '2026-10-01', last: '2027-01-07' }, client.id);
  const [{ name, text }] = files.shared;
  expect(name).toBe('sweephand-R-D-Müller-2026-10-01-to-2027-01-07.csv');
  expect(read(text).map((row) => row.actual_minutes)).toEqual(['60', '30']);
});
