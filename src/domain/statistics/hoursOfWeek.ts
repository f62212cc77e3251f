import { clockMinute, dayOf, type Zone } from '@/core/calendar';
import { weekdayIndex, WEEKDAYS, type Weekday } from '@/core/days';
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
  const week = WEEKDAYS.map((weekday) => ({ weekday, msByHour: Array<number>(24).fill(0) }));
  for (const span of spans) {
    for (let { start } = span; start < span.end;) {
      const minute = clockMinute(start, zone);
      const hour = Math.floor(minute / 60);
      const end = Math.min(span.end, start + Math.round((60 - (minute % 60)) * MINUTE));
      const { msByHour = [] } = week[weekdayIndex(dayOf(start, zone))] ?? {};
      msByHour[hour] = (msByHour[hour] ?? 0) + end - start;
      start = end;
    }
  }
  const first = WEEKDAYS.indexOf(firstWeekday);
  return [...week.slice(first), ...week.slice(0, first)];
}
