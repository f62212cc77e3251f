import { FixedOffsetZone, IANAZone } from 'luxon';
import { addDays, utcDay, utcMidnight, type Day } from './days';
import { snap } from './numbers';
import { remembering } from './remembering';
import { DAY, lengthOf, MINUTE, SECOND, toIso, type Instant, type Span } from './time';

/** An IANA name such as `Europe/Berlin`. */
export type Zone = string;

/** What a clock and a calendar on the wall show. */
export interface WallTime {
  readonly day: Day;
  /** Whole minutes on the clock since 00:00. */
  readonly minute: number;
}

export interface DayPiece extends Span {
  readonly day: Day;
}

export const MINUTES_PER_DAY = 24 * 60;

/** Another device can name a zone that is newer than this one's tables. */
export const isKnownZone = (name: string): boolean => IANAZone.create(name).isValid;

const lookUpOffset = (instant: Instant, zone: Zone): number =>
  IANAZone.create(zone).offset(instant) * MINUTE;

/** No zone changes its clocks twice in this time. */
const STRETCH_MS = 6 * DAY;

interface Offsets {
  readonly before: number;
  readonly changesAt: Instant;
  readonly after: number;
}

/** By zone, and then by the number of a stretch since the epoch. Intl is too slow to ask more often. */
const offsetsIn = remembering((zone: Zone) => {
  const atStartOf = remembering((stretch: number) => lookUpOffset(stretch * STRETCH_MS, zone));
  return remembering((stretch: number): Offsets => {
    const [before, after] = [atStartOf(stretch), atStartOf(stretch + 1)];
    let [unchangedAt, changesAt] = [stretch * STRETCH_MS, (stretch + 1) * STRETCH_MS];
    while (before !== after && changesAt - unchangedAt > SECOND) {
      const middle = snap((unchangedAt + changesAt) / 2, SECOND);
      if (lookUpOffset(middle, zone) === before) unchangedAt = middle;
      else changesAt = middle;
    }
    return { before, changesAt, after };
  });
});

/** Milliseconds ahead of UTC. */
function offsetAt(instant: Instant, zone: Zone): number {
  const { before, changesAt, after } = offsetsIn(zone)(Math.floor(instant / STRETCH_MS));
  return instant < changesAt ? before : after;
}

export const dayOf = (instant: Instant, zone: Zone): Day =>
  utcDay(instant + offsetAt(instant, zone));

/** Minutes on the clock since 00:00, with the seconds as a fraction. */
export function clockMinute(instant: Instant, zone: Zone): number {
  const onTheWall = instant + offsetAt(instant, zone);
  return (onTheWall - Math.floor(onTheWall / DAY) * DAY) / MINUTE;
}

/** The same since 00:00 on Monday. The epoch fell on a Thursday. */
export function minuteOfWeek(instant: Instant, zone: Zone): number {
  const sinceAMonday = instant + offsetAt(instant, zone) + 3 * DAY;
  return (sinceAMonday - Math.floor(sinceAMonday / (7 * DAY)) * 7 * DAY) / MINUTE;
}

export const wallTimeOf = (instant: Instant, zone: Zone): WallTime => ({
  day: dayOf(instant, zone),
  minute: Math.floor(clockMinute(instant, zone)),
});

/** The local time with its offset, and with milliseconds if it has any: `2027-10-31T02:45:00+02:00`. */
export function toLocalIso(instant: Instant, zone: Zone): string {
  const offset = offsetAt(instant, zone);
  const suffix = FixedOffsetZone.instance(offset / MINUTE).formatOffset(instant, 'short');
  return toIso(instant + offset).replace(/(\.000)?Z$/, suffix);
}

const asIfUtc = ({ day, minute }: WallTime): number => utcMidnight(day) + minute * MINUTE;

/** When the clock reads so, earliest first: never as clocks go forward, twice as they go back. */
export function instantsAt(wallTime: WallTime, zone: Zone): Instant[] {
  const reading = asIfUtc(wallTime);
  const offsets = new Set([offsetAt(reading - DAY, zone), offsetAt(reading + DAY, zone)]);
  return [...offsets]
    .map((offset) => reading - offset)
    .filter((instant) => instant + offsetAt(instant, zone) === reading);
}

/** The first time the clock reads so. A skipped time moves forward with the clocks. */
export function instantAt(wallTime: WallTime, zone: Zone): Instant {
  const reading = asIfUtc(wallTime);
  const before = offsetAt(reading - DAY, zone);
  if (before === offsetAt(reading + DAY, zone)) return reading - before;
  return instantsAt(wallTime, zone)[0] ?? reading - before;
}

const startOfDay = (day: Day, zone: Zone): Instant => instantAt({ day, minute: 0 }, zone);

export const spanOfDays = (first: Day, count: number, zone: Zone): Span => ({
  start: startOfDay(first, zone),
  end: startOfDay(addDays(first, count), zone),
});

/** Cuts a span at each midnight. The pieces' lengths add up to the span's. */
export function splitByDay(span: Span, zone: Zone): DayPiece[] {
  const pieces: DayPiece[] = [];
  let { start } = span;
  for (let day = dayOf(start, zone); start < span.end; day = addDays(day, 1)) {
    const end = Math.min(span.end, startOfDay(addDays(day, 1), zone));
    if (end <= start) continue;
    pieces.push({ day, start, end });
    start = end;
  }
  return pieces;
}

/**
 * Where a piece of a day is drawn on a 24-hour axis, in minutes on the clock. One that ends at an
 * earlier clock time than it starts, as clocks go back, is drawn at its true length.
 */
export function clockRangeOf(piece: DayPiece, zone: Zone): { from: number; to: number } {
  const from = clockMinute(piece.start, zone);
  // The end is not part of the piece, so a clock change at that very instant does not move it.
  const to = (piece.end + offsetAt(piece.end - 1, zone) - utcMidnight(piece.day)) / MINUTE;
  return { from, to: to > from ? to : Math.min(MINUTES_PER_DAY, from + lengthOf(piece) / MINUTE) };
}
