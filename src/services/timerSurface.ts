import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';

/** Shows the running timer outside the app. Both calls are safe to repeat, and come one at a time. */
export interface TimerSurface {
  update(state: SharedTimerState): Promise<void>;
  clear(): Promise<void>;
}
