import type { TimerSurface } from '@/services/timerSurface';

/** A browser has no widgets and no Live Activity. */
export const noTimerSurface: TimerSurface = { update: async () => {}, clear: async () => {} };
