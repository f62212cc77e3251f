import { dayOf, spanOfDays, type Zone } from '@/core/calendar';
import { addDays, type Day } from '@/core/days';
import { sum } from '@/core/numbers';
import { fromIso, lengthOf, partWithin, toIso, type Span } from '@/core/time';
import type { FinishedSession } from '../rows';
import type { TimelinePart } from '../timeline';
import { gapsDuring } from './gaps';
import { actualSpan } from './session';
import type { SessionLog } from './sessionLog';

interface HeadingLine {
  readonly kind: 'heading';
  readonly day: Day;
  readonly totalMs: number;
}

/** A record is listed under its start date, and is a `carryOver` on each later day that it reaches. */
interface RecordLine extends Span {
  readonly kind: 'record' | 'carryOver';
  readonly record: FinishedSession;
}

interface GapLine extends Span {
  readonly kind: 'gap';
}

/** A line's span is the part that lies in its day. */
export type HistoryLine = HeadingLine | RecordLine | GapLine;

export interface HistorySource {
  readonly log: SessionLog;
  /** What a search found. The time between such records is no gap. */
  readonly found?: TimelinePart<FinishedSession>;
  readonly zone: Zone;
}

/** Both days are included, and one that is left out sets no limit. */
interface DayLimits {
  readonly first?: Day;
  readonly last?: Day;
}

function recordLinesOf(listed: TimelinePart<FinishedSession>, day: Span): RecordLine[] {
  return listed.within(day).flatMap((record) => {
    const span = actualSpan(record);
    if (span.start >= day.end || span.end <= day.start) return [];
    return {
      kind: span.start < day.start ? 'carryOver' : 'record',
      record,
      ...partWithin(span, day),
    };
  });
}

function gapLinesAmong(records: readonly Span[], log: SessionLog): GapLine[] {
  const start = Math.min(...records.map((each) => each.start));
  const end = Math.max(...records.map((each) => each.end));
  return gapsDuring(log, { start, end }, end).map((gap) => ({ kind: 'gap', ...gap }));
}

function linesOfDay(day: Day, { log, found, zone }: HistorySource): HistoryLine[] {
  const records = recordLinesOf(found ?? log.finished, spanOfDays(day, 1, zone));
  const gaps = found || records.length < 2 ? [] : gapLinesAmong(records, log);
  return [
    { kind: 'heading', day, totalMs: sum(records.map(lengthOf)) },
    ...[...records, ...gaps].sort((a, b) => a.start - b.start).reverse(),
  ];
}

function* recordedDaysBackFrom(
  last: Day | undefined,
  listed: TimelinePart<FinishedSession>,
  zone: Zone,
): Generator<Day> {
  let limit = last && toIso(spanOfDays(last, 1, zone).end);
  const isLeft = ({ actualStart }: FinishedSession): boolean => !limit || actualStart < limit;

  for (;;) {
    const record = listed.all[(limit ? listed.countStartingBefore(limit) : listed.all.length) - 1];
    if (!record) return;
    const span = actualSpan(record);
    // After a merge, a record that started earlier can still end later.
    const ends = listed.within(span).flatMap((each) => (isLeft(each) ? actualSpan(each).end : []));
    const end = Math.min(Math.max(span.end, ...ends), limit ? fromIso(limit) : Infinity);
    const startDay = dayOf(span.start, zone);
    for (let day = dayOf(end - 1, zone); day >= startDay; day = addDays(day, -1)) yield day;
    limit = toIso(spanOfDays(startDay, 1, zone).start);
  }
}

/** History from the top: whole days, newest first, until there are `count` lines or no more. */
export function historyLines(
  source: HistorySource,
  count: number,
  { first, last }: DayLimits = {},
): HistoryLine[] {
  const lines: HistoryLine[] = [];
  for (const day of recordedDaysBackFrom(last, source.found ?? source.log.finished, source.zone)) {
    if (lines.length >= count || (first && day < first)) break;
    lines.push(...linesOfDay(day, source));
  }
  return lines;
}
