import { addDays, daysBetween, utcMidnight, WEEKDAYS, type Day, type Weekday } from '@/core/days';
import { remembering } from '@/core/remembering';
import type { DateRange } from '@/domain/period';
import { t, translator } from './strings';

/** `make`, done once for each locale, at its first use. */
function forEachLocale<Made>(make: (locale: string) => Made): () => Made {
  const madeFor = remembering(make);
  return () => madeFor(translator().locale);
}

/** The app's months are Gregorian, also in a region whose usual calendar is another. */
const lazyFormatter = (options: Intl.DateTimeFormatOptions): (() => Intl.DateTimeFormat) =>
  forEachLocale(
    (locale) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC', calendar: 'gregory' }),
  );

/** Intl is slow, and each item of a plan asks for its day's name. */
function dayStyle(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const formatter = lazyFormatter(options);
  const writer = forEachLocale(() =>
    remembering((day: Day) => formatter().format(utcMidnight(day))),
  );
  return (day) => writer()(day);
}

export const weekdayText = dayStyle({ weekday: 'long' });
export const shortWeekdayText = dayStyle({ weekday: 'short' });
const weekdayLetterText = dayStyle({ weekday: 'narrow' });
/** "January 2027". */
export const monthText = dayStyle({ month: 'long', year: 'numeric' });
export const monthNameText = dayStyle({ month: 'long' });
export const shortMonthText = dayStyle({ month: 'short' });
export const monthLetterText = dayStyle({ month: 'narrow' });
export const yearText = dayStyle({ year: 'numeric' });
/** "7 Jan". */
export const shortDateText = dayStyle({ day: 'numeric', month: 'short' });
/** "7 Jan 2027". */
export const shortDateWithYearText = dayStyle({ day: 'numeric', month: 'short', year: 'numeric' });
export const dayNumberText = (day: Day): string => String(Number(day.slice(8)));

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const A_MONDAY = '2024-01-01';

const aDayOn = (weekday: Weekday): Day => addDays(A_MONDAY, WEEKDAYS.indexOf(weekday));

/** A weekday as a title, so with a capital in French too. */
export const weekdayTitle = (weekday: Weekday): string => capitalised(weekdayText(aDayOn(weekday)));

export const weekdayLetter = (weekday: Weekday): string => weekdayLetterText(aDayOn(weekday));

/** "Thursday 7". The order is the table's, since Intl gives an American "7 Thursday". */
export const weekdayAndNumberText = (day: Day, nameOf = weekdayText): string =>
  t('date.weekdayAndNumber', { weekday: nameOf(day), number: dayNumberText(day) });

const DATE = { day: 'numeric', month: 'long' } as const;
const withoutYear = lazyFormatter(DATE);
const withYear = lazyFormatter({ ...DATE, year: 'numeric' });
const withWeekday = dayStyle({ ...DATE, weekday: 'long' });
const withWeekdayAndYear = dayStyle({ ...DATE, weekday: 'long', year: 'numeric' });

const isSameYear = (day: Day, other: Day): boolean => day.slice(0, 4) === other.slice(0, 4);

const dateFormatter = (day: Day, today: Day): Intl.DateTimeFormat =>
  isSameYear(day, today) ? withoutYear() : withYear();

/** "6 January" or "January 6", with the year unless it is today's. */
export const dateText = (day: Day, today: Day): string =>
  dateFormatter(day, today).format(utcMidnight(day));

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

/** "4–10 January", "January 4–10" or "28 December–3 January". Hermes has no `formatRange`. */
export function dateRangeText(first: Day, last: Day, today: Day): string {
  if (first.slice(0, 7) !== last.slice(0, 7))
    return t('date.range', { first: dateText(first, first), last: dateText(last, today) });
  return dateFormatter(last, today)
    .formatToParts(utcMidnight(last))
    .map(({ type, value }) =>
      type === 'day'
        ? t('date.rangeOfNumbers', { first: dayNumberText(first), last: value })
        : value,
    )
    .join('');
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
