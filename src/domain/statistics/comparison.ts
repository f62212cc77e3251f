import { instantAt, wallTimeOf, type Zone } from '@/core/calendar';
import { addDays, daysBetween } from '@/core/days';
import type { Instant, Span } from '@/core/time';
import { adjacentDays, spanOfPeriod, type DateRange, type Days, type PeriodUnit } from '../period';

/** The part of the range before that a range is measured against. */
export interface Baseline extends Span, Days {
  readonly unit: PeriodUnit | 'custom';
  /** The range is unfinished, so this ends at the same point in the one before. */
  readonly isCut: boolean;
}

/**
 * Like with like: at noon on Wednesday, this week is measured against last week up to noon on its
 * Wednesday. Null for a range that has not begun, and for all time.
 */
export function baselineOf(range: DateRange, recordedUntil: Instant, zone: Zone): Baseline | null {
  const { unit } = range;
  const { day, minute } = wallTimeOf(recordedUntil, zone);
  if (unit === 'all' || day < range.first) return null;

  const before = adjacentDays(range, -1);
  const { start, end } = spanOfPeriod(before, zone);
  if (day > range.last) return { unit, ...before, start, end, isCut: false };
  const cut = instantAt(
    { day: addDays(before.first, daysBetween(range.first, day)), minute },
    zone,
  );
  return { unit, ...before, start, end: Math.min(end, cut), isCut: true };
}
