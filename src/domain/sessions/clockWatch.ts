import { clamp } from '@/core/numbers';
import { floorToMinute, fromIso, lengthOf, MINUTE, type Instant } from '@/core/time';
import { canBePlanned, MAX_PLAN_MIN, MIN_PLAN_MIN } from '../limits';
import type { RunningSession } from '../rows';
import { plannedSpan } from './session';

/** What a device has seen of its clock while one session ran. */
export interface ClockWatch {
  readonly sessionId: string;
  /** The last reading, to the minute, so that it is stored once a minute at most. */
  readonly minute: Instant;
  readonly setBackMs: number;
}

/** A network correction of a few seconds can cross a minute, and is no reason to ask anything. */
const DRIFT_MS = MINUTE;

/** The watch after another reading. It is the same object if the reading adds nothing. */
export function watchedClock(
  watch: ClockWatch | undefined,
  sessionId: string,
  now: Instant,
): ClockWatch {
  const minute = floorToMinute(now);
  if (watch?.sessionId !== sessionId) return { sessionId, minute, setBackMs: 0 };
  if (minute > watch.minute) return { ...watch, minute };
  const backMs = watch.minute - minute;
  return backMs > DRIFT_MS ? { sessionId, minute, setBackMs: watch.setBackMs + backMs } : watch;
}

/** The length to offer. A clock that was a year ahead and is right again has lost no time. */
export function likelyLengthMin(session: RunningSession, watch: ClockWatch): number {
  const byClockMin = (watch.minute - floorToMinute(fromIso(session.actualStart))) / MINUTE;
  for (const minutes of [byClockMin + watch.setBackMs / MINUTE, byClockMin])
    if (canBePlanned(minutes)) return minutes;
  return clamp(Math.round(lengthOf(plannedSpan(session)) / MINUTE), MIN_PLAN_MIN, MAX_PLAN_MIN);
}
