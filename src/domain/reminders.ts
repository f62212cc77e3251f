import { fromIso, MINUTE, type Instant } from '@/core/time';
import type { RunningSession } from './rows';
import type { Settings } from './settings';

/** Each is named after its switch. The one that matters more comes first. */
export const REMINDER_IDS = ['remindAtEnd', 'remindBefore5'] as const;
export type ReminderId = (typeof REMINDER_IDS)[number];

const LEAD_MS: Record<ReminderId, number> = { remindAtEnd: 0, remindBefore5: 5 * MINUTE };

/** When a reminder will ring. Null if no session runs, it is switched off, or its time has passed. */
export function ringTimeOf(
  id: ReminderId,
  running: RunningSession | null,
  settings: Pick<Settings, ReminderId>,
  now: Instant,
): Instant | null {
  if (!running || !settings[id]) return null;
  const at = fromIso(running.plannedEnd) - LEAD_MS[id];
  return at > now ? at : null;
}
