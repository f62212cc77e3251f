import { MINUTES_PER_DAY, type WallTime } from '@/core/calendar';
import { addDays, daysBetween, utcMidnight, type Day } from '@/core/days';
import { lengthOf, MINUTE, overlapOf, type Span } from '@/core/time';
import type { Edge } from './pickedTimes';

/** A longer way round midnight, as from 11:30 to 11:00, is more likely a slip than a night's work. */
const LONGEST_NIGHT_MIN = 16 * 60;

type WallTimes = Readonly<Record<Edge, WallTime>>;

/** The dates and clock times that the user has set. */
export type TimeChoices = Readonly<Partial<Record<Edge, Partial<WallTime>>>>;

const reading = ({ day, minute }: WallTime): number => utcMidnight(day) + minute * MINUTE;

const spanOf = ({ start, finish }: WallTimes): Span => ({
  start: reading(start),
  end: reading(finish),
});

/** How many midnights lie between two clock times. */
function nightsBetween(from: number, to: number, standing: WallTimes): number {
  const standingMin = lengthOf(spanOf(standing)) / MINUTE;
  if (standingMin >= MINUTES_PER_DAY) return daysBetween(standing.start.day, standing.finish.day);
  if (to >= from) return 0;
  const isLikely = to + MINUTES_PER_DAY - from <= LONGEST_NIGHT_MIN;
  return isLikely || standingMin > LONGEST_NIGHT_MIN ? 1 : 0;
}

/**
 * What a form's start and finish show. A date that the user has not set follows the rest: at 00:40,
 * changing the start of 23:40–00:40 to 00:05 means today, and a new start date takes the finish along.
 */
export function meantTimes(standing: WallTimes, chosen: TimeChoices, now: WallTime): WallTimes {
  const start = { ...standing.start, ...chosen.start };
  const finish = { ...standing.finish, ...chosen.finish };
  if (chosen.finish?.day || (!chosen.start && !chosen.finish)) return { start, finish };

  const nights = nightsBetween(start.minute, finish.minute, standing);
  const startingOn = (day: Day): WallTimes => ({
    start: { ...start, day },
    finish: { ...finish, day: addDays(day, nights) },
  });
  const keepingStart = startingOn(start.day);
  const keepingFinish = startingOn(addDays(finish.day, -nights));
  if (!chosen.start || chosen.start.day) return keepingStart;
  if (!chosen.finish) return keepingFinish;

  const isPast = (times: WallTimes): boolean => reading(times.finish) <= reading(now);
  if (isPast(keepingStart) !== isPast(keepingFinish))
    return isPast(keepingStart) ? keepingStart : keepingFinish;
  const keptMs = (times: WallTimes): number => overlapOf(spanOf(times), spanOf(standing));
  return keptMs(keepingFinish) > keptMs(keepingStart) ? keepingFinish : keepingStart;
}

/** Notes which half of a field a picker changed. Setting the finish's date fixes both dates. */
export function withChoice(
  chosen: TimeChoices,
  shown: WallTimes,
  edge: Edge,
  { day, minute }: WallTime,
): TimeChoices {
  const isNewDay = day !== shown[edge].day;
  const isNewMinute = minute !== shown[edge].minute;
  if (!isNewDay && !isNewMinute) return chosen;
  return {
    ...chosen,
    ...(isNewDay && { start: { ...chosen.start, day: shown.start.day } }),
    [edge]: { ...chosen[edge], ...(isNewDay && { day }), ...(isNewMinute && { minute }) },
  };
}
