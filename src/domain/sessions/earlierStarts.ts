import { snap } from '@/core/numbers';
import { MINUTE, type Instant } from '@/core/time';
import { MAX_PLAN_MIN, PLAN_STEP_MIN } from '../limits';
import type { SpanSessions } from '../userData';
import { actualSpan } from './session';

const STEPS_BACK_MIN = [5, 15];

/** The latest Stop in the 12 hours up to `time`. It is later than `time` if a record covers that. */
export function lastStopBefore({ finished }: SpanSessions, time: Instant): Instant | null {
  const since = time - MAX_PLAN_MIN * MINUTE;
  const ends = finished
    .within({ start: since, end: time })
    .map(actualSpan)
    .filter(({ start, end }) => start < time && end > since)
    .map(({ end }) => end);
  return ends.length > 0 ? Math.max(...ends) : null;
}

export interface EarlierStart {
  /** Minutes, or all the way to the last Stop. */
  readonly back: number | 'lastStop';
  readonly start: Instant;
}

/** The ways to move a forgotten start back from `time`, none of which reaches into a record. */
export function earlierStarts(time: Instant, lastStop: Instant | null): EarlierStart[] {
  const steps = STEPS_BACK_MIN.map((back) => ({ back, start: time - back * MINUTE }));
  if (lastStop === null) return steps;
  if (time - lastStop < MINUTE) return [];
  return [{ back: 'lastStop', start: lastStop }, ...steps.filter(({ start }) => start >= lastStop)];
}

/** The length to offer from an earlier start: the usual one, or that much more if it is used up. */
export function lengthFrom(start: Instant, now: Instant, usualMin: number): number {
  const goneMin = Math.ceil((now - start) / MINUTE);
  if (goneMin < usualMin) return usualMin;
  return Math.min(snap(goneMin, PLAN_STEP_MIN) + usualMin, MAX_PLAN_MIN);
}
