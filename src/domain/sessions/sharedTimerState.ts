import type { IsoTime } from '@/core/time';
import type { Slot } from '../limits';

/** All that a widget or a Live Activity learns of the running session. Notes stay in the app. */
export interface SharedTimerState {
  readonly sessionId: string;
  readonly categoryName: string;
  /** Null while the category has not arrived by sync. */
  readonly slot: Slot | null;
  readonly plannedEnd: IsoTime;
  readonly actualStart: IsoTime;
}
