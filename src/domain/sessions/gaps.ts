import { clamp, snap } from '@/core/numbers';
import { floorToMinute, HOUR, lengthOf, MINUTE, type Instant, type Span } from '@/core/time';
import { SHORTEST_RECORD_MS } from '../limits';
import type { SpanSessions } from '../userData';
import { occupantsOf } from './occupancy';

const SUGGESTION = { wholeUpToMs: 2 * HOUR, lengthMs: HOUR, stepMs: 15 * MINUTE };

/** The stretches of a span where a record could be added: past, unrecorded and long enough. */
export function gapsDuring(sessions: SpanSessions, span: Span, now: Instant): Span[] {
  const end = Math.min(span.end, floorToMinute(now));
  const gaps: Span[] = [];
  let { start } = span;
  for (const occupant of occupantsOf({ start, end }, sessions, now)) {
    gaps.push({ start, end: occupant.start });
    start = Math.max(start, occupant.end);
  }
  return [...gaps, { start, end }].filter((gap) => lengthOf(gap) >= SHORTEST_RECORD_MS);
}

/** What to offer as a new record: all of a short gap, or the hour around a time in a long one. */
export function suggestionIn(gap: Span, around: Instant = (gap.start + gap.end) / 2): Span {
  const { wholeUpToMs, lengthMs, stepMs } = SUGGESTION;
  if (lengthOf(gap) <= wholeUpToMs) return gap;
  const start = clamp(snap(around - lengthMs / 2, stepMs), gap.start, gap.end - lengthMs);
  return { start, end: start + lengthMs };
}
