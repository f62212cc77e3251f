import { instantAt, instantsAt, spanOfDays, type Zone } from '@/core/calendar';
import { addDays, utcMidnight, type Day } from '@/core/days';
import { remembering } from '@/core/remembering';
import { DAY, HOUR, lengthOf, MINUTE, SECOND, type Instant, type Span } from '@/core/time';
import type { DateOrder } from './tableReading';
import { readDay } from './writtenDays';
import { dateIn, readTime, type WrittenTime } from './writtenTimes';

/** A row's cells that say when. Those that the table lacks are empty. */
interface TimeCells {
  readonly start: string;
  readonly end: string;
  readonly startDate?: string;
  readonly endDate?: string;
}

/** A span, and its times with UTC for a missing zone, which are the same on every device. */
export interface WrittenSpan extends Span {
  readonly writtenStart: number;
  readonly writtenEnd: number;
}

interface ReadSpan extends WrittenSpan {
  /** It names no zone, so it was read in the device's. */
  readonly isLocal: boolean;
  /** The clocks showed its start or end twice, or never. */
  readonly isAtClockChange: boolean;
  /** It was taken to run through the night, but 9:00 to 5:00 may be a day's work. */
  readonly mayLackPm: boolean;
}

export type SpanReader = (
  cells: TimeCells,
  statedMs?: number | null,
) => ReadSpan | 'badStart' | 'badEnd';

/** A duration column's `1:30` or `1:30:00`. */
export function statedLength(cell: string): number | null {
  const [, hours, minutes, seconds = 0] = /^(\d+):(\d\d?)(?::(\d\d?))?$/.exec(cell) ?? [];
  return hours ? Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND : null;
}

/** As clocks go back, 02:30 comes twice. The stated length tells which, or else the shorter wins. */
function likeliest(starts: Instant[], ends: Instant[], statedMs: number): Span {
  const misfit = (span: Span): number =>
    lengthOf(span) < 0 ? Infinity : Math.abs(lengthOf(span) - statedMs);
  let best: Span | undefined;
  for (const start of starts)
    for (const end of ends)
      if (!best || misfit({ start, end }) < misfit(best)) best = { start, end };
  return best as Span;
}

/** Works out each date once, since a table has many rows a day. */
export function spanReader(order: DateOrder, zone: Zone): SpanReader {
  const dayWritten = remembering((date: string): Day | null => {
    const readings = readDay(dateIn(date));
    return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
  });
  const spanOfDay = remembering((day: Day) => spanOfDays(day, 1, zone));

  const asWritten = (day: Day, { ms, offset = 0 }: WrittenTime): number =>
    utcMidnight(day) + ms - offset;

  function instantsOf(day: Day, time: WrittenTime): { at: Instant[]; isSure: boolean } {
    if (time.offset !== undefined) return { at: [asWritten(day, time)], isSure: true };
    const { ms } = time;
    if (ms >= DAY) return instantsOf(addDays(day, 1), { ...time, ms: ms - DAY });
    const whole = spanOfDay(day);
    if (lengthOf(whole) === DAY) return { at: [whole.start + ms], isSure: true };
    const wallTime = { day, minute: Math.floor(ms / MINUTE) };
    const shown = instantsAt(wallTime, zone);
    const minutes = shown.length > 0 ? shown : [instantAt(wallTime, zone)];
    return { at: minutes.map((minute) => minute + (ms % MINUTE)), isSure: shown.length === 1 };
  }

  return (cells, statedMs) => {
    const start = readTime(cells.start);
    const startDay = start && dayWritten(start.date || (cells.startDate ?? ''));
    if (!start || !startDay) return 'badStart';
    const end = readTime(cells.end);
    const endDate = end?.date || cells.endDate;
    const endDay = endDate ? dayWritten(endDate) : startDay;
    if (!end || !endDay) return 'badEnd';

    const starts = instantsOf(startDay, start);
    const endingOn = (day: Day): ReadSpan => {
      const ends = instantsOf(day, end);
      const span = likeliest(starts.at, ends.at, statedMs ?? 0);
      return {
        start: span.start,
        end: span.end,
        writtenStart: asWritten(startDay, start),
        writtenEnd: asWritten(day, end),
        isLocal: start.offset === undefined || end.offset === undefined,
        isAtClockChange: !starts.isSure || !ends.isSure,
        mayLackPm: day !== endDay && start.ms < 13 * HOUR,
      };
    };
    const span = endingOn(endDay);
    // 23:00 to 07:00 under one date runs through the night.
    return !endDate && lengthOf(span) < 0 ? endingOn(addDays(endDay, 1)) : span;
  };
}
