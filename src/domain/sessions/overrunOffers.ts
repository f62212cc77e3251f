import { fromIso, MINUTE, type Instant } from '@/core/time';
import type { RunningSession } from '../rows';
import { EXTENSION_MS } from './session';

const FORGOTTEN_AFTER_MS = 30 * MINUTE;

/** What the timer offers beyond its usual buttons, as the planned end falls further behind. */
export interface OverrunOffers {
  readonly nextPhase: boolean;
  /** Once Extend would leave the planned end in the past, where nothing rings again. */
  readonly fromNow: boolean;
  /** For a timer that seems forgotten. */
  readonly earlierEnd: boolean;
}

export function overrunOffers(session: RunningSession, now: Instant): OverrunOffers {
  const overMs = now - fromIso(session.plannedEnd);
  return {
    nextPhase: overMs >= 0 && Boolean(session.followedBy),
    fromNow: overMs >= EXTENSION_MS,
    earlierEnd: overMs >= FORGOTTEN_AFTER_MS,
  };
}
