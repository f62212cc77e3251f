import { findingsOf, readingOf, recordsOf } from '@test/tables';

const tableOf = (...rows) => [
  'activity name;time started;time ended;duration',
  ...rows.map((cells) => ['Study', ...cells].join(';')),
];
const onDays = (...dates) => tableOf(...dates.map((date) => [`${date} 09:00`, `${date} 10:00`]));
const startsOf = (lines, options) => recordsOf(lines, options).map(([, start]) => start);

test.each([
  '2026-01-31 21:30',
  '2026-01-31T21:30:00',
  '2026-01-31T21:30:00.000Z',
  '2026-02-01T03:00:00+05:30',
  '2026-01-31 16:30:00 -0500',
  '2026-01-31 22:30 GMT+1',
  '2026/1/31 21:30',
  '2026年1月31日 21:30',
  '26年1月31日(土)21時30分',
  '２０２６／１／３１　２１：３０',
  '2026/01/31 午後9:30',
  '2026/1/31 下午 09:30:00',
  '2026/1/31 9:30 下午',
  '2026年1月31日下午9点30分',
  '31/01/2026 21h30',
  '31 janvier 2026 à 21 h 30 min 00 s',
  '31.01.2026 21.30 Uhr',
  '31/01/2026 21:30 h',
  '31/01/2026 21:30',
  '31.01.26, 21.30',
  '31. 1. 2026 21:30',
  '1/31/26 9:30 PM',
  '1/31/2026 9:30:00\u202Fp.m.',
  '31 Jan 2026 21:30',
  '31-Jan-26 21:30',
  'Saturday, January 31st, 2026 at 9:30pm',
  '46053.8958333333',
  '46053,8958333333',
  '1769895000',
])('%s is read', (start) => {
  expect(startsOf(tableOf([start, '2026-01-31 23:00']))).toEqual(['2026-01-31 21:30']);
});

