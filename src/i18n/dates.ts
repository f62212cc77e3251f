import { daysBetween, utcMidnight, type Day } from '@/core/days';
import type { Period } from '@/core/period';
import { t, translator } from './strings';

/** Making a formatter is slow, so each is made once for a locale, at its first use. */
function dayStyle(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const formatters: Record<string, Intl.DateTimeFormat> = {};
  return (day) => {
    const { locale } = translator();
    formatters[locale] ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return formatters[locale].format(utcMidnight(day));
  };
}

export const weekdayText = dayStyle({ weekday: 'long' });
export const shortWeekdayText = dayStyle({ weekday: 'short' });
/** "January 2027". */
export const monthText = dayStyle({ month: 'long', year: 'numeric' });
/** "7 Jan". */
export const shortDateText = dayStyle({ day: 'numeric', month: 'short' });
/** "7 Jan 2027". */
export const shortDateWithYearText = dayStyle({ day: 'numeric', month: 'short', year: 'numeric' });
export const dayNumberText = (day: Day): string => String(Number(day.slice(8)));

const withoutYear = dayStyle({ day: 'numeric', month: 'long' });
const withYear = dayStyle({ day: 'numeric', month: 'long', year: 'numeric' });

/** "6 January", with the year unless it is today's. */
export const dateText = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? withoutYear(day) : withYear(day);

/** "Today", "Yesterday" or "Wednesday 6 January". */
export function dayTitle(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (daysBetween(day, today) === 1) return t('common.yesterday');
  return `${weekdayText(day)} ${dateText(day, today)}`;
}

/** "4–10 January" or "28 December–3 January". */
export function dateRangeText(first: Day, last: Day, today: Day): string {
  const isOneMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${isOneMonth ? dayNumberText(first) : withoutYear(first)}–${dateText(last, today)}`;
}

export function periodTitle({ unit, first, last }: Period, today: Day): string {
  switch (unit) {
    case 'day':
      return dayTitle(first, today);
    case 'week':
      return dateRangeText(first, last, today);
    case 'month':
      return monthText(first);
  }
}
