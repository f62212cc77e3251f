import type { AudibleSound } from '@/domain/sounds';

/** A preview was asked for, so it plays in silent mode too. A reminder does not. */
export type SoundPurpose = 'preview' | 'reminder';

/** Plays one sound at a time, over whatever else the device is playing. */
export interface SoundPlayer {
  play(sound: AudibleSound, purpose: SoundPurpose): Promise<void>;
  stop(): void;
}
