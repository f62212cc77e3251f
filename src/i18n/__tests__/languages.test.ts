import fc from 'fast-check';
import { HOUR, MINUTE } from '@/core/time';
import { MADE_UP, offerLanguages } from '@test/madeUpLanguage';
import {
  dateRangeText,
  dateText,
  dayTitle,
  shortDateText,
  shortDateWithYearText,
  weekdayAndNumberText,
  weekdayTitle,
} from '../dates';
import { lengthPhrase, spokenDuration, timeLeftPhrase } from '../durations';
import { LANGUAGES } from '../languages';
import { readDuration } from '../readDuration';
import { setLanguage, t } from '../strings';
import { clockText, hourText } from '../times';

const TODAY = '2027-01-07';

offerLanguages(MADE_UP);

const deviceIn = (...tags) =>
  tags.map((tag) => {
    const { language, script, region } = new Intl.Locale(tag);
    return { code: language, script, region };
  });

test.each([
  [['de-AT'], undefined, 'de-AT'],
  [['rm-CH', 'de-CH', 'en-CH'], undefined, 'de-CH'],
  [['en-US', 'de-US'], undefined, 'en-US'],
  [['en-US'], 'de', 'de-DE'],
  [['de-DE'], 'a language since removed', 'de-DE'],
  [['th-TH'], undefined, 'en-GB'],
  [['zh-CN'], undefined, 'zh-Hans-CN'],
  [['zh-Hant-TW', 'ja-TW'], undefined, 'ja-JP'],
  [[], undefined, 'en-GB'],
])('a device in %j with the choice %j gets %s', (tags, choice, locale) =>
  expect(setLanguage(choice, deviceIn(...tags)).locale).toBe(locale),
);

test('only the table in use is loaded, and only once', () => {
  for (const language of LANGUAGES) jest.spyOn(language, 'table');
  setLanguage(undefined, deviceIn('ja-JP', 'de-JP'));
  setLanguage('ja', deviceIn('ja-JP'));
  expect(LANGUAGES.flatMap(({ code, table }) => table.mock.calls.map(() => code))).toEqual(['ja']);
});

test('the dial’s title has a capital in French too', () => {
  setLanguage(undefined, deviceIn('fr-FR'));
  expect(weekdayAndNumberText(TODAY)).toBe('Jeudi 7');
});

test.each([
  ['fr-FR', ['Lundi 1er février', '1er janvier 2026', '1er–7 février', 'Lundi 1er', '21 janvier']],
  [
    'pt-BR',
    [
      'Segunda-feira, 1º de fevereiro',
      '1º de janeiro de 2026',
      '1º–7 de fevereiro',
      'Segunda-feira, 1º',
      '21 de janeiro',
    ],
  ],
  ['ja-JP', ['2月1日月曜日', '2026年1月1日', '2月1日〜7日', '1日（月曜日）', '1月21日']],
])('a month’s first day in %s', (tag, texts) => {
  setLanguage(undefined, deviceIn(tag));
  expect([
    dayTitle('2027-02-01', TODAY),
    dateText('2026-01-01', TODAY),
    dateRangeText('2027-02-01', '2027-02-07', TODAY),
    weekdayAndNumberText('2027-02-01'),
    dateText('2027-01-21', TODAY),
  ]).toEqual(texts);
});

test.each([
  ['pt-PT', ['1/02', '17/02', '17/03/2027']],
  ['pt-BR', ['1º de fev.', '17 de fev.', '17 de mar. de 2027']],
  ['en-US', ['Feb 1', 'Feb 17', 'Mar 17, 2027']],
])('a short date in %s has its day and its month', (tag, texts) => {
  setLanguage(undefined, deviceIn(tag));
  expect([
    shortDateText('2027-02-01'),
    shortDateText('2027-02-17'),
    shortDateWithYearText('2027-03-17'),
  ]).toEqual(texts);
});

test.each([
  ['ja', ['午前0:05', '午後0:05', '午後3:40', '午後0時']],
  ['zh', ['上午0:05', '下午12:05', '下午3:40', '下午12点']],
])('midnight and noon on a 12-hour clock in %s', (code, texts) => {
  setLanguage(code, []);
  const local = { zone: 'UTC', uses24Hours: false };
  const times = [5, 12 * 60 + 5, 15 * 60 + 40].map((minute) => clockText(minute, local));
  expect([...times, hourText(12, local)]).toEqual(texts);
});

test('an American sees the month first', () => {
  setLanguage(undefined, deviceIn('en-US'));
  expect([
    dateText(TODAY, TODAY),
    dayTitle('2027-01-05', TODAY),
    dayTitle('2026-12-31', TODAY),
    dateRangeText('2027-01-04', '2027-01-10', TODAY),
    dateRangeText('2026-12-07', '2026-12-13', TODAY),
    dateRangeText('2026-12-28', '2027-01-03', TODAY),
    weekdayAndNumberText(TODAY),
    weekdayTitle('sunday'),
  ]).toEqual([
    'January 7',
    'Tuesday, January 5',
    'Thursday, December 31, 2026',
    'January 4–10',
    'December 7–13, 2026',
    'December 28–January 3',
    'Thursday 7',
    'Sunday',
  ]);
});

