import type { Instant, IsoTime } from '@/core/time';
import type { ReminderId } from '@/domain/reminders';
import type { Sound } from '@/domain/sounds';
import type { Unsubscribe } from './services';

/**
 * What the system does with a reminder. `muted` shows it without its sound. `askable` and `blocked`
 * hold it back: the first until a prompt is accepted, the second until its own settings change.
 */
export type ReminderPermission = 'allowed' | 'muted' | 'askable' | 'blocked';

/** The plan that a reminder was set for, by which a stale or repeated answer is known. */
export interface ReminderSubject {
  readonly sessionId: string;
  readonly plannedEnd: IsoTime;
}

export interface ReminderMessage extends ReminderSubject {
  readonly title: string;
  readonly body: string;
}

/** A tap on any of the app's notifications. Only a reminder has a subject. */
export interface ReminderAnswer extends Partial<ReminderSubject> {
  readonly action: 'open' | 'stop' | 'extend';
}

export interface ReminderScheduler {
  /** Replaces a pending reminder with the same id. */
  schedule(id: ReminderId, at: Instant, sound: Sound, message: ReminderMessage): Promise<void>;
  /** Removes it, whether it is pending or already shown. */
  cancel(id: ReminderId): Promise<void>;
  /** Never prompts. Android lets the user block each sound by itself. */
  permission(sound: Sound): Promise<ReminderPermission>;
  /** Shows the system's prompt, and resolves once that is answered. */
  prompt(sound: Sound): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also reports the answer that launched the app. One answer may be reported twice. */
  onAnswer(listener: (answer: ReminderAnswer) => void): Unsubscribe;
}
