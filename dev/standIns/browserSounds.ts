import type { AudibleSound } from '@/domain/sounds';
import { SOUND_FILES } from '@/phone/soundFiles';
import type { SoundPlayer } from '@/services/soundPlayer';
import { Asset } from 'expo-asset';

const loaded = new Map<AudibleSound, HTMLAudioElement>();

/** A sound loaded ahead also plays once the tab is hidden or offline. */
export function loadAudio(sound: AudibleSound): HTMLAudioElement {
  const audio = loaded.get(sound) ?? new Audio(Asset.fromModule(SOUND_FILES[sound]).uri);
  if (audio.error) audio.load();
  loaded.set(sound, audio);
  return audio;
}

/** In a browser, expo-audio lets a refusal to autoplay escape as an error on the page. */
export const browserSounds: SoundPlayer = {
  play(sound) {
    browserSounds.stop();
    const audio = loadAudio(sound);
    audio.currentTime = 0;
    return audio.play();
  },
  stop: () => loaded.forEach((audio) => audio.pause()),
};