test('in Japanese the weekday comes last', () => {
  setLanguage('ja', []);
  expect(dayTitle('2026-12-31', TODAY)).toBe('2026年12月31日木曜日');
});

test('a Japanese range has both of its days, and its year in front', () => {
  setLanguage('ja', []);
  expect([
    dateRangeText('2027-10-04', '2027-10-10', TODAY),
    dateRangeText('2026-12-07', '2026-12-12', TODAY),
    dateRangeText('2026-06-29', '2026-07-05', TODAY),
    dateRangeText('2027-06-28', '2027-07-04', TODAY),
  ]).toEqual(['10月4日〜10日', '2026年12月7日〜12日', '2026年6月29日〜7月5日', '6月28日〜7月4日']);
});

test.each([
  ['en-GB', '3,650 changes waiting'],
  ['en-DE', '3.650 changes waiting'],
])('numbers follow the region of %s', (tag, text) => {
  setLanguage(undefined, deviceIn(tag));
  expect(t('sync.waiting', { count: 3650 })).toBe(text);
});

test('so do the hours of a long total', () => {
  setLanguage(undefined, deviceIn('en-DE'));
  expect(lengthPhrase(3788 * HOUR)).toEqual({ shown: '3.788\u00a0h', spoken: '3.788 hours' });
});

test.each([
  ['es', ['falta 1 minuto', 'faltan 38 minutos', 'falta 1 hora y 5 minutos', 'faltan 2 horas']],
  ['pt', ['falta 1 minuto', 'faltam 38 minutos', 'falta 1 hora e 5 minutos', 'faltam 2 horas']],
])('in %s, the countdown’s verb agrees with its length', (code, texts) => {
  setLanguage(code, []);
  expect([1, 38, 65, 120].map((minutes) => timeLeftPhrase(minutes * MINUTE).spoken)).toEqual(texts);
});

test('a language with three plural forms gets each', () => {
  setLanguage(MADE_UP.code, []);
  expect([1, 3, 11, 21, 125].map((minutes) => spokenDuration(minutes * MINUTE))).toEqual([
    '1 тик',
    '3 тика',
    '11 тикова',
    '21 тик',
    '2 звона и 5 тикова',
  ]);
});

test.each([
  ['de', '1 Std', 60],
  ['de', '1,5 Std.', 90],
  ['de', '1 Std. 30 Min.', 90],
  ['de', '2 stunden und 5 minuten', 125],
  ['de', '1h30m', 90],
  ['ja', '1時間30分', 90],
  ['ja', '１時間３０分', 90],
  ['ja', '1時間半', 90],
  ['ja', '１じかんはん', 90],
  ['ja', '４５分間', 45],
  ['ja', '１：３０', 90],
  ['zh', '1。5小时', 90],
  ['zh', '1个半小时', 90],
  ['zh', '1个半钟', 90],
  ['zh', '半小时', 30],
  ['zh', '半个小时', 30],
  ['de', 'eine halbe Stunde', 30],
  ['es', '1 hora y media', 90],
  ['es', 'media hora', 30],
  ['es', '1’5 horas', 90],
  ['fr', '1h30', 90],
  ['fr', '1h1/2', 90],
  ['fr', '45 mn', 45],
  ['fr', '1 heure et demie', 90],
  ['fr', 'une demi-heure', 30],
  ['pt', '2 horas e meia', 150],
  ['de', '2 einhalb Stunden', 150],
  ['en', '1 and a half hours', 90],
  ['en', 'half an hour', 30],
])('in %s, %j is %d minutes', (code, typed, value) => {
  setLanguage(code, []);
  expect(readDuration(typed)).toEqual({ ok: true, value });
});

test('a name is shown and spoken as typed, whatever it looks like', () => {
  const piece = fc.constantFrom(
    ...['Swim 400 m', '2 h', '{{x}}', '{name}', '{-name}', '{likely, length}', '$t(common.save)'],
    ...['$&', '$1', '<b>', '&', '/', '{', '}', '$t(', ')', ' '],
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, minLength: 1, maxLength: 4 }), (name) => {
      expect(t('insights.usually', { name, planned: 30 * MINUTE, likely: 60 * MINUTE })).toEqual({
        shown: `Your 30\u00a0m of ${name} usually takes 1\u00a0h`,
        spoken: `Your 30 minutes of ${name} usually takes 1 hour`,
      });
    }),
    { numRuns: 500 },
  );
});
