import type { ComponentType } from 'react';
import type { LocalClock } from '@/core/localClock';
import type { Instant } from '@/core/time';
import type { Unsubscribe } from '@/core/together';
import type { Appearance } from '@/domain/limits';
import type { OutsideRequest } from '@/domain/outsideRequests';
import type { DeviceLocale } from '@/i18n/languages';
import type { DateTimeFieldProps } from './dateTimeField';
import type { Files } from './files';
import type { OfferQuickActions } from './quickActions';
import type { ReminderScheduler } from './reminderScheduler';
import type { SoundPlayer } from './soundPlayer';
import type { KeyValueStorage, SecretStore } from './storage';
import type { TimerSurface } from './timerSurface';

export interface Clock {
  now(): Instant;
  local(): LocalClock;
  /** Milliseconds from any origin, which tell how soon one tap followed another. */
  tapTime(): number;
}

export interface Foreground {
  isActive(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}

export interface Randomness {
  uuid(): string;
  secureBytes(count: number): Promise<Uint8Array>;
}

export type Haptic = 'press' | 'tick' | 'success';

export interface Clipboard {
  /** False if the clipboard refused. */
  copyText(text: string): Promise<boolean>;
}

/** Everything outside the app. An entry point hands one of these to the root. */
export interface Services {
  readonly storage: KeyValueStorage;
  readonly secrets: SecretStore;
  readonly clock: Clock;
  readonly foreground: Foreground;
  readonly randomness: Randomness;
  /** In lower-case hex. */
  readonly sha256: (text: string) => Promise<string>;
  readonly clipboard: Clipboard;
  readonly files: Files;
  readonly reminders: ReminderScheduler;
  readonly sounds: SoundPlayer;
  readonly timerSurface?: TimerSurface;
  readonly offerQuickActions?: OfferQuickActions;
  /** Reports each link that asks for something, also the one that launched the app. */
  readonly watchLinks?: (listener: (request: OutsideRequest) => void) => Unsubscribe;
  /** The sync server that this build suggests. */
  readonly syncAddress?: string;
  /** Whether this build can reach a server on the same device without HTTPS. */
  readonly allowsLoopbackHttp: boolean;
  /** The device's languages, with the one that the user likes best first. */
  readonly locales: () => readonly DeviceLocale[];
  /** Tells whether a screen reader is on, now and whenever that changes. */
  readonly watchScreenReader: (listener: (isOn: boolean) => void) => Unsubscribe;
  readonly playHaptic: (haptic: Haptic) => void;
  /** Tells the system, so that its pickers and keyboard match the app. */
  readonly applyAppearance: (appearance: Appearance) => void;
  readonly DateTimeField: ComponentType<DateTimeFieldProps>;
}
