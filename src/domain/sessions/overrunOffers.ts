import { fromIso, HOUR, MINUTE, type Instant } from '@/core/time';
import type { RunningSession } from '../rows';
import { EXTENSION_MS } from './session';

const FORGOTTEN_AFTER_MS = { perhaps: 30 * MINUTE, probably: 3 * HOUR };

/** So far past its planned end that it is more likely a forgotten timer than a long session. */
export const seemsForgotten = (session: RunningSession, now: Instant): boolean =>
  now - fromIso(session.plannedEnd) >= FORGOTTEN_AFTER_MS.probably;

/** What the timer offers beyond its usual buttons, as the planned end falls further behind. */
interface OverrunOffers {
  /** Until `earlierEnd` needs the room. Switch offers it at any time. */
  readonly nextPhase: boolean;
  /** Once Extend would leave the planned end in the past, where nothing rings again. */
  readonly fromNow: boolean;
  /** For a timer that may have been left running. */
  readonly earlierEnd: boolean;
}

export function overrunOffers(session: RunningSession, now: Instant): OverrunOffers {
  const overMs = now - fromIso(session.plannedEnd);
  const earlierEnd = overMs >= FORGOTTEN_AFTER_MS.perhaps;
  return {
    nextPhase: overMs >= 0 && !earlierEnd && Boolean(session.followedBy),
    fromNow: overMs >= EXTENSION_MS && !seemsForgotten(session, now),
    earlierEnd,
  };
}
