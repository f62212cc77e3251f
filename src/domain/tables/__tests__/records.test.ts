import fc from 'fast-check';
import { aCategory, aRecord, at, iso } from '@test/rows';
import { SAMPLE_TABLES } from '@test/sampleTables';
import { findingsOf, recordsOf } from '@test/tables';
import { csvOf } from '../../statistics/csv';

const HEADER = 'activity name,time started,time ended,comment';
const row = (name, start, end, note = '') =>
  `${name},2027-01-07 ${start},2027-01-07 ${end},"${note}"`;

test('each row that is left out has its line and reason, counting a note’s own lines', () => {
  const findings = findingsOf([
    HEADER,
    row('Study', '01:00', '01:03', 'two\nlines'),
    row('Blink', '02:00', '02:02:59'),
    '',
    row('Study', '09:30', '10:01'),
    row('Study', '04:00', '03:00'),
    'Study,,,no times',
    'Study,2027-01-07 05:00,,still running',
    'Study,1999-12-31 05:00,1999-12-31 06:00',
    row('Study', '01:00', '01:03', 'two\nlines'),
    'Study,2027-01-0',
  ]);
  expect(findings.leftOut).toEqual({
    tooShort: [4],
    future: [6],
    backwards: [7],
    badStart: [8, 13],
    badEnd: [9],
    ancient: [10],
    repeated: [11],
  });
  expect(findings).toMatchObject({
    rowCount: 9,
    records: [{ note: 'two\nlines', unplanned: true }],
    categories: [{ name: 'Study' }],
  });
});

test('overlapping rows are kept and marked, also against what the device has', () => {
  const work = aCategory('Work', 1);
  const { records, remarks } = findingsOf(
    [
      HEADER,
      row('Music', '03:00', '03:30'),
      row('Study', '01:00', '04:00'),
      row('Music', '01:30', '02:00'),
      row('Study', '04:00', '05:00'),
      row('Music', '08:00', '09:00'),
    ],
    { rows: [work, aRecord(work, '08:00', '09:00')] },
  );
  expect(records).toHaveLength(5);
  expect(remarks).toEqual({ overlap: [2, 3, 4, 6] });
});

test('names and notes are shortened by code points, and a missing name is filled in', () => {
  const lines = [
    HEADER,
    row('📚'.repeat(30), '01:00', '02:00', '🌿'.repeat(200)),
    row('🎻'.repeat(31), '02:00', '03:00', '🌿'.repeat(100_000)),
    row(' ', '03:00', '04:00'),
  ];
  expect(recordsOf(lines).map(([name, , , note]) => [name, note])).toEqual([
    ['📚'.repeat(30), '🌿'.repeat(200)],
    [`${'🎻'.repeat(29)}…`, `${'🌿'.repeat(199)}…`],
    ['Imported', undefined],
  ]);
  expect(findingsOf(lines).remarks).toEqual({ longName: [3], longNote: [3], noCategory: [4] });
});

describe('categories', () => {
  const tableOf = (...names) => [
    HEADER,
    ...names.map((name, hour) => row(name, `0${hour}:00`, `0${hour}:30`)),
  ];

  test('are matched by name, whatever its case, archived or merged', () => {
    const cafe = aCategory('Café Straße', 1, { archived: true });
    const work = aCategory('Work', 2);
    const job = aCategory('Job', 3, { mergedInto: work.id });
    const { records, categories } = findingsOf(tableOf('CAFE\u0301  STRASSE', 'work', 'Job'), {
      rows: [cafe, work, job],
    });
    expect(records.map(({ categoryId }) => categoryId)).toEqual([cafe.id, work.id, work.id]);
    expect(categories).toEqual([]);
  });

  test('of two that read alike, each takes the rows with its own spelling', () => {
    const rows = [aCategory('TOEIC', 1), aCategory('ＴＯＥＩＣ', 2)];
    const { records } = findingsOf(tableOf('TOEIC', 'ＴＯＥＩＣ'), { rows });
    expect(records.map(({ categoryId }) => categoryId)).toEqual(rows.map(({ id }) => id));
  });

  test('one that was deleted is made anew', () => {
    const deleted = aCategory('Work', 1, { removed: true, archived: true, isActiveInSlot: false });
    const { records, categories } = findingsOf(tableOf('Work'), { rows: [deleted] });
    expect(categories).toMatchObject([{ id: records[0].categoryId, isActiveInSlot: true }]);
    expect(categories[0].id).not.toBe(deleted.id);
  });

  test('the one for rows that name none is found again in another language', () => {
    const { categories } = findingsOf(tableOf(''), { fallbackName: 'Importiert' });
    expect(findingsOf(tableOf(''), { rows: categories })).toMatchObject({
      categories: [],
      records: [{ categoryId: categories[0].id }],
    });
  });

  test('long names that begin alike stay apart, and are found again by a later file', () => {
    const [lecture, lab, other] = ['Lecture', 'Lab group', 'Other Lab group'].map(
      (part) => `Introduction to Computer Science: ${part}`,
    );
    const { categories } = findingsOf(tableOf(lecture, lab, other));
    expect(categories.map(({ name }) => name)).toEqual([
      'Introduction to Computer Scie…',
      'Introduction to Com… Lab group',
      'Introduction to Computer Sc… 2',
    ]);
    expect(findingsOf(tableOf(lab), { rows: categories })).toMatchObject({
      categories: [],
      records: [{ categoryId: categories[1].id }],
    });
  });

  test('the most used new ones take the free rings', () => {
    const rows = [aCategory('Work', 1), aCategory('Rest', 3), aCategory('Gym', 4)];
    const lines = tableOf('Cook', 'Read', 'Walk', 'walk', 'WALK', 'Read', 'Work');
    expect(findingsOf(lines, { rows }).categories).toMatchObject([
      { name: 'Walk', slot: 2, isActiveInSlot: true },
      { name: 'Read', slot: 5, isActiveInSlot: true },
      { name: 'Cook', isActiveInSlot: false },
    ]);
  });
});

