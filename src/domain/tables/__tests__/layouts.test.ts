import { parse, unparse } from 'papaparse';
import { SAMPLE_RECORDS, SAMPLE_TABLES } from '@test/sampleTables';
import { findingsOf, readingOf, recordsOf } from '@test/tables';
import { rolesToPick, withPick } from '../pickedColumns';

function gridOf(lines) {
  const { data } = parse(lines.join('\n'), { delimiter: ',' });
  return data.map((cells) => data[0].map((_, column) => cells[column] ?? ''));
}

const SAVED_WITH = {
  'a byte order mark': (lines) => `\uFEFF${lines.join('\n')}`,
  'Windows line ends': (lines) => `${lines.join('\r\n')}\r\n`,
  'old Mac line ends': (lines) => lines.join('\r'),
  'mixed line ends': (lines) => lines.map((line, index) => (index % 2 ? line : `${line}\r`)),
  semicolons: (lines) => `sep=;\n${unparse(gridOf(lines), { delimiter: ';' })}`,
  tabs: (lines) => unparse(gridOf(lines), { delimiter: '\t' }),
  'a space after each comma': (lines) => unparse(gridOf(lines), { delimiter: ', ', quotes: true }),
  'headings in capitals': ([header, ...rows]) => [header.toUpperCase(), ...rows],
  'its columns reversed': (lines) => unparse(gridOf(lines).map((cells) => cells.reverse())),
  'a title above': (lines) => ['Report; all projects', 'Made,2026-12-01 10:00', '', ...lines],
  'totals below': (lines) => [...lines, ',,,', 'Total,,,,,,,,,,,,540'],
  'empty rows': (lines) => lines.flatMap((line) => [line, '', '  ', ',,']),
};

describe.each(Object.entries(SAMPLE_TABLES))('a table from %s', (source, lines) => {
  test('is recognised, and gives its records with nothing to remark', () => {
    expect(recordsOf(lines)).toEqual(SAMPLE_RECORDS);
    const findings = findingsOf(lines);
    expect(findings).toMatchObject({ source, rowCount: 2 });
    expect([findings.leftOut, findings.remarks]).toEqual([{}, {}]);
  });

  test.each(Object.entries(SAVED_WITH))('gives the same when saved with %s', (_, save) => {
    expect(findingsOf(save(lines))).toEqual(findingsOf(lines));
  });
});

test('aTimeLogger is known in any language by the order of its columns', () => {
  const lines = [
    '"Aktivität","Dauer","Von","Bis","Kommentar"',
    ...SAMPLE_TABLES.aTimeLogger.slice(1),
  ];
  expect(findingsOf(lines)).toEqual(findingsOf(SAMPLE_TABLES.aTimeLogger));
});

test('TimeTagger’s full export may count seconds, and its first tag is the category', () => {
  const lines = [
    'key\tstart\tstop\ttags\tdescription',
    'aB3x\t1795424700\t1795430100\t#study #library\tNotes #study #library',
  ];
  expect(recordsOf(lines, { zone: 'Asia/Tokyo' })).toEqual([
    ['#study', '2026-11-23 09:05', '2026-11-23 10:35', 'Notes #study #library'],
  ]);
});

test('with several people it asks whose rows, and takes only those', () => {
  const [header, sleep, study] = SAMPLE_TABLES.clockify;
  const lines = [header, study.replace('Owner', 'Guest'), sleep, study, '"Total"'];
  expect(readingOf(lines).question).toEqual({
    topic: 'person',
    people: [
      { name: 'Owner', count: 2 },
      { name: 'Guest', count: 1 },
    ],
  });
  expect(recordsOf(lines, { person: 'Owner' })).toEqual(SAMPLE_RECORDS);
  expect(findingsOf(lines, { person: 'Guest' }).rowCount).toBe(1);
});

