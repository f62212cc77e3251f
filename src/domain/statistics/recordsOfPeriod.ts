import type { Zone } from '@/core/calendar';
import { toIso } from '@/core/time';
import { spanOfPeriod, type Days } from '../period';
import type { FinishedSession } from '../rows';
import type { SpanSessions } from '../userData';

/** The records that start in a period, oldest first, so that each belongs to exactly one. */
export function recordsOfPeriod(
  { finished }: SpanSessions,
  period: Days,
  zone: Zone,
): FinishedSession[] {
  const span = spanOfPeriod(period, zone);
  const [start, end] = [toIso(span.start), toIso(span.end)];
  return finished
    .within(span)
    .filter(({ actualStart }) => actualStart >= start && actualStart < end);
}