describe('our own export', () => {
  const exportOf = (records, { name }) =>
    csvOf(records, { nearby: records, nameOf: () => name, zone: 'America/St_Johns' });
  const lived = ({ id, categoryId, updatedAt, rev, stamps, ...fields }) => fields;

  test('from the first release keeps its plan and first estimate', () => {
    expect(findingsOf(SAMPLE_TABLES.sweephand).records).toMatchObject([
      {
        plannedStart: iso('2026-11-23T09:05Z'),
        plannedEnd: iso('2026-11-23T10:20Z'),
        firstPlannedEnd: iso('2026-11-23T10:05Z'),
      },
      { unplanned: true },
    ]);
  });

  test('comes back as the same records, whatever the text', () => {
    const textOf = (units) =>
      fc
        .string({ unit: fc.constantFrom(...units) })
        .map((text) => text.trim())
        .filter(Boolean);
    const marks = `'''",;=+-@\\aé📚`;
    const plans = fc.constantFrom(
      { unplanned: true },
      { plannedStart: iso('07:55'), plannedEnd: iso('08:40') },
      { plannedEnd: iso('09:15:20'), firstPlannedEnd: iso('08:45:20') },
    );
    fc.assert(
      fc.property(textOf(marks), textOf(`${marks} \t\r\n\u0301`), plans, (name, note, plan) => {
        const category = aCategory(name, 1);
        const record = aRecord(category, '08:00', '09:00', { ...plan, note });
        const { records, categories } = findingsOf(exportOf([record], category));
        expect(categories).toMatchObject([{ name }]);
        expect(records.map(lived)).toEqual([lived(record)]);
      }),
      {
        numRuns: 300,
        examples: [
          ["'=1", "'twas", {}],
          ['=1+1', "''-5", {}],
        ],
      },
    );
  });

  test('adds nothing to the device that made it, even after a rename or a new note', () => {
    const study = aCategory('Study', 1);
    const timed = aRecord(study, '08:00:10.250', '09:00:40.900', { note: 'Essay' });
    const file = exportOf([timed], study);
    for (const rows of [
      [study, timed],
      [{ ...study, name: 'Thesis' }, timed],
      [study, { ...timed, note: 'Essay, part 2' }],
    ]) {
      expect(findingsOf(file, { rows })).toMatchObject({
        categories: [],
        records: [],
        leftOut: { alreadyHere: [2] },
      });
    }
  });

  test('of many slices is read whole, with a line break in every note', () => {
    const study = aCategory('Study', 1);
    const hour = (count) => new Date(at('2026-01-01T00:00Z') + count * 3_600_000).toISOString();
    const records = Array.from({ length: 1500 }, (_, index) =>
      aRecord(study, hour(index), hour(index + 1), {
        note: `"${index}",\r\n${'x'.repeat(index % 90)}.`,
      }),
    );
    const findings = findingsOf(`${exportOf(records, study)}\r\nStudy,${hour(0)},${hour(0)}`);
    expect(findings.records.map(lived)).toEqual(records.map(lived));
    expect(findings.leftOut).toEqual({ tooShort: [3002] });
  });
});

test('a copy of the file that has lost its seconds adds nothing', () => {
  const { categories, records } = findingsOf([HEADER, row('Study', '08:00:41', '09:00:07')]);
  const again = findingsOf([HEADER, row('Study', '08:00', '09:00')], {
    rows: [...categories, ...records],
  });
  expect(again.leftOut).toEqual({ alreadyHere: [2] });
});

test('two rows that differ only in their notes are two records, also after half an import', () => {
  const lines = [
    HEADER,
    row('Study', '08:00', '09:00', 'one'),
    row('Study', '08:00', '09:00', 'two'),
  ];
  const { categories, records } = findingsOf(lines);
  expect(findingsOf(lines, { rows: [...categories, records[0]] }).records).toEqual([records[1]]);
});