describe.each('en-GB en-US de-DE de-AT es-ES es-PE fr-FR pt-BR ja-JP zh-CN'.split(' '))(
  'every month and weekday of %s',
  (locale) => {
    const starts = Array.from({ length: 12 }, (_, month) => Date.UTC(2026, month, 3, 21, 30));

    test.each([
      { month: 'short' },
      { month: 'long' },
      { month: 'short', weekday: 'short' },
      { month: 'long', weekday: 'long' },
    ])('is read as %j', (names) => {
      const { format } = new Intl.DateTimeFormat(locale, {
        ...{ year: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' },
        ...{ hour12: false, timeZone: 'UTC', ...names },
      });
      expect(startsOf(tableOf(...starts.map((start) => [format(start), '23:00'])))).toEqual(
        starts.map((start) => `${new Date(start).toISOString().slice(0, 10)} 21:30`),
      );
    });
  },
);

test.each(['1er mars 2026', '1º de março de 2026', '01. Mrz 26', '1-mar.-26', 'Mar 1 2026'])(
  '%s is read',
  (date) => expect(startsOf(onDays(date))).toEqual(['2026-03-01 09:00']),
);

test.each([
  ['2026-08-01 12:10 AM', '1 August 2026 12 pm', '2026-08-01 00:10', '2026-08-01 12:00'],
  ['2026-08-01 22:00', '2026-08-01 24:00', '2026-08-01 22:00', '2026-08-02 00:00'],
  ['2026/8/1 午前12:10', '午後0:30', '2026-08-01 00:10', '2026-08-01 12:30'],
  ['2026-08-01 9h', '17 Uhr', '2026-08-01 09:00', '2026-08-01 17:00'],
  ['2026-12-31 22:00', '29:30', '2026-12-31 22:00', '2027-01-01 05:30'],
  ['2026-12-31 22:00', '1:15', '2026-12-31 22:00', '2027-01-01 01:15'],
])('%s to %s', (start, end, ...span) => {
  expect(recordsOf(tableOf([start, end]))).toEqual([['Study', ...span]]);
});

test.each([
  '2026-02-30 09:00',
  '2026-13-01 09:00',
  '13/13/2026 09:00',
  '5 jui 2026 09:00',
  'until 31/01/2026 09:00',
  '2026-01-31 25:00',
  '2026-01-31 09:60',
  '2026-01-31 13:00 PM',
  '2026-01-31',
  '09:00',
])('%s is no start, and rolls over into no other day', (start) => {
  const lines = [...onDays('2026-01-05'), `Study;${start};2026-12-01 10:00`];
  expect(findingsOf(lines).leftOut).toEqual({ badStart: [3] });
});

describe('day or month first', () => {
  test('is asked when no date tells', () => {
    const lines = onDays('05/05/2026', '03/04/2026');
    expect(readingOf(lines).question).toEqual({
      topic: 'dateOrder',
      line: 3,
      text: '03/04/2026',
      days: { dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
    });
    expect(startsOf(lines, { dateOrder: 'dayFirst' })[0]).toBe('2026-04-03 09:00');
    expect(startsOf(lines, { dateOrder: 'monthFirst' })[0]).toBe('2026-03-04 09:00');
  });

  test('is settled by one date, however far down', () => {
    const doubtful = Array(5000).fill('03/04/2026');
    expect(startsOf(onDays(...doubtful, '13/12/2026'))[0]).toBe('2026-04-03 09:00');
    expect(startsOf(onDays(...doubtful, '12/13/2026'))[0]).toBe('2026-03-04 09:00');
  });

  test.each([[['13/12/2026', '12/13/2026']], [['13 Dec 2026']], [['2026-12-13']]])(
    'is still asked beside %j',
    (dates) => expect(readingOf(onDays('03/04/2026', ...dates)).question.topic).toBe('dateOrder'),
  );
});

describe('a year of two digits', () => {
  test('may come first, which is asked and not taken for a day in 2005', () => {
    const lines = onDays('26/01/05', '26/1/6', '26/01/30');
    expect(readingOf(lines).question).toMatchObject({ text: '26/01/05' });
    expect(readingOf(lines).question.days).toEqual({
      yearFirst: '2026-01-05',
      dayFirst: '2005-01-26',
    });
    expect(startsOf(lines, { dateOrder: 'yearFirst' })).toEqual(
      ['05', '06', '30'].map((day) => `2026-01-${day} 09:00`),
    );
  });

  test.each([
    ['alone', ['26/01/05']],
    ['around New Year', ['25/12/31', '26/01/01']],
    ['with no zeros', ['26/1/5', '26/1/6', '26/1/30']],
    ['once a month', ['26/01/01', '26/02/01', '26/03/01']],
    ['beside a mistyped date', ['26/01/05', '26/01/06', '26/02/30']],
  ])('may also come first %s', (_, days) =>
    expect(readingOf(onDays(...days)).question.days).toHaveProperty('yearFirst'),
  );

  test('raises no question where it plainly comes last', () => {
    expect(startsOf(onDays('20.12.25', '05.01.26', '06.01.26'))[0]).toBe('2025-12-20 09:00');
    expect(startsOf(onDays('1/5/26', '1/6/26', '3/20/26'))[0]).toBe('2026-01-05 09:00');
  });
});

test('9:00 to 5:00 is remarked, and a night shift is not', () => {
  const lines = tableOf(
    ['2026-01-05 9:00', '5:00'],
    ['2026-01-07 12:30', '1:00'],
    ['2026-01-09 16:30', '9:00'],
  );
  expect(findingsOf(lines).remarks).toEqual({ mayLackPm: [2, 3] });
});

describe('in Berlin', () => {
  const zone = 'Europe/Berlin';

  test('times with no zone are the device’s, and the findings say so', () => {
    const local = onDays('2026-01-15', '2026-07-15');
    expect(startsOf(local, { zone })).toEqual(['2026-01-15 08:00', '2026-07-15 07:00']);
    expect(findingsOf(local, { zone }).assumedZone).toBe(zone);
    const zoned = tableOf(['2026-01-15T09:00Z', '2026-01-15T10:00Z']);
    expect(findingsOf(zoned, { zone }).assumedZone).toBeNull();
  });

  test.each(['06:00', '30:00'])('a night until %s gains the hour that clocks go back', (end) => {
    expect(recordsOf(tableOf(['2026-10-24 22:00', end]), { zone })).toEqual([
      ['Study', '2026-10-24 20:00', '2026-10-25 05:00'],
    ]);
  });

  test.each([
    ['2026-03-29', '01:30', '03:30', '', '00:30', '01:30', false],
    ['2026-03-29', '02:30', '04:00', '', '01:30', '02:00', true],
    ['2026-10-25', '02:45', '02:15', '', '00:45', '01:15', true],
    ['2026-10-25', '02:10', '02:40', '', '00:10', '00:40', true],
    ['2026-10-25', '02:10', '02:40', '1:30:00', '00:10', '01:40', true],
    ['2026-10-25', '02:30', '04:00', '2:30:00', '00:30', '03:00', true],
    ['2026-10-25', '09:00:20', '10:00', '', '08:00:20', '09:00', false],
  ])('%s from %s to %s, lasting "%s"', (day, start, end, duration, from, to, isRemarked) => {
    const lines = tableOf([`${day} ${start}`, `${day} ${end}`, duration]);
    expect(recordsOf(lines, { zone })).toEqual([['Study', `${day} ${from}`, `${day} ${to}`]]);
    expect(findingsOf(lines, { zone }).remarks).toEqual(isRemarked ? { clockChange: [2] } : {});
  });
});

test('start and end decide, and a duration that differs is remarked', () => {
  const lines = tableOf(['2026-01-15 09:00', '2026-01-15 10:10', '1:00:00']);
  expect(recordsOf(lines)).toEqual([['Study', '2026-01-15 09:00', '2026-01-15 10:10']]);
  expect(findingsOf(lines).remarks).toEqual({ otherDuration: [2] });
});
