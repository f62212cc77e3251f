import { minuteOfWeek, type Zone } from '@/core/calendar';
import { WEEKDAYS, type Weekday } from '@/core/days';
import { MINUTE, type Span } from '@/core/time';

export interface WeekdayHours {
  readonly weekday: Weekday;
  /** The time spent in each of the clock's 24 hours. */
  readonly msByHour: readonly number[];
}

/** When in the week these spans lie, by the clock on the wall. */
export function hoursOfWeek(
  spans: readonly Span[],
  firstWeekday: Weekday,
  zone: Zone,
): WeekdayHours[] {
  const hours = Array<number>(7 * 24).fill(0);
  for (const span of spans) {
    for (let { start } = span; start < span.end;) {
      const minute = minuteOfWeek(start, zone);
      const hour = Math.floor(minute / 60);
      const end = Math.min(span.end, start + Math.round((60 - (minute % 60)) * MINUTE));
      hours[hour] = (hours[hour] ?? 0) + end - start;
      start = end;
    }
  }
  const week = WEEKDAYS.map((weekday, day) => ({
    weekday,
    msByHour: hours.slice(24 * day, 24 * (day + 1)),
  }));
  const first = WEEKDAYS.indexOf(firstWeekday);
  return [...week.slice(first), ...week.slice(0, first)];
}