describe('any other table', () => {
  const rows = [
    `1;23.11.2026;09:05;10:35;Study;"Read ""Dune"", ch. 2; slowly";1,5`,
    '2;23.11.2026;23:30;07:00;Sleep;;7,5',
  ];
  const lines = ['Stundenzettel', '', 'Nr;Tag;Von;Bis;Was;Notiz;Stunden', ...rows];
  const columns = { startDate: 1, start: 2, end: 3, category: 4, note: 5 };

  test('asks for its columns, with an example of each and a guess', () => {
    const { question } = readingOf(lines);
    expect(question).toMatchObject({ topic: 'columns', guess: columns });
    expect(question.columns.slice(1, 3)).toEqual([
      { index: 1, heading: 'Tag', example: '23.11.2026', content: 'date' },
      { index: 2, heading: 'Von', example: '09:05', content: 'time' },
    ]);
    expect(recordsOf(lines, { columns })).toEqual(SAMPLE_RECORDS);
  });

  test('loses no row when it has no headings', () => {
    expect(recordsOf(rows, { columns: readingOf(rows).question.guess })).toEqual(SAMPLE_RECORDS);
  });

  test('is guessed by its headings first, and needs no date beside times that have one', () => {
    const { question } = readingOf([
      'Notes,End,Duration,Start,Activity',
      'Essay,2026-11-23 10:35,1:30,2026-11-23 09:05,Study',
    ]);
    expect(question.guess).toEqual({ note: 0, end: 1, start: 3, category: 4 });
    expect(rolesToPick(question.columns, question.guess)).not.toContain('startDate');
  });

  test.each([
    'Kunde;Projekt;Beschreibung;Benutzer;Dauer (h);Startdatum;Enddatum;Startzeit;Endzeit',
    'Cliente;Proyecto;Descripción;Usuario;Duración (h);Fecha de inicio;Fecha de finalización;Hora de inicio;Hora de finalización',
    'Client;Projet;Description;Utilisateur;Durée (h);Date de début;Date de fin;Heure de début;Heure de fin',
    'Cliente;Projeto;Descrição;Usuário;Duração (h);Data de início;Data final;Hora de início;Hora de término',
    '顧客;プロジェクト;説明;ﾕｰｻﾞｰ;所要時間;開始日;終了日;開始時刻;終了時刻',
    '客户;项目;描述;用户;时长;开始日期;结束日期;开始时间;结束时间',
  ])('keeps people apart, and is guessed right, under %s', (header) => {
    const table = [
      header,
      'Clinic;Work;On call;Owner;25:00;2026-11-23;2026-11-24;08:00;09:00',
      'Clinic;Work;;Guest;1:00;2026-11-23;2026-11-23;08:00;09:00',
    ];
    const { guess } = readingOf(table).question;
    expect(readingOf(table, { columns: guess }).question.topic).toBe('person');
    expect(recordsOf(table, { columns: guess, person: 'Owner' })).toEqual([
      ['Work', '2026-11-23 08:00', '2026-11-24 09:00', 'On call'],
    ]);
  });

  test.each([
    [['A,B,C,D,E', 'Work,2026-11-23,08:00,2026-11-24,09:00']],
    [['What,Start date,End date', 'Work,2026-11-23 08:00,2026-11-24 09:00']],
  ])('keeps the whole of a shift of 25 hours, as guessed from %j', (table) => {
    expect(recordsOf(table, { columns: readingOf(table).question.guess })).toEqual([
      ['Work', '2026-11-23 08:00', '2026-11-24 09:00'],
    ]);
  });

  test('does not pass its last rows off as totals', () => {
    const last = [
      '3;24.11.2026;９：００;１０：００;Study',
      '4;25.11.2026;noon;late;Study',
      ';Summe;;;Alles;;10',
    ];
    const { records, leftOut } = findingsOf([...lines, ...last], { columns });
    expect(records).toHaveLength(3);
    expect(leftOut).toEqual({ badStart: [7] });
  });

  test('does not take people for categories', () => {
    const lines = ['Employee,What,In,Out', 'Owner,Study,2026-11-23 09:05,2026-11-23 10:35'];
    expect(readingOf(lines).question.guess).toEqual({ category: 1, start: 2, end: 3 });
  });

  test('has one role for a column', () => {
    expect(withPick({ category: 4, note: 5 }, 'category', 5)).toEqual({ category: 5 });
  });
});

describe('a refusal names its cause', () => {
  const [header, study, sleep] = SAMPLE_TABLES.simpleTimeTracker;

  test.each([
    [{ cause: 'noRows' }, ''],
    [{ cause: 'noRows' }, [header, '']],
    [{ cause: 'notATable' }, ['Dear diary', 'Nothing happened.']],
    [{ cause: 'noStarts' }, ['Date,Project,Hours,Rate', '2026-11-23,Study,1.50,20.00']],
    [{ cause: 'noStarts' }, ['Date,Project,Hours', '2026-11-23,Study,1:30']],
    [{ cause: 'noStarts' }, ['Date,Project,Hours', '46349,Study,2']],
    [{ cause: 'noEnds' }, ['When,Project,Hours', '2026-11-23 09:05,Study,"1,5"']],
    [{ cause: 'noDates' }, ['From,To,Project', '09:05,10:35,Study']],
    [{ cause: 'badStarts', line: 2, text: '23 XI 26 9h05' }, [header, 'Study,23 XI 26 9h05,10h35']],
    [{ cause: 'openQuote', line: 3 }, [header, study, '"Rest,2026-11-23 11:00', sleep]],
    [{ cause: 'openQuote', line: 2 }, [header, `"Rest${'\nx'.repeat(2_000_000)}`]],
  ])('%j', (refusal, lines) => expect(readingOf(lines)).toEqual({ kind: 'refusal', refusal }));

  test('over 500,000 rows', () => {
    const text = `${header}\n${'a,2026,b\n'.repeat(500_001)}`;
    expect(readingOf(text).refusal).toEqual({ cause: 'tooManyRows' });
  });

  test('over 1,000 new categories', () => {
    const rows = Array.from({ length: 1001 }, (_, index) =>
      study.replace('Study', `Task ${index}`),
    );
    expect(readingOf([header, ...rows]).refusal).toEqual({ cause: 'tooManyCategories' });
  });
});
