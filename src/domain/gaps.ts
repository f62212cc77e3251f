import { clamp, snap } from '@/core/numbers';
import {
  floorToMinute,
  fromIso,
  HOUR,
  lengthOf,
  MINUTE,
  overlapOf,
  type Instant,
  type Span,
} from '@/core/time';
import { SHORTEST_RECORD_MS } from './limits';
import { actualSpan } from './session';
import type { SessionLog } from './sessionLog';

const SUGGESTION = { wholeUpToMs: 2 * HOUR, lengthMs: HOUR, stepMs: 15 * MINUTE };

/** The stretches of a span where a record could be added: past, unrecorded and long enough. */
export function gapsDuring({ finished, running }: SessionLog, span: Span, now: Instant): Span[] {
  const end = Math.min(span.end, floorToMinute(now), running ? fromIso(running.actualStart) : now);
  const past = { start: span.start, end };
  const taken = finished
    .within(past)
    .map(actualSpan)
    .filter((record) => overlapOf(record, past) > 0);

  const gaps: Span[] = [];
  let { start } = past;
  for (const record of taken) {
    gaps.push({ start, end: record.start });
    start = Math.max(start, record.end);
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
