import { sum } from '@/core/numbers';

/** A phone's speaker gains nothing from more, and every overtone here stays under half of it. */
export const SAMPLE_RATE = 24_000;

/** Root mean square of a sound's loudest stretch, where 1 is full scale. */
const LOUDNESS = 0.25;
const LOUDNESS_WINDOW_SECONDS = 0.4;
const FADE_OUT_SECONDS = 0.35;

export interface Overtone {
  /** Its frequency as a multiple of the note's. */
  readonly ratio: number;
  readonly gain: number;
  readonly halfLifeSeconds: number;
}

export interface Tune {
  readonly seconds: number;
  readonly attackSeconds: number;
  readonly overtones: readonly Overtone[];
  readonly notes: readonly { atSeconds: number; hertz: number; gain: number }[];
}

/** Rises from 0 to 1 with no corner, which the ear would hear as a click. */
const smoothRise = (progress: number): number =>
  progress >= 1 ? 1 : Math.sin((progress * Math.PI) / 2) ** 2;

function noteAt(age: number, hertz: number, { overtones, attackSeconds }: Tune): number {
  if (age < 0) return 0;
  const waves = overtones.map(
    ({ ratio, gain, halfLifeSeconds }) =>
      gain * 0.5 ** (age / halfLifeSeconds) * Math.sin(2 * Math.PI * hertz * ratio * age),
  );
  return smoothRise(age / attackSeconds) * sum(waves);
}

/** The ear judges a short sound by its loudest stretch, not by its peak. */
export function loudnessOf(samples: readonly number[]): number {
  const width = LOUDNESS_WINDOW_SECONDS * SAMPLE_RATE;
  let energy = 0;
  let most = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - width] ?? 0) ** 2;
    most = Math.max(most, energy);
  });
  return Math.sqrt(most / width);
}

/** Samples from -1 to 1 that start and end in silence, equally loud for every tune. */
export function synthesize(tune: Tune): number[] {
  const samples = Array.from({ length: Math.round(tune.seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const notes = tune.notes.map(
      ({ atSeconds, hertz, gain }) => gain * noteAt(time - atSeconds, hertz, tune),
    );
    return sum(notes) * smoothRise((tune.seconds - time) / FADE_OUT_SECONDS);
  });
  const gain = LOUDNESS / loudnessOf(samples);
  return samples.map((sample) => sample * gain);
}
