import { DateTime } from 'luxon';
import { DAY, toIso } from './time';

/** A date on the calendar, as `YYYY-MM-DD`. It belongs to no zone. */
export type Day = string;

/** The day's midnight if it were in UTC, where every day is 24 hours long. */
export const utcMidnight = (day: Day): number => Date.parse(`${day}T00:00:00.000Z`);

export const utcDay = (instant: number): Day => toIso(instant).slice(0, 10);

const asDateTime = (day: Day): DateTime => DateTime.fromISO(day, { zone: 'utc' });

export const isDay = (text: unknown): text is Day =>
  typeof text === 'string' && /^[12]\d{3}-\d\d-\d\d$/.test(text) && asDateTime(text).isValid;

export const addDays = (day: Day, count: number): Day => utcDay(utcMidnight(day) + count * DAY);

export const addMonths = (day: Day, months: number): Day =>
  utcDay(asDateTime(day).plus({ months }).toMillis());

export const daysBetween = (from: Day, to: Day): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY;

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** 0 for Monday to 6 for Sunday. */
export const weekdayIndex = (day: Day): number => (new Date(utcMidnight(day)).getUTCDay() + 6) % 7;

export const mondayOf = (day: Day): Day => addDays(day, -weekdayIndex(day));

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;
