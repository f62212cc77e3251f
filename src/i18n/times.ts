import { clockMinute, dayOf } from '@/core/calendar';
import { daysBetween } from '@/core/days';
import type { LocalClock } from '@/core/localClock';
import type { Instant, Span } from '@/core/time';
import { shortDateText, shortWeekdayText } from './dates';
import { t } from './strings';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const halfOfDay = (hour: number): 'am' | 'pm' => (hour % 24 < 12 ? 'am' : 'pm');

const onTwelveHours = (hour: number): number =>
  hour % 12 || Number(t(`time.twelve.${halfOfDay(hour)}`));

/** "15:40" or "3:40 PM", for minutes on the clock since 00:00. */
export function clockText(minuteOfDay: number, { uses24Hours }: LocalClock): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minutes = twoDigits(Math.floor(minuteOfDay % 60));
  return uses24Hours
    ? `${twoDigits(hour)}:${minutes}`
    : t(`time.${halfOfDay(hour)}`, { time: `${onTwelveHours(hour)}:${minutes}` });
}

/** "09" or "9 AM". */
export const hourText = (hour: number, { uses24Hours }: LocalClock): string =>
  uses24Hours
    ? twoDigits(hour % 24)
    : t(`time.hour.${halfOfDay(hour)}`, { hour: onTwelveHours(hour) });

export const timeText = (instant: Instant, local: LocalClock): string =>
  clockText(clockMinute(instant, local.zone), local);

/** A time that names its day unless that is today: "01:10 tomorrow", "Fri 18:00". */
export function timeAndDayText(instant: Instant, now: Instant, local: LocalClock): string {
  const time = timeText(instant, local);
  const day = dayOf(instant, local.zone);
  const daysAhead = daysBetween(dayOf(now, local.zone), day);
  if (daysAhead === 0) return time;
  if (Math.abs(daysAhead) === 1)
    return t(daysAhead > 0 ? 'time.tomorrow' : 'time.yesterday', { time });
  return t('time.onDay', {
    day: Math.abs(daysAhead) < 7 ? shortWeekdayText(day) : shortDateText(day),
    time,
  });
}

export const timeRangeText = ({ start, end }: Span, local: LocalClock): string =>
  t('time.range', { start: timeText(start, local), end: timeText(end, local) });

/** "09:00–09:40", or overnight "23:30–00:30 +1". */
export function spanText({ start, end }: Span, local: LocalClock): string {
  const times = timeRangeText({ start, end }, local);
  const nights = daysBetween(dayOf(start, local.zone), dayOf(end, local.zone));
  return nights > 0 ? t('time.overnight', { times, nights }) : times;
}
