import type { Instant } from '@/core/time';
import type { Unsubscribe } from '@/core/together';
import type { OutsideRequest, RequestSubject } from '@/domain/outsideRequests';
import type { ReminderAction } from '@/domain/reminders';
import type { Sound } from '@/domain/sounds';

/**
 * What the system does with a reminder. `muted` shows it without its sound. `askable` and `blocked`
 * hold it back: the first until a prompt is accepted, the second until its own settings change.
 */
export type ReminderPermission = 'allowed' | 'muted' | 'askable' | 'blocked';

export interface ReminderButton {
  readonly action: ReminderAction;
  readonly label: string;
}

export interface ReminderMessage extends RequestSubject {
  readonly title: string;
  readonly body: string;
  /** Android shows the first three. */
  readonly buttons: readonly ReminderButton[];
}

export interface ListedReminder {
  readonly id: string;
  /** Missing from one that version 1.0 scheduled. */
  readonly at?: Instant;
}

export interface ReminderScheduler {
  /** How many may be pending at once. */
  readonly capacity: number;
  /** Replaces a pending reminder with the same id. */
  schedule(id: string, at: Instant, sound: Sound, message: ReminderMessage): Promise<void>;
  /** Removes it, whether it is pending or already shown. */
  cancel(id: string): Promise<void>;
  /** Those pending or shown. After a force-stop, Android lists some that will never ring. */
  list(): Promise<readonly ListedReminder[]>;
  /** Never prompts. Android lets the user block each sound by itself. */
  permission(sound: Sound): Promise<ReminderPermission>;
  /** Shows the system's prompt, and resolves once that is answered. */
  prompt(sound: Sound): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** A press on any notification, also one that launched the app. It may be reported twice. */
  onAnswer(listener: (answer: OutsideRequest) => void): Unsubscribe;
}
