import { accepted, refused, type Outcome } from '@/core/outcome';
import { MAX_PLAN_MIN, MIN_PLAN_MIN } from '@/domain/limits';

export type DurationProblem = 'unreadable' | 'outOfRange';

const DURATION =
  /^(?:(\d*[.,]?\d+)(?:h|hrs?|hours?|:)(?:[.,]|and)?)?(?:(\d+)(?:m|mins?|minutes?)?\.?)?$/;
const BARE_FRACTION = /^\d*[.,](?:5|25|75)$/;

/** Minutes from a length as people type it: "90", "1:30", "1h30", "1.5 hours", "1 h 30 m". */
export function readMinutes(typed: string): number | null {
  const text = typed.normalize('NFKC').toLowerCase().trim();
  // "1 30" must not be read as 130.
  if (/\d\s+\d/.test(text)) return null;
  const [, hours, minutes] =
    DURATION.exec(BARE_FRACTION.test(text) ? `${text}h` : text.replace(/\s/g, '')) ?? [];
  if (!hours && !minutes) return null;
  return Math.round(Number(hours?.replace(',', '.') ?? 0) * 60) + Number(minutes ?? 0);
}

/** A typed length that a plan can have, in minutes. */
export function readDuration(typed: string): Outcome<number, DurationProblem> {
  const minutes = readMinutes(typed);
  if (minutes === null) return refused('unreadable');
  return minutes < MIN_PLAN_MIN || minutes > MAX_PLAN_MIN
    ? refused('outOfRange')
    : accepted(minutes);
}
