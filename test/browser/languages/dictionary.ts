import { addDays, WEEKDAYS } from '@/core/days';
import * as dates from '@/i18n/dates';
import { en } from '@/i18n/en';
import { ENGLISH, type Language } from '@/i18n/languages';
import { setLanguage } from '@/i18n/strings';
import { TIME_ARTICLE } from '@/i18n/timeArticles';

type Pairs = [own: string, english: string][];

export interface Dictionary {
  strings: Pairs;
  dates: Pairs;
}

const TODAY = '2027-01-07';
const DAYS = Array.from({ length: 400 }, (_, index) => addDays(TODAY, index - 200));
const DATE_STYLES = [
  dates.dayTitle,
  dates.weekdayAndDateText,
  (day) => dates.weekdayAndNumberText(day),
  dates.weekdayText,
  dates.shortWeekdayText,
  dates.shortDateText,
  dates.monthText,
  dates.shortMonthText,
];

function datesIn({ code }: Language) {
  setLanguage(code, []);
  return [
    ...DATE_STYLES.flatMap((write) => DAYS.map((day) => write(day, TODAY))),
    ...WEEKDAYS.map(dates.weekdayTitle),
  ];
}

/** A string with each form of its article before a time. */
const wordingsOf = (text: string) => [
  ...new Set([
    text.replace(TIME_ARTICLE, '$1 '),
    text.replace(TIME_ARTICLE, (_, one, other = one) => `${other} `),
  ]),
];

/** All that the app can say in a language, each beside its English. */
export function dictionaryOf(language: Language): Dictionary {
  const [own, english] = [language, ENGLISH].map(datesIn);
  return {
    strings: Object.entries(language.table()).flatMap(([key, text]) =>
      wordingsOf(text).map((own): Pairs[number] => [own, en[key]]),
    ),
    dates: [...new Map(own.map((text, index) => [text, english[index]]))],
  };
}
