import type { AudibleSound } from '@/domain/sounds';

export const SOUND_FILES: Readonly<Record<AudibleSound, number>> = {
  chime: require('../../assets/sounds/chime.wav'),
  marimba: require('../../assets/sounds/marimba.wav'),
  bowl: require('../../assets/sounds/bowl.wav'),
  harp: require('../../assets/sounds/harp.wav'),
  pulse: require('../../assets/sounds/pulse.wav'),
};
