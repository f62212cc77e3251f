import { clamp, snap } from '@/core/numbers';
import { floorToMinute, HOUR, lengthOf, MINUTE, type Instant, type Span } from '@/core/time';
import { SHORTEST_RECORD_MS } from '../limits';
import type { SpanSessions } from '../userData';
import { occupantsOf } from './occupancy';

const SUGGESTION = { wholeUpToMs: 2 * HOUR, lengthMs: HOUR, stepMs: 15 * MINUTE };

/** The stretches of a span that others leave, if long enough for a record. `taken` is in order. */
export function freeSpansOf(span: Span, taken: readonly Span[]): Span[] {
  const free: Span[] = [];
  let { start } = span;
  for (const other of taken) {
    free.push({ start, end: other.start });
    start = Math.max(start, other.end);
  }
  return [...free, { start, end: span.end }].filter((each) => lengthOf(each) >= SHORTEST_RECORD_MS);
}

/** The stretches of a span where a record could be added: past, unrecorded and long enough. */
export function gapsDuring(sessions: SpanSessions, { start, end }: Span, now: Instant): Span[] {
  const past = { start, end: Math.min(end, floorToMinute(now)) };
  return freeSpansOf(past, occupantsOf(past, sessions, now));
}

/** What to offer as a new record: all of a short gap, or the hour around a time in a long one. */
export function suggestionIn(gap: Span, around: Instant = (gap.start + gap.end) / 2): Span {
  const { wholeUpToMs, lengthMs, stepMs } = SUGGESTION;
  if (lengthOf(gap) <= wholeUpToMs) return gap;
  const start = clamp(snap(around - lengthMs / 2, stepMs), gap.start, gap.end - lengthMs);
  return { start, end: start + lengthMs };
}
