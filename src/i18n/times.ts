import { clockMinute, dayOf } from '@/core/calendar';
import { daysBetween } from '@/core/days';
import type { LocalClock } from '@/core/localClock';
import type { Instant, Span } from '@/core/time';
import { shortDateText, shortWeekdayText } from './dates';
import { t } from './strings';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "15:40" or "3:40 PM", for minutes on the clock since 00:00. */
export function clockText(minuteOfDay: number, { uses24Hours }: LocalClock): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = twoDigits(Math.floor(minuteOfDay % 60));
  if (uses24Hours) return `${twoDigits(hour)}:${minute}`;
  return t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}:${minute}` });
}

/** "09" or "9 AM". */
export const hourText = (hour: number, local: LocalClock): string =>
  clockText(hour * 60, local).replace(':00', '');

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
  return `${Math.abs(daysAhead) < 7 ? shortWeekdayText(day) : shortDateText(day)} ${time}`;
}

export const timeRangeText = ({ start, end }: Span, local: LocalClock): string =>
  `${timeText(start, local)}–${timeText(end, local)}`;

/** "09:00–09:40", or overnight "23:30–00:30 +1". */
export function spanText({ start, end }: Span, local: LocalClock): string {
  const times = timeRangeText({ start, end }, local);
  const nights = daysBetween(dayOf(start, local.zone), dayOf(end, local.zone));
  return nights > 0 ? `${times} +${nights}` : times;
}
