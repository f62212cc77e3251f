import { DateTime } from 'luxon';
import { floorToMinute, fromIso, HOUR, toIso, type Instant, type Span } from '@/core/time';
import { SHORTEST_RECORD_MS } from '../../limits';
import { occupantsOf } from '../occupancy';
import { EARLIEST_START, type EditContext } from './pickedTimes';

const USUAL_LENGTH_MS = HOUR;

function linkedInstant(text: unknown, { zone }: EditContext): Instant | undefined {
  if (typeof text !== 'string' || !/^\d{4}-\d\d-\d\dT/.test(text)) return undefined;
  // A time that the app wrote itself need not wait for luxon's reader to start.
  const own = fromIso(text);
  const instant = own && toIso(own) === text ? own : DateTime.fromISO(text, { zone }).toMillis();
  return instant >= EARLIEST_START ? instant : undefined;
}

function freeSpanFrom(start: Instant, { log, now }: EditContext): Span {
  const usual = { start, end: Math.min(start + USUAL_LENGTH_MS, now) };
  const next = occupantsOf(usual, log, now).find((other) => other.start > start);
  return { start, end: next?.start ?? usual.end };
}

function lastFreeSpanBefore(latest: Instant, { log, now }: EditContext): Span {
  const blockerOf = (end: Instant): Span | undefined =>
    occupantsOf({ start: end - SHORTEST_RECORD_MS, end }, log, now)[0];
  let end = latest;
  for (let blocker = blockerOf(end); blocker; blocker = blockerOf(end)) end = blocker.start;

  const usual = { start: end - USUAL_LENGTH_MS, end };
  const earlierEnds = occupantsOf(usual, log, now).map((other) => other.end);
  return { start: Math.max(usual.start, ...earlierEnds), end };
}

/** The times to offer for a past session: a link's where they make sense, else the latest gap. */
export function suggestedSpan(link: { start?: unknown; end?: unknown }, around: EditContext): Span {
  const { now } = around;
  const start = linkedInstant(link.start, around);
  const end = linkedInstant(link.end, around);
  if (!start || start >= now)
    return lastFreeSpanBefore(end && end <= now ? end : floorToMinute(now), around);
  return end && end > start ? { start, end: Math.min(end, now) } : freeSpanFrom(start, around);
}
