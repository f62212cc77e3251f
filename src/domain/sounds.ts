/** Each has a file `assets/sounds/<id>.wav`. */
export const AUDIBLE_SOUNDS = ['chime', 'marimba', 'bowl', 'harp', 'pulse'] as const;
export type AudibleSound = (typeof AUDIBLE_SOUNDS)[number];

export const SOUNDS = [...AUDIBLE_SOUNDS, 'silent'] as const;
export type Sound = (typeof SOUNDS)[number];

export const DEFAULT_SOUND: Sound = 'chime';

/** A newer version on another device can choose a sound that this one lacks. */
export const soundFor = (soundId: string): Sound =>
  SOUNDS.find((sound) => sound === soundId) ?? DEFAULT_SOUND;
