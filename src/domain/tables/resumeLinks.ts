import { MINUTE, SECOND, type Instant } from '@/core/time';
import { MIN_PLAN_MIN } from '../limits';
import { RESUMABLE_FOR_MS } from '../sessions/resume';
import type { Entry, Plan } from './entries';

/** A record that ended with some of its plan left. */
export interface Interrupted {
  readonly id: string;
  readonly nameKey: string;
  readonly end: Instant;
  readonly leftMs: number;
}

/** More than anyone leaves unfinished at once, and a bound on the search. */
const MAX_OPEN = 20;

function takesUp({ start, end, firstEnd = end }: Plan, earlier: Interrupted): boolean {
  const estimate = firstEnd - start;
  // A first estimate is written rounded. Whole minutes are what any new session plans.
  const leeway = estimate % MINUTE === 0 ? 0 : SECOND;
  const pause = start - earlier.end;
  return Math.abs(estimate - earlier.leftMs) <= leeway && pause >= 0 && pause <= RESUMABLE_FOR_MS;
}

/**
 * Given each entry in order of start, tells which one it resumed. No column says so, but a resumed
 * session plans just what the other had left.
 */
export function resumeFinder(): (entry: Entry, id: string) => Interrupted | undefined {
  const open: Interrupted[] = [];
  return ({ name, plan, end }, id) => {
    if (!plan) return undefined;
    const index = open.findLastIndex((one) => one.nameKey === name.key && takesUp(plan, one));
    const [resumed] = index < 0 ? [] : open.splice(index, 1);
    const leftMs = plan.end - end;
    if (leftMs >= MIN_PLAN_MIN * MINUTE) open.push({ id, nameKey: name.key, end, leftMs });
    if (open.length > MAX_OPEN) open.shift();
    return resumed;
  };
}
