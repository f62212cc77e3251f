import { instantAt, MINUTES_PER_DAY, wallTimeOf, type Zone } from '@/core/calendar';
import { addDays, daysBetween, type Day } from '@/core/days';
import { clamp, snap } from '@/core/numbers';
import { MINUTE, type Instant } from '@/core/time';

const MOVE_STEP_MIN = 15;
const TAP_STEP_MIN = 30;
/** A tap that is aimed at an hour's line often lands just above it. */
const TAP_SLACK_MIN = 5;

/** A point of the grid. Its minute on the clock can have a fraction. */
export interface Spot {
  readonly day: Day;
  readonly minute: number;
}

export const nextQuarterHour = (now: Instant): Instant =>
  Math.ceil(now / (MOVE_STEP_MIN * MINUTE)) * MOVE_STEP_MIN * MINUTE;

/** The start of the half hour that was tapped. */
export function tappedStart({ day, minute }: Spot, zone: Zone): Instant {
  const halfHour = Math.floor((minute + TAP_SLACK_MIN) / TAP_STEP_MIN) * TAP_STEP_MIN;
  return instantAt({ day, minute: clamp(halfHour, 0, MINUTES_PER_DAY - TAP_STEP_MIN) }, zone);
}

/**
 * Where an item starts once it has been carried from one spot to another. Carried up or down, it
 * snaps to the quarter hour. Carried only sideways, a lecture at 09:10 stays at 09:10.
 */
export function draggedStart(start: Instant, from: Spot, to: Spot, zone: Zone): Instant {
  const isLevel = Math.abs(to.minute - from.minute) < MOVE_STEP_MIN / 2;
  if (isLevel && to.day === from.day) return start;

  const { day, minute } = wallTimeOf(start, zone);
  // Negative where an overnight item is held by its morning part.
  const earliest = daysBetween(from.day, day) * MINUTES_PER_DAY;
  const carried = isLevel
    ? earliest + minute
    : clamp(
        snap(earliest + minute + to.minute - from.minute, MOVE_STEP_MIN),
        earliest,
        MINUTES_PER_DAY - MOVE_STEP_MIN,
      );
  const days = Math.floor(carried / MINUTES_PER_DAY);
  return instantAt({ day: addDays(to.day, days), minute: carried - days * MINUTES_PER_DAY }, zone);
}
