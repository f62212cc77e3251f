import { remembering } from './remembering';
import { DAY, toIso } from './time';

/** A date on the calendar, as `YYYY-MM-DD`. It belongs to no zone. */
export type Day = string;

/** The day's midnight if it were in UTC, where every day is 24 hours long. */
export const utcMidnight = remembering((day: Day): number => Date.parse(`${day}T00:00:00.000Z`));

const dayAfterEpoch = remembering((count: number): Day => toIso(count * DAY).slice(0, 10));

export const utcDay = (instant: number): Day => dayAfterEpoch(Math.floor(instant / DAY));

/** Date.parse rolls 30 February over into March. Luxon would tell, but slowly for an import. */
export const isDay = (text: unknown): text is Day =>
  typeof text === 'string' &&
  /^[12]\d{3}-\d\d-\d\d$/.test(text) &&
  utcDay(utcMidnight(text) || 0) === text;

export const addDays = (day: Day, count: number): Day => utcDay(utcMidnight(day) + count * DAY);

/** A month after 31 January is the last of February. */
export function addMonths(day: Day, months: number): Day {
  const date = new Date(utcMidnight(day));
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  return utcDay(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export const daysBetween = (from: Day, to: Day): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY;

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** 0 for Monday to 6 for Sunday. The epoch fell on a Thursday. */
export const weekdayIndex = (day: Day): number => (((utcMidnight(day) / DAY + 3) % 7) + 7) % 7;

/** Among the seven days from `first`, the one with this `weekdayIndex`. */
export const dayInWeek = (first: Day, index: number): Day =>
  addDays(first, (index - weekdayIndex(first) + 7) % 7);

export const startOfWeek = (day: Day, firstWeekday: Weekday): Day =>
  addDays(day, -((weekdayIndex(day) - WEEKDAYS.indexOf(firstWeekday) + 7) % 7));

/** For what is stored, which must not depend on the day that the user's weeks start on. */
export const mondayOf = (day: Day): Day => startOfWeek(day, 'monday');

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;
