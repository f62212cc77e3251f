import { readDuration, readHours, readingsOf } from '../readDuration';
import { setLanguage } from '../strings';

const MINUTES = {
  en: {
    'an hour': 60,
    'An hour and a half': 90,
    'hour and a half': 90,
    'one and a half hours': 90,
    'a half hour': 30,
    'two hours, ten minutes': 130,
    'one hour thirty': 90,
    'forty-five minutes': 45,
    'twenty five min': 25,
    'a quarter of an hour': 15,
    'an hour and a quarter': 75,
    'three quarters of an hour': 45,
    ninety: 90,
  },
  de: {
    'eine Stunde': 60,
    'anderthalb Stunden': 90,
    'eineinhalb Std.': 90,
    'zweieinhalb Stunden': 150,
    'zweiundeinhalb Stunden': 150,
    'eine Stunde zwanzig': 80,
    'fünfundvierzig Minuten': 45,
    'Dreißig Minuten': 30,
    'eine Viertelstunde': 15,
    'dreiviertel Stunde': 45,
  },
  es: {
    'una hora': 60,
    'una hora y media': 90,
    'hora y media': 90,
    'hora y cuarto': 75,
    'dos horas y cuarto': 135,
    'una media hora': 30,
    'cuarenta y cinco minutos': 45,
    'tres cuartos de hora': 45,
  },
  fr: {
    'une heure': 60,
    'une heure et demie': 90,
    'une heure trente': 90,
    'deux heures et quart': 135,
    'un quart d’heure': 15,
    "trois quarts d'heure": 45,
    'vingt-cinq minutes': 25,
    'quatre-vingt-dix minutes': 90,
  },
  pt: {
    'uma hora e meia': 90,
    'hora e meia': 90,
    'uma meia hora': 30,
    'duas horas e dez': 130,
    'três horas': 180,
    'uma hora e quarenta e cinco minutos': 105,
  },
  ja: { 一時間: 60, 一時間半: 90, 十分: 10, 十二時間: 720, 二時間十五分: 135, '1時間三十分': 90 },
  zh: {
    两小时: 120,
    一个半小时: 90,
    两个半钟头: 150,
    三十分钟: 30,
    一小时零五分: 65,
    一点五小时: 90,
    一刻钟: 15,
    一百二十分钟: 120,
  },
};

const UNCLEAR = {
  en: [
    ...['a', 'hour', 'hour and 5', 'one thirty', 'one 5', '1 five', 'ten five', 'one, five'],
    ...['one half hour', '2 half hours', 'half one', 'twenty an hour', 'two or three hours'],
  ],
  de: ['Stunde', 'halb zwei', 'zwei halbe Stunden', 'dreizehn Minuten', 'zwei, drei Stunden'],
  es: ['unas horas', 'dos y cuarto', 'una hora menos cuarto', '3 cuartos de hora', 'diez y seis'],
  fr: ['deux demi-heures', 'quatre-vingt minutes', 'soixante-dix minutes', 'dix-huit minutes'],
  pt: ['dezoito minutos', 'duas ou três horas', 'vinte e dez'],
  ja: ['一、二時間', '二三時間', '十数分', '三十分半', '一半'],
  zh: [
    '两三个小时',
    '十几分钟',
    '二三十分钟',
    '二十三四分钟',
    '一点五十',
    '一百二',
    '一半',
    '三个十分钟',
  ],
};

describe.each(Object.keys(MINUTES))('in %s', (code) => {
  beforeEach(() => void setLanguage(code, []));

  test.each(Object.entries(MINUTES[code]))('%j is %d minutes', (typed, value) =>
    expect(readDuration(typed)).toEqual({ ok: true, value }),
  );

  test.each(UNCLEAR[code])('%j is not guessed at', (typed: string) =>
    expect(readingsOf(typed)).toEqual([]),
  );
});

test.each(['ja', 'zh'])('%s reads each numeral from 一 to 九十九', (code) => {
  setLanguage(code, []);
  const units = ['', ...'一二三四五六七八九'];
  const tens = ['', '十', ...units.slice(2).map((unit) => `${unit}十`)];
  const numerals = tens.flatMap((ten) => units.map((unit) => ten + unit)).slice(1);
  expect(numerals.map((numeral) => readingsOf(`${numeral}分`))).toEqual(
    numerals.map((_, index) => [index + 1]),
  );
});

test('where hours are asked for, a bare number in words is hours too', () => {
  setLanguage('en', []);
  expect(['nine', 'thirty-five', 'ninety minutes', 'a quarter'].map(readHours)).toEqual([
    540, 2100, 90, 15,
  ]);
});
