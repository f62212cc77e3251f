import { bestEffort } from '@/core/bestEffort';
import { soundFor, type Sound } from '@/domain/sounds';
import type { SoundPurpose } from '@/services/soundPlayer';
import type { App } from '../app';

export const chosenSound = (app: App): Sound => soundFor(app.data.getState().settings.soundId);

export function playChosenSound(app: App, purpose: SoundPurpose): void {
  const { sounds } = app.services;
  const sound = chosenSound(app);
  void bestEffort(() => (sound === 'silent' ? sounds.stop() : sounds.play(sound, purpose)));
}
