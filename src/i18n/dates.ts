import { addDays, daysBetween, utcMidnight, WEEKDAYS, type Day, type Weekday } from '@/core/days';
import { remembering } from '@/core/remembering';
import type { DateRange } from '@/domain/period';
import { t, translator } from './strings';

/** Also where the usual calendar is another. On iOS, Hermes's `calendar` option finds no "gregory". */
const GREGORIAN = '-u-ca-gregory';

/**
 * A date's last short number, unless that is the month, as in Portugal's "17/02". On iOS, Hermes's
 * `formatToParts` finds no day in "10月10日".
 */
const DAY_NUMBER = /(?<!\/)\b\d\d?\b(?!.*\b\d\d?\b)/;

export const dayNumberText = (day: Day): string => String(Number(day.slice(8)));

/** The number as a date has it. Intl does not know that French writes "1er janvier". */
const numberInDate = (day: Day): string =>
  day.endsWith('-01') ? t('date.firstOfMonth') : dayNumberText(day);

/** Intl is slow, and each item of a plan asks for its day's name. */
function dayStyle(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const writerFor = remembering((locale: string) => {
    const formatter = new Intl.DateTimeFormat(locale + GREGORIAN, { ...options, timeZone: 'UTC' });
    return remembering((day: Day) => {
      const text = formatter.format(utcMidnight(day));
      return options.day ? text.replace(DAY_NUMBER, numberInDate(day)) : text;
    });
  });
  return (day) => writerFor(translator().locale)(day);
}

export const weekdayText = dayStyle({ weekday: 'long' });
export const shortWeekdayText = dayStyle({ weekday: 'short' });
const weekdayLetterText = dayStyle({ weekday: 'narrow' });
const monthAndYearText = dayStyle({ month: 'long', year: 'numeric' });
export const monthNameText = dayStyle({ month: 'long' });
export const shortMonthText = dayStyle({ month: 'short' });
export const monthLetterText = dayStyle({ month: 'narrow' });
export const yearText = dayStyle({ year: 'numeric' });
/** "7 Jan". */
export const shortDateText = dayStyle({ day: 'numeric', month: 'short' });
/** "7 Jan 2027". */
export const shortDateWithYearText = dayStyle({ day: 'numeric', month: 'short', year: 'numeric' });

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "January 2027", as a title. */
export const monthText = (day: Day): string => capitalised(monthAndYearText(day));

const A_MONDAY = '2024-01-01';

const aDayOn = (weekday: Weekday): Day => addDays(A_MONDAY, WEEKDAYS.indexOf(weekday));

/** A weekday as a title, so with a capital in French too. */
export const weekdayTitle = (weekday: Weekday): string => capitalised(weekdayText(aDayOn(weekday)));

export const weekdayLetter = (weekday: Weekday): string => weekdayLetterText(aDayOn(weekday));

/** "Thursday 7". The order is the table's, since Intl gives an American "7 Thursday". */
export const weekdayAndNumberText = (day: Day, nameOf = weekdayText): string =>
  capitalised(t('date.weekdayAndNumber', { weekday: nameOf(day), number: numberInDate(day) }));

const DATE = { day: 'numeric', month: 'long' } as const;
const withoutYear = dayStyle(DATE);
const withYear = dayStyle({ ...DATE, year: 'numeric' });
const withWeekday = dayStyle({ ...DATE, weekday: 'long' });
const withWeekdayAndYear = dayStyle({ ...DATE, weekday: 'long', year: 'numeric' });

const isSameYear = (day: Day, other: Day): boolean => day.slice(0, 4) === other.slice(0, 4);

/** "6 January" or "January 6", with the year unless it is today's. */
export const dateText = (day: Day, today: Day): string =>
  isSameYear(day, today) ? withoutYear(day) : withYear(day);

/** "Wednesday 6 January", with the year unless it is today's. */
export function weekdayAndDateText(day: Day, today: Day): string {
  const text = withWeekday(day);
  if (isSameYear(day, today)) return text;
  // British dates gain a comma with the year alone, which would make History's headings uneven.
  return text.includes(',') ? withWeekdayAndYear(day) : withWeekdayAndYear(day).replace(',', '');
}

/** "Today", "Yesterday" or "Wednesday 6 January". */
export function dayTitle(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (daysBetween(day, today) === 1) return t('common.yesterday');
  return capitalised(weekdayAndDateText(day, today));
}

/** Japanese and Chinese begin a date with its year, so there the first date carries it. */
function acrossMonthsText(first: Day, last: Day, today: Day): string {
  const yearLeads = withYear(last).startsWith(last.slice(0, 4));
  return t('date.range', {
    first: dateText(first, yearLeads ? today : first),
    last: dateText(last, yearLeads ? first : today),
  });
}

/** "4–10 January", "January 4–10" or "28 December–3 January". Hermes has no `formatRange`. */
export function dateRangeText(first: Day, last: Day, today: Day): string {
  if (first.slice(0, 7) !== last.slice(0, 7)) return acrossMonthsText(first, last, today);
  return dateText(last, today).replace(
    DAY_NUMBER,
    t('date.rangeOfNumbers', { first: numberInDate(first), last: numberInDate(last) }),
  );
}

/** A week's two years go without saying, but those of a longer range do not. */
function anyRangeText(first: Day, last: Day, today: Day): string {
  if (first === last) return dateText(first, today);
  return isSameYear(first, last)
    ? dateRangeText(first, last, today)
    : t('date.range', { first: shortDateWithYearText(first), last: shortDateWithYearText(last) });
}

export function periodTitle({ unit, first, last }: DateRange, today: Day): string {
  switch (unit) {
    case 'day':
      return dayTitle(first, today);
    case 'week':
      return dateRangeText(first, last, today);
    case 'month':
      return monthText(first);
    case 'year':
      return yearText(first);
    case 'custom':
      return anyRangeText(first, last, today);
    case 'all':
      return t('period.all');
  }
}
