import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { SoundPlayer } from '@/services/soundPlayer';
import { SOUND_FILES } from './soundFiles';

let current: AudioPlayer | null = null;

function stop(): void {
  const player = current;
  current = null;
  player?.pause();
  player?.remove();
  player?.release();
}

export const sounds: SoundPlayer = {
  async play(sound, purpose) {
    stop();
    const player = createAudioPlayer(SOUND_FILES[sound]);
    current = player;
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish && current === player) stop();
    });
    // Each call replaces the whole mode, and without one the user's music would stop.
    await setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: purpose === 'preview',
      allowsRecording: false,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
    });
    if (current === player) player.play();
  },
  stop,
};
